"""Starts and completes a member's authorization."""

from alaorden.accounts.models import Member
from alaorden.api.errors import ConflictError
from alaorden.appointments.google.connections import create_connection
from alaorden.appointments.google.oauth import build_authorization_url, exchange_code
from alaorden.channels.authorization.state import create_state
from alaorden.config import get_config

STATE_PURPOSE = "google_calendar"


def is_google_configured() -> bool:
    config = get_config()
    return bool(config.google_client_id and config.google_client_secret and config.public_url)


def start_authorization(member: Member) -> str:
    """Return the URL of Google's consent page."""
    if not is_google_configured():
        raise ConflictError(
            "google_not_configured",
            "Google Calendar requires GOOGLE_CLIENT_ID, GOOGLE_CLIENT_SECRET and PUBLIC_URL",
        )
    state = create_state(member, STATE_PURPOSE)
    return build_authorization_url(get_config(), _get_redirect_uri(), state)


def complete_authorization(member: Member, code: str) -> None:
    """Raises GoogleError if `code` does not grant access to the calendar."""
    create_connection(member, exchange_code(get_config(), code, _get_redirect_uri()))


def _get_redirect_uri() -> str:
    return f"{get_config().public_url}/authorize/google/callback"
