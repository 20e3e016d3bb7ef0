"""What every adapter must do, checked against its fake provider over the real protocol."""

import io
import logging
import socket
import traceback

import pytest

from alaorden.channels.errors import (
    AccountError,
    PermanentError,
    RetryableError,
    UnknownOutcomeError,
)
from alaorden.channels.registry import load_adapter_classes
from alaorden.channels.types import ChannelKind, FailureReason, MediaKind
from dev.providers.mail import FakeSmtpServer
from dev.providers.simulator.samples import create_sample
from tests.support.adapters import ChatProvider, Delivery, EmailProvider
from tests.support.channels import CHAT_KINDS


@pytest.fixture(params=sorted(load_adapter_classes()))
def provider(request, providers_url):
    if request.param is ChannelKind.EMAIL:
        with FakeSmtpServer() as smtp_server:
            yield EmailProvider(smtp_server)
    else:
        yield ChatProvider(request.param, providers_url)


@pytest.fixture(params=CHAT_KINDS)
def chat_provider(request, providers_url):
    return ChatProvider(request.param, providers_url)


def test_text_arrives_unchanged(provider):
    text = "¡Claro! ¿Cuántos panes? 🥖\n<b>2 & 3</b>"
    provider.send_message(text)
    assert provider.list_deliveries() == [Delivery(provider.address, text, None)]


def test_each_send_has_its_own_external_id(provider):
    assert provider.send_message() != provider.send_message()


def test_text_of_the_maximum_length_is_accepted(provider):
    text = "a" * provider.adapter.rules.max_text_length
    provider.send_message(text)
    assert provider.list_deliveries()[0].text == text


@pytest.mark.parametrize("kind", [MediaKind.IMAGE, MediaKind.VIDEO, MediaKind.DOCUMENT])
def test_file_arrives_unchanged(provider, kind):
    _, mime_type, content = create_sample(kind)
    provider.send_file(kind, mime_type, content)
    assert provider.list_deliveries()[0].file_content == content


@pytest.mark.parametrize("fault", ["rate_limit", "server_error"])
def test_transient_refusal_is_retryable(provider, fault):
    provider.add_fault(fault)
    with pytest.raises(RetryableError):
        provider.send_message()


def test_refused_connection_is_retryable(provider):
    with socket.socket() as unopened:
        unopened.bind(("127.0.0.1", 0))
        provider.use_port(unopened.getsockname()[1])
        with pytest.raises(RetryableError):
            provider.send_message()


def test_send_without_a_response_has_an_unknown_outcome(provider):
    provider.add_fault("timeout")
    with pytest.raises(UnknownOutcomeError):
        provider.send_message()


def test_unavailable_recipient_is_a_permanent_error(provider):
    provider.add_fault("recipient_unavailable")
    with pytest.raises(PermanentError) as raised:
        provider.send_message()
    assert raised.value.reason is FailureReason.RECIPIENT_UNAVAILABLE


def test_revoked_secret_is_an_account_error(provider):
    provider.revoke_secret()
    with pytest.raises(AccountError):
        provider.send_message()


def test_secret_stays_out_of_logs_and_tracebacks(provider, caplog):
    provider.revoke_secret()
    with caplog.at_level(logging.INFO), pytest.raises(AccountError) as raised:
        provider.send_message()
    # The fake providers log their requests through Werkzeug.
    logs = [record.getMessage() for record in caplog.records if record.name != "werkzeug"]
    assert provider.secret not in "".join(logs + traceback.format_exception(raised.value))


def test_reply_reaches_the_customer_who_wrote(chat_provider):
    chat_provider.send_message(recipient=chat_provider.receive_message().customer)
    assert chat_provider.list_deliveries()[0].address == chat_provider.address


def test_external_id_of_a_send_matches_a_later_quote_of_it(chat_provider):
    external_id = chat_provider.send_message()
    [sent] = chat_provider.fake.list_sent_messages()
    assert chat_provider.receive_message(targetId=sent["id"]).reply_to_external_id == external_id


def test_text_past_the_maximum_length_is_a_permanent_error(chat_provider):
    with pytest.raises(PermanentError):
        chat_provider.send_message("a" * (chat_provider.adapter.rules.max_text_length + 1))


def test_voice_note_arrives_as_a_voice_note(chat_provider):
    mime_type = chat_provider.adapter.rules.voice_mime_type
    chat_provider.send_file(MediaKind.VOICE, mime_type, b"OggS")
    assert chat_provider.fake.list_sent_messages()[0]["type"] == "voice"


def test_inbound_file_is_downloaded(chat_provider):
    [media] = chat_provider.receive_message("", type="document").media
    target = io.BytesIO()
    chat_provider.adapter.download_media(chat_provider.account, media.reference, target)
    assert target.getvalue().startswith(b"%PDF")


def test_unknown_media_reference_is_a_permanent_error(chat_provider):
    with pytest.raises(PermanentError):
        chat_provider.adapter.download_media(chat_provider.account, "404", io.BytesIO())


def test_customer_name_comes_from_the_webhook_or_the_profile(chat_provider):
    customer = chat_provider.receive_message().customer
    profile = chat_provider.adapter.fetch_customer(chat_provider.account, customer.external_id)
    assert (profile or customer).name == "Ana Rojas"
