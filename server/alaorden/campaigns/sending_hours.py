"""The hours in which Ley 2300 de 2023 permits advertising, in Colombian time."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from alaorden.clock import get_now
from alaorden.company.opening_hours import get_holiday_name

COLOMBIA_TIMEZONE = ZoneInfo("America/Bogota")
WEEKDAY_HOURS = (time(7), time(19))
SATURDAY_HOURS = (time(8), time(15))
SATURDAY = 6
SUNDAY = 7


def is_sending_permitted(moment: datetime) -> bool:
    return get_next_sending_time(moment) == moment


def get_next_sending_time(moment: datetime) -> datetime:
    """Return `moment` if advertising is permitted then, else the start of the next period."""
    day = moment.astimezone(COLOMBIA_TIMEZONE).date()
    while True:
        if hours := _get_permitted_hours(day):
            start, end = (datetime.combine(day, hour, COLOMBIA_TIMEZONE) for hour in hours)
            if moment < end:
                return max(moment, start)
        day += timedelta(days=1)


def get_start_time(scheduled_at: datetime | None) -> datetime:
    """Return the first permitted moment that is neither past nor before `scheduled_at`."""
    now = get_now()
    return get_next_sending_time(max(scheduled_at or now, now))


def _get_permitted_hours(day: date) -> tuple[time, time] | None:
    if day.isoweekday() == SUNDAY or get_holiday_name(day):
        return None
    return SATURDAY_HOURS if day.isoweekday() == SATURDAY else WEEKDAY_HOURS
