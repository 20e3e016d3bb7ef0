"""Decides whether a passage answers a question.

It does only if the terms that it satisfies (evidence) outweigh those that it leaves unaccounted
for (misses), and it contains the type of answer that was asked for.
"""

from dataclasses import dataclass

from alaorden.assistant.engine.language.questions import ANSWER_TYPE_CUES, Question
from alaorden.assistant.engine.language.terms import RELATED_STRENGTH
from alaorden.assistant.engine.retrieval.query_terms import UNRELATED_PRODUCT_WEIGHT, QueryTerm
from alaorden.assistant.engine.types import Source, SourceKind

MIN_EVIDENCE = 0.7
MIN_EVIDENCE_PER_MISS = 1.6
ANSWER_TYPE_EVIDENCE = 0.2
# A figure or a name given for the wrong thing misleads more than a related policy does.
FIGURE_CUES = frozenset({"price", "count", "person"})
FIGURE_MISS_FACTOR = 1.5
TIMING_CUES = frozenset({"duration", "when"})

TOPIC_COVERAGE_BONUS = 0.4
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
    miss = sum(item.weigh_miss(passage.names_product) for item in missed)
    own_miss = sum(item.weigh_miss(passage.names_product) for item in missed if not item.is_context)
    asked_types = question.cues & ANSWER_TYPE_CUES
    coverage = _measure_topic_coverage(passage, hits)

    is_literal = all(
        i.strengths[passage.index] > RELATED_STRENGTH
        for i in hits
        if not (i.term.is_generic or i.is_context)
    )
    is_restatement = (
        coverage == 1 and is_literal and not miss and asked_types == passage.question_cues
    )
    asks_lead_time = bool(asked_types & TIMING_CUES) and "lasting" not in question.cues
    is_same_question = (passage.source.kind is SourceKind.FAQ and is_restatement) or (
        passage.is_lead_time and asks_lead_time and not own_miss
    )
    evidence = sum(item.weight * item.strengths[passage.index] for item in hits)
    evidence += ANSWER_TYPE_EVIDENCE if asked_types and not miss else 0
    miss *= FIGURE_MISS_FACTOR if asked_types & FIGURE_CUES else 1
    has_evidence = evidence >= max(MIN_EVIDENCE, miss * MIN_EVIDENCE_PER_MISS)
    is_accepted = _has_answer_type(passage, asked_types) and (
        is_same_question or (has_evidence and _has_anchor(hits, own_miss, asked_types))
    )
    score = (
        sum(item.weight * item.strengths[passage.index] * item.rarity for item in hits)
        + TOPIC_COVERAGE_BONUS * coverage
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


def _has_answer_type(passage: Passage, asked_types: frozenset[str]) -> bool:
    """An FAQ answers the type of question that it asks, but a price always needs its figure."""
    required_types = asked_types - {"when"} if "duration" in asked_types else asked_types
    return required_types <= passage.answer_types | (passage.question_cues - {"price"})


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
