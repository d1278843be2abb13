from typing import Any

from rest_framework import serializers

from config.errors import TooLargeError
from config.serializers import UploadField
from drafting.schema import MAX_LABEL_LENGTH
from pricing.models import MAX_UNIT_PRICE_CENTS
from pricing.rate_files.table import MAX_ROW_COUNT, TOO_MANY_ROWS_MESSAGE


class RateFileSerializer(serializers.Serializer[Any]):
    file = UploadField()


class RateRowSerializer(serializers.Serializer[Any]):
    row_number = serializers.IntegerField()
    trade = serializers.CharField(allow_null=True)
    name = serializers.CharField()
    unit = serializers.CharField(allow_null=True)
    unit_price = serializers.IntegerField()


class SkippedRowSerializer(serializers.Serializer[Any]):
    row_number = serializers.IntegerField()
    name = serializers.CharField(allow_blank=True)
    reason = serializers.CharField()


class RateImportPreviewSerializer(serializers.Serializer[Any]):
    rates = RateRowSerializer(many=True)
    skipped_rows = SkippedRowSerializer(many=True)


class ImportedRateSerializer(serializers.Serializer[Any]):
    trade = serializers.CharField(max_length=MAX_LABEL_LENGTH)
    name = serializers.CharField(max_length=MAX_LABEL_LENGTH)
    unit = serializers.CharField(max_length=MAX_LABEL_LENGTH)
    unit_price = serializers.IntegerField(min_value=0, max_value=MAX_UNIT_PRICE_CENTS)


class RateImportSerializer(serializers.Serializer[Any]):
    rates = serializers.ListField(child=ImportedRateSerializer(), max_length=MAX_ROW_COUNT)

    def to_internal_value(self, data: Any) -> Any:
        # ListField checks `max_length` only after it has validated every element.
        rates = data.get("rates") if isinstance(data, dict) else None
        if isinstance(rates, list) and len(rates) > MAX_ROW_COUNT:
            raise TooLargeError(TOO_MANY_ROWS_MESSAGE)
        return super().to_internal_value(data)


class RateImportResultSerializer(serializers.Serializer[Any]):
    added_count = serializers.IntegerField()
    updated_count = serializers.IntegerField()
    unchanged_count = serializers.IntegerField()
