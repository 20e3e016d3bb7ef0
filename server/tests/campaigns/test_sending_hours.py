from datetime import UTC, datetime

import pytest

from alaorden.campaigns.sending_hours import get_next_sending_time, is_sending_permitted


def parse_bogota_time(text):
    return datetime.fromisoformat(f"{text}-05:00").astimezone(UTC)


@pytest.mark.parametrize(
    "moment", ["2027-02-09T07:00", "2027-02-09T18:59", "2027-02-13T08:00", "2027-02-13T14:59"]
)
def test_sending_is_permitted_on_weekdays_and_saturday_mornings(moment):
    assert is_sending_permitted(parse_bogota_time(moment))


@pytest.mark.parametrize(
    ("moment", "expected"),
    [
        pytest.param("2027-02-09T06:59", "2027-02-09T07:00", id="before opening"),
        pytest.param("2027-02-09T19:00", "2027-02-10T07:00", id="at closing"),
        pytest.param("2027-02-12T20:00", "2027-02-13T08:00", id="Friday night"),
        pytest.param("2027-02-13T15:00", "2027-02-15T07:00", id="Saturday afternoon"),
        pytest.param("2027-02-14T10:00", "2027-02-15T07:00", id="Sunday"),
        pytest.param("2027-01-09T16:00", "2027-01-12T07:00", id="Monday holiday"),
        pytest.param("2027-03-24T19:30", "2027-03-27T08:00", id="Holy Week"),
        pytest.param("2027-07-12T10:00", "2027-07-13T07:00", id="holiday of Ley 2578"),
    ],
)
def test_forbidden_time_moves_to_the_next_permitted_period(moment, expected):
    assert get_next_sending_time(parse_bogota_time(moment)) == parse_bogota_time(expected)
