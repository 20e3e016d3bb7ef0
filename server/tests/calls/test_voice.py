"""Whole calls over a real AudioSocket connection."""

from datetime import timedelta
from uuid import uuid4

import pytest

from alaorden.appointments.models import Appointment
from alaorden.calls import prompts
from alaorden.calls.dialplan import register_call
from alaorden.calls.models import CallLog, CallOutcome
from alaorden.calls.settings import update_settings
from alaorden.calls.speech.pcm import BYTES_PER_SECOND, encode_wav
from alaorden.calls.voice import session
from alaorden.clock import get_now
from alaorden.company.branches import create_branch
from alaorden.database import db
from dev.providers.voice.caller import DEMO_PHONE_NUMBER
from tests.support.factories import create_attachment
from tests.support.servers import allocate_port, wait_until

OPENING_LINE_COUNT = 2


@pytest.fixture(autouse=True)
def lengthen_silence_timeout(monkeypatch):
    monkeypatch.setattr(session, "SILENCE_TIMEOUT_SECONDS", 60)


def load_call(caller):
    db.session.commit()
    return db.session.get(CallLog, caller.call_id)


def list_lines(caller):
    return [line["text"] for line in load_call(caller).transcript]


def wait_for_prompt(caller):
    wait_until(lambda: len(list_lines(caller)) >= OPENING_LINE_COUNT)
    return list_lines(caller)[-1]


def run_dialogue(caller, *inputs):
    """Press each one-character input and say each other one. Return the last reply."""
    wait_for_prompt(caller)
    for text in inputs:
        line_count = len(list_lines(caller))
        (caller.press_key if len(text) == 1 else caller.say_text)(text)
        wait_until(lambda count=line_count: len(list_lines(caller)) > count)
    return list_lines(caller)[-1]


def wait_for_end(caller):
    assert caller.ended.wait(20)
    wait_until(lambda: load_call(caller).ended_at)
    return load_call(caller)


def hang_up(caller):
    caller.hang_up()
    return wait_for_end(caller)


def test_opening_names_the_business_and_discloses_automation(place_call, spoken_sentences):
    wait_for_prompt(place_call())

    expected = "Soy el asistente automático de La Espiga, y esta llamada se transcribe."
    assert expected in spoken_sentences


def test_answered_question_is_resolved_and_spoken_in_pesos(
    recognizer, place_call, spoken_sentences
):
    caller = place_call()

    run_dialogue(caller, "a cómo el pandebono")

    wait_until(lambda: "dos mil ochocientos pesos" in " ".join(spoken_sentences))
    assert hang_up(caller).outcome is CallOutcome.RESOLVED


def test_spoken_booking_creates_an_appointment(recognizer, place_call):
    caller = place_call()

    run_dialogue(caller, "quiero una cita pasado mañana", "la primera", "sí")

    call = hang_up(caller)
    assert call.outcome is CallOutcome.APPOINTMENT
    assert db.session.query(Appointment).one().contact_id == call.contact_id


@pytest.mark.parametrize("text", ["quiero hablar con un asesor", "reparan lavadoras", "0"])
def test_request_low_confidence_and_key_zero_transfer_the_call(recognizer, place_call, text):
    caller = place_call()

    run_dialogue(caller, text)

    assert wait_for_end(caller).outcome is CallOutcome.TRANSFERRED
    assert caller.transfer_number == "+573105550001"


def test_unanswered_transfer_is_missed(place_call):
    caller = place_call()
    caller.dial_status = "NOANSWER"

    run_dialogue(caller, "0")

    assert wait_for_end(caller).outcome is CallOutcome.MISSED


def test_request_for_a_person_without_a_transfer_number_promises_a_call_back(owner, place_call):
    update_settings(owner, {"transfer_number": ""})
    caller = place_call()

    assert run_dialogue(caller, "0") == prompts.CALL_BACK
    assert wait_for_end(caller).outcome is CallOutcome.MISSED


