import jwt
import pytest

from accounts.models import User
from test_support.factories import PASSWORD


def sign_up(client, email="new@example.com", password=PASSWORD):
    return client.post("/auth/signup", {"email": email, "password": password})


def test_sign_up_returns_an_access_token_for_a_free_account(anonymous_client):
    access_token = sign_up(anonymous_client).json()["accessToken"]

    response = anonymous_client.get("/account", HTTP_AUTHORIZATION=f"Bearer {access_token}")

    assert response.json()["planId"] == "free"


def test_token_subject_is_the_auth_subject(anonymous_client):
    access_token = sign_up(anonymous_client).json()["accessToken"]

    claims = jwt.decode(access_token, options={"verify_signature": False})

    assert claims["sub"] == str(User.objects.get().auth_subject)


def test_duplicate_email_is_refused_whatever_its_case_and_spaces(anonymous_client, user):
    response = sign_up(anonymous_client, " Owner@Example.com ")

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


@pytest.mark.parametrize("password", ["short", "password123", "4815162342108", "new@example.com"])
def test_weak_password_is_refused_beside_its_field(anonymous_client, password):
    response = sign_up(anonymous_client, password=password)

    assert (response.status_code, list(response.json()["fields"])) == (400, ["password"])
    assert not User.objects.exists()


def test_malformed_email_is_refused_beside_its_field(anonymous_client):
    response = sign_up(anonymous_client, "new.example.com")

    assert response.json()["fields"] == {"email": ["Enter a valid email address."]}
