import pytest

from tests.support.google import MEETING_WITH_CONTACT, build_times, get_agenda, list_google_starts
from tests.support.jobs import run_jobs


def test_move_in_google_moves_the_appointment_and_its_reminders(
    api, account, appointment, poll_google
):
    account.save_event(appointment["googleEventId"], **build_times(16))

    poll_google()

    moved = api.get(appointment["path"]).json
    assert moved["start"] == "2027-03-15T21:00:00+00:00"
    assert moved["reminders"][1]["dueAt"] == "2027-03-15T20:00:00+00:00"


def test_deletion_in_google_cancels_the_appointment(api, account, appointment, poll_google):
    account.delete_event(appointment["googleEventId"])

    poll_google()

    assert api.get(appointment["path"]).json["status"] == "cancelled"


def test_change_from_google_is_not_sent_back(account, appointment, poll_google):
    account.save_event(appointment["googleEventId"], **build_times(16))
    revision = account.revision

    poll_google()
    poll_google()

    assert account.revision == revision


def test_own_event_is_not_also_busy_time(api, appointment, poll_google):
    poll_google()

    agenda = get_agenda(api)
    assert (len(agenda["appointments"]), agenda["busyTimes"]) == (1, [])


def test_other_event_is_busy_time_without_its_title(api, account, poll_google):
    account.save_event("dentist", summary="Odontología", **build_times(8))

    poll_google()

    [busy_time] = get_agenda(api)["busyTimes"]
    assert busy_time.keys() == {"id", "memberId", "start", "end"}
    assert busy_time["start"] == "2027-03-15T13:00:00+00:00"


def test_all_day_event_is_busy_from_local_midnight(api, account, poll_google):
    account.save_event("trip", start={"date": "2027-03-15"}, end={"date": "2027-03-16"})

    poll_google()

    [busy_time] = get_agenda(api)["busyTimes"]
    assert busy_time["start"] == "2027-03-15T05:00:00+00:00"
    assert busy_time["end"] == "2027-03-16T05:00:00+00:00"


@pytest.mark.parametrize(
    "changes",
    [
        {"status": "cancelled"},
        {"transparency": "transparent"},
        {"attendees": [{"self": True, "responseStatus": "declined"}]},
    ],
)
def test_cancelled_free_or_declined_event_stops_being_busy(api, account, poll_google, changes):
    account.save_event("dentist", **build_times(8))
    poll_google()

    account.save_event("dentist", **changes)
    poll_google()

    assert get_agenda(api)["busyTimes"] == []


def test_google_meeting_with_a_contact_becomes_an_appointment(api, account, contact, poll_google):
    account.save_event("meeting", **MEETING_WITH_CONTACT, **build_times(8))

    poll_google()

    [appointment] = get_agenda(api)["appointments"]
    assert (appointment["title"], appointment["contactId"]) == ("Cotización", str(contact.id))
    assert len(account.events) == 1


def test_rescheduled_google_meeting_keeps_its_title(api, account, contact, poll_google):
    account.save_event("meeting", **MEETING_WITH_CONTACT, **build_times(8))
    poll_google()
    [appointment] = get_agenda(api)["appointments"]

    api.patch(f"/appointments/{appointment['id']}", {"start": "2027-03-15T15:30-05:00"})
    run_jobs()

    assert list_google_starts(account) == ["2027-03-15T15:30:00-05:00"]
    assert account.events["meeting"]["summary"] == "Cotización"


@pytest.fixture
def google_meeting(api, account, contact, poll_google):
    """The path of an appointment that came from an event created in Google."""
    account.save_event("meeting", **MEETING_WITH_CONTACT, **build_times(8))
    poll_google()
    return f"/appointments/{get_agenda(api)['appointments'][0]['id']}"


def test_cancelling_a_google_meeting_deletes_its_event(api, account, google_meeting, poll_google):
    api.delete(google_meeting)
    poll_google()

    assert account.list_confirmed_events() == []


def test_reassigning_a_google_meeting_keeps_its_event(
    api, agent, account, google_meeting, poll_google
):
    api.patch(google_meeting, {"memberId": agent.id})
    poll_google()

    assert len(account.list_confirmed_events()) == 1


def test_full_listing_does_not_import_a_reassigned_meeting_again(
    api, agent, google_meeting, poll_google
):
    api.patch(google_meeting, {"memberId": agent.id})
    poll_google()

    api.post("/google-calendar/synchronization")
    poll_google()

    assert len(get_agenda(api)["appointments"]) == 1


def test_google_meeting_of_an_erased_contact_becomes_busy_time(
    api, contact, google_meeting, poll_google
):
    api.delete(f"/contacts/{contact.id}")
    poll_google()

    assert len(get_agenda(api)["busyTimes"]) == 1


def test_every_page_of_events_is_read(api, account, poll_google):
    account.page_size = 2
    for hour in range(5):
        account.save_event(f"event{hour}", **build_times(hour))

    poll_google()

    assert len(get_agenda(api)["busyTimes"]) == 5
