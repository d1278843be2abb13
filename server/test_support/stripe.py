"""Buys plans from the fake Stripe, and signs webhook events as Stripe does."""

import hmac
import json
import time

from django.conf import settings
from django.test import Client

from billing.models import BillingCustomer
from dev.fake_stripe.state import state


def start_checkout(client, plan_id="pro"):
    return client.post("/billing/checkout", {"planId": plan_id}).json()["url"]


def submit_page(url, choice):
    """Presses a button on a hosted page. Returns the URL that the browser is sent to."""
    return Client().post(url, {"choice": choice}).headers["Location"]


def buy_plan(client, plan_id="pro"):
    Client().get(submit_page(start_checkout(client, plan_id), "pay"))


def get_customer_id(user):
    return BillingCustomer.objects.get(user=user).stripe_customer_id


def get_subscription(user):
    return state.subscriptions[get_customer_id(user)]


def build_event(user, event_type, secret=None, age_sec=0):
    """Returns a webhook request's body and signature header."""
    event = {"type": event_type, "data": {"object": {"customer": get_customer_id(user)}}}
    body = json.dumps(event)
    timestamp = int(time.time()) - age_sec
    key = (settings.STRIPE_WEBHOOK_SECRET if secret is None else secret).encode()
    signature = hmac.new(key, f"{timestamp}.{body}".encode(), "sha256").hexdigest()
    return body, f"t={timestamp},v1={signature}"


def deliver_event(body, signature):
    headers = {"Stripe-Signature": signature}
    return Client().post("/billing/webhook", body, "application/json", headers=headers)


def get_plan_id(client):
    return client.get("/account").json()["planId"]
