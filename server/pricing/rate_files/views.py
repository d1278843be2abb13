from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from config.parsers import MEGABYTE, LimitedJSONParser, LimitedMultiPartParser
from config.views import get_user, validate_data
from pricing.models import Rate
from pricing.rate_files import services
from pricing.rate_files.serializers import (
    RateFileSerializer,
    RateImportPreviewSerializer,
    RateImportResultSerializer,
    RateImportSerializer,
)
from pricing.rate_files.writer import write_rate_file

MAX_SIZE_BYTES = 5 * MEGABYTE
TOO_LARGE_MESSAGE = "This file is larger than 5 MB. Split it in two."


class RateFileParser(LimitedMultiPartParser):
    max_size_bytes = MAX_SIZE_BYTES
    too_large_message = TOO_LARGE_MESSAGE


class RateImportParser(LimitedJSONParser):
    max_size_bytes = MAX_SIZE_BYTES
    too_large_message = TOO_LARGE_MESSAGE


class RateImportPreviewView(APIView):
    parser_classes = [RateFileParser]

    @extend_schema(
        "previewRateImport", request=RateFileSerializer, responses=RateImportPreviewSerializer
    )
    def post(self, request: Request) -> Response:
        """Reads a CSV file and stores nothing. A trade or unit that the file lacks is null."""
        file = validate_data(RateFileSerializer, request.data)["file"]
        preview = services.preview_import(get_user(request).id, file.read())
        return Response(RateImportPreviewSerializer(preview).data)


class RateImportView(APIView):
    parser_classes = [RateImportParser]

    @extend_schema(
        "importRates", request=RateImportSerializer, responses=RateImportResultSerializer
    )
    def post(self, request: Request) -> Response:
        """Adds each rate, or updates the price of the one with the same trade, name and unit."""
        rates = validate_data(RateImportSerializer, request.data)["rates"]
        result = services.import_rates(get_user(request).id, rates)
        return Response(RateImportResultSerializer(result).data)


class RateExportView(APIView):
    @extend_schema("exportRates", responses={(200, "text/csv"): OpenApiTypes.STR})
    def get(self, request: Request) -> HttpResponse:
        rates = Rate.objects.filter(user=get_user(request)).order_by("trade", "name", "id")
        return HttpResponse(
            write_rate_file(rates),
            content_type="text/csv; charset=utf-8",
            headers={"Content-Disposition": 'attachment; filename="rate-card.csv"'},
        )
