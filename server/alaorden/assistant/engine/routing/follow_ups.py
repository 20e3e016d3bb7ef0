"""Completes a follow-up such as "¿y el grande?" with what the previous question asked."""

from alaorden.assistant.engine.language.questions import ANSWER_TYPE_CUES, Question
from alaorden.assistant.engine.skills.booking import BOOKING_CUES
from alaorden.assistant.engine.skills.branches import BRANCH_CUES, find_named_branches
from alaorden.assistant.engine.skills.products import PRODUCT_CUES
from alaorden.assistant.engine.turn import Turn

_SKILL_CUES = PRODUCT_CUES | ANSWER_TYPE_CUES | BRANCH_CUES | BOOKING_CUES
_POLICY_CUES = frozenset({"permission", "obligation", "how"})


def get_inherited_cues(turn: Turn, question: Question) -> frozenset[str]:
    state = turn.state
    if _has_own_intent(turn, question):
        return frozenset()
    if state.topic == "branch":
        return _get_branch_cues(turn, question)
    if state.is_choosing_product:
        return frozenset(state.cues)
    # "¿Y si es camioneta?" repeats a product question for another case.
    has_action = any(term.word.is_verb_form for term in question.subject_terms)
    is_variation = state.topic == "product" and "hypothesis" in question.cues and not has_action
    if "question" in question.cues and question.subject_terms and not is_variation:
        return frozenset()
    is_elliptical = not question.cues.isdisjoint({"continuation", "noun_phrase"})
    return frozenset(state.cues) - {"take_it", "addition"} if is_elliptical else frozenset()


def _has_own_intent(turn: Turn, question: Question) -> bool:
    if question.cues & (_SKILL_CUES | _POLICY_CUES):
        return True
    subjects = question.subject_terms
    is_new_quantity = bool(subjects) and all(term.word.number for term in subjects)
    return question.clause.has_verb and not (turn.state.is_choosing_product or is_new_quantity)


def _get_branch_cues(turn: Turn, question: Question) -> frozenset[str]:
    if question.clause.time_reference.days or "holiday_mention" in question.cues:
        return frozenset({"hours"})
    if "other_one" in question.cues or find_named_branches(turn, question.clause.terms):
        return frozenset(turn.state.cues)
    return frozenset()
