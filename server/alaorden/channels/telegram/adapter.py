"""Sends and downloads through the Telegram Bot API.

The account's external ID is the bot's user ID. Credentials: `bot_token` and `webhook_secret`.
"""

import json
from typing import IO

from alaorden.channels.adapter import (
    MEGABYTE,
    ChannelAccount,
    ChannelAdapter,
    ChannelRules,
    MediaRule,
    OutboundMessage,
)
from alaorden.channels.errors import PermanentError, UnknownOutcomeError
from alaorden.channels.telegram.client import BotClient
from alaorden.channels.telegram.identifiers import (
    build_message_id,
    parse_customer_id,
    parse_message_id,
)
from alaorden.channels.telegram.wire import MessageReference
from alaorden.channels.types import ChannelKind, FailureReason, MediaKind
from alaorden.channels.wire import Text, WireModel, parse_model

FILE_FIELDS = {
    MediaKind.IMAGE: "photo",
    MediaKind.VIDEO: "video",
    MediaKind.AUDIO: "audio",
    MediaKind.VOICE: "voice",
    MediaKind.STICKER: "sticker",
    MediaKind.DOCUMENT: "document",
}


class FileLocation(WireModel):
    file_path: Text


class TelegramAdapter(ChannelAdapter):
    kind = ChannelKind.TELEGRAM
    rules = ChannelRules(
        max_text_length=4096,
        max_caption_length=1024,
        media={
            MediaKind.IMAGE: MediaRule(
                max_bytes=10 * MEGABYTE, mime_types=("image/jpeg", "image/png", "image/webp")
            ),
            MediaKind.VIDEO: MediaRule(max_bytes=50 * MEGABYTE, mime_types=("video/mp4",)),
            MediaKind.AUDIO: MediaRule(
                max_bytes=50 * MEGABYTE, mime_types=("audio/mpeg", "audio/mp4")
            ),
            MediaKind.VOICE: MediaRule(max_bytes=50 * MEGABYTE),
            MediaKind.STICKER: MediaRule(max_bytes=512 * 1024, mime_types=("image/webp",)),
            MediaKind.DOCUMENT: MediaRule(max_bytes=50 * MEGABYTE),
        },
        voice_mime_type="audio/ogg",
    )

    def send_message(self, account: ChannelAccount, message: OutboundMessage) -> str:
        client = BotClient(self.config, account.credentials["bot_token"])
        bot_id = account.external_account_id
        parameters = build_address_parameters(bot_id, message)
        if message.files:
            file = message.files[0]
            field = FILE_FIELDS[file.kind]
            result = client.call_method(
                f"send{field.capitalize()}",
                is_repeatable=False,
                data=parameters | {"caption": message.body},
                files={field: (file.file_name, file.content, file.mime_type)},
            )
        else:
            result = client.call_method(
                "sendMessage", is_repeatable=False, data=parameters | {"text": message.body}
            )
        sent = parse_model(MessageReference, result)
        if sent is None:
            raise UnknownOutcomeError("Telegram's send result has no message_id")
        return build_message_id(bot_id, message.recipient.external_id, sent.message_id)

    def download_media(self, account: ChannelAccount, reference: str, target: IO[bytes]) -> None:
        client = BotClient(self.config, account.credentials["bot_token"])
        result = client.call_method("getFile", json={"file_id": reference})
        location = parse_model(FileLocation, result)
        if location is None:
            raise PermanentError("Telegram returned no file_path", FailureReason.MEDIA_REJECTED)
        client.download_file(location.file_path, target)

    def release_account(self, account: ChannelAccount) -> None:
        BotClient(self.config, account.credentials["bot_token"]).call_method("deleteWebhook")


def build_address_parameters(bot_id: str, message: OutboundMessage) -> dict[str, str]:
    chat_id, business_connection_id = parse_customer_id(message.recipient.external_id)
    parameters = {"chat_id": chat_id}
    if business_connection_id:
        parameters["business_connection_id"] = business_connection_id
    if quoted_id := parse_message_id(bot_id, message.reply_to_external_id or ""):
        parameters["reply_parameters"] = json.dumps(
            {"message_id": quoted_id, "allow_sending_without_reply": True}
        )
    return parameters
