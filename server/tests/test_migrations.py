from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from alaorden.database import Base, db
from alaorden.migration import is_model_table


def test_migrations_match_the_models(app):
    context = MigrationContext.configure(
        db.session.connection(), opts={"include_name": is_model_table}
    )

    assert compare_metadata(context, Base.metadata) == []
