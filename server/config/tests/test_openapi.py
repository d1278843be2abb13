"""Holds the server to openapi.yaml with generated valid and invalid requests."""

import pytest
import schemathesis
import yaml
from django.core.management import call_command
from django.core.signals import request_finished, request_started
from django.db import close_old_connections
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from accounts.services.sessions import start_session
from config.wsgi import application
from test_support.openapi import KINDS_BY_ID_FIELD, OPERATIONS, SCHEMA, fill_account, get_path_kind

EXAMPLE_COUNT = 20
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
API_SCHEMA = schemathesis.openapi.from_dict(SCHEMA)


@pytest.fixture
def keep_connection_open():
    """A WSGI request would otherwise close the connection that holds the test's transaction."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


def use_stored_ids(case, ids):
    """Random ids end in a 404, so most cases are pointed at stored records."""
    if "id" in (case.path_parameters or {}):
        case.path_parameters["id"] = ids[get_path_kind(case.path)]
    if isinstance(case.body, dict) and "jobId" in case.body:
        case.body["jobId"] = ids[KINDS_BY_ID_FIELD["jobId"]]


def test_openapi_file_is_current_valid_and_free_of_warnings(tmp_path):
    path = tmp_path / "openapi.yaml"

    call_command("spectacular", "--validate", "--fail-on-warn", file=str(path))

    assert yaml.safe_load(path.read_text(encoding="utf-8")) == SCHEMA


@pytest.mark.usefixtures("keep_connection_open")
@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
def test_generated_requests_get_no_server_error_and_conforming_replies(user, operation):
    ids = fill_account(user, "Paint walls")
    # The WSGI test client does not decompress replies.
    headers = {
        "Authorization": f"Bearer {start_session(user).access_token}",
        "Accept-Encoding": "identity",
    }
    api_operation = API_SCHEMA[operation.path][operation.method]
    cases = st.one_of(
        api_operation.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode
    )

    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        database=None,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(cases, st.sampled_from([True, True, False]))
    def check_case(case, should_use_stored_ids):
        if should_use_stored_ids:
            use_stored_ids(case, ids)
        case.validate_response(case.call(app=application, headers=headers), checks=CHECKS)

    check_case()
