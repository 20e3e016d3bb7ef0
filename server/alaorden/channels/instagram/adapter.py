"""Sends through an Instagram professional account."""

from datetime import timedelta

from alaorden.channels.adapter import MEGABYTE, ChannelRules, MediaRule, OutboundMessage
from alaorden.channels.errors import PermanentError
from alaorden.channels.meta import messenger
from alaorden.channels.meta.graph import GraphClient
from alaorden.channels.types import ChannelKind, FailureReason, MediaKind
from alaorden.channels.wire import JsonObject


class InstagramAdapter(messenger.MessengerAdapter):
    kind = ChannelKind.INSTAGRAM
    rules = ChannelRules(
        max_text_length=1000,
        counts_text_bytes=True,
        media={
            MediaKind.IMAGE: MediaRule(
                max_bytes=8 * MEGABYTE, mime_types=("image/jpeg", "image/png")
            ),
            MediaKind.VIDEO: MediaRule(
                max_bytes=25 * MEGABYTE, mime_types=("video/mp4", "video/quicktime")
            ),
            MediaKind.AUDIO: MediaRule(
                max_bytes=25 * MEGABYTE, mime_types=("audio/aac", "audio/mp4", "audio/wav")
            ),
            MediaKind.VOICE: MediaRule(max_bytes=25 * MEGABYTE),
            MediaKind.DOCUMENT: MediaRule(max_bytes=25 * MEGABYTE, mime_types=("application/pdf",)),
        },
        reply_window=timedelta(hours=24),
        agent_reply_window=timedelta(days=7),
    )
    profile_fields = "name,username"
    webhook_fields = ("messages", "message_reactions", "messaging_seen", "messaging_postbacks")

    def create_client(self, access_token: str) -> GraphClient:
        return GraphClient(
            base_url=self.config.instagram_graph_url,
            timeout_seconds=self.config.provider_timeout_seconds,
            access_token=access_token,
        )

    def build_send_options(self, message: OutboundMessage) -> JsonObject:
        envelope = messenger.build_envelope(message)
        if not message.files:
            return {"json": envelope | {"message": {"text": message.body}}}
        file = message.files[0]
        if file.public_url is None:
            raise PermanentError(
                "Instagram fetches files by URL, which needs PUBLIC_URL",
                FailureReason.MEDIA_REJECTED,
            )
        attachment = {
            "type": messenger.ATTACHMENT_TYPES[file.kind],
            "payload": {"url": file.public_url},
        }
        return {"json": envelope | {"message": {"attachment": attachment}}}
