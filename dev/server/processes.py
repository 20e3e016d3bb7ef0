"""Commands for the server's processes, and a context that stops them on exit."""

import socket
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager

import httpx

STARTUP_TIMEOUT_SECONDS = 120
SHUTDOWN_TIMEOUT_SECONDS = 15

WORKER_COMMAND = (sys.executable, "-m", "alaorden", "worker")
VOICE_COMMAND = (sys.executable, "-m", "alaorden", "voice")
PROVIDERS_COMMAND = (sys.executable, "-m", "dev.server.providers")


def build_api_command(port: int, process_count: int = 1) -> Sequence[str]:
    return (
        *(sys.executable, "-m", "gunicorn", "--config", "python:alaorden.gunicorn_config"),
        *("--bind", f"127.0.0.1:{port}", "--workers", str(process_count)),
    )


@contextmanager
def run_process(
    command: Sequence[str], environment: Mapping[str, str]
) -> Iterator[subprocess.Popen[bytes]]:
    with subprocess.Popen(command, env=environment) as process:
        try:
            yield process
        finally:
            process.terminate()
            try:
                process.wait(SHUTDOWN_TIMEOUT_SECONDS)
            except subprocess.TimeoutExpired:
                process.kill()


def wait_until_serving(url: str) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        try:
            httpx.get(url, timeout=STARTUP_TIMEOUT_SECONDS)
            return
        except httpx.TransportError:
            time.sleep(0.1)
    raise SystemExit(f"{url} did not answer within {STARTUP_TIMEOUT_SECONDS} s")


def wait_until_listening(port: int) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        try:
            socket.create_connection(("127.0.0.1", port)).close()
            return
        except ConnectionRefusedError:
            time.sleep(0.1)
    raise SystemExit(f"Port {port} did not open within {STARTUP_TIMEOUT_SECONDS} s")
