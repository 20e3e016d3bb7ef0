"""Books, moves and cancels the customer's own appointments, always after a confirmation."""

from datetime import date, datetime, timedelta
from typing import Literal

from alaorden.assistant.engine.language.clauses import Clause
from alaorden.assistant.engine.language.dates import parse_time_reference
from alaorden.assistant.engine.language.questions import Question
from alaorden.assistant.engine.language.terms import Term
from alaorden.assistant.engine.language.words import Word
from alaorden.assistant.engine.phrasing import (
    format_day,
    format_time,
    format_time_with_article,
    join_items,
)
from alaorden.assistant.engine.skills.branches import find_named_branches, list_unexplained_terms
from alaorden.assistant.engine.skills.social import is_confirmation, is_refusal
from alaorden.assistant.engine.state import BookingDraft
from alaorden.assistant.engine.turn import NO_ANSWER, Answer, Turn
from alaorden.assistant.engine.types import (
    Action,
    BookAppointment,
    CancelAppointment,
    MoveAppointment,
    Scheduler,
    Source,
    SourceKind,
    UpcomingAppointment,
)

BOOKING_CUES = frozenset({"book", "move_appointment", "cancel_appointment", "own_appointment"})
SEARCH_DAY_COUNT = 14
OFFERED_SLOT_COUNT = 3
_BOOKING_CONCEPTS = frozenset({"appointment", "cancel", "reschedule", "exchange", "layaway"})
_SOURCES = (Source(SourceKind.CALENDAR, None, "Agenda"),)
_ORDINAL_INDEXES = {"first_option": 0, "second_option": 1, "last_option": -1}


def start_booking(turn: Turn, message: Clause, subject: str | None) -> Answer:
    if turn.scheduler is None:
        return NO_ANSWER
    dialogue = _BookingDialogue(turn, turn.scheduler)
    if "cancel_appointment" in message.cues:
        return dialogue.start_change("cancel", message)
    if "move_appointment" in message.cues:
        return dialogue.start_change("move", message)
    if "own_appointment" in message.cues:
        return dialogue.describe_appointments()
    return dialogue.advance_draft(BookingDraft(operation="book", subject=subject), message)


def continue_booking(turn: Turn, message: Clause) -> Answer | None:
    """Handle the customer's reply to a booking question; return None for any other message."""
    draft = turn.state.booking
    if draft is None or turn.scheduler is None:
        return None
    dialogue = _BookingDialogue(turn, turn.scheduler)
    repeats_cancellation = draft.operation == "cancel" and "cancel_it" in message.cues
    if is_refusal(message) and not (repeats_cancellation and "no" not in message.text.split()):
        turn.state.booking = None
        return Answer(turn.render("booking_discarded"))
    is_plain_yes = repeats_cancellation and not message.has_question_mark
    if draft.proposed_start and (is_confirmation(message) or is_plain_yes):
        return dialogue.confirm_draft(draft, draft.proposed_start)
    draft.proposed_start = None
    if message.cues & {"price", "address", "duration", "opening_or_closing", "cancel_appointment"}:
        return None
    if not _answers_booking_question(turn, message):
        return None
    if draft.operation != "book" and draft.appointment_id is None:
        return dialogue.start_change(draft.operation, message)
    return dialogue.advance_draft(draft, message)


def list_other_terms(turn: Turn, clause: Clause) -> list[Term]:
    """Return the specific terms that name neither the appointment, its time nor a branch."""
    terms = list_unexplained_terms(turn, Question(clause))
    return [term for term in terms if term.concepts.isdisjoint(_BOOKING_CONCEPTS)]


def _answers_booking_question(turn: Turn, message: Clause) -> bool:
    if any(term.word.number is None for term in list_other_terms(turn, message)):
        return False
    return bool(
        message.time_reference.word_indexes
        or message.cues & _ORDINAL_INDEXES.keys()
        or _find_bare_hour(message)
        or find_named_branches(turn, message.terms)
        or is_confirmation(message)
    )


def _find_bare_hour(message: Clause) -> Word | None:
    """Return the number in a reply such as "10" or "de 3"."""
    is_bare = len(message.terms) == 1 and message.terms[0].word.number is not None
    return message.terms[0].word if is_bare else None


