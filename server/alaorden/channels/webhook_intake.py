"""Steps that the Meta webhook, the Telegram webhook and the Telegram poller share."""

from collections.abc import Iterable

from flask import request

from alaorden.api.errors import ApiError
from alaorden.channels.models import Channel
from alaorden.channels.updates import ChannelUpdate
from alaorden.channels.wire import JsonObject, parse_json_object
from alaorden.conversations.channel_updates import apply_channel_updates
from alaorden.database import db

# Meta's batches reach 3 MB.
MAX_WEBHOOK_BYTES = 4 * 1024 * 1024


def read_webhook_payload() -> JsonObject:
    request.max_content_length = MAX_WEBHOOK_BYTES
    payload = parse_json_object(request.get_data())
    if payload is None:
        raise ApiError(400, "bad_request", "The webhook body is not a JSON object")
    return payload


def commit_updates(channel: Channel, updates: Iterable[ChannelUpdate]) -> None:
    """Commit each update alone: batches that lock several chats in one transaction deadlock."""
    for update in updates:
        apply_channel_updates(channel, [update])
        db.session.commit()
