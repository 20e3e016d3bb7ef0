"""Creates and updates products from a CSV or XLSX file, matching them by name."""

import re
from collections import defaultdict
from dataclasses import dataclass
from enum import StrEnum, auto
from tempfile import TemporaryFile
from typing import IO
from uuid import UUID

from alaorden.api.errors import FieldError
from alaorden.assistant.configuration import start_training_change
from alaorden.assistant.limits import (
    MAX_PRODUCT_DESCRIPTION_LENGTH,
    MAX_PRODUCT_NAME_LENGTH,
    MAX_PRODUCTS,
)
from alaorden.assistant.models import AssistantProduct
from alaorden.assistant.product_cells import parse_price, parse_stock
from alaorden.assistant.products import build_name_key, check_product_limit, select_products
from alaorden.database import db
from alaorden.spreadsheets.errors import SpreadsheetError
from alaorden.spreadsheets.isolated import extract_table
from alaorden.spreadsheets.rows import Row, read_rows

TOTAL_LABEL = re.compile(r"(sub ?|gran |suma )?total(es| general)?:?", re.IGNORECASE)
PREVIEW_ROW_COUNT = 5
MAX_REPORTED_ERRORS = 100
COLUMN_ALIASES = {
    "name": ["nombre", "producto", "nombre del producto", "servicio", "articulo", "name", "title"],
    "price": ["precio", "valor", "precio de venta", "precio venta", "pvp", "precio unitario",
              "valor unitario", "precio cop", "tarifa", "price"],
    "description": ["descripcion", "detalle", "detalles", "description"],
    "stock": ["stock", "en stock", "disponible", "disponibilidad", "existencias", "inventario",
              "cantidad", "in stock"],
}  # fmt: skip


class RowErrorCode(StrEnum):
    MISALIGNED = auto()
    MISSING_NAME = auto()
    TOO_LONG = auto()
    INVALID_PRICE = auto()
    INVALID_STOCK = auto()
    CONFLICTING_DUPLICATE = auto()


@dataclass(frozen=True)
class RowError:
    row_number: int
    name: str
    code: RowErrorCode


@dataclass(frozen=True)
class ProductRow:
    """`description` and `in_stock` are None when the file does not give them."""

    row_number: int
    name: str
    price_cop: int
    description: str | None
    in_stock: bool | None


@dataclass(frozen=True)
class ImportReport:
    price_column: str
    created_count: int
    updated_count: int
    error_count: int
    errors: list[RowError]
    preview: list[ProductRow]


def import_products(workspace_id: UUID, file: IO[bytes], dry_run: bool) -> ImportReport:
    """Import the valid rows and report the others. With `dry_run`, only report."""
    try:
        with TemporaryFile() as rows_file:
            price_column, parsed_rows = _read_file(file, rows_file)
    except SpreadsheetError as error:
        raise FieldError("file", error.code, str(error)) from error
    rows_by_key, errors = _separate_errors(parsed_rows)
    if not dry_run:
        start_training_change(workspace_id)
    existing = {item.name_key: item for item in db.session.scalars(select_products(workspace_id))}
    created_count = len(rows_by_key.keys() - existing.keys())
    check_product_limit(len(existing) + created_count)
    if not dry_run:
        for key, row in rows_by_key.items():
            product = existing.get(key) or AssistantProduct(workspace_id=workspace_id, name_key=key)
            _apply_row(product, row)
        db.session.flush()
    return ImportReport(
        price_column=price_column,
        created_count=created_count,
        updated_count=len(rows_by_key) - created_count,
        error_count=len(errors),
        errors=errors[:MAX_REPORTED_ERRORS],
        preview=list(rows_by_key.values())[:PREVIEW_ROW_COUNT],
    )


def _read_file(file: IO[bytes], rows_file: IO[bytes]) -> tuple[str, list[ProductRow | RowError]]:
    table = extract_table(file, rows_file, COLUMN_ALIASES, max_row_count=MAX_PRODUCTS)
    indexes = {field: table.mapping.index(field) for field in table.mapping if field}
    # Accounting exports call the product's name its "descripción".
    if "name" not in indexes and "description" in indexes:
        indexes["name"] = indexes.pop("description")
    if not {"name", "price"} <= indexes.keys():
        raise FieldError("file", "missing_columns", "The header needs a name and a price column")
    rows = (
        row for row in read_rows(rows_file) if not TOTAL_LABEL.fullmatch(row.cells[indexes["name"]])
    )
    return table.headers[indexes["price"]], [_parse_row(row, indexes) for row in rows]


def _parse_row(row: Row, indexes: dict[str, int]) -> ProductRow | RowError:
    cells = {field: row.cells[index] for field, index in indexes.items()}
    name, description = " ".join(cells["name"].split()), cells.get("description") or None
    price, in_stock = parse_price(cells["price"]), parse_stock(cells.get("stock", ""))
    is_too_long = (
        len(name) > MAX_PRODUCT_NAME_LENGTH
        or len(description or "") > MAX_PRODUCT_DESCRIPTION_LENGTH
    )
    if row.is_misaligned:
        code = RowErrorCode.MISALIGNED
    elif not name:
        code = RowErrorCode.MISSING_NAME
    elif is_too_long:
        code = RowErrorCode.TOO_LONG
    elif price is None:
        code = RowErrorCode.INVALID_PRICE
    elif in_stock is None and cells.get("stock"):
        code = RowErrorCode.INVALID_STOCK
    else:
        return ProductRow(row.number, name, price, description, in_stock)
    return RowError(row.number, name[:MAX_PRODUCT_NAME_LENGTH], code)


def _separate_errors(
    parsed_rows: list[ProductRow | RowError],
) -> tuple[dict[str, ProductRow], list[RowError]]:
    """Rows that give one name different prices or stock are all refused."""
    errors = [row for row in parsed_rows if isinstance(row, RowError)]
    groups: dict[str, list[ProductRow]] = defaultdict(list)
    for row in parsed_rows:
        if isinstance(row, ProductRow):
            groups[build_name_key(row.name)].append(row)
    rows_by_key = {}
    for key, rows in groups.items():
        if len({(row.price_cop, row.in_stock) for row in rows}) == 1:
            rows_by_key[key] = rows[0]
        else:
            code = RowErrorCode.CONFLICTING_DUPLICATE
            errors += [RowError(row.row_number, row.name, code) for row in rows]
    return rows_by_key, sorted(errors, key=lambda error: error.row_number)


def _apply_row(product: AssistantProduct, row: ProductRow) -> None:
    product.name, product.price_cop = row.name, row.price_cop
    if row.description is not None:
        product.description = row.description
    if row.in_stock is not None:
        product.in_stock = row.in_stock
    db.session.add(product)
