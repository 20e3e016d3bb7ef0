"""The fake WhatsApp template endpoints and template review."""

import re
from functools import partial

from flask import request

from dev.providers.accounts import Account, JsonObject
from dev.providers.meta.protocol import GraphError
from dev.providers.meta.whatsapp_payloads import build_change
from dev.providers.state import generate_id, get_state
from dev.providers.webhooks import build_meta_webhook, post_webhook, run_later

VARIABLE = re.compile(r"\{\{(\w+)\}\}")
MAX_PAGE_SIZE = 5
REVIEW_DELAY_SECONDS = 5


def list_templates(account: Account) -> JsonObject:
    start = request.args.get("after", 0, type=int)
    end = start + min(request.args.get("limit", 25, type=int), MAX_PAGE_SIZE)
    paging: JsonObject = {"cursors": {"before": str(start), "after": str(end)}}
    if end < len(account.templates):
        paging["next"] = f"{request.base_url}?after={end}"
    return {"data": account.templates[start:end], "paging": paging}


def get_component(template: JsonObject, component_type: str) -> JsonObject:
    components = template.get("components", [])
    return next((item for item in components if item["type"].upper() == component_type), {})


def find_template(account: Account, name: str, language: str) -> JsonObject | None:
    matches = (t for t in account.templates if (t["name"], t["language"]) == (name, language))
    return next(matches, None)


def create_template(account: Account) -> JsonObject:
    template = request.get_json()
    if find_template(account, template["name"], template["language"]):
        raise GraphError(100, "Content in this language already exists", subcode=2388024)
    validate_template(template)
    template |= {"id": generate_id(), "status": "PENDING", "rejected_reason": "NONE"}
    account.templates.append(template)
    if account.auto_deliver:
        run_later(REVIEW_DELAY_SECONDS, partial(review_template, account, template, "APPROVED"))
    return {key: template[key] for key in ("id", "status", "category")}


def validate_template(template: JsonObject) -> None:
    body = get_component(template, "BODY")
    text = body.get("text", "")
    examples = body.get("example", {}).get("body_text_named_params", [])
    header = get_component(template, "HEADER")
    handles = header.get("example", {}).get("header_handle", [])
    if not re.fullmatch(r"[a-z0-9_]{1,512}", template["name"]):
        raise GraphError(100, "The template name is invalid")
    if not 0 < len(text) <= 1024 or re.search(r"^\{\{|\}\}$|\}\}\s*\{\{", text):
        raise GraphError(100, "The body is empty, too long or has a misplaced variable")
    if set(VARIABLE.findall(text)) != {example["param_name"] for example in examples}:
        raise GraphError(100, "Each variable needs an example")
    if header.get("format", "TEXT") != "TEXT" and not (handles and handles[0] in get_state().files):
        raise GraphError(100, "A media header needs an uploaded example")


def delete_template(account: Account) -> JsonObject:
    key = (request.args["name"], request.args["hsm_id"])
    remaining = [item for item in account.templates if (item["name"], item["id"]) != key]
    if len(remaining) == len(account.templates):
        raise GraphError(100, "The message template was not found", subcode=2593002)
    account.templates = remaining
    return {"success": True}


def review_template(account: Account, template: JsonObject, status: str) -> None:
    reason = "INCORRECT_CATEGORY" if status == "REJECTED" else "NONE"
    template |= {"status": status, "rejected_reason": reason}
    value = {"event": status, "message_template_id": int(template["id"]), "reason": reason}
    payload = build_change(account.id, value, "message_template_status_update")
    post_webhook(build_meta_webhook(account, payload))


def render_template(account: Account, use: JsonObject) -> tuple[str, str | None]:
    """Return the text that the customer sees, and the media ID of the header."""
    template = find_template(account, use["name"], use["language"]["code"])
    if template is None or template["status"] != "APPROVED":
        raise GraphError(132001, "Template name does not exist in the translation", status=404)
    parameters = get_component(use, "BODY").get("parameters", [])
    values = {
        parameter.get("parameter_name", str(position)): parameter["text"]
        for position, parameter in enumerate(parameters, start=1)
    }
    text = get_component(template, "BODY")["text"]
    if set(VARIABLE.findall(text)) != set(values):
        raise GraphError(132000, "Number of parameters does not match")
    if any(re.search(r"^\s*$|[\n\t]| {5}", value) for value in values.values()):
        raise GraphError(132018, "A parameter is empty or has a newline, a tab or five spaces")

    header_format = get_component(template, "HEADER").get("format", "TEXT").lower()
    header = get_component(use, "HEADER").get("parameters", [{"type": "text"}])[0]
    if header["type"] != header_format:
        raise GraphError(132012, "The header parameter does not match the template")
    media_id = None if header_format == "text" else header[header_format]["id"]
    return VARIABLE.sub(lambda match: values[match[1]], text), media_id
