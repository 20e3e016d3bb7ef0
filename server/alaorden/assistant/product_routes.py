from typing import Any
from uuid import UUID

from werkzeug.datastructures import FileStorage

from alaorden.accounts.access import get_current_member, require_owner
from alaorden.api.blueprint import Blueprint
from alaorden.api.paging import Page, paginate_entities
from alaorden.api.uploads import allow_upload
from alaorden.assistant import product_import, products
from alaorden.assistant.models import AssistantProduct
from alaorden.assistant.schemas import (
    ProductChangesSchema,
    ProductImportFileSchema,
    ProductImportQuerySchema,
    ProductImportReportSchema,
    ProductInputSchema,
    ProductPageSchema,
    ProductQuerySchema,
    ProductSchema,
)
from alaorden.database import get_in_workspace
from alaorden.spreadsheets.isolated import MAX_FILE_BYTES

blueprint = Blueprint("assistant_products", __name__)


def get_own_product(product_id: UUID) -> AssistantProduct:
    return get_in_workspace(AssistantProduct, get_current_member().workspace_id, product_id)


@blueprint.get("/assistant/products")
@require_owner
@blueprint.arguments(ProductQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, ProductPageSchema)
def list_products(q: str, cursor: str | None, limit: int) -> Page[AssistantProduct]:
    statement = products.select_products(get_current_member().workspace_id, q)
    return paginate_entities(statement, [AssistantProduct.name_key], cursor, limit)


@blueprint.post("/assistant/products")
@require_owner
@blueprint.arguments(ProductInputSchema)
@blueprint.response(201, ProductSchema)
def create_product(columns: dict[str, Any]) -> AssistantProduct:
    return products.create_product(get_current_member().workspace_id, **columns)


@blueprint.post("/assistant/products/import")
@require_owner
@allow_upload(MAX_FILE_BYTES)
@blueprint.arguments(ProductImportQuerySchema, location="query", as_kwargs=True)
@blueprint.arguments(ProductImportFileSchema, location="files", as_kwargs=True)
@blueprint.response(200, ProductImportReportSchema)
def import_products(file: FileStorage, dry_run: bool) -> product_import.ImportReport:
    return product_import.import_products(get_current_member().workspace_id, file.stream, dry_run)


@blueprint.get("/assistant/products/<uuid:product_id>")
@require_owner
@blueprint.response(200, ProductSchema)
def get_product(product_id: UUID) -> AssistantProduct:
    return get_own_product(product_id)


@blueprint.patch("/assistant/products/<uuid:product_id>")
@require_owner
@blueprint.arguments(ProductChangesSchema)
@blueprint.response(200, ProductSchema)
def update_product(changes: dict[str, Any], product_id: UUID) -> AssistantProduct:
    return products.update_product(get_own_product(product_id), changes)


@blueprint.delete("/assistant/products/<uuid:product_id>")
@require_owner
@blueprint.response(204)
def delete_product(product_id: UUID) -> None:
    products.delete_product(get_own_product(product_id))
