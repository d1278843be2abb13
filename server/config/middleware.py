import logging
import time
from collections.abc import Callable
from typing import Any
from uuid import uuid4

from django.core.signals import got_request_exception
from django.dispatch import receiver
from django.http import HttpRequest, JsonResponse
from django.http.response import HttpResponseBase

from config.errors import ApiError
from config.logs import add_log_context

Handler = Callable[[HttpRequest], HttpResponseBase]

logger = logging.getLogger("scopewright.request")


def log_requests(get_response: Handler) -> Handler:
    """Logs each request without its query string, headers or body."""

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        request_id = uuid4().hex
        start_time = time.perf_counter()
        with add_log_context(request_id=request_id):
            response = get_response(request)
            duration_ms = (time.perf_counter() - start_time) * 1000
            route, ids = _describe_route(request)
            logger.info(
                "%s %s %d %.0f ms",
                request.method,
                route,
                response.status_code,
                duration_ms,
                extra={"ids": ids},
            )
        response["X-Request-Id"] = request_id
        response.headers.setdefault("Cache-Control", "no-store")
        return response

    return handle_request


def refuse_chunked_bodies(get_response: Handler) -> Handler:
    """Django reads a chunked body as empty, which would be reported as missing fields."""

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        if "Transfer-Encoding" in request.headers:
            error = ApiError(411, "invalid_input", "The request needs a Content-Length header.")
            return JsonResponse(error.get_body(), status=error.status)
        return get_response(request)

    return handle_request


@receiver(got_request_exception)
def log_unhandled_exception(request: HttpRequest, **kwargs: Any) -> None:
    route, ids = _describe_route(request)
    logger.exception("Unhandled exception in %s %s", request.method, route, extra={"ids": ids})


def _describe_route(request: HttpRequest) -> tuple[str, dict[str, str]]:
    """Returns the route's pattern and the ids in its path. The path itself can hold a token."""
    match = request.resolver_match
    if match is None:
        return "(no route)", {}
    ids = {name: str(value) for name, value in match.kwargs.items() if name.endswith("id")}
    if "id" in ids and match.route.startswith("jobs/"):
        ids["job_id"] = ids.pop("id")
    return f"/{match.route}", ids
