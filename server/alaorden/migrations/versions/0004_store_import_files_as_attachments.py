"""Store the files of a contact import as attachments"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    # An unfinished import loses its file, so the app must offer to upload it again.
    op.execute(
        "UPDATE contact_imports SET status = 'failed', error_code = 'import_interrupted' "
        "WHERE status NOT IN ('done', 'failed')"
    )
    op.drop_column("contact_imports", "content")
    op.drop_column("contact_imports", "compressed_rows")
    for column in ("upload_id", "rows_file_id"):
        op.add_column("contact_imports", sa.Column(column, sa.Uuid(), nullable=True))
        op.create_index(op.f(f"ix_contact_imports_{column}"), "contact_imports", [column])
        op.create_foreign_key(
            op.f(f"fk_contact_imports_{column}"),
            "contact_imports",
            "attachments",
            [column],
            ["id"],
            ondelete="SET NULL",
        )
