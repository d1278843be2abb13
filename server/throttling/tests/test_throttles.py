from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from test_support.threads import run_concurrently
from throttling.models import ThrottleWindow
from throttling.tasks import delete_expired_throttle_windows

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def set_low_limits(settings):
    settings.THROTTLE_LIMITS = {
        "sign_in_account": (2, timedelta(minutes=15)),
        "sign_in_address": (3, timedelta(minutes=15)),
    }


def sign_in(email="owner@example.com", address="192.0.2.1", **headers):
    body = {"email": email, "password": "wrong"}
    return APIClient().post("/auth/login", body, REMOTE_ADDR=address, **headers)


def test_account_is_throttled_across_addresses_and_spellings():
    sign_in("owner@example.com", "192.0.2.1")
    sign_in("OWNER@example.com", "192.0.2.2")

    response = sign_in(" owner@example.com", "192.0.2.3")

    assert response.status_code == 429
    assert response.json()["message"] == "Too many attempts. Try again in 15 minutes."
    assert 0 < int(response["Retry-After"]) <= 900


def test_address_is_throttled_across_accounts():
    statuses = [sign_in(f"user{index}@example.com").status_code for index in range(4)]

    assert statuses == [401, 401, 401, 429]


def test_addresses_of_one_ipv6_network_share_a_limit():
    responses = [sign_in(f"user{index}@example.com", f"2001:db8::{index}") for index in range(4)]

    assert responses[-1].status_code == 429


@pytest.mark.parametrize(("proxy_count", "expected_status"), [(0, 429), (1, 401)])
def test_forwarded_address_counts_only_behind_a_proxy(settings, proxy_count, expected_status):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": proxy_count}

    responses = [
        sign_in(f"user{index}@example.com", HTTP_X_FORWARDED_FOR=f"198.51.100.{index}")
        for index in range(4)
    ]

    assert responses[-1].status_code == expected_status


def test_limit_resets_after_the_window(time_machine):
    for _ in range(3):
        sign_in()
    time_machine.move_to(timezone.now() + timedelta(minutes=16))

    assert sign_in().status_code == 401


@pytest.mark.django_db(transaction=True)
def test_limit_holds_across_concurrent_connections():
    responses = run_concurrently([partial(sign_in, address=f"192.0.2.{i}") for i in range(6)])

    assert [response.status_code for response in responses].count(401) == 2


def test_periodic_task_deletes_expired_windows(time_machine):
    sign_in()
    time_machine.move_to(timezone.now() + timedelta(minutes=16))

    delete_expired_throttle_windows(timestamp=0)

    assert not ThrottleWindow.objects.exists()
