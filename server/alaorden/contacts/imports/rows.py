"""Turns one spreadsheet row into a contact's fields, or into the reason for skipping it."""

import re
from collections import defaultdict
from dataclasses import dataclass
from enum import StrEnum, auto

from marshmallow import ValidationError

from alaorden.api.schemas import EmailAddress
from alaorden.contacts import limits
from alaorden.contacts.imports.columns import ColumnMapping, ContactColumn
from alaorden.contacts.imports.phone_cells import (
    TruncatedPhoneError,
    parse_phone_cell,
    split_phone_cell,
)
from alaorden.contacts.phones import InvalidPhoneError
from alaorden.spreadsheets.rows import Row

_EMPTY_VALUE = re.compile(
    r"[-–—.?]+|#?n[/.]?[ad]\.?|null|none|nan|ninguno|no (tiene|aplica|registra)|sin \w+",
    re.IGNORECASE,
)
_TAG_SEPARATOR = re.compile(r":::|[,;|\n]")
_EMAIL_SEPARATOR = re.compile(r":::|[,;\n]| / ")
_EMAIL_FIELD = EmailAddress()
_GOOGLE_SYSTEM_LABEL_PREFIX = "* "
_COLOMBIAN_LANDLINE_PREFIX = "+576"
_BOOLEANS = {
    **dict.fromkeys(["sí", "si", "s", "x", "1", "yes", "y", "true", "verdadero"], True),
    **dict.fromkeys(["no", "n", "0", "false", "falso"], False),
}

_Cells = defaultdict[ContactColumn, list[str]]


class SkipReason(StrEnum):
    MISSING_PHONE_AND_EMAIL = auto()
    INVALID_PHONE = auto()
    TRUNCATED_PHONE = auto()
    INVALID_EMAIL = auto()
    INVALID_OPT_OUT = auto()
    VALUE_TOO_LONG = auto()
    TOO_MANY_TAGS = auto()
    MISALIGNED_ROW = auto()
    DUPLICATE_ROW = auto()


class SkippedRowError(ValueError):
    """`value` is the cell at fault or, where no cell is, a text that identifies the row."""

    def __init__(self, reason: SkipReason, value: str) -> None:
        super().__init__(reason)
        self.reason = reason
        self.value = value


@dataclass(frozen=True, slots=True, kw_only=True)
class ContactRow:
    name: str
    phone: str | None
    email: str | None
    tags: list[str]
    notes: str
    opt_out: bool

    @property
    def label(self) -> str:
        return ", ".join(filter(None, (self.name, self.phone, self.email)))


def parse_contact_row(row: Row, mapping: ColumnMapping) -> ContactRow:
    """Return the contact in `row`, or raise `SkippedRowError`.

    A contact has one phone and one email, so further ones are kept in its notes.
    """
    if row.is_misaligned:
        raise SkippedRowError(SkipReason.MISALIGNED_ROW, _describe_row(row))
    cells: _Cells = defaultdict(list)
    for column, cell in zip(mapping, row.cells, strict=True):
        if column and cell:
            cells[column].append(cell)
    phone, other_phones = _parse_phones(_drop_empty_values(cells[ContactColumn.PHONE]))
    email, other_emails = _parse_emails(_drop_empty_values(cells[ContactColumn.EMAIL]))
    if not phone and not email:
        raise SkippedRowError(SkipReason.MISSING_PHONE_AND_EMAIL, _describe_row(row))
    name = _parse_name(cells)
    companies = [company for company in cells[ContactColumn.COMPANY] if company != name]
    notes = "\n".join([*cells[ContactColumn.NOTES], *companies, *other_phones, *other_emails])
    return ContactRow(
        name=_check_length(name, limits.MAX_NAME_LENGTH),
        phone=phone,
        email=email,
        tags=_parse_tags(cells[ContactColumn.TAGS]),
        notes=_check_length(notes, limits.MAX_NOTES_LENGTH),
        opt_out=_parse_opt_out(cells),
    )


def _describe_row(row: Row) -> str:
    return ", ".join(filter(None, row.cells))


def _drop_empty_values(cells: list[str]) -> list[str]:
    return [cell for cell in cells if cell != "0" and not _EMPTY_VALUE.fullmatch(cell)]


def _check_length(value: str, max_length: int) -> str:
    if len(value) > max_length:
        raise SkippedRowError(SkipReason.VALUE_TOO_LONG, value)
    return value


def _parse_name(cells: _Cells) -> str:
    # A "Cliente" column beside "Nombre" holds the customer's number.
    name = next((cell for cell in cells[ContactColumn.NAME] if not cell.isdigit()), "")
    for column in (ContactColumn.MIDDLE_NAME, ContactColumn.LAST_NAME):
        part = " ".join(cells[column])
        if f" {part} " not in f"{name} ":
            name = f"{name} {part}"
    return " ".join(name.split()) or next(iter(cells[ContactColumn.COMPANY]), "")


def _parse_phones(cells: list[str]) -> tuple[str | None, list[str]]:
    """Return the first mobile, else the first valid number, and the remaining values."""
    phones: list[str] = []
    unreadable: list[str] = []
    for value in (value for cell in cells for value in split_phone_cell(cell)):
        try:
            phones.append(parse_phone_cell(value))
        except TruncatedPhoneError as error:
            raise SkippedRowError(SkipReason.TRUNCATED_PHONE, value) from error
        except InvalidPhoneError:
            unreadable.append(value)
    if not phones:
        if unreadable:
            raise SkippedRowError(SkipReason.INVALID_PHONE, cells[0])
        return None, []
    phone, *others = sorted(
        dict.fromkeys(phones), key=lambda phone: phone.startswith(_COLOMBIAN_LANDLINE_PREFIX)
    )
    return phone, [*others, *unreadable]


def _parse_emails(cells: list[str]) -> tuple[str | None, list[str]]:
    values = [value.strip() for cell in cells for value in _EMAIL_SEPARATOR.split(cell)]
    values = list(dict.fromkeys(filter(None, values)))
    if not values:
        return None, []
    try:
        return _EMAIL_FIELD.deserialize(values[0].removeprefix("mailto:")), values[1:]
    except ValidationError as error:
        raise SkippedRowError(SkipReason.INVALID_EMAIL, cells[0]) from error


def _parse_tags(cells: list[str]) -> list[str]:
    values = (" ".join(value.split()) for cell in cells for value in _TAG_SEPARATOR.split(cell))
    tags = [
        _check_length(tag, limits.MAX_TAG_LENGTH)
        for tag in dict.fromkeys(values)
        if tag and not tag.startswith(_GOOGLE_SYSTEM_LABEL_PREFIX)
    ]
    if len(tags) > limits.MAX_TAG_COUNT:
        raise SkippedRowError(SkipReason.TOO_MANY_TAGS, ", ".join(tags))
    return tags


def _parse_opt_out(cells: _Cells) -> bool:
    has_opted_out = any(map(_parse_boolean, cells[ContactColumn.OPT_OUT]))
    return has_opted_out or not all(map(_parse_boolean, cells[ContactColumn.CONSENT]))


def _parse_boolean(cell: str) -> bool:
    if cell.lower() not in _BOOLEANS:
        raise SkippedRowError(SkipReason.INVALID_OPT_OUT, cell)
    return _BOOLEANS[cell.lower()]
