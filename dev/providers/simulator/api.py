"""The simulator's JSON API, which its page and the tests use. Fields are in camelCase."""

from datetime import UTC, datetime
from typing import cast

from flask import Blueprint, abort, request

from alaorden.channels.types import ChannelKind
from dev.providers.accounts import (
    DEMO_ACCOUNT_IDS,
    Account,
    Fault,
    FaultKind,
    JsonObject,
    RecordedMessage,
    StoredFile,
)
from dev.providers.customer_message import CustomerMessage, MessageType
from dev.providers.meta.receipts import report_status
from dev.providers.meta.whatsapp_templates import review_template
from dev.providers.simulator import inbound
from dev.providers.simulator.samples import create_sample
from dev.providers.state import get_state
from dev.providers.telegram.updates import wake_polls

# Longer than the server's default PROVIDER_TIMEOUT_SECONDS.
DEFAULT_TIMEOUT_DELAY_SECONDS = 25

blueprint = Blueprint("api", __name__, url_prefix="/simulator/accounts")


def find_account(account_id: str) -> Account:
    return get_state().accounts.get(account_id) or abort(404)


def serialize_account(account: Account) -> JsonObject:
    return {
        "kind": account.kind,
        "id": account.id,
        "name": account.name,
        "token": account.token,
        "businessAccountId": account.business_account_id,
        "appSecret": account.app_secret,
        "isDemo": account.id == DEMO_ACCOUNT_IDS[account.kind],
        "isSubscribed": account.is_subscribed,
        "webhookUrl": account.webhook_url,
        "operations": account.operations,
        "templates": account.templates,
        "messageTypes": inbound.list_message_types(account.kind),
    }


def serialize_message(message: RecordedMessage) -> JsonObject:
    file = message.file
    return {
        "id": message.id,
        "direction": message.direction,
        "customerId": message.customer_id,
        "type": message.type,
        "text": message.text,
        "file": file
        and {
            "id": file.id,
            "name": file.name,
            "mimeType": file.mime_type,
            "url": inbound.get_file_url(file),
        },
        "status": message.status,
        "sentAt": message.sent_at.isoformat(),
        "payload": message.payload,
    }


@blueprint.get("")
def list_accounts() -> JsonObject:
    return {"items": [serialize_account(item) for item in list(get_state().accounts.values())]}


@blueprint.post("")
def create_account() -> JsonObject:
    """Fields: `kind`, and optionally `name`, `appSecret`, `autoDeliver`, `hasExpiringToken`.

    WhatsApp also takes `autoRead`, `latencySeconds`, `throughputLevel` and `isOnBusinessApp`.
    """
    fields = request.get_json()
    account = get_state().create_account(ChannelKind(fields["kind"]), fields.get("name", "Negocio"))
    account.own_app_secret = fields.get("appSecret")
    account.auto_deliver = fields.get("autoDeliver", True)
    account.has_expiring_token = fields.get("hasExpiringToken", True)
    account.auto_read = fields.get("autoRead", False)
    account.latency_seconds = fields.get("latencySeconds", 0)
    account.throughput_level = fields.get("throughputLevel", "STANDARD")
    account.is_on_business_app = fields.get("isOnBusinessApp", False)
    return serialize_account(account)


@blueprint.get("/<account_id>")
def get_account(account_id: str) -> JsonObject:
    return serialize_account(find_account(account_id))


@blueprint.get("/<account_id>/messages")
def list_messages(account_id: str) -> JsonObject:
    """Optional filters: `customerId` and `direction`."""
    messages = [
        message
        for message in find_account(account_id).messages
        if request.args.get("customerId") in (None, message.customer_id)
        and request.args.get("direction") in (None, message.direction)
    ]
    return {"items": [serialize_message(message) for message in messages]}


@blueprint.post("/<account_id>/messages")
def send_customer_message(account_id: str) -> JsonObject:
    """Fields, as JSON or a form: `customerId`, `customerName`, and optionally `type`, `text`,
    `file`, `targetId` and `sentAt`. A media type without `file` sends a generated sample.
    """
    account = find_account(account_id)
    fields = request.get_json() if request.is_json else request.form
    message_type = fields.get("type", "text")
    if message_type not in inbound.list_message_types(account.kind):
        abort(422, f"{account.kind} has no message type {message_type!r}")
    message = CustomerMessage(
        id=inbound.generate_message_id(account.kind),
        customer_id=fields["customerId"],
        customer_name=fields["customerName"],
        type=cast(MessageType, message_type),
        text=fields.get("text", ""),
        file=store_request_file(message_type) if message_type in inbound.FILE_TYPES else None,
        target_id=fields.get("targetId"),
        sent_at=datetime.fromisoformat(fields.get("sentAt", datetime.now(UTC).isoformat())),
    )
    recorded = inbound.record_message(account, message)
    webhook_status = inbound.deliver_payload(account, recorded.payload)
    return serialize_message(recorded) | {"webhookStatus": webhook_status}


def store_request_file(message_type: str) -> StoredFile:
    if upload := request.files.get("file"):
        return get_state().store_file(upload.filename or "", upload.mimetype, upload.read())
    return get_state().store_file(*create_sample(message_type))


@blueprint.post("/<account_id>/messages/<message_id>/status")
def set_message_status(account_id: str, message_id: str) -> JsonObject:
    """Fields: `status` (sent, delivered, read or failed), and optionally `errorCode`."""
    account = find_account(account_id)
    message = next((item for item in account.messages if item.id == message_id), None) or abort(404)
    fields = request.get_json()
    report_status(account, message, fields["status"], fields.get("errorCode"))
    return serialize_message(message)


@blueprint.post("/<account_id>/faults")
def add_faults(account_id: str) -> JsonObject:
    """Make the next `count` sends fail with `kind`. A timeout lasts `delaySeconds`."""
    account = find_account(account_id)
    fields = request.get_json()
    delay_seconds = fields.get("delaySeconds", DEFAULT_TIMEOUT_DELAY_SECONDS)
    account.faults.extend(
        [Fault(FaultKind(fields["kind"]), delay_seconds)] * fields.get("count", 1)
    )
    return serialize_account(account)


@blueprint.post("/<account_id>/revoke")
def revoke_token(account_id: str) -> JsonObject:
    """Invalidate the current token; the response has the new one."""
    account = find_account(account_id)
    account.token_version += 1
    wake_polls()
    return serialize_account(account)


@blueprint.put("/<account_id>/templates")
def replace_templates(account_id: str) -> JsonObject:
    """Field: `templates`, in the Graph API's format."""
    account = find_account(account_id)
    account.templates = request.get_json()["templates"]
    return serialize_account(account)


@blueprint.post("/<account_id>/templates/<name>/review")
def finish_template_review(account_id: str, name: str) -> JsonObject:
    """Field: `status`, such as APPROVED or REJECTED."""
    account = find_account(account_id)
    template = next((item for item in account.templates if item["name"] == name), None) or abort(
        404
    )
    review_template(account, template, request.get_json()["status"])
    return template
