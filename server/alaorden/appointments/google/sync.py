"""One round of synchronization for a member: pull Google's changes, then push the app's."""

import logging
from contextlib import suppress
from datetime import timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import update

from alaorden.appointments.google.client import CalendarClient, EventListing
from alaorden.appointments.google.connections import (
    RESOURCE,
    find_connection,
    parse_tokens,
    serialize_tokens,
)
from alaorden.appointments.google.errors import (
    AccessRevokedError,
    GoogleError,
    SyncTokenExpiredError,
)
from alaorden.appointments.google.models import GoogleConnection, GoogleStatus
from alaorden.appointments.google.pull import apply_events
from alaorden.appointments.google.push import push_changes
from alaorden.appointments.scheduling import lock_calendar
from alaorden.clock import get_now
from alaorden.config import get_config
from alaorden.database import db
from alaorden.realtime.events import publish_change

logger = logging.getLogger(__name__)

POLL_INTERVAL = timedelta(minutes=2)
FIRST_RETRY_DELAY = timedelta(seconds=15)
MAX_BACKOFF_EXPONENT = 7
LISTED_HISTORY = timedelta(days=30)


def synchronize_member(member_id: UUID) -> None:
    """Run one round. Two rounds for the same member must not run at once."""
    connection = find_connection(member_id)
    if connection is None or connection.status is GoogleStatus.REVOKED:
        return
    # Read now: each commit expires the row, which a disconnection can delete meanwhile.
    connection_id, member, status = connection.id, connection.member, connection.status
    sync_token, failure_count = connection.sync_token, connection.failure_count
    client = CalendarClient(
        get_config(), parse_tokens(connection.credentials), ZoneInfo(member.workspace.timezone)
    )

    try:
        listing = _list_events(client, sync_token)
        lock_calendar(member.workspace_id)
        if not _update_connection(
            connection_id, sync_token=listing.sync_token, account_email=listing.calendar_name
        ):
            return
        apply_events(member, listing.events, listing.is_complete)
        db.session.commit()
        push_changes(member, client)
        outcome = _build_success_outcome()
    except GoogleError as error:
        logger.warning("Google synchronization of member %s failed: %s", member_id, error)
        outcome = _build_failure_outcome(error, failure_count)

    _update_connection(connection_id, credentials=serialize_tokens(client.tokens), **outcome)
    if outcome["status"] is not status or sync_token is None:
        publish_change(member.workspace_id, RESOURCE)


def _list_events(client: CalendarClient, sync_token: str | None) -> EventListing:
    if sync_token is not None:
        with suppress(SyncTokenExpiredError):
            return client.list_changed_events(sync_token)
    return client.list_all_events(ending_after=get_now() - LISTED_HISTORY)


def _build_success_outcome() -> dict[str, Any]:
    return {
        "status": GoogleStatus.CONNECTED,
        "failure_count": 0,
        "last_synced_at": get_now(),
        "next_sync_at": get_now() + POLL_INTERVAL,
    }


def _build_failure_outcome(error: GoogleError, failure_count: int) -> dict[str, Any]:
    if isinstance(error, AccessRevokedError):
        return {"status": GoogleStatus.REVOKED}
    delay = FIRST_RETRY_DELAY * 2 ** min(failure_count, MAX_BACKOFF_EXPONENT)
    return {
        "status": GoogleStatus.FAILING,
        "failure_count": failure_count + 1,
        "next_sync_at": get_now() + delay,
    }


def _update_connection(connection_id: UUID, **values: Any) -> bool:
    """Return False if the member has disconnected."""
    statement = update(GoogleConnection).where(GoogleConnection.id == connection_id).values(values)
    return db.session.scalar(statement.returning(GoogleConnection.id)) is not None
