"""Recognises questions about hours and addresses."""

from alaorden.assistant.engine.language.questions import Question
from alaorden.assistant.engine.language.terms import Term
from alaorden.assistant.engine.retrieval.passage_scoring import PassageMatch
from alaorden.assistant.engine.skills.branches import (
    BRANCH_CUES,
    answer_branches,
    find_named_branches,
    list_unexplained_terms,
)
from alaorden.assistant.engine.turn import Answer, Turn

_EXPLICIT_CUES = frozenset({"opening_or_closing", "plain_address"})


def route_branches(
    turn: Turn, question: Question, cues: frozenset[str], passages: list[PassageMatch]
) -> Answer | None:
    if list_unexplained_terms(turn, question) or cues & {"price", "duration"}:
        return None
    if _implies_hours(turn, question, cues, has_passage=bool(passages)):
        cues |= {"hours"}
    # A sentence about holidays or visiting hours is more exact than the weekly schedule.
    has_own_topic = cues.isdisjoint(_EXPLICIT_CUES) and any(
        term.concepts and not term.is_generic for term in question.context_terms
    )
    # "¿Abren cajas fuertes?" has an object, so it is not about opening hours.
    has_own_topic |= any(
        term.has_flag("descriptor") or term.has_flag("container") for term in question.clause.terms
    )
    if cues.isdisjoint(BRANCH_CUES) or (passages and (has_own_topic or "holiday_mention" in cues)):
        return None
    return answer_branches(turn, question, cues)


def route_planned_visit(turn: Turn, question: Question, cues: frozenset[str]) -> Answer | None:
    """Answer an explicit hours or address question that also says what the visit is for."""
    terms = list_unexplained_terms(turn, question)
    is_explicit = bool(cues & _EXPLICIT_CUES) or cues >= {"hours", "clock_time"}
    if not is_explicit or "price" in cues or any(term.has_flag("strict") for term in terms):
        return None
    names_branch = bool(find_named_branches(turn, question.clause.terms))
    if terms and (names_branch or all(_is_reason_for_visit(turn, term) for term in terms)):
        return answer_branches(turn, question, cues)
    return None


def _implies_hours(turn: Turn, question: Question, cues: frozenset[str], has_passage: bool) -> bool:
    """Match "¿hasta qué hora hoy?" and "¿puedo ir el domingo?"."""
    topic, has_day = turn.state.topic, bool(question.clause.time_reference.days)
    if "clock_time" in cues:
        names_branch = bool(find_named_branches(turn, question.clause.terms))
        # "¿A qué hora sale la lancha?" has a subject of its own.
        if has_passage and question.subject_terms and not names_branch:
            return False
        return topic != "passage" or has_day or names_branch
    asks_presence = "visit" in cues or (
        "stock" in cues and "question" not in cues and topic != "product"
    )
    return (has_day or "holiday_mention" in cues) and asks_presence and not has_passage


def _is_reason_for_visit(turn: Turn, term: Term) -> bool:
    is_activity = term.word.is_verb_form and term.previous_text == "a"
    return term.is_purpose or is_activity or turn.index.catalog.names.has_documents(term)
