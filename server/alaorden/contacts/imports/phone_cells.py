"""Phone numbers as spreadsheets store them."""

import re

from alaorden.contacts.phones import InvalidPhoneError, normalize_phone

_SCIENTIFIC_NUMBER = re.compile(r"([1-9])(?:[.,]([0-9]+))?[eE]\+?([0-9]{1,2})")
# Excel keeps six significant digits of a long number in a CSV and pads them with zeros.
_ZERO_PADDED_NUMBER = re.compile(r"[0-9]{6}0{6,}")
_FORMATTED_NUMBER = re.compile(r"([0-9]{10,}|[0-9]{1,3}(?:[.,'][0-9]{3}){3,})(?:[.,]00?)?")
_THOUSANDS_SEPARATOR = re.compile("[.,']")
_LIST_SEPARATOR = re.compile(r":::|[,;/|\n]| [-oy] ")


class TruncatedPhoneError(InvalidPhoneError):
    """A spreadsheet rounded the number, so its last digits are lost."""


def split_phone_cell(cell: str) -> list[str]:
    """Return the numbers listed in `cell`, as they were typed."""
    if cell.isdigit() or is_phone_cell(cell):
        return [cell]
    return [part.strip() for part in _LIST_SEPARATOR.split(cell) if part.strip()]


def parse_phone_cell(cell: str) -> str:
    """Return the one number in `cell` in E.164, or raise `InvalidPhoneError`."""
    if number := _SCIENTIFIC_NUMBER.fullmatch(cell):
        cell = number[1] + (number[2] or "")
        if len(cell) != int(number[3]) + 1:
            raise TruncatedPhoneError("phone in scientific notation lacks its last digits")
    elif number := _FORMATTED_NUMBER.fullmatch(cell):
        cell = _THOUSANDS_SEPARATOR.sub("", number[1])
    if _ZERO_PADDED_NUMBER.fullmatch(cell):
        raise TruncatedPhoneError("phone was rounded to six significant digits")
    return normalize_phone(cell.removeprefix("'"))


def is_phone_cell(cell: str) -> bool:
    """Return whether `cell` is one phone number, whole or truncated."""
    try:
        parse_phone_cell(cell)
    except InvalidPhoneError as error:
        return isinstance(error, TruncatedPhoneError)
    return True
