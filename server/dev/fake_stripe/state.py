"""What the fake remembers, in this process's memory."""

from dataclasses import dataclass, field

from billing.models import Plan, PlanId

PRICE_CENTS = {PlanId.PRO.value: 2900, PlanId.UNLIMITED.value: 7900}


@dataclass
class CheckoutSession:
    customer_id: str
    price_id: str
    return_url: str
    status: str = "open"


@dataclass
class Subscription:
    price_id: str
    status: str


@dataclass
class StripeState:
    checkout_sessions: dict[str, CheckoutSession] = field(default_factory=dict)
    # By customer id.
    subscriptions: dict[str, Subscription] = field(default_factory=dict)
    deleted_customer_ids: set[str] = field(default_factory=set)


state = StripeState()


def get_product_id(price_id: str) -> str:
    return price_id.replace("price_", "prod_")


def store_fake_prices() -> None:
    """Gives each paid plan that has no price a fake one, named `price_<plan id>`."""
    for plan_id, price_cents in PRICE_CENTS.items():
        price_id = f"price_{plan_id}"
        Plan.objects.filter(id=plan_id, stripe_price_id=None).update(
            stripe_price_id=price_id,
            stripe_product_id=get_product_id(price_id),
            monthly_price_cents=price_cents,
        )
