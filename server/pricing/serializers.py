from decimal import Decimal
from typing import Any

from rest_framework import serializers

from config.serializers import RecordSerializer, Sha256Field
from drafting.schema import MAX_ITEM_COUNT, MAX_LABEL_LENGTH, MAX_QUANTITY
from pricing.models import MAX_UNIT_PRICE_CENTS, Quote, Rate


class RateSerializer(RecordSerializer[Rate]):
    class Meta:
        model = Rate
        fields = ["id", "trade", "name", "unit", "unit_price", "updated_at"]


class QuoteLineSerializer(serializers.Serializer[Any]):
    scope_item_id = serializers.UUIDField()
    item_hash = Sha256Field()
    quantity = serializers.DecimalField(
        max_digits=10, decimal_places=3, min_value=Decimal(0), max_value=Decimal(MAX_QUANTITY)
    )
    is_quantity_defaulted = serializers.BooleanField(default=False)
    unit_price = serializers.IntegerField(
        min_value=0, max_value=MAX_UNIT_PRICE_CENTS, allow_null=True
    )
    rate_id = serializers.UUIDField(allow_null=True, default=None)
    rate_name = serializers.CharField(max_length=MAX_LABEL_LENGTH, allow_null=True, default=None)
    is_override = serializers.BooleanField(default=False)
    line_total = serializers.IntegerField(allow_null=True, read_only=True)


class QuoteSerializer(RecordSerializer[Quote]):
    job_id = serializers.UUIDField()
    scope_hash = Sha256Field()
    lines = serializers.ListField(child=QuoteLineSerializer(), max_length=MAX_ITEM_COUNT)
    subtotal = serializers.IntegerField(read_only=True)
    tax = serializers.IntegerField(read_only=True)
    total = serializers.IntegerField(read_only=True)

    class Meta:
        model = Quote
        fields = [
            "id",
            "job_id",
            "kind",
            "price_display",
            "scope_hash",
            "tax_rate_pct",
            "lines",
            "updated_at",
            "subtotal",
            "tax",
            "total",
        ]

    def validate_lines(self, lines: list[dict[str, Any]]) -> list[dict[str, Any]]:
        if len({line["scope_item_id"] for line in lines}) < len(lines):
            raise serializers.ValidationError("An item can be priced only once.")
        return lines
