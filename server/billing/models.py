from django.conf import settings
from django.db import models


class PlanId(models.TextChoices):
    FREE = "free"
    PRO = "pro"
    UNLIMITED = "unlimited"


class Plan(models.Model):
    id = models.CharField(primary_key=True, max_length=20, choices=PlanId)
    name = models.CharField(max_length=50)
    # Null means no limit.
    monthly_job_limit = models.PositiveIntegerField(null=True)
    # The rest is copied from Stripe by `set_plan_price`. Subscriptions are matched by product, so
    # a subscriber on an earlier price keeps the plan.
    stripe_price_id = models.CharField(max_length=255, null=True, unique=True)
    stripe_product_id = models.CharField(max_length=255, null=True, unique=True)
    monthly_price_cents = models.PositiveIntegerField(null=True)


class BillingCustomer(models.Model):
    """An account's customer at Stripe, created by its first checkout."""

    user = models.OneToOneField(settings.AUTH_USER_MODEL, models.CASCADE, primary_key=True)
    stripe_customer_id = models.CharField(max_length=255, unique=True)
    has_subscription = models.BooleanField(default=False)
    last_checkout_session_id = models.CharField(max_length=255, null=True)


class UsageRecord(models.Model):
    """One job counted against a month's limit. It outlives the job, so deleting frees no slot."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, db_index=False)
    job_id = models.UUIDField()
    counted_at = models.DateTimeField()

    class Meta:
        indexes = [models.Index(fields=["user", "counted_at"], name="usage_by_month")]
        constraints = [models.UniqueConstraint(fields=["user", "job_id"], name="usage_unique_job")]
