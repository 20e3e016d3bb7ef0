"""Decides whether a passage answers a question.

It does only if the terms that it satisfies (evidence) outweigh those that it leaves unaccounted
for (misses), it scores above chance overlap, and it has the type of answer that was asked for.
"""

from dataclasses import dataclass

from alaorden.assistant.engine.language.questions import ANSWER_TYPE_CUES, Question
from alaorden.assistant.engine.language.terms import RELATED_STRENGTH, Term
from alaorden.assistant.engine.retrieval.passage_record import Passage
from alaorden.assistant.engine.retrieval.query_terms import UNRELATED_PRODUCT_WEIGHT, QueryTerm
from alaorden.assistant.engine.types import SourceKind

MIN_EVIDENCE = 0.7
MIN_EVIDENCE_PER_MISS = 2
MIN_SCORE = 0.75
# The requested type of answer supports a passage, as does a shared topic without any miss.
MIN_SUPPORTED_SCORE = 0.45
SUPPORT_EVIDENCE = 0.2
MIN_TOPIC_COVERAGE = 0.5
# Above this score the overlap is rarely a coincidence, so more misses are tolerated.
HIGH_SCORE = 1.2
MIN_EVIDENCE_PER_MISS_AT_HIGH_SCORE = 0.9
MIN_PRICE_TOPIC_COVERAGE = 0.6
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
OTHER_TOPIC_PENALTY = 0.2


@dataclass(frozen=True)
class PassageMatch:
    passage: Passage
    score: float
    is_accepted: bool
    is_same_question: bool
    has_miss: bool
    matched_places: frozenset[str]


@dataclass(frozen=True)
class _Overlap:
    """What a passage and a question share.

    `own_miss` is the part of `miss` that is not context. `coverage` is the share of the passage's
    topic that the question mentions. `is_literal` is false if a hit is only a related concept.
    """

    hits: list[QueryTerm]
    missed: list[QueryTerm]
    miss: float
    own_miss: float
    coverage: float
    is_literal: bool
    asked_types: frozenset[str]


def score_passage(passage: Passage, query: list[QueryTerm], question: Question) -> PassageMatch:
    overlap = _measure_overlap(passage, query, question)
    score = _compute_score(passage, overlap)
    is_same_question = _is_same_question(passage, overlap, question)
    is_eligible = (
        _has_answer_type(passage, overlap.asked_types)
        and not _is_price_of_other_item(passage, overlap)
        and not _ignores_situation(overlap)
    )
    has_evidence = _has_evidence(passage, overlap, score) and _has_topic(overlap)
    is_accepted = is_eligible and (is_same_question or has_evidence)
    return PassageMatch(
        passage=passage,
        score=score,
        is_accepted=is_accepted,
        is_same_question=is_same_question and is_accepted,
        has_miss=overlap.miss > 0,
        matched_places=frozenset(item.term.lemma for item in overlap.hits if item.is_served_place),
    )


def _measure_overlap(passage: Passage, query: list[QueryTerm], question: Question) -> _Overlap:
    hits = [item for item in query if passage.index in item.strengths]
    missed = [item for item in query if passage.index not in item.strengths]
    asked_types = question.cues & ANSWER_TYPE_CUES
    focus = None if asked_types else _find_focus(passage, hits)
    own_hits = [item for item in hits if not (item.term.is_generic or item.is_context)]
    return _Overlap(
        hits=hits,
        missed=missed,
        miss=sum(_weigh_miss(item, passage, focus) for item in missed),
        own_miss=sum(_weigh_miss(item, passage, focus) for item in missed if not item.is_context),
        coverage=_measure_topic_coverage(passage, hits),
        is_literal=all(item.strengths[passage.index] > RELATED_STRENGTH for item in own_hits),
        asked_types=asked_types,
    )


def _compute_score(passage: Passage, overlap: _Overlap) -> float:
    coverage_bonus = TOPIC_COVERAGE_BONUS if overlap.is_literal else RELATED_COVERAGE_BONUS
    return (
        sum(item.weight * item.strengths[passage.index] * item.rarity for item in overlap.hits)
        + (overlap.coverage * coverage_bonus if overlap.coverage else -OTHER_TOPIC_PENALTY)
        + SAME_TYPE_BONUS * len(overlap.asked_types & passage.question_cues)
        - OTHER_TYPE_PENALTY * len(passage.question_cues - overlap.asked_types)
        - MISS_PENALTY * min(overlap.miss * _get_miss_factor(overlap), MAX_PENALIZED_MISS)
    )


