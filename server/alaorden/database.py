"""The database session, the model base classes and row helpers.

Services flush and never commit: a request or a job commits once, when it succeeds.
"""

from collections.abc import Callable
from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar, TypeVar
from uuid import UUID

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    URL,
    ColumnElement,
    DateTime,
    Enum,
    ForeignKey,
    MetaData,
    Text,
    any_,
    bindparam,
    func,
    make_url,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.exc import InvalidRequestError
from sqlalchemy.orm import DeclarativeBase, InstrumentedAttribute, Mapped, mapped_column
from sqlalchemy.orm.exc import StaleDataError
from uuid6 import uuid7

from alaorden.api.errors import NotFoundError
from alaorden.clock import get_now


def generate_id() -> UUID:
    """Return a time-ordered UUID, which keeps index inserts local."""
    return UUID(int=uuid7().int)


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        dict[str, str]: JSONB,
        StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=list_enum_values),
    }


class Entity(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=generate_id, sort_order=-3)
    created_at: Mapped[datetime] = mapped_column(default=get_now, sort_order=-1)


class WorkspaceEntity(Entity):
    """A row that belongs to one workspace. Each table indexes `workspace_id` as it needs."""

    __abstract__ = True

    workspace_id: Mapped[UUID] = mapped_column(
        ForeignKey("workspaces.id", ondelete="CASCADE"), sort_order=-2
    )


db = SQLAlchemy(metadata=Base.metadata)

ModelT = TypeVar("ModelT", bound=Base)
WorkspaceEntityT = TypeVar("WorkspaceEntityT", bound=WorkspaceEntity)


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def is_among(column: InstrumentedAttribute[Any], parameter_name: str) -> ColumnElement[bool]:
    """Compare with a list parameter. Unlike with `IN`, the SQL is the same for any length."""
    return column == any_(bindparam(parameter_name, type_=ARRAY(column.type)))


def insert_row(row: ModelT) -> ModelT:
    """Insert `row` now, so that its ID and defaults are set."""
    db.session.add(row)
    db.session.flush()
    return row


def lock_row(row: ModelT) -> ModelT:
    """Lock `row` until the transaction ends and reload its columns."""
    db.session.flush()
    try:
        db.session.refresh(row, with_for_update={"key_share": True, "of": type(row)})
    except InvalidRequestError as error:
        raise StaleDataError(f"The {type(row).__name__} row was deleted") from error
    return row


def lock_key(key: str) -> None:
    """Serialise the transactions that lock `key`, for work that has no row to lock yet."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


def find_or_create(
    key: str, find_row: Callable[[], ModelT | None], create_row: Callable[[], ModelT]
) -> ModelT:
    """Return the found row, or create it once among the transactions that share `key`."""
    if row := find_row():
        return row
    lock_key(key)
    return find_row() or create_row()


def get_in_workspace(
    model: type[WorkspaceEntityT], workspace_id: UUID, row_id: UUID
) -> WorkspaceEntityT:
    """Return the row, or raise 404 if it is absent or belongs to another workspace."""
    row = db.session.get(model, row_id)
    if row is None or row.workspace_id != workspace_id:
        raise NotFoundError(model.__name__, row_id)
    return row


def apply_changes(row: Base, changes: dict[str, Any]) -> None:
    """Set the validated fields of a PATCH body on `row`."""
    for name, value in changes.items():
        setattr(row, name, value)
    db.session.flush()
