from datetime import time, timedelta
from functools import partial

import pytest

from alaorden.assistant.configuration import update_assistant_config
from alaorden.assistant.faqs import create_faq
from alaorden.assistant.models import AssistantProduct
from alaorden.assistant.products import update_product
from alaorden.assistant.replying import Responder
from alaorden.channels.models import Channel
from alaorden.channels.types import ChannelKind, MediaKind, MessageKind
from alaorden.channels.updates import InboundMedia
from alaorden.conversations.inbound import store_inbound_message
from alaorden.conversations.lifecycle import update_conversation
from alaorden.conversations.models import Author, Conversation, ConversationStatus, Message
from alaorden.database import db
from tests.support.database import fetch_all, run_concurrently
from tests.support.factories import (
    build_customer,
    build_inbound_message,
    create_channel,
    queue_message,
    receive_message,
)
from tests.support.jobs import run_jobs

PRICE_QUESTION = "¿a cómo el pandebono?"


@pytest.fixture
def during_generation(monkeypatch):
    """Run a function, in a transaction of its own, while the first reply is being generated."""
    draft_chat_reply = Responder.draft_chat_reply

    def register(function):
        pending_functions = [function]

        def draft_slowly(*arguments):
            reply = draft_chat_reply(*arguments)
            if pending_functions:
                run_concurrently(pending_functions.pop())
            return reply

        monkeypatch.setattr(Responder, "draft_chat_reply", draft_slowly)

    return register


def store_message(channel_id, body, **fields):
    store_inbound_message(
        db.session.get(Channel, channel_id), build_inbound_message(body, **fields)
    )


def test_price_question_is_answered_by_the_ai(chat):
    chat(PRICE_QUESTION)

    [reply] = fetch_all(Message, Message.author == Author.AI)
    assert "$2.800" in reply.body


def test_follow_up_uses_the_previous_turn(chat, sends):
    chat("precio del combo personal", "¿y el de pareja?")

    assert "$23.000" in sends.bodies[-1]


def test_price_change_applies_to_the_next_message(chat, sends):
    chat(PRICE_QUESTION)
    [product] = fetch_all(AssistantProduct, AssistantProduct.name == "Pandebono")
    update_product(product, {"price_cop": 3200})

    chat(PRICE_QUESTION)

    assert "$3.200" in sends.bodies[-1]


def test_address_change_applies_to_the_next_message(chat, sends, branch):
    chat("¿dónde quedan?")
    branch.address = "Carrera 7 # 1-11"

    chat("¿dónde quedan?")

    assert "Carrera 7 # 1-11" in sends.bodies[-1]


def test_duplicate_deliveries_get_one_reply(assistant, whatsapp, sends):
    deliver = partial(store_message, whatsapp.id, "¿Tienen talla M?", external_id="wamid.A1")

    run_concurrently(deliver, deliver)
    run_jobs()
    run_concurrently(deliver)
    run_jobs()

    assert sends.bodies == ["Tenemos delantales en talla S, M y L."]


def test_echo_does_not_trigger_a_reply(assistant, workspace, sends):
    instagram = create_channel(workspace, ChannelKind.INSTAGRAM)

    receive_message(instagram, "Ya te lo aparto", is_echo=True)
    run_jobs()

    assert sends.bodies == []


def test_burst_gets_one_reply_based_on_every_message(assistant, whatsapp, sends):
    for text in ("Buenas", "¿a cómo el combo?", "el de dos personas"):
        receive_message(whatsapp, text)

    run_jobs()

    [body] = sends.bodies
    assert "$23.000" in body
    assert "$12.500" not in body


def test_reply_is_discarded_when_messages_arrive_during_generation(
    chat, whatsapp, sends, during_generation
):
    channel_id = whatsapp.id
    later_texts = ("¿a cómo el combo?", "el de dos personas")
    during_generation(lambda: [store_message(channel_id, text) for text in later_texts])

    chat("Buenas")

    [body] = sends.bodies
    assert "$23.000" in body


def test_reply_waits_for_the_configured_delay(chat, sends, clock, override_config):
    override_config(assistant_reply_delay_seconds=30)
    chat(PRICE_QUESTION)
    bodies_before_delay = sends.bodies

    clock.shift(timedelta(seconds=31))
    run_jobs()

    assert (len(bodies_before_delay), len(sends.bodies)) == (0, 1)


