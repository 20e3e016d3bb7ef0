from datetime import timedelta

import pytest
from sqlalchemy import delete

from alaorden.appointments.google.models import EventLink
from alaorden.database import db
from tests.support.google import MEETING_WITH_CONTACT, build_times, get_agenda, list_google_starts
from tests.support.jobs import run_jobs


def test_push_whose_commit_was_lost_creates_no_duplicate(api, account, appointment, poll_google):
    db.session.execute(delete(EventLink))

    poll_google()

    assert (len(account.events), get_agenda(api)["busyTimes"]) == (1, [])


def test_expired_sync_token_replaces_the_busy_times(api, account, poll_google):
    account.save_event("purged", **build_times(8))
    poll_google()
    del account.events["purged"]
    account.save_event("current", **build_times(9))
    account.expire_sync_tokens()

    poll_google()

    assert [item["start"] for item in get_agenda(api)["busyTimes"]] == ["2027-03-15T14:00:00+00:00"]


@pytest.fixture(params=[(403, "rateLimitExceeded"), (429, "any"), (503, "backendError")])
def failed_push(request, account, post_appointment):
    account.scripted_errors.append(request.param)
    post_appointment()
    run_jobs()


def test_temporary_error_is_not_retried_before_its_backoff(api, account, failed_push, poll_google):
    poll_google(timedelta(seconds=5))

    assert (api.get("/google-calendar").json["status"], account.events) == ("failing", {})


def test_temporary_error_is_retried_after_its_backoff(api, account, failed_push, poll_google):
    poll_google(timedelta(seconds=20))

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
