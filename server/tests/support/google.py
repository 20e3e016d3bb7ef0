"""Helpers for tests of the Google Calendar synchronization."""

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
