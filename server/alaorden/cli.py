"""The `alaorden` command. Settings come from environment variables."""

import click

from alaorden.app import create_app
from alaorden.config import load_config
from alaorden.migration import migrate_database
from alaorden.operations.logs import configure_logging
from alaorden.worker import run_worker


@click.group()
def cli() -> None:
    """Operate an Alaorden server."""
    configure_logging()


@cli.command("migrate")
def run_migrate_command() -> None:
    """Bring the database schema up to date."""
    migrate_database(load_config().database_url)


@cli.command("worker")
def run_worker_command() -> None:
    """Run background jobs, scheduled work and channel receivers."""
    config = load_config()
    run_worker(create_app(config), config)
