"""Tells how many of a product are wanted from the numbers that describe the product."""

from alaorden.assistant.engine.language.terms import COUNT_DIMENSION, Term
from alaorden.assistant.engine.retrieval.catalog import Catalog, CatalogEntry

MAX_QUANTITY = 9999
MAX_PARTY_SIZE = 10
SERVING_DIMENSION = "serving"
_COUNT_INTRODUCERS = frozenset({"los", "las", "para", "por", "somos", "son", "tengo"})
# A service is priced by one of these unless it says otherwise.
_IMPLIED_UNITS = frozenset({"session", "night"})
_BUYING_VERBS = frozenset({"llevar", "comprar", "pedir"})


def find_leading_number(catalog: Catalog, terms: list[Term]) -> Term | None:
    """Return the number that precedes the product's first word: "6 pandebonos"."""
    for term in terms:
        if term.word.number is not None and not term.is_generic:
            return term
        if term.word.is_verb_form:
            continue
        if (catalog.heads.find_documents if term.is_generic else catalog.find_products)(term):
            break
    return None


def find_trailing_number(terms: list[Term]) -> Term | None:
    """Return the number in "la limpieza para los 3" or "el tour para 2 personas"."""
    verb_indexes = {t.index for t in terms if not _BUYING_VERBS.isdisjoint(t.word.inflected_from)}
    for term in reversed(terms):
        is_introduced = term.previous_text in _COUNT_INTRODUCERS or term.index - 1 in verb_indexes
        counts_people = term.measure is None or term.measure[0] in (
            SERVING_DIMENSION,
            COUNT_DIMENSION,
        )
        if is_introduced and counts_people and 1 <= (term.word.number or 0) <= MAX_PARTY_SIZE:
            return term
    return None


def asks_for_two(terms: list[Term], entries: list[CatalogEntry]) -> bool:
    """Return whether "un par de" means two, as it does except for things sold in pairs."""
    says_pair = any(term.lemma == "par" and term.previous_text == "un" for term in terms)
    return says_pair and not any(
        term.lemma == "par" or "sold_in_pairs" in term.concepts | term.parent_concepts
        for entry in entries
        for term in entry.terms
    )


def has_number(entry: CatalogEntry, number: Term) -> bool:
    """Return whether `number` is part of the product ("tres leches") or the size of its pack."""
    if number.measure and number.measure[0] != COUNT_DIMENSION:
        return True
    return any(
        term.measure == number.measure
        or (term.lemma, term.counted_stem) == (number.lemma, number.counted_stem)
        for term in entry.terms
    )


def is_sold_per_person(entry: CatalogEntry) -> bool:
    dimensions = {term.measure[0] for term in entry.terms if term.measure}
    is_sized = any(term.concepts & {"large", "family_size", "couple"} for term in entry.name_terms)
    return not is_sized and dimensions.isdisjoint({SERVING_DIMENSION, COUNT_DIMENSION})


def can_count(catalog: Catalog, index: int, count: Term, counted: Term | None) -> bool:
    """Return whether `count` is a whole number of the unit in which the product is priced."""
    entry, value = catalog.entries[index], count.word.number or 0
    if value != int(value) or not 1 <= value <= MAX_QUANTITY:
        return False
    if count.measure and count.measure[0] == SERVING_DIMENSION and is_sold_per_person(entry):
        return value <= MAX_PARTY_SIZE
    if count.measure and count.measure[0] != COUNT_DIMENSION:
        dimension, amount = count.measure
        sizes = {t.measure[1] for t in entry.terms if t.measure and t.measure[0] == dimension}
        names_unit = counted is not None and index in catalog.find_products(counted)
        return sizes == {amount / value} or (
            not sizes and (names_unit or dimension in _IMPLIED_UNITS)
        )
    if entry.is_pack and value > 1 and counted and not counted.is_generic:
        # "12 donas" must not become 12 boxes of "Donas x 6".
        has_pack_name = any(term.measure for term in entry.name_terms)
        return not has_pack_name and index in catalog.heads.find_documents(counted)
    return True
