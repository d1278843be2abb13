from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.pagination import PageNumberPagination
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from config.views import create_put_response, describe_put, get_user, validate_data
from jobs.models import Job
from jobs.serializers import ApprovalSerializer, JobDetailSerializer, JobSerializer
from jobs.services import jobs as services
from sync.services import get_record


class JobPagination(PageNumberPagination):
    page_size = 50


@extend_schema_view(get=extend_schema("listJobs"))
class JobListView(ListAPIView[Job]):
    queryset = Job.objects.select_related("recording").order_by("-created_at", "id")
    serializer_class = JobSerializer
    pagination_class = JobPagination

    def get_queryset(self) -> QuerySet[Job]:
        return super().get_queryset().filter(user=get_user(self.request))


class JobView(APIView):
    @extend_schema("getJob", responses=JobDetailSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        return Response(JobDetailSerializer(get_record(Job, get_user(request).id, id)).data)

    @describe_put("putJob", JobSerializer)
    def put(self, request: Request, id: UUID) -> Response:
        values = validate_data(JobSerializer, request.data)
        job, is_created = services.put_job(get_user(request).id, id, values)
        return create_put_response(JobSerializer, job, is_created)

    @extend_schema("deleteJob", request=None, responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        services.delete_job(get_user(request).id, id)
        return Response(status=204)


class ProcessView(APIView):
    @extend_schema("processJob", request=None, responses=JobSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        return Response(JobSerializer(services.process_job(get_user(request), id)).data)


class ManualScopeView(APIView):
    @extend_schema("startManualScope", request=None, responses=JobSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        return Response(JobSerializer(services.start_manual_scope(get_user(request).id, id)).data)


class ApproveView(APIView):
    @extend_schema("approveJob", request=ApprovalSerializer, responses=JobSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        values = validate_data(ApprovalSerializer, request.data)
        job = services.approve_job(get_user(request).id, id, **values)
        return Response(JobSerializer(job).data)
