"""Alembic's entry point. The address comes from the caller or from `DATABASE_URL`."""

import os
from typing import Any, Literal

from alembic import context
from sqlalchemy import Enum, NullPool, create_engine, func, select

from alaorden.database import Base, build_engine_url
from alaorden.discovery import import_feature_modules
from alaorden.encryption import EncryptedJson
from alaorden.migration import is_model_table

MIGRATION_LOCK_ID = 1


def render_stored_type(item_type: str, item: Any, autogen_context: Any) -> str | Literal[False]:
    """Write the stored column type, so that a migration imports nothing from the models."""
    if item_type == "type" and isinstance(item, EncryptedJson):
        return "sa.LargeBinary()"
    if item_type == "type" and isinstance(item, Enum):
        return f"sa.String(length={item.length})"
    return False


import_feature_modules("models")
database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
with create_engine(build_engine_url(database_url), poolclass=NullPool).connect() as connection:
    connection.execute(select(func.pg_advisory_lock(MIGRATION_LOCK_ID)))
    connection.commit()
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        include_name=is_model_table,
        render_item=render_stored_type,
    )
    with context.begin_transaction():
        context.run_migrations()
