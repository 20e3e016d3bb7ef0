"""What the index stores about each FAQ and sentence."""

from dataclasses import dataclass

from alaorden.assistant.engine.types import Source


@dataclass(frozen=True)
class Passage:
    """An FAQ or a sentence of the free text.

    `topic` has the weight and index keys of each specific term of the FAQ's question or of the
    sentence, and `leading_keys` those of the first such term of the title and of `text`.
    `is_lead_time` marks the FAQ about how long the business usually takes.
    """

    index: int
    text: str
    source: Source
    topic: list[tuple[float, frozenset[str]]]
    leading_keys: frozenset[str]
    question_cues: frozenset[str]
    answer_types: frozenset[str]
    names_product: bool
    states_limit: bool
    is_lead_time: bool
