"""Terms, the units that retrieval compares, and their index keys."""

import re
from dataclasses import dataclass

from alaorden.assistant.engine.language.lexicon import load_lexicon
from alaorden.assistant.engine.language.morphology import get_stem
from alaorden.assistant.engine.language.words import Word

SYNONYM_STRENGTH = 0.95
STEM_STRENGTH = 0.9
RELATED_STRENGTH = 0.8
# "Entrega" occurs in many texts that are not about delivery.
GENERIC_KIND_STRENGTH = 0.65
MAX_SIZE_METRES = 3
COUNT_DIMENSION = "count"
SERVING_DIMENSION = "serving"
# Other nouns can count the same thing: "6 puestos" and "6 sillas", "3 días" and "3 veces".
_COUNTABLE_DIMENSIONS = frozenset({COUNT_DIMENSION, SERVING_DIMENSION, "day", "session"})
_ANTI_PREFIX = re.compile(r"anti(?:r(?=r))?(\w{5,})")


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
    is_recipient: bool = False
    is_accompaniment: bool = False
    is_alternative: bool = False
    follows_separator: bool = False
    follows_number: bool = False
    previous_text: str = ""
    # For a number: its value in the base unit of its dimension, if a unit follows it.
    measure: tuple[str, float] | None = None
    counted_stem: str | None = None

    @property
    def parent_concepts(self) -> frozenset[str]:
        concepts = load_lexicon().concepts
        return frozenset(parent for name in self.concepts for parent in concepts[name].satisfies)

    @property
    def axes(self) -> frozenset[str]:
        concepts = load_lexicon().concepts
        return frozenset(axis for name in self.concepts for axis in concepts[name].axes)

    @property
    def is_transaction_verb(self) -> bool:
        """Paying and sending are how most things are obtained: "¿toca pagar inscripción?"."""
        return self.word.is_verb_form and self.concepts in ({"payment"}, {"delivery"})

    @property
    def is_variant_name(self) -> bool:
        """After an article, "la completa" and "la media" name a variant and are not verbs."""
        return self.previous_text in ("el", "la") and bool(self.axes)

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
            keys[f"{self._get_compatible_number_form()}:{self.lemma}"] = STEM_STRENGTH
            # A width of "1.60" is listed as "160x190".
            if self.word.number % 1 and 1 < self.word.number < MAX_SIZE_METRES and not self.measure:
                keys[f"number:{round(self.word.number * 100)}"] = STEM_STRENGTH
        return keys | self._get_own_keys()

    def get_document_keys(self) -> dict[str, float]:
        """Return the keys under which this term is indexed in the business's data."""
        keys = self._get_own_keys()
        if self.word.number is not None:
            keys[f"number:{self.lemma}"] = 1
            if not (self.counted_stem or self.measure):
                keys[f"bare:{self.lemma}"] = 1
            if not self.counted_stem:
                keys[f"uncounted:{self.lemma}"] = 1
            return keys if self.measure else keys | {f"unitless:{self.lemma}": 1}
        # "Crema antipañalitis" is for "pañalitis".
        if match := _ANTI_PREFIX.fullmatch(self.lemma):
            keys[f"word:{match[1]}"] = 1
        if self.is_generic:
            # The noun "pase" must not match the verb "pasa" through their common stem.
            keys = {key.replace("stem:", "generic_stem:"): value for key, value in keys.items()}
        # A separate key space keeps two kinds of one concept ("perro", "gato") from matching.
        strength = GENERIC_KIND_STRENGTH if self.is_generic else RELATED_STRENGTH
        kinds = {f"kind_of:{name}": strength for name in self.parent_concepts}
        return kinds | dict.fromkeys(keys, 1.0)

    def _get_compatible_number_form(self) -> str:
        """Keep "3 pisos" from matching "3 leches", and "15 años" from matching "15 fotos"."""
        if self.measure is None:
            return "uncounted" if self.counted_stem else "number"
        return "unitless" if self.measure[0] in _COUNTABLE_DIMENSIONS else "bare"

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
