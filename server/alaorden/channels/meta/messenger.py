"""The Messenger Platform calls that Facebook and Instagram share.

The account's external ID is the Page or Instagram user ID. Credentials: `access_token`, and
`app_secret` if the owner's own Meta app signs the webhooks.
"""

from abc import abstractmethod
from typing import IO

from alaorden.channels.adapter import ChannelAccount, ChannelAdapter, OutboundMessage
from alaorden.channels.errors import PermanentError
from alaorden.channels.meta.graph import GraphClient
from alaorden.channels.meta.media import download_content
from alaorden.channels.types import MediaKind
from alaorden.channels.updates import Customer
from alaorden.channels.wire import Identifier, JsonObject, Lenient, Text, WireModel

ATTACHMENT_TYPES = {
    MediaKind.IMAGE: "image",
    MediaKind.STICKER: "image",
    MediaKind.VIDEO: "video",
    MediaKind.AUDIO: "audio",
    MediaKind.VOICE: "audio",
    MediaKind.DOCUMENT: "file",
}


class SendResult(WireModel):
    message_id: Identifier


class UserProfile(WireModel):
    name: Lenient[Text] = None
    username: Lenient[Text] = None


class MessengerAdapter(ChannelAdapter):
    profile_fields: str
    webhook_fields: tuple[str, ...]

    @abstractmethod
    def create_client(self, access_token: str) -> GraphClient: ...

    @abstractmethod
    def build_send_options(self, message: OutboundMessage) -> JsonObject:
        """Return the httpx options that hold the request body for `message`."""

    def send_message(self, account: ChannelAccount, message: OutboundMessage) -> str:
        client = self.create_client(account.credentials["access_token"])
        path = f"/{account.external_account_id}/messages"
        options = self.build_send_options(message)
        return client.request("POST", path, SendResult, is_repeatable=False, **options).message_id

    def download_media(
        self, account: ChannelAccount, reference: str, target: IO[bytes]
    ) -> str | None:
        client = self.create_client(account.credentials["access_token"])
        return download_content(client, reference, target, sends_token=False)

    def fetch_customer(self, account: ChannelAccount, external_id: str) -> Customer | None:
        if not external_id.isdecimal():
            return None
        client = self.create_client(account.credentials["access_token"])
        try:
            profile = client.request(
                "GET", f"/{external_id}", UserProfile, params={"fields": self.profile_fields}
            )
        except PermanentError:
            # Meta withholds the profile of some users, such as those without a Facebook account.
            return None
        return Customer(external_id=external_id, name=profile.name, username=profile.username)

    def subscribe_account(self, account_id: str, access_token: str) -> None:
        self.create_client(access_token).request(
            "POST",
            f"/{account_id}/subscribed_apps",
            WireModel,
            params={"subscribed_fields": ",".join(self.webhook_fields)},
        )

    def release_account(self, account: ChannelAccount) -> None:
        client = self.create_client(account.credentials["access_token"])
        client.request("DELETE", f"/{account.external_account_id}/subscribed_apps", WireModel)


def build_envelope(message: OutboundMessage) -> JsonObject:
    envelope: JsonObject = {
        "recipient": {"id": message.recipient.external_id},
        "messaging_type": "RESPONSE",
    }
    if message.is_outside_window and not message.is_automatic:
        envelope |= {"messaging_type": "MESSAGE_TAG", "tag": "HUMAN_AGENT"}
    if message.reply_to_external_id:
        envelope["reply_to"] = {"mid": message.reply_to_external_id}
    return envelope