def _get_miss_factor(overlap: _Overlap) -> float:
    return FIGURE_MISS_FACTOR if overlap.asked_types & FIGURE_CUES else 1


def _is_same_question(passage: Passage, overlap: _Overlap, question: Question) -> bool:
    if overlap.own_miss:
        return False
    if passage.is_lead_time and overlap.asked_types & TIMING_CUES:
        return "lasting" not in question.cues or _is_restatement(passage, overlap)
    return _is_restatement(passage, overlap)


def _is_restatement(passage: Passage, overlap: _Overlap) -> bool:
    own_terms = [item.term for item in overlap.hits if not item.is_context]
    has_own_hit = any(term.concepts or not term.is_generic for term in own_terms)
    return (
        passage.source.kind is SourceKind.FAQ
        and overlap.coverage == 1
        and overlap.is_literal
        and overlap.miss <= (MAX_CONTEXT_MISS_OF_RESTATEMENT if has_own_hit else 0)
        and overlap.asked_types == passage.question_cues
    )


def _has_evidence(passage: Passage, overlap: _Overlap, score: float) -> bool:
    asked_types = overlap.asked_types
    is_on_topic = overlap.coverage >= MIN_TOPIC_COVERAGE and not overlap.own_miss
    if score < (MIN_SUPPORTED_SCORE if asked_types or is_on_topic else MIN_SCORE):
        return False
    evidence = sum(item.weight * item.strengths[passage.index] for item in overlap.hits)
    evidence += SUPPORT_EVIDENCE if is_on_topic or (asked_types and not overlap.miss) else 0
    allows_more_misses = (
        score >= HIGH_SCORE
        and len(overlap.hits) > 1
        and asked_types.isdisjoint(FIGURE_CUES)
        and not any(item.is_essential for item in overlap.missed)
    )
    ratio = MIN_EVIDENCE_PER_MISS_AT_HIGH_SCORE if allows_more_misses else MIN_EVIDENCE_PER_MISS
    return evidence >= max(MIN_EVIDENCE, overlap.miss * _get_miss_factor(overlap) * ratio)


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
    # "Hasta 110 kilos" answers "peso 105".
    if item.term.is_plain_number and passage.states_limit:
        return 0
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


def _is_price_of_other_item(passage: Passage, overlap: _Overlap) -> bool:
    if "price" not in overlap.asked_types:
        return False
    specific = [item for item in overlap.hits if not item.term.is_generic]
    # "El aire para las llantas es gratis" mentions tyres, but it does not price them.
    is_peripheral = overlap.coverage < MIN_PRICE_TOPIC_COVERAGE and all(
        passage.leading_keys.isdisjoint(item.keys) for item in overlap.hits
    )
    nouns = [item for item in specific if not (item.is_served_place or item.term.has_flag("broad"))]
    if is_peripheral and len(nouns) == len(specific) == 1:
        return True
    # A "¿cuánto vale?" without a subject asks about the product that its context names.
    has_own_topic = any(
        not item.is_context and (item.term.concepts - {"price"} or not item.term.is_generic)
        for item in overlap.hits
    )
    # Nor is the rental of one product the price of renting another.
    has_other_object = overlap.coverage < 1 and len(nouns) == len(specific)
    return (has_other_object or not has_own_topic) and any(
        item.is_product and not (item.term.is_generic or item.is_subject)
        for item in overlap.missed
        if not (has_own_topic and item.is_context)
    )


def _ignores_situation(overlap: _Overlap) -> bool:
    """Another group's discount does not answer "soy militar, ¿hay descuento?"."""
    specific = [item.term for item in overlap.hits if not (item.term.is_generic or item.is_subject)]
    has_situation = any(item.is_context and item.is_distinctive for item in overlap.missed)
    return has_situation and bool(specific) and all(t.has_flag("conditional") for t in specific)


def _measure_topic_coverage(passage: Passage, hits: list[QueryTerm]) -> float:
    """Return the share of the passage's topic that the question mentions."""
    total = sum(weight for weight, _ in passage.topic)
    covered = sum(
        weight for weight, keys in passage.topic if any(keys & item.keys for item in hits)
    )
    return covered / total if total else 0


def _has_topic(overlap: _Overlap) -> bool:
    """Return whether the passage shares more with the question than a product or the subject."""
    hits, own_miss, asked_types = overlap.hits, overlap.own_miss, overlap.asked_types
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
