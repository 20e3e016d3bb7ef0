from concurrent.futures import ThreadPoolExecutor
from datetime import date, datetime, time

import pytest

from alaorden.accounts.models import Member
from alaorden.appointments.availability import (
    SlotUnavailableError,
    book_free_slot,
    find_free_slots,
    move_to_free_slot,
)
from alaorden.appointments.google.models import BusyTime
from alaorden.company.models import Branch, OpeningHours
from alaorden.contacts.models import Contact
from alaorden.database import db, insert_row

MONDAY = date(2027, 3, 15)


def parse_monday_time(clock_time):
    return datetime.fromisoformat(f"{MONDAY}T{clock_time}-05:00")


def list_free_times(member, branch, day=MONDAY):
    return [slot.strftime("%H:%M") for slot in find_free_slots(member, branch, day, 60)]


@pytest.fixture
def branch(workspace):
    """Open every day from 09:00 to 12:00, except on holidays."""
    hours = [OpeningHours(weekday=day, opens=time(9), closes=time(12)) for day in range(7)]
    columns = {"name": "Chapinero", "address": "Calle 60", "order": 0, "closed_on_holidays": True}
    return insert_row(Branch(workspace_id=workspace.id, hours=hours, **columns))


def test_slots_fit_inside_the_opening_hours(owner, branch):
    assert list_free_times(owner, branch) == ["09:00", "09:30", "10:00", "10:30", "11:00"]


def test_appointment_blocks_only_its_own_member(owner, agent, branch, post_appointment):
    post_appointment("2027-03-15T10:00-05:00")

    assert list_free_times(owner, branch) == ["09:00", "11:00"]
    assert len(list_free_times(agent, branch)) == 5


def test_google_busy_time_blocks_slots(owner, branch):
    period = {"start": parse_monday_time("08:00"), "end": parse_monday_time("10:45")}
    insert_row(
        BusyTime(workspace_id=owner.workspace_id, member_id=owner.id, event_id="e", **period)
    )

    assert list_free_times(owner, branch) == ["11:00"]


def test_holiday_has_no_slots(owner, branch):
    assert list_free_times(owner, branch, date(2027, 3, 22)) == []


def test_slots_within_the_minimum_notice_are_not_offered(owner, branch):
    assert list_free_times(owner, branch, date(2027, 3, 10)) == ["10:00", "10:30", "11:00"]


def test_booking_past_closing_time_is_refused(owner, branch, contact):
    with pytest.raises(SlotUnavailableError):
        book_free_slot(contact, owner, branch, parse_monday_time("11:15"), 60)


def test_appointment_can_move_into_its_own_time(owner, branch, contact):
    appointment = book_free_slot(contact, owner, branch, parse_monday_time("10:00"), 60)

    move_to_free_slot(appointment, parse_monday_time("10:30"))

    assert appointment.end == parse_monday_time("11:30")


def test_concurrent_bookings_of_one_slot_create_one_appointment(app, owner, contact):
    contact_id, member_id = contact.id, owner.id
    db.session.commit()

    def try_booking(_):
        with app.app_context():
            rows = db.session.get(Contact, contact_id), db.session.get(Member, member_id)
            try:
                book_free_slot(*rows, None, parse_monday_time("10:00"), 60)
            except SlotUnavailableError:
                return False
            db.session.commit()
            return True

    with ThreadPoolExecutor(4) as executor:
        assert sum(executor.map(try_booking, range(4))) == 1
