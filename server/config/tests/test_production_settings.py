import os
import secrets
import subprocess
import sys

import pytest
from django.conf import settings

ENVIRONMENT = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "ALLOWED_HOSTS": "api.example.com",
    "DATABASE_URL": "postgres://scopewright@127.0.0.1/scopewright",
    "MEDIA_ROOT": "/srv/scopewright/media",
    "EMAIL_URL": "smtp+tls://127.0.0.1:587",
    "EMAIL_FROM_ADDRESS": "proposals@example.com",
    "SPEECH_MODEL": "tiny",
}


def run_python(*arguments, **overrides):
    variables = {"PATH": os.environ["PATH"], **ENVIRONMENT, **overrides}
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=settings.BASE_DIR,
        env={name: value for name, value in variables.items() if value is not None},
        capture_output=True,
        text=True,
    )


def test_deployment_check_is_clean():
    result = run_python("manage.py", "check", "--deploy", "--fail-level", "WARNING")

    assert (result.returncode, result.stderr) == (0, "")


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_missing_variable_stops_start_up_and_is_named(name):
    result = run_python("-c", "import config.settings", **{name: None})

    assert f"Set the {name} environment variable" in result.stderr


def test_short_secret_key_stops_gunicorn():
    result = run_python("-m", "gunicorn", "--check-config", SECRET_KEY="changeme")

    assert result.returncode != 0
    assert "SECRET_KEY must have at least 50 characters" in result.stderr


def test_production_imports_nothing_from_dev():
    result = run_python("-c", "import sys, config.wsgi; print('dev' in sys.modules)")

    assert result.stdout == "False\n"
