"""The two routes through which Stripe reports back: the buyer's browser, and the webhook."""

import json
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from django.core import signing
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.urls import reverse
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_GET, require_POST

from accounts.models import User
from billing.models import BillingCustomer
from billing.services.subscriptions import update_plan
from billing.stripe_api import StripeError
from billing.webhook_signature import is_signature_valid
from sync.services import AccountDeletedError

APP_RETURN_URL = "scopewright://plans"
RETURN_TOKEN_SALT = "billing return"
# As long as a Checkout Session lasts.
RETURN_TOKEN_LIFETIME = timedelta(hours=24)


def build_return_url(request: HttpRequest, user: User) -> str:
    token = signing.dumps(str(user.id), salt=RETURN_TOKEN_SALT)
    return request.build_absolute_uri(reverse("billing-return", query={"token": token}))


@require_GET
def handle_return(request: HttpRequest) -> HttpResponse:
    """Sends the buyer back to the app. If the plan cannot be updated here, the webhook does it."""
    token = request.GET.get("token", "")
    with suppress(signing.BadSignature, AccountDeletedError, StripeError):
        user_id = signing.loads(token, salt=RETURN_TOKEN_SALT, max_age=RETURN_TOKEN_LIFETIME)
        update_plan(UUID(user_id))
    return render(request, "billing/return.html", {"app_url": APP_RETURN_URL})


@csrf_exempt
@require_POST
def handle_webhook(request: HttpRequest) -> HttpResponse:
    """Events repeat and arrive out of order, so an event only names the customer to read again."""
    if not is_signature_valid(request.headers.get("Stripe-Signature", ""), request.body):
        return HttpResponse(status=400)
    customer_id = json.loads(request.body)["data"]["object"].get("customer")
    try:
        for customer in BillingCustomer.objects.filter(stripe_customer_id=customer_id):
            with suppress(AccountDeletedError):
                update_plan(customer.user_id)
    except StripeError as error:
        # Stripe delivers the event again after any status but 2xx.
        return HttpResponse(status=error.status)
    return HttpResponse(status=204)
