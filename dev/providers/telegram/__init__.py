"""A fake of the Telegram Bot API."""

import io
import re

from flask import Blueprint, Response, abort, request, send_file

from alaorden.channels.types import ChannelKind
from dev.providers.accounts import Account, FaultKind, JsonObject, RecordedMessage
from dev.providers.meta.protocol import delay_response
from dev.providers.state import generate_id, get_state
from dev.providers.telegram.updates import wait_for_updates

MEGABYTE = 1024 * 1024
MESSAGE_TYPES = {
    "sendMessage": "text",
    "sendPhoto": "image",
    "sendVideo": "video",
    "sendAudio": "audio",
    "sendVoice": "voice",
    "sendSticker": "sticker",
    "sendDocument": "document",
}
FAULT_RESPONSES = {
    FaultKind.RATE_LIMIT: (429, "Too Many Requests: retry after 1"),
    FaultKind.SERVER_ERROR: (500, "Internal Server Error"),
    FaultKind.RECIPIENT_UNAVAILABLE: (403, "Forbidden: bot was blocked by the user"),
}

blueprint = Blueprint("telegram", __name__, url_prefix="/telegram")


class BotApiError(Exception):
    def __init__(self, status: int, description: str) -> None:
        super().__init__(description)
        self.status = status


@blueprint.errorhandler(BotApiError)
def render_error(error: BotApiError) -> tuple[JsonObject, int]:
    body = {"ok": False, "error_code": error.status, "description": str(error)}
    retry = {"parameters": {"retry_after": 1}} if error.status == 429 else {}
    return body | retry, error.status


def authenticate_bot(token: str) -> Account:
    account = get_state().authenticate_token(token)
    if account is None or account.kind is not ChannelKind.TELEGRAM:
        raise BotApiError(401, "Unauthorized")
    return account


@blueprint.post("/bot<token>/<method>")
def call_method(token: str, method: str) -> JsonObject:
    account = authenticate_bot(token)
    parameters = request.get_json(silent=True) or request.form.to_dict()
    return {"ok": True, "result": dispatch_method(account, method, parameters)}


def dispatch_method(account: Account, method: str, parameters: JsonObject) -> object:
    match method:
        case "getMe":
            identity = {"id": int(account.id), "is_bot": True}
            return identity | {"first_name": account.name, "username": account.username}
        case "setWebhook":
            if not re.fullmatch(r"[A-Za-z0-9_-]{1,256}", parameters["secret_token"]):
                raise BotApiError(400, "Bad Request: secret token contains unallowed characters")
            account.webhook_url = parameters["url"]
            account.webhook_secret = parameters["secret_token"]
            return True
        case "deleteWebhook":
            account.webhook_url = None
            return True
        case "getUpdates":
            return get_updates(account, parameters)
        case "getFile":
            return locate_file(parameters["file_id"])
        case _ if method in MESSAGE_TYPES:
            return send_message(account, method, parameters)
        case _:
            raise BotApiError(404, "Not Found")


def get_updates(account: Account, parameters: JsonObject) -> list[JsonObject]:
    if account.webhook_url:
        raise BotApiError(409, "Conflict: can't use getUpdates method while webhook is active")
    updates = wait_for_updates(account, parameters.get("offset", 0), parameters.get("timeout", 0))
    if updates is None:
        raise BotApiError(409, "Conflict: terminated by other getUpdates request")
    return updates


def locate_file(file_id: str) -> JsonObject:
    file = get_state().files.get(file_id)
    if file is None:
        raise BotApiError(400, "Bad Request: invalid file_id")
    if len(file.content) > 20 * MEGABYTE:
        raise BotApiError(400, "Bad Request: file is too big")
    return {"file_id": file.id, "file_path": f"documents/{file.id}"}


@blueprint.get("/file/bot<token>/documents/<file_id>")
def download_file(token: str, file_id: str) -> Response:
    authenticate_bot(token)
    file = get_state().files.get(file_id) or abort(404)
    return send_file(io.BytesIO(file.content), "application/octet-stream")


def send_message(account: Account, method: str, parameters: JsonObject) -> JsonObject:
    fault = account.pop_fault()
    if fault and fault.kind in FAULT_RESPONSES:
        raise BotApiError(*FAULT_RESPONSES[fault.kind])
    if not str(parameters["chat_id"]).isdecimal():
        raise BotApiError(400, "Bad Request: chat not found")
    message = RecordedMessage(
        id=generate_id(),
        direction="out",
        customer_id=str(parameters["chat_id"]),
        type=MESSAGE_TYPES[method],
        text=parameters.get("text") or parameters.get("caption") or "",
        payload=parameters,
    )
    if len(message.text) > (4096 if method == "sendMessage" else 1024):
        raise BotApiError(400, "Bad Request: message is too long")
    if method != "sendMessage":
        upload = request.files[method.removeprefix("send").lower()]
        message.file = get_state().store_file(upload.filename or "", upload.mimetype, upload.read())
        if len(message.file.content) > (10 if method == "sendPhoto" else 50) * MEGABYTE:
            raise BotApiError(400, "Bad Request: file is too big")
    elif not message.text.strip():
        raise BotApiError(400, "Bad Request: message text is empty")
    account.messages.append(message)
    delay_response(fault)
    return {"message_id": int(message.id), "chat": {"id": int(message.customer_id)}}
