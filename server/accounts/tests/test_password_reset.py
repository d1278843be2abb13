import re
from datetime import timedelta
from smtplib import SMTPServerDisconnected

import pytest
from django.utils import timezone

from test_support.factories import PASSWORD

NEW_PASSWORD = "measure-twice-cut-once"


@pytest.fixture
def request_code(anonymous_client, user, mailoutbox):
    def send_request():
        anonymous_client.post("/auth/password-reset", {"email": f" {user.email.upper()} "})
        return re.search(r"\d{8}", mailoutbox[-1].body).group()

    return send_request


@pytest.fixture
def confirm_code(anonymous_client, user):
    def send_request(code, password=NEW_PASSWORD, email=user.email):
        body = {"email": email, "code": code, "password": password}
        return anonymous_client.post("/auth/password-reset/confirm", body)

    return send_request


def test_code_replaces_the_password(anonymous_client, user, request_code, confirm_code):
    confirm_code(request_code())

    statuses = [
        anonymous_client.post("/auth/login", {"email": user.email, "password": each}).status_code
        for each in (PASSWORD, NEW_PASSWORD)
    ]
    assert statuses == [401, 200]


def test_reset_revokes_every_earlier_session(client, request_code, confirm_code):
    confirm_code(request_code())

    assert client.get("/account").status_code == 401


def test_code_works_once(request_code, confirm_code):
    code = request_code()

    assert [confirm_code(code).status_code for _ in range(2)] == [200, 400]


def test_code_expires(request_code, confirm_code, time_machine):
    code = request_code()
    time_machine.move_to(timezone.now() + timedelta(minutes=16))

    assert "code" in confirm_code(code).json()["fields"]


def test_new_code_replaces_the_earlier_one(request_code, confirm_code):
    earlier_code = request_code()
    request_code()

    assert confirm_code(earlier_code).status_code == 400


def test_five_wrong_attempts_use_up_the_code(request_code, confirm_code):
    code = request_code()
    for _ in range(5):
        confirm_code("wrong")

    assert confirm_code(code).status_code == 400


def test_code_does_not_work_for_another_account(other_user, request_code, confirm_code):
    assert confirm_code(request_code(), email=other_user.email).status_code == 400


def test_weak_password_does_not_use_up_the_code(request_code, confirm_code):
    code = request_code()

    assert "password" in confirm_code(code, "password").json()["fields"]
    assert confirm_code(code).status_code == 200


def test_unknown_email_gets_the_same_reply_and_no_message(anonymous_client, mailoutbox):
    response = anonymous_client.post("/auth/password-reset", {"email": "nobody@example.com"})

    assert (response.status_code, mailoutbox) == (204, [])


def test_mail_failure_is_reported(anonymous_client, user, monkeypatch):
    def raise_smtp_error(*arguments):
        raise SMTPServerDisconnected

    monkeypatch.setattr("accounts.services.password_reset.send_mail", raise_smtp_error)

    response = anonymous_client.post("/auth/password-reset", {"email": user.email})

    assert response.json()["code"] == "email_failed"
