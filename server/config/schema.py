"""The conventions of the OpenAPI file."""

from typing import Any

from drf_spectacular.openapi import AutoSchema
from drf_spectacular.plumbing import get_lib_doc_excludes
from rest_framework import serializers

from config.serializers import (
    CachedFieldsSerializer,
    FieldsByName,
    FlatListSerializer,
    RecordSerializer,
)
from config.views import PublicView


class ErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    message = serializers.CharField()

    def get_fields(self) -> FieldsByName:
        # Declared here because `fields` is also an attribute of Serializer.
        texts = serializers.ListField(child=serializers.CharField())
        return {
            **super().get_fields(),
            "fields": serializers.DictField(child=texts, required=False),
        }


class ApiSchema(AutoSchema):
    """Adds the error reply to every operation, and lets a DELETE declare a body."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error_schema = self.resolve_serializer(ErrorSerializer(), "response").ref
            operation["responses"]["4XX"] = {
                "description": "A refusal. `code` is stable, and `message` is fit to show.",
                "content": {"application/json": {"schema": error_schema}},
            }
        return operation

    def _get_request_body(self, direction: str = "request") -> Any:
        method = self.method
        self.method = "POST" if method == "DELETE" else method
        try:
            return super()._get_request_body(direction)  # type: ignore[no-untyped-call]
        finally:
            self.method = method


def get_undocumented_classes() -> list[type]:
    """Returns the base classes whose docstrings must not describe their subclasses."""
    library_classes = get_lib_doc_excludes()  # type: ignore[no-untyped-call]
    return [
        *library_classes,
        CachedFieldsSerializer,
        FlatListSerializer,
        PublicView,
        RecordSerializer,
    ]


def require_reply_fields(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Marks every field of a reply as required: the server never omits one.

    `readOnly` is dropped because requests have their own components.
    """
    for name, schema in result["components"]["schemas"].items():
        if name == "Error" or name.endswith("Request") or "properties" not in schema:
            continue
        schema["required"] = sorted(schema["properties"])
        for field_schema in schema["properties"].values():
            field_schema.pop("readOnly", None)
    return result
