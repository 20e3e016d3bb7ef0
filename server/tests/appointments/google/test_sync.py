from datetime import timedelta

import pytest
from sqlalchemy import delete

from alaorden.appointments.google.models import EventLink
from alaorden.appointments.google.sync import synchronize_member
from alaorden.database import db
from tests.support.jobs import run_jobs

MARCH = {"start": "2027-03-01T00:00-05:00", "end": "2027-04-01T00:00-05:00"}
MEETING_WITH_CONTACT = {"summary": "Cotización", "attendees": [{"email": "Ana@example.com"}]}


def build_times(hour, day=15):
    return {
        "start": {"dateTime": f"2027-03-{day}T{hour:02d}:00:00-05:00"},
        "end": {"dateTime": f"2027-03-{day}T{hour + 1:02d}:00:00-05:00"},
    }


def get_agenda(api):
    return api.get("/appointments/agenda", query=MARCH).json


def list_google_starts(account):
    return [event["start"]["dateTime"] for event in account.list_confirmed_events()]


@pytest.fixture
def appointment(api, account, post_appointment):
    """An appointment on 15 March at 10:00 that is already in Google."""
    path = f"/appointments/{post_appointment(title='Degustación', remind=True)['id']}"
    run_jobs()
    return api.get(path).json | {"path": path}


def test_new_appointment_is_created_in_google(account, appointment):
    [event] = account.list_confirmed_events()

    assert event["id"] == appointment["googleEventId"]
    assert event["summary"] == "Degustación · Ana Rojas"
    assert event["start"] == {"dateTime": "2027-03-15T10:00:00-05:00", "timeZone": "America/Bogota"}


def test_connecting_sends_only_upcoming_appointments(api, post_appointment, connect_google):
    post_appointment("2027-03-02T10:00-05:00")
    post_appointment("2027-03-16T10:00-05:00")

    assert list_google_starts(connect_google(api)) == ["2027-03-16T10:00:00-05:00"]


def test_rescheduling_moves_the_event(api, account, appointment):
    api.patch(appointment["path"], {"start": "2027-03-15T15:30-05:00"})
    run_jobs()

    assert list_google_starts(account) == ["2027-03-15T15:30:00-05:00"]


def test_cancelling_deletes_the_event(api, account, appointment):
    api.delete(appointment["path"])
    run_jobs()

    assert account.list_confirmed_events() == []


def test_erasing_the_contact_deletes_the_event(api, contact, account, appointment, poll_google):
    api.delete(f"/contacts/{contact.id}")
    poll_google()

    assert account.list_confirmed_events() == []


def test_reassigning_moves_the_event_between_calendars(
    api, agent, agent_api, account, appointment, connect_google, poll_google
):
    agent_account = connect_google(agent_api, "andres@example.com")

    api.patch(appointment["path"], {"memberId": agent.id})
    poll_google()
    poll_google()

    assert (len(list_google_starts(account)), len(list_google_starts(agent_account))) == (0, 1)
    assert api.get(appointment["path"]).json["status"] == "scheduled"


def test_reassigning_within_a_shared_google_account_keeps_the_appointment(
    api, agent, agent_api, appointment, connect_google, poll_google
):
    connect_google(agent_api, "camila@example.com")
    api.patch(appointment["path"], {"memberId": agent.id})

    synchronize_member(agent.id)
    poll_google()
    poll_google()

    assert api.get(appointment["path"]).json["status"] == "scheduled"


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


def test_unsent_change_in_the_app_wins_over_googles(api, account, appointment):
    account.delete_event(appointment["googleEventId"])

    api.patch(appointment["path"], {"start": "2027-03-15T15:30-05:00"})
    run_jobs()

    assert list_google_starts(account) == ["2027-03-15T15:30:00-05:00"]


def test_push_whose_commit_was_lost_creates_no_duplicate(api, account, appointment, poll_google):
    db.session.execute(delete(EventLink))

    poll_google()

    assert (len(account.events), get_agenda(api)["busyTimes"]) == (1, [])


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


def test_expired_sync_token_replaces_the_busy_times(api, account, poll_google):
    account.save_event("purged", **build_times(8))
    poll_google()
    del account.events["purged"]
    account.save_event("current", **build_times(9))
    account.expire_sync_tokens()

    poll_google()

    assert [item["start"] for item in get_agenda(api)["busyTimes"]] == ["2027-03-15T14:00:00+00:00"]


@pytest.mark.parametrize("error", [(403, "rateLimitExceeded"), (429, "any"), (503, "backendError")])
def test_temporary_error_is_retried_after_a_backoff(
    api, account, post_appointment, poll_google, error
):
    account.scripted_errors.append(error)
    post_appointment()
    run_jobs()

    poll_google(timedelta(seconds=5))
    assert (api.get("/google-calendar").json["status"], account.events) == ("failing", {})

    poll_google(timedelta(seconds=15))
    assert (api.get("/google-calendar").json["status"], len(account.events)) == ("connected", 1)


def test_reconnecting_creates_no_duplicates(api, account, appointment, connect_google, poll_google):
    account.save_event("meeting", **MEETING_WITH_CONTACT, **build_times(8))
    poll_google()
    api.delete("/google-calendar")

    connect_google(api)

    assert (len(account.events), len(get_agenda(api)["appointments"])) == (2, 2)


def test_connecting_another_account_copies_the_appointments_there(api, appointment, connect_google):
    other_account = connect_google(api, "other@example.com")

    assert list_google_starts(other_account) == ["2027-03-15T10:00:00-05:00"]


def test_disconnecting_forgets_the_busy_times(api, account, poll_google):
    account.save_event("dentist", **build_times(8))
    poll_google()

    api.delete("/google-calendar")

    assert get_agenda(api)["busyTimes"] == []
