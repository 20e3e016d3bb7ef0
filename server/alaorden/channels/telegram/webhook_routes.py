"""The webhook of one Telegram bot."""

import hmac
from uuid import UUID

from flask import Blueprint, Response, request

from alaorden.api.errors import ApiError
from alaorden.channels.models import Channel
from alaorden.channels.telegram.parser import parse_update
from alaorden.channels.webhook_intake import commit_updates, read_webhook_payload
from alaorden.clock import get_now
from alaorden.database import db

SECRET_HEADER = "X-Telegram-Bot-Api-Secret-Token"

blueprint = Blueprint("telegram_webhook", __name__)


def has_valid_secret(channel: Channel) -> bool:
    expected = (channel.credentials or {}).get("webhook_secret")
    secret = request.headers.get(SECRET_HEADER, "")
    return expected is not None and hmac.compare_digest(secret.encode(), expected.encode())


@blueprint.post("/webhooks/telegram/<uuid:channel_id>")
def receive_update(channel_id: UUID) -> Response:
    channel = db.session.get(Channel, channel_id)
    if channel is None or not has_valid_secret(channel):
        raise ApiError(403, "forbidden", f"{SECRET_HEADER} does not match the channel")
    bot_id = channel.to_account().external_account_id
    commit_updates(channel, parse_update(bot_id, read_webhook_payload(), get_now()))
    return Response()
