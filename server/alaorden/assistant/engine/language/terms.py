"""Turns words into terms: the units that retrieval compares."""

from collections.abc import Collection
from dataclasses import dataclass, replace

from alaorden.assistant.engine.language.lexicon import load_lexicon
from alaorden.assistant.engine.language.morphology import get_stem
from alaorden.assistant.engine.language.numbers import find_unit
from alaorden.assistant.engine.language.patterns import PatternMatch
from alaorden.assistant.engine.language.words import Word

SYNONYM_STRENGTH = 0.95
STEM_STRENGTH = 0.9
RELATED_STRENGTH = 0.8
COUNT_DIMENSION = "count"

_STOPWORD = "stopword"
_COMMON_WORD = "common_word"
_DETERMINERS = frozenset({"el", "un", "una", "del", "al", "unos", "unas", "algun", "alguna"})
_ARTICLES = _DETERMINERS | {"la", "los", "las"}
_SEPARATORS = frozenset({"y", "o", "e", ",", "+", "mas", "tambien"})


@dataclass(frozen=True)
class Term:
    """A content word. A generic term can support a match but never has to be accounted for."""

    word: Word
    index: int
    lemma: str
    concepts: frozenset[str] = frozenset()
    is_generic: bool = False
    # The words of one phrase ("tarjeta de regalo") share a total weight of 1.
    weight: float = 1
    is_negated: bool = False
    is_purpose: bool = False
    follows_separator: bool = False
    # For a number: its value in the base unit of its dimension, if a unit follows it.
    measure: tuple[str, float] | None = None
    counted_stem: str | None = None

    def has_flag(self, flag: str) -> bool:
        return any(flag in load_lexicon().concepts[name].flags for name in self.concepts)

    def get_query_keys(self) -> dict[str, float]:
        """Return the index keys that satisfy this term in a customer's message."""
        if self.word.number is not None:
            bare_key = f"bare:{self.lemma}" if self.measure else f"number:{self.lemma}"
            return {bare_key: STEM_STRENGTH} | self._get_own_keys()
        concepts = load_lexicon().concepts
        related = {other for name in self.concepts for other in concepts[name].satisfied_by}
        return {f"concept:{name}": RELATED_STRENGTH for name in related} | self._get_own_keys()

    def get_document_keys(self) -> dict[str, float]:
        """Return the keys under which this term is indexed in the business's data."""
        keys = self._get_own_keys()
        if self.word.number is not None:
            keys[f"number:{self.lemma}"] = 1
            return keys if self.measure else keys | {f"bare:{self.lemma}": 1}
        concepts = load_lexicon().concepts
        related = {other for name in self.concepts for other in concepts[name].satisfies}
        # A separate key space keeps two kinds of one concept ("perro", "gato") from matching.
        return {f"kind_of:{name}": RELATED_STRENGTH for name in related} | dict.fromkeys(keys, 1.0)

    def _get_own_keys(self) -> dict[str, float]:
        keys = {f"concept:{name}": SYNONYM_STRENGTH for name in self.concepts}
        if self.word.number is None:
            return keys | {f"stem:{get_stem(self.lemma)}": STEM_STRENGTH, f"word:{self.lemma}": 1}
        if self.measure:
            keys[f"measure:{self.measure[0]}:{self.measure[1]:g}"] = 1
        if self.counted_stem:
            keys[f"counted:{self.counted_stem}:{self.lemma}"] = 1
        return keys


def get_search_keys(term: Term) -> dict[str, float]:
    """Return the keys to look up for `term`: its own, and those of its more specific kinds."""
    return {f"kind_of:{name}": 1.0 for name in term.concepts} | term.get_query_keys()


def extract_terms(words: list[Word], generic_indexes: Collection[int] = ()) -> list[Term]:
    """Return the terms of `words`. The words at `generic_indexes` (dates) become generic."""
    matches = load_lexicon().concept_patterns.find_matches(words)
    single_labels = _select_labels(words, [match for match in matches if len(match.indexes) == 1])
    phrases = _select_phrases([match for match in matches if len(match.indexes) > 1])
    terms: list[Term] = []
    for index in range(len(words)):
        labels, weight = single_labels.get(index, set()), 1.0
        if index in phrases:
            phrase_labels, indexes = phrases[index]
            content = [i for i in indexes if _STOPWORD not in single_labels.get(i, ())]
            if index not in (content or indexes[-1:]):
                continue
            labels, weight = phrase_labels, 1 / max(len(content), 1)
        if labels == {_STOPWORD} or not words[index].text[0].isalnum():
            continue
        term = _create_term(words, index, labels, weight)
        previous = terms[-1] if terms else None
        term = _mark_role(term, words[previous.index + 1 if previous else 0 : index], previous)
        terms.append(replace(term, is_generic=True) if index in generic_indexes else term)
    return terms


def _select_labels(words: list[Word], matches: list[PatternMatch]) -> dict[int, set[str]]:
    """Prefer a word's own entry to that of the verb or masculine form that it resembles."""
    exact: dict[int, set[str]] = {}
    inflected: dict[int, set[str]] = {}
    for match in matches:
        index = match.indexes[0]
        is_noun = index > 0 and words[index - 1].text in _DETERMINERS
        if match.is_exact:
            exact.setdefault(index, set()).add(match.label)
        elif not (is_noun and words[index].is_verb_form and match.label == _COMMON_WORD):
            inflected.setdefault(index, set()).add(match.label)
    return inflected | exact


def _select_phrases(matches: list[PatternMatch]) -> dict[int, tuple[set[str], tuple[int, ...]]]:
    """Assign each word to the longest phrase that contains it."""
    phrases: dict[int, tuple[set[str], tuple[int, ...]]] = {}
    for match in sorted(matches, key=lambda match: -len(match.indexes)):
        taken = [phrases[index] for index in match.indexes if index in phrases]
        if not taken:
            phrases.update(dict.fromkeys(match.indexes, ({match.label}, match.indexes)))
        elif taken[0][1] == match.indexes:
            taken[0][0].add(match.label)
    return phrases


def _create_term(words: list[Word], index: int, labels: set[str], weight: float) -> Term:
    word = words[index]
    concepts = frozenset(labels - {_STOPWORD, _COMMON_WORD})
    if concepts:
        is_generic = all("generic" in load_lexicon().concepts[name].flags for name in concepts)
    else:
        is_generic = bool(labels or find_unit(word)) or word.lemma.endswith(("mente", "isimo"))
    lemma = min(word.inflected_from) if word.is_verb_form and word.inflected_from else word.lemma
    term = Term(word, index, lemma, concepts, is_generic, weight)
    if word.number is None:
        return term
    following = words[index + 1] if index + 1 < len(words) else None
    if following and (unit := find_unit(following)):
        return replace(term, measure=(unit.dimension, word.number * unit.factor))
    if index > 0 and words[index - 1].text == "por":
        return replace(term, measure=(COUNT_DIMENSION, word.number))
    return replace(term, counted_stem=get_stem(following.lemma) if following else None)


def _mark_role(term: Term, skipped_words: list[Word], previous: Term | None) -> Term:
    """Set the flags that the function words between `previous` and `term` determine."""
    skipped = {word.text for word in skipped_words}
    follows_separator = bool(skipped & _SEPARATORS)
    continues_purpose = previous is not None and previous.is_purpose and not follows_separator
    return replace(
        term,
        is_negated=previous is not None and previous.lemma == "sin" and skipped <= _ARTICLES,
        is_purpose="para" in skipped or continues_purpose,
        follows_separator=follows_separator,
    )
