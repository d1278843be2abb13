"""Helpers that every view uses."""

from typing import Any

from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from accounts.models import User
from config.errors import NotAuthenticatedError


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
