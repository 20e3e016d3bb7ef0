"""Weighs a question's terms: how much each counts for a passage that has it, and against one
that does not.
"""

import math
from dataclasses import dataclass, replace

from alaorden.assistant.engine.language.questions import Question
from alaorden.assistant.engine.language.terms import Term, get_search_keys
from alaorden.assistant.engine.retrieval.catalog import Catalog
from alaorden.assistant.engine.retrieval.term_index import TermIndex

GENERIC_WEIGHT = 0.2
GENERIC_CONCEPT_WEIGHT = 0.4
MODIFIER_WEIGHT = 0.5
CONTEXT_FACTOR = 0.7
# A word of a phrase means something else on its own: "cancelar con Nequi" and "cancelar".
PHRASE_WORD_FACTOR = 0.55
RARE_TERM_FACTOR = 1.45
MAX_PASSAGES_OF_RARE_TERM = 2
RARITY_SLOPE = 0.35

FOCUS_MISS_FACTOR = 1.5
PREDICATE_MISS_FACTOR = 1.8
OTHER_MISS_FACTOR = 0.8
CONTEXT_MISS_FACTOR = 0.25
UNRELATED_PRODUCT_WEIGHT = 0.3
# The word after one of these is what the question asks: "¿el parqueadero es techado?"
_PREDICATE_VERBS = frozenset({"tiene", "tienen", "hay", "es", "son"})
_DELIVERY_CONCEPTS = frozenset({"delivery", "arrival", "carry"})
_DEFINITE_ARTICLES = frozenset({"el", "la", "los", "las"})


@dataclass(frozen=True)
class QueryTerm:
    """`strengths` has the strength with which each passage satisfies `term`.

    A distinctive term names no product or broad topic, and only one or two passages have it.
    """

    term: Term
    keys: frozenset[str]
    strengths: dict[int, float]
    weight: float
    miss_weight: float
    is_context: bool
    is_distinctive: bool
    is_product: bool
    is_subject: bool
    is_served_place: bool

    @property
    def rarity(self) -> float:
        return 1 / (1 + RARITY_SLOPE * math.log(max(len(self.strengths), 1)))

    @property
    def is_essential(self) -> bool:
        """Return whether `term` is the predicate, or a focus that another passage is about."""
        has_own_passage = self.is_distinctive and bool(self.strengths)
        return self.miss_weight >= (FOCUS_MISS_FACTOR if has_own_passage else PREDICATE_MISS_FACTOR)

    def weigh_miss(self, passage_names_product: bool) -> float:
        """A general policy applies to any product; one about another product does not."""
        if self.is_product and not passage_names_product and not self.term.has_flag("decisive"):
            return min(self.miss_weight, UNRELATED_PRODUCT_WEIGHT * self.weight)
        return self.miss_weight


def prepare_query(
    question: Question, index: TermIndex, catalog: Catalog, served_places: set[str]
) -> list[QueryTerm]:
    """An answer need not repeat `served_places`, the lemmas of the city and the delivery area."""
    query: dict[frozenset[str] | str, QueryTerm] = {}
    for is_context, terms in ((False, question.clause.terms), (True, question.context_terms)):
        for term in terms:
            identity = term.concepts if term.weight == 1 and term.concepts else term.lemma
            if identity in query:
                continue
            # A text about "otros municipios" is not about the business's own city.
            is_served_place = term.lemma in served_places and not term.is_generic
            searched = replace(term, concepts=frozenset()) if is_served_place else term
            strengths = index.find_documents(
                searched, PHRASE_WORD_FACTOR if term.is_in_phrase else 1
            )
            is_product = catalog.names.has_documents(term)
            is_subject = catalog.is_business_subject(term)
            is_rare = len(strengths) <= MAX_PASSAGES_OF_RARE_TERM
            is_distinctive = is_rare and _is_narrow(term) and not (is_product or is_subject)
            is_incidental_payment = "payment" in term.concepts and _is_incidental_payment(
                term, question, is_context
            )
            hit_weight = (
                GENERIC_CONCEPT_WEIGHT
                if is_incidental_payment
                else _weigh_hit(term, is_subject, is_distinctive)
            )
            # A workshop's warranty is about its repairs, whether it says so or not.
            is_activity = (
                term.has_flag("activity") and not is_rare and term not in question.subject_terms[:1]
            )
            is_implied = is_subject or is_served_place or is_activity
            query[identity] = QueryTerm(
                term=term,
                keys=frozenset(get_search_keys(term)),
                strengths=strengths,
                weight=hit_weight * (CONTEXT_FACTOR if is_context else 1),
                miss_weight=0 if is_implied else _weigh_miss(term, question, is_context),
                is_context=is_context,
                is_distinctive=is_distinctive,
                is_product=is_product,
                is_subject=is_subject,
                is_served_place=is_served_place,
            )
    return list(query.values())


