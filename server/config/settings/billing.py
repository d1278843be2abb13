"""Settings of the payment service. Without a secret key, upgrades are unavailable."""

import environ

_env = environ.Env()

STRIPE_API_URL = _env.str("STRIPE_API_URL", default="https://api.stripe.com")
STRIPE_SECRET_KEY = _env.str("STRIPE_SECRET_KEY", default="")
STRIPE_WEBHOOK_SECRET = _env.str("STRIPE_WEBHOOK_SECRET") if STRIPE_SECRET_KEY else ""
