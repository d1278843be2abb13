from decimal import Decimal
from typing import TypedDict

from django.core.validators import MaxValueValidator
from django.db import models
from django.db.models import F, Q

from accounts.models import MAX_TAX_RATE_PCT, TAX_RATE_VALIDATORS
from drafting.schema import MAX_LABEL_LENGTH
from sync.models import RecordType, SyncedRecord

MAX_UNIT_PRICE_CENTS = 10_000_000 * 100
# JavaScript's Number.MAX_SAFE_INTEGER: the app cannot represent a larger total exactly.
MAX_TOTAL_CENTS = 2**53 - 1


class QuoteKind(models.TextChoices):
    QUOTE = "quote"
    ESTIMATE = "estimate"


class PriceDisplay(models.TextChoices):
    ITEMIZED = "itemized"
    AREA_TOTALS = "area_totals"
    TOTAL_ONLY = "total_only"


class Rate(SyncedRecord):
    record_type = RecordType.RATE

    trade = models.CharField(max_length=MAX_LABEL_LENGTH)
    name = models.CharField(max_length=MAX_LABEL_LENGTH)
    unit = models.CharField(max_length=MAX_LABEL_LENGTH)
    unit_price = models.PositiveIntegerField(validators=[MaxValueValidator(MAX_UNIT_PRICE_CENTS)])

    class Meta(SyncedRecord.Meta):
        constraints = [
            models.CheckConstraint(condition=~Q(name=""), name="rate_name_not_empty"),
            models.CheckConstraint(
                condition=Q(unit_price__lte=MAX_UNIT_PRICE_CENTS), name="rate_price_range"
            ),
        ]


class QuoteLine(TypedDict):
    """An element of `Quote.lines`. `quantity` has at most 3 decimals, so `str` gives it exactly."""

    scope_item_id: str
    item_hash: str
    quantity: float
    is_quantity_defaulted: bool
    unit_price: int | None
    rate_id: str | None
    rate_name: str | None
    is_override: bool
    line_total: int | None


class Quote(SyncedRecord):
    record_type = RecordType.QUOTE

    job = models.OneToOneField("jobs.Job", models.CASCADE, related_name="quote")
    kind = models.CharField(max_length=20, choices=QuoteKind, default=QuoteKind.QUOTE)
    price_display = models.CharField(
        max_length=20, choices=PriceDisplay, default=PriceDisplay.ITEMIZED
    )
    scope_hash = models.CharField(max_length=64)
    tax_rate_pct = models.DecimalField(
        max_digits=5, decimal_places=3, default=Decimal(0), validators=TAX_RATE_VALIDATORS
    )
    # A list of QuoteLine: a snapshot that later changes to items and prices leave as it is.
    lines = models.JSONField(default=list)
    subtotal = models.PositiveBigIntegerField()
    tax = models.PositiveBigIntegerField()
    total = models.PositiveBigIntegerField()

    class Meta(SyncedRecord.Meta):
        constraints = [
            models.CheckConstraint(condition=Q(kind__in=QuoteKind.values), name="quote_kind_valid"),
            models.CheckConstraint(
                condition=Q(price_display__in=PriceDisplay.values), name="quote_display_valid"
            ),
            models.CheckConstraint(
                condition=Q(tax_rate_pct__range=(0, MAX_TAX_RATE_PCT)), name="quote_tax_range"
            ),
            models.CheckConstraint(
                condition=Q(total=F("subtotal") + F("tax"), total__lte=MAX_TOTAL_CENTS),
                name="quote_total_valid",
            ),
        ]
