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
    # A fault alone is an ordinary enquiry for a repair shop or a clinic.
    if "fault" in facts and ("past_purchase" in facts or not any(map(is_request, clauses))):
        return HandoffReason.COMPLAINT
    asks_something = cues & (REQUEST_CUES - {"stock"}) or any(c.has_question_mark for c in clauses)
    # What "they" did, told without a question, is a report: "atendieron a otro".
    tells_past_event = any(w.text.endswith(("aron", "eron")) for c in clauses for w in c.words)
    if tells_past_event and not any(map(is_request, clauses)) and "thanks" not in cues:
        return HandoffReason.COMPLAINT
    if "own_case" in facts or (
        "past_purchase" in facts and not asks_something and "thanks" not in cues
    ):
        return HandoffReason.LOW_CONFIDENCE
    return None
