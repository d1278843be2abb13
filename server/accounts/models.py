from decimal import Decimal
from uuid import uuid4

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.db.models import F, Q
from django.db.models.functions import Lower

from billing.models import Plan, PlanId
from config.timestamps import get_current_time
from sync.models import SyncedRecord

MAX_TAX_RATE_PCT = Decimal(30)
TAX_RATE_VALIDATORS = [MinValueValidator(Decimal(0)), MaxValueValidator(MAX_TAX_RATE_PCT)]
MAX_VALIDITY_DAYS = 365


class User(AbstractBaseUser):
    USERNAME_FIELD = "email"

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    auth_subject = models.UUIDField(unique=True, default=uuid4, editable=False)
    email = models.EmailField(unique=True)
    plan = models.ForeignKey(Plan, models.PROTECT, default=PlanId.FREE.value)
    # The IANA name that the device last reported. It decides when the plan's month starts.
    time_zone = models.CharField(max_length=64, default="UTC")
    created_at = models.DateTimeField(default=get_current_time)

    objects = BaseUserManager["User"]()

    class Meta:
        constraints = [
            models.CheckConstraint(condition=Q(email=Lower("email")), name="user_email_lowercase")
        ]


class Session(models.Model):
    """One signed-in device. Deleting the row revokes its refresh token and its access tokens."""

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")
    refresh_token_sha256 = models.CharField(max_length=64, unique=True)
    expires_at = models.DateTimeField()


class PasswordResetCode(models.Model):
    """An account's one valid reset code, stored as a keyed hash."""

    user = models.OneToOneField(User, models.CASCADE, primary_key=True)
    code_hash = models.CharField(max_length=64)
    expires_at = models.DateTimeField()
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)


class BusinessProfile(SyncedRecord):
    """An account's one profile. Its id is the user's id."""

    user = models.OneToOneField(User, models.CASCADE, related_name="profile")
    name = models.CharField(max_length=200)
    phone = models.CharField(max_length=50, null=True, blank=True)
    email = models.EmailField(null=True, blank=True)
    address = models.CharField(max_length=500, null=True, blank=True)
    license_no = models.CharField(max_length=100, null=True, blank=True)
    tax_rate_pct = models.DecimalField(
        max_digits=5, decimal_places=3, default=Decimal(0), validators=TAX_RATE_VALIDATORS
    )
    proposal_terms = models.CharField(max_length=10_000, blank=True, default="")
    validity_days = models.PositiveSmallIntegerField(
        default=30, validators=[MinValueValidator(1), MaxValueValidator(MAX_VALIDITY_DAYS)]
    )
    # The path of a PNG under MEDIA_ROOT. Each upload gets a new key.
    logo_key = models.CharField(max_length=200, null=True)

    class Meta:
        constraints = [
            models.CheckConstraint(condition=Q(id=F("user")), name="profile_id_is_user_id"),
            models.CheckConstraint(condition=~Q(name=""), name="profile_name_not_empty"),
            models.CheckConstraint(
                condition=Q(tax_rate_pct__range=(0, MAX_TAX_RATE_PCT)), name="profile_tax_range"
            ),
            models.CheckConstraint(
                condition=Q(validity_days__range=(1, MAX_VALIDITY_DAYS)),
                name="profile_validity_range",
            ),
        ]
