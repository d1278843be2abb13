"""Settings of the test suite."""

from dev.settings import *

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]

# Only the `stripe` fixture of the billing tests enables payments.
STRIPE_SECRET_KEY = ""
