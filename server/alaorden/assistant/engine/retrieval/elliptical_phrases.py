"""Matches a phrase without a head noun: a follow-up ("el grande") or short name ("el skinny")."""

from alaorden.assistant.engine.language.terms import Term
from alaorden.assistant.engine.retrieval.catalog import Catalog
from alaorden.assistant.engine.retrieval.product_conflicts import exclude_accompaniments
from alaorden.assistant.engine.retrieval.product_ranking import Hints, TermHit

SIZE_CONCEPTS = frozenset({"small", "medium", "large"})


def select_without_head(
    catalog: Catalog,
    candidates: set[int],
    hits: list[TermHit],
    required: list[TermHit],
    hints: Hints,
) -> set[int]:
    names_variant = required or any(
        hit.strengths and (hit.term.is_variant_name or not hit.term.word.is_verb_form)
        for hit in hits
    )
    if names_variant and (siblings := candidates & catalog.find_siblings(hints.focus)):
        return siblings
    subjects = [h for h in hits if required and h.is_subject and candidates & h.strengths.keys()]
    terms = [hit.term for hit in required + subjects]
    if not any(map(_is_noun, terms)):
        modifiers = terms + [hit.term for hit in hits if "plain" in hit.term.concepts]
        return _select_by_modifier(catalog, candidates, modifiers, hints)
    is_specific = not all(hit.is_subject or hit.term.has_flag("subject") for hit in required)
    # "Abrir una moto" asks for a service, and "Copia de llave de moto" is another one.
    if not is_specific and has_unmatched_action(hits):
        return set()
    if not is_complement(terms[0], hits):
        candidates = _exclude_other_items(catalog, candidates, terms)
    names = {i for term in terms if _is_noun(term) for i in catalog.names.find_documents(term)}
    is_in_description = is_specific and (len(terms) > 1 or len(candidates) == 1)
    return candidates if candidates & names or is_in_description else set()


def has_unmatched_action(hits: list[TermHit]) -> bool:
    return any(hit.term.word.is_infinitive and not hit.strengths for hit in hits)


def is_complement(term: Term, hits: list[TermHit]) -> bool:
    """Match "queso" in "la de queso", but not in "precio del queso" or "la caja de queso"."""
    governor = next((hit.term for hit in hits if hit.term.index == term.index - 2), None)
    if governor and ("price" in governor.concepts or governor.has_flag("container")):
        return False
    return term.is_accompaniment or term.previous_text in ("de", "del")


def _is_noun(term: Term) -> bool:
    return term.word.number is None and not term.has_flag("modifier")


def _select_by_modifier(
    catalog: Catalog, candidates: set[int], terms: list[Term], hints: Hints
) -> set[int]:
    """Read "el de 15 kilos" and "la familiar", if only one product has that in its name."""
    modifiers = [term for term in terms if term.concepts or term.measure]
    named = {index for term in modifiers for index in catalog.names.find_documents(term)}
    is_short_name = not hints.focus or any(term.measure for term in modifiers)
    is_size_only = all(term.concepts & SIZE_CONCEPTS for term in modifiers)
    selected = candidates & named
    return selected if len(selected) == 1 and is_short_name and not is_size_only else set()


def _exclude_other_items(catalog: Catalog, candidates: set[int], terms: list[Term]) -> set[int]:
    """Drop the products that only contain, or work on, the item that `terms` name."""
    # Where aquariums are sold, "el acuario de 100 litros" is not "Mantenimiento de acuario".
    if catalog.heads.has_documents(terms[0]):
        for term in terms:
            if term.measure:
                candidates = candidates & catalog.names.find_documents(term).keys()
    # "La sirena" is only a part of the alarm whose description lists it.
    if len(terms) == 1:
        candidates = (candidates & catalog.names.find_documents(terms[0]).keys()) | {
            index
            for index in candidates
            if not any(own.follows_separator for own in catalog.entries[index].description_terms)
        }
    last_noun = [term for term in terms if _is_noun(term)][-1]
    if last_noun.is_in_phrase:
        return candidates
    return exclude_accompaniments(catalog, candidates, last_noun)
