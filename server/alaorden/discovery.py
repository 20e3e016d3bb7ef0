"""Imports feature modules by their role, so that a feature needs no entry in a central list."""

from importlib import import_module
from pathlib import Path
from types import ModuleType

PACKAGE_DIRECTORY = Path(__file__).parent
MIGRATIONS_DIRECTORY = PACKAGE_DIRECTORY / "migrations"


def import_feature_modules(role: str) -> list[ModuleType]:
    """Import every `<role>.py` and `*_<role>.py` of the package, in alphabetical order."""
    paths = [*PACKAGE_DIRECTORY.rglob(f"{role}.py"), *PACKAGE_DIRECTORY.rglob(f"*_{role}.py")]
    return [
        import_module(".".join(path.relative_to(PACKAGE_DIRECTORY.parent).with_suffix("").parts))
        for path in sorted(paths)
        if not path.is_relative_to(MIGRATIONS_DIRECTORY)
    ]
