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
DETERMINERS = frozenset({"el", "un", "una", "del", "al", "unos", "unas", "algun", "alguna"})
_ARTICLES = DETERMINERS | {"la", "los", "las"}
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
    is_in_phrase: bool = False
    is_negated: bool = False
    is_purpose: bool = False
    is_accompaniment: bool = False
    is_alternative: bool = False
    follows_separator: bool = False
    previous_text: str = ""
    # For a number: its value in the base unit of its dimension, if a unit follows it.
    measure: tuple[str, float] | None = None
    counted_stem: str | None = None

    @property
    def parent_concepts(self) -> frozenset[str]:
        concepts = load_lexicon().concepts
        return frozenset(parent for name in self.concepts for parent in concepts[name].satisfies)

    @property
    def is_transaction_verb(self) -> bool:
        """Paying and sending are how most things are obtained: "¿toca pagar inscripción?"."""
        return self.word.is_verb_form and self.concepts in ({"payment"}, {"delivery"})

    @property
    def is_plain_number(self) -> bool:
        """A number in a phrase, such as the age in "tiene 15", has a concept."""
        return self.word.number is not None and not self.concepts

    def has_flag(self, flag: str) -> bool:
        return any(flag in load_lexicon().concepts[name].flags for name in self.concepts)

    def get_query_keys(self) -> dict[str, float]:
        """Return the index keys that satisfy this term in a customer's message."""
        concepts = load_lexicon().concepts
        related = {other for name in self.concepts for other in concepts[name].satisfied_by}
        keys = {f"concept:{name}": RELATED_STRENGTH for name in related}
        if self.word.number is not None:
            # "3 pisos" must not match "3 leches", nor "12 onzas" match "12 porciones".
            form = "unitless" if self.measure else "uncounted" if self.counted_stem else "number"
            keys[f"{form}:{self.lemma}"] = STEM_STRENGTH
        return keys | self._get_own_keys()

    def get_document_keys(self) -> dict[str, float]:
        """Return the keys under which this term is indexed in the business's data."""
        keys = self._get_own_keys()
        if self.word.number is not None:
            keys[f"number:{self.lemma}"] = 1
            if not self.counted_stem:
                keys[f"uncounted:{self.lemma}"] = 1
            return keys if self.measure else keys | {f"unitless:{self.lemma}": 1}
        if self.is_generic:
            # The noun "pase" must not match the verb "pasa" through their common stem.
            keys = {key.replace("stem:", "generic_stem:"): value for key, value in keys.items()}
        # A separate key space keeps two kinds of one concept ("perro", "gato") from matching.
        kinds = {f"kind_of:{name}": RELATED_STRENGTH for name in self.parent_concepts}
        return kinds | dict.fromkeys(keys, 1.0)

    def _get_own_keys(self) -> dict[str, float]:
        keys = {f"concept:{name}": SYNONYM_STRENGTH for name in self.concepts}
        if self.word.number is None:
            verbs = self.word.inflected_from if self.word.is_verb_form else ()
            stems = {f"stem:{get_stem(form)}": STEM_STRENGTH for form in (self.lemma, *verbs)}
            # A shared stem is too weak for a strict noun: "marca" and "marco".
            is_strict_noun = self.has_flag("strict") and not self.word.is_verb_form
            return keys | ({} if is_strict_noun else stems) | {f"word:{self.lemma}": 1}
        if self.measure:
            keys[f"measure:{self.measure[0]}:{self.measure[1]:g}"] = 1
        if self.counted_stem:
            keys[f"counted:{self.counted_stem}:{self.lemma}"] = 1
        return keys


def get_search_keys(term: Term) -> dict[str, float]:
    """Return the keys to look up for `term`: its own, and those of its more specific kinds."""
    keys = term.get_query_keys()
    if term.is_generic:
        keys |= {key.replace("stem:", "generic_stem:"): value for key, value in keys.items()}
    return {f"kind_of:{name}": 1.0 for name in term.concepts} | keys


def extract_terms(words: list[Word], generic_indexes: Collection[int] = ()) -> list[Term]:
    """Return the terms of `words`. The words at `generic_indexes` (dates) become generic."""
    matches = load_lexicon().concept_patterns.find_matches(words)
    single_labels = _select_labels(words, [match for match in matches if not match.is_phrase])
    phrases = _select_phrases([match for match in matches if match.is_phrase])
    terms: list[Term] = []
    for index in range(len(words)):
        labels, weight = single_labels.get(index, set()), 1.0
        if index in phrases:
            phrase_labels, indexes = phrases[index]
            content = [i for i in indexes if _STOPWORD not in single_labels.get(i, ())]
            if index not in (content or indexes[-1:]):
                continue
            labels, weight = phrase_labels, 1 / max(len(content), 1)
        if (labels == {_STOPWORD} and words[index].number is None) or not words[index].text[
            0
        ].isalnum():
            continue
        term = replace(_create_term(words, index, labels, weight), is_in_phrase=index in phrases)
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
        if words[index].number is not None:
            continue
        is_noun = index > 0 and words[index - 1].text in DETERMINERS | {"en"}
        if match.is_exact:
            exact.setdefault(index, set()).add(match.label)
        elif not (is_noun and words[index].is_verb_form and match.label == _COMMON_WORD):
            inflected.setdefault(index, set()).add(match.label)
    # "Puede" is a form of "poder" before it is one of "podar".
    auxiliaries = {index: {_STOPWORD} for index in inflected if _STOPWORD in inflected[index]}
    return inflected | auxiliaries | exact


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
        is_generic = bool(
            (labels and word.number is None) or find_unit(word)
        ) or word.lemma.endswith(("mente", "isimo"))
    term = Term(word, index, word.lemma, concepts, is_generic, weight)
    if word.number is None:
        return term
    following = words[index + 1] if index + 1 < len(words) else None
    if following and (unit := find_unit(following)):
        return replace(term, measure=(unit.dimension, word.number * unit.factor))
    if index > 0 and words[index - 1].text == "por":
        return replace(term, measure=(COUNT_DIMENSION, word.number))
    if following and following.text.endswith("s") and following.text != following.lemma:
        return replace(term, counted_stem=get_stem(following.lemma))
    return term


def _mark_role(term: Term, skipped_words: list[Word], previous: Term | None) -> Term:
    """Set the flags that the function words between `previous` and `term` determine."""
    skipped = {word.text for word in skipped_words}
    follows_separator = bool(skipped & _SEPARATORS)
    follows_sin = previous is not None and previous.lemma == "sin" and skipped <= _ARTICLES
    continues_purpose = previous is not None and previous.is_purpose and not follows_separator
    return replace(
        term,
        is_negated=follows_sin,
        is_purpose="para" in skipped or continues_purpose,
        is_accompaniment="con" in skipped,
        is_alternative="o" in skipped,
        follows_separator=follows_separator,
        previous_text=skipped_words[-1].text if skipped_words else "",
    )
