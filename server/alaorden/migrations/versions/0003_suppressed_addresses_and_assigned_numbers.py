"""Add suppressed addresses and assigned numbers"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "suppressed_addresses",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("address_hash", sa.LargeBinary(), nullable=False),
        sa.Column("opt_out_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("opt_out_source", sa.String(length=32), nullable=True),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_suppressed_addresses_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "workspace_id", "address_hash", name=op.f("pk_suppressed_addresses")
        ),
    )
    op.add_column("call_settings", sa.Column("assigned_number", sa.Text(), nullable=True))
    op.create_unique_constraint(
        op.f("uq_call_settings_assigned_number"), "call_settings", ["assigned_number"]
    )
