from django.http import StreamingHttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.models import BusinessProfile
from accounts.serializers import LogoUploadSerializer, ProfileSerializer
from accounts.services import logos
from accounts.services.profile import put_profile
from config.files import create_file_response
from config.parsers import LimitedMultiPartParser
from config.views import PublicView, create_put_response, describe_put, get_user, validate_data
from sync.services import get_record


class ProfileView(APIView):
    @extend_schema("getProfile", responses=ProfileSerializer)
    def get(self, request: Request) -> Response:
        user_id = get_user(request).id
        return Response(ProfileSerializer(get_record(BusinessProfile, user_id, user_id)).data)

    @describe_put("putProfile", ProfileSerializer)
    def put(self, request: Request) -> Response:
        values = validate_data(ProfileSerializer, request.data)
        return create_put_response(ProfileSerializer, *put_profile(get_user(request), values))


class LogoView(APIView):
    parser_classes = [LimitedMultiPartParser]

    @extend_schema("uploadLogo", request=LogoUploadSerializer, responses=ProfileSerializer)
    def post(self, request: Request) -> Response:
        file = validate_data(LogoUploadSerializer, request.data)["file"]
        return Response(ProfileSerializer(logos.replace_logo(get_user(request), file)).data)

    @extend_schema("deleteLogo", request=None, responses={200: ProfileSerializer})
    def delete(self, request: Request) -> Response:
        return Response(ProfileSerializer(logos.delete_logo(get_user(request))).data)


class LogoImageView(PublicView):
    @extend_schema("getLogo", responses={(200, "image/png"): OpenApiTypes.BINARY})
    def get(self, request: Request, token: str) -> StreamingHttpResponse:
        """The target of `Profile.logoUrl`. The signed token is the authorization."""
        response = create_file_response(logos.get_logo_path(token), "image/png")
        response["Cache-Control"] = "private, max-age=31536000, immutable"
        return response
