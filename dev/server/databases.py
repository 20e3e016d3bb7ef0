"""Creates and drops development and test databases on the server at `DATABASE_URL`."""

from contextlib import suppress

import psycopg
from psycopg import sql
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from alaorden.migration import migrate_database

MIN_POSTGRESQL_VERSION = 15
URL_REMEDY = "DATABASE_URL=postgresql://USER:PASSWORD@HOST:PORT/alaorden"


def add_name_suffix(database_url: str, suffix: str) -> str:
    url = make_url(database_url)
    return url.set(database=f"{url.database}_{suffix}").render_as_string(hide_password=False)


def get_database_name(database_url: str) -> str:
    with suppress(ArgumentError):
        url = make_url(database_url)
        if url.drivername in ("postgresql", "postgres") and url.database:
            return url.database
    raise SystemExit(f"DATABASE_URL is not the address of a database. Set {URL_REMEDY}")


def connect_to_server(database_url: str) -> psycopg.Connection:
    try:
        connection = psycopg.connect(
            database_url, dbname="postgres", autocommit=True, connect_timeout=5
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0].rpartition("failed:")[2].strip()
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {make_url(database_url)} ({reason}). "
            f"Start it, or set {URL_REMEDY}"
        ) from None
    major_version = connection.info.server_version // 10_000
    if major_version < MIN_POSTGRESQL_VERSION:
        raise SystemExit(
            f"PostgreSQL {major_version} is too old. Install {MIN_POSTGRESQL_VERSION} or later."
        )
    return connection


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def create_missing_database(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            return
        statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        try:
            connection.execute(statement.format(sql.Identifier(name)))
        except psycopg.errors.InsufficientPrivilege:
            user = connection.info.user
            raise SystemExit(
                f"User {user} cannot create databases. "
                f"As a superuser, run: ALTER ROLE {user} CREATEDB"
            ) from None


def prepare_database(database_url: str, *, reset: bool = False) -> None:
    if reset:
        drop_database(database_url)
    create_missing_database(database_url)
    migrate_database(database_url)
