"""Arithmetic on half-open time intervals."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta


@dataclass(frozen=True, order=True)
class Interval:
    start: datetime
    end: datetime

    def overlaps(self, other: "Interval") -> bool:
        return self.start < other.end and other.start < self.end

    def contains(self, other: "Interval") -> bool:
        return self.start <= other.start and other.end <= self.end


def iterate_slots(
    open_intervals: Sequence[Interval], duration: timedelta, step: timedelta
) -> Iterator[Interval]:
    """Yield, in order, each slot of `duration` that starts every `step` from an opening time."""
    for open_interval in sorted(open_intervals):
        start = open_interval.start
        while start + duration <= open_interval.end:
            yield Interval(start, start + duration)
            start += step
