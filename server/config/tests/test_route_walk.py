"""Calls every operation of openapi.yaml as someone who has no right to the owner's records."""

from uuid import uuid4

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from jobs import storage
from test_support.api import get_timestamp, pull_pages
from test_support.factories import PASSWORD
from test_support.openapi import (
    KINDS_BY_ID_FIELD,
    OPERATIONS,
    SCHEMA,
    encode_logo,
    fill_account,
    get_path_kind,
)

OWNER_TEXT = "confidential"
# Every other operation must refuse a request with no access token.
PUBLIC_OPERATION_IDS = {
    "refreshTokens",
    "requestPasswordReset",
    "resetPassword",
    "signIn",
    "signOut",
    "signUp",
}
SIGNED_URL_OPERATION_IDS = {"getLogo", "getProposalPage", "getProposalPdf"}


def resolve_schema(schema):
    if "$ref" in schema:
        return SCHEMA["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    alternatives = schema.get("allOf") or schema.get("oneOf")
    return resolve_schema(alternatives[0]) if alternatives else schema


def create_value(schema, field_name, get_id):
    """Returns a valid value with every optional field. `get_id` maps a field's name to an id."""
    schema = resolve_schema(schema)
    value_type = schema["type"] if isinstance(schema["type"], str) else schema["type"][0]
    if "enum" in schema:
        return schema["enum"][0]
    match value_type, schema.get("format"):
        case "object", _:
            properties = schema.get("properties", {})
            return {name: create_value(each, name, get_id) for name, each in properties.items()}
        case "array", _:
            return [create_value(schema["items"], field_name, get_id)]
        case "string", "uuid":
            return get_id(field_name)
        case "string", "date-time":
            return get_timestamp(minutes=1)
        case "string", "email":
            return "customer@example.com"
        case "string", "binary":
            return SimpleUploadedFile("upload", encode_logo())
        case "string", _:
            return (
                PASSWORD if field_name == "password" else "a" * min(schema.get("maxLength", 64), 64)
            )
    return {"boolean": False, "integer": 1, "number": 1}[value_type]


def create_body(operation, get_id):
    """Returns the body and the test client's name for its format."""
    content = operation.definition.get("requestBody", {}).get("content")
    if not content:
        return None, None
    ((media_type, media),) = content.items()
    body_format = "multipart" if media_type == "multipart/form-data" else "json"
    return create_value(media["schema"], None, get_id), body_format


def list_id_fields(operation):
    field_names = []
    create_body(operation, field_names.append)
    return field_names


def get_field_kind(operation, field_name):
    return get_path_kind(operation.path) if field_name == "id" else KINDS_BY_ID_FIELD[field_name]


def call_operation(client, operation, ids, field_overrides=None):
    def get_id(field_name):
        return (field_overrides or {}).get(field_name) or ids[get_field_kind(operation, field_name)]

    path_id = ids.get(get_path_kind(operation.path), uuid4())
    url = operation.path.format(id=path_id, token="unsigned", number=1)
    if operation.method == "get":
        return client.get(url, {"query": OWNER_TEXT})
    body, body_format = create_body(operation, get_id)
    return getattr(client, operation.method)(url, body, format=body_format)


@pytest.fixture
def owner_ids(user):
    return fill_account(user, OWNER_TEXT)


@pytest.fixture
def other_ids(other_user):
    return fill_account(other_user, "unrelated")


@pytest.fixture
def call_and_check(client, user, owner_ids, django_capture_on_commit_callbacks):
    """Calls an operation, and asserts that it neither read nor changed the owner's data."""

    def read_owner_data():
        paths = storage.get_account_directory(user.id).rglob("*.*")
        return pull_pages(client), {path: path.read_bytes() for path in paths}

    def call(*arguments):
        expected_data = read_owner_data()
        with django_capture_on_commit_callbacks(execute=True):
            response = call_operation(*arguments)
        content = response.getvalue().decode(errors="replace")
        assert not [
            text for text in (OWNER_TEXT, user.email, *owner_ids.values()) if text in content
        ]
        assert read_owner_data() == expected_data
        return response

    return call


def test_only_public_operations_answer_without_a_token(anonymous_client, owner_ids, call_and_check):
    open_operation_ids = {
        operation.id
        for operation in OPERATIONS
        if call_and_check(anonymous_client, operation, owner_ids).status_code != 401
    }

    assert open_operation_ids <= PUBLIC_OPERATION_IDS | SIGNED_URL_OPERATION_IDS


def test_signed_urls_answer_404_without_a_signature(anonymous_client, owner_ids):
    statuses = {
        operation.id: call_operation(anonymous_client, operation, owner_ids).status_code
        for operation in OPERATIONS
        if operation.id in SIGNED_URL_OPERATION_IDS
    }

    assert statuses == dict.fromkeys(SIGNED_URL_OPERATION_IDS, 404)


def test_another_accounts_id_in_the_path_answers_404(
    other_client, owner_ids, other_ids, call_and_check
):
    statuses = {}
    for operation in [each for each in OPERATIONS if "{id}" in each.path]:
        own_fields = {
            name: other_ids[get_field_kind(operation, name)] for name in list_id_fields(operation)
        }
        response = call_and_check(other_client, operation, owner_ids, own_fields)
        statuses[operation.id] = response.status_code

    assert statuses == dict.fromkeys(statuses, 404)


def test_another_accounts_id_in_the_body_answers_404(
    other_client, owner_ids, other_ids, call_and_check
):
    statuses = {}
    for operation in OPERATIONS:
        for name in list_id_fields(operation):
            override = {name: owner_ids[get_field_kind(operation, name)]}
            response = call_and_check(other_client, operation, other_ids, override)
            statuses[operation.id, name] = response.status_code

    assert statuses == dict.fromkeys(statuses, 404)


@pytest.mark.parametrize(
    "operation", [each for each in OPERATIONS if "{id}" not in each.path], ids=str
)
def test_route_without_an_id_reaches_only_the_callers_account(
    other_client, other_ids, call_and_check, operation
):
    assert call_and_check(other_client, operation, other_ids).status_code != 500
