import io

import pytest

from alaorden.contacts.imports.columns import COLUMN_ALIASES, complete_mapping
from alaorden.contacts.imports.rows import SkippedRowError, SkipReason, parse_contact_row
from alaorden.spreadsheets.reader import open_table


def parse_contact(content):
    table = open_table(io.BytesIO(content.encode()), COLUMN_ALIASES, max_row_count=10)
    rows = list(table.iter_rows())
    return parse_contact_row(rows[0], complete_mapping(table.mapping, rows))


def get_skip_reason(content):
    with pytest.raises(SkippedRowError) as error:
        parse_contact(content)
    return error.value.reason


def test_google_contacts_export_is_understood():
    contact = parse_contact(
        "First Name,Middle Name,Last Name,Labels,E-mail 1 - Label,E-mail 1 - Value,"
        "Phone 1 - Label,Phone 1 - Value\n"
        "Luz,Dary,Rojas,Suba ::: * myContacts,* Home,Luz@Example.com,Mobile,+57 300 555 0101"
    )
    assert (contact.name, contact.phone, contact.email, contact.tags) == (
        "Luz Dary Rojas",
        "+573005550101",
        "luz@example.com",
        ["Suba"],
    )


def test_full_name_is_not_repeated_with_its_parts():
    content = "Name,Given Name,Family Name,Phone 1 - Value\nLuz Rojas,Luz,Rojas,3005550101"
    assert parse_contact(content).name == "Luz Rojas"


def test_surnames_listed_first_follow_the_given_name():
    content = "Primer apellido;Segundo apellido;Primer nombre;Celular\nGómez;Gómez;Ana;3005550101"
    assert parse_contact(content).name == "Ana Gómez Gómez"


def test_company_names_a_contact_without_a_name():
    assert parse_contact("Nombre;Empresa;Tel\n;Hotel Altamira;6015550100").name == "Hotel Altamira"


def test_columns_without_a_header_are_inferred_from_their_values():
    contact = parse_contact("1020304050;ana@example.com;Ana;3005550101")
    assert (contact.name, contact.phone) == ("Ana", "+573005550101")


@pytest.mark.parametrize(
    "cell",
    [
        "3005550104.0",
        "3.005.550.104",
        "3,005,550,104.00",
        "3,005550104E+09",
        '="3005550104"',
        "'3005550104",
    ],
)
def test_phone_formatted_as_a_number_is_read(cell):
    assert parse_contact(f"Nombre;Celular\nAna;{cell}").phone == "+573005550104"


@pytest.mark.parametrize("cell", ["5,73006E+11", "3.00555E+09", "573006000000"])
def test_truncated_phone_is_reported(cell):
    assert get_skip_reason(f"Nombre;Celular\nAna;{cell}") == SkipReason.TRUNCATED_PHONE


def test_mobile_is_preferred_and_other_numbers_go_to_the_notes():
    contact = parse_contact("Nombre;Teléfono;Celular\nAna;601 555 0100 / 555 0199;3005550104")
    assert (contact.phone, contact.notes) == ("+573005550104", "+576015550100\n555 0199")


def test_placeholder_for_no_email_is_empty():
    assert parse_contact("Celular;Correo\n3005550104;No tiene").email is None


@pytest.mark.parametrize(
    ("header", "cell", "expected"),
    [
        ("Baja", "Sí", True),
        ("Baja", "", False),
        ("Acepta publicidad", "NO", True),
        ("Acepta publicidad", "VERDADERO", False),
    ],
)
def test_opt_out_follows_the_meaning_of_its_column(header, cell, expected):
    assert parse_contact(f"Celular;{header}\n3005550104;{cell}").opt_out is expected


@pytest.mark.parametrize(
    ("row", "expected"),
    [
        ("Ana;;;", SkipReason.MISSING_PHONE_AND_EMAIL),
        ("Ana;555 0100;;", SkipReason.INVALID_PHONE),
        ("Ana;;ana@example;", SkipReason.INVALID_EMAIL),
        ("Ana;3005550104;;quizás", SkipReason.INVALID_OPT_OUT),
        (f"{'a' * 121};3005550104;;", SkipReason.VALUE_TOO_LONG),
        ("Pardo;Ana;3005550104;ana@example.com;no", SkipReason.MISALIGNED_ROW),
    ],
)
def test_unusable_row_is_skipped_with_its_reason(row, expected):
    assert get_skip_reason(f"Nombre;Celular;Correo;Baja\n{row}") == expected
