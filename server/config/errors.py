"""The API's one error shape: `{code, message, fields?}`."""

import math
from collections.abc import Iterator
from typing import Any

from django.core.exceptions import RequestDataTooBig, SuspiciousOperation
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.settings import api_settings

UNREADABLE_REQUEST_MESSAGE = "The request could not be read. Update the app and try again."


class ApiError(Exception):
    """A refusal with an HTTP `status`, a stable `code` and a `message` fit for a contractor."""

    def __init__(
        self, status: int, code: str, message: str, fields: dict[str, list[str]] | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.fields = fields
        self.headers: dict[str, str] = {}

    def get_body(self) -> dict[str, Any]:
        body = {"code": self.code, "message": self.message}
        return {**body, "fields": self.fields} if self.fields else body


class InvalidInputError(ApiError):
    def __init__(self, field_name: str, message: str) -> None:
        super().__init__(400, "invalid_input", message, {field_name: [message]})


class NotAuthenticatedError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "not_authenticated", "Your session has ended. Sign in again.")
        self.headers = {"WWW-Authenticate": "Bearer"}


class NotFoundError(ApiError):
    def __init__(self) -> None:
        super().__init__(404, "not_found", "This could not be found. It may have been deleted.")


class DeletedError(ApiError):
    def __init__(self, record_name: str) -> None:
        super().__init__(410, "deleted", f"This {record_name} was deleted.")


class TooLargeError(ApiError):
    def __init__(self, message: str = "This is too large to save.") -> None:
        super().__init__(413, "too_large", message)


class ThrottledError(ApiError):
    def __init__(self, wait_sec: float) -> None:
        minute_count = max(1, math.ceil(wait_sec / 60))
        delay = "a minute" if minute_count == 1 else f"{minute_count} minutes"
        super().__init__(429, "throttled", f"Too many attempts. Try again in {delay}.")
        self.headers = {"Retry-After": str(math.ceil(wait_sec))}


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    """REST framework's exception handler. Returning None lets the exception become a 500."""
    error = _convert_exception(exception)
    if error is None:
        return None
    return Response(error.get_body(), status=error.status, headers=error.headers)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _create_response(ApiError(400, "invalid_input", UNREADABLE_REQUEST_MESSAGE))


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _create_response(NotFoundError())


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return _create_response(ApiError(500, "server_error", "Something went wrong. Try again."))


def _create_response(error: ApiError) -> JsonResponse:
    return JsonResponse(error.get_body(), status=error.status)


def _convert_exception(exception: Exception) -> ApiError | None:
    match exception:
        case ApiError():
            return exception
        case exceptions.ValidationError():
            return _convert_validation_error(exception)
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            return NotAuthenticatedError()
        case Http404() | exceptions.NotFound():
            return NotFoundError()
        case exceptions.Throttled():
            return ThrottledError(getattr(exception, "wait", None) or 0)
        case RequestDataTooBig():
            return TooLargeError()
        case SuspiciousOperation():
            return ApiError(400, "invalid_input", UNREADABLE_REQUEST_MESSAGE)
        case exceptions.APIException():
            return ApiError(exception.status_code, "invalid_input", UNREADABLE_REQUEST_MESSAGE)
    return None


def _convert_validation_error(exception: exceptions.ValidationError) -> ApiError:
    general_key = api_settings.NON_FIELD_ERRORS_KEY
    detail = exception.detail
    details = detail if isinstance(detail, dict) else {general_key: detail}
    fields = {name: list(dict.fromkeys(_flatten_texts(value))) for name, value in details.items()}
    name, (message, *_) = next(iter(fields.items()))
    # REST framework's own texts say "this field" or "this value" and need the field's name.
    if name != general_key and any(words in message.lower() for words in _UNNAMED_SUBJECTS):
        message = f"{name.replace('_', ' ').capitalize()}: {message}"
    fields.pop(general_key, None)
    return ApiError(400, "invalid_input", message, fields)


_UNNAMED_SUBJECTS = ("this field", "this value", "a valid ", "ensure that")


def _flatten_texts(detail: object) -> Iterator[str]:
    if isinstance(detail, dict | list):
        for value in detail.values() if isinstance(detail, dict) else detail:
            yield from _flatten_texts(value)
    else:
        yield str(detail)
