from argparse import ArgumentParser
from typing import Any

from django.core.management import BaseCommand, CommandError

from billing import stripe_api
from billing.models import Plan, PlanId


class Command(BaseCommand):
    help = "Sells a plan at a monthly Stripe price in US dollars."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("plan_id", choices=[PlanId.PRO.value, PlanId.UNLIMITED.value])
        parser.add_argument("price_id")

    def handle(self, *args: Any, plan_id: str, price_id: str, **options: Any) -> None:
        try:
            price = stripe_api.fetch_price(price_id)
        except stripe_api.StripeError as error:
            raise CommandError(
                f"Cannot read {price_id}. Check it and STRIPE_SECRET_KEY."
            ) from error
        recurring = price["recurring"] or {}
        terms = (price["currency"], recurring.get("interval"), recurring.get("interval_count"))
        if terms != ("usd", "month", 1) or price["unit_amount"] is None:
            raise CommandError(f"{price_id} is not a fixed monthly price in US dollars.")
        if Plan.objects.exclude(id=plan_id).filter(stripe_product_id=price["product"]).exists():
            raise CommandError(f"{price_id} belongs to the product of another plan.")
        Plan.objects.filter(id=plan_id).update(
            stripe_price_id=price_id,
            stripe_product_id=price["product"],
            monthly_price_cents=price["unit_amount"],
        )
