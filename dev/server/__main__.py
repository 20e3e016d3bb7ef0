"""Prepares the database, then runs the API, the worker and the fake providers."""

import signal
import sys
import time
from contextlib import ExitStack

import click

from alaorden.app import create_app
from alaorden.calls.settings import find_unavailability_reason
from alaorden.operations.logs import configure_logging
from dev.providers.voice.recognizer import run_fake_recognizer
from dev.server.databases import prepare_database
from dev.server.processes import (
    PROVIDERS_COMMAND,
    VOICE_COMMAND,
    WORKER_COMMAND,
    build_api_command,
    run_process,
    wait_until_serving,
)
from dev.server.seed import seed_database
from dev.server.seed.demo import AGENT_EMAIL, OWNER_EMAIL, PASSWORD
from dev.server.settings import (
    build_config,
    build_environment,
    build_settings,
    get_database_url,
    get_ports,
)


@click.command()
@click.option("--reset", is_flag=True, help="Drop the database first.")
def run_development_server(reset: bool) -> None:
    configure_logging("WARNING")
    signal.signal(signal.SIGTERM, lambda *_: sys.exit(0))
    ports, database_url = get_ports(), get_database_url()
    settings = build_settings(database_url, ports)
    prepare_database(database_url, reset=reset)

    with ExitStack() as stack:
        settings["vosk_url"] = stack.enter_context(run_fake_recognizer())
        environment, config = build_environment(settings), build_config(settings)
        processes = [stack.enter_context(run_process(PROVIDERS_COMMAND, environment))]
        wait_until_serving(f"http://127.0.0.1:{ports.providers}/")
        with create_app(config).app_context():
            seed_database()
        if reason := find_unavailability_reason(config):
            click.echo(f"Calls are off: {reason}. Install espeak-ng to enable them.")
        else:
            processes.append(stack.enter_context(run_process(VOICE_COMMAND, environment)))
        for command in (WORKER_COMMAND, build_api_command(ports.api)):
            processes.append(stack.enter_context(run_process(command, environment)))
        wait_until_serving(f"http://127.0.0.1:{ports.api}/health")

        click.echo(f"API                 http://localhost:{ports.api}")
        click.echo(f"Customer simulator  http://localhost:{ports.providers}")
        click.echo(f"Test logins         {OWNER_EMAIL} (owner), {AGENT_EMAIL} (agent)")
        click.echo(f"Password            {PASSWORD}")
        while all(process.poll() is None for process in processes):
            time.sleep(0.5)
        raise SystemExit("A server process exited; its error is printed above.")


run_development_server()
