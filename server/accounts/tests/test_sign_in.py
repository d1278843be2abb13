import pytest

from test_support.factories import PASSWORD


def test_sign_in_ignores_the_case_and_spaces_of_the_email(anonymous_client, user):
    body = {"email": " OWNER@example.com ", "password": PASSWORD}

    response = anonymous_client.post("/auth/login", body)

    assert set(response.json()) == {"accessToken", "refreshToken"}


@pytest.mark.parametrize(
    ("email", "password"), [("owner@example.com", "wrong"), ("nobody@example.com", PASSWORD)]
)
def test_wrong_password_and_unknown_email_get_the_same_401(anonymous_client, user, email, password):
    response = anonymous_client.post("/auth/login", {"email": email, "password": password})

    assert response.status_code == 401
    assert response.json() == {"code": "invalid_credentials", "message": "Wrong email or password."}


def test_sign_in_ignores_an_invalid_access_token(anonymous_client, user):
    body = {"email": user.email, "password": PASSWORD}

    response = anonymous_client.post("/auth/login", body, HTTP_AUTHORIZATION="Bearer expired")

    assert response.status_code == 200
