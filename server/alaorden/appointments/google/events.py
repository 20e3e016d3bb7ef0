"""Translation between Google's event resource and the fields that synchronization uses."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

from alaorden.intervals import Interval


@dataclass(frozen=True)
class GoogleEvent:
    id: str
    # None for a cancelled event, which Google may reduce to its ID.
    interval: Interval | None
    summary: str = ""
    is_busy: bool = False
    # Set only on a timed, non-recurring event that the calendar's owner organizes.
    guest_emails: tuple[str, ...] = ()


def parse_event(resource: dict[str, Any], timezone: ZoneInfo) -> GoogleEvent:
    """Read an event. All-day events run from midnight to midnight in `timezone`."""
    if resource.get("status") == "cancelled":
        return GoogleEvent(id=resource["id"], interval=None)
    attendees = resource.get("attendees", [])
    is_declined = any(
        attendee.get("self") and attendee.get("responseStatus") == "declined"
        for attendee in attendees
    )
    is_own_meeting = (
        resource.get("organizer", {}).get("self", False)
        and "dateTime" in resource["start"]
        and "recurringEventId" not in resource
    )
    return GoogleEvent(
        id=resource["id"],
        interval=Interval(
            _parse_time(resource["start"], timezone), _parse_time(resource["end"], timezone)
        ),
        summary=resource.get("summary", ""),
        is_busy=resource.get("transparency") != "transparent" and not is_declined,
        guest_emails=tuple(
            attendee["email"].lower()
            for attendee in attendees
            if is_own_meeting and "email" in attendee and not attendee.get("self")
        ),
    )


def build_schedule_fields(interval: Interval, timezone: ZoneInfo) -> dict[str, Any]:
    """Return the fields that set an event's time. They also restore a deleted event."""
    return {
        "status": "confirmed",
        "start": _build_time(interval.start, timezone),
        "end": _build_time(interval.end, timezone),
    }


def _parse_time(value: dict[str, str], timezone: ZoneInfo) -> datetime:
    if "dateTime" in value:
        return datetime.fromisoformat(value["dateTime"])
    return datetime.fromisoformat(value["date"]).replace(tzinfo=timezone)


def _build_time(instant: datetime, timezone: ZoneInfo) -> dict[str, str | None]:
    # A patch merges objects, so `date` is cleared in case the event was made all-day in Google.
    return {
        "dateTime": instant.astimezone(timezone).isoformat(),
        "timeZone": timezone.key,
        "date": None,
    }
