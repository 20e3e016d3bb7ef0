"""Narrows the products that fit a phrase to those that fit it best."""

from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass

from alaorden.assistant.engine.language.terms import Term
from alaorden.assistant.engine.retrieval.catalog import Catalog, CatalogEntry

GENERIC_TERM_WEIGHT = 0.5
SUBJECT_WEIGHT = 0.45
SCORE_TOLERANCE = 0.04


@dataclass(frozen=True)
class Hints:
    """`focus` holds the products under discussion, which complete phrases such as "el grande"."""

    context_terms: list[Term]
    focus: list[int]


@dataclass(frozen=True)
class TermHit:
    """`strengths` has the strength with which each product satisfies `term`."""

    term: Term
    strengths: dict[int, float]
    is_subject: bool

    @property
    def weight(self) -> float:
        if self.is_subject:
            return SUBJECT_WEIGHT
        return GENERIC_TERM_WEIGHT if self.term.is_generic else 1


def rank_candidates(
    catalog: Catalog, candidates: set[int], hits: list[TermHit], head_hits: set[int], hints: Hints
) -> list[int]:
    """Apply each criterion in turn. Several products remain if none tells them apart."""
    entries = catalog.entries
    terms = [hit.term for hit in hits]
    weighted_strengths = [(hit.weight, hit.strengths) for hit in hits]
    context_scores = _score_context(catalog, hints.context_terms)
    mentions_bundle = any("bundle" in term.concepts for term in terms)
    is_elliptical = head_hits.isdisjoint(candidates)
    has_one_focus = is_elliptical and len(hints.focus) == 1
    focus_stems = entries[hints.focus[0]].name_stems if has_one_focus else frozenset()
    # After "Fútbol 5 de noche", "¿y fútbol 8?" is also at night.
    is_other_variant = len(hints.focus) == 1 and hints.focus[0] in head_hits - candidates
    sibling_stems = entries[hints.focus[0]].name_stems if is_other_variant else frozenset()
    options = set(hints.focus) if len(hints.focus) > 1 else set()

    def score_terms(index: int) -> float:
        return sum(weight * found.get(index, 0) for weight, found in weighted_strengths)

    # The product under discussion resembles itself most, so it stays only if nothing fits better.
    if has_one_focus and score_terms(hints.focus[0]) < max(map(score_terms, candidates), default=0):
        candidates = candidates - set(hints.focus)
    criteria: list[Callable[[int], float]] = [
        lambda index: is_elliptical and index in options,
        lambda index: len(entries[index].name_stems & focus_stems),
        score_terms,
        lambda index: mentions_bundle or not entries[index].is_bundle,
        lambda index: index in head_hits,
        lambda index: context_scores[index],
        lambda index: is_fully_named(entries[index], terms),
        lambda index: index in options,
        lambda index: len(entries[index].name_stems & sibling_stems),
    ]
    best = sorted(candidates)
    for criterion in criteria:
        if len(best) <= 1:
            break
        scores = [criterion(index) for index in best]
        threshold = max(scores) - SCORE_TOLERANCE
        best = [index for index, score in zip(best, scores, strict=True) if score >= threshold]
    return best


def is_fully_named(entry: CatalogEntry, terms: list[Term]) -> bool:
    return not list_unmentioned_terms(entry.essential_terms, terms)


def list_unmentioned_terms(name_terms: list[Term], terms: list[Term]) -> list[Term]:
    return [
        own
        for own in name_terms
        if not any(own.lemma == term.lemma or own.concepts & term.concepts for term in terms)
    ]


def _score_context(catalog: Catalog, context_terms: list[Term]) -> dict[int, float]:
    scores: dict[int, float] = defaultdict(float)
    for term in context_terms:
        if not term.is_generic or term.concepts:
            for index, strength in catalog.find_products(term).items():
                scores[index] += strength
    return scores
