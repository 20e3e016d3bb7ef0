from datetime import UTC, datetime
from uuid import uuid4

import pytest

from alaorden.channels import updates
from alaorden.channels.meta.messenger_parser import parse_entry
from alaorden.channels.types import MediaKind, MessageKind

RECEIVED_AT = datetime(2027, 1, 11, 12, tzinfo=UTC)
SENT_AT = datetime.fromtimestamp(1799600000, UTC)
EVENT = {"sender": {"id": "5005"}, "recipient": {"id": "4004"}, "timestamp": 1799600000000}
URL = "https://cdn.fbsbx.com/v/Cotizaci%C3%B3n.pdf?oh=1"


def parse_event(**content):
    return list(parse_entry({"messaging": [EVENT | content]}, RECEIVED_AT))


def parse_message(**fields):
    [update] = parse_event(message={"mid": "m_a1", **fields})
    return update


def parse_attachment(attachment_type, **payload):
    return parse_message(attachments=[{"type": attachment_type, "payload": payload}])


def test_text_has_its_customer_and_provider_time():
    assert parse_message(text="Hola") == updates.InboundMessage(
        external_id="m_a1",
        customer=updates.Customer(external_id="5005"),
        sent_at=SENT_AT,
        body="Hola",
    )


@pytest.mark.parametrize(
    ("attachment_type", "kind"),
    [
        ("image", MediaKind.IMAGE),
        ("video", MediaKind.VIDEO),
        ("audio", MediaKind.VOICE),
        ("file", MediaKind.DOCUMENT),
        ("sticker", MediaKind.STICKER),
    ],
)
def test_attachment_is_fetched_from_its_url(attachment_type, kind):
    [file] = parse_attachment(attachment_type, url=URL).media
    assert (file.kind, file.reference) == (kind, URL)


def test_file_takes_its_name_from_the_url():
    assert parse_attachment("file", url=URL).media[0].file_name == "Cotización.pdf"


@pytest.mark.parametrize(
    ("attachment_type", "source"),
    [("story_mention", "story"), ("share", "post"), ("ig_post", "post"), ("ig_reel", "post")],
)
def test_shared_content_is_linked_and_not_downloaded(attachment_type, source):
    message = parse_attachment(attachment_type, url=URL)
    assert (message.media, message.details["referral"]["source"]) == ((), source)


def test_story_reply_links_the_story():
    message = parse_message(text="¿Precio?", reply_to={"story": {"url": URL}})
    assert (message.body, message.details["referral"]["url"]) == ("¿Precio?", URL)


@pytest.mark.parametrize(
    "fields",
    [
        {"is_unsupported": True},
        {"attachments": [{"type": "ephemeral"}]},
        {"attachments": [{"type": "image"}]},
        {"attachments": 7},
    ],
)
def test_unknown_or_malformed_content_is_kept_as_unsupported(fields):
    assert parse_message(**fields).kind is MessageKind.UNSUPPORTED


def test_quick_reply_is_a_button_reply():
    assert parse_message(text="Sí", quick_reply={"payload": "1"}).kind is MessageKind.BUTTON_REPLY


def test_postback_shows_its_title():
    [message] = parse_event(postback={"mid": "m_p", "title": "Ver menú"})
    assert (message.kind, message.body) == (MessageKind.BUTTON_REPLY, "Ver menú")


def test_opening_the_chat_from_an_ad_is_not_answered_automatically():
    [message] = parse_event(referral={"source": "ADS", "ads_context_data": {"ad_title": "2x1"}})
    assert message.details["referral"]["headline"] == "2x1"
    assert not message.allows_automatic_reply


def test_standby_message_is_not_answered_automatically():
    entry = {"standby": [EVENT | {"message": {"mid": "m_a1", "text": "Hola"}}]}
    [message] = parse_entry(entry, RECEIVED_AT)
    assert not message.allows_automatic_reply


def test_echo_belongs_to_its_recipient():
    message = parse_message(text="Listo", is_echo=True)
    assert (message.is_echo, message.customer.external_id) == (True, "4004")


def test_echo_with_our_metadata_confirms_the_send():
    message_id = uuid4()
    update = parse_message(text="Listo", is_echo=True, metadata=str(message_id))
    assert (update.external_id, update.message_id) == ("m_a1", message_id)


def test_deleted_message_is_a_deletion():
    assert parse_message(is_deleted=True) == updates.DeletionUpdate(external_id="m_a1")


def test_edit_carries_the_new_text():
    assert parse_event(message_edit={"mid": "m_a1", "text": "Sábado"})[0].body == "Sábado"


@pytest.mark.parametrize(("action", "emoji"), [("react", "❤️"), ("unreact", None)])
def test_reaction_sets_or_removes_the_emoji(action, emoji):
    assert parse_event(reaction={"mid": "m_a1", "action": action, "emoji": "❤️"}) == [
        updates.ReactionUpdate(external_id="m_a1", emoji=emoji)
    ]


def test_read_watermark_covers_earlier_messages():
    assert parse_event(read={"watermark": 1799600000000}) == [
        updates.WatermarkUpdate(customer_external_id="5005", sent_until=SENT_AT, is_read=True)
    ]


def test_instagram_read_receipt_names_its_message():
    status = parse_event(read={"mid": "m_a1"})[0]
    assert (status.external_id, status.is_read) == ("m_a1", True)
