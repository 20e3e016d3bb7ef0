"""A contact's notes, which also keep the values that a merge or an import has no field for."""

from collections.abc import Iterable


def append_notes(notes: str, additions: Iterable[str | None]) -> str:
    """Append each addition that `notes` does not already have as whole lines."""
    for addition in additions:
        if addition and f"\n{addition}\n" not in f"\n{notes}\n":
            notes = f"{notes}\n{addition}" if notes else addition
    return notes
