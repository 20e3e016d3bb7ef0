"""Retrieval over FAQs and the sentences of the free text, with abstention.

A passage is accepted only if the terms that it satisfies outweigh those that it leaves
unaccounted for, and it contains the type of answer that was asked for.
"""

import math
from dataclasses import dataclass

from alaorden.assistant.engine.language.analyzer import Analyzer, find_cues
from alaorden.assistant.engine.language.questions import ANSWER_TYPE_CUES, Question
from alaorden.assistant.engine.language.terms import Term, extract_terms, get_search_keys
from alaorden.assistant.engine.language.text import split_sentences
from alaorden.assistant.engine.retrieval.answer_types import find_answer_types
from alaorden.assistant.engine.retrieval.catalog import Catalog
from alaorden.assistant.engine.retrieval.term_index import TermIndex
from alaorden.assistant.engine.types import Business, Source, SourceKind

FAQ_ANSWER_WEIGHT = 0.85
GENERIC_WEIGHT = 0.25
MODIFIER_WEIGHT = 0.5
CONTEXT_WEIGHT = 0.7
UNRELATED_PRODUCT_WEIGHT = 0.3
ANSWER_TYPE_EVIDENCE = 0.2
MIN_EVIDENCE = 0.6
MIN_EVIDENCE_PER_MISS = 1.6
# A second passage is added when it scores almost as well as the first.
RUNNER_UP_RATIO = 0.88


@dataclass(frozen=True)
class Passage:
    """`topic_terms` are the specific terms of an FAQ's question, or of the sentence itself."""

    text: str
    source: Source
    topic_terms: list[Term]
    question_cues: frozenset[str]
    answer_types: frozenset[str]
    names_product: bool


@dataclass(frozen=True)
class PassageMatch:
    passage: Passage
    score: float
    is_accepted: bool
    is_same_question: bool
    has_miss: bool


@dataclass(frozen=True)
class _QueryTerm:
    term: Term
    strengths: dict[int, float]
    weight: float
    rarity: float
    is_context: bool
    is_product: bool


