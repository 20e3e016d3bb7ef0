"""The `alaorden` command. Settings come from environment variables."""

import click

from alaorden.app import create_base_app
from alaorden.calls.settings import find_unavailability_reason
from alaorden.calls.voice.server import run_voice_server
from alaorden.config import Config, load_config
from alaorden.operations.logs import configure_logging
from alaorden.worker import create_worker_app, run_worker


@click.group()
@click.pass_context
def cli(context: click.Context) -> None:
    """Operate an Alaorden server."""
    context.obj = load_config()
    configure_logging(context.obj.log_level)


@cli.command("migrate")
@click.pass_obj
def run_migrate_command(config: Config) -> None:
    """Bring the database schema up to date."""
    # Imported here, so that the long-running commands do not keep Alembic in memory.
    from alaorden.migration import migrate_database

    migrate_database(config.database_url)


@cli.command("worker")
@click.pass_obj
def run_worker_command(config: Config) -> None:
    """Run background jobs, scheduled work and channel receivers."""
    run_worker(create_worker_app(config), config)


@cli.command("voice")
@click.pass_obj
def run_voice_command(config: Config) -> None:
    """Answer the phone calls that Asterisk streams over AudioSocket."""
    if reason := find_unavailability_reason(config):
        raise click.ClickException(f"Calls are off: {reason}")
    run_voice_server(create_base_app(config), config)
