from datetime import timedelta
from unittest.mock import create_autospec

import pytest

from alaorden.assistant.automation import bot_runner
from alaorden.assistant.automation.jobs import hand_off_failed_burst
from alaorden.assistant.automation.rules import CHAT_REPLY_LIMIT
from alaorden.channels.types import MediaKind, MessageKind
from alaorden.channels.updates import InboundMedia
from alaorden.conversations.lifecycle import update_conversation
from alaorden.conversations.models import Message
from tests.support.database import fetch_all
from tests.support.factories import receive_message
from tests.support.jobs import run_jobs

PHOTO = InboundMedia(kind=MediaKind.IMAGE, content=b"photo", mime_type="image/jpeg")
VOICE_NOTE = InboundMedia(kind=MediaKind.VOICE, content=b"audio", mime_type="audio/ogg")


@pytest.fixture
def running_bot(monkeypatch, agent):
    runner = create_autospec(bot_runner.BotRunner, instance=True)
    runner.may_handle.return_value = runner.is_running.return_value = True
    runner.handle_burst.return_value = True
    runner.find_assignee_id.return_value = agent.id
    monkeypatch.setattr(bot_runner, "_bot_runner", runner)
    return runner


def list_notice_codes():
    notices = fetch_all(Message, Message.kind == MessageKind.NOTICE)
    return [message.details["notice"]["code"] for message in notices]


def test_keyword_assigns_the_owner_and_turns_ai_off(chat, owner):
    conversation = chat("Quiero un ASESÓR")

    assert (conversation.assignee_id, conversation.ai_enabled) == (owner.id, False)


def test_handoff_tells_the_customer(chat, sends):
    chat("asesor")

    assert sends.bodies == ["Con gusto. Ya te paso con una persona del equipo."]


def test_handoff_notice_names_the_assignee(chat, owner):
    chat("asesor")

    [notice] = fetch_all(Message, Message.kind == MessageKind.NOTICE)
    assert notice.details["notice"]["values"]["agent"] == owner.display_name


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("un asesor por favor", "handoff_keyword"),
        ("páseme con alguien", "handoff_human_requested"),
        ("el pan llegó duro, pésimo servicio", "handoff_complaint"),
        ("¿venden hornos industriales?", "handoff_low_confidence"),
    ],
)
def test_chat_shows_the_handoff_reason(chat, text, expected_code):
    chat(text)

    assert list_notice_codes() == [expected_code]


@pytest.mark.parametrize("media", [PHOTO, VOICE_NOTE])
def test_unreadable_media_is_handed_off(chat, media):
    chat("¿a cómo el pandebono así?", kind=MessageKind.MEDIA, media=(media,))

    assert list_notice_codes() == ["handoff_unreadable_media"]


def test_voice_note_is_handed_off_when_no_transcript_arrives(chat, clock, override_config):
    override_config(vosk_url="ws://127.0.0.1:1")
    chat("", kind=MessageKind.MEDIA, media=(VOICE_NOTE,))

    clock.shift(timedelta(minutes=2))
    run_jobs()

    assert list_notice_codes() == ["handoff_unreadable_media"]


def test_ai_stays_silent_after_a_handoff(chat, sends):
    chat("asesor", "¿a cómo el pandebono?")

    assert len(sends.bodies) == 1


def test_chat_replies_stop_at_the_limit(chat, sends):
    chat(*["hola"] * (CHAT_REPLY_LIMIT + 3))

    assert (len(sends.bodies), list_notice_codes()) == (CHAT_REPLY_LIMIT, ["handoff_reply_limit"])


def test_job_that_keeps_failing_hands_off(assistant, whatsapp):
    message = receive_message(whatsapp)

    hand_off_failed_burst(message.conversation_id, message.id)

    assert list_notice_codes() == ["handoff_low_confidence"]


def test_bot_answers_before_the_assistant(chat, sends, running_bot):
    chat("¿a cómo el pandebono?")

    assert sends.bodies == []


def test_keyword_goes_to_the_bots_assignee(chat, running_bot, agent):
    conversation = chat("asesor")

    assert (conversation.assignee_id, conversation.ai_enabled) == (agent.id, False)


def test_keyword_stops_a_running_bot_with_ai_off(chat, running_bot):
    conversation = chat("hola")
    update_conversation(conversation, ai_enabled=False)

    chat("asesor")

    running_bot.stop_run.assert_called_once()
