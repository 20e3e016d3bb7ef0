from datetime import UTC, datetime

import pytest

from alaorden.channels import updates
from alaorden.channels.telegram.parser import parse_update
from alaorden.channels.types import MediaKind, MessageKind

RECEIVED_AT = datetime(2027, 1, 11, 12, tzinfo=UTC)
USER = {"id": 6006, "first_name": "Ana", "last_name": "Rojas", "username": "anar"}
CHAT = {**USER, "type": "private"}
MESSAGE = {"message_id": 12, "date": 1799600000, "from": USER, "chat": CHAT}
FILE = {"file_id": "AwX"}


def parse_payload(**payload):
    return list(parse_update("77", {"update_id": 700, **payload}, RECEIVED_AT))


def parse_message(**content):
    [update] = parse_payload(message=MESSAGE | content)
    return update


def test_text_is_identified_by_bot_chat_and_message_id():
    assert parse_message(text="Hola") == updates.InboundMessage(
        external_id="77:6006:12",
        customer=updates.Customer(external_id="6006", name="Ana Rojas", username="anar"),
        sent_at=datetime.fromtimestamp(1799600000, UTC),
        body="Hola",
    )


@pytest.mark.parametrize(
    ("content", "kind"),
    [
        ({"photo": [{"file_id": "small"}, FILE]}, MediaKind.IMAGE),
        ({"video": FILE}, MediaKind.VIDEO),
        ({"video_note": FILE}, MediaKind.VIDEO),
        ({"animation": FILE, "document": FILE}, MediaKind.VIDEO),
        ({"voice": FILE}, MediaKind.VOICE),
        ({"audio": FILE}, MediaKind.AUDIO),
        ({"sticker": FILE}, MediaKind.STICKER),
        ({"sticker": {"file_id": "x", "is_animated": True, "thumbnail": FILE}}, MediaKind.STICKER),
        ({"document": FILE}, MediaKind.DOCUMENT),
    ],
)
def test_media_has_one_file_of_its_kind(content, kind):
    assert [(file.kind, file.reference) for file in parse_message(**content).media] == [
        (kind, "AwX")
    ]


def test_venue_is_a_named_location():
    message = parse_message(location={"latitude": 4.6, "longitude": -74.1}, venue={"title": "Sede"})
    assert message.details["location"]["name"] == "Sede"


def test_contact_is_a_card():
    message = parse_message(contact={"first_name": "Marta", "phone_number": "+573155550177"})
    assert message.details == {"contact_cards": [{"name": "Marta", "phones": ["+573155550177"]}]}


@pytest.mark.parametrize("content", [{"poll": {}}, {"text": ["Hola"]}, {"photo": "AwX"}])
def test_unknown_or_malformed_content_is_kept_as_unsupported(content):
    assert parse_message(**content).kind is MessageKind.UNSUPPORTED


def test_reply_names_the_quoted_message():
    message = parse_message(text="Esa", reply_to_message={"message_id": 9})
    assert message.reply_to_external_id == "77:6006:9"


def test_group_message_is_not_a_customer_chat():
    assert parse_payload(message=MESSAGE | {"chat": {"id": -5, "type": "group"}}) == []


def test_edit_carries_the_new_text():
    [update] = parse_payload(edited_message=MESSAGE | {"text": "Sábado"})
    assert (update.external_id, update.body) == ("77:6006:12", "Sábado")


def test_reaction_names_its_message():
    reaction = {"chat": CHAT, "message_id": 13, "new_reaction": [{"emoji": "👍"}]}
    assert parse_payload(message_reaction=reaction) == [
        updates.ReactionUpdate(external_id="77:6006:13", emoji="👍")
    ]


def test_blocking_the_bot_opts_out():
    [update] = parse_payload(my_chat_member={"chat": CHAT, "new_chat_member": {"status": "kicked"}})
    assert update.opt_out is True


def test_unblocking_the_bot_does_not_opt_in():
    change = {"chat": CHAT, "new_chat_member": {"status": "member"}}
    assert parse_payload(my_chat_member=change) == []


def test_business_chat_is_separate_from_the_bot_chat():
    [message] = parse_payload(business_message=MESSAGE | {"business_connection_id": "bc1"})
    assert (message.customer.external_id, message.external_id) == ("6006@bc1", "77:6006@bc1:12")


def test_owner_message_in_a_business_chat_is_an_echo():
    owner = {"from": {"id": 1, "first_name": "Dueña"}, "business_connection_id": "bc1"}
    [message] = parse_payload(business_message=MESSAGE | owner)
    assert (message.is_echo, message.customer.name) == (True, "Ana Rojas")


def test_deleted_business_messages_are_each_deleted():
    deletion = {"chat": CHAT, "business_connection_id": "bc1", "message_ids": [1, 2]}
    deleted = parse_payload(deleted_business_messages=deletion)
    assert [update.external_id for update in deleted] == ["77:6006@bc1:1", "77:6006@bc1:2"]
