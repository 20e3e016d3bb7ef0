"""Create the search extensions and Procrastinate's tables."""

from pathlib import Path

from alembic import op
from procrastinate.schema import SchemaManager

revision = "0001"
down_revision = None

# A later Procrastinate release needs a new revision that applies the files after this one.
LAST_QUEUE_MIGRATION = "03.12.00_51_post_drop_id_lock_index.sql"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin")
    # Procrastinate's files add enum values and then use them, which needs separate transactions.
    with op.get_context().autocommit_block():
        for path in sorted(Path(SchemaManager.get_migrations_path()).glob("*.sql")):
            if path.name <= LAST_QUEUE_MIGRATION:
                op.get_bind().exec_driver_sql(
                    path.read_text(), execution_options={"no_parameters": True}
                )
