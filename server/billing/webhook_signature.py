"""Verifies the `Stripe-Signature` header of a webhook request."""

import hmac

from django.conf import settings
from django.utils import timezone
from django.utils.crypto import constant_time_compare

TOLERANCE_SEC = 300


def is_signature_valid(header: str, body: bytes) -> bool:
    """`header` is `t=<Unix time>,v1=<signature>`, with two `v1` parts while a secret rotates."""
    parts = [part.partition("=") for part in header.split(",")]
    try:
        timestamp = next(int(value) for name, _, value in parts if name == "t")
    except (StopIteration, ValueError):
        return False
    if not settings.STRIPE_WEBHOOK_SECRET or timestamp < timezone.now().timestamp() - TOLERANCE_SEC:
        return False
    message = f"{timestamp}.".encode() + body
    expected = hmac.new(settings.STRIPE_WEBHOOK_SECRET.encode(), message, "sha256").hexdigest()
    return any(constant_time_compare(value, expected) for name, _, value in parts if name == "v1")
