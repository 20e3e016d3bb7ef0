"""The index of FAQs and of the sentences of the free text."""

import re

from alaorden.assistant.engine.language.analyzer import Analyzer
from alaorden.assistant.engine.language.cues import find_cues
from alaorden.assistant.engine.language.questions import ANSWER_TYPE_CUES, Question
from alaorden.assistant.engine.language.term_extraction import extract_terms
from alaorden.assistant.engine.language.terms import Term
from alaorden.assistant.engine.language.text import fold_text, split_sentences
from alaorden.assistant.engine.retrieval.answer_types import find_answer_types
from alaorden.assistant.engine.retrieval.catalog import Catalog
from alaorden.assistant.engine.retrieval.passage_record import Passage
from alaorden.assistant.engine.retrieval.passage_scoring import (
    TIMING_CUES,
    PassageMatch,
    score_passage,
)
from alaorden.assistant.engine.retrieval.query_terms import prepare_query
from alaorden.assistant.engine.retrieval.term_index import TermIndex
from alaorden.assistant.engine.types import Business, Source, SourceKind

FAQ_ANSWER_WEIGHT = 0.85
# A second passage is added when it scores almost as well and covers the same places.
RUNNER_UP_RATIO = 0.75
# An accepted passage is dropped if a rejected one is much closer to the question.
MIN_RATIO_TO_BEST = 0.7
_PLACE_NAME = re.compile(r"(?<=[a-záéíóú,] )[A-ZÁÉÍÓÚ]\w+")
_EXCEPTION = re.compile(r"\b(?:no|menos|excepto|salvo)\b", re.IGNORECASE)
_LIMIT = re.compile(
    r"\b(?:(?:hasta|desde|mas de|menos de|partir de) (?:\w+ )?\d|minim[ao]|maxim[ao])"
)
_EMAIL_ADDRESS = re.compile(r"\w@\w+\.\w")
_FULFILMENT_CONCEPTS = frozenset({"delivery", "manufacture", "repair"})


class PassageIndex:
    def __init__(self, business: Business, analyzer: Analyzer, catalog: Catalog) -> None:
        self.passages: list[Passage] = []
        self._index = TermIndex()
        self._analyzer = analyzer
        self._catalog = catalog
        self._served_places = {word.lemma for word in analyzer.read_business_words(business.city)}
        for faq in business.faqs:
            self._add_passage(faq.answer, Source(SourceKind.FAQ, faq.id, faq.question))
        for sentence in _group_sentences(business.knowledge, analyzer):
            self._add_passage(sentence, Source(SourceKind.KNOWLEDGE, None, sentence))

    def rank_passages(self, question: Question) -> list[PassageMatch]:
        """Return every passage that has anything in common with `question`, best first."""
        query = prepare_query(question, self._index, self._catalog, self._served_places)
        indexes = {index for item in query for index in item.strengths}
        asks_timing = bool(question.cues & TIMING_CUES)
        matches = [
            score_passage(passage, query, question)
            for passage in self.passages
            if passage.index in indexes or (asks_timing and passage.is_lead_time)
        ]
        return sorted(matches, key=lambda match: -match.score)

    def find_answers(self, question: Question) -> list[PassageMatch]:
        """Return the one or two passages that answer `question`, or none."""
        ranked = self.rank_passages(question)
        accepted = [
            match
            for match in ranked
            if match.is_same_question
            or (match.is_accepted and match.score >= ranked[0].score * MIN_RATIO_TO_BEST)
        ]
        if not accepted or accepted[0].is_same_question:
            return accepted[:1]
        best = accepted[0]
        return [best] + [
            match
            for match in accepted[1:2]
            if match.score >= best.score * RUNNER_UP_RATIO
            and match.matched_places >= best.matched_places
        ]

    def _add_passage(self, text: str, source: Source) -> None:
        index, is_faq = len(self.passages), source.kind is SourceKind.FAQ
        title_words = self._analyzer.read_business_words(source.title)
        title_terms = extract_terms(title_words)
        self._index.add_terms(index, title_terms)
        answer_terms = self._read_terms(text) if is_faq else []
        self._index.add_terms(index, answer_terms, FAQ_ANSWER_WEIGHT)
        if _EMAIL_ADDRESS.search(text):
            self._index.add_terms(index, self._read_terms("correo"))
        is_about_delivery = any(t.concepts & {"delivery", "arrival"} for t in title_terms)
        if is_about_delivery and not _EXCEPTION.search(text):
            names = " ".join(_PLACE_NAME.findall(text))
            self._served_places |= {
                word.lemma for word in self._analyzer.read_business_words(names)
            }
        specific = [term for term in title_terms if not term.is_generic]
        # "¿Tapan tatuajes viejos?" is about more than the tattoos that the business sells.
        is_product_only = is_faq and all(map(self._is_product_noun, specific))
        topic_terms = title_terms if is_product_only else specific or title_terms
        title_cues = find_cues(title_words) if is_faq else frozenset()
        question_cues = title_cues & ANSWER_TYPE_CUES
        is_about_fulfilment = "turnaround" in title_cues or all(
            term.concepts & _FULFILMENT_CONCEPTS for term in specific
        )
        self.passages.append(
            Passage(
                index=index,
                text=text,
                source=source,
                topic=[(term.weight, frozenset(term.get_document_keys())) for term in topic_terms],
                leading_keys=_get_leading_keys(title_terms) | _get_leading_keys(answer_terms),
                question_cues=question_cues,
                answer_types=find_answer_types(text),
                names_product=any(map(self._catalog.heads.has_documents, specific)),
                states_limit=_LIMIT.search(fold_text(f"{source.title} {text}")) is not None,
                is_lead_time=is_about_fulfilment and bool(question_cues & TIMING_CUES),
            )
        )

    def _read_terms(self, text: str) -> list[Term]:
        return extract_terms(self._analyzer.read_business_words(text))

    def _is_product_noun(self, term: Term) -> bool:
        catalog = self._catalog
        return catalog.heads.has_documents(term) and not catalog.is_business_subject(term)


def _get_leading_keys(terms: list[Term]) -> frozenset[str]:
    first = next((term for term in terms if not term.is_generic), None)
    return frozenset(first.get_document_keys() if first else ())


def _group_sentences(knowledge: str, analyzer: Analyzer) -> list[str]:
    """Split `knowledge` into sentences; one that refers back stays with its predecessor."""
    groups: list[str] = []
    for sentence in split_sentences(knowledge):
        if groups and "back_reference" in find_cues(analyzer.read_business_words(sentence)):
            groups[-1] += f" {sentence}"
        else:
            groups.append(sentence)
    return groups
