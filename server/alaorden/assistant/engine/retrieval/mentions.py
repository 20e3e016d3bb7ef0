"""Splits a question into the products that it lists, each with its quantity."""

from dataclasses import replace
from itertools import pairwise

from alaorden.assistant.engine.language.terms import COUNT_DIMENSION, Term
from alaorden.assistant.engine.retrieval.catalog import Catalog
from alaorden.assistant.engine.retrieval.product_matching import (
    Mention,
    match_phrase,
)
from alaorden.assistant.engine.retrieval.product_ranking import (
    Hints,
    is_fully_named,
    rank_candidates,
)
from alaorden.assistant.engine.retrieval.quantities import (
    asks_for_two,
    compute_quantity,
    find_leading_number,
    find_trailing_number,
    has_number,
    insert_implied_amount,
    is_sold_per_person,
)

MAX_SEGMENTS_PER_NAME = 4


def find_mentions(catalog: Catalog, terms: list[Term], hints: Hints) -> list[Mention]:
    """Return one mention per product in `terms`, or none unless every part is understood."""
    # "10 mil de queso" asks for an amount that the catalog does not price.
    if any(term.word.is_money and after.previous_text == "de" for term, after in pairwise(terms)):
        return []
    segments = _split_segments(catalog, [term for term in terms if not term.word.is_money])
    mentions: list[Mention] = []
    while segments:
        focus = mentions[-1].candidates if mentions else hints.focus
        mention, segment_count = _read_next_product(catalog, segments, replace(hints, focus=focus))
        if mention:
            mentions.append(mention)
        elif not all(t.is_generic or catalog.is_business_subject(t) for t in segments[0]):
            return []
        segments = segments[segment_count:]
    # In "el vidrio y el forro, ¿cuánto los dos?" the number counts the products themselves.
    total = find_trailing_number([*hints.context_terms, *terms[-1:]])
    if len(mentions) > 1 and total and total.word.number == len(mentions):
        return [replace(m, quantity=None) if m.quantity == len(mentions) else m for m in mentions]
    return mentions


def find_other_product(catalog: Catalog, focus: list[int]) -> list[Mention]:
    """Resolve "¿y el otro?" to the products most like the one under discussion."""
    others = catalog.find_siblings(focus) - set(focus)
    best = rank_candidates(catalog, others, [], set(), Hints([], focus))
    return [Mention(best)] if best else []


def _split_segments(catalog: Catalog, terms: list[Term]) -> list[list[Term]]:
    segments: list[list[Term]] = []
    for term in terms:
        is_added_product = term.is_accompaniment and catalog.heads.has_documents(term)
        if term.follows_separator or is_added_product or not segments:
            segments.append([])
        segments[-1].append(term)
    return segments


def _read_next_product(
    catalog: Catalog, segments: list[list[Term]], hints: Hints
) -> tuple[Mention | None, int]:
    """A separator can be part of a name ("jamón y queso"), so the longest reading goes first."""
    for count in range(min(len(segments), MAX_SEGMENTS_PER_NAME), 0, -1):
        phrase = [term for segment in segments[:count] for term in segment]
        # In "manos y pies tradicional", the last word also describes the first product.
        later_terms = [t for segment in segments[count:] for t in segment if not t.word.number]
        phrase_hints = replace(hints, context_terms=hints.context_terms + later_terms)
        mention = _resolve_phrase(catalog, phrase, phrase_hints)
        if mention and (count == 1 or _is_one_product(catalog, mention, segments[:count])):
            return mention, count
    return None, 1


def _is_one_product(catalog: Catalog, mention: Mention, segments: list[list[Term]]) -> bool:
    """Return whether `mention` accounts for every product noun on both sides of a separator."""
    # The 6 of "deme 6 y un tinto" counts the product under discussion.
    content = [term for term in segments[0] if not term.is_generic]
    if content and all(term.word.number for term in content):
        return False
    nouns = [term for segment in segments for term in segment if catalog.heads.has_documents(term)]
    # Two products that a bundle's description lists are still two products.
    if mention.uses_description and not mention.names_head and nouns and nouns[0] in segments[0]:
        return False
    return all(mention.candidates[0] in catalog.find_products(noun) for noun in nouns)