def test_no_reply_with_ai_off(chat, sends):
    update_conversation(chat("Hola"), ai_enabled=False)

    chat(PRICE_QUESTION)

    assert len(sends.bodies) == 1


@pytest.mark.parametrize(("minutes", "expected_count"), [(9, 0), (11, 1)])
def test_agent_reply_pauses_the_ai_for_ten_minutes(chat, sends, clock, minutes, expected_count):
    queue_message(chat("Hola"))
    clock.shift(timedelta(minutes=minutes))

    chat(PRICE_QUESTION)

    assert sum("$2.800" in body for body in sends.bodies) == expected_count


def test_agent_reply_during_generation_discards_the_reply(chat, sends, during_generation):
    during_generation(lambda: queue_message(fetch_all(Conversation)[0], "Ya te cuento"))

    chat(PRICE_QUESTION)

    assert sends.bodies == ["Ya te cuento"]


def test_turning_ai_off_during_generation_discards_the_reply(chat, sends, during_generation):
    during_generation(lambda: update_conversation(fetch_all(Conversation)[0], ai_enabled=False))

    chat(PRICE_QUESTION)

    assert sends.bodies == []


@pytest.mark.parametrize(
    ("start", "end", "expected_count"), [(10, 11, 1), (11, 18, 0), (22, 11, 1), (18, 8, 0)]
)
def test_replies_only_within_the_active_window(chat, assistant, sends, start, end, expected_count):
    window = {"start": time(start), "end": time(end)}
    update_assistant_config(assistant, {"active_always": False, "active_window": window})

    chat(PRICE_QUESTION)

    assert len(sends.bodies) == expected_count


@pytest.mark.parametrize(("hours_later", "expected_count"), [(0, 0), (9, 1)])
def test_without_a_window_replies_only_while_closed(
    chat, assistant, sends, clock, hours_later, expected_count
):
    update_assistant_config(assistant, {"active_always": False})
    clock.shift(timedelta(hours=hours_later))

    chat(PRICE_QUESTION)

    assert len(sends.bodies) == expected_count


def test_opt_out_request_gets_no_ai_reply(chat):
    chat("BAJA")

    assert fetch_all(Message, Message.author == Author.AI) == []


def test_sticker_gets_no_reply(chat, sends):
    sticker = InboundMedia(kind=MediaKind.STICKER, content=b"sticker", mime_type="image/webp")

    conversation = chat("", kind=MessageKind.MEDIA, media=(sticker,))

    assert (sends.bodies, conversation.ai_enabled) == ([], True)


def test_voice_note_is_answered_once_transcribed(chat, sends, clock, override_config):
    override_config(vosk_url="ws://127.0.0.1:1")
    voice_note = InboundMedia(kind=MediaKind.VOICE, content=b"audio", mime_type="audio/ogg")
    chat("", kind=MessageKind.MEDIA, media=(voice_note,))

    fetch_all(Message)[0].attachments[0].transcript = "a cómo el pandebono"
    clock.shift(timedelta(seconds=5))
    run_jobs()

    assert "$2.800" in sends.bodies[0]


def test_long_reply_is_split_at_the_channel_limit(assistant, workspace, sends):
    answer = "La garantía también cubre daños. " * 30
    create_faq(workspace.id, "¿Tienen garantía?", answer)
    instagram = create_channel(workspace, ChannelKind.INSTAGRAM)

    receive_message(instagram, "¿tienen garantía?")
    run_jobs()

    assert " ".join(sends.bodies) == answer.strip()
    assert max(len(body.encode()) for body in sends.bodies) <= 1000


def test_reopened_conversation_gets_the_ai_back(chat):
    conversation = chat("quiero un asesor")
    update_conversation(conversation, status=ConversationStatus.CLOSED)

    chat(PRICE_QUESTION)

    assert conversation.ai_enabled


def test_disabling_the_assistant_turns_ai_off_in_every_conversation(chat, assistant):
    conversation = chat("Hola")

    update_assistant_config(assistant, {"enabled": False})

    assert not conversation.ai_enabled


def test_enabling_the_assistant_skips_conversations_that_an_agent_has(api, whatsapp, agent):
    taken = receive_message(whatsapp).conversation
    unassigned = receive_message(whatsapp, customer=build_customer()).conversation
    update_conversation(taken, assignee_id=agent.id)

    api.patch("/assistant", {"enabled": True})

    assert (taken.ai_enabled, unassigned.ai_enabled) == (False, True)
