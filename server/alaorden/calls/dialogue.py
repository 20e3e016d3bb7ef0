"""Decides what the voice says on each turn of a call, and records it in the call's log."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from alaorden.accounts.models import Workspace
from alaorden.assistant.business_data import load_business_index
from alaorden.assistant.configuration import get_assistant_config
from alaorden.assistant.engine.state import DialogueState
from alaorden.assistant.engine.types import BookAppointment, HandoffReason, MoveAppointment, Reply
from alaorden.assistant.replying import answer_caller
from alaorden.attachments.files import open_stored_file
from alaorden.calls import prompts
from alaorden.calls.keypad import PERSON_KEY, Menu, build_menu
from alaorden.calls.models import CallLog, CallOutcome, Speaker, TranscriptLine
from alaorden.calls.settings import choose_voice, get_call_settings
from alaorden.calls.speech.pcm import decode_pcm
from alaorden.clock import get_now
from alaorden.company.queries import list_branches
from alaorden.database import db
from alaorden.realtime.events import publish_change

REGISTRATION_LIFETIME = timedelta(minutes=1)
MAX_SILENCE_COUNT = 2


@dataclass(frozen=True)
class Opening:
    """What every caller hears in full: the owner's recording, if any, and then `text`."""

    voice: str
    recording: bytes
    text: str


@dataclass(frozen=True)
class Turn:
    text: str
    ends_call: bool = False


class CallDialogue:
    """Each public method runs in a transaction of its own, one at a time."""

    def __init__(self, call_id: UUID) -> None:
        self.call_id = call_id
        self.understands_speech = False
        self._state = DialogueState(has_greeted=True)
        self._silence_count = 0

    def answer_call(self) -> Opening | None:
        """Return None unless the dialplan has just registered the call and it is unanswered."""
        call = db.session.get(CallLog, self.call_id, with_for_update={"key_share": True})
        if call is None or call.answered_at or get_now() - call.created_at > REGISTRATION_LIFETIME:
            return None
        call.answered_at = get_now()
        settings = get_call_settings(call.workspace_id)
        text = prompts.build_disclosure(db.session.get_one(Workspace, call.workspace_id).name)
        recording = b""
        if settings.greeting_attachment:
            with open_stored_file(settings.greeting_attachment.storage_id) as file:
                recording = decode_pcm(file)
        else:
            text = f"{settings.greeting or prompts.DEFAULT_GREETING}\n{text}"
        _append_line(call, Speaker.ASSISTANT, text)
        return Opening(choose_voice(settings), recording, text)

    def preload_business(self) -> None:
        """Fill the engine's caches, so that the first answer is as quick as the others."""
        load_business_index(get_assistant_config(self._get_call().workspace_id))

    def offer_help(self) -> Turn:
        call = self._get_call()
        return _record_turn(call, self._build_prompt(call))

    def switch_to_keypad(self) -> Turn:
        self.understands_speech = False
        call = self._get_call()
        return _record_turn(call, f"{prompts.SPEECH_UNAVAILABLE} {self._build_prompt(call)}")

    def handle_speech(self, text: str) -> Turn:
        self._silence_count = 0
        call = self._get_call()
        _append_line(call, Speaker.CALLER, text)
        reply = self._ask_assistant(call, text)
        return (
            _request_transfer(call, reply)
            if reply.handoff_reason
            else _record_turn(call, reply.text)
        )

    def handle_key(self, key: str) -> Turn:
        self._silence_count = 0
        call = self._get_call()
        if key == PERSON_KEY:
            _append_line(call, Speaker.CALLER, f"Tecla {key}: Hablar con una persona")
            return _request_transfer(call)
        option = self._build_menu(call).find_option(key)
        if option is None:
            return _record_turn(
                call, f"{prompts.UNKNOWN_KEY} {self._build_menu(call).describe_options()}"
            )
        _append_line(call, Speaker.CALLER, f"Tecla {key}: {option.label}")
        reply = self._ask_assistant(call, option.utterance)
        if reply.handoff_reason:
            return _request_transfer(call, reply)
        menu = self._build_menu(call)
        return _record_turn(call, f"{menu.question or reply.text} {menu.describe_options()}")

    def handle_silence(self) -> Turn:
        self._silence_count += 1
        call = self._get_call()
        if self._silence_count >= MAX_SILENCE_COUNT:
            return _record_turn(call, prompts.GOODBYE, ends_call=True)
        return _record_turn(call, f"{prompts.SILENCE} {self._build_prompt(call)}")

    def end_call(self, has_failed: bool) -> None:
        """After a failure of ours, the dialplan transfers the caller."""
        call = db.session.get(CallLog, self.call_id)
        if call is None:  # The caller's contact was erased during the call.
            return
        call.ended_at = get_now()
        if has_failed:
            call.needs_person, call.outcome = True, CallOutcome.MISSED
        _record_progress(call)

    def _get_call(self) -> CallLog:
        return db.session.get_one(CallLog, self.call_id)

    def _ask_assistant(self, call: CallLog, text: str) -> Reply:
        workspace = db.session.get_one(Workspace, call.workspace_id)
        reply = answer_caller(workspace, call.contact, text, self._state)
        self._state = reply.state
        if any(isinstance(action, BookAppointment | MoveAppointment) for action in reply.actions):
            call.outcome = CallOutcome.APPOINTMENT
        elif call.outcome is CallOutcome.MISSED and _is_complete_answer(reply):
            call.outcome = CallOutcome.RESOLVED
        return reply

    def _build_menu(self, call: CallLog) -> Menu:
        config = get_assistant_config(call.workspace_id)
        return build_menu(
            self._state.booking,
            [branch.name for branch in list_branches(call.workspace_id)],
            get_now().astimezone(ZoneInfo(config.workspace.timezone)).date(),
            can_book=config.booking_enabled and call.contact_id is not None,
        )

    def _build_prompt(self, call: CallLog) -> str:
        if self.understands_speech:
            return prompts.SPEECH_PROMPT
        return self._build_menu(call).describe_options()


def _is_complete_answer(reply: Reply) -> bool:
    """A greeting, or a booking or order that still awaits confirmation, resolves nothing."""
    is_pending = reply.state.booking is not None or reply.state.order is not None
    return bool(reply.sources or reply.actions) and not is_pending


def _request_transfer(call: CallLog, reply: Reply | None = None) -> Turn:
    """The call counts as missed until the dialplan has transferred it."""
    call.needs_person, call.outcome = True, CallOutcome.MISSED
    if get_call_settings(call.workspace_id).transfer_number:
        text = prompts.TRANSFER
    else:
        text = prompts.CALL_BACK if call.from_number else prompts.CALL_LATER
    if reply and (reply.sources or reply.handoff_reason is HandoffReason.URGENT):
        text = f"{reply.text} {text}"
    return _record_turn(call, text, ends_call=True)


def _record_turn(call: CallLog, text: str, *, ends_call: bool = False) -> Turn:
    _append_line(call, Speaker.ASSISTANT, text)
    return Turn(text, ends_call)


def _append_line(call: CallLog, speaker: Speaker, text: str) -> None:
    _record_progress(call)
    line = TranscriptLine(speaker=speaker, text=text, offset_sec=call.duration_sec)
    call.transcript = [*call.transcript, line]


def _record_progress(call: CallLog) -> None:
    call.duration_sec = round((get_now() - call.created_at).total_seconds())
    publish_change(call.workspace_id, "calls", call.id)
