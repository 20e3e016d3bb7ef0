"""The product index: which products a term describes."""

from dataclasses import dataclass, replace
from functools import cached_property

from alaorden.assistant.engine.language.analyzer import Analyzer
from alaorden.assistant.engine.language.lexicon import load_lexicon
from alaorden.assistant.engine.language.morphology import get_stem
from alaorden.assistant.engine.language.numbers import find_unit
from alaorden.assistant.engine.language.term_extraction import extract_terms
from alaorden.assistant.engine.language.terms import COUNT_DIMENSION, Term
from alaorden.assistant.engine.language.text import split_sentences
from alaorden.assistant.engine.language.words import Word
from alaorden.assistant.engine.retrieval.term_index import TermIndex
from alaorden.assistant.engine.types import Business, Product

DESCRIPTION_WEIGHT = 0.7
SOLD_AS_WEIGHT = 0.6
MIN_SUBJECT_MENTIONS = 3


@dataclass(frozen=True)
class MeasureRange:
    dimension: str
    minimum: float
    maximum: float


@dataclass(frozen=True)
class CatalogEntry:
    """`head` is the noun that says what the product is: "torta" in "Torta de chocolate"."""

    product: Product
    name_terms: list[Term]
    description_terms: list[Term]
    name_stems: frozenset[str]
    head: Term | None
    parent_concepts: frozenset[str]

    @property
    def terms(self) -> list[Term]:
        return self.name_terms + self.description_terms

    @cached_property
    def essential_terms(self) -> list[Term]:
        """Return the words of the name that a customer must say to name the product in full."""
        return list(filter(_is_essential, self.name_terms)) or self.name_terms

    @property
    def has_number(self) -> bool:
        return any(term.word.number for term in self.name_terms)

    @property
    def stems_without_numbers(self) -> frozenset[str]:
        """Products that differ only in a measure have the same stems."""
        words = (term.word for term in self.name_terms)
        return frozenset(get_stem(w.lemma) for w in words if not (w.number or find_unit(w)))

    @property
    def is_bundle(self) -> bool:
        return any("bundle" in term.concepts for term in self.name_terms[:1])

    @property
    def is_pack(self) -> bool:
        measures = (term.measure for term in self.terms)
        return any(
            measure[0] == COUNT_DIMENSION and measure[1] > 1 for measure in measures if measure
        )


