"""Renders the reply templates in the business's tone, and formats figures as Colombians do."""

import re
import tomllib
from collections.abc import Sequence
from datetime import date, time
from functools import cache

from alaorden.assistant.engine.language.dates import MONTH_NAMES, WEEKDAY_NAMES, get_weekday
from alaorden.assistant.engine.language.lexicon import DATA_DIRECTORY
from alaorden.assistant.engine.types import AddressForm, Tone

_ADDRESS_VARIANTS = re.compile(r"<([^<>|]*)\|([^<>|]*)(?:\|([^<>|]*))?>")


@cache
def load_templates() -> dict[str, str | dict[str, str]]:
    return tomllib.loads((DATA_DIRECTORY / "replies.toml").read_text(encoding="utf-8"))


def render_template(template_name: str, tone: Tone, **values: object) -> str:
    entry = load_templates()[template_name]
    template = entry if isinstance(entry, str) else entry[tone.style]

    def select_variant(match: re.Match[str]) -> str:
        variants = {
            AddressForm.TU: match[1],
            AddressForm.USTED: match[2],
            AddressForm.VOS: match[3] or match[1],
        }
        return variants[tone.address_form]

    text = _ADDRESS_VARIANTS.sub(select_variant, template).format(**values)
    # A value that ends a sentence may bring its own full stop: "8:00 p. m."
    return re.sub(r"(?<!\.)\.\.(?!\.)", ".", text[:1].upper() + text[1:])


def format_pesos(amount_cop: int) -> str:
    return f"${amount_cop:,}".replace(",", ".")


def format_time(value: time) -> str:
    return f"{value.hour % 12 or 12}:{value.minute:02} {'a' if value.hour < 12 else 'p'}. m."


def format_time_with_article(value: time) -> str:
    return f"{'la' if value.hour % 12 == 1 else 'las'} {format_time(value)}"


def format_day(day: date, today: date) -> str:
    """Return "hoy", "mañana miércoles" or "el viernes 12 de febrero"."""
    weekday = WEEKDAY_NAMES[get_weekday(day)]
    if day == today:
        return "hoy"
    if (day - today).days == 1:
        return f"mañana {weekday}"
    return f"el {weekday} {day.day} de {MONTH_NAMES[day.month - 1]}"


def join_items(items: Sequence[str], conjunction: str = "y") -> str:
    if len(items) <= 1:
        return "".join(items)
    return f"{', '.join(items[:-1])} {conjunction} {items[-1]}"
