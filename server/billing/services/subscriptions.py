"""Paid plans. Only `update_plan` sets one, and it trusts nothing but Stripe's current state."""

from collections.abc import Sequence
from uuid import UUID

from django.db.models import F

from accounts.models import User
from billing import stripe_api
from billing.models import BillingCustomer, Plan, PlanId
from billing.services.usage import release_over_limit_jobs
from billing.stripe_api import Subscription
from config.errors import ApiError
from sync.services import lock_account

PAID_STATUSES = {"active", "trialing"}
# Stripe is still retrying the payment, so the plan neither ends nor changes.
RETRYING_STATUS = "past_due"
# The first payment never succeeded.
UNSTARTED_STATUSES = {"incomplete", "incomplete_expired"}


def list_plans() -> list[Plan]:
    """Returns the plans from the lowest limit to the highest."""
    return list(Plan.objects.order_by(F("monthly_job_limit").asc(nulls_last=True)))


def is_purchasable(plan: Plan) -> bool:
    return stripe_api.is_configured() and plan.stripe_price_id is not None


def has_subscription(user: User) -> bool:
    return BillingCustomer.objects.filter(user=user, has_subscription=True).exists()


def update_plan(user_id: UUID) -> None:
    """Stripe is read under the lock, so of two concurrent calls the later state is stored last."""
    with lock_account(user_id):
        customer = BillingCustomer.objects.select_related("user__plan").filter(user=user_id).first()
        if customer is None:
            return
        subscriptions = stripe_api.list_subscriptions(customer.stripe_customer_id)
        statuses = {subscription.status for subscription in subscriptions}
        customer.has_subscription = bool(statuses - UNSTARTED_STATUSES)
        customer.save(update_fields=["has_subscription"])
        customer.user.plan_id = _choose_plan_id(subscriptions, customer.user.plan.id)
        customer.user.save(update_fields=["plan"])
        release_over_limit_jobs(customer.user)


def create_checkout_url(user: User, plan_id: str, return_url: str) -> str:
    """A subscriber gets the billing portal instead, so that nobody pays for two plans."""
    plan = Plan.objects.get(id=plan_id)
    if not stripe_api.is_configured() or plan.stripe_price_id is None:
        raise ApiError(409, "upgrade_unavailable", "Upgrades aren't available right now.")
    _create_missing_customer(user)
    with lock_account(user.id):
        customer = BillingCustomer.objects.get(user=user)
        if customer.last_checkout_session_id:
            stripe_api.expire_checkout_session(customer.last_checkout_session_id)
        update_plan(user.id)
        if has_subscription(user):
            return create_portal_url(user, return_url)
        customer.last_checkout_session_id, url = stripe_api.create_checkout_session(
            customer.stripe_customer_id, plan.stripe_price_id, return_url
        )
        customer.save(update_fields=["last_checkout_session_id"])
        return url


def create_portal_url(user: User, return_url: str) -> str:
    customer = BillingCustomer.objects.filter(user=user).first()
    if customer is None:
        raise ApiError(409, "no_subscription", "You don't have a subscription to manage.")
    return stripe_api.create_portal_url(customer.stripe_customer_id, return_url)


def delete_billing_customer(user: User) -> None:
    """Cancels the subscription and removes the customer from Stripe."""
    for customer in BillingCustomer.objects.filter(user=user):
        stripe_api.delete_customer(customer.stripe_customer_id)


def _create_missing_customer(user: User) -> None:
    """Commits by itself: a rollback would leave a customer at Stripe that nothing can delete."""
    with lock_account(user.id):
        if not BillingCustomer.objects.filter(user=user).exists():
            customer_id = stripe_api.create_customer(user.email)
            BillingCustomer.objects.create(user=user, stripe_customer_id=customer_id)


def _choose_plan_id(subscriptions: Sequence[Subscription], current_plan_id: str) -> str:
    paid_product_ids = {each.product_id for each in subscriptions if each.status in PAID_STATUSES}
    paid_plans = [plan for plan in list_plans() if plan.stripe_product_id in paid_product_ids]
    if paid_plans:
        return paid_plans[-1].id
    is_retrying = any(subscription.status == RETRYING_STATUS for subscription in subscriptions)
    return current_plan_id if is_retrying else PlanId.FREE
