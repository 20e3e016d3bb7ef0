"""Answers with an FAQ or a sentence of the free text, in the owner's own words."""

from alaorden.assistant.engine.language.clauses import Clause, create_clause
from alaorden.assistant.engine.language.questions import ANSWER_TYPE_CUES, Question, is_request
from alaorden.assistant.engine.retrieval.passage_scoring import PassageMatch
from alaorden.assistant.engine.turn import Answer, Turn

MAX_TOPIC_LENGTH = 300


def find_passages(turn: Turn, question: Question, cues: frozenset[str]) -> list[PassageMatch]:
    """Search with the previous topic as context."""
    state = turn.state
    if "other_one" in cues and state.topic == "product" and not question.subject_terms:
        return []
    clause, context = question.clause.add_cues(cues), question.context
    # "El doctor nunca llega a tiempo" is a grievance, whichever passage mentions the doctor.
    if "denial" in cues and not is_request(clause):
        return []
    if state.topic_text:
        context = (*context, _read_topic(turn))
    passages = turn.index.passages.find_answers(Question(clause, context))
    # A statement may be a remark or a report, so it needs a passage that fits every word.
    allows_misses = is_request(clause) and not _asks_for_product(turn, question)
    return [match for match in passages if allows_misses or not match.has_miss]


def find_previous_passage(turn: Turn, question: Question) -> list[PassageMatch]:
    """Answer a bare "¿y cuánto cobran?" with the previous passage, if that has the figure."""
    state, asked_types = turn.state, question.cues & ANSWER_TYPE_CUES
    if state.topic != "passage" or question.subject_terms or question.context or not asked_types:
        return []
    passages = turn.index.passages.find_answers(Question(_read_topic(turn)))
    return [match for match in passages[:1] if asked_types <= match.passage.answer_types]


def answer_passages(turn: Turn, question: Question, passages: list[PassageMatch]) -> Answer | None:
    if not passages:
        return None
    state = turn.state
    if question.subject_terms or not state.topic_text:
        own_text = " , ".join(clause.text for clause in (question.clause, *question.context))
        state.topic_text = own_text[:MAX_TOPIC_LENGTH]
    state.topic, state.is_choosing_product = "passage", False
    state.cues = sorted(question.cues & ANSWER_TYPE_CUES)
    text = "\n".join(match.passage.text for match in passages)
    return Answer(text, tuple(match.passage.source for match in passages))


def _read_topic(turn: Turn) -> Clause:
    words = turn.index.analyzer.read_customer_words(turn.state.topic_text)
    return create_clause(words, turn.today, has_question_mark=False)


def _asks_for_product(turn: Turn, question: Question) -> bool:
    """Match "¿tienen llantas para moto?", which a passage about something else must not answer."""
    names_product = any(map(turn.index.catalog.heads.has_documents, question.subject_terms[:1]))
    return "sale" in question.cues or (names_product and bool(question.cues & {"offer", "price"}))
