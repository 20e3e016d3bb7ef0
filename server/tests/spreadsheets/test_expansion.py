"""Small workbooks that would expand to gigabytes are refused."""

import io
import zipfile
from tempfile import TemporaryFile

import pytest

from alaorden.spreadsheets.errors import SpreadsheetError, SpreadsheetErrorCode
from alaorden.spreadsheets.isolated import extract_table
from alaorden.spreadsheets.xlsx_sheets import MAX_EXPANDED_BYTES
from tests.spreadsheets.test_reader import ALIASES, HEADER, ROW, build_workbook

SHEET_PART = "xl/worksheets/sheet1.xml"


def replace_part(part_name, content, declared_size=None):
    file = io.BytesIO()
    with (
        zipfile.ZipFile(io.BytesIO(build_workbook(Hoja=[HEADER, ROW]))) as original,
        zipfile.ZipFile(file, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive,
    ):
        for name in original.namelist():
            archive.writestr(name, content if name == part_name else original.read(name))
        if declared_size is not None:
            archive.getinfo(part_name).file_size = declared_size
    return file


def build_entity_bomb():
    """Return XML whose one entity reference expands to 10 GB."""
    entities = [f'<!ENTITY e{level} "{f"&e{level - 1};" * 10}">' for level in range(1, 11)]
    return f'<!DOCTYPE root [<!ENTITY e0 "a">{"".join(entities)}]><root>&e10;</root>'


def read_error_code(source):
    with TemporaryFile() as target, pytest.raises(SpreadsheetError) as error:
        extract_table(source, target, ALIASES, max_row_count=10)
    return error.value.code


@pytest.mark.parametrize("part_name", [SHEET_PART, "xl/workbook.xml", "xl/styles.xml"])
def test_parser_refuses_entity_expansion_before_the_memory_limit(part_name):
    source = replace_part(part_name, build_entity_bomb())

    assert read_error_code(source) == SpreadsheetErrorCode.UNSUPPORTED_FORMAT


def test_sheet_is_refused_by_its_declared_size():
    source = replace_part(SHEET_PART, b"<worksheet/>", declared_size=MAX_EXPANDED_BYTES)

    assert read_error_code(source) == SpreadsheetErrorCode.FILE_TOO_LARGE


def test_sheet_that_understates_its_size_is_refused():
    source = replace_part(SHEET_PART, b" " * 10_000_000, declared_size=100)

    assert read_error_code(source) == SpreadsheetErrorCode.UNSUPPORTED_FORMAT
