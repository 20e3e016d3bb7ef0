"""Messages that go to a person whatever the business's data says."""

from alaorden.assistant.engine.language.clauses import Clause
from alaorden.assistant.engine.language.questions import REQUEST_CUES, is_request
from alaorden.assistant.engine.types import HandoffReason


def detect_escalation(clauses: list[Clause]) -> HandoffReason | None:
    cues = {cue for clause in clauses for cue in clause.cues}
    # "Si llega dañado, ¿lo cambian?" asks about a policy and reports nothing.
    facts = {cue for clause in clauses if "hypothesis" not in clause.cues for cue in clause.cues}
    if "human_request" in cues:
        return HandoffReason.HUMAN_REQUESTED
    if "emergency" in facts:
        return HandoffReason.URGENT
    if "anger" in cues or "grievance" in facts:
        return HandoffReason.COMPLAINT
    has_request = any(map(is_request, clauses))
    # A fault alone is an ordinary enquiry for a repair shop or a clinic.
    if "fault" in facts and ("past_purchase" in facts or not has_request):
        return HandoffReason.COMPLAINT
    if "own_case" in facts or _is_report(clauses, facts):
        return HandoffReason.LOW_CONFIDENCE
    return None


def _is_report(clauses: list[Clause], facts: set[str]) -> bool:
    """Match a past event told without a question or thanks: "atendieron a otro"."""
    if "thanks" in facts or any(clause.has_question_mark for clause in clauses):
        return False
    if "past_purchase" in facts:
        return all(clause.cues.isdisjoint(REQUEST_CUES - {"stock"}) for clause in clauses)
    has_past_tense = any(w.text.endswith(("aron", "eron")) for c in clauses for w in c.words)
    return has_past_tense and not any(map(is_request, clauses))
