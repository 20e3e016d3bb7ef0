"""Decides whether a passage answers a question.

It does only if the terms that it satisfies (evidence) outweigh those that it leaves unaccounted
for (misses), and it contains the type of answer that was asked for.
"""

from dataclasses import dataclass

from alaorden.assistant.engine.language.questions import ANSWER_TYPE_CUES, Question
from alaorden.assistant.engine.language.terms import RELATED_STRENGTH, Term
from alaorden.assistant.engine.retrieval.query_terms import UNRELATED_PRODUCT_WEIGHT, QueryTerm
from alaorden.assistant.engine.types import Source, SourceKind

MIN_EVIDENCE = 0.7
MIN_EVIDENCE_PER_MISS = 1.6
ANSWER_TYPE_EVIDENCE = 0.2
# A figure or a name given for the wrong thing misleads more than a related policy does.
FIGURE_CUES = frozenset({"price", "count", "person"})
FIGURE_MISS_FACTOR = 1.5
TIMING_CUES = frozenset({"duration", "when"})
BACKGROUND_MISS_FACTOR = 0.35
MAX_CONTEXT_MISS_OF_RESTATEMENT = 0.5

TOPIC_COVERAGE_BONUS = 0.4
RELATED_COVERAGE_BONUS = 0.2
SAME_TYPE_BONUS = 0.2
OTHER_TYPE_PENALTY = 0.15
MISS_PENALTY = 0.3
MAX_PENALIZED_MISS = 3


@dataclass(frozen=True)
class Passage:
    """An FAQ or a sentence of the free text.

    `topic` has the weight and index keys of each specific term of the FAQ's question or of the
    sentence. `is_lead_time` marks the FAQ about how long the business usually takes.
    """

    index: int
    text: str
    source: Source
    topic: list[tuple[float, frozenset[str]]]
    question_cues: frozenset[str]
    answer_types: frozenset[str]
    names_product: bool
    is_lead_time: bool


@dataclass(frozen=True)
class PassageMatch:
    passage: Passage
    score: float
    is_accepted: bool
    is_same_question: bool
    has_miss: bool
    matched_places: frozenset[str]


def score_passage(passage: Passage, query: list[QueryTerm], question: Question) -> PassageMatch:
    hits = [item for item in query if passage.index in item.strengths]
    missed = [item for item in query if passage.index not in item.strengths]
    asked_types = question.cues & ANSWER_TYPE_CUES
    focus = None if asked_types else _find_focus(passage, hits)
    miss = sum(_weigh_miss(item, passage, focus) for item in missed)
    own_miss = sum(_weigh_miss(item, passage, focus) for item in missed if not item.is_context)
    coverage = _measure_topic_coverage(passage, hits)

    is_literal = all(
        i.strengths[passage.index] > RELATED_STRENGTH
        for i in hits
        if not (i.term.is_generic or i.is_context)
    )
    is_restatement = (
        coverage == 1
        and is_literal
        and not own_miss
        and miss <= MAX_CONTEXT_MISS_OF_RESTATEMENT
        and asked_types == passage.question_cues
    )
    asks_lead_time = bool(asked_types & TIMING_CUES) and "lasting" not in question.cues
    is_same_question = (passage.source.kind is SourceKind.FAQ and is_restatement) or (
        passage.is_lead_time and asks_lead_time and not own_miss
    )
    evidence = sum(item.weight * item.strengths[passage.index] for item in hits)
    evidence += ANSWER_TYPE_EVIDENCE if asked_types and not miss else 0
    miss *= FIGURE_MISS_FACTOR if asked_types & FIGURE_CUES else 1
    has_evidence = evidence >= max(MIN_EVIDENCE, miss * MIN_EVIDENCE_PER_MISS)
    is_accepted = (
        _has_answer_type(passage, asked_types)
        and not _is_price_of_other_item(question, hits, missed)
        and not _ignores_situation(hits, missed)
        and (is_same_question or (has_evidence and _has_anchor(hits, own_miss, asked_types)))
    )
    score = (
        sum(item.weight * item.strengths[passage.index] * item.rarity for item in hits)
        + coverage * (TOPIC_COVERAGE_BONUS if is_literal else RELATED_COVERAGE_BONUS)
        + SAME_TYPE_BONUS * len(asked_types & passage.question_cues)
        - OTHER_TYPE_PENALTY * len(passage.question_cues - asked_types)
        - MISS_PENALTY * min(miss, MAX_PENALIZED_MISS)
    )
    return PassageMatch(
        passage=passage,
        score=score,
        is_accepted=is_accepted,
        is_same_question=is_same_question and is_accepted,
        has_miss=miss > 0,
        matched_places=frozenset(item.term.lemma for item in hits if item.is_served_place),
    )


