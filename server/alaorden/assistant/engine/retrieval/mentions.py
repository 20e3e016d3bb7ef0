"""Finds the products that a question names, and refuses if any of its words is unaccounted for."""

from collections import Counter
from collections.abc import Callable
from dataclasses import dataclass, replace

from alaorden.assistant.engine.language.terms import COUNT_DIMENSION, Term
from alaorden.assistant.engine.retrieval.catalog import Catalog

MAX_QUANTITY = 999
GENERIC_TERM_WEIGHT = 0.5
SCORE_TOLERANCE = 0.06


@dataclass(frozen=True)
class Mention:
    """The products that fit a noun phrase equally well, as indexes of the catalog's entries."""

    candidates: list[int]
    quantity: int | None = None
    names_head: bool = True
    uses_description: bool = False


@dataclass(frozen=True)
class _Hints:
    context_terms: list[Term]
    focus: list[int]


def find_mentions(
    catalog: Catalog, terms: list[Term], context_terms: list[Term], focus: list[int]
) -> list[Mention]:
    """Return one mention per product in `terms`, or none unless every part is understood.

    `focus` holds the products under discussion, which complete phrases such as "el grande".
    """
    segments = _split_segments(terms)
    mentions: list[Mention] = []
    start = 0
    while start < len(segments):
        hints = _Hints(context_terms, mentions[-1].candidates if mentions else focus)
        # A separator can be part of a name ("jamón y queso"), so the longest reading goes first.
        for end in range(min(len(segments), start + 4), start, -1):
            phrase = [term for segment in segments[start:end] for term in segment]
            if mention := _resolve_phrase(catalog, phrase, hints):
                mentions.append(mention)
                start = end
                break
        else:
            if not all(term.is_generic for term in segments[start]):
                return []
            start += 1
    return mentions


def _split_segments(terms: list[Term]) -> list[list[Term]]:
    segments: list[list[Term]] = []
    for term in terms:
        if term.follows_separator or not segments:
            segments.append([])
        segments[-1].append(term)
    return segments


def _resolve_phrase(catalog: Catalog, terms: list[Term], hints: _Hints) -> Mention | None:
    count = _find_leading_number(catalog, terms)
    if count is None:
        return _resolve_terms(catalog, terms, hints)
    # The number may belong to the name ("tres leches") or be the size of a pack ("6 donas").
    as_measure = replace(count, measure=count.measure or (COUNT_DIMENSION, count.word.number or 0))
    named = _resolve_terms(catalog, [as_measure if t is count else t for t in terms], hints)
    if named and _has_measure(catalog, named, as_measure):
        return named
    others = [term for term in terms if term is not count]
    mention = _resolve_terms(catalog, others, hints)
    if mention is None and hints.focus and all(term.is_generic for term in others):
        mention = Mention(hints.focus)
    if mention is None or not _can_count(catalog, mention, count, others):
        return None
    return replace(mention, quantity=int(count.word.number or 0))


def _find_leading_number(catalog: Catalog, terms: list[Term]) -> Term | None:
    for term in terms:
        if term.word.number is not None and not term.is_generic and not term.word.is_money:
            return term
        if (catalog.heads.find_documents if term.is_generic else catalog.find_products)(term):
            break
    return None


def _has_measure(catalog: Catalog, mention: Mention, number: Term) -> bool:
    entry = catalog.entries[mention.candidates[0]]
    if number.measure and number.measure[0] != COUNT_DIMENSION:
        return True
    return any(
        term.measure == number.measure
        or (term.lemma, term.counted_stem) == (number.lemma, number.counted_stem)
        for term in entry.name_terms + entry.description_terms
    )


def _can_count(catalog: Catalog, mention: Mention, count: Term, others: list[Term]) -> bool:
    """Return whether `count` is a whole number of the unit in which the products are priced."""
    value = count.word.number or 0
    if value != int(value) or not 1 <= value <= MAX_QUANTITY:
        return False
    counted = next((term for term in others if term.index > count.index), None)
    for index in mention.candidates:
        entry = catalog.entries[index]
        if count.measure and count.measure[0] != COUNT_DIMENSION:
            terms = entry.name_terms + entry.description_terms
            sizes = {t.measure[1] for t in terms if t.measure and t.measure[0] == count.measure[0]}
            names_unit = counted is not None and index in catalog.find_products(counted)
            if sizes != {count.measure[1] / value} and (sizes or not names_unit):
                return False
        elif entry.is_pack and value > 1 and counted and not counted.is_generic:
            # "12 donas" must not become 12 boxes of "Donas x 6".
            if entry.head is None or index not in catalog.heads.find_documents(counted):
                return False
            if any(term.measure for term in entry.name_terms):
                return False
    return True


