"""Splits a message into clauses, with or without punctuation."""

import re
from dataclasses import dataclass, replace
from datetime import date
from itertools import pairwise

from alaorden.assistant.engine.language.cues import (
    SOCIAL_CUES,
    find_cue_matches,
    find_cues,
    remove_social_phrases,
)
from alaorden.assistant.engine.language.dates import TimeReference, parse_time_reference
from alaorden.assistant.engine.language.term_extraction import DETERMINERS, extract_terms
from alaorden.assistant.engine.language.terms import Term
from alaorden.assistant.engine.language.text import CLAUSE_DELIMITERS
from alaorden.assistant.engine.language.words import Word

_SCENARIO_START_CUES = frozenset({"explanation", "hypothesis"})
_REQUEST_VERBS = frozenset(
    {"querer", "necesitar", "desear", "buscar", "poder", "deber", "pedir", "llegar", "quedar"}
)
_PAST_ACTION_ON_CUSTOMER = re.compile(r"(?<!\bse )\b(?:me|nos) (?:l[ao]s? )?\w+[ae]ron\b")
_OBJECT_PRONOUNS = frozenset({"me", "nos", "le", "lo", "la", "los", "las"})
_PARTICIPLE = re.compile(r"..[ai]d[oa]$")
_THIRD_PERSON_PLURAL = re.compile(r"..[ae]n$")


@dataclass(frozen=True)
class Clause:
    """`words` excludes greetings and courtesies, which remain only as cues."""

    words: list[Word]
    cues: frozenset[str]
    terms: list[Term]
    time_reference: TimeReference
    has_question_mark: bool

    @property
    def text(self) -> str:
        return " ".join(word.text for word in self.words)

    @property
    def has_verb(self) -> bool:
        """Only everyday verbs count: not auxiliaries, participles or a service ("lavar")."""
        return any(
            term.word.is_verb_form
            and term.is_generic
            and not term.is_variant_name
            and term.previous_text not in DETERMINERS | {"de"}
            and not _PARTICIPLE.search(term.lemma)
            for term in self.terms
        )

    def add_cues(self, cues: frozenset[str]) -> "Clause":
        return replace(self, cues=self.cues | cues)


def split_clauses(words: list[Word], today: date) -> list[Clause]:
    clauses = []
    start = 0
    for end, word in enumerate([*words, Word(".", ".")]):
        if word.text not in CLAUSE_DELIMITERS:
            continue
        parts = _split_at_conjunctions(words[start:end])
        for number, part in enumerate(parts, start=1):
            clause = create_clause(part, today, word.text == "?" and number == len(parts))
            clauses += _split_scenario(clause, today)
        start = end + 1
    return clauses


def create_clause(words: list[Word], today: date, has_question_mark: bool) -> Clause:
    content, social_cues = remove_social_phrases(words)
    time_reference = parse_time_reference(content, today)
    terms = extract_terms(content, time_reference.word_indexes)
    cues = (find_cues(content) - SOCIAL_CUES) | social_cues
    if terms and _is_offer_verb(terms[0]):
        cues |= {"stock"}
    if _addresses_business(terms):
        cues |= {"question"}
    if any("defect" in term.concepts and term.previous_text == "se" for term in terms):
        cues |= {"fault"}
    if _PAST_ACTION_ON_CUSTOMER.search(" ".join(word.text for word in content)):
        cues |= {"past_purchase"}
    if _is_implicit_price_question(content, cues):
        cues |= {"price"}
    if _starts_in_first_person(content):
        cues |= {"explanation"}
    return Clause(content, cues, terms, time_reference, has_question_mark)


def join_clauses(clauses: list[Clause], today: date) -> Clause:
    words: list[Word] = []
    for clause in clauses:
        words += [Word(",", ","), *clause.words] if words else clause.words
    return create_clause(words, today, any(clause.has_question_mark for clause in clauses))


def _is_offer_verb(term: Term) -> bool:
    """A clause that starts like "lavan tenis" asks whether the business does so."""
    is_verb = term.word.is_verb_form or not term.concepts
    is_plural = _THIRD_PERSON_PLURAL.search(term.word.text) is not None
    return (
        term.index <= 1
        and not term.is_generic
        and is_verb
        and is_plural
        and term.previous_text not in DETERMINERS
    )


def _addresses_business(terms: list[Term]) -> bool:
    """Customers omit the question mark: "si llevo la medida me cortan el vidrio"."""
    return any(
        term.previous_text in _OBJECT_PRONOUNS
        and not term.is_generic
        and term.word.is_verb_form
        and _THIRD_PERSON_PLURAL.search(term.word.text)
        for term in terms
    )


def _is_implicit_price_question(words: list[Word], cues: frozenset[str]) -> bool:
    """A "cuánto" that asks for nothing else asks for a price: "cuánto corte y barba"."""
    starts_clause = any(word.text == "cuanto" for word in words[:2])
    return starts_clause and not cues & {"not_price", "duration", "frequency"}


def _starts_in_first_person(words: list[Word]) -> bool:
    """Match the start of "manejo Uber" and "me motilo cada semana"."""
    verb = next((word for word in words[:2] if word.text != "me"), None)
    is_request_verb = verb is not None and not _REQUEST_VERBS.isdisjoint(verb.inflected_from)
    return (
        verb is not None
        and verb.is_verb_form
        and verb.text.endswith("o")
        and not (is_request_verb or verb.text.endswith(("ndo", "ado", "ido", "rlo")))
    )


def _split_at_conjunctions(words: list[Word]) -> list[list[Word]]:
    """Split where a second question or an explanation starts."""
    starts = {m.indexes[0] for m in find_cue_matches(words) if m.label == "clause_start"}
    return [words[start:end] for start, end in pairwise(sorted({0, *starts, len(words)}))]


def _split_scenario(clause: Clause, today: date) -> list[Clause]:
    """Split "voy en moto hay dónde parquear" into the situation and the question."""
    matches = find_cue_matches(clause.words)
    opening_ends = [
        m.indexes[-1] for m in matches if m.label in _SCENARIO_START_CUES and m.indexes[0] <= 1
    ]
    if _starts_in_first_person(clause.words):
        opening_ends.append(1)
    starts = [
        match.indexes[0]
        for match in matches
        if match.label == "question_start"
        and opening_ends
        and match.indexes[0] > max(min(opening_ends), 1)
    ]
    if not starts:
        return [clause]
    scenario = create_clause(clause.words[: min(starts)], today, has_question_mark=False)
    question = create_clause(clause.words[min(starts) :], today, has_question_mark=True)
    return [
        scenario.add_cues(frozenset({"scenario"})),
        question.add_cues(clause.cues & SOCIAL_CUES),
    ]
