from django.utils.decorators import method_decorator
from django.views.decorators.gzip import gzip_page
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from config.views import get_user, validate_data
from sync.feed import get_changes
from sync.serializers import ChangesQuerySerializer, ChangesSerializer


@method_decorator(gzip_page, name="dispatch")
class ChangesView(APIView):
    @extend_schema("getChanges", parameters=[ChangesQuerySerializer], responses=ChangesSerializer)
    def get(self, request: Request) -> Response:
        cursor = validate_data(ChangesQuerySerializer, request.query_params)["cursor"]
        return Response(ChangesSerializer(get_changes(get_user(request), cursor)).data)
