"""Rewrites amounts, times, addresses and phone numbers as Colombians say them."""

import re

_UNITS = [
    "cero",
    "uno",
    "dos",
    "tres",
    "cuatro",
    "cinco",
    "seis",
    "siete",
    "ocho",
    "nueve",
    "diez",
    "once",
    "doce",
    "trece",
    "catorce",
    "quince",
    "dieciséis",
    "diecisiete",
    "dieciocho",
    "diecinueve",
    "veinte",
    "veintiuno",
    "veintidós",
    "veintitrés",
    "veinticuatro",
    "veinticinco",
    "veintiséis",
    "veintisiete",
    "veintiocho",
    "veintinueve",
]
_TENS = ("treinta", "cuarenta", "cincuenta", "sesenta", "setenta", "ochenta", "noventa")
_HUNDREDS = [
    "ciento",
    "doscientos",
    "trescientos",
    "cuatrocientos",
    "quinientos",
    "seiscientos",
    "setecientos",
    "ochocientos",
    "novecientos",
]
_MINUTE_NAMES = {15: "cuarto", 30: "media"}
_STREET_TYPES = {
    "av": "avenida",
    "cl": "calle",
    "cll": "calle",
    "cr": "carrera",
    "cra": "carrera",
    "dg": "diagonal",
    "kr": "carrera",
    "tv": "transversal",
}

_PESOS = re.compile(r"\$ ?(\d{1,3}(?:\.\d{3}){1,3}|\d{1,12})(?!\d)(?: pesos\b| COP\b)?")
# The final full stop also ends the sentence when a new one follows.
_TIME = re.compile(r"\b(\d{1,2}):(\d\d) ?([ap])\. ?m(?:\.(?! *(?:$|\n|[A-ZÁÉÍÓÚ¿¡])))?")
_PLATE = re.compile(r"(?:#|\bNo\.|\bN[°º]) ?(\d+(?: ?[A-Za-z])?) ?[-–] ?(\d+)")
_STREET_TYPE = re.compile(rf"\b({'|'.join(_STREET_TYPES)})\b\.?(?= \w)", re.IGNORECASE)
_PHONE = re.compile(r"(?:\+57 ?|\b)([36]\d\d) ?(\d{3}) ?(\d\d) ?(\d\d)\b")
_URL_SCHEME = re.compile(r"https?://(?:www\.)?")
_UNSPOKEN_SYMBOLS = re.compile("[•×*_\u2600-\u27bf\ufe0f\U0001f000-\U0001faff]")
_SENTENCE_END = re.compile(r"(?<=[.!?]) +|\n+")


def spell_number(number: int) -> str:
    """Spell a `number` from 0 to 999,999,999,999."""
    if number < 30:
        return _UNITS[number]
    if number < 100:
        head, remainder, joiner = _TENS[number // 10 - 3], number % 10, " y "
    elif number < 1000:
        head = "cien" if number == 100 else _HUNDREDS[number // 100 - 1]
        remainder, joiner = number % 100, " "
    elif number < 1_000_000:
        head = "mil" if number < 2000 else f"{_spell_quantity(number // 1000)} mil"
        remainder, joiner = number % 1000, " "
    else:
        millions, remainder = divmod(number, 1_000_000)
        head, joiner = (
            f"{_spell_quantity(millions)} {'millón' if millions == 1 else 'millones'}",
            " ",
        )
    return f"{head}{joiner}{spell_number(remainder)}" if remainder else head


def split_spoken_sentences(text: str) -> list[str]:
    """Return the sentences of `text`, ready for a synthesiser."""
    text = text.replace("\u00a0", " ")
    text = _PESOS.sub(_spell_pesos, text)
    text = _TIME.sub(_spell_time, text)
    text = _PLATE.sub(r"número \1, \2", text)
    text = _STREET_TYPE.sub(lambda match: _STREET_TYPES[match[1].lower()], text)
    text = _PHONE.sub(lambda match: ", ".join(map(_spell_digit_group, match.groups())), text)
    text = _UNSPOKEN_SYMBOLS.sub(" ", _URL_SCHEME.sub("", text))
    sentences = (" ".join(sentence.split()) for sentence in _SENTENCE_END.split(text))
    return [sentence for sentence in sentences if any(map(str.isalnum, sentence))]


def _spell_quantity(number: int) -> str:
    """Spell `number` as it is said before a noun: "veintiún mil"."""
    return re.sub("uno$", "un", re.sub("veintiuno$", "veintiún", spell_number(number)))


def _spell_pesos(match: re.Match[str]) -> str:
    amount = int(match[1].replace(".", ""))
    is_whole_millions = amount > 0 and amount % 1_000_000 == 0
    unit = "peso" if amount == 1 else "de pesos" if is_whole_millions else "pesos"
    return f"{_spell_quantity(amount)} {unit}"


def _spell_time(match: re.Match[str]) -> str:
    hour, minute, is_morning = int(match[1]), int(match[2]), match[3] == "a"
    if hour == 12:
        period = "de la noche" if is_morning else "del mediodía"
    elif is_morning:
        period = "de la mañana"
    else:
        period = "de la tarde" if hour < 7 else "de la noche"
    minutes = f" y {_MINUTE_NAMES.get(minute) or spell_number(minute)}" if minute else ""
    return f"{'una' if hour == 1 else spell_number(hour)}{minutes} {period}"


def _spell_digit_group(digits: str) -> str:
    if digits.startswith("0"):
        return " ".join(spell_number(int(digit)) for digit in digits)
    return spell_number(int(digits))
