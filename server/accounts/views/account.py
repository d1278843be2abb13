from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.serializers import AccountSerializer, PasswordSerializer
from accounts.services.deletion import delete_account
from config.views import get_user, validate_data


class AccountView(APIView):
    @property
    def throttle_scope(self) -> str | None:
        """Deleting checks the password, so it counts as a sign-in attempt."""
        return "sign_in" if self.request.method == "DELETE" else None

    @extend_schema("getAccount", responses=AccountSerializer)
    def get(self, request: Request) -> Response:
        return Response(AccountSerializer(get_user(request)).data)

    @extend_schema("deleteAccount", request=PasswordSerializer, responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_account(get_user(request), **validate_data(PasswordSerializer, request.data))
        return Response(status=204)
