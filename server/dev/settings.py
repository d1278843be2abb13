"""Development settings: the production settings with local defaults and no TLS."""

import os
from pathlib import Path

DATA_DIRECTORY = Path(__file__).resolve().parent / "data"


# The production settings read the environment on import, so the defaults come first.
for name, value in {
    "SECRET_KEY": "development-only-secret-key-that-protects-no-real-account",
    "ALLOWED_HOSTS": "*",
    "DATABASE_URL": "postgres://postgres@127.0.0.1:5432/scopewright_dev",
    "MEDIA_ROOT": str(DATA_DIRECTORY / "media"),
    "PROXY_COUNT": "0",
    "EMAIL_URL": "filemail://",
    "EMAIL_FROM_ADDRESS": "proposals@scopewright.test",
    "SPEECH_MODEL": "tiny",
    "STRIPE_API_URL": "http://127.0.0.1:8000/dev/stripe",
    "STRIPE_SECRET_KEY": "sk_test_fake",
    "STRIPE_WEBHOOK_SECRET": "whsec_fake",
}.items():
    os.environ.setdefault(name, value)

from config.settings import *

SECURE_SSL_REDIRECT = False
SECURE_HSTS_SECONDS = 0
CSRF_COOKIE_SECURE = False

# runserver starts a thread for each request, so persistent connections would accumulate.
DATABASES["default"]["CONN_MAX_AGE"] = 0

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
ROOT_URLCONF = "dev.urls"

# The browser preview is served from another origin.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
# The preview waits for its checkout window to close, which the default policy would hide from it.
SECURE_CROSS_ORIGIN_OPENER_POLICY = None
CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = ["accept", "authorization", "content-type", "range", "x-time-zone"]
CORS_EXPOSE_HEADERS = ["content-range", "retry-after"]

THROTTLE_LIMITS = {name: (10_000, window) for name, (_, window) in THROTTLE_LIMITS.items()}

if os.environ["EMAIL_URL"] == "filemail://":
    EMAIL_BACKEND = "dev.mail.EmlFileBackend"
    EMAIL_FILE_PATH = DATA_DIRECTORY / "mail"

if env.bool("FAKE_PROCESSOR", default=False):
    PROCESSOR_CLASS = "dev.fake_processor.FakeProcessor"

LOGGING["formatters"]["plain"] = {"format": "%(levelname)s %(message)s"}
LOGGING["handlers"]["console"]["formatter"] = "plain"
