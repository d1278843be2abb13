from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import Session
from accounts.services.sessions import revoke_all_sessions, start_session
from accounts.tasks import delete_expired_sessions


@pytest.fixture
def tokens(user):
    return start_session(user)


def refresh_tokens(client, tokens):
    return client.post("/auth/refresh", {"refreshToken": tokens.refresh_token})


def get_account_status(client, access_token):
    return client.get("/account", HTTP_AUTHORIZATION=f"Bearer {access_token}").status_code


def test_access_token_expires(anonymous_client, tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=16))

    assert get_account_status(anonymous_client, tokens.access_token) == 401


def test_refresh_returns_a_working_access_token(anonymous_client, tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=16))

    access_token = refresh_tokens(anonymous_client, tokens).json()["accessToken"]

    assert get_account_status(anonymous_client, access_token) == 200


def test_refresh_can_be_repeated_after_its_reply_is_lost(anonymous_client, tokens):
    refresh_tokens(anonymous_client, tokens)

    assert refresh_tokens(anonymous_client, tokens).status_code == 200


def test_monthly_use_keeps_the_session_for_a_year(anonymous_client, tokens, time_machine):
    for _ in range(12):
        time_machine.move_to(timezone.now() + timedelta(days=31))

        assert refresh_tokens(anonymous_client, tokens).status_code == 200


def test_unused_session_expires(anonymous_client, tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=91))

    assert refresh_tokens(anonymous_client, tokens).json()["code"] == "not_authenticated"


def test_sign_out_revokes_both_tokens(anonymous_client, tokens):
    anonymous_client.post("/auth/logout", {"refreshToken": tokens.refresh_token})

    assert refresh_tokens(anonymous_client, tokens).status_code == 401
    assert get_account_status(anonymous_client, tokens.access_token) == 401


def test_sign_out_keeps_the_other_sessions(anonymous_client, client, tokens):
    anonymous_client.post("/auth/logout", {"refreshToken": tokens.refresh_token})

    assert client.get("/account").status_code == 200


def test_revoking_all_sessions_affects_only_that_account(user, client, other_client):
    revoke_all_sessions(user)

    assert client.get("/account").status_code == 401
    assert other_client.get("/account").status_code == 200


def test_refresh_for_a_deleted_account_answers_401(anonymous_client, user, tokens):
    user.delete()

    assert refresh_tokens(anonymous_client, tokens).status_code == 401


def test_periodic_task_deletes_only_expired_sessions(user, other_user, tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=91))
    start_session(other_user)

    delete_expired_sessions(timestamp=0)

    assert Session.objects.get().user == other_user
