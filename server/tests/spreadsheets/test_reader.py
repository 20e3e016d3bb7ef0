import io
import zipfile

import openpyxl
import pytest
from hypothesis import given
from hypothesis import strategies as st

from alaorden.spreadsheets import reader, xlsx_sheets
from alaorden.spreadsheets.cells import NumericCell
from alaorden.spreadsheets.errors import SpreadsheetError, SpreadsheetErrorCode
from alaorden.spreadsheets.writer import iter_csv_chunks

ALIASES = {"name": ["nombre", "cliente"], "phone": ["teléfono"]}
HEADER = ["Nombre", "Teléfono"]
ROW = ["Begoña Ibáñez", "3005550104"]


def open_table(content, **options):
    file = io.BytesIO(content.encode() if isinstance(content, str) else content)
    return reader.open_table(file, ALIASES, **{"max_row_count": 10, **options})


def read_cells(content, **options):
    return [row.cells for row in open_table(content, **options).iter_rows()]


def read_error(content, **options):
    with pytest.raises(SpreadsheetError) as error:
        read_cells(content, **options)
    return error.value


def build_workbook(**sheets):
    workbook = openpyxl.Workbook(write_only=True)
    for name, rows in sheets.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    file = io.BytesIO()
    workbook.save(file)
    return file.getvalue()


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
@given(name=st.from_regex(r"[A-ZÁÉÑ][a-záéíóúüñ]{2,9} [A-Z][a-záéíóúñ]{2,9}", fullmatch=True))
def test_accents_survive_every_encoding(encoding, name):
    content = f"Nombre,Teléfono\r\n{name},3005550104\r\n".encode(encoding)
    assert read_cells(content) == [[name, "3005550104"]]


@pytest.mark.parametrize("delimiter", [",", ";", "\t", "|"])
def test_delimiter_is_detected(delimiter):
    assert read_cells(f"{delimiter.join(HEADER)}\n{delimiter.join(ROW)}") == [ROW]


def test_commas_inside_a_semicolon_file_are_text():
    assert read_cells("Nombre;Teléfono\nPardo, Ana, hija;1") == [["Pardo, Ana, hija", "1"]]


def test_headers_match_aliases_whatever_their_case_accents_and_numbering():
    assert open_table("Edad,TELEFONO 2 (casa), nombre \n").mapping == [None, "phone", "name"]


def test_title_and_blank_rows_are_skipped_but_counted_in_row_numbers():
    content = "sep=;\nCliente;\n;\nNombre;Teléfono\n\nAna;1\n;\nLuz;2"
    assert [row.number for row in open_table(content).iter_rows()] == [6, 8]


def test_repeated_header_is_not_a_data_row():
    assert read_cells("Nombre,Teléfono\nAna,1\nNombre,Teléfono\nLuz,2") == [
        ["Ana", "1"],
        ["Luz", "2"],
    ]


def test_file_without_a_header_keeps_its_first_row():
    content = "Ana;3005550101;Suba\nLuz;3005550102;Cliente"
    assert [cells[0] for cells in read_cells(content)] == ["Ana", "Luz"]


def test_unknown_header_is_offered_for_mapping():
    assert open_table("Mi lista\nQuién;Dónde\nAna;3005550101").headers == ["Quién", "Dónde"]


def test_row_with_an_unquoted_delimiter_is_marked():
    (row,) = open_table("Nombre,Teléfono\nPardo, Ana,3005550101").iter_rows()
    assert row.is_misaligned


def test_unclosed_quote_is_refused_with_its_row():
    error = read_error('Nombre,Teléfono\nAna,1\n"Luz,2\nSol,3\n')
    assert (error.code, error.row_number) == (SpreadsheetErrorCode.MALFORMED_CSV, 3)


def test_workbook_numbers_keep_every_digit():
    ((_, phone),) = read_cells(build_workbook(Hoja=[HEADER, ["Ana", 573005550104.0]]))
    assert phone == "573005550104"
    assert isinstance(phone, NumericCell)


def test_sheet_with_the_best_header_is_chosen():
    content = build_workbook(Portada=[["Informe", "2027"]], Clientes=[["Lista"], [], HEADER, ROW])
    assert read_cells(content) == [ROW]


def test_another_sheet_can_be_requested():
    content = build_workbook(Suba=[HEADER, ["Ana", "1"]], Chapinero=[HEADER, ROW])
    assert read_cells(content, sheet_name="Chapinero") == [ROW]


def test_rows_past_the_limit_are_refused():
    content = "Nombre,Teléfono\n" + "Ana,1\n" * 11
    assert read_error(content).code == SpreadsheetErrorCode.TOO_MANY_ROWS


def test_oversized_file_is_refused():
    content = b"a" * (reader.MAX_FILE_BYTES + 1)
    assert read_error(content).code == SpreadsheetErrorCode.FILE_TOO_LARGE


def test_workbook_that_expands_past_the_limit_is_refused():
    file = io.BytesIO()
    with zipfile.ZipFile(file, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/styles.xml", b" " * (xlsx_sheets.MAX_STYLES_BYTES + 1))
    assert read_error(file.getvalue()).code == SpreadsheetErrorCode.FILE_TOO_LARGE


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(64), id="xls"),
        pytest.param(build_workbook(Hoja=[HEADER])[:300], id="truncated xlsx"),
    ],
)
def test_other_formats_are_refused(content):
    assert read_error(content).code == SpreadsheetErrorCode.UNSUPPORTED_FORMAT


def test_empty_file_is_refused():
    assert read_error(b"").code == SpreadsheetErrorCode.EMPTY_FILE


@pytest.mark.parametrize("cell", ["=1+1", "+573005550104", "-2+3", "@SUM(A1)", " =1+1", "\t=1"])
def test_written_formula_is_escaped(cell):
    assert b"".join(iter_csv_chunks([[cell]])).decode("utf-8-sig") == f'"\'{cell}"\r\n'


def test_written_file_reads_back_unchanged():
    row = ['=Ñ "a";b\nc', "+573005550104"]
    assert read_cells(b"".join(iter_csv_chunks([HEADER, row]))) == [row]
