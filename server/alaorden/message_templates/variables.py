"""The `{{variable}}` syntax of a template's body."""

import re

VARIABLE = re.compile(r"\{\{(\w+)\}\}", re.ASCII)
VARIABLE_NAME = re.compile(r"[a-z][a-z0-9_]{0,19}")
# Meta counts a variable as leading or trailing also when only punctuation lies beyond it.
MISPLACED_VARIABLE = re.compile(r"^\W*\{\{|\}\}\W*$|\}\}\s*\{\{")


def list_variables(body: str) -> list[str]:
    """Return each variable's name once, in order of appearance."""
    return list(dict.fromkeys(VARIABLE.findall(body)))


def find_body_error(body: str) -> str | None:
    """Return the field error code of a body that Meta would refuse."""
    has_stray_braces = re.search(r"\{\{|\}\}", VARIABLE.sub("", body))
    if has_stray_braces or not all(map(VARIABLE_NAME.fullmatch, list_variables(body))):
        return "invalid_variable"
    return "misplaced_variable" if MISPLACED_VARIABLE.search(body) else None


def normalize_value(value: str) -> str:
    """Collapse white space, since Meta refuses newlines, tabs and runs of spaces in a value."""
    return " ".join(value.split())
