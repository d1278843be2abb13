from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from config.views import create_put_response, describe_put, get_user, validate_data
from jobs.models import Job, ScopeItem
from jobs.serializers import ItemOrderSerializer, ScopeItemSerializer
from jobs.services import items as services
from sync.services import get_record


class ItemListView(APIView):
    @extend_schema("listJobItems", responses=ScopeItemSerializer(many=True))
    def get(self, request: Request, id: UUID) -> Response:
        job = get_record(Job, get_user(request).id, id)
        return Response(ScopeItemSerializer(job.items.all(), many=True).data)


class ItemView(APIView):
    @extend_schema("getItem", responses=ScopeItemSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        return Response(ScopeItemSerializer(get_record(ScopeItem, get_user(request).id, id)).data)

    @describe_put("putItem", ScopeItemSerializer)
    def put(self, request: Request, id: UUID) -> Response:
        values = validate_data(ScopeItemSerializer, request.data)
        item, is_created = services.put_item(get_user(request).id, id, values)
        return create_put_response(ScopeItemSerializer, item, is_created)

    @extend_schema("deleteItem", request=None, responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        services.delete_item(get_user(request).id, id)
        return Response(status=204)


class ItemOrderView(APIView):
    @extend_schema("putItemOrder", request=ItemOrderSerializer, responses={204: None})
    def put(self, request: Request, id: UUID) -> Response:
        values = validate_data(ItemOrderSerializer, request.data)
        services.put_item_order(get_user(request).id, id, **values)
        return Response(status=204)
