"""Answers when a branch is open. Every feature that depends on opening hours calls this module.

An interval belongs to the day on which it opens. A holiday therefore removes the intervals that
open on it, and leaves the previous night's interval running past midnight.
"""

from collections.abc import Iterable, Sequence
from datetime import date, datetime, time, timedelta
from functools import cache
from itertools import pairwise
from typing import Protocol
from zoneinfo import ZoneInfo

import holidays

from alaorden.intervals import Interval

MINUTES_PER_DAY = 24 * 60
MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY
# Covers a branch that opens only on Mondays, which can be holidays three weeks in a row.
NEXT_OPENING_SEARCH_DAYS = 35


class WeeklyInterval(Protocol):
    """`weekday` 0 is Sunday. When `closes` <= `opens`, the interval ends on the next day."""

    @property
    def weekday(self) -> int: ...
    @property
    def opens(self) -> time: ...
    @property
    def closes(self) -> time: ...


class BranchSchedule(Protocol):
    @property
    def hours(self) -> Sequence[WeeklyInterval]: ...
    @property
    def closed_on_holidays(self) -> bool: ...


def get_holiday_name(day: date) -> str | None:
    """Return the Spanish name of the Colombian public holiday on `day`, if there is one."""
    return _load_holidays(day.year).get(day)


def get_opening_intervals(branch: BranchSchedule, day: date, timezone: str) -> list[Interval]:
    """Return the intervals that open on the local date `day`, earliest first."""
    if branch.closed_on_holidays and get_holiday_name(day):
        return []
    intervals = []
    for hours in branch.hours:
        if hours.weekday == day.isoweekday() % 7:
            start = datetime.combine(day, hours.opens, ZoneInfo(timezone))
            end = start + timedelta(minutes=_get_duration_minutes(hours))
            intervals.append(Interval(start, end))
    return sorted(intervals)


def is_branch_open(branch: BranchSchedule, moment: datetime, timezone: str) -> bool:
    """Return whether `branch` is open at the timezone-aware `moment`."""
    local_day = moment.astimezone(ZoneInfo(timezone)).date()
    return any(
        interval.start <= moment < interval.end
        for day in (local_day - timedelta(days=1), local_day)
        for interval in get_opening_intervals(branch, day, timezone)
    )


def get_next_opening(branch: BranchSchedule, moment: datetime, timezone: str) -> datetime | None:
    """Return the first opening time after `moment`, or None for a branch without hours."""
    local_day = moment.astimezone(ZoneInfo(timezone)).date()
    for day_offset in range(NEXT_OPENING_SEARCH_DAYS):
        day = local_day + timedelta(days=day_offset)
        for interval in get_opening_intervals(branch, day, timezone):
            if interval.start > moment:
                return interval.start
    return None


def find_overlapping_weekday(hours: Iterable[WeeklyInterval]) -> int | None:
    """Return the weekday of an interval that opens before the previous one closes, if any."""
    spans = sorted((_get_minute_of_week(item), _get_duration_minutes(item)) for item in hours)
    # The first interval repeats a week later, where Saturday night can run into it.
    spans += [(start + MINUTES_PER_WEEK, duration) for start, duration in spans[:1]]
    for (start, duration), (next_start, _) in pairwise(spans):
        if next_start < start + duration:
            return next_start % MINUTES_PER_WEEK // MINUTES_PER_DAY
    return None


@cache
def _load_holidays(year: int) -> dict[date, str]:
    names = holidays.country_holidays("CO", years=year, language="es")
    # The library marks a holiday that the law moves to a Monday; Colombians use its plain name.
    return {day: name.replace(" (observado)", "") for day, name in names.items()}


def _get_minute_of_day(value: time) -> int:
    return value.hour * 60 + value.minute


def _get_minute_of_week(interval: WeeklyInterval) -> int:
    return interval.weekday * MINUTES_PER_DAY + _get_minute_of_day(interval.opens)


def _get_duration_minutes(interval: WeeklyInterval) -> int:
    minutes = _get_minute_of_day(interval.closes) - _get_minute_of_day(interval.opens)
    return minutes % MINUTES_PER_DAY or MINUTES_PER_DAY
