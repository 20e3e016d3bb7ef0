"""Applies the Alembic migrations."""

from alembic import command
from alembic.config import Config as AlembicConfig

from alaorden.discovery import MIGRATIONS_DIRECTORY


def is_model_table(name: str | None, object_type: str, parent_names: object) -> bool:
    """Exclude the job queue's tables, which have no models, from schema comparisons."""
    return not (object_type == "table" and name and name.startswith("procrastinate_"))


def build_alembic_config(database_url: str) -> AlembicConfig:
    config = AlembicConfig(attributes={"database_url": database_url})
    config.set_main_option("script_location", str(MIGRATIONS_DIRECTORY))
    return config


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")
