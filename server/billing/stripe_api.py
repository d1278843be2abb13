"""The calls to Stripe's HTTP API."""

import logging
from dataclasses import dataclass
from typing import Any
from uuid import uuid4

import httpx
from django.conf import settings

from config.errors import ApiError

API_VERSION = "2025-10-29.clover"
TIMEOUT_SEC = 10

logger = logging.getLogger(__name__)


class StripeError(ApiError):
    """`stripe_status` is the HTTP status of Stripe's reply, or None when there was no reply."""

    def __init__(self, stripe_status: int | None = None) -> None:
        super().__init__(
            503, "payment_service_failed", "The payment service didn't answer. Try again shortly."
        )
        self.stripe_status = stripe_status


@dataclass(frozen=True)
class Subscription:
    status: str
    product_id: str


def is_configured() -> bool:
    return bool(settings.STRIPE_SECRET_KEY)


def fetch_price(price_id: str) -> dict[str, Any]:
    return _send_request("GET", f"/v1/prices/{price_id}")


def create_customer(email: str) -> str:
    return str(_send_request("POST", "/v1/customers", {"email": email})["id"])


def delete_customer(customer_id: str) -> None:
    """Also cancels the customer's subscriptions. A customer that is already gone is no error."""
    try:
        _send_request("DELETE", f"/v1/customers/{customer_id}")
    except StripeError as error:
        if error.stripe_status != 404:
            raise


def list_subscriptions(customer_id: str) -> list[Subscription]:
    """Returns the subscriptions that have not been cancelled."""
    reply = _send_request("GET", "/v1/subscriptions", {"customer": customer_id, "limit": "100"})
    return [
        Subscription(subscription["status"], item["price"]["product"])
        for subscription in reply["data"]
        for item in subscription["items"]["data"]
    ]


def create_checkout_session(customer_id: str, price_id: str, return_url: str) -> tuple[str, str]:
    """Returns the session's id and the URL of its page."""
    parameters = {
        "mode": "subscription",
        "customer": customer_id,
        "line_items[0][price]": price_id,
        "line_items[0][quantity]": "1",
        # With a delayed payment method, a subscription is active before it is paid.
        "payment_method_types[0]": "card",
        "success_url": return_url,
        "cancel_url": return_url,
    }
    session = _send_request("POST", "/v1/checkout/sessions", parameters)
    return session["id"], session["url"]


def expire_checkout_session(session_id: str) -> None:
    """A session that is no longer open is no error."""
    try:
        _send_request("POST", f"/v1/checkout/sessions/{session_id}/expire")
    except StripeError as error:
        if error.stripe_status not in (400, 404):
            raise


def create_portal_url(customer_id: str, return_url: str) -> str:
    parameters = {"customer": customer_id, "return_url": return_url}
    return str(_send_request("POST", "/v1/billing_portal/sessions", parameters)["url"])


def _send_request(
    method: str, path: str, parameters: dict[str, str] | None = None
) -> dict[str, Any]:
    if not is_configured():
        raise StripeError
    is_post = method == "POST"
    headers = {
        "Authorization": f"Bearer {settings.STRIPE_SECRET_KEY}",
        "Stripe-Version": API_VERSION,
        **({"Idempotency-Key": str(uuid4())} if is_post else {}),
    }
    try:
        response = httpx.request(
            method,
            settings.STRIPE_API_URL + path,
            params=None if is_post else parameters,
            data=parameters if is_post else None,
            headers=headers,
            timeout=TIMEOUT_SEC,
        )
    except httpx.TransportError as error:
        logger.warning("Stripe did not answer %s %s: %s", method, path, type(error).__name__)
        raise StripeError from error
    if not response.is_success:
        logger.warning("Stripe answered %s %s with %d", method, path, response.status_code)
        raise StripeError(response.status_code)
    reply: dict[str, Any] = response.json()
    return reply
