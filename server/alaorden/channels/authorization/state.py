"""Single-use OAuth `state` values, each bound to a member, their workspace and a purpose."""

import hashlib
import secrets
from datetime import timedelta

from sqlalchemy import Select, select

from alaorden.accounts.models import Member
from alaorden.channels.authorization.models import AuthorizationState
from alaorden.clock import get_now
from alaorden.database import db, insert_row

# WhatsApp's signup includes creating a business profile and waiting for an SMS.
STATE_LIFETIME = timedelta(minutes=30)


def hash_value(value: str) -> str:
    return hashlib.sha256(value.encode()).hexdigest()


def create_state(member: Member, purpose: str, data: dict[str, str] | None = None) -> str:
    """Return a new `state` value. `data` is stored encrypted until the value is consumed."""
    value = secrets.token_urlsafe()
    insert_row(
        AuthorizationState(
            workspace_id=member.workspace_id,
            member_id=member.id,
            purpose=purpose,
            value_hash=hash_value(value),
            expires_at=get_now() + STATE_LIFETIME,
            data=data or {},
        )
    )
    return value


def select_state(value: str, purpose: str) -> Select[AuthorizationState]:
    return (
        select(AuthorizationState)
        .filter_by(value_hash=hash_value(value), purpose=purpose)
        .where(AuthorizationState.expires_at > get_now())
        .where(AuthorizationState.member.has(Member.removed_at.is_(None)))
    )


def find_state(value: str, purpose: str) -> AuthorizationState | None:
    """Return the state without consuming it."""
    return db.session.scalar(select_state(value, purpose))


def consume_state(value: str, purpose: str) -> AuthorizationState | None:
    """Delete and return the state, or None if it is unknown, used, expired or its member's gone.

    The deletion is part of the caller's transaction, which a response of 400 or more rolls back.
    """
    state = db.session.scalar(select_state(value, purpose).with_for_update(of=AuthorizationState))
    if state is not None:
        db.session.delete(state)
    return state
