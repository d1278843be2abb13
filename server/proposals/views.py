from io import BytesIO
from uuid import UUID

from django.http import FileResponse, HttpResponse
from django.utils.cache import patch_cache_control
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from config.errors import NotFoundError
from config.views import create_put_response, get_user, validate_data
from proposals.models import Proposal
from proposals.pdf.pages import render_page_image
from proposals.serializers import (
    PreviewProposalSerializer,
    ProposalFilesSerializer,
    ProposalSerializer,
    SendProposalSerializer,
    SendResultSerializer,
)
from proposals.services import files
from proposals.services.drafts import preview_proposal, put_proposal
from proposals.services.sending import SendRequest, send_proposal
from sync.services import get_record

TOKEN_PARAMETER = OpenApiParameter("token", str, required=True)


class ProposalView(APIView):
    @extend_schema(operation_id="getProposal", responses=ProposalSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        return Response(ProposalSerializer(get_record(Proposal, get_user(request).id, id)).data)

    @extend_schema(
        operation_id="putProposal",
        request=ProposalSerializer,
        responses={200: ProposalSerializer, 201: ProposalSerializer},
    )
    def put(self, request: Request, id: UUID) -> Response:
        values = validate_data(ProposalSerializer, request.data)
        return create_put_response(ProposalSerializer, *put_proposal(get_user(request), id, values))


class PreviewView(APIView):
    @extend_schema(
        operation_id="previewProposal",
        request=PreviewProposalSerializer,
        responses=ProposalFilesSerializer,
    )
    def post(self, request: Request, id: UUID) -> Response:
        values = validate_data(PreviewProposalSerializer, request.data)
        proposal = preview_proposal(get_user(request), id, values["proposal_id"])
        return Response(ProposalFilesSerializer(files.describe_files(proposal)).data)


class SendView(APIView):
    throttle_scope = "send"

    @extend_schema(
        operation_id="sendProposal", request=SendProposalSerializer, responses=SendResultSerializer
    )
    def post(self, request: Request, id: UUID) -> Response:
        send_request = SendRequest(**validate_data(SendProposalSerializer, request.data))
        result = send_proposal(get_user(request), id, send_request)
        context = {"has_copy_failed": result.has_copy_failed}
        return Response(SendResultSerializer(result.proposal, context=context).data)


class ProposalFilesView(APIView):
    @extend_schema(operation_id="getProposalFiles", responses=ProposalFilesSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        proposal = get_record(Proposal, get_user(request).id, id)
        return Response(ProposalFilesSerializer(files.describe_files(proposal)).data)


class ProposalPdfView(APIView):
    authentication_classes = []
    permission_classes = []

    @extend_schema(
        operation_id="getProposalPdf",
        parameters=[TOKEN_PARAMETER],
        responses={(200, "application/pdf"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, id: UUID) -> FileResponse:
        proposal = files.get_proposal_by_token(id, request.query_params.get("token", ""))
        return FileResponse(
            BytesIO(files.read_pdf(proposal)), filename=files.get_file_name(proposal)
        )


class ProposalPageView(APIView):
    authentication_classes = []
    permission_classes = []

    @extend_schema(
        operation_id="getProposalPage",
        parameters=[TOKEN_PARAMETER],
        responses={(200, "image/png"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, id: UUID, number: int) -> HttpResponse:
        proposal = files.get_proposal_by_token(id, request.query_params.get("token", ""))
        if not 1 <= number <= proposal.page_count:
            raise NotFoundError
        image = render_page_image(files.read_pdf(proposal), number - 1)
        response = HttpResponse(image, content_type="image/png")
        patch_cache_control(response, private=True, max_age=int(files.URL_LIFETIME.total_seconds()))
        return response
