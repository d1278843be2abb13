"""Fixtures for every test: a fixed owner, another account, and a client for each."""

from importlib import import_module

import pytest
from django.apps import apps
from rest_framework.test import APIClient

from billing.models import Plan
from test_support.factories import create_client, create_job, create_user


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path_factory):
    settings.MEDIA_ROOT = tmp_path_factory.mktemp("media")
    return settings.MEDIA_ROOT


@pytest.fixture(autouse=True)
def restore_migrated_rows(request):
    """Restores the plans and starter templates, which a transactional test's flush deletes."""
    uses_database = {"db", "transactional_db"} & set(request.fixturenames)
    if not uses_database and not request.node.get_closest_marker("django_db"):
        return
    request.getfixturevalue("db")
    if not Plan.objects.exists():
        import_module("billing.migrations.0002_plans").create_plans(apps, None)
        import_module("job_templates.migrations.0002_starters").create_starters(apps, None)


@pytest.fixture
def user(db):
    return create_user("owner@example.com")


@pytest.fixture
def other_user(db):
    return create_user("other@example.com")


@pytest.fixture
def client(user):
    return create_client(user)


@pytest.fixture
def other_client(other_user):
    return create_client(other_user)


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def job(user):
    return create_job(user)
