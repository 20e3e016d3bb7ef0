from alaorden.appointments.google.sync import synchronize_member
from tests.support.google import list_google_starts
from tests.support.jobs import run_jobs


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


def test_unsent_change_in_the_app_wins_over_googles(api, account, appointment):
    account.delete_event(appointment["googleEventId"])

    api.patch(appointment["path"], {"start": "2027-03-15T15:30-05:00"})
    run_jobs()

    assert list_google_starts(account) == ["2027-03-15T15:30:00-05:00"]
