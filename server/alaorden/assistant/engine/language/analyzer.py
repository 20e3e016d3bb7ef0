"""Reads text into words: abbreviations, the owner's own words, spelling and numbers."""

import re
from collections.abc import Iterable

from alaorden.assistant.engine.language.lexicon import load_lexicon
from alaorden.assistant.engine.language.morphology import get_singular
from alaorden.assistant.engine.language.numbers import merge_numbers
from alaorden.assistant.engine.language.spelling import Speller
from alaorden.assistant.engine.language.text import split_tokens
from alaorden.assistant.engine.language.words import Word
from alaorden.assistant.engine.types import Synonym

# The conjunction "e" precedes only the sound i, so "costilla e cerdo" has a shortened "de".
_ELIDED_DE = re.compile(r"(?<=\w )e(?= (?!h?[iíIÍ]|de\b)[a-zñ])")


class Analyzer:
    def __init__(
        self, texts: Iterable[str], synonyms: Iterable[Synonym], product_names: Iterable[str] = ()
    ) -> None:
        """`texts` are all of the business's texts, including `product_names`."""
        self._speller = Speller(
            split_tokens(" ".join(texts)), split_tokens(" ".join(product_names))
        )
        self._replacements = {
            phrase: _expand_abbreviations(synonym.meaning)
            for synonym in synonyms
            if (phrase := tuple(map(get_singular, _expand_abbreviations(synonym.word))))
        }

    def read_business_words(self, text: str) -> list[Word]:
        tokens = _expand_abbreviations(text)
        return merge_numbers([self._speller.read_business_word(token) for token in tokens])

    def read_customer_words(self, text: str) -> list[Word]:
        tokens = self._speller.join_compounds(self._replace_synonyms(_expand_abbreviations(text)))
        tokens = [part for token in tokens for part in self._speller.split_compound(token)]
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


def _expand_abbreviations(text: str) -> list[str]:
    abbreviations = load_lexicon().abbreviations
    tokens = split_tokens(_ELIDED_DE.sub("de", text))
    return [word for token in tokens for word in abbreviations.get(token, [token])]
