from collections.abc import Mapping
from typing import Any

from accounts.models import BusinessProfile, User
from sync.services import apply_write, lock_account, save_record


def put_profile(user: User, values: Mapping[str, Any]) -> tuple[BusinessProfile, bool]:
    with lock_account(user.id):
        stored_profile = BusinessProfile.objects.filter(user=user).first()
        profile = stored_profile or BusinessProfile(id=user.id, user=user)
        if apply_write(profile, values):
            save_record(profile)
    return profile, stored_profile is None
