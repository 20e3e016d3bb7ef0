"""Sends through a Facebook Page."""

import json
from datetime import timedelta

from alaorden.channels.adapter import ChannelRules, MediaRule, OutboundMessage
from alaorden.channels.meta import messenger
from alaorden.channels.meta.graph import GraphClient
from alaorden.channels.types import ChannelKind, MediaKind
from alaorden.channels.wire import JsonObject

MAX_FILE_BYTES = 25 * 1024 * 1024


class FacebookAdapter(messenger.MessengerAdapter):
    kind = ChannelKind.FACEBOOK
    rules = ChannelRules(
        max_text_length=1999,
        media={
            MediaKind.IMAGE: MediaRule(
                max_bytes=MAX_FILE_BYTES, mime_types=("image/jpeg", "image/png", "image/gif")
            ),
            MediaKind.VIDEO: MediaRule(
                max_bytes=MAX_FILE_BYTES, mime_types=("video/mp4", "video/quicktime")
            ),
            MediaKind.AUDIO: MediaRule(max_bytes=MAX_FILE_BYTES),
            MediaKind.VOICE: MediaRule(max_bytes=MAX_FILE_BYTES),
            MediaKind.DOCUMENT: MediaRule(max_bytes=MAX_FILE_BYTES),
        },
        reply_window=timedelta(hours=24),
        agent_reply_window=timedelta(days=7),
        reports_delivery=True,
    )
    profile_fields = "name"
    webhook_fields = (
        "messages",
        "message_echoes",
        "message_deliveries",
        "message_reads",
        "message_reactions",
        "message_edits",
        "messaging_postbacks",
        "messaging_referrals",
        "standby",
    )

    def create_client(self, access_token: str) -> GraphClient:
        return GraphClient(
            base_url=self.config.meta_graph_url,
            timeout_seconds=self.config.provider_timeout_seconds,
            access_token=access_token,
        )

    def build_send_options(self, message: OutboundMessage) -> JsonObject:
        envelope = messenger.build_envelope(message)
        # The echo of this message returns `metadata`, which identifies it as our own.
        metadata = {"metadata": str(message.message_id)}
        if not message.files:
            return {"json": envelope | {"message": metadata | {"text": message.body}}}
        file = message.files[0]
        attachment = {"type": messenger.ATTACHMENT_TYPES[file.kind], "payload": {}}
        fields = envelope | {"message": metadata | {"attachment": attachment}}
        return {
            "data": {
                name: value if isinstance(value, str) else json.dumps(value)
                for name, value in fields.items()
            },
            "files": {"filedata": (file.file_name, file.content, file.mime_type)},
        }
