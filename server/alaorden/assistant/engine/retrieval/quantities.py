"""Tells how many of a product are wanted from the numbers that describe the product."""

from dataclasses import replace

from alaorden.assistant.engine.language.numbers import Unit, find_unit
from alaorden.assistant.engine.language.terms import COUNT_DIMENSION, SERVING_DIMENSION, Term
from alaorden.assistant.engine.language.words import Word
from alaorden.assistant.engine.retrieval.catalog import Catalog, CatalogEntry

MAX_QUANTITY = 9999
MAX_PARTY_SIZE = 10
_COUNT_INTRODUCERS = frozenset({"los", "las", "para", "por", "somos", "son", "tengo"})
# A service is priced by one of these unless it says otherwise.
_IMPLIED_UNITS = frozenset({"session", "night"})
_PHYSICAL_DIMENSIONS = frozenset({"mass", "volume", "gallon", "ounce", "length"})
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


def insert_implied_amount(terms: list[Term]) -> list[Term]:
    """Read "el kilo de queso" as "1 kilo de queso"."""
    expanded = []
    for term in terms:
        if term.previous_text in ("el", "la") and (unit := find_pricing_unit(term)):
            one = Word("1", "1", number=1)
            amount = Term(one, term.index - 1, one.lemma, measure=(unit.dimension, unit.factor))
            expanded += [amount, replace(term, follows_number=True)]
        else:
            expanded.append(term)
    return expanded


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
    has_party_size = any(t.word.number and t.previous_text == "para" for t in entry.name_terms)
    return not (is_sized or has_party_size or dimensions & {SERVING_DIMENSION, COUNT_DIMENSION})


def compute_quantity(catalog: Catalog, index: int, count: Term, counted: Term | None) -> int | None:
    """Return `count` in the unit in which the product is priced, if that is a whole number."""
    entry, value = catalog.entries[index], count.word.number or 0
    if count.measure and (factor := _find_pricing_factor(entry, count.measure[0])):
        value = count.measure[1] / factor
    elif not _counts_units(catalog, index, count, counted):
        return None
    return int(value) if value == int(value) and 1 <= value <= MAX_QUANTITY else None


def find_pricing_unit(term: Term) -> Unit | None:
    """Return the unit in "la libra de papa" and in "Papa libra", but not in "2 libras"."""
    unit = find_unit(term.word)
    is_physical = unit is not None and unit.dimension in _PHYSICAL_DIMENSIONS
    return unit if is_physical and not term.follows_number else None


def _find_pricing_factor(entry: CatalogEntry, dimension: str) -> float | None:
    units = map(find_pricing_unit, entry.name_terms)
    return next((unit.factor for unit in units if unit and unit.dimension == dimension), None)


def _counts_units(catalog: Catalog, index: int, count: Term, counted: Term | None) -> bool:
    entry, value = catalog.entries[index], count.word.number or 0
    if count.previous_text == "para" and not is_sold_per_person(entry):
        return False
    if count.measure and count.measure[0] == SERVING_DIMENSION and is_sold_per_person(entry):
        return value <= MAX_PARTY_SIZE
    if count.measure and count.measure[0] != COUNT_DIMENSION:
        dimension, amount = count.measure
        sizes = {t.measure[1] for t in entry.terms if t.measure and t.measure[0] == dimension}
        names_unit = counted is not None and index in catalog.find_products(counted)
        return {size * value for size in sizes} == {amount} or (
            not sizes and (names_unit or dimension in _IMPLIED_UNITS)
        )
    if entry.is_pack and value > 1 and counted and not counted.is_generic:
        # "12 donas" must not become 12 boxes of "Donas x 6".
        has_pack_name = any(term.measure for term in entry.name_terms)
        return not has_pack_name and index in catalog.heads.find_documents(counted)
    return True
