import json
from typing import Any

from django.conf import settings
from django.core.management import BaseCommand
from django.db import transaction

from accounts.models import User
from accounts.services.credentials import normalize_email
from dev.seeding import seed_account

TEST_LOGINS_PATH = settings.BASE_DIR.parent / "dev" / "testLogins.json"


class Command(BaseCommand):
    help = "Creates each missing login of dev/testLogins.json, with sample jobs in every status."

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        for login in json.loads(TEST_LOGINS_PATH.read_text(encoding="utf-8")):
            if not User.objects.filter(email=normalize_email(login["email"])).exists():
                seed_account(login["email"], login["password"])
                self.stdout.write(f"Created the test login {login['email']}")
