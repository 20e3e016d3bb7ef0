"""Finds the phrases that signal what a clause asks or reports."""

from alaorden.assistant.engine.language.lexicon import load_lexicon
from alaorden.assistant.engine.language.patterns import PatternMatch
from alaorden.assistant.engine.language.words import Word

SOCIAL_CUES = frozenset({"greeting", "thanks", "farewell", "courtesy"})


def find_cue_matches(words: list[Word]) -> list[PatternMatch]:
    """A `not_X` match cancels the `X` matches that it overlaps."""
    matches = load_lexicon().cue_patterns.find_matches(words)
    cancelled = {
        (match.label.removeprefix("not_"), index)
        for match in matches
        if match.label.startswith("not_")
        for index in match.indexes
    }
    return [
        match
        for match in matches
        if not any((match.label, index) in cancelled for index in match.indexes)
    ]


def find_cues(words: list[Word]) -> frozenset[str]:
    return frozenset(match.label for match in find_cue_matches(words))


def remove_social_phrases(words: list[Word]) -> tuple[list[Word], frozenset[str]]:
    """Return `words` without greetings and courtesies, and the cues of what was removed."""
    matches = [
        match
        for match in find_cue_matches(words)
        if match.label in SOCIAL_CUES and match.is_exact and not _is_plural_vocative(match, words)
    ]
    removed_indexes = {index for match in matches for index in match.indexes}
    remaining = [word for index, word in enumerate(words) if index not in removed_indexes]
    cues = frozenset(match.label for match in matches)
    if not matches:
        return remaining, cues
    # An anchored phrase can match only once its neighbours are gone: "qué más mi gente".
    remaining, more_cues = remove_social_phrases(remaining)
    return remaining, cues | more_cues


def _is_plural_vocative(match: PatternMatch, words: list[Word]) -> bool:
    """Customers say "mano" to address someone, but "manos" to ask for a manicure."""
    word = words[match.indexes[0]]
    return match.label == "courtesy" and len(match.indexes) == 1 and word.text != word.lemma
