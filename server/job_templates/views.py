from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from config.views import create_put_response, describe_put, get_user, validate_data
from job_templates import services
from job_templates.serializers import TemplateSerializer


class TemplateListView(APIView):
    @extend_schema("listTemplates", responses=TemplateSerializer(many=True))
    def get(self, request: Request) -> Response:
        templates = services.list_templates(get_user(request).id)
        return Response(TemplateSerializer(templates, many=True).data)


class TemplateView(APIView):
    @extend_schema("getTemplate", responses=TemplateSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        return Response(TemplateSerializer(services.get_template(get_user(request).id, id)).data)

    @describe_put("putTemplate", TemplateSerializer)
    def put(self, request: Request, id: UUID) -> Response:
        values = validate_data(TemplateSerializer, request.data)
        template, is_created = services.put_template(get_user(request).id, id, values)
        return create_put_response(TemplateSerializer, template, is_created)

    @extend_schema("deleteTemplate", request=None, responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        services.delete_template(get_user(request).id, id)
        return Response(status=204)
