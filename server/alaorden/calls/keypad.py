"""The keypad menu. Each key stands for an utterance that the assistant's engine understands."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta

from alaorden.assistant.engine.phrasing import format_day, format_time, format_time_with_article
from alaorden.assistant.engine.state import BookingDraft

PERSON_KEY = "0"
OPTION_KEYS = "123456789"


@dataclass(frozen=True)
class MenuOption:
    label: str
    utterance: str


@dataclass(frozen=True)
class Menu:
    """A menu with a `question` asks it in place of the engine, which would invite speech."""

    options: Sequence[MenuOption]
    question: str | None = None

    def find_option(self, key: str) -> MenuOption | None:
        return dict(zip(OPTION_KEYS, self.options, strict=False)).get(key)

    def describe_options(self) -> str:
        lines = [
            f"{option.label}, tecla {key}."
            for key, option in zip(OPTION_KEYS, self.options, strict=False)
        ]
        return " ".join([*lines, f"Hablar con una persona, tecla {PERSON_KEY}."])


def build_menu(
    booking: BookingDraft | None, branch_names: Sequence[str], today: date, *, can_book: bool
) -> Menu:
    if booking is None:
        options = [
            MenuOption("Horario", "¿Cuál es el horario?"),
            MenuOption("Dirección", "¿Cuál es la dirección?"),
        ]
        return Menu(
            [*options, MenuOption("Pedir una cita", "Quiero una cita")] if can_book else options
        )
    if booking.proposed_start is not None:
        return Menu([MenuOption("Confirmar", "Sí"), MenuOption("No confirmar", "No")])
    if booking.day is not None and booking.offered_starts:
        times = [start.time() for start in booking.offered_starts]
        options = [
            MenuOption(format_time(time), f"A {format_time_with_article(time)}") for time in times
        ]
        next_day = MenuOption("Otro día", format_day(booking.day + timedelta(days=1), today))
        return Menu([*options, next_day], f"Para {format_day(booking.day, today)} hay estas horas.")
    return Menu([MenuOption(name, f"En {name}") for name in branch_names], "¿En cuál sede?")
