from datetime import UTC, date, datetime, time
from types import SimpleNamespace
from zoneinfo import ZoneInfo

import pytest

from alaorden.company.opening_hours import (
    find_overlapping_weekday,
    get_holiday_name,
    get_next_opening,
    get_opening_intervals,
    is_branch_open,
)

TIMEZONE = "America/Bogota"
SUNDAY, MONDAY, FRIDAY, SATURDAY = 0, 1, 5, 6


def build_hours(weekday, opens, closes):
    return SimpleNamespace(
        weekday=weekday, opens=time.fromisoformat(opens), closes=time.fromisoformat(closes)
    )


def build_branch(*hours, closed_on_holidays=False):
    return SimpleNamespace(
        hours=[build_hours(*item) for item in hours], closed_on_holidays=closed_on_holidays
    )


def parse_local_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=ZoneInfo(TIMEZONE))


@pytest.mark.parametrize(
    ("local_time", "expected"),
    [("07:59", False), ("08:00", True), ("12:00", False), ("14:00", True), ("18:00", False)],
)
def test_branch_is_closed_during_lunch_and_outside_its_hours(local_time, expected):
    branch = build_branch((MONDAY, "08:00", "12:00"), (MONDAY, "14:00", "18:00"))

    moment = parse_local_time(f"2027-02-01 {local_time}")

    assert is_branch_open(branch, moment, TIMEZONE) is expected


@pytest.mark.parametrize(
    ("moment", "expected"),
    [("2027-02-05 01:00", False), ("2027-02-06 01:59", True), ("2027-02-06 02:00", False)],
)
def test_interval_past_midnight_ends_on_the_next_day(moment, expected):
    branch = build_branch((FRIDAY, "18:00", "02:00"))

    assert is_branch_open(branch, parse_local_time(moment), TIMEZONE) is expected


def test_equal_opening_and_closing_times_mean_24_hours():
    branch = build_branch((MONDAY, "00:00", "00:00"))

    assert is_branch_open(branch, parse_local_time("2027-02-01 23:59"), TIMEZONE)


def test_utc_moment_is_read_in_the_workspace_timezone():
    branch = build_branch((MONDAY, "08:00", "20:00"))

    assert is_branch_open(branch, datetime(2027, 2, 2, 0, 30, tzinfo=UTC), TIMEZONE)


@pytest.mark.parametrize("closed_on_holidays", [True, False])
def test_holiday_closes_only_a_branch_that_observes_holidays(closed_on_holidays):
    branch = build_branch((MONDAY, "08:00", "18:00"), closed_on_holidays=closed_on_holidays)

    is_open = is_branch_open(branch, parse_local_time("2027-01-11 10:00"), TIMEZONE)

    assert is_open is not closed_on_holidays


def test_night_before_a_holiday_runs_past_midnight():
    branch = build_branch((SUNDAY, "20:00", "03:00"), closed_on_holidays=True)

    assert is_branch_open(branch, parse_local_time("2027-01-11 01:00"), TIMEZONE)


def test_moved_holiday_keeps_its_plain_name():
    assert get_holiday_name(date(2027, 1, 11)) == "Día de los Reyes Magos"


def test_holiday_is_observed_on_the_following_monday():
    assert get_holiday_name(date(2027, 1, 6)) is None
    assert "Reyes Magos" in get_holiday_name(date(2027, 1, 11))


def test_opening_intervals_are_sorted():
    branch = build_branch((MONDAY, "14:00", "18:00"), (MONDAY, "08:00", "12:00"))

    intervals = get_opening_intervals(branch, date(2027, 2, 1), TIMEZONE)

    assert [(item.start.hour, item.end.hour) for item in intervals] == [(8, 12), (14, 18)]


def test_next_opening_skips_a_holiday():
    branch = build_branch((MONDAY, "08:00", "18:00"), closed_on_holidays=True)

    opening = get_next_opening(branch, parse_local_time("2027-01-10 12:00"), TIMEZONE)

    assert opening == parse_local_time("2027-01-18 08:00")


def test_branch_without_hours_has_no_next_opening():
    assert get_next_opening(build_branch(), parse_local_time("2027-01-10 12:00"), TIMEZONE) is None


@pytest.mark.parametrize(
    ("hours", "expected"),
    [
        ([], None),
        ([(MONDAY, "08:00", "12:00"), (MONDAY, "12:00", "18:00")], None),
        ([(weekday, "00:00", "00:00") for weekday in range(7)], None),
        ([(MONDAY, "08:00", "13:00"), (MONDAY, "12:00", "18:00")], MONDAY),
        ([(SATURDAY, "20:00", "09:00"), (SUNDAY, "08:00", "12:00")], SUNDAY),
    ],
)
def test_overlap_is_reported_on_the_later_interval(hours, expected):
    assert find_overlapping_weekday(build_branch(*hours).hours) == expected
