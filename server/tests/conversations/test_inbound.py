from datetime import timedelta
from functools import partial

from alaorden.channels import updates
from alaorden.channels.models import Channel
from alaorden.channels.types import ChannelKind, MediaKind, SendState
from alaorden.clock import get_now
from alaorden.contacts.identities import resolve_identity
from alaorden.contacts.models import Contact
from alaorden.conversations.channel_updates import apply_channel_updates
from alaorden.conversations.models import Conversation, ConversationStatus, Direction, Message
from alaorden.database import db
from tests.support.database import count_rows, fetch_all, run_concurrently
from tests.support.factories import (
    ANA,
    build_inbound_message,
    create_channel,
    create_contact,
    queue_message,
    receive_message,
)


def apply_concurrently(channel, messages):
    def apply_message(channel_id, message):
        apply_channel_updates(db.session.get(Channel, channel_id), [message])

    run_concurrently(*(partial(apply_message, channel.id, message) for message in messages))


def test_concurrent_duplicates_store_one_unread_message(whatsapp):
    apply_concurrently(whatsapp, [build_inbound_message("¿Tienen talla M?")] * 3)

    assert (count_rows(Message), fetch_all(Conversation)[0].unread) == (1, 1)


def test_concurrent_first_messages_create_one_contact_and_conversation(whatsapp):
    photo = updates.InboundMedia(kind=MediaKind.IMAGE, reference="media-1")

    apply_concurrently(whatsapp, [build_inbound_message(media=(photo,)) for _ in range(4)])

    assert (count_rows(Contact), [row.unread for row in fetch_all(Conversation)]) == (1, [4])


def test_late_message_sorts_by_its_provider_timestamp(api, whatsapp):
    receive_message(whatsapp, "Segundo", sent_at=get_now() - timedelta(minutes=175))
    late = receive_message(whatsapp, "Primero", sent_at=get_now() - timedelta(minutes=180))

    items = api.get("/messages", query={"conversationId": late.conversation_id}).json["items"]

    assert [item["body"] for item in items] == ["Segundo", "Primero"]


def test_late_message_keeps_the_last_message_time_and_the_window(whatsapp):
    latest = receive_message(whatsapp, sent_at=get_now() - timedelta(minutes=175))

    conversation = receive_message(whatsapp, sent_at=get_now() - timedelta(hours=3)).conversation

    assert conversation.last_message_at == conversation.last_inbound_at == latest.created_at


def test_late_message_counts_as_unread(api, conversation, whatsapp):
    api.post(f"/conversations/{conversation.id}/read")

    receive_message(whatsapp, sent_at=get_now() - timedelta(hours=3))

    assert conversation.unread == 1


def test_answer_stamped_in_the_same_second_follows_the_reply(conversation, whatsapp):
    reply = queue_message(conversation)

    answer = receive_message(whatsapp, sent_at=reply.created_at.replace(microsecond=0))

    assert conversation.last_message_id == answer.id


def test_message_reopens_a_closed_conversation(conversation, whatsapp):
    conversation.status = ConversationStatus.CLOSED

    receive_message(whatsapp)

    assert conversation.status is ConversationStatus.OPEN


def test_message_attaches_to_the_contact_with_that_phone(workspace, whatsapp):
    contact = create_contact(workspace, "Anita", phone=ANA.phone)

    assert receive_message(whatsapp).conversation.contact is contact


def test_phone_known_on_another_channel_creates_no_second_contact(workspace, conversation):
    conversation.contact.phone = "+573005550199"

    identity = resolve_identity(workspace.id, ChannelKind.PHONE, ANA)

    assert identity.contact_id == conversation.contact_id


def test_provider_name_does_not_replace_the_saved_name(workspace, whatsapp):
    contact = create_contact(workspace, "Anita", phone=ANA.phone)

    receive_message(whatsapp)

    assert contact.name == "Anita"


def test_user_id_joins_the_chat_that_was_started_by_phone(api, whatsapp):
    chat = api.post("/conversations", {"channelId": whatsapp.id, "phone": "300 555 0101"}).json

    message = receive_message(
        whatsapp, customer=updates.Customer(external_id="CO.8841", phone=ANA.phone)
    )

    assert str(message.conversation_id) == chat["id"]


def test_hidden_numbers_become_separate_contacts(whatsapp):
    for user_id in ("CO.1000000001", "CO.1000000002"):
        receive_message(whatsapp, customer=updates.Customer(external_id=user_id, name="Cliente"))

    assert [contact.phone for contact in fetch_all(Contact)] == [None, None]


def test_changed_number_keeps_the_conversation(conversation, whatsapp):
    customer = updates.Customer(external_id="CO.9", phone="+573005550199")
    change = updates.IdentityUpdate(previous_external_id=ANA.external_id, customer=customer)

    apply_channel_updates(whatsapp, [change])

    assert receive_message(whatsapp, customer=customer).conversation is conversation


def test_nul_character_is_removed_from_a_message(whatsapp):
    apply_channel_updates(whatsapp, [build_inbound_message("Ho\x00la")])

    assert fetch_all(Message)[0].body == "Hola"


def test_echo_from_another_app_is_stored_as_sent(conversation, whatsapp):
    echo = receive_message(whatsapp, "Ya te lo aparto", is_echo=True)

    assert (echo.direction, echo.send_state) == (Direction.OUT, SendState.SENT)


def test_echo_that_precedes_the_send_response_adds_no_message(workspace):
    instagram = create_channel(workspace, ChannelKind.INSTAGRAM)
    reply = queue_message(receive_message(instagram).conversation, "Con gusto")
    reply.send_started_at = get_now()

    receive_message(instagram, "Con gusto", is_echo=True, external_id="mid.1")

    assert (count_rows(Message), reply.external_id) == (2, "mid.1")


def test_echo_of_an_earlier_send_does_not_match_a_later_one_with_the_same_body(workspace):
    instagram = create_channel(workspace, ChannelKind.INSTAGRAM)
    conversation = receive_message(instagram).conversation
    earlier, later = queue_message(conversation, "Listo"), queue_message(conversation, "Listo")
    earlier.external_id, earlier.send_started_at = "mid.1", get_now()
    later.send_started_at = get_now()

    receive_message(instagram, "Listo", is_echo=True, external_id="mid.1")

    assert (count_rows(Message), later.external_id) == (3, None)


def test_older_edit_does_not_replace_a_newer_one(whatsapp):
    message = receive_message(whatsapp, external_id="wamid.A1")
    edits = [
        updates.EditUpdate(external_id="wamid.A1", body=body, edited_at=get_now() - timedelta(days))
        for body, days in (("Nuevo", 0), ("Viejo", 1))
    ]

    apply_channel_updates(whatsapp, edits)

    assert message.body == "Nuevo"


def test_deletion_erases_the_content(whatsapp):
    photo = updates.InboundMedia(kind=MediaKind.IMAGE, content=b"image")
    message = receive_message(whatsapp, "Secreto", external_id="wamid.A1", media=(photo,))

    apply_channel_updates(whatsapp, [updates.DeletionUpdate(external_id="wamid.A1")])

    assert (message.body, message.attachments) == ("", [])