class _BookingDialogue:
    def __init__(self, turn: Turn, scheduler: Scheduler) -> None:
        self._turn = turn
        self._scheduler = scheduler

    def describe_appointments(self) -> Answer:
        appointments = self._scheduler.list_upcoming_appointments()
        if not appointments:
            return NO_ANSWER
        return self._render_answer(
            "own_appointments", appointments=self._join_appointments(appointments)
        )

    def start_change(self, operation: Literal["move", "cancel"], message: Clause) -> Answer:
        appointments = self._scheduler.list_upcoming_appointments()
        if not appointments:
            return NO_ANSWER
        draft = self._turn.state.booking = BookingDraft(operation=operation)
        named = _select_appointments(appointments, message)
        if len(appointments) > 1 and len(named) != 1:
            options = self._join_appointments(appointments)
            return self._render_answer("choose_appointment", appointments=options)
        appointment = (named or appointments)[0]
        draft.appointment_id, draft.branch_id = appointment.id, appointment.branch_id
        if operation == "cancel":
            draft.proposed_start = appointment.start
            return self._render_answer(
                "confirm_cancellation", when=self._format_start(appointment.start)
            )
        new_days = [day for day in message.time_reference.days if day != appointment.start.date()]
        times = message.time_reference.times
        draft.times = [] if appointment.start.time() in times and not new_days else times
        draft.day = new_days[0] if new_days else appointment.start.date() if draft.times else None
        return self._offer_slots(draft, message.time_reference.hour_range)

    def advance_draft(self, draft: BookingDraft, message: Clause) -> Answer:
        turn, reference = self._turn, message.time_reference
        if reference.has_invalid_date or draft.operation == "cancel":
            return NO_ANSWER
        if not reference.word_indexes and (hour := _find_bare_hour(message)):
            reference = parse_time_reference([Word("tipo", "tipo"), hour], turn.today)
        turn.state.booking = draft
        draft.day = reference.days[0] if reference.days else draft.day
        draft.times = reference.times or ([] if reference.hour_range else draft.times)
        for cue, index in _ORDINAL_INDEXES.items():
            if cue in message.cues and index < len(draft.offered_starts) and draft.offered_starts:
                draft.times = [draft.offered_starts[index].time()]
        branches = turn.index.business.branches
        named = find_named_branches(turn, message.terms) or branches
        if "first_option" in message.cues and draft.branch_id is None:
            named = named[:1]
        if draft.operation == "book" and len(named) == 1:
            draft.branch_id = named[0].id
        if draft.operation == "book" and branches and draft.branch_id is None:
            names = join_items([branch.name for branch in branches], "o")
            return self._render_answer("choose_branch", branches=names)
        return self._offer_slots(draft, reference.hour_range)

    def confirm_draft(self, draft: BookingDraft, start: datetime) -> Answer:
        own_ids = {item.id for item in self._scheduler.list_upcoming_appointments()}
        if draft.operation != "book" and draft.appointment_id not in own_ids:
            return NO_ANSWER
        if draft.operation != "cancel" and start not in self._list_slots(draft, start.date()):
            return self._offer_slots(draft, None)
        action: Action
        if draft.appointment_id is None:
            action = BookAppointment(start, draft.branch_id, draft.subject)
        elif draft.operation == "move":
            action = MoveAppointment(draft.appointment_id, start)
        else:
            action = CancelAppointment(draft.appointment_id)
        self._turn.state.booking = None
        text = self._turn.render(f"{draft.operation}_done", when=self._describe_slot(draft, start))
        return Answer(text, _SOURCES, (action,))

    def _offer_slots(self, draft: BookingDraft, hour_range: tuple[int, int] | None) -> Answer:
        """Propose the requested time if it is free, or else offer the nearest free ones."""
        today = self._turn.today
        requested_day, draft.proposed_start = draft.day, None
        first_hour, last_hour = hour_range or (0, 24)
        for offset in range(SEARCH_DAY_COUNT):
            day = max(requested_day or today, today) + timedelta(days=offset)
            slots = [s for s in self._list_slots(draft, day) if first_hour <= s.hour < last_hour]
            if slots:
                break
        else:
            self._turn.state.booking = None
            return NO_ANSWER
        draft.day = day
        is_requested_day = requested_day in (None, day)
        exact = [slot for value in draft.times for slot in slots if slot.time() == value]
        if exact and is_requested_day:
            draft.proposed_start = exact[0]
            subject = f" para {draft.subject}" if draft.subject else ""
            when = self._describe_slot(draft, exact[0])
            return self._render_answer(f"confirm_{draft.operation}", when=when, subject=subject)
        is_unavailable = bool(draft.times) or not is_requested_day
        draft.offered_starts, draft.times = _select_slots(slots, draft), []
        return self._render_answer(
            "offer_other_slots" if is_unavailable else "offer_slots",
            day=format_day(day, today),
            times=join_items([format_time(slot.time()) for slot in draft.offered_starts], "o"),
        )

    def _list_slots(self, draft: BookingDraft, day: date) -> list[datetime]:
        return self._scheduler.list_free_slots(day, draft.branch_id, draft.appointment_id)

    def _format_start(self, start: datetime) -> str:
        day = format_day(start.date(), self._turn.today)
        return f"{day} a {format_time_with_article(start.time())}"

    def _describe_slot(self, draft: BookingDraft, start: datetime) -> str:
        branches = self._turn.index.business.branches
        names = [item.name for item in branches if item.id == draft.branch_id and len(branches) > 1]
        return " en ".join([self._format_start(start), *names])

    def _join_appointments(self, appointments: list[UpcomingAppointment]) -> str:
        return join_items([self._format_start(appointment.start) for appointment in appointments])

    def _render_answer(self, template_name: str, **values: str) -> Answer:
        return Answer(self._turn.render(template_name, **values), _SOURCES)


def _select_appointments(
    appointments: list[UpcomingAppointment], message: Clause
) -> list[UpcomingAppointment]:
    for cue, index in _ORDINAL_INDEXES.items():
        if cue in message.cues and index < len(appointments):
            return [appointments[index]]
    reference = message.time_reference
    on_day = [item for item in appointments if item.start.date() in reference.days]
    at_time = [item for item in on_day or appointments if item.start.time() in reference.times]
    return on_day if len(on_day) == 1 else at_time


def _select_slots(slots: list[datetime], draft: BookingDraft) -> list[datetime]:
    """Return the slots nearest to the requested time, or slots spread over the day."""
    if draft.times:
        target = datetime.combine(slots[0].date(), draft.times[0], slots[0].tzinfo)
        return sorted(sorted(slots, key=lambda slot: abs(slot - target))[:OFFERED_SLOT_COUNT])
    step = max(len(slots) // OFFERED_SLOT_COUNT, 1)
    return slots[::step][:OFFERED_SLOT_COUNT]
