"""Matches one noun phrase to products, and refuses if any of its words is unaccounted for."""

from dataclasses import dataclass, replace

from alaorden.assistant.engine.language.numbers import find_unit
from alaorden.assistant.engine.language.terms import Term, get_search_keys
from alaorden.assistant.engine.retrieval.catalog import Catalog, CatalogEntry
from alaorden.assistant.engine.retrieval.product_conflicts import exclude_conflicts
from alaorden.assistant.engine.retrieval.product_ranking import (
    Hints,
    TermHit,
    is_fully_named,
    rank_candidates,
)

# Purposes for which a business often has a different price.
_PRICED_PURPOSES = frozenset({"child", "baby"})
_SIZES = frozenset({"small", "medium", "large"})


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
    names_head = not candidates.isdisjoint(head_hits)
    if not names_head:
        candidates = _select_without_head(catalog, candidates, hits, required, hints)
    if not candidates:
        return _match_relative_size(catalog, terms, hints)
    best = rank_candidates(catalog, candidates, hits, head_hits, hints)
    if ignored and len(best) > 1:
        return None
    # After dropping a word, or with only everyday words, the rest must name the product in full.
    names_unit = any(find_unit(term.word) for term in terms) and not _has_unmatched_action(hits)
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


def find_siblings(catalog: Catalog, focus: list[int]) -> set[int]:
    """Return the products of the same kind as those in `focus`, including them."""
    heads = {head.lemma: head for index in focus if (head := catalog.entries[index].head)}
    return {index for head in heads.values() for index in catalog.names.find_documents(head)}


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
    if any(term.concepts & _SIZES for entry in entries for term in entry.name_terms):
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
    siblings = sorted(find_siblings(catalog, focus))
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


def _select_without_head(
    catalog: Catalog,
    candidates: set[int],
    hits: list[TermHit],
    required: list[TermHit],
    hints: Hints,
) -> set[int]:
    """A phrase without a head noun is a follow-up ("el grande") or a short name ("el skinny")."""
    names_variant = required or any(
        hit.strengths and not hit.term.word.is_verb_form for hit in hits
    )
    if names_variant and (siblings := candidates & find_siblings(catalog, hints.focus)):
        return siblings
    subjects = [h for h in hits if required and h.is_subject and candidates & h.strengths.keys()]
    terms = [hit.term for hit in required + subjects]
    nouns = [term for term in terms if term.word.number is None and not term.has_flag("modifier")]
    if not nouns:
        # "El de 15 kilos" and "la familiar", if only one product has that in its name.
        marks = terms or [hit.term for hit in hits if "plain" in hit.term.concepts]
        marks = [term for term in marks if term.concepts or term.measure]
        named = {i for term in marks for i in catalog.names.find_documents(term)} & candidates
        is_short_name = not hints.focus or any(term.measure for term in marks)
        is_size_only = all(term.concepts & _SIZES for term in marks)
        return named if len(named) == 1 and is_short_name and not is_size_only else set()
    is_complement = terms[0].is_accompaniment or terms[0].previous_text in ("de", "del")
    has_container = any(hit.term.has_flag("container") for hit in hits)
    if len(terms) == 1 and (has_container or not is_complement):
        candidates = {i for i in candidates if not _is_accompaniment(catalog.entries[i], terms[0])}
    is_in_name = any(candidates & catalog.names.find_documents(term).keys() for term in nouns)
    is_specific = not all(hit.is_subject or hit.term.has_flag("subject") for hit in required)
    # "Abrir una moto" asks for a service, and "Copia de llave de moto" is another one.
    if not is_specific and _has_unmatched_action(hits):
        return set()
    is_in_description = is_specific and (len(terms) > 1 or len(candidates) == 1)
    return candidates if is_in_name or is_in_description else set()


def _has_unmatched_action(hits: list[TermHit]) -> bool:
    return any(hit.term.word.is_infinitive and not hit.strengths for hit in hits)


def _is_accompaniment(entry: CatalogEntry, term: Term) -> bool:
    """Match "almuerzo" in "Pasadía con almuerzo", which only comes with one."""
    keys = get_search_keys(term).keys()
    matches = [own for own in entry.terms if keys & own.get_document_keys().keys()]
    return bool(matches) and all(own.is_accompaniment for own in matches)
