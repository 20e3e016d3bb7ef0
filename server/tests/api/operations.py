"""Reads the operations of the OpenAPI document and builds minimal requests for them."""

import re
from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from alaorden.api.schemas import convert_to_camel_case
from alaorden.clock import get_now
from alaorden.database import Base, db
from tests.support.api_client import get_openapi_document

# An ID that is not listed here refers to the table of its own name: `dealId` to `deals`.
TABLES_BY_ID_NAME = {
    "around": "messages",
    "assigneeId": "members",
    "callId": "call_logs",
    "faqId": "assistant_faqs",
    "greetingAttachmentId": "attachments",
    "headerAttachmentId": "attachments",
    "importId": "contact_imports",
    "moveDealsTo": "stages",
    "ownerId": "members",
    "parentMessageId": "messages",
    "productId": "assistant_products",
    "branchId": "branches",
    "quickReplyId": "quick_replies",
    "replyToId": "messages",
    "sourceId": "contacts",
    "suggestionId": "assistant_suggested_faqs",
    "templateId": "message_templates",
}
EXAMPLES_BY_FIELD_NAME = {
    "email": "ana@example.com",
    "to": "ana@example.com",
    "phone": "3105550100",
}


def resolve_schema(schema):
    if reference := schema.get("$ref"):
        return get_openapi_document()["components"]["schemas"][reference.rsplit("/", 1)[1]]
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def is_id_schema(schema):
    schema = resolve_schema(schema)
    return resolve_schema(schema.get("items", schema)).get("format") == "uuid"


def find_row_id(name, workspace_id):
    """Return the ID of a row of the type that the field or parameter `name` refers to."""
    id_name = re.sub("Ids$", "Id", convert_to_camel_case(name))
    table_name = re.sub("(?=[A-Z])", "_", id_name.removesuffix("Id")).lower() + "s"
    table = Base.metadata.tables.get(TABLES_BY_ID_NAME.get(id_name, table_name))
    if table is None:
        return None
    rows = select(table.c.id).filter_by(workspace_id=workspace_id).order_by(table.c.id)
    return db.session.scalar(rows)


def build_example(name, schema, workspace_id):
    """Return the smallest valid value of `schema`, with IDs from the workspace."""
    schema = resolve_schema(schema)
    value_type = schema["type"][0] if isinstance(schema["type"], list) else schema["type"]
    if "enum" in schema:
        return schema["enum"][0]
    if name == "clientId":
        return str(uuid4())
    if value_type == "object":
        return {
            key: build_example(key, schema["properties"][key], workspace_id)
            for key in schema.get("required", [])
        }
    if value_type == "array":
        return [build_example(name, schema["items"], workspace_id)]
    if value_type != "string":
        return False if value_type == "boolean" else schema.get("minimum", 1)
    moment = get_now() + timedelta(days=4 if name == "end" else 3)
    return {
        "uuid": lambda: str(find_row_id(name, workspace_id) or uuid4()),
        "date-time": moment.isoformat,
        "date": moment.date().isoformat,
    }.get(schema.get("format"), lambda: EXAMPLES_BY_FIELD_NAME.get(name, "ejemplo12"))()


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict
    parameters: list

    def __str__(self):
        return self.definition["operationId"]

    @property
    def role(self):
        return self.definition.get("x-role")

    def list_fields(self):
        """Return `(location, name, schema, is_required)` of each parameter and body field."""
        content = self.definition.get("requestBody", {}).get("content", {})
        body = resolve_schema(content.get("application/json", {}).get("schema", {}))
        return [
            *((p["in"], p["name"], p["schema"], p.get("required")) for p in self.parameters),
            *(
                ("body", name, schema, name in body.get("required", []))
                for name, schema in body.get("properties", {}).items()
            ),
        ]

    def call(self, api, workspace_id, **overrides):
        """Send the required fields with IDs from the workspace, and the fields in `overrides`."""
        values = {"path": {}, "query": {}, "body": {}}
        for location, name, schema, is_required in self.list_fields():
            if name in overrides:
                values[location][name] = overrides[name]
            elif is_required:
                values[location][name] = build_example(name, schema, workspace_id)
        body = values["body"] if "requestBody" in self.definition else None
        path = self.path.format(**values["path"])
        return api.request(self.method, path, body, query=values["query"])


OPERATIONS = [
    Operation(
        method.upper(), path, item, [*items.get("parameters", []), *item.get("parameters", [])]
    )
    for path, items in get_openapi_document()["paths"].items()
    for method, item in items.items()
    if method != "parameters"
]
