"""Sends seeded, generated requests to every operation: valid ones and ones that break a rule."""

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st

from tests.api.operations import OPERATIONS, find_row_id, is_id_schema
from tests.support.api_client import ApiClient, get_openapi_document

EXAMPLE_COUNT = 20

api_schema = schemathesis.openapi.from_dict(get_openapi_document())


def is_destructive(operation):
    return operation.method == "DELETE" or operation.path.startswith("/members")


def use_existing_ids(case, operation, workspace_id):
    """Replace generated IDs, so that the request gets past the lookup and into the logic."""
    containers = {"path": case.path_parameters, "query": case.query, "body": case.body}
    for location, name, schema, _ in operation.list_fields():
        container = containers[location]
        if is_id_schema(schema) and isinstance(container, dict) and container.get(name):
            row_id = str(find_row_id(name, workspace_id) or container[name])
            container[name] = [row_id] if isinstance(container[name], list) else row_id


@pytest.mark.parametrize("operation", sorted(OPERATIONS, key=is_destructive), ids=str)
def test_generated_request_gets_a_documented_response(operation, seeded_app, seeded_owner):
    generator = api_schema[operation.path][operation.method]
    cases = st.one_of(
        generator.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode
    )

    @given(cases)
    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    def check_case(case):
        use_existing_ids(case, operation, seeded_owner.workspace_id)
        is_json = case.media_type == "application/json"
        body = case.body if is_json and isinstance(case.body, dict | list) else None

        # ApiClient validates each response against its schema.
        response = ApiClient(seeded_owner).request(
            operation.method, case.formatted_path, body, query=case.query
        )

        assert response.status_code < 500

    check_case()