def _resolve_terms(catalog: Catalog, terms: list[Term], hints: _Hints) -> Mention | None:
    terms = [term for term in terms if not term.word.is_money]
    hits = [(term, catalog.find_products(term)) for term in terms]
    required = [(t, found) for t, found in hits if not t.is_generic and not _is_optional(t, found)]
    if required:
        candidates = set.intersection(*(set(found) for _, found in required))
    else:
        candidates = {index for _, found in hits for index in found}
    for term, found in hits:
        if term.is_negated and not candidates & found.keys():
            # "El tamal sin chocolate" excludes the products with chocolate, if there are any.
            excluded = candidates & catalog.find_products(replace(term, is_negated=False)).keys()
            candidates = candidates - excluded if excluded else set()
    head_hits = {index for term, _ in hits for index in catalog.heads.find_documents(term)}
    names_head = bool(candidates & head_hits)
    if not names_head:
        siblings = _select_siblings(catalog, candidates, hints.focus)
        has_own_name = bool(required) or any(term.lemma == "sin" for term in terms)
        if not (siblings and has_own_name) and not _is_distinctive(catalog, required, candidates):
            return None
        candidates = siblings or candidates
    best = _rank_candidates(catalog, sorted(candidates), hits, head_hits, hints)
    if not best:
        return None
    has_ignored_term = any(not t.is_generic and not t.is_negated and not f for t, f in hits)
    is_certain = _is_fully_named(catalog, best[0], terms) and not (has_ignored_term and best[1:])
    is_vague = names_head and not required and not any(term.concepts for term in terms)
    if (has_ignored_term or is_vague) and not is_certain:
        return None
    uses_description = any(best[0] not in catalog.names.find_documents(t) for t, _ in required)
    return Mention(best, names_head=names_head, uses_description=uses_description)


def _is_optional(term: Term, found: dict[int, float]) -> bool:
    """A purpose that no product mentions ("para el paseo") does not change which one is meant."""
    is_occasion = not term.concepts or term.has_flag("modifier")
    is_plain_purpose = term.is_purpose and is_occasion and term.word.number is None
    return term.is_negated or (is_plain_purpose and not found and not term.has_flag("strict"))


def _select_siblings(catalog: Catalog, candidates: set[int], focus: list[int]) -> set[int]:
    heads = [head for index in focus if (head := catalog.entries[index].head)]
    return {index for head in heads for index in catalog.names.find_documents(head)} & candidates


def _is_distinctive(
    catalog: Catalog, required: list[tuple[Term, dict[int, float]]], candidates: set[int]
) -> bool:
    """Return whether terms that omit the head noun still name a product: "el skinny"."""
    nouns = [t for t, _ in required if t.word.number is None and not t.has_flag("modifier")]
    is_in_name = any(candidates & catalog.names.find_documents(term).keys() for term in nouns)
    return is_in_name or (bool(nouns) and (len(required) > 1 or len(candidates) == 1))


def _rank_candidates(
    catalog: Catalog,
    candidates: list[int],
    hits: list[tuple[Term, dict[int, float]]],
    head_hits: set[int],
    hints: _Hints,
) -> list[int]:
    context_scores: Counter[int] = Counter()
    for term in hints.context_terms:
        if not term.is_generic or term.concepts:
            context_scores.update(catalog.find_products(term).keys())
    focus_stems = {stem for index in hints.focus for stem in catalog.entries[index].name_stems}
    is_elliptical = not head_hits.intersection(candidates)
    terms = [term for term, _ in hits]

    def score_terms(index: int) -> float:
        return sum(
            found.get(index, 0) * (GENERIC_TERM_WEIGHT if term.is_generic else 1)
            for term, found in hits
        )

    def score_focus(index: int) -> float:
        return len(catalog.entries[index].name_stems & focus_stems) if is_elliptical else 0

    criteria: list[Callable[[int], float]] = [
        score_focus,
        score_terms,
        head_hits.__contains__,
        context_scores.__getitem__,
        lambda index: _is_fully_named(catalog, index, terms),
        lambda index: len(hints.focus) > 1 and index in hints.focus,
    ]
    if is_elliptical and len(hints.focus) == 1 and len(candidates) > 1:
        candidates = [index for index in candidates if index not in hints.focus]
    for criterion in criteria:
        if len(candidates) <= 1:
            break
        scores = [criterion(index) for index in candidates]
        threshold = max(scores) - SCORE_TOLERANCE
        candidates = [i for i, score in zip(candidates, scores, strict=True) if score >= threshold]
    return candidates


def _is_fully_named(catalog: Catalog, index: int, terms: list[Term]) -> bool:
    lemmas = {term.lemma for term in terms}
    concepts = {concept for term in terms for concept in term.concepts}
    name_terms = catalog.entries[index].name_terms
    essential = [term for term in name_terms if not term.is_generic] or name_terms
    return all(term.lemma in lemmas or term.concepts & concepts for term in essential)
