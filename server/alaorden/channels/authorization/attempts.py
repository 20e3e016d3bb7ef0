"""The life cycle of a `ChannelAuthorization`. Every change locks the channel first."""

from sqlalchemy import delete, select

from alaorden.accounts.models import Role
from alaorden.channels.authorization.models import (
    AuthorizationState,
    AuthorizationStatus,
    ChannelAuthorization,
)
from alaorden.channels.authorization.state import STATE_LIFETIME
from alaorden.channels.connection import set_channel_status
from alaorden.channels.models import Channel
from alaorden.channels.types import ChannelErrorCode, ChannelStatus
from alaorden.clock import get_now
from alaorden.database import db, insert_row, lock_row


def find_authorization(channel: Channel) -> ChannelAuthorization | None:
    return db.session.scalar(select(ChannelAuthorization).filter_by(channel_id=channel.id))


def start_authorization(channel: Channel) -> ChannelAuthorization:
    """Replace the previous attempt. A channel that has an account keeps its status meanwhile."""
    if lock_row(channel).status is ChannelStatus.DISCONNECTED:
        set_channel_status(channel, ChannelStatus.CONNECTING)
    db.session.execute(delete(ChannelAuthorization).filter_by(channel_id=channel.id))
    return insert_row(
        ChannelAuthorization(
            workspace_id=channel.workspace_id,
            channel_id=channel.id,
            expires_at=get_now() + STATE_LIFETIME,
        )
    )


def cancel_authorization(channel: Channel) -> None:
    if lock_row(channel).status is ChannelStatus.CONNECTING:
        set_channel_status(channel, ChannelStatus.DISCONNECTED)
    discard_pending_authorization(channel)


def discard_pending_authorization(channel: Channel) -> None:
    db.session.execute(
        delete(ChannelAuthorization).filter_by(
            channel_id=channel.id, status=AuthorizationStatus.PENDING
        )
    )


def lock_pending_authorization(channel: Channel) -> ChannelAuthorization | None:
    authorization = find_authorization(lock_row(channel))
    is_pending = authorization and authorization.status is AuthorizationStatus.PENDING
    return authorization if is_pending else None


def resume_authorization(state: AuthorizationState | None) -> ChannelAuthorization | None:
    """Return the attempt of `state`, if it is still the pending one and its member an owner."""
    if state is None or state.member.role is not Role.OWNER:
        return None
    authorization = lock_pending_authorization(
        db.session.get_one(Channel, state.data["channel_id"])
    )
    is_current = authorization and str(authorization.id) == state.data["authorization_id"]
    return authorization if is_current else None


def build_state_data(authorization: ChannelAuthorization) -> dict[str, str]:
    return {"channel_id": str(authorization.channel_id), "authorization_id": str(authorization.id)}


def fail_authorization(authorization: ChannelAuthorization, error: ChannelErrorCode) -> None:
    authorization.status, authorization.error = AuthorizationStatus.FAILED, error
    if authorization.channel.status is ChannelStatus.CONNECTING:
        set_channel_status(authorization.channel, ChannelStatus.DISCONNECTED, error)