def _resolve_phrase(catalog: Catalog, terms: list[Term], hints: Hints) -> Mention | None:
    if count := find_leading_number(catalog, terms):
        return _resolve_counted_phrase(catalog, terms, count, hints)
    if mention := match_phrase(catalog, terms, hints):
        if asks_for_two(terms, [catalog.entries[index] for index in mention.candidates]):
            return replace(mention, quantity=2)
        return (
            _set_party_size(catalog, mention, find_trailing_number(hints.context_terms)) or mention
        )
    expanded = insert_implied_amount(terms)
    if count := find_leading_number(catalog, expanded):
        return _resolve_counted_phrase(catalog, expanded, count, hints)
    count = find_trailing_number(terms)
    if count is None:
        return _resolve_trailing_amount(catalog, terms, hints)
    mention = match_phrase(catalog, [term for term in terms if term is not count], hints)
    return mention and _set_party_size(catalog, mention, count)


def _set_party_size(catalog: Catalog, mention: Mention, count: Term | None) -> Mention | None:
    if count and all(is_sold_per_person(catalog.entries[index]) for index in mention.candidates):
        return replace(mention, quantity=int(count.word.number or 0))
    return None


def _resolve_counted_phrase(
    catalog: Catalog, terms: list[Term], count: Term, hints: Hints
) -> Mention | None:
    as_measure = replace(count, measure=count.measure or (COUNT_DIMENSION, count.word.number or 0))
    # "¿Y la de 4?" names a variant, whereas "¿y 4?" is a quantity.
    is_variant = count.previous_text in ("de", "para", "el", "la")
    if is_variant and (variant := match_phrase(catalog, terms, hints)):
        return variant
    named = match_phrase(catalog, [as_measure if t is count else t for t in terms], hints)
    others = [term for term in terms if term is not count]
    has_noun = not all(term.is_generic for term in others)
    # After "¿hay buñuelos?", "deme 10" is not "Arepas x 10".
    counts_focus = bool(hints.focus) and not has_noun
    mention = match_phrase(catalog, others, hints)
    if (
        named
        and not counts_focus
        and _is_named_by_number(catalog, named, mention, as_measure, terms)
    ):
        return named
    if mention is None and counts_focus:
        mention = Mention(hints.focus)
    counted = next((term for term in others if term.index > count.index), None)
    # "El disco de 480" and "¿y la de 4?" describe a product; they do not count it.
    is_description = count.previous_text == "de" or (is_variant and not has_noun)
    if mention is None or (is_description and count.previous_text != "para"):
        return None
    quantities = {
        index: quantity
        for index in mention.candidates
        if (quantity := compute_quantity(catalog, index, count, counted))
    }
    if len(set(quantities.values())) != 1:
        return None
    return replace(mention, candidates=list(quantities), quantity=max(quantities.values()))


def _is_named_by_number(
    catalog: Catalog, named: Mention, unnumbered: Mention | None, number: Term, terms: list[Term]
) -> bool:
    """Where they are also sold singly, "20 empanadas" is not "Empanadas congeladas x 20"."""
    entry = catalog.entries[named.candidates[0]]
    others = [catalog.entries[index] for index in unnumbered.candidates] if unnumbered else []
    is_sold_singly = entry.is_pack and not all(other.is_pack for other in others)
    return has_number(entry, number) and (is_fully_named(entry, terms) or not is_sold_singly)


def _resolve_trailing_amount(catalog: Catalog, terms: list[Term], hints: Hints) -> Mention | None:
    """Read "papa 2 libras", unless the product has a size: "gaseosa 2 litros" is one bottle."""
    amount = next((term for term in terms if term.measure), None)
    mention = _resolve_counted_phrase(catalog, terms, amount, hints) if amount else None
    entries = [catalog.entries[index] for index in mention.candidates] if mention else []
    return None if any(entry.has_number for entry in entries) else mention
