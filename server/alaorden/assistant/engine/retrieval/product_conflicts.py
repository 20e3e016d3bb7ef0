"""Excludes the products that share a phrase's nouns but contradict one of its other words."""

from collections.abc import Set
from dataclasses import replace

from alaorden.assistant.engine.language.numbers import find_unit
from alaorden.assistant.engine.language.terms import Term, get_search_keys
from alaorden.assistant.engine.retrieval.catalog import Catalog, CatalogEntry, is_accompaniment
from alaorden.assistant.engine.retrieval.product_ranking import TermHit, list_unmentioned_terms
from alaorden.assistant.engine.retrieval.quantities import find_pricing_unit


def exclude_conflicts(
    catalog: Catalog, candidates: set[int], hits: list[TermHit], context_terms: list[Term]
) -> set[int]:
    terms = [hit.term for hit in hits]
    for term in (*terms, *context_terms):
        candidates = candidates - catalog.find_products_out_of_range(term)
        if term.axes and not term.is_negated:
            others = candidates - catalog.find_products(term).keys()
            candidates = candidates - {
                index for index in others if _has_other_value(catalog.entries[index], term, terms)
            }
    for term in context_terms:
        if term.is_negated and not term.is_generic:
            candidates = candidates - catalog.names.find_documents(term).keys()
    for hit in hits:
        satisfying = candidates & hit.strengths.keys()
        if hit.term.is_negated:
            candidates = satisfying or _exclude_having(catalog, candidates, hit.term)
        elif hit.term.word.is_infinitive and hit.term.previous_text == "por" and hit.strengths:
            # "¿Cuánto por abrirlo?" asks for that service, whatever else the message mentions.
            candidates = satisfying
        elif single_units := _select_single_units(catalog, candidates, hit.term):
            candidates = single_units
        elif hit.term.has_flag("subject") or _selects_variant(hit, hits):
            candidates = satisfying | {
                index
                for index in candidates - satisfying
                if not _is_other_variant(catalog.entries[index], hit.term, terms)
            }
    return candidates


def exclude_accompaniments(catalog: Catalog, candidates: set[int], term: Term) -> set[int]:
    """Drop "Pasadía con almuerzo" for "almuerzo", and "Empanada de queso" for "queso"."""
    if term.is_accompaniment:
        return candidates
    keys = get_search_keys(term).keys()
    indexes = candidates & catalog.accompaniments.find_documents(term).keys()
    indexes -= catalog.heads.find_documents(term).keys()
    return candidates - {i for i in indexes if _is_only_accompaniment(catalog.entries[i], keys)}


def _is_only_accompaniment(entry: CatalogEntry, keys: Set[str]) -> bool:
    matches = [own for own in entry.terms if keys & own.get_document_keys().keys()]
    return all(map(is_accompaniment, matches))


def _has_other_value(entry: CatalogEntry, term: Term, terms: list[Term]) -> bool:
    """Match "Corte de dama" for "mi esposo", unless `terms` ask for "dama" themselves."""
    values = [own for own in entry.name_terms if own.axes & term.axes]
    return bool(list_unmentioned_terms(values, terms))


def _exclude_having(catalog: Catalog, candidates: set[int], term: Term) -> set[int]:
    """Read "el tamal sin chocolate". If no candidate has chocolate, the data does not say."""
    having = candidates & catalog.find_products(replace(term, is_negated=False)).keys()
    return candidates - having if having else set()


def _select_single_units(catalog: Catalog, candidates: set[int], term: Term) -> set[int]:
    """Read "el yogur de litro" as 1 litre, and "la libra de café" as 500 g."""
    unit = find_pricing_unit(term)
    if unit is None:
        return set()
    measure = (unit.dimension, unit.factor)
    return {i for i in candidates if any(t.measure == measure for t in catalog.entries[i].terms)}


def _selects_variant(hit: TermHit, hits: list[TermHit]) -> bool:
    """Return whether a term that a match need not account for still tells products apart."""
    term = hit.term
    if term.has_flag("container") or term.has_flag("variant") or find_pricing_unit(term):
        return True
    # Other words describe the product only right after its name: "silicona en barra".
    noun_index = term.index - (2 if term.previous_text in ("de", "en") else 1)
    follows_name = any(other.strengths and other.term.index == noun_index for other in hits)
    is_noun = term.word.is_infinitive or not term.word.is_verb_form
    is_everyday_noun = term.is_generic and is_noun and not term.concepts
    is_complement = term.previous_text == "de" and (is_everyday_noun or hit.is_subject)
    return follows_name and (term.has_flag("descriptor") or is_complement)


def _is_other_variant(entry: CatalogEntry, term: Term, terms: list[Term]) -> bool:
    """Return whether the name of `entry`, which lacks `term`, has another word in its stead."""
    unmentioned = list_unmentioned_terms(entry.name_terms, terms)
    if term.has_flag("subject"):
        # A bath for dogs is not a bath for a cat: both are kinds of one concept.
        is_other_kind = (term.parent_concepts - {"sold_in_pairs"}) & entry.parent_concepts
        # "Batería de moto" names a kind of battery, whereas "kilo de ropa" is an amount.
        names_kind = term.previous_text == "de" and not any(find_unit(t.word) for t in terms)
        return bool(is_other_kind or (unmentioned and names_kind))
    if term.has_flag("container"):
        return any(own.has_flag("container") or find_pricing_unit(own) for own in unmentioned)
    return bool(unmentioned)
