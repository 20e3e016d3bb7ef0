"""Reads a customer's message into clauses, and the business's texts into terms."""

from collections.abc import Iterable
from dataclasses import dataclass, replace
from datetime import date
from itertools import pairwise

from alaorden.assistant.engine.language.dates import TimeReference, parse_time_reference
from alaorden.assistant.engine.language.lexicon import load_lexicon
from alaorden.assistant.engine.language.morphology import get_singular
from alaorden.assistant.engine.language.numbers import merge_numbers
from alaorden.assistant.engine.language.spelling import Speller
from alaorden.assistant.engine.language.terms import Term, extract_terms
from alaorden.assistant.engine.language.text import CLAUSE_DELIMITERS, split_tokens
from alaorden.assistant.engine.language.words import Word
from alaorden.assistant.engine.types import Synonym

SOCIAL_CUES = frozenset({"greeting", "thanks", "farewell", "courtesy"})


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

    def add_cues(self, cues: frozenset[str]) -> "Clause":
        return replace(self, cues=self.cues | cues)


class Analyzer:
    def __init__(self, business_texts: Iterable[str], synonyms: Iterable[Synonym]) -> None:
        self._speller = Speller(split_tokens(" ".join(business_texts)))
        self._replacements = {
            phrase: _expand_abbreviations(synonym.meaning)
            for synonym in synonyms
            if (phrase := tuple(map(get_singular, _expand_abbreviations(synonym.word))))
        }

    def read_business_words(self, text: str) -> list[Word]:
        tokens = _expand_abbreviations(text)
        return merge_numbers([self._speller.read_business_word(token) for token in tokens])

    def read_customer_words(self, text: str) -> list[Word]:
        tokens = self._replace_synonyms(_expand_abbreviations(text))
        return merge_numbers([self._speller.read_customer_word(token) for token in tokens])

    def _replace_synonyms(self, tokens: list[str]) -> list[str]:
        lengths = sorted({len(phrase) for phrase in self._replacements}, reverse=True)
        replaced: list[str] = []
        index = 0
        while index < len(tokens):
            phrases = (tuple(map(get_singular, tokens[index : index + size])) for size in lengths)
            phrase = next((phrase for phrase in phrases if phrase in self._replacements), None)
            replaced += self._replacements[phrase] if phrase else [tokens[index]]
            index += len(phrase) if phrase else 1
        return replaced


def find_cues(words: list[Word]) -> frozenset[str]:
    """Return the cues in `words`. A `not_X` match cancels the `X` matches that it overlaps."""
    matches = load_lexicon().cue_patterns.find_matches(words)
    cancelled = {
        (match.label.removeprefix("not_"), index)
        for match in matches
        if match.label.startswith("not_")
        for index in match.indexes
    }
    return frozenset(
        match.label
        for match in matches
        if not any((match.label, index) in cancelled for index in match.indexes)
    )


def split_clauses(words: list[Word], today: date) -> list[Clause]:
    clauses = []
    start = 0
    for end, word in enumerate([*words, Word(".", ".")]):
        if word.text not in CLAUSE_DELIMITERS:
            continue
        parts = _split_at_conjunctions(words[start:end])
        clauses += [create_clause(part, today, word.text == "?") for part in parts]
        start = end + 1
    return clauses


def create_clause(words: list[Word], today: date, has_question_mark: bool) -> Clause:
    social_matches = [
        match
        for match in load_lexicon().cue_patterns.find_matches(words)
        if match.label in SOCIAL_CUES and match.is_exact
    ]
    social_indexes = {index for match in social_matches for index in match.indexes}
    content = [word for index, word in enumerate(words) if index not in social_indexes]
    time_reference = parse_time_reference(content, today)
    return Clause(
        words=content,
        cues=(find_cues(content) - SOCIAL_CUES) | {match.label for match in social_matches},
        terms=extract_terms(content, time_reference.word_indexes),
        time_reference=time_reference,
        has_question_mark=has_question_mark,
    )


def _split_at_conjunctions(words: list[Word]) -> list[list[Word]]:
    """Split where a second question or an explanation starts without punctuation."""
    matches = load_lexicon().cue_patterns.find_matches(words)
    starts = {match.indexes[0] for match in matches if match.label == "clause_start"}
    boundaries = sorted({0, *starts, len(words)})
    return [words[start:end] for start, end in pairwise(boundaries)]


def _expand_abbreviations(text: str) -> list[str]:
    abbreviations = load_lexicon().abbreviations
    return [word for token in split_tokens(text) for word in abbreviations.get(token, [token])]
