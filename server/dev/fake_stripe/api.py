"""Stripe's API: form-encoded requests and JSON replies."""

from collections.abc import Callable
from typing import Any
from urllib.parse import urljoin
from uuid import uuid4

from django.conf import settings
from django.http import HttpRequest, JsonResponse
from django.urls import reverse
from django.views.decorators.csrf import csrf_exempt

from dev.fake_stripe.state import PRICE_CENTS, CheckoutSession, get_product_id, state

Reply = dict[str, Any]


class RefusalError(Exception):
    def __init__(self, status: int, message: str) -> None:
        super().__init__(message)
        self.status = status


def create_view(method: str, handler: Callable[..., Reply]) -> Callable[..., JsonResponse]:
    @csrf_exempt
    def handle_request(request: HttpRequest, **path_values: str) -> JsonResponse:
        try:
            if request.headers.get("Authorization") != f"Bearer {settings.STRIPE_SECRET_KEY}":
                raise RefusalError(401, "Invalid API key")
            if request.method != method:
                raise RefusalError(404, "Unrecognized request URL")
            return JsonResponse(handler(request, **path_values))
        except RefusalError as error:
            body = {"error": {"type": "invalid_request_error", "message": str(error)}}
            return JsonResponse(body, status=error.status)

    return handle_request


def get_price(request: HttpRequest, price_id: str) -> Reply:
    price_cents = PRICE_CENTS.get(price_id.removeprefix("price_"))
    if price_cents is None:
        raise RefusalError(404, "No such price")
    return {
        "id": price_id,
        "product": get_product_id(price_id),
        "currency": "usd",
        "unit_amount": price_cents,
        "recurring": {"interval": "month", "interval_count": 1},
    }


def create_customer(request: HttpRequest) -> Reply:
    return {"id": f"cus_{uuid4().hex}", "email": request.POST["email"]}


def delete_customer(request: HttpRequest, customer_id: str) -> Reply:
    if customer_id in state.deleted_customer_ids:
        raise RefusalError(404, "No such customer")
    state.deleted_customer_ids.add(customer_id)
    state.subscriptions.pop(customer_id, None)
    return {"id": customer_id, "deleted": True}


def list_subscriptions(request: HttpRequest) -> Reply:
    subscription = state.subscriptions.get(request.GET["customer"])
    if subscription is None or subscription.status == "canceled":
        return {"data": [], "has_more": False}
    items = {"data": [{"price": get_price(request, subscription.price_id)}]}
    return {"data": [{"status": subscription.status, "items": items}], "has_more": False}


def create_checkout_session(request: HttpRequest) -> Reply:
    price = get_price(request, request.POST["line_items[0][price]"])
    session = CheckoutSession(request.POST["customer"], price["id"], request.POST["success_url"])
    session_id = f"cs_{uuid4().hex}"
    state.checkout_sessions[session_id] = session
    # The return URL's host is one that the buyer's device can reach.
    url = urljoin(session.return_url, reverse("fake-checkout", args=[session_id]))
    return {"id": session_id, "url": url}


def expire_checkout_session(request: HttpRequest, session_id: str) -> Reply:
    session = state.checkout_sessions.get(session_id)
    if session is None or session.status != "open":
        raise RefusalError(400, "Only an open session can be expired")
    session.status = "expired"
    return {"id": session_id, "status": session.status}


def create_portal_session(request: HttpRequest) -> Reply:
    return_url = request.POST["return_url"]
    path = reverse("fake-portal", args=[request.POST["customer"]], query={"return": return_url})
    return {"url": urljoin(return_url, path)}