def _find_focus(passage: Passage, hits: list[QueryTerm]) -> Term | None:
    """Return the last distinctive noun of the question that `passage` has, or has a synonym of."""
    nouns = [
        item.term
        for item in hits
        if item.is_distinctive
        and item.strengths[passage.index] > RELATED_STRENGTH
        and not (item.is_context or item.term.word.is_verb_form)
    ]
    return nouns[-1] if nouns else None


def _weigh_miss(item: QueryTerm, passage: Passage, focus: Term | None) -> float:
    weight = item.weigh_miss(passage.names_product)
    has_own_passage = item.is_distinctive and item.strengths
    if focus is None or item.is_context or has_own_passage:
        return weight
    return weight * BACKGROUND_MISS_FACTOR if _is_background(item.term, focus) else weight


def _is_background(term: Term, focus: Term) -> bool:
    """Spanish puts what is asked last: "¿la puedo lavar con hidrolavadora?".

    A noun that `focus` qualifies is part of what is asked: "¿hacen renovación de licencia?".
    """
    distance = focus.index - term.index
    if term.word.is_verb_form:
        return distance > 0
    is_qualified = distance <= (2 if focus.previous_text in ("de", "a", "en") else 1)
    return distance > 0 and not is_qualified


def _has_answer_type(passage: Passage, asked_types: frozenset[str]) -> bool:
    """An FAQ answers the type of question that it asks, but a price always needs its figure."""
    required_types = asked_types - {"when"} if "duration" in asked_types else asked_types
    return required_types <= passage.answer_types | (passage.question_cues - {"price"})


def _is_price_of_other_item(
    question: Question, hits: list[QueryTerm], missed: list[QueryTerm]
) -> bool:
    """A "¿cuánto vale?" without a subject asks about the product that its context names."""
    has_own_topic = any(
        not item.is_context and (item.term.concepts - {"price"} or not item.term.is_generic)
        for item in hits
    )
    misses_product = any(
        item.is_product and not (item.term.is_generic or item.is_subject) for item in missed
    )
    return "price" in question.cues and misses_product and not has_own_topic


def _ignores_situation(hits: list[QueryTerm], missed: list[QueryTerm]) -> bool:
    """Another group's discount does not answer "soy militar, ¿hay descuento?"."""
    specific = [item.term for item in hits if not (item.term.is_generic or item.is_subject)]
    has_situation = any(item.is_context and item.is_distinctive for item in missed)
    return has_situation and bool(specific) and all(t.has_flag("conditional") for t in specific)


def _measure_topic_coverage(passage: Passage, hits: list[QueryTerm]) -> float:
    """Return the share of the passage's topic that the question mentions."""
    total = sum(weight for weight, _ in passage.topic)
    covered = sum(
        weight for weight, keys in passage.topic if any(keys & item.keys for item in hits)
    )
    return covered / total if total else 0


def _has_anchor(hits: list[QueryTerm], own_miss: float, asked_types: frozenset[str]) -> bool:
    """Return whether the passage shares more with the question than a product or the subject."""
    specific = [item for item in hits if not item.term.is_generic]
    misses_own_subject = own_miss > UNRELATED_PRODUCT_WEIGHT
    # Context breaks ties, but it cannot carry a question that has a subject of its own.
    if misses_own_subject and all(item.is_context for item in specific):
        return False
    if any(
        not (item.is_product or item.is_subject or item.term.is_plain_number) for item in specific
    ):
        return True
    if misses_own_subject or (own_miss and "price" in asked_types):
        return False
    if asked_types & {"origin", "clock_time", "frequency"}:
        return bool(specific)
    product_weight = sum(item.term.weight for item in specific if not item.is_subject)
    has_topic = any(i.term.concepts - {"price", "extra"} for i in hits if i.term.is_generic)
    if "price" in asked_types:
        return product_weight > 1 or has_topic
    return has_topic or product_weight > 1 or (product_weight > 0 and len(hits) > 1)
