from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from config.views import create_put_response, describe_put, get_user, validate_data
from pricing import services
from pricing.models import Quote, Rate
from pricing.serializers import QuoteSerializer, RateSerializer
from sync.services import get_record, put_record


class RateListView(APIView):
    @extend_schema("listRates", responses=RateSerializer(many=True))
    def get(self, request: Request) -> Response:
        rates = Rate.objects.filter(user=get_user(request)).order_by("trade", "name", "id")
        return Response(RateSerializer(rates, many=True).data)


class RateView(APIView):
    @extend_schema("getRate", responses=RateSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        return Response(RateSerializer(get_record(Rate, get_user(request).id, id)).data)

    @describe_put("putRate", RateSerializer)
    def put(self, request: Request, id: UUID) -> Response:
        values = validate_data(RateSerializer, request.data)
        rate, is_created = put_record(Rate, get_user(request).id, id, values)
        return create_put_response(RateSerializer, rate, is_created)

    @extend_schema("deleteRate", request=None, responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        services.delete_rate(get_user(request).id, id)
        return Response(status=204)


class QuoteView(APIView):
    @extend_schema("getQuote", responses=QuoteSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        return Response(QuoteSerializer(get_record(Quote, get_user(request).id, id)).data)

    @describe_put("putQuote", QuoteSerializer)
    def put(self, request: Request, id: UUID) -> Response:
        values = validate_data(QuoteSerializer, request.data)
        quote, is_created = services.put_quote(get_user(request).id, id, values)
        return create_put_response(QuoteSerializer, quote, is_created)

    @extend_schema("deleteQuote", request=None, responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        services.delete_quote(get_user(request).id, id)
        return Response(status=204)
