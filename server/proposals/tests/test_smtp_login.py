"""Sends through a local SMTP server that requires STARTTLS and a login, as hosted ones do."""

import runpy
import ssl
from urllib.parse import quote

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from proposals.tests.helpers import request_send
from proposals.tests.smtp_server import LocalSmtpServer

USERNAME = "mailer@scopewright.test"
PASSWORD = "p@ss/w:rd #1+%"


@pytest.fixture
def received_logins():
    return []


@pytest.fixture
def start_server(received_logins):
    servers = []

    def check_login(server, session, envelope, mechanism, login):
        received_logins.append(login)
        return AuthResult(success=login == (USERNAME.encode(), PASSWORD.encode()), handled=False)

    def start_with_options(**options):
        servers.append(LocalSmtpServer(authenticator=check_login, **options))
        servers[-1].start()
        return servers[-1]

    yield start_with_options
    for server in servers:
        server.stop()


@pytest.fixture
def tls_server(start_server, tmp_path, monkeypatch):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return start_server(tls_context=context, require_starttls=True, auth_required=True)


@pytest.fixture
def set_email_url(settings, monkeypatch):
    """Reads the email settings from `EMAIL_URL`, as production does."""

    def set_url(server, password=PASSWORD):
        login = f"{quote(USERNAME, safe='')}:{quote(password, safe='')}"
        monkeypatch.setenv("EMAIL_URL", f"smtp+tls://{login}@127.0.0.1:{server.port}")
        for name, value in runpy.run_path(settings.BASE_DIR / "config/settings/email.py").items():
            if name.startswith("EMAIL_"):
                setattr(settings, name, value)

    return set_url


def request_reset_code(client, user):
    return client.post("/auth/password-reset", {"email": user.email})


def test_proposal_is_sent_after_starttls_and_a_login(client, job, tls_server, set_email_url):
    set_email_url(tls_server)

    reply = request_send(client, job).json()

    assert reply["deliveryStatus"] == "sent"
    assert [message["To"] for message in tls_server.messages] == ["dana@example.com"]


def test_wrong_password_fails_the_delivery_and_leaves_the_job_approved(
    client, job, tls_server, set_email_url
):
    set_email_url(tls_server, "wrong-password")

    reply = request_send(client, job).json()

    job.refresh_from_db()
    assert (reply["deliveryStatus"], job.status, tls_server.messages) == ("failed", "approved", [])


def test_wrong_password_is_logged_by_its_smtp_code(client, job, tls_server, set_email_url, caplog):
    set_email_url(tls_server, "wrong-password")

    request_send(client, job)

    assert "SMTPAuthenticationError (SMTP code 535)" in caplog.text


def test_retry_is_sent_once_the_password_is_corrected(client, job, tls_server, set_email_url):
    set_email_url(tls_server, "wrong-password")
    proposal_id = request_send(client, job).json()["id"]
    set_email_url(tls_server)

    reply = request_send(client, job, proposal_id).json()

    assert (reply["deliveryStatus"], len(tls_server.messages)) == ("sent", 1)


def test_server_with_an_untrusted_certificate_gets_no_login(
    client, job, tls_server, set_email_url, monkeypatch, received_logins
):
    set_email_url(tls_server)
    monkeypatch.delenv("SSL_CERT_FILE")

    reply = request_send(client, job).json()

    assert (reply["deliveryStatus"], received_logins) == ("failed", [])


def test_server_without_starttls_gets_no_login(
    client, job, start_server, set_email_url, received_logins
):
    set_email_url(start_server(auth_require_tls=False))

    reply = request_send(client, job).json()

    assert (reply["deliveryStatus"], received_logins) == ("failed", [])


def test_reset_code_is_sent_after_starttls_and_a_login(client, user, tls_server, set_email_url):
    set_email_url(tls_server)

    request_reset_code(client, user)

    assert [message["To"] for message in tls_server.messages] == [user.email]


def test_wrong_password_fails_a_reset_request(client, user, tls_server, set_email_url):
    set_email_url(tls_server, "wrong-password")

    assert request_reset_code(client, user).json()["code"] == "email_failed"
