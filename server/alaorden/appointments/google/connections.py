"""Creates, finds and removes a member's Google connection."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select

from alaorden.accounts.models import Member
from alaorden.appointments.google.models import BusyTime, GoogleConnection, GoogleStatus
from alaorden.appointments.google.oauth import Tokens
from alaorden.appointments.scheduling import lock_calendar
from alaorden.clock import get_now
from alaorden.database import db, insert_row
from alaorden.realtime.events import publish_change

RESOURCE = "googleCalendar"


def find_connection(member_id: UUID) -> GoogleConnection | None:
    return db.session.scalar(
        select(GoogleConnection).where(GoogleConnection.member_id == member_id)
    )


def create_connection(member: Member, tokens: Tokens) -> GoogleConnection:
    """Replace the member's connection, which may have been to another Google account."""
    delete_connection(member)
    return insert_row(
        GoogleConnection(
            workspace_id=member.workspace_id,
            member_id=member.id,
            status=GoogleStatus.CONNECTED,
            credentials=serialize_tokens(tokens),
            next_sync_at=get_now(),
        )
    )


def delete_connection(member: Member) -> None:
    """Forget the tokens and the busy times. Events already in Google stay there."""
    lock_calendar(member.workspace_id)
    db.session.execute(delete(GoogleConnection).where(GoogleConnection.member_id == member.id))
    db.session.execute(delete(BusyTime).where(BusyTime.member_id == member.id))
    publish_change(member.workspace_id, RESOURCE)
    publish_change(member.workspace_id, "appointments")


def serialize_tokens(tokens: Tokens) -> dict[str, str]:
    return {
        "access_token": tokens.access_token,
        "refresh_token": tokens.refresh_token,
        "expires_at": tokens.expires_at.isoformat(),
    }


def parse_tokens(credentials: dict[str, str]) -> Tokens:
    return Tokens(
        access_token=credentials["access_token"],
        refresh_token=credentials["refresh_token"],
        expires_at=datetime.fromisoformat(credentials["expires_at"]),
    )
