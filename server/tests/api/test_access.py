"""Walks every operation for authentication, role and workspace isolation."""

from uuid import uuid4

import pytest

from alaorden.accounts.models import Member, Role
from tests.api.operations import OPERATIONS, build_example, find_row_id, is_id_schema
from tests.support.api_client import ApiClient
from tests.support.database import fetch_all

PUBLIC_PATHS = {
    "/auth/join",
    "/auth/login",
    "/auth/password-reset",
    "/auth/password-reset/confirmation",
    "/auth/refresh",
    "/auth/signup",
    "/files/{token}",
    "/health",
    "/ready",
}
OWNER_ONLY_PREFIXES = ("/assistant", "/bots", "/campaigns", "/invitations")
OWNER_WRITTEN_PREFIXES = ("/branches", "/channels", "/members", "/stages", "/workspaces")
# Optional fields without which an operation is refused before it looks up its IDs.
EXTRA_FIELDS = {
    ("createEmail", "parentMessageId"): {"body": "Hola", "mode": "reply"},
    ("startConversation", "channelId"): {"phone": "3105550100"},
    ("createTemplateMessage", "attachmentId"): {
        "values": dict.fromkeys(("name", "business", "date", "time"), "Ana")
    },
}


def is_owner_operation(operation):
    is_write = operation.method != "GET"
    return operation.role == "owner" or (
        is_write and operation.path.startswith(OWNER_ONLY_PREFIXES + OWNER_WRITTEN_PREFIXES)
    )


@pytest.mark.parametrize(
    "operation", [item for item in OPERATIONS if item.path not in PUBLIC_PATHS], ids=str
)
def test_operation_requires_a_token(operation, seeded_owner):
    assert operation.call(ApiClient(), seeded_owner.workspace_id).status_code == 401


@pytest.mark.parametrize("operation", list(filter(is_owner_operation, OPERATIONS)), ids=str)
def test_owner_operation_refuses_an_agent(operation, seeded_owner):
    workspace_id = seeded_owner.workspace_id
    agent = fetch_all(Member, Member.workspace_id == workspace_id, Member.role == Role.AGENT)[0]

    assert operation.call(ApiClient(agent), workspace_id).status_code == 403


def list_id_fields(*locations):
    return [
        pytest.param(operation, name, schema, id=f"{operation}-{name}")
        for operation in OPERATIONS
        for location, name, schema, _ in operation.list_fields()
        if operation.role and location in locations and is_id_schema(schema) and name != "clientId"
    ]


@pytest.fixture
def call_with_foreign_id(seeded_owner, foreign_owner):
    def call_operation(operation, name, schema):
        assert find_row_id(name, foreign_owner.workspace_id), f"The seed has no row for {name}"
        fields = EXTRA_FIELDS.get((str(operation), name), {}) | {
            name: build_example(name, schema, foreign_owner.workspace_id)
        }
        return operation.call(ApiClient(seeded_owner), seeded_owner.workspace_id, **fields)

    return call_operation


@pytest.mark.parametrize(("operation", "name", "schema"), list_id_fields("path", "body"))
def test_id_of_another_workspace_is_not_found(operation, name, schema, call_with_foreign_id):
    response = call_with_foreign_id(operation, name, schema)

    assert response.status_code == 404, response.json


@pytest.mark.parametrize(("operation", "name", "schema"), list_id_fields("query"))
def test_filter_by_another_workspaces_id_equals_one_by_an_unknown_id(
    operation, name, schema, call_with_foreign_id, seeded_owner
):
    api, workspace_id = ApiClient(seeded_owner), seeded_owner.workspace_id
    expected = operation.call(api, workspace_id, **{name: str(uuid4())})

    response = call_with_foreign_id(operation, name, schema)

    assert response.status_code == expected.status_code
    assert response.status_code == 404 or response.json == expected.json
