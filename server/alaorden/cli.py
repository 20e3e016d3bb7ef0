"""The `alaorden` command. Settings come from environment variables."""

import click

from alaorden.accounts.members import find_member_by_email
from alaorden.app import create_base_app
from alaorden.calls.settings import assign_number, find_unavailability_reason
from alaorden.calls.voice.server import run_voice_server
from alaorden.config import Config, load_config
from alaorden.contacts.phones import InvalidPhoneError, normalize_phone
from alaorden.database import db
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


@cli.command("assign-number")
@click.argument("email")
@click.argument("number")
@click.pass_obj
def run_assign_number_command(config: Config, email: str, number: str) -> None:
    """Send the calls for NUMBER to the workspace of the member who signs in with EMAIL."""
    try:
        number = normalize_phone(number)
    except InvalidPhoneError as error:
        raise click.BadParameter(str(error), param_hint="NUMBER") from error
    with create_base_app(config).app_context():
        member = find_member_by_email(email.lower())
        if member is None:
            raise click.BadParameter(f"No member signs in with {email}", param_hint="EMAIL")
        assign_number(member.workspace_id, number)
        db.session.commit()
        click.echo(f"{number} is assigned to {member.workspace.name}")
