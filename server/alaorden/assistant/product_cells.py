"""Reads prices and stock from spreadsheet cells. A doubtful value is refused, never guessed."""

import re
from decimal import ROUND_HALF_UP, Decimal

from alaorden.assistant.limits import MAX_PRICE_COP
from alaorden.spreadsheets.cells import NumericCell
from alaorden.text import fold_text

# A smaller price is usually "45.000" that a spreadsheet read as 45.
MIN_PRICE_COP = 50
MIN_PRICE_WITH_CENTS_COP = 1000

_CURRENCY = re.compile(r"\s|\$|cop|col|pesos|m/cte|=$")
_AMOUNT = re.compile(
    r"(?P<pesos>[0-9]{1,12}|[1-9][0-9]{0,2}(?:[.,'’][0-9]{3}){1,3})(?:[.,](?P<cents>[0-9]{1,2}))?"
)
_WORKBOOK_AMOUNT = re.compile(r"(?P<pesos>[0-9]{1,12})(?:\.(?P<cents>[0-9]{1,20}))?")
_UNIT_COUNT = re.compile(r"(-?[0-9][0-9.,]*)(?: ?(?:und|unds|uds|unidad|unidades))?")
_IN_STOCK_WORDS = frozenset({"si", "s", "x", "hay", "disponible", "en stock", "true", "verdadero"})
_SOLD_OUT_WORDS = frozenset(
    {"no", "n", "no hay", "agotado", "agotada", "no disponible", "sin stock", "false", "falso"}
)


def parse_price(cell: str) -> int | None:
    """Return whole pesos: "$ 45.000", "45000" and "45.000,00" all give 45000."""
    pattern = _WORKBOOK_AMOUNT if isinstance(cell, NumericCell) else _AMOUNT
    match = pattern.fullmatch(_CURRENCY.sub("", cell.lower()))
    if match is None:
        return None
    amount = Decimal(f"{re.sub('[^0-9]', '', match['pesos'])}.{match['cents'] or 0}")
    price = int(amount.to_integral_value(ROUND_HALF_UP))
    minimum = MIN_PRICE_COP if amount == price else MIN_PRICE_WITH_CENTS_COP
    return price if amount == 0 or minimum <= price <= MAX_PRICE_COP else None


def parse_stock(cell: str) -> bool | None:
    """Read a yes or no word, or a number of units."""
    text = fold_text(cell)
    if match := _UNIT_COUNT.fullmatch(text):
        return not text.startswith("-") and bool(match[1].strip("0.,"))
    if text in _IN_STOCK_WORDS or text in _SOLD_OUT_WORDS:
        return text in _IN_STOCK_WORDS
    return None
