from uuid import uuid4

import pytest
from django.core.management import CommandError, call_command

from billing.models import BillingCustomer, Plan
from test_support.api import get_timestamp
from test_support.factories import use_monthly_slots
from test_support.stripe import buy_plan, get_plan_id, start_checkout, submit_page

pytestmark = pytest.mark.usefixtures("stripe")


def test_plans_list_their_limits_and_prices(client):
    plans = client.get("/plans").json()["plans"]

    assert [(plan["id"], plan["monthlyJobLimit"], plan["monthlyPriceCents"]) for plan in plans] == [
        ("free", 3, None),
        ("pro", 30, 2900),
        ("unlimited", None, 7900),
    ]


def test_returning_from_a_paid_checkout_sets_the_plan(client):
    buy_plan(client, "unlimited")

    assert get_plan_id(client) == "unlimited"


def test_returning_without_paying_grants_nothing(client, anonymous_client):
    anonymous_client.get(submit_page(start_checkout(client), "back"))

    assert get_plan_id(client) == "free"


def test_return_page_links_to_the_app_whatever_its_token(anonymous_client):
    response = anonymous_client.get("/billing/return", {"token": "forged"})

    assert b'href="scopewright://plans"' in response.content


def test_upgrade_releases_an_over_limit_job(client, user):
    use_monthly_slots(user)
    job_path = f"/jobs/{uuid4()}"
    assert client.put(job_path, {"updatedAt": get_timestamp()}).json()["isOverLimit"]

    buy_plan(client)

    assert not client.get(job_path).json()["isOverLimit"]


def test_new_checkout_closes_the_previous_one(client, anonymous_client):
    first_url = start_checkout(client)

    start_checkout(client, "unlimited")

    assert anonymous_client.get(first_url).status_code == 404


def test_subscriber_who_never_returned_is_sent_to_the_portal(client):
    submit_page(start_checkout(client), "pay")

    assert "/portal/" in start_checkout(client, "unlimited")


@pytest.mark.parametrize(("choice", "expected"), [("unlimited", "unlimited"), ("cancel", "free")])
def test_returning_from_the_portal_sets_the_plan(client, anonymous_client, choice, expected):
    buy_plan(client)

    anonymous_client.get(submit_page(client.post("/billing/portal").json()["url"], choice))

    assert get_plan_id(client) == expected


def test_downgrade_leaves_every_job_viewable(client, anonymous_client):
    buy_plan(client)
    for _ in range(5):
        client.put(f"/jobs/{uuid4()}", {"updatedAt": get_timestamp()})

    anonymous_client.get(submit_page(client.post("/billing/portal").json()["url"], "cancel"))

    assert [job["isOverLimit"] for job in client.get("/jobs").json()["results"]] == [False] * 5


def test_checkout_is_refused_without_payment_settings(client, settings):
    settings.STRIPE_SECRET_KEY = ""

    response = client.post("/billing/checkout", {"planId": "pro"})

    assert (response.status_code, response.json()["code"]) == (409, "upgrade_unavailable")


def test_no_plan_is_purchasable_without_payment_settings(client, settings):
    settings.STRIPE_SECRET_KEY = ""

    assert not any(plan["isPurchasable"] for plan in client.get("/plans").json()["plans"])


def test_checkout_reports_a_failure_of_the_payment_service(client, settings):
    settings.STRIPE_API_URL += "/unknown"

    response = client.post("/billing/checkout", {"planId": "pro"})

    assert (response.status_code, response.json()["code"]) == (503, "payment_service_failed")


def test_failed_checkout_keeps_the_customer_that_it_created(client, user):
    Plan.objects.filter(id="pro").update(stripe_price_id="price_unknown")

    response = client.post("/billing/checkout", {"planId": "pro"})

    assert (response.status_code, BillingCustomer.objects.filter(user=user).count()) == (503, 1)


def test_set_plan_price_copies_the_price_from_stripe():
    Plan.objects.update(stripe_price_id=None, stripe_product_id=None, monthly_price_cents=None)

    call_command("set_plan_price", "pro", "price_pro")

    plan = Plan.objects.get(id="pro")
    assert (plan.stripe_product_id, plan.monthly_price_cents) == ("prod_pro", 2900)


def test_set_plan_price_refuses_another_plans_product():
    with pytest.raises(CommandError, match="another plan"):
        call_command("set_plan_price", "pro", "price_unlimited")
