"""Phrase patterns of the data files; `data/README.md` describes their syntax."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from alaorden.assistant.engine.language.text import fold_text
from alaorden.assistant.engine.language.words import Word

MAX_GAP_WORDS = 4
ANY_NUMBER = "#"


@dataclass(frozen=True)
class Slot:
    alternatives: frozenset[str]
    is_optional: bool
    is_gap: bool
    is_context: bool


@dataclass(frozen=True)
class Pattern:
    label: str
    slots: tuple[Slot, ...]
    is_anchored_at_start: bool
    is_anchored_at_end: bool


@dataclass(frozen=True)
class PatternMatch:
    """`indexes` excludes gaps and context words. `is_exact` is false for an inflected match."""

    label: str
    indexes: tuple[int, ...]
    is_exact: bool
    is_phrase: bool


class PatternSet:
    def __init__(self) -> None:
        self.vocabulary: set[str] = set()
        self.labels_by_word: dict[str, set[str]] = defaultdict(set)
        self._patterns_by_first_word: dict[str, list[Pattern]] = defaultdict(list)

    def add_pattern(self, label: str, source: str) -> None:
        slots = tuple(map(_parse_slot, fold_text(source).strip("^$").split()))
        if slots[0].is_optional or slots[0].is_gap:
            raise ValueError(f"Pattern {source!r} of {label!r} must start with a required word")
        pattern = Pattern(label, slots, source.startswith("^"), source.endswith("$"))
        for word in slots[0].alternatives:
            self._patterns_by_first_word[word].append(pattern)
        for word in slots[0].alternatives if len(slots) == 1 else ():
            self.labels_by_word[word].add(label)
        for slot in slots:
            self.vocabulary.update(filter(str.isalpha, slot.alternatives))

    def find_matches(self, words: Sequence[Word]) -> list[PatternMatch]:
        """Return every match in `words`, including overlapping ones."""
        matches = []
        for start, word in enumerate(words):
            for form in sorted({word.text, word.lemma, *word.inflected_from}):
                for pattern in self._patterns_by_first_word.get(form, ()):
                    if pattern.is_anchored_at_start and start > 0:
                        continue
                    if indexes := _match_slots(pattern, 0, words, start):
                        is_exact = form in (word.text, word.lemma)
                        is_phrase = len(indexes) > 1 or any(s.is_context for s in pattern.slots)
                        matches.append(PatternMatch(pattern.label, indexes, is_exact, is_phrase))
        return matches


def _parse_slot(source: str) -> Slot:
    alternatives = frozenset(source.strip("+?").split("/"))
    return Slot(alternatives, source.endswith("?"), source == "*", source.startswith("+"))


def _match_slots(
    pattern: Pattern, slot_index: int, words: Sequence[Word], word_index: int
) -> tuple[int, ...] | None:
    if slot_index == len(pattern.slots):
        return None if pattern.is_anchored_at_end and word_index < len(words) else ()
    slot = pattern.slots[slot_index]
    if slot.is_gap:
        for next_index in range(word_index, min(word_index + MAX_GAP_WORDS, len(words)) + 1):
            if (rest := _match_slots(pattern, slot_index + 1, words, next_index)) is not None:
                return rest
        return None
    if word_index < len(words) and words[word_index].has_form(slot.alternatives):
        rest = _match_slots(pattern, slot_index + 1, words, word_index + 1)
        if rest is not None:
            return rest if slot.is_context else (word_index, *rest)
    return _match_slots(pattern, slot_index + 1, words, word_index) if slot.is_optional else None
