"""Matches one noun phrase to products, and refuses if any of its words is unaccounted for."""

from dataclasses import dataclass, replace

from alaorden.assistant.engine.language.numbers import find_unit
from alaorden.assistant.engine.language.terms import Term
from alaorden.assistant.engine.retrieval.catalog import Catalog
from alaorden.assistant.engine.retrieval.elliptical_phrases import (
    SIZE_CONCEPTS,
    has_unmatched_action,
    is_complement,
    select_without_head,
)
from alaorden.assistant.engine.retrieval.product_conflicts import (
    exclude_accompaniments,
    exclude_conflicts,
)
from alaorden.assistant.engine.retrieval.product_ranking import (
    Hints,
    TermHit,
    is_fully_named,
    rank_candidates,
)

# Purposes for which a business often has a different price.
_PRICED_PURPOSES = frozenset({"child", "baby"})


@dataclass(frozen=True)
class Mention:
    """The products that fit a noun phrase equally well, as indexes of the catalog's entries."""

    candidates: list[int]
    quantity: int | None = None
    names_head: bool = True
    uses_description: bool = False


def match_phrase(catalog: Catalog, terms: list[Term], hints: Hints) -> Mention | None:
    terms = [term for term in terms if not _is_payment_or_time(term)]
    hits = [TermHit(t, catalog.find_products(t), catalog.is_business_subject(t)) for t in terms]
    ignored = [hit for hit in hits if not hit.strengths and _is_incidental(hit.term, terms)]
    head_hits = {index for term in terms for index in catalog.heads.find_documents(term)}
    required = _select_required([hit for hit in hits if hit not in ignored], bool(head_hits))
    if required:
        candidates = set.intersection(*(set(hit.strengths) for hit in required))
    else:
        candidates = {index for hit in hits for index in hit.strengths}
    if not candidates and any(term.is_recipient for term in terms):
        return _match_without_recipient(catalog, terms, hints)
    candidates = exclude_conflicts(catalog, candidates, hits, hints.context_terms)
    if required and not is_complement(required[0].term, hits):
        candidates = exclude_accompaniments(catalog, candidates, required[0].term)
    names_head = not candidates.isdisjoint(head_hits)
    if not names_head:
        candidates = select_without_head(catalog, candidates, hits, required, hints)
    if not candidates:
        return _match_relative_size(catalog, terms, hints)
    best = rank_candidates(catalog, candidates, hits, head_hits, hints)
    if ignored and len(best) > 1:
        return None
    # After dropping a word, or with only everyday words, the rest must name the product in full.
    names_unit = any(find_unit(term.word) for term in terms) and not has_unmatched_action(hits)
    is_vague = names_head and not (required or names_unit or any(t.concepts for t in terms))
    is_numbered = len(required) > 1 and any(hit.term.word.number for hit in required)
    # What a thing is used for does not change it: "el rodillo para pintar".
    has_dropped_word = any(not hit.term.word.is_verb_form for hit in ignored)
    if (has_dropped_word or is_vague) and not (
        is_numbered or is_fully_named(catalog.entries[best[0]], terms)
    ):
        return None
    is_in_name = all(best[0] in catalog.names.find_documents(hit.term) for hit in required)
    return Mention(best, names_head=names_head, uses_description=not is_in_name)


def _match_without_recipient(catalog: Catalog, terms: list[Term], hints: Hints) -> Mention | None:
    """Read "cambiarle las guardas a la chapa" as "Cambio de guardas", if that is named in full."""
    others = [term for term in terms if not term.is_recipient or term.has_flag("subject")]
    mention = match_phrase(catalog, others, hints) if len(others) < len(terms) else None
    entries = [catalog.entries[index] for index in mention.candidates] if mention else []
    return mention if len(entries) == 1 and is_fully_named(entries[0], others) else None


def _match_relative_size(catalog: Catalog, terms: list[Term], hints: Hints) -> Mention | None:
    """Read "el grande" where the sizes are measures: "Gaseosa 400 ml", "Gaseosa 1.5 L"."""
    size = next((term for term in terms if term.concepts & {"small", "large"}), None)
    others = [term for term in terms if term is not size]
    if size is None:
        return None
    if any(not term.is_generic for term in others):
        mention = match_phrase(catalog, others, hints)
    else:
        mention = Mention(_list_variants(catalog, hints.focus))
    entries = [catalog.entries[index] for index in mention.candidates] if mention else []
    if mention is None or not entries or not all(entry.has_number for entry in entries):
        return None
    if any(term.concepts & SIZE_CONCEPTS for entry in entries for term in entry.name_terms):
        return None
    if len(entries) == 1:
        return mention if any(term.word.number for term in others) else None
    if len({entry.stems_without_numbers for entry in entries}) > 1:
        return None
    select = min if "small" in size.concepts else max
    index = select(mention.candidates, key=lambda index: catalog.entries[index].product.price_cop)
    return replace(mention, candidates=[index])


def _list_variants(catalog: Catalog, focus: list[int]) -> list[int]:
    stems = {catalog.entries[index].stems_without_numbers for index in focus}
    siblings = sorted(catalog.find_siblings(focus))
    return [index for index in siblings if catalog.entries[index].stems_without_numbers in stems]


def _is_payment_or_time(term: Term) -> bool:
    """The 8 of "a las 8" must not select "Fútbol 8"."""
    is_time = term.is_generic and term.word.number is not None
    return is_time or (term.is_transaction_verb and "payment" in term.concepts)


def _select_required(hits: list[TermHit], names_head: bool) -> list[TermHit]:
    required = [h for h in hits if not (h.term.is_generic or h.term.is_negated or h.is_subject)]
    subjects = [hit for hit in hits if hit.is_subject]
    if required or names_head or not subjects:
        return required
    # "El kilo de ropa" names "Lavado por kilo" by its unit.
    return [hit for hit in hits if len(hit.strengths) == 1 and find_unit(hit.term.word)] or subjects


def _is_incidental(term: Term, terms: list[Term]) -> bool:
    """Return whether `term`, which no product mentions, leaves the product unchanged."""
    if term.is_generic or term.has_flag("strict") or term.has_flag("destination"):
        return "complete" in term.concepts
    previous = next((other for other in terms if other.index == term.index - 1), None)
    if not term.is_purpose:
        # The unit in "el comedor de 6 sillas".
        return bool(previous and previous.counted_stem and previous.previous_text == "de")
    if term.word.number is not None:
        # The model in "para una Dominar 400".
        return previous is not None and not previous.concepts and not previous.is_generic
    return not term.has_flag("subject") and term.concepts.isdisjoint(_PRICED_PURPOSES)
