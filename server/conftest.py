"""Fixtures for every test: a fixed owner, another account, and a client for each."""

from importlib import import_module
from threading import Thread
from wsgiref.simple_server import make_server

import pytest
from django.apps import apps
from django.core.handlers.wsgi import WSGIHandler
from rest_framework.test import APIClient

from billing.models import Plan
from dev.fake_stripe.state import store_fake_prices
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


@pytest.fixture
def stripe(db, settings):
    """Enables payments against the fake Stripe, served over HTTP on a local port."""
    with make_server("127.0.0.1", 0, WSGIHandler()) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        settings.STRIPE_API_URL = f"http://127.0.0.1:{server.server_port}/dev/stripe"
        settings.STRIPE_SECRET_KEY = "sk_test_fake"
        store_fake_prices()
        yield server
        server.shutdown()
