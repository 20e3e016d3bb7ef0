"""Cell text as it is read from and written to spreadsheets."""

import re
import unicodedata

_INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\x7f\u200b\ufeff]")
_FORMULA_START = re.compile(r"\s*[=+\-@＝＋－＠]|[\t\r]")
_TEXT_FORMULA = re.compile(r'="([^"]*)"')


class NumericCell(str):
    """A cell that a workbook stored as a number: a point in it is the decimal separator."""


def clean_cell(text: str) -> str:
    """Trim `text` and remove the guards that keep a spreadsheet from evaluating it."""
    text = unicodedata.normalize("NFC", _INVISIBLE_CHARACTERS.sub("", text)).strip()
    if text.startswith("'") and _FORMULA_START.match(text, 1):
        return text[1:]
    if text.startswith("=") and (formula := _TEXT_FORMULA.fullmatch(text)):
        return formula[1]
    return text.replace("\r\n", "\n")


def escape_formula(text: str) -> str:
    """Prefix an apostrophe where a spreadsheet would evaluate `text`; `clean_cell` removes it."""
    return f"'{text}" if _FORMULA_START.match(text) else text
