"""Settings of outgoing email."""

import environ

_env = environ.Env()
_email_config = _env.email_url("EMAIL_URL")

EMAIL_BACKEND = _email_config["EMAIL_BACKEND"]
EMAIL_HOST = _email_config["EMAIL_HOST"]
EMAIL_PORT = _email_config["EMAIL_PORT"]
EMAIL_HOST_USER = _email_config["EMAIL_HOST_USER"]
EMAIL_HOST_PASSWORD = _email_config["EMAIL_HOST_PASSWORD"]
EMAIL_USE_TLS = _email_config.get("EMAIL_USE_TLS", False)
EMAIL_USE_SSL = _email_config.get("EMAIL_USE_SSL", False)
EMAIL_FILE_PATH = _email_config["EMAIL_FILE_PATH"]
# Applies to each SMTP command separately.
EMAIL_TIMEOUT = _env.float("EMAIL_TIMEOUT_SEC", default=20)

# An address with no display name: each proposal supplies the business name.
DEFAULT_FROM_EMAIL = _env.str("EMAIL_FROM_ADDRESS")
