"""Routes of the fake Graph API."""

import io
import json

from flask import Blueprint, Response, abort, request, send_file, url_for

from alaorden.channels.types import ChannelKind
from dev.providers.accounts import Account, JsonObject
from dev.providers.credentials import META_APP_ID
from dev.providers.meta import messenger_messages, whatsapp_messages, whatsapp_templates
from dev.providers.meta.protocol import GraphError, authenticate_request
from dev.providers.state import generate_id, get_state

blueprint = Blueprint("graph", __name__, url_prefix="/graph")


@blueprint.post("/<object_id>/messages")
def send_message(object_id: str) -> JsonObject:
    account = authenticate_request(object_id)
    if account.kind is ChannelKind.WHATSAPP:
        return whatsapp_messages.send_message(account)
    return messenger_messages.send_message(account)


@blueprint.post("/<object_id>/media")
def upload_media(object_id: str) -> JsonObject:
    authenticate_request(object_id)
    return whatsapp_messages.upload_media()


@blueprint.get("/me")
def get_token_owner() -> JsonObject:
    account = authenticate_request()
    page_fields = {"category": "Bakery"} if account.kind is ChannelKind.FACEBOOK else {}
    return {"id": account.id, "name": account.name} | page_fields


@blueprint.get("/app")
def get_app() -> JsonObject:
    authenticate_request()
    return {"id": META_APP_ID}


@blueprint.get("/<object_id>")
def get_object(object_id: str) -> JsonObject:
    account = authenticate_request()
    if account.kind is ChannelKind.WHATSAPP and (file := get_state().files.get(object_id)):
        url = url_for(".download_whatsapp_file", file_id=file.id, _external=True)
        return {"id": file.id, "url": url, "mime_type": file.mime_type}
    return get_customer_profile(account, object_id)


def get_customer_profile(account: Account, customer_id: str) -> JsonObject:
    if customer_id not in account.customer_names:
        raise GraphError(100, f"Object with ID '{customer_id}' does not exist", subcode=33)
    return {"id": customer_id, "name": account.customer_names[customer_id]}


@blueprint.get("/files/<file_id>")
def download_whatsapp_file(file_id: str) -> Response:
    authenticate_request()
    return download_public_file(file_id, name="")


@blueprint.get("/files/<file_id>/<path:name>")
def download_public_file(file_id: str, name: str) -> Response:
    file = get_state().files.get(file_id) or abort(404)
    return send_file(io.BytesIO(file.content), file.mime_type)


@blueprint.route("/<object_id>/subscribed_apps", methods=["POST", "DELETE"])
def change_subscription(object_id: str) -> JsonObject:
    account = authenticate_request(object_id)
    needs_fields = request.method == "POST" and account.kind is not ChannelKind.WHATSAPP
    if needs_fields and "subscribed_fields" not in request.args:
        raise GraphError(100, "The parameter subscribed_fields is required")
    account.is_subscribed = request.method == "POST"
    return {"success": True}


@blueprint.get("/<object_id>/phone_numbers")
def list_phone_numbers(object_id: str) -> JsonObject:
    account = authenticate_request(object_id)
    is_registered = "register" in account.operations
    number = {
        "id": account.id,
        "display_phone_number": account.phone,
        "verified_name": account.name,
        "platform_type": "CLOUD_API" if is_registered else "NOT_APPLICABLE",
        "is_on_biz_app": account.is_on_business_app,
        "throughput": {"level": account.throughput_level},
    }
    return {"data": [number]}


@blueprint.post("/<object_id>/register")
def register_phone_number(object_id: str) -> JsonObject:
    account = authenticate_request(object_id)
    pin = request.get_json().get("pin", "")
    if not (len(pin) == 6 and pin.isdecimal()):
        raise GraphError(100, "Param pin must be 6 digits")
    account.operations.append("register")
    return {"success": True}


@blueprint.post("/<object_id>/smb_app_data")
def request_business_app_data(object_id: str) -> JsonObject:
    authenticate_request(object_id).operations.append(request.get_json()["sync_type"])
    return {"messaging_product": "whatsapp", "request_id": generate_id()}


@blueprint.get("/<object_id>/message_templates")
def list_templates(object_id: str) -> JsonObject:
    return whatsapp_templates.list_templates(authenticate_request(object_id))


@blueprint.post("/<object_id>/message_templates")
def create_template(object_id: str) -> JsonObject:
    return whatsapp_templates.create_template(authenticate_request(object_id))


@blueprint.delete("/<object_id>/message_templates")
def delete_template(object_id: str) -> JsonObject:
    return whatsapp_templates.delete_template(authenticate_request(object_id))


@blueprint.post(f"/{META_APP_ID}/uploads")
def start_upload() -> JsonObject:
    authenticate_request()
    session = json.dumps([request.args["file_name"], request.args["file_type"]])
    return {"id": f"upload:{session.encode().hex()}?sig={generate_id()}"}


@blueprint.post("/upload:<session>")
def finish_upload(session: str) -> JsonObject:
    authenticate_request()
    # Werkzeug's server drops headers with an underscore, so `file_offset` cannot be checked.
    if "sig" not in request.args:
        raise GraphError(100, "The upload signature is required")
    name, mime_type = json.loads(bytes.fromhex(session))
    return {"h": get_state().store_file(name, mime_type, request.get_data()).id}
