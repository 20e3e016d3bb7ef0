"""Turns words into terms, each with its concepts and its role in the clause."""

import re
from collections.abc import Collection
from dataclasses import replace

from alaorden.assistant.engine.language.lexicon import COMMON_WORD, STOPWORD, load_lexicon
from alaorden.assistant.engine.language.morphology import get_stem
from alaorden.assistant.engine.language.numbers import find_unit
from alaorden.assistant.engine.language.patterns import PatternMatch
from alaorden.assistant.engine.language.terms import COUNT_DIMENSION, Term
from alaorden.assistant.engine.language.words import Word

DETERMINERS = frozenset({"el", "un", "una", "del", "al", "unos", "unas", "algun", "alguna"})
MAX_NEGATION_WORDS = 6
_NEGATION = re.compile(
    r"\b(?:sin|pero no|no quiero|(?<!para )que no (?:sea|tenga|lleve|traiga)n?)"
    r"(?: (?:el|l[ao]s?|una?|de|con|en|tan))*$"
)
_CLITICS = frozenset({"me", "te", "se", "le", "les", "nos"})
_PREPOSITIONS = frozenset({"a", "de", "en", "con", "hasta", "desde"})
_SEPARATORS = frozenset({"y", "o", "e", ",", "+", "mas", "tambien"})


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
            content = [i for i in indexes if STOPWORD not in single_labels.get(i, ())]
            if index not in (content or indexes[-1:]):
                continue
            labels, weight = phrase_labels, 1 / max(len(content), 1)
        is_stopword = labels == {STOPWORD} and words[index].number is None
        if is_stopword or not words[index].text[0].isalnum():
            continue
        term = replace(_create_term(words, index, labels, weight), is_in_phrase=index in phrases)
        previous = terms[-1] if terms else None
        term = _mark_role(term, words[:index], previous)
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
        if match.is_exact:
            exact.setdefault(index, set()).add(match.label)
        elif not (match.label == COMMON_WORD and _is_verb_homograph(words, index)):
            inflected.setdefault(index, set()).add(match.label)
    # "Puede" is a form of "poder" before it is one of "podar".
    auxiliaries = {index: {STOPWORD} for index in inflected if STOPWORD in inflected[index]}
    # After a pronoun it is also the verb: "me quito".
    homographs = {
        index: exact[index] | inflected[index]
        for index in exact.keys() & inflected.keys() - auxiliaries.keys()
        if index > 0 and words[index - 1].text in _CLITICS
    }
    return inflected | auxiliaries | exact | homographs


def _is_verb_homograph(words: list[Word], index: int) -> bool:
    """No conjugated verb follows an article or a preposition: "a Suba" is not "subir"."""
    word, previous_text = words[index], words[index - 1].text if index else ""
    follows_preposition = previous_text in _PREPOSITIONS and not word.is_infinitive
    has_complement = any(after.text in ("de", "del") for after in words[index + 1 : index + 2])
    is_noun_phrase = previous_text in ("la", "los", "las") and has_complement
    return word.is_verb_form and (
        previous_text in DETERMINERS or follows_preposition or is_noun_phrase
    )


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
    concepts = frozenset(labels - {STOPWORD, COMMON_WORD})
    if concepts:
        is_generic = all("generic" in load_lexicon().concepts[name].flags for name in concepts)
    else:
        is_generic = bool(
            (labels and word.number is None) or find_unit(word)
        ) or word.lemma.endswith(("mente", "isimo", "isima"))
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


def _mark_role(term: Term, earlier_words: list[Word], previous: Term | None) -> Term:
    """Set the flags that the function words between `previous` and `term` determine."""
    skipped_words = earlier_words[previous.index + 1 if previous else 0 :]
    skipped = {word.text for word in skipped_words}
    follows_separator = bool(skipped & _SEPARATORS)
    preceding_text = " ".join(word.text for word in earlier_words[-MAX_NEGATION_WORDS:])
    continues_purpose = previous is not None and previous.is_purpose and not follows_separator
    # The "le" of "cambiarle el vidrio a la mesa" announces what receives the service.
    has_dative = any(w.is_infinitive and w.text.endswith(("le", "les")) for w in earlier_words)
    continues_recipient = previous is not None and previous.is_recipient and not follows_separator
    return replace(
        term,
        is_recipient=(has_dative and bool(skipped & {"a", "al"})) or continues_recipient,
        is_negated=_NEGATION.search(preceding_text) is not None,
        is_purpose="para" in skipped or continues_purpose,
        is_accompaniment="con" in skipped,
        is_alternative="o" in skipped,
        follows_separator=follows_separator,
        follows_number=bool(earlier_words) and earlier_words[-1].number is not None,
        previous_text=skipped_words[-1].text if skipped_words else "",
    )