def test_silent_caller_is_asked_once_more_and_the_call_is_missed(place_call, monkeypatch):
    monkeypatch.setattr(session, "SILENCE_TIMEOUT_SECONDS", 0.05)
    caller = place_call()

    call = wait_for_end(caller)

    *_, reminder, goodbye = list_lines(caller)
    assert (reminder.startswith(prompts.SILENCE), goodbye) == (True, prompts.GOODBYE)
    assert (call.outcome, caller.transfer_number) == (CallOutcome.MISSED, None)


def test_call_dropped_during_a_booking_is_missed_and_keeps_its_transcript(recognizer, place_call):
    caller = place_call()
    run_dialogue(caller, "quiero una cita")

    call = hang_up(caller)

    assert call.outcome is CallOutcome.MISSED
    assert [line["text"] for line in call.transcript if line["speaker"] == "caller"] == [
        "quiero una cita"
    ]


def test_voice_stops_when_the_caller_starts_to_speak(recognizer, place_call, monkeypatch):
    caller = place_call()
    wait_for_prompt(caller)
    ten_minutes = b"\2" * BYTES_PER_SECOND * 600
    monkeypatch.setattr(session, "synthesize_sentence", lambda *arguments: ten_minutes)
    run_dialogue(caller, "a cómo el pandebono")
    wait_until(lambda: b"\2" in caller.audio)

    caller.say_text("espere", is_complete=False)

    assert wait_until(lambda: caller.is_quiet_for(0.5))


@pytest.mark.parametrize(
    ("key", "expected"), [("1", "8:00 a. m."), ("2", "Calle 60"), ("9", "no existe")]
)
def test_keypad_answers_without_a_recogniser(place_call, key, expected):
    assert expected in run_dialogue(place_call(), key)


def test_keypad_books_an_appointment_on_a_later_day(place_call):
    caller = place_call()
    offer = run_dialogue(caller, "3")
    other_day_key = offer.partition("Otro día, tecla ")[2][0]

    run_dialogue(caller, other_day_key, "2", "1")

    assert hang_up(caller).outcome is CallOutcome.APPOINTMENT


def test_keypad_asks_for_the_branch_when_there_are_several(business, place_call):
    create_branch(business.id, "Usaquén", address="Carrera 7 # 119-14", hours=[])
    caller = place_call()

    assert "Usaquén, tecla 2." in run_dialogue(caller, "3")
    assert "hay estas horas" in run_dialogue(caller, "1")


def test_hidden_number_is_not_offered_an_appointment(place_call):
    assert "cita" not in wait_for_prompt(place_call(caller_number="anonymous"))


def test_unreachable_recogniser_falls_back_to_the_keypad(override_config, place_call):
    override_config(vosk_url=f"ws://127.0.0.1:{allocate_port()}")
    caller = place_call()

    assert wait_until(lambda: "Horario, tecla 1." in " ".join(list_lines(caller)))


def test_synthesiser_failure_transfers_the_call(place_call, monkeypatch):
    def fail_synthesis(*arguments):
        raise OSError("The speech server is down")

    monkeypatch.setattr(session, "synthesize_sentence", fail_synthesis)

    assert wait_for_end(place_call()).outcome is CallOutcome.TRANSFERRED


def test_recorded_greeting_plays_and_the_disclosure_still_follows(
    owner, place_call, spoken_sentences
):
    pcm = b"\3\3" * 1600
    recording = create_attachment(owner, encode_wav(pcm), "saludo.wav", is_voice_note=True)
    update_settings(owner, {"greeting_attachment_id": recording.id})
    caller = place_call()

    wait_until(lambda: pcm in caller.audio and spoken_sentences)

    assert spoken_sentences[0] == prompts.build_disclosure("La Espiga")


def test_unregistered_call_gets_no_audio(place_call):
    caller = place_call(call_id=uuid4())

    assert caller.ended.wait(20)
    assert caller.audio == b""


@pytest.mark.parametrize("column", ["answered_at", "created_at"])
def test_answered_or_expired_registration_gets_no_audio(business, place_call, column):
    call = register_call(DEMO_PHONE_NUMBER, "3005550101")
    setattr(call, column, get_now() - timedelta(minutes=5))

    caller = place_call(call_id=call.id)

    assert caller.ended.wait(20)
    assert caller.audio == b""
