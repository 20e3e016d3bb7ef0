from io import BytesIO

import pytest
from openpyxl import Workbook

from alaorden.assistant.product_cells import parse_price, parse_stock
from alaorden.spreadsheets.cells import NumericCell


def upload_file(api, content, **query):
    content = content.encode("cp1252") if isinstance(content, str) else content
    data = {"file": (BytesIO(content), "productos")}
    return api.post("/assistant/products/import", data=data, query=query).json


def list_products(api):
    items = api.get("/assistant/products").json["items"]
    return [(item["name"], item["priceCOP"], item["inStock"]) for item in items]


@pytest.mark.parametrize(
    "cell", ["$ 45.000", "45000", "45.000,00", "45,000", "45,000.00", "COP 45 000", "45000.0"]
)
def test_price_formats_give_one_price(cell):
    assert parse_price(cell) == 45000


def test_point_in_a_workbook_number_is_decimal():
    assert parse_price(NumericCell("45000.499")) == 45000


@pytest.mark.parametrize(
    "cell",
    ["", "consultar", "-4500", "45", "45.5", "45.00.0", "4500-5000", "1e5", NumericCell("125.5")],
)
def test_doubtful_price_is_refused(cell):
    assert parse_price(cell) is None


@pytest.mark.parametrize(
    ("cell", "expected"),
    [("Sí", True), ("12", True), ("0", False), ("-2", False), ("AGOTADO", False), ("quizá", None)],
)
def test_stock_is_read_from_words_and_counts(cell, expected):
    assert parse_stock(cell) is expected


def test_csv_creates_products(api):
    upload_file(api, "Producto;Precio;Stock\nAlmojábana;$ 3.000;sí\nMilhoja;8.000,00;0\n")

    assert list_products(api) == [("Almojábana", 3000, True), ("Milhoja", 8000, False)]


def test_workbook_creates_products(api):
    workbook, content = Workbook(), BytesIO()
    workbook.active.append(["Nombre", "Costo", "Precio de venta"])
    workbook.active.append(["Torta", 20000, 45000])
    workbook.save(content)

    upload_file(api, content.getvalue())

    assert list_products(api) == [("Torta", 45000, True)]


def test_second_import_updates_the_price_and_keeps_the_stock(api):
    upload_file(api, "nombre,precio,stock\nMilhoja,8000,no\n")

    upload_file(api, "nombre,precio\nMilhoja,9000\n")

    assert list_products(api) == [("Milhoja", 9000, False)]


def test_dry_run_reports_without_saving(api):
    report = upload_file(api, "nombre,precio\nMilhoja,8000\n", dryRun=True)

    assert (report["createdCount"], list_products(api)) == (1, [])


def test_invalid_row_is_reported_with_its_number(api):
    report = upload_file(api, "nombre,precio\nMilhoja,8000\nTorta,consultar\n")

    assert report["errors"] == [{"rowNumber": 3, "name": "Torta", "code": "invalid_price"}]


def test_name_with_two_prices_is_not_imported(api):
    upload_file(api, "nombre,precio\nTorta,8000\ntorta,9000\n")

    assert list_products(api) == []


def test_file_without_a_price_column_is_refused(api):
    report = upload_file(api, "nombre,stock\nTorta,sí\n")

    assert report["fieldErrors"] == {"file": "missing_columns"}


def test_total_row_is_not_imported_as_a_product(api):
    upload_file(api, "Nombre;Precio\nColgate Total;9000\nTOTAL;9000")

    assert list_products(api) == [("Colgate Total", 9000, True)]
