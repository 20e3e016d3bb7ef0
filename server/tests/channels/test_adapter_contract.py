"""What every chat adapter must do, checked against its fake provider over HTTP."""

import io
import logging
import socket
import traceback
from uuid import uuid4

import pytest

from alaorden.channels.adapter import ChannelAccount, OutboundFile, OutboundMessage
from alaorden.channels.errors import (
    AccountError,
    PermanentError,
    RetryableError,
    UnknownOutcomeError,
)
from alaorden.channels.facebook.adapter import FacebookAdapter
from alaorden.channels.instagram.adapter import InstagramAdapter
from alaorden.channels.meta.webhook_parser import parse_webhook
from alaorden.channels.telegram.adapter import TelegramAdapter
from alaorden.channels.telegram.parser import parse_update
from alaorden.channels.types import ChannelKind, FailureReason, MediaKind
from alaorden.channels.updates import Customer
from alaorden.channels.whatsapp.adapter import WhatsAppAdapter
from alaorden.clock import get_now
from alaorden.config import get_config
from dev.providers.client import create_fake_account
from dev.providers.webhooks import http_client
from tests.support.channels import CUSTOMER_ID


class Provider:
    """An adapter with an account at its fake provider."""

    def __init__(self, adapter, providers_url):
        self.adapter = adapter
        self.fake = create_fake_account(providers_url, adapter.kind)
        self.account = ChannelAccount(
            channel_id=uuid4(), external_account_id=self.fake.id, credentials=self.fake.credentials
        )

    def receive_message(self, text="Hola", **fields):
        payload = self.fake.send_as_customer(CUSTOMER_ID, text, **fields)["payload"]
        if self.adapter.kind is ChannelKind.TELEGRAM:
            return next(parse_update(self.fake.id, payload, get_now()))
        return next(next(parse_webhook(payload, get_now())).updates)

    def send_message(self, body="Son $45.000", recipient=None, **fields):
        prefix = "+" if self.adapter.kind is ChannelKind.WHATSAPP else ""
        recipient = recipient or Customer(external_id=prefix + CUSTOMER_ID)
        message = OutboundMessage(message_id=uuid4(), recipient=recipient, body=body, **fields)
        return self.adapter.send_message(self.account, message)

    def create_file(self, kind, sample_type, mime_type):
        """Return a sample that the fake also serves at a URL, and its content."""
        sample = self.fake.send_as_customer(CUSTOMER_ID, type=sample_type)["file"]
        content = http_client.get(sample["url"]).content
        file = OutboundFile(
            kind=kind,
            file_name="Menú del día",
            mime_type=mime_type,
            content=io.BytesIO(content),
            public_url=sample["url"],
        )
        return file, content

    def override_config(self, **settings):
        self.adapter.config = self.adapter.config.model_copy(update=settings)


@pytest.fixture(params=[WhatsAppAdapter, TelegramAdapter, FacebookAdapter, InstagramAdapter])
def provider(request, providers_url):
    return Provider(request.param(get_config()), providers_url)


def test_reply_reaches_the_customer_who_wrote(provider):
    inbound = provider.receive_message()
    provider.send_message("¡Claro! ¿Cuántos panes? 🥖", recipient=inbound.customer)
    [sent] = provider.fake.list_sent_messages()
    assert (sent["customerId"], sent["text"]) == (CUSTOMER_ID, "¡Claro! ¿Cuántos panes? 🥖")


def test_external_id_of_a_send_matches_a_later_quote_of_it(provider):
    external_id = provider.send_message()
    [sent] = provider.fake.list_sent_messages()
    assert provider.receive_message(targetId=sent["id"]).reply_to_external_id == external_id


def test_text_of_the_maximum_length_is_accepted(provider):
    text = "a" * provider.adapter.rules.max_text_length
    provider.send_message(text)
    assert provider.fake.list_sent_messages()[0]["text"] == text


def test_text_past_the_maximum_length_is_a_permanent_error(provider):
    with pytest.raises(PermanentError):
        provider.send_message("a" * (provider.adapter.rules.max_text_length + 1))


@pytest.mark.parametrize(
    ("kind", "mime_type"),
    [
        (MediaKind.IMAGE, "image/jpeg"),
        (MediaKind.VIDEO, "video/mp4"),
        (MediaKind.DOCUMENT, "application/pdf"),
    ],
)
def test_file_arrives_unchanged(provider, kind, mime_type):
    file, content = provider.create_file(kind, kind.value, mime_type)
    provider.send_message("", files=(file,))
    [sent] = provider.fake.list_sent_messages()
    assert (sent["type"], http_client.get(sent["file"]["url"]).content) == (kind.value, content)


def test_voice_note_in_the_channels_format_arrives_as_a_voice_note(provider):
    mime_type = provider.adapter.rules.voice_mime_type
    sample_type = "voice" if mime_type == "audio/ogg" else "video"
    file, _ = provider.create_file(MediaKind.VOICE, sample_type, mime_type)
    provider.send_message("", files=(file,))
    assert provider.fake.list_sent_messages()[0]["type"] == "voice"


def test_inbound_file_is_downloaded(provider):
    [media] = provider.receive_message("", type="document").media
    target = io.BytesIO()
    provider.adapter.download_media(provider.account, media.reference, target)
    assert target.getvalue().startswith(b"%PDF")


def test_unknown_media_reference_is_a_permanent_error(provider):
    with pytest.raises(PermanentError):
        provider.adapter.download_media(provider.account, "404", io.BytesIO())


def test_customer_name_comes_from_the_webhook_or_the_profile(provider):
    customer = provider.receive_message().customer
    profile = provider.adapter.fetch_customer(provider.account, customer.external_id)
    assert (profile or customer).name == "Ana Rojas"


@pytest.mark.parametrize("fault", ["rate_limit", "server_error"])
def test_transient_refusal_is_retryable(provider, fault):
    provider.fake.add_fault(fault)
    with pytest.raises(RetryableError):
        provider.send_message()


def test_refused_connection_is_retryable(provider):
    with socket.socket() as unopened:
        unopened.bind(("127.0.0.1", 0))
        url = f"http://127.0.0.1:{unopened.getsockname()[1]}"
        provider.override_config(meta_graph_url=url, instagram_graph_url=url, telegram_api_url=url)
        with pytest.raises(RetryableError):
            provider.send_message()


def test_send_without_a_response_has_an_unknown_outcome(provider):
    provider.override_config(provider_timeout_seconds=0.5)
    provider.fake.add_fault("timeout")
    with pytest.raises(UnknownOutcomeError):
        provider.send_message()


def test_unavailable_recipient_is_a_permanent_error(provider):
    provider.fake.add_fault("recipient_unavailable")
    with pytest.raises(PermanentError) as raised:
        provider.send_message()
    assert raised.value.reason is FailureReason.RECIPIENT_UNAVAILABLE


def test_revoked_token_is_an_account_error(provider):
    provider.fake.revoke_token()
    with pytest.raises(AccountError):
        provider.send_message()


def test_token_stays_out_of_logs_and_tracebacks(provider, caplog):
    provider.fake.revoke_token()
    with caplog.at_level(logging.INFO), pytest.raises(AccountError) as raised:
        provider.send_message()
    client_logs = [record.getMessage() for record in caplog.records if record.name != "werkzeug"]
    assert provider.fake.token not in "".join(
        client_logs + traceback.format_exception(raised.value)
    )
