"""Days and times of day as Colombians write them: "pasado mañana", "de hoy en ocho", "tipo 3"."""

import re
from dataclasses import dataclass, field
from datetime import date, time, timedelta
from functools import cache

from alaorden.assistant.engine.language.lexicon import read_headers_by_value
from alaorden.assistant.engine.language.words import Word

WEEKDAY_NAMES = ("domingo", "lunes", "martes", "miércoles", "jueves", "viernes", "sábado")
MONTH_NAMES = (
    *("enero", "febrero", "marzo", "abril", "mayo", "junio", "julio", "agosto"),
    *("septiembre", "octubre", "noviembre", "diciembre"),
)
_WEEKDAY_PREFIXES = ("dom", "lun", "mar", "mie", "jue", "vie", "sab")
_WEEKDAY = r"(?P<weekday>domingos?|lunes|martes|miercoles|jueves|viernes|sabados?)"
_CALENDAR_DATE = re.compile(
    rf"\b(?:{_WEEKDAY} )?(?P<day>\d\d?|primero) (?:de )?(?P<month>{'|'.join(MONTH_NAMES)})\b"
)
_NUMERIC_DATE = re.compile(r"\b(?P<day>\d\d?)/(?P<month>\d\d?)(?:/\d+)?\b")
_DAY_OF_MONTH = re.compile(
    rf"\b(?:{_WEEKDAY}|el dia|(?<=para )el|^el) (?P<day>\d\d?)(?= a las?\b| en la\b|$)"
)
_NAMED_WEEKDAY = re.compile(
    rf"\b(?P<next>proximo |otro )?{_WEEKDAY}"
    r"(?: en (?P<weeks>8|15)(?: dias)?| (?P<next_week>de la (?:otra|proxima) semana))?\b"
)
_DAYS_AHEAD = re.compile(r"\b(?:en|dentro de) (?P<count>\d\d?) dias\b")
_DAY_PART = re.compile(
    r"\b(?:(?:en|por|de) la|esta|de(?= noche| tarde)) (?P<part>mañana|tarde|noche)\b"
)
_CLOCK_TIME = re.compile(
    r"\b(?P<prefix>(?:(?:a|de|desde|hasta|para|sobre) las?|tipo) )?"
    r"(?P<hour>\d\d?|(?<=la )una)(?::(?P<minute>\d\d))?"
    r"(?: y (?P<fraction>media|cuarto|15|30|45))?"
    r"(?: (?P<suffix>am|pm|de la (?:mañana|tarde|noche)))?(?= |$)"
)
_NOON = re.compile(r"\bmedio ?dia\b")
_FRACTION_MINUTES = {"media": 30, "cuarto": 15, "15": 15, "30": 30, "45": 45}
_DAY_PARTS = {"mañana": (0, 12), "tarde": (12, 19), "noche": (18, 24)}
# "En ocho días" is one week and "en quince días" is two.
_IDIOMATIC_DAY_COUNTS = {8: 7, 15: 14}


@dataclass
class TimeReference:
    """`times` has two readings when the text gives no a. m. or p. m., the likelier first."""

    days: list[date] = field(default_factory=list)
    times: list[time] = field(default_factory=list)
    hour_range: tuple[int, int] | None = None
    is_recurring: bool = False
    has_invalid_date: bool = False
    word_indexes: set[int] = field(default_factory=set)


def get_weekday(day: date) -> int:
    """Return the weekday of `day`, where 0 is Sunday."""
    return day.isoweekday() % 7


def parse_time_reference(words: list[Word], today: date) -> TimeReference:
    consumer = _MatchConsumer(words, today)
    _read_days(consumer)
    _read_times(consumer)
    # "Mañana" means tomorrow only where it was not read as the morning.
    for pattern, offset in _load_relative_days():
        if consumer.consume_matches(pattern):
            consumer.reference.days.append(today + timedelta(days=offset))
    consumer.reference.days = sorted(set(consumer.reference.days))
    return consumer.reference


class _MatchConsumer:
    """Applies patterns to a clause so that each word is read at most once."""

    def __init__(self, words: list[Word], today: date) -> None:
        self.today = today
        self.text = " ".join(word.text for word in words)
        self.reference = TimeReference()

    def consume_matches(self, pattern: re.Pattern[str]) -> list[re.Match[str]]:
        return [match for match in pattern.finditer(self.text) if self.claim_match(match)]

    def claim_match(self, match: re.Match[str]) -> bool:
        first_index = self.text.count(" ", 0, match.start())
        indexes = set(range(first_index, first_index + match[0].count(" ") + 1))
        if indexes & self.reference.word_indexes:
            return False
        self.reference.word_indexes |= indexes
        return True