class Catalog:
    def __init__(self, business: Business, analyzer: Analyzer) -> None:
        products = business.products
        self.entries: list[CatalogEntry] = []
        self.indexes_by_id = {product.id: index for index, product in enumerate(products)}
        self.heads = TermIndex()
        self.names = TermIndex()
        self.accompaniments = TermIndex()
        self._texts = TermIndex()
        self._negated_texts = TermIndex()
        self._ranges: list[tuple[int, MeasureRange]] = []
        for product in products:
            self._add_product(product, analyzer)
        self._prose, self._proper_names = TermIndex(), TermIndex()
        faq_texts = [f"{faq.question} {faq.answer}" for faq in business.faqs]
        for index, text in enumerate([*split_sentences(business.knowledge), *faq_texts]):
            self._prose.add_terms(index, extract_terms(analyzer.read_business_words(text)))
        for name in (business.name, *(branch.name for branch in business.branches)):
            self._proper_names.add_terms(0, extract_terms(analyzer.read_business_words(name)))

    def is_business_subject(self, term: Term) -> bool:
        """Return whether `term` is the business's name or what it works on ("perro" for a vet).

        Customers mention it in any question, so an answer need not.
        """
        if term.is_generic:
            return False
        # A branch named "Taller Centro" does not make "curso" the business's subject.
        own_word = replace(term, concepts=frozenset()) if term.has_flag("broad") else term
        if self._proper_names.has_documents(own_word):
            return term.has_flag("subject") or not self.names.has_documents(term)
        if not term.has_flag("subject"):
            return False
        mention_count = len(self._prose.find_documents(term)) + len(
            self._texts.find_documents(term)
        )
        return mention_count >= MIN_SUBJECT_MENTIONS

    def find_products(self, term: Term) -> dict[int, float]:
        """Return the strength with which each product's name or description satisfies `term`."""
        strengths = (self._negated_texts if term.is_negated else self._texts).find_documents(term)
        for name in {
            other for own in term.concepts for other in load_lexicon().concepts[own].sold_as
        }:
            substitute = replace(term, concepts=frozenset({name}))
            strengths = (
                dict.fromkeys(self._texts.find_documents(substitute), SOLD_AS_WEIGHT) | strengths
            )
        if term.measure:
            dimension, value = term.measure
            for index, bounds in self._ranges:
                if bounds.dimension == dimension and bounds.minimum <= value <= bounds.maximum:
                    strengths.setdefault(index, DESCRIPTION_WEIGHT)
        return strengths

    def find_products_out_of_range(self, term: Term) -> set[int]:
        """Return the products for other values than `term`: "de 3 a 11 años" for "2 años"."""
        if term.measure is None or term.is_generic:
            return set()
        dimension, value = term.measure
        ranges = [(index, item) for index, item in self._ranges if item.dimension == dimension]
        in_range = {index for index, item in ranges if item.minimum <= value <= item.maximum}
        return {index for index, _ in ranges} - in_range

    def find_siblings(self, indexes: list[int]) -> set[int]:
        """Return the products of the same kind as those at `indexes`, including them."""
        heads = {head.lemma: head for index in indexes if (head := self.entries[index].head)}
        return {index for head in heads.values() for index in self.names.find_documents(head)}

    def find_product(self, product_id: str) -> Product | None:
        index = self.indexes_by_id.get(product_id)
        return None if index is None else self.entries[index].product

    def _add_product(self, product: Product, analyzer: Analyzer) -> None:
        index = len(self.entries)
        name_words = analyzer.read_business_words(product.name)
        description_words = analyzer.read_business_words(product.description)
        name_terms, description_terms = extract_terms(name_words), extract_terms(description_words)
        head = _find_head(name_terms)
        parents = frozenset().union(*(t.parent_concepts for t in name_terms + description_terms))
        stems = frozenset(get_stem(term.lemma) for term in name_terms)
        self.entries.append(
            CatalogEntry(product, name_terms, description_terms, stems, head, parents)
        )
        # "Combo" in "Combo familiar" is generic, but it also says what the product is.
        containers = [
            term
            for term in name_terms[:1]
            if term.is_generic and (term.concepts or find_unit(term.word))
        ]
        self.heads.add_terms(index, [head, *containers] if head else [])
        self.names.add_terms(index, name_terms)
        self.accompaniments.add_terms(
            index, filter(is_accompaniment, name_terms + description_terms)
        )
        for words, terms, weight in (
            (name_words, name_terms, 1.0),
            (description_words, description_terms, DESCRIPTION_WEIGHT),
        ):
            self._texts.add_terms(index, (term for term in terms if not term.is_negated), weight)
            self._negated_texts.add_terms(index, (t for t in terms if t.is_negated), weight)
            self._ranges += [(index, bounds) for bounds in _find_ranges(words, terms)]


def is_accompaniment(product_term: Term) -> bool:
    is_filling = product_term.previous_text == "de" and product_term.has_flag("ingredient")
    return product_term.is_accompaniment or is_filling


def _is_essential(name_term: Term) -> bool:
    """A name's "clásico", "libra" or leading "servicio" can be omitted, but its "casa" cannot."""
    is_everyday_word = name_term.has_flag("descriptor") or not name_term.concepts
    is_qualifier = is_everyday_word and name_term.index > 0 and not find_unit(name_term.word)
    return not name_term.is_generic or is_qualifier


def _find_head(name_terms: list[Term]) -> Term | None:
    """Prefer a specific noun, then a generic one: "Sesión familiar" is a session."""
    nouns = [t for t in name_terms if t.word.number is None and not t.has_flag("modifier")]
    specific_nouns = [term for term in nouns if not term.is_generic]
    return next(iter(specific_nouns or nouns or name_terms), None)


def _find_ranges(words: list[Word], terms: list[Term]) -> list[MeasureRange]:
    """Read "hasta 10 kg", "de 10 a 25 kg" and "más de 25 kg"."""
    ranges = []
    for term in terms:
        if not term.measure or not term.word.number:
            continue
        dimension, value = term.measure
        before = words[max(term.index - 2, 0) : term.index]
        texts = {word.text for word in before}
        if len(before) == 2 and before[0].number is not None and before[1].text in ("a", "y"):
            minimum = before[0].number * value / term.word.number
            ranges.append(MeasureRange(dimension, minimum, value))
        elif texts & {"hasta", "menos", "maximo", "menor", "menores"}:
            ranges.append(MeasureRange(dimension, 0, value))
        elif texts & {"mas", "desde", "mayor", "mayores"}:
            ranges.append(MeasureRange(dimension, value, float("inf")))
    return ranges
