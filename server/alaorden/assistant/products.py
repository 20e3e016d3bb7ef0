"""Lists and saves the products and services that the assistant quotes."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select

from alaorden.api.errors import ConflictError, FieldError
from alaorden.assistant.configuration import start_training_change
from alaorden.assistant.limits import MAX_PRODUCTS
from alaorden.assistant.models import AssistantProduct
from alaorden.database import apply_changes, db, insert_row
from alaorden.text import fold_text


def build_name_key(name: str) -> str:
    return " ".join(fold_text(name).split())


def select_products(workspace_id: UUID, query: str = "") -> Select[AssistantProduct]:
    """Select the products whose name contains every word of `query`."""
    words = build_name_key(query).split()
    return select(AssistantProduct).where(
        AssistantProduct.workspace_id == workspace_id,
        *(AssistantProduct.name_key.contains(word, autoescape=True) for word in words),
    )


def count_products(workspace_id: UUID) -> int:
    statement = select(func.count()).where(AssistantProduct.workspace_id == workspace_id)
    return db.session.scalars(statement).one()


def check_product_limit(product_count: int) -> None:
    if product_count > MAX_PRODUCTS:
        raise ConflictError("limit_reached", f"The limit is {MAX_PRODUCTS} products")


def create_product(workspace_id: UUID, name: str, **columns: Any) -> AssistantProduct:
    start_training_change(workspace_id)
    check_product_limit(count_products(workspace_id) + 1)
    name_key = _claim_name(workspace_id, name, product_id=None)
    return insert_row(
        AssistantProduct(workspace_id=workspace_id, name=name, name_key=name_key, **columns)
    )


def update_product(product: AssistantProduct, changes: dict[str, Any]) -> AssistantProduct:
    start_training_change(product.workspace_id)
    if "name" in changes:
        product.name_key = _claim_name(product.workspace_id, changes["name"], product.id)
    apply_changes(product, changes)
    return product


def delete_product(product: AssistantProduct) -> None:
    start_training_change(product.workspace_id)
    db.session.delete(product)


def _claim_name(workspace_id: UUID, name: str, product_id: UUID | None) -> str:
    """Return the key of `name`. Two products with one name would make its price ambiguous."""
    name_key = build_name_key(name)
    existing = db.session.scalar(select_products(workspace_id).filter_by(name_key=name_key))
    if existing is not None and existing.id != product_id:
        raise FieldError("name", "name_taken", f"A product named {name!r} already exists")
    return name_key
