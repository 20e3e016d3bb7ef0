"""Sends and downloads through the WhatsApp Cloud API.

The account's external ID is the phone number ID. Credentials: `access_token`, and `app_secret`
if the owner's own Meta app signs the webhooks. Settings: `business_account_id` and
`messages_per_second`.
"""

from datetime import timedelta
from typing import IO

from pydantic import Field

from alaorden.channels.adapter import (
    MEGABYTE,
    ChannelAccount,
    ChannelAdapter,
    ChannelRules,
    MediaRule,
    OutboundFile,
    OutboundMessage,
)
from alaorden.channels.errors import PermanentError
from alaorden.channels.meta.graph import GraphClient, GraphObject
from alaorden.channels.meta.media import download_content
from alaorden.channels.types import ChannelKind, FailureReason, MediaKind
from alaorden.channels.updates import TemplateUse
from alaorden.channels.whatsapp.uploads import upload_media, upload_media_once
from alaorden.channels.wire import JsonObject, Text, WireModel
from alaorden.config import Config

AUDIO_TYPES = ("audio/aac", "audio/amr", "audio/mpeg", "audio/mp4", "audio/ogg")
DOCUMENT_TYPES = (
    "application/pdf",
    "application/msword",
    "application/vnd.ms-excel",
    "application/vnd.ms-powerpoint",
    "application/vnd.openxmlformats-officedocument.presentationml.presentation",
    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
    "text/plain",
)


class SendResult(WireModel):
    messages: list[GraphObject] = Field(min_length=1)


class MediaLocation(WireModel):
    url: Text


def create_client(config: Config, access_token: str) -> GraphClient:
    return GraphClient(
        base_url=config.meta_graph_url,
        timeout_seconds=config.provider_timeout_seconds,
        access_token=access_token,
        is_whatsapp=True,
    )


class WhatsAppAdapter(ChannelAdapter):
    kind = ChannelKind.WHATSAPP
    rules = ChannelRules(
        max_text_length=4096,
        max_caption_length=1024,
        media={
            MediaKind.IMAGE: MediaRule(
                max_bytes=5 * MEGABYTE, mime_types=("image/jpeg", "image/png")
            ),
            MediaKind.VIDEO: MediaRule(
                max_bytes=16 * MEGABYTE, mime_types=("video/mp4", "video/3gpp")
            ),
            MediaKind.AUDIO: MediaRule(max_bytes=16 * MEGABYTE, mime_types=AUDIO_TYPES),
            MediaKind.VOICE: MediaRule(max_bytes=16 * MEGABYTE),
            MediaKind.STICKER: MediaRule(max_bytes=100 * 1024, mime_types=("image/webp",)),
            MediaKind.DOCUMENT: MediaRule(max_bytes=100 * MEGABYTE, mime_types=DOCUMENT_TYPES),
        },
        voice_mime_type="audio/ogg",
        reply_window=timedelta(hours=24),
        supports_templates=True,
        reports_delivery=True,
        can_start_conversation=True,
    )

    def send_message(self, account: ChannelAccount, message: OutboundMessage) -> str:
        client = create_client(self.config, account.credentials["access_token"])
        file = message.files[0] if message.files else None
        if template := message.details.get("template"):
            media = upload_media_once(client, account, file) if file else {}
            content = build_template_content(template, file, media)
        elif file:
            media = upload_media(client, account, file)
            content = build_media_content(file, media, caption=message.body)
        else:
            content = {"type": "text", "text": {"body": message.body, "preview_url": True}}

        # A business-scoped user ID in `to` is accepted and then dropped by Meta.
        address = message.recipient.external_id
        payload = {
            "messaging_product": "whatsapp",
            "to" if address.startswith("+") else "recipient": address,
            "biz_opaque_callback_data": str(message.message_id),
            **content,
        }
        if message.reply_to_external_id:
            payload["context"] = {"message_id": message.reply_to_external_id}
        path = f"/{account.external_account_id}/messages"
        result = client.request("POST", path, SendResult, json=payload, is_repeatable=False)
        return result.messages[0].id

    def download_media(self, account: ChannelAccount, reference: str, target: IO[bytes]) -> None:
        if not reference.isdecimal():
            raise PermanentError("WhatsApp media ID is not numeric", FailureReason.MEDIA_REJECTED)
        client = create_client(self.config, account.credentials["access_token"])
        location = client.request("GET", f"/{reference}", MediaLocation)
        download_content(client, location.url, target, sends_token=True)


def build_media_content(file: OutboundFile, media: JsonObject, caption: str) -> JsonObject:
    if file.kind is MediaKind.VOICE:
        media_type, media = "audio", media | {"voice": True}
    else:
        media_type = file.kind.value
    return {"type": media_type, media_type: media | ({"caption": caption} if caption else {})}


def build_template_content(
    template: TemplateUse, header_file: OutboundFile | None, header_media: JsonObject
) -> JsonObject:
    components: list[JsonObject] = []
    if header_file:
        parameter = {"type": header_file.kind.value, header_file.kind.value: header_media}
        components.append({"type": "header", "parameters": [parameter]})
    if template["values"]:
        components.append({"type": "body", "parameters": build_parameters(template["values"])})
    return {
        "type": "template",
        "template": {
            "name": template["name"],
            "language": {"code": template["language"]},
            "components": components,
        },
    }


def build_parameters(values: dict[str, str]) -> list[JsonObject]:
    """Return named parameters, or positional ones in numeric order if the names are numbers."""
    if all(name.isdecimal() for name in values):
        return [{"type": "text", "text": values[name]} for name in sorted(values, key=int)]
    return [{"type": "text", "parameter_name": name, "text": text} for name, text in values.items()]
