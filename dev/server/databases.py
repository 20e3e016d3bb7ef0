"""Creates and drops development and test databases on the server at `DATABASE_URL`."""

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from alaorden.migration import migrate_database


def add_name_suffix(database_url: str, suffix: str) -> str:
    url = make_url(database_url)
    return url.set(database=f"{url.database}_{suffix}").render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)
    except psycopg.OperationalError:
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {make_url(database_url)}: start it, or set "
            "DATABASE_URL=postgresql://USER:PASSWORD@HOST:PORT/alaorden for a user with CREATEDB."
        ) from None


def drop_database(database_url: str) -> None:
    name = sql.Identifier(str(make_url(database_url).database))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def prepare_database(database_url: str, *, reset: bool = False) -> None:
    """Create the database if it is absent, and migrate it."""
    if reset:
        drop_database(database_url)
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))
    migrate_database(database_url)
