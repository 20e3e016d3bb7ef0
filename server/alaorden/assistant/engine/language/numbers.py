"""Numbers, amounts of money ("20 lucas", "dos palos") and measures."""

import re
from dataclasses import dataclass, replace
from functools import cache

from alaorden.assistant.engine.language.lexicon import read_headers_by_value
from alaorden.assistant.engine.language.patterns import ANY_NUMBER
from alaorden.assistant.engine.language.words import Word

_ONE = frozenset({"un", "una", "uno"})
_HALF = frozenset({"medio", "media"})
_DIGITS = re.compile(r"(\d{1,3}(?:[.,']\d{3}){1,4}|\d{1,15})(?:[.,](\d{1,2}))?")
_FRACTION = re.compile(r"([1-7])/([2348])")


@dataclass(frozen=True)
class Unit:
    """`factor` converts to the base unit of `dimension`."""

    dimension: str
    factor: float


@cache
def _load_number_words() -> dict[str, str]:
    return read_headers_by_value("numbers.txt")


@cache
def _load_units() -> dict[str, Unit]:
    headers = read_headers_by_value("units.txt")
    return {word: Unit(text.split()[0], float(text.split()[1])) for word, text in headers.items()}


def find_unit(word: Word) -> Unit | None:
    return _load_units().get(word.lemma) or _load_units().get(word.text)


def merge_numbers(words: list[Word]) -> list[Word]:
    """Replace each number in `words`, in digits or spelled out, with one word of its value."""
    merged: list[Word] = []
    index = 0
    while index < len(words):
        if _is_unit_and_a_half(words, index):
            whole = merged.pop().number if merged and merged[-1].number else 1
            merged += [_create_number((whole or 1) + 0.5, is_money=False), words[index]]
            index += 3
            continue
        value = _read_first_value(words, index)
        if value is None:
            merged.append(words[index])
            index += 1
            continue
        first_text = words[index].text
        value, is_money, index = _read_continuation(words, index + 1, value)
        if merged and merged[-1].text == "$":
            merged.pop()
            is_money = True
        number = _create_number(value, is_money)
        # "Una persona" still has to match the patterns that spell out the article.
        article = _ONE & {first_text}
        merged.append(replace(number, inflected_from=number.inflected_from | article))
    return merged


def _create_number(value: float, is_money: bool) -> Word:
    text = str(int(value)) if value == int(value) else str(value)
    return Word(text, text, frozenset({ANY_NUMBER}), number=value, is_money=is_money)


def _is_unit_and_a_half(words: list[Word], index: int) -> bool:
    """Match "litro y medio"."""
    following = [word.text for word in words[index + 1 : index + 3]]
    return find_unit(words[index]) is not None and following in (["y", "medio"], ["y", "media"])


def _read_first_value(words: list[Word], index: int) -> float | None:
    text = words[index].text
    if match := _DIGITS.fullmatch(text):
        return float(f"{re.sub(r'[^0-9]', '', match[1])}.{match[2] or 0}")
    if match := _FRACTION.fullmatch(text):
        return int(match[1]) / int(match[2])
    following = words[index + 1] if index + 1 < len(words) else None
    if following and (find_unit(following) or _read_multiplier(following)):
        if text in _ONE:
            return 1
        if text in _HALF and following.text != "dia":
            return 0.5
    if text in _HALF and following is None and index > 0 and words[index - 1].text == "de":
        return 0.5
    if text == "docena":
        return 12
    if text == "mil" and following and find_unit(following):
        return 1000
    entry = _load_number_words().get(text, "")
    return float(entry) if entry.isdigit() else None


def _read_multiplier(word: Word) -> tuple[int, bool] | None:
    """Return the factor of a word such as "docenas" or "lucas", and whether it means pesos."""
    kind, _, factor = _load_number_words().get(word.lemma, "").partition(" ")
    return (int(factor), kind == "pesos") if factor else None


def _read_continuation(words: list[Word], index: int, value: float) -> tuple[float, bool, int]:
    """Read the rest of a number that starts with `value`, as in "treinta y cinco mil"."""
    total, is_money = 0.0, False
    while index < len(words):
        next_index = index + 1 if words[index].text == "y" and index + 1 < len(words) else index
        addend = _load_number_words().get(words[next_index].text, "")
        if multiplier := _read_multiplier(words[index]):
            total += (value or (0 if total else 1)) * multiplier[0]
            value, is_money = 0, is_money or multiplier[1]
            index += 1
        elif addend.isdigit() and _can_precede(value or total, int(addend), next_index > index):
            value += int(addend)
            index = next_index + 1
        else:
            break
    return total + value, is_money, index


def _can_precede(value: float, addend: int, has_conjunction: bool) -> bool:
    if has_conjunction:
        return value % 100 >= 30 and value % 10 == 0 and addend < 10
    return value % 100 == 0 and addend < value
