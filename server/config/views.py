"""Helpers that every view uses."""

from collections.abc import Callable
from typing import Any, TypeVar

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer
from rest_framework.views import APIView

from accounts.models import User
from config.errors import NotAuthenticatedError

HandlerT = TypeVar("HandlerT", bound=Callable[..., Any])


class PublicView(APIView):
    """A route that takes no access token, and ignores one that is sent."""

    authentication_classes = []
    permission_classes = []


def describe_put(
    operation_id: str, serializer_class: type[BaseSerializer[Any]]
) -> Callable[[HandlerT], HandlerT]:
    responses = {200: serializer_class, 201: serializer_class}
    return extend_schema(operation_id, request=serializer_class, responses=responses)


def get_user(request: Request) -> User:
    if not isinstance(request.user, User):
        raise NotAuthenticatedError
    return request.user


def validate_data(serializer_class: type[BaseSerializer[Any]], data: Any) -> dict[str, Any]:
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def create_put_response(
    serializer_class: type[BaseSerializer[Any]], record: object, is_created: bool
) -> Response:
    return Response(serializer_class(record).data, status=201 if is_created else 200)