@cache
def _load_relative_days() -> list[tuple[re.Pattern[str], int]]:
    offsets = read_headers_by_value("relative_days.txt")
    phrases = sorted(offsets, key=len, reverse=True)
    return [(re.compile(rf"\b{phrase}\b"), int(offsets[phrase])) for phrase in phrases]


def _read_days(consumer: _MatchConsumer) -> None:
    reference, today = consumer.reference, consumer.today
    for pattern in (_CALENDAR_DATE, _NUMERIC_DATE, _DAY_OF_MONTH):
        for match in consumer.consume_matches(pattern):
            if day := _find_next_date(match, today):
                reference.days.append(day)
            else:
                reference.has_invalid_date = True
    for match in consumer.consume_matches(_NAMED_WEEKDAY):
        reference.days.append(_find_next_weekday(match, today))
        reference.is_recurring |= f"los {match['weekday']}" in consumer.text
    if consumer.consume_matches(re.compile(r"\bfin(?:es)? de semana\b")):
        saturday = today + timedelta(days=5 - today.weekday())
        reference.days += [day for day in (saturday, saturday + timedelta(days=1)) if day >= today]
    if "hoy en" not in consumer.text and "mañana en" not in consumer.text:
        for match in consumer.consume_matches(_DAYS_AHEAD):
            count = int(match["count"])
            reference.days.append(today + timedelta(days=_IDIOMATIC_DAY_COUNTS.get(count, count)))


def _find_next_date(match: re.Match[str], today: date) -> date | None:
    """Return the first date within a year that fits every part of `match`."""
    parts = match.groupdict()
    day_number = 1 if parts["day"] == "primero" else int(parts["day"])
    month = parts.get("month")
    month_number = MONTH_NAMES.index(month) + 1 if month in MONTH_NAMES else int(month or 0)
    for offset in range(366):
        day = today + timedelta(days=offset)
        if day.day == day_number and month_number in (0, day.month):
            weekday = parts.get("weekday")
            fits_weekday = not weekday or _WEEKDAY_PREFIXES[get_weekday(day)] == weekday[:3]
            return day if fits_weekday else None
    return None


def _find_next_weekday(match: re.Match[str], today: date) -> date:
    weekday = _WEEKDAY_PREFIXES.index(match["weekday"][:3])
    if match["next_week"]:
        return today + timedelta(days=7 - today.weekday() + (weekday - 1) % 7)
    offset = (weekday - get_weekday(today)) % 7
    if match["next"] and offset == 0:
        offset = 7
    return today + timedelta(days=offset + _IDIOMATIC_DAY_COUNTS.get(int(match["weeks"] or 0), 0))


def _read_times(consumer: _MatchConsumer) -> None:
    reference = consumer.reference
    for match in _CLOCK_TIME.finditer(consumer.text):
        is_time = match["prefix"] or match["minute"] or match["suffix"] or match["fraction"]
        if is_time and not reference.times and (times := _list_times(match)):
            reference.times = times if consumer.claim_match(match) else []
    if consumer.consume_matches(_NOON):
        reference.times = reference.times or [time(12)]
    for match in consumer.consume_matches(_DAY_PART):
        reference.days += [consumer.today] if match[0].startswith("esta") else []
        reference.hour_range = start, end = _DAY_PARTS[match["part"]]
        in_range = [value for value in reference.times if start <= value.hour < end]
        reference.times = in_range or reference.times


def _list_times(match: re.Match[str]) -> list[time]:
    hour = 1 if match["hour"] == "una" else int(match["hour"])
    minute = int(match["minute"] or _FRACTION_MINUTES.get(match["fraction"], 0))
    if hour > 23 or minute > 59:
        return []
    morning, afternoon = time(hour % 12, minute), time(hour % 12 + 12, minute)
    if hour > 12:
        return [afternoon]
    if match["suffix"]:
        return [morning] if match["suffix"] in ("am", "de la mañana") else [afternoon]
    return [morning, afternoon] if 7 <= hour <= 11 else [afternoon, morning]
