"""Groups the clauses of a message into questions, each with the statements around it."""

from dataclasses import dataclass
from datetime import date

from alaorden.assistant.engine.language.clauses import Clause, join_clauses
from alaorden.assistant.engine.language.terms import Term

ANSWER_TYPE_CUES = frozenset(
    {
        "price",
        "duration",
        "clock_time",
        "when",
        "count",
        "contact_number",
        "person",
        "frequency",
        "origin",
    }
)
REQUEST_CUES = ANSWER_TYPE_CUES | {
    *("stock", "order", "details", "catalog", "hours", "address", "question"),
    *("book", "move_appointment", "cancel_appointment", "own_appointment", "identity"),
}


@dataclass(frozen=True)
class Question:
    """An answer must account for the terms of `clause`; those of `context` only support it."""

    clause: Clause
    context: tuple[Clause, ...] = ()

    @property
    def cues(self) -> frozenset[str]:
        return self.clause.cues

    @property
    def subject_terms(self) -> list[Term]:
        return [term for term in self.clause.terms if not term.is_generic]

    @property
    def is_need_statement(self) -> bool:
        """Return whether the clause says what the customer wants and asks nothing."""
        return self.cues & REQUEST_CUES == {"order"} and not self.clause.has_question_mark

    @property
    def is_tag_question(self) -> bool:
        """Return whether the clause, like "¿se puede?", needs no answer of its own."""
        has_topic = any(term.concepts or not term.is_generic for term in self.clause.terms)
        return not has_topic and not self.cues & (REQUEST_CUES - {"question", "stock"})

    @property
    def context_terms(self) -> list[Term]:
        return [term for clause in self.context for term in clause.terms]


def group_questions(clauses: list[Clause], today: date) -> list[Question]:
    merged: list[Clause] = []
    for clause in clauses:
        if not clause.words:
            continue
        if merged and _continues_clause(merged[-1], clause):
            merged[-1] = join_clauses([merged[-1], clause], today)
        else:
            merged.append(clause)
    requests: list[Clause] = []
    for clause in merged:
        if is_request(clause) or (requests and _is_elliptical_question(clause)):
            requests.append(clause)
    statements = tuple(clause for clause in merged if clause not in requests and clause.terms)
    if not requests:
        return [Question(join_clauses(list(statements), today))] if statements else []
    return [Question(clause, statements) for clause in requests]


def is_request(clause: Clause) -> bool:
    if "scenario" in clause.cues:
        return False
    if "explanation" in clause.cues and not clause.cues & ANSWER_TYPE_CUES:
        return clause.has_question_mark or "question" in clause.cues
    return clause.has_question_mark or bool(clause.cues & REQUEST_CUES)


def _continues_clause(previous: Clause, clause: Clause) -> bool:
    """Return whether `clause` is a noun phrase that completes or extends `previous`."""
    if (
        clause.cues & (REQUEST_CUES | {"explanation", "scenario", "clause_start"})
        or not clause.terms
    ):
        return False
    is_noun_phrase = "noun_phrase" in clause.cues and not clause.has_verb
    is_new_question = clause.has_question_mark and previous.has_question_mark
    is_remark = (
        not is_request(previous)
        and "continuation" in clause.cues
        and "noun_phrase" not in previous.cues
    )
    return (
        is_noun_phrase and not (is_new_question or is_remark) and "explanation" not in previous.cues
    )


def _is_elliptical_question(clause: Clause) -> bool:
    """Match "y el domicilio" after a question."""
    is_noun_phrase = clause.cues >= {"continuation", "noun_phrase"} and not clause.has_verb
    return is_noun_phrase and bool(clause.terms) and "explanation" not in clause.cues
