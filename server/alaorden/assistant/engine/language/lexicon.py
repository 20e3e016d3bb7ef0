"""Loads the data files; `data/README.md` describes their format."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, field
from functools import cache
from pathlib import Path

from alaorden.assistant.engine.language.patterns import PatternSet
from alaorden.assistant.engine.language.text import fold_text

DATA_DIRECTORY = Path(__file__).parent.parent / "data"
STOPWORD = "stopword"
COMMON_WORD = "common_word"
_FLAGS = frozenset(
    {
        *("generic", "modifier", "variant", "descriptor", "container", "ingredient"),
        *("subject", "activity", "broad", "conditional", "strict", "decisive", "destination"),
    }
)


@dataclass
class Concept:
    flags: set[str] = field(default_factory=set)
    # Concepts that satisfy this one when the customer mentions it.
    satisfied_by: set[str] = field(default_factory=set)
    # Concepts that this one satisfies when the business's text mentions it.
    satisfies: set[str] = field(default_factory=set)
    # Concepts that satisfy this one only in a product's name or description.
    sold_as: set[str] = field(default_factory=set)
    # The attribute, such as size, of which this concept is one value.
    axes: set[str] = field(default_factory=set)


@dataclass(frozen=True)
class Lexicon:
    abbreviations: dict[str, list[str]]
    irregular_forms: dict[str, str]
    concepts: dict[str, Concept]
    concept_patterns: PatternSet
    cue_patterns: PatternSet
    vocabulary: frozenset[str]
    infinitives: frozenset[str]
    words_with_own_entry: frozenset[str]
    everyday_words: frozenset[str]
    adjectives: frozenset[str]


def read_entries(file_name: str) -> Iterator[tuple[str, list[str]]]:
    """Yield the `header: value, value` entries of a data file. Indented lines continue one."""
    text = (DATA_DIRECTORY / file_name).read_text(encoding="utf-8")
    for line in re.sub(r"\n +", " ", text).splitlines():
        if line and not line.startswith("# "):
            header, values = line.split(": ", 1)
            yield header, [value.strip() for value in values.split(",") if value.strip()]


def read_headers_by_value(file_name: str) -> dict[str, str]:
    return {
        fold_text(value): fold_text(header)
        for header, values in read_entries(file_name)
        for value in values
    }


@cache
def load_lexicon() -> Lexicon:
    concepts, concept_patterns = _load_concepts()
    cue_patterns = PatternSet()
    for cue, sources in read_entries("cues.txt"):
        for source in sources:
            cue_patterns.add_pattern(cue, source)
    units = read_headers_by_value("units.txt").keys()
    vocabulary = frozenset(
        concept_patterns.vocabulary
        | cue_patterns.vocabulary
        | read_headers_by_value("numbers.txt").keys()
        | units
    )
    irregular_forms = read_headers_by_value("irregular_forms.txt")
    abbreviations = read_headers_by_value("abbreviations.txt")
    return Lexicon(
        abbreviations={short: full.split() for short, full in abbreviations.items()},
        irregular_forms=irregular_forms,
        concepts=concepts,
        concept_patterns=concept_patterns,
        cue_patterns=cue_patterns,
        vocabulary=vocabulary,
        words_with_own_entry=frozenset(concept_patterns.labels_by_word.keys() | units),
        everyday_words=frozenset(
            word
            for word, names in concept_patterns.labels_by_word.items()
            if names <= {STOPWORD, COMMON_WORD}
        ),
        adjectives=frozenset(
            word
            for word, names in concept_patterns.labels_by_word.items()
            if any(concepts[name].flags & {"modifier", "generic"} for name in names)
        ),
        infinitives=frozenset(
            word
            for word in vocabulary
            if word.endswith(("ar", "er", "ir")) and irregular_forms.get(word) != "not a verb"
        ),
    )


def _load_concepts() -> tuple[dict[str, Concept], PatternSet]:
    concepts: dict[str, Concept] = {}
    patterns = PatternSet()
    for path in sorted((DATA_DIRECTORY / "concepts").glob("*.txt")):
        for header, sources in read_entries(f"concepts/{path.name}"):
            attributes = header.split()
            names = attributes.pop(0)
            # `*` declares one concept per value, for lists such as cities.
            for source in sources:
                name = fold_text(source).replace(" ", "_") if names == "*" else names
                _apply_attributes(concepts.setdefault(name, Concept()), attributes)
                patterns.add_pattern(name, source)
    return concepts, patterns


def _apply_attributes(concept: Concept, attributes: list[str]) -> None:
    for attribute in attributes:
        relation, _, target = attribute.partition("=")
        if relation in _FLAGS:
            concept.flags.add(relation)
        elif relation == "sold_as":
            concept.sold_as.update(target.split("+"))
        elif relation == "axis":
            concept.axes.add(target)
        elif relation not in ("is", "in", "suggests"):
            raise ValueError(f"Unknown concept attribute {attribute!r}")
        if relation in ("is", "suggests"):
            concept.satisfied_by.update(target.split("+"))
        if relation in ("is", "in"):
            concept.satisfies.update(target.split("+"))
