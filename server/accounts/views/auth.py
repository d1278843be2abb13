from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.serializers import (
    AuthTokensSerializer,
    CredentialsSerializer,
    EmailSerializer,
    PasswordResetSerializer,
    RefreshTokenSerializer,
)
from accounts.services import credentials, password_reset, sessions
from config.views import PublicView, validate_data


class SignUpView(PublicView):
    throttle_scope = "sign_up"

    @extend_schema("signUp", request=CredentialsSerializer, responses={201: AuthTokensSerializer})
    def post(self, request: Request) -> Response:
        user = credentials.create_account(**validate_data(CredentialsSerializer, request.data))
        return Response(AuthTokensSerializer(sessions.start_session(user)).data, status=201)


class SignInView(PublicView):
    throttle_scope = "sign_in"

    @extend_schema("signIn", request=CredentialsSerializer, responses=AuthTokensSerializer)
    def post(self, request: Request) -> Response:
        user = credentials.check_credentials(**validate_data(CredentialsSerializer, request.data))
        return Response(AuthTokensSerializer(sessions.start_session(user)).data)


class RefreshView(PublicView):
    @extend_schema("refreshTokens", request=RefreshTokenSerializer, responses=AuthTokensSerializer)
    def post(self, request: Request) -> Response:
        tokens = sessions.refresh_session(**validate_data(RefreshTokenSerializer, request.data))
        return Response(AuthTokensSerializer(tokens).data)


class SignOutView(PublicView):
    @extend_schema("signOut", request=RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        sessions.revoke_session(**validate_data(RefreshTokenSerializer, request.data))
        return Response(status=204)


class PasswordResetRequestView(PublicView):
    throttle_scope = "password_reset"

    @extend_schema("requestPasswordReset", request=EmailSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        password_reset.send_reset_code(**validate_data(EmailSerializer, request.data))
        return Response(status=204)


class PasswordResetView(PublicView):
    throttle_scope = "reset_code"

    @extend_schema("resetPassword", request=PasswordResetSerializer, responses=AuthTokensSerializer)
    def post(self, request: Request) -> Response:
        user = password_reset.reset_password(**validate_data(PasswordResetSerializer, request.data))
        return Response(AuthTokensSerializer(sessions.start_session(user)).data)
