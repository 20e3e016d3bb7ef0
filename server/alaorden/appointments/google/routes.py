from typing import Any

from alaorden.accounts.access import get_current_member, require_member
from alaorden.api.blueprint import Blueprint
from alaorden.api.errors import ConflictError
from alaorden.appointments.google.authorization import is_google_configured, start_authorization
from alaorden.appointments.google.connections import delete_connection, find_connection
from alaorden.appointments.google.models import GoogleStatus
from alaorden.appointments.google.schemas import GoogleAuthorizationSchema, GoogleCalendarSchema
from alaorden.clock import get_now

blueprint = Blueprint("google_calendar", __name__)


@blueprint.get("/google-calendar")
@require_member
@blueprint.response(200, GoogleCalendarSchema)
def get_google_calendar() -> dict[str, Any]:
    """Return the state of the caller's own connection."""
    connection = find_connection(get_current_member().id)
    return {
        "is_available": is_google_configured(),
        "status": connection.status if connection else GoogleStatus.DISCONNECTED,
        "account_email": connection and connection.account_email,
        "last_synced_at": connection and connection.last_synced_at,
    }


@blueprint.post("/google-calendar/authorization")
@require_member
@blueprint.response(201, GoogleAuthorizationSchema)
def start_google_authorization() -> dict[str, str]:
    """Return a single-use URL to open in the system browser."""
    return {"url": start_authorization(get_current_member())}


@blueprint.post("/google-calendar/synchronization")
@require_member
@blueprint.response(204)
def request_google_synchronization() -> None:
    """Make the next synchronization due now, as a full listing of the calendar."""
    connection = find_connection(get_current_member().id)
    if connection is None or connection.status is GoogleStatus.REVOKED:
        raise ConflictError("google_not_connected", "The caller has no valid Google connection")
    connection.sync_token = None
    connection.next_sync_at = get_now()


@blueprint.delete("/google-calendar")
@require_member
@blueprint.response(204)
def disconnect_google_calendar() -> None:
    delete_connection(get_current_member())
