"""`GET /health`, answered before host and TLS checks so that a load balancer can call it."""

import os

from django.conf import settings
from django.db import DatabaseError, connection
from django.http import HttpRequest, JsonResponse
from django.http.response import HttpResponseBase

from config.middleware import Handler


def answer_health_checks(get_response: Handler) -> Handler:
    def handle_request(request: HttpRequest) -> HttpResponseBase:
        if request.path != "/health":
            return get_response(request)
        checks = {
            "database": _is_database_reachable(),
            "media": os.access(settings.MEDIA_ROOT, os.W_OK),
        }
        return JsonResponse(checks, status=200 if all(checks.values()) else 503)

    return handle_request


def _is_database_reachable() -> bool:
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except DatabaseError:
        return False
    return True