def _is_incidental_payment(term: Term, question: Question, is_context: bool) -> bool:
    """Match "pagar" in "¿puedo entrenar antes de pagar?", which is not about payment methods."""
    has_other_subject = is_context or len(question.subject_terms) > 1
    return term.is_transaction_verb and not term.is_in_phrase and has_other_subject


def _is_narrow(term: Term) -> bool:
    return not (term.is_generic or term.has_flag("broad") or term.is_plain_number)


def _weigh_hit(term: Term, is_subject: bool, is_distinctive: bool) -> float:
    if is_subject:
        return (GENERIC_WEIGHT if term.has_flag("subject") else MODIFIER_WEIGHT) * term.weight
    return _get_base_weight(term) * (RARE_TERM_FACTOR if is_distinctive else 1)


def _weigh_miss(term: Term, question: Question, is_context: bool) -> float:
    if term.is_generic:
        return 0
    if term.has_flag("decisive") or (term.has_flag("strict") and not is_context):
        return math.inf
    if _is_delivery_destination(term, question):
        return math.inf
    if is_context:
        return 0 if question.subject_terms else CONTEXT_MISS_FACTOR * _get_base_weight(term)
    others = [other for other in question.subject_terms if not other.is_transaction_verb]
    if term.is_alternative or (others and term.is_transaction_verb):
        return CONTEXT_MISS_FACTOR * _get_base_weight(term)
    # The first specific word is usually what the question asks for: "¿dan clases de panadería?"
    first, last = (others or question.subject_terms)[0], question.subject_terms[-1]
    # After a subject with an article, it is the last: "¿el soporte funciona en Linux?"
    has_definite_subject = first.index == 1 and first.previous_text in _DEFINITE_ARTICLES
    is_predicate = has_definite_subject and term is last and term is not first
    # So is the noun after a leading "qué": "¿qué leche le doy al bebé?"
    if is_predicate or (term.index == 1 and term.previous_text in ("que", "cual")):
        return _get_base_weight(term) * PREDICATE_MISS_FACTOR
    # Its complement is part of it: "¿tienen piscina de olas?"
    follows_first = term.previous_text == "de" and term.index == first.index + 2
    is_complement = follows_first and "offer" in question.cues
    is_focus = term is first or is_complement or term.previous_text in _PREDICATE_VERBS
    if is_focus and term.word.number is not None and not term.measure:
        return FOCUS_MISS_FACTOR * MODIFIER_WEIGHT
    return _get_base_weight(term) * (FOCUS_MISS_FACTOR if is_focus else OTHER_MISS_FACTOR)


def _is_delivery_destination(term: Term, question: Question) -> bool:
    """The local delivery fee does not answer "estoy en Cali, ¿me lo mandan?"."""
    asks_delivery = any(other.concepts & _DELIVERY_CONCEPTS for other in question.clause.terms)
    return asks_delivery and term.has_flag("destination") and bool(term.previous_text)


def _get_base_weight(term: Term) -> float:
    if term.is_generic:
        return (GENERIC_CONCEPT_WEIGHT if term.concepts else GENERIC_WEIGHT) * term.weight
    if term.is_plain_number:
        return GENERIC_WEIGHT
    return term.weight * (MODIFIER_WEIGHT if term.has_flag("modifier") else 1)
