"""Exits with one line that names the first unmet prerequisite of the server and its remedy."""

import sys
from importlib import metadata
from pathlib import Path

MIN_PYTHON_VERSION = (3, 11)
LOCK_PATH = Path(__file__).parents[2] / "server/requirements-dev.lock"


def check_python_version() -> None:
    if sys.version_info < MIN_PYTHON_VERSION:
        raise SystemExit(
            f"server/.venv uses Python {sys.version.split()[0]}. "
            "Delete it and create it again with Python 3.11 or later."
        )


def check_packages() -> None:
    # A line with a semicolon applies only to some platforms.
    pins = [line for line in LOCK_PATH.read_text().splitlines() if ";" not in line]
    for package_name in (pin.split("==")[0] for pin in pins):
        try:
            metadata.distribution(package_name)
        except metadata.PackageNotFoundError:
            raise SystemExit(
                f"The server's package {package_name} is missing. "
                "Run: server/.venv/bin/pip install -r server/requirements-dev.lock"
            ) from None


def check_database() -> None:
    # These modules need the packages that were just checked.
    from dev.server.databases import create_missing_database
    from dev.server.settings import get_database_url

    create_missing_database(get_database_url())


if __name__ == "__main__":
    check_python_version()
    check_packages()
    check_database()