class PassageIndex:
    def __init__(self, business: Business, analyzer: Analyzer, catalog: Catalog) -> None:
        self.passages: list[Passage] = []
        self._index = TermIndex()
        self._analyzer = analyzer
        self._catalog = catalog
        own_terms = extract_terms(analyzer.read_business_words(business.city))
        self._own_concepts = {name for term in own_terms for name in term.concepts}
        for faq in business.faqs:
            source = Source(SourceKind.FAQ, faq.id, faq.question)
            self._add_passage(faq.question, faq.answer, source)
        for sentence in _group_sentences(business.knowledge, analyzer):
            self._add_passage(sentence, sentence, Source(SourceKind.KNOWLEDGE, None, sentence))

    def rank_passages(self, question: Question) -> list[PassageMatch]:
        """Return every passage that shares a term with `question`, best first."""
        query = self._prepare_query(question)
        indexes = {index for item in query if not item.term.is_generic for index in item.strengths}
        if not any(not item.term.is_generic for item in query):
            indexes = {index for item in query for index in item.strengths}
        keys = {key for item in query for key in get_search_keys(item.term)}
        matches = [self._score_passage(index, query, keys, question) for index in sorted(indexes)]
        return sorted(matches, key=lambda match: -match.score)

    def find_answers(self, question: Question) -> list[PassageMatch]:
        """Return the one or two passages that answer `question`, or none."""
        accepted = [match for match in self.rank_passages(question) if match.is_accepted]
        if not accepted or accepted[0].is_same_question:
            return accepted[:1]
        return [
            match for match in accepted[:2] if match.score >= accepted[0].score * RUNNER_UP_RATIO
        ]

    def _add_passage(self, topic: str, text: str, source: Source) -> None:
        topic_words = self._analyzer.read_business_words(topic)
        topic_terms = extract_terms(topic_words)
        self._index.add_terms(len(self.passages), topic_terms)
        is_faq = source.kind is SourceKind.FAQ
        if is_faq:
            answer_terms = extract_terms(self._analyzer.read_business_words(text))
            self._index.add_terms(len(self.passages), answer_terms, FAQ_ANSWER_WEIGHT)
        specific_terms = [term for term in topic_terms if not term.is_generic]
        self.passages.append(
            Passage(
                text=text,
                source=source,
                topic_terms=specific_terms or topic_terms,
                question_cues=find_cues(topic_words) & ANSWER_TYPE_CUES if is_faq else frozenset(),
                answer_types=find_answer_types(text),
                names_product=any(map(self._catalog.heads.find_documents, specific_terms)),
            )
        )

    def _prepare_query(self, question: Question) -> list[_QueryTerm]:
        query: list[_QueryTerm] = []
        seen: set[tuple[object, float]] = set()
        for is_context, terms in ((False, question.clause.terms), (True, question.context_terms)):
            for term in terms:
                identity = (term.concepts if term.weight == 1 and term.concepts else term.lemma, 1)
                if identity in seen:
                    continue
                seen.add(identity)
                strengths = self._index.find_documents(term)
                query.append(
                    _QueryTerm(
                        term=term,
                        strengths=strengths,
                        weight=_get_weight(term) * (CONTEXT_WEIGHT if is_context else 1),
                        rarity=1 / (1 + 0.35 * math.log(max(len(strengths), 1))),
                        is_context=is_context,
                        is_product=bool(self._catalog.names.find_documents(term)),
                    )
                )
        return query

    def _score_passage(
        self, index: int, query: list[_QueryTerm], query_keys: set[str], question: Question
    ) -> PassageMatch:
        passage = self.passages[index]
        hits = [item for item in query if index in item.strengths]
        missed = [item for item in query if index not in item.strengths]
        asked_types = question.cues & ANSWER_TYPE_CUES
        has_answer_type = asked_types <= passage.answer_types | passage.question_cues
        evidence = sum(item.weight * item.strengths[index] for item in hits)
        miss = sum(self._get_miss_weight(item, passage) for item in missed)
        topic_coverage = _measure_topic_coverage(passage, query_keys)
        is_faq = passage.source.kind is SourceKind.FAQ
        is_same_question = (
            is_faq and topic_coverage > 0.99 and miss == 0 and asked_types == passage.question_cues
        )
        evidence += ANSWER_TYPE_EVIDENCE if asked_types else 0
        is_accepted = (
            has_answer_type
            and (evidence >= MIN_EVIDENCE or is_same_question)
            and evidence >= miss * MIN_EVIDENCE_PER_MISS
            and (is_same_question or _has_anchor(hits, bool(asked_types)))
        )
        score = sum(item.weight * item.strengths[index] * item.rarity for item in hits)
        score += 0.4 * topic_coverage - 0.5 * min(miss, 3)
        score += 0.2 * len(asked_types & passage.question_cues)
        score -= 0.15 * len(passage.question_cues - asked_types)
        return PassageMatch(passage, score, is_accepted, is_same_question and is_accepted, miss > 0)

    def _get_miss_weight(self, item: _QueryTerm, passage: Passage) -> float:
        term = item.term
        if term.is_generic or term.concepts & self._own_concepts:
            return 0
        if term.has_flag("strict") and not item.is_product:
            return 0.5 if item.is_context else math.inf
        if item.is_context:
            return 0
        if item.is_product and not passage.names_product:
            return UNRELATED_PRODUCT_WEIGHT * item.weight
        return item.weight * (0.6 if term.is_purpose and not term.concepts else 1)


def _get_weight(term: Term) -> float:
    if term.is_generic:
        return GENERIC_WEIGHT * term.weight
    if term.word.number is not None:
        return GENERIC_WEIGHT
    return term.weight * (MODIFIER_WEIGHT if term.has_flag("modifier") else 1)


def _measure_topic_coverage(passage: Passage, query_keys: set[str]) -> float:
    """Return the share of the passage's topic that the question mentions."""
    total = sum(term.weight for term in passage.topic_terms)
    covered = sum(
        term.weight
        for term in passage.topic_terms
        if not query_keys.isdisjoint(term.get_document_keys())
    )
    return covered / total if total else 0


def _has_anchor(hits: list[_QueryTerm], asks_answer_type: bool) -> bool:
    """Return whether the passage shares more with the question than the name of a product."""
    specific = [item for item in hits if not item.term.is_generic]
    if any(not item.is_product for item in specific):
        return True
    return bool(specific) and (asks_answer_type or len(hits) > len(specific))


def _group_sentences(knowledge: str, analyzer: Analyzer) -> list[str]:
    """Split `knowledge` into sentences; one that refers back stays with its predecessor."""
    groups: list[str] = []
    for sentence in split_sentences(knowledge):
        if groups and "back_reference" in find_cues(analyzer.read_business_words(sentence)):
            groups[-1] += f" {sentence}"
        else:
            groups.append(sentence)
    return groups
