import pytest

from test_support.stripe import (
    build_event,
    buy_plan,
    deliver_event,
    get_plan_id,
    get_subscription,
    start_checkout,
    submit_page,
)

COMPLETED = "checkout.session.completed"
UPDATED = "customer.subscription.updated"
DELETED = "customer.subscription.deleted"

pytestmark = pytest.mark.usefixtures("stripe")


def pay_without_returning(client):
    submit_page(start_checkout(client), "pay")


def test_event_upgrades_a_buyer_who_never_returned(client, user):
    pay_without_returning(client)

    deliver_event(*build_event(user, COMPLETED))

    assert get_plan_id(client) == "pro"


@pytest.mark.parametrize("options", [{"secret": "whsec_forged"}, {"age_sec": 301}], ids=str)
def test_forged_or_outdated_event_is_refused(client, user, options):
    pay_without_returning(client)

    response = deliver_event(*build_event(user, COMPLETED, **options))

    assert (response.status_code, get_plan_id(client)) == (400, "free")


@pytest.mark.parametrize("signature", ["", "t=soon,v1=", "v1=é", f"t={'9' * 400},v1=é"])
def test_malformed_signature_is_refused(signature):
    assert deliver_event("{}", signature).status_code == 400


def test_every_event_is_refused_without_a_webhook_secret(client, user, settings):
    pay_without_returning(client)
    settings.STRIPE_WEBHOOK_SECRET = ""

    assert deliver_event(*build_event(user, COMPLETED)).status_code == 400


def test_replayed_purchase_does_not_restore_a_cancelled_plan(client, user):
    buy_plan(client)
    purchase = build_event(user, COMPLETED)
    get_subscription(user).status = "canceled"
    deliver_event(*build_event(user, DELETED))

    deliver_event(*purchase)

    assert get_plan_id(client) == "free"


def test_late_cancellation_does_not_end_a_newer_subscription(client, user):
    buy_plan(client)
    get_subscription(user).status = "canceled"
    cancellation = build_event(user, DELETED)
    buy_plan(client, "unlimited")

    deliver_event(*cancellation)

    assert get_plan_id(client) == "unlimited"


def test_completed_checkout_whose_payment_failed_grants_nothing(client, user):
    pay_without_returning(client)
    get_subscription(user).status = "incomplete"

    deliver_event(*build_event(user, COMPLETED))

    assert get_plan_id(client) == "free"


def test_unpaid_upgrade_keeps_the_previous_plan(client, user):
    buy_plan(client)
    get_subscription(user).price_id = "price_unlimited"
    get_subscription(user).status = "past_due"

    deliver_event(*build_event(user, UPDATED))

    assert get_plan_id(client) == "pro"


def test_plan_ends_when_stripe_stops_retrying_the_payment(client, user):
    buy_plan(client)
    get_subscription(user).status = "unpaid"

    deliver_event(*build_event(user, UPDATED))

    assert get_plan_id(client) == "free"


def test_event_changes_no_other_account(client, user, other_client):
    start_checkout(other_client)
    pay_without_returning(client)

    deliver_event(*build_event(user, COMPLETED))

    assert get_plan_id(other_client) == "free"


def test_event_is_left_for_redelivery_when_stripe_cannot_be_read(client, user, settings):
    buy_plan(client)
    settings.STRIPE_API_URL += "/unknown"

    response = deliver_event(*build_event(user, UPDATED))

    assert (response.status_code, get_plan_id(client)) == (503, "pro")
