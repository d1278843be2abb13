"""Settings of Django, the database, the API and logging."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import environ
from django.core.exceptions import ImproperlyConfigured

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parents[2]

MIN_SECRET_KEY_LENGTH = 50
SECRET_KEY = env.str("SECRET_KEY")
if len(SECRET_KEY) < MIN_SECRET_KEY_LENGTH:
    raise ImproperlyConfigured(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters")

DEBUG = False
ALLOWED_HOSTS: list[str] = env.list("ALLOWED_HOSTS")
MEDIA_ROOT: Path = Path(env.str("MEDIA_ROOT"))
if not MEDIA_ROOT.is_absolute():
    raise ImproperlyConfigured(f"MEDIA_ROOT must be an absolute path, not {str(MEDIA_ROOT)!r}")

DATABASES = {"default": env.db("DATABASE_URL")}
DATABASES["default"].setdefault("CONN_MAX_AGE", 600)
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "drf_spectacular",
    "procrastinate.contrib.django",
    "rest_framework",
    "accounts",
    "billing",
    "job_templates",
    "jobs",
    "pricing",
    "processing",
    "proposals",
    "sync",
    "throttling",
]

MIDDLEWARE = [
    "config.health.answer_health_checks",
    "config.middleware.log_requests",
    "config.middleware.refuse_chunked_bodies",
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

ROOT_URLCONF = "config.urls"
WSGI_APPLICATION = "config.wsgi.application"
APPEND_SLASH = False
TIME_ZONE = "UTC"
USE_I18N = False

# Forwarding headers are trusted only when a proxy that overwrites them is declared.
PROXY_COUNT = env.int("PROXY_COUNT", default=1)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if PROXY_COUNT else None
SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

# config.parsers applies each route's own limit first. This is the largest in-memory body.
DATA_UPLOAD_MAX_MEMORY_SIZE = 6 * 1024 * 1024
DATA_UPLOAD_MAX_NUMBER_FILES = 1
FILE_UPLOAD_HANDLERS = ["django.core.files.uploadhandler.TemporaryFileUploadHandler"]

AUTH_USER_MODEL = "accounts.User"
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": f"django.contrib.auth.password_validation.{name}"}
    for name in (
        "UserAttributeSimilarityValidator",
        "MinimumLengthValidator",
        "CommonPasswordValidator",
        "NumericPasswordValidator",
    )
]

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    "USER_ID_CLAIM": "sub",
    "USER_ID_FIELD": "auth_subject",
}

# "<view.throttle_scope>_<account or address>": (request count, window)
THROTTLE_LIMITS = {
    "sign_in_account": (10, timedelta(minutes=15)),
    "sign_in_address": (60, timedelta(minutes=15)),
    "sign_up_account": (10, timedelta(hours=1)),
    "sign_up_address": (20, timedelta(hours=1)),
    "password_reset_account": (5, timedelta(hours=1)),
    "password_reset_address": (30, timedelta(hours=1)),
    "reset_code_account": (20, timedelta(hours=1)),
    "reset_code_address": (60, timedelta(hours=1)),
    "billing_account": (30, timedelta(hours=1)),
    "billing_address": (120, timedelta(hours=1)),
    "send_account": (30, timedelta(hours=1)),
    "send_address": (120, timedelta(hours=1)),
}

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.AccessTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_THROTTLE_CLASSES": [
        "throttling.throttles.AddressThrottle",
        "throttling.throttles.AccountThrottle",
    ],
    "DEFAULT_PARSER_CLASSES": ["config.parsers.LimitedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["config.renderers.CamelCaseRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "config.negotiation.FirstRendererNegotiation",
    "DEFAULT_SCHEMA_CLASS": "config.schema.ApiSchema",
    "EXCEPTION_HANDLER": "config.errors.handle_exception",
    "COERCE_DECIMAL_TO_STRING": False,
    "NUM_PROXIES": PROXY_COUNT,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}
JSON_CAMEL_CASE = {"JSON_UNDERSCOREIZE": {"no_underscore_before_number": True}}

SPECTACULAR_SETTINGS = {
    "TITLE": "Scopewright API",
    "DESCRIPTION": "docs/api.md describes the conventions, sync rules and limits.",
    "VERSION": "1.0.0",
    "OAS_VERSION": "3.1.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_SUFFIX": "",
    "GET_LIB_DOC_EXCLUDES": "config.schema.get_undocumented_classes",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "JobStatus": "jobs.models.JobStatus",
        "ItemFlag": "jobs.models.ItemFlag",
        "PlanId": "billing.models.PlanId",
        "QuoteKind": "pricing.models.QuoteKind",
        "PriceDisplay": "pricing.models.PriceDisplay",
        "DeliveryStatus": "proposals.models.DeliveryStatus",
        "RecordType": "sync.models.RecordType",
    },
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "drf_spectacular.hooks.postprocess_schema_enums",
        "config.schema.require_reply_fields",
    ],
}

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": "config.logs.JsonFormatter"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", default="INFO")},
    "loggers": {
        "django": {"handlers": [], "propagate": True},
        # These two print URLs, which can hold tokens. config.middleware logs each request.
        "django.server": {"handlers": [], "level": "CRITICAL"},
        "django.request": {"level": "CRITICAL"},
        "httpx": {"level": "WARNING"},
        "procrastinate": {"level": "WARNING"},
    },
}
