"""The columns of a contact spreadsheet: Spanish, English, Google Contacts and Outlook."""

from collections.abc import Callable, Sequence
from enum import StrEnum, auto

from alaorden.contacts.imports.phone_cells import is_phone_cell
from alaorden.spreadsheets.rows import Row


class ContactColumn(StrEnum):
    NAME = auto()
    MIDDLE_NAME = auto()
    LAST_NAME = auto()
    COMPANY = auto()
    PHONE = auto()
    EMAIL = auto()
    TAGS = auto()
    NOTES = auto()
    OPT_OUT = auto()
    CONSENT = auto()


ColumnMapping = Sequence[ContactColumn | None]

_ALIAS_LISTS = {
    ContactColumn.NAME: """
        nombre, nombres, nombre completo, nombre y apellido, nombres y apellidos, primer nombre,
        nombre del cliente, nombre cliente, nombre del contacto, nombre de contacto, cliente,
        name, full name, first name, given name, display name, contact name, customer,
        customer name""",
    ContactColumn.MIDDLE_NAME: "segundo nombre, otros nombres, middle name, additional name",
    ContactColumn.LAST_NAME: """
        apellido, apellidos, primer apellido, segundo apellido, last name, family name, surname""",
    ContactColumn.COMPANY: """
        empresa, razón social, organización, compañía, company, organization,
        organization name""",
    ContactColumn.PHONE: """
        teléfono, teléfonos, tel, celular, cel, móvil, whatsapp, teléfono móvil, teléfono celular,
        teléfono fijo, teléfono de contacto, número de teléfono, número de celular,
        número celular, número de whatsapp, número de contacto, no celular, nro celular,
        celular whatsapp, phone, phone number, phone value, telephone, mobile, mobile phone,
        mobile number, cell, cell phone, home phone, business phone, primary phone""",
    ContactColumn.EMAIL: """
        correo, correos, correo electrónico, dirección de correo electrónico, email, mail,
        email address, email value""",
    ContactColumn.TAGS: """
        etiqueta, etiquetas, grupo, grupos, segmento, categoría, categorías, tag, tags, labels,
        groups, group membership, categories""",
    ContactColumn.NOTES: "nota, notas, observaciones, comentarios, note, notes, comments",
    ContactColumn.OPT_OUT: """
        baja, dado de baja, no contactar, no enviar campañas, no recibe campañas, opt out,
        opted out, unsubscribed, do not contact""",
    ContactColumn.CONSENT: """
        acepta campañas, acepta publicidad, acepta promociones, autoriza, autorización,
        autoriza publicidad, opt in, subscribed, accepts marketing, accepts email marketing""",
}
COLUMN_ALIASES = {column: names.split(",") for column, names in _ALIAS_LISTS.items()}

_CELL_TESTS: dict[ContactColumn, Callable[[str], bool]] = {
    ContactColumn.PHONE: is_phone_cell,
    ContactColumn.EMAIL: lambda cell: "@" in cell[1:],
    ContactColumn.NAME: lambda cell: cell[0].isalpha(),
}


def complete_mapping(mapping: ColumnMapping, rows: Sequence[Row]) -> list[ContactColumn | None]:
    """Suggest phone, email and name columns from `rows` where the header names none."""
    completed = list(mapping)
    for column, matches_cell in _CELL_TESTS.items():
        for index in range(len(completed)):
            cells = [row.cells[index] for row in rows if row.cells[index]]
            is_available = completed[index] is None and column not in completed
            if is_available and sum(map(matches_cell, cells)) * 2 > len(cells):
                completed[index] = column
    return completed
