import pytest

from jobs.models import JobStatus
from proposals.tests.smtp_server import LocalSmtpServer
from test_support.factories import create_item, create_job, create_profile


@pytest.fixture
def profile(user):
    return create_profile(
        user,
        email="office@ridgeline.example",
        phone="(503) 555-0142",
        address="418 Foundry Street, Portland",
        license_no="CCB 214870",
    )


@pytest.fixture
def empty_job(user, profile):
    """An approved job whose items the test adds."""
    return create_job(user, status=JobStatus.APPROVED, site_address="12 Alder Lane")


@pytest.fixture
def job(empty_job):
    create_item(empty_job)
    return empty_job


@pytest.fixture
def smtp_server(settings):
    server = LocalSmtpServer()
    server.start()
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST = "127.0.0.1"
    settings.EMAIL_PORT = server.port
    yield server
    server.stop()
