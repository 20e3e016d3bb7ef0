"""The `{{name}}` and `{{business}}` placeholders of a campaign's template."""

import re
from collections.abc import Mapping

PLACEHOLDER_NAMES = ("name", "business")

_PLACEHOLDER = re.compile(r"\{\{([^{}]*)\}\}")


def find_unknown_placeholders(template: str) -> list[str]:
    names = (name.strip() for name in _PLACEHOLDER.findall(template))
    return [name for name in names if name not in PLACEHOLDER_NAMES]


def render_placeholders(template: str, values: Mapping[str, str]) -> str:
    """Fill `template` in one pass, so a value is never read as a placeholder itself.

    A missing value renders empty.
    """
    return _PLACEHOLDER.sub(lambda match: values.get(match[1].strip(), ""), template)


def render_parameter(template: str, values: Mapping[str, str], fallback: str) -> str:
    """Fill a WhatsApp template parameter, which can be neither empty nor span several lines."""
    filled_values = {name: values.get(name, "").strip() or fallback for name in PLACEHOLDER_NAMES}
    return " ".join(render_placeholders(template, filled_values).split())


def uses_placeholder(template: str, name: str) -> bool:
    return name in (found.strip() for found in _PLACEHOLDER.findall(template))
