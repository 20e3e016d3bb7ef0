from sqlalchemy import delete, select

from alaorden.channels.authorization.attempts import fail_authorization, lock_pending_authorization
from alaorden.channels.authorization.models import (
    AuthorizationState,
    AuthorizationStatus,
    ChannelAuthorization,
)
from alaorden.channels.models import Channel
from alaorden.channels.types import ChannelErrorCode
from alaorden.clock import get_now
from alaorden.database import db
from alaorden.jobs.background import define_tick


@define_tick(seconds=30)
def expire_authorizations() -> None:
    now = get_now()
    channels = db.session.scalars(
        select(Channel)
        .join(ChannelAuthorization)
        .where(ChannelAuthorization.status == AuthorizationStatus.PENDING)
        .where(ChannelAuthorization.expires_at <= now)
        .with_for_update(of=Channel, key_share=True, skip_locked=True)
    )
    for channel in channels.all():
        authorization = lock_pending_authorization(channel)
        if authorization and authorization.expires_at <= now:
            fail_authorization(authorization, ChannelErrorCode.AUTHORIZATION_EXPIRED)


@define_tick(seconds=600)
def delete_expired_states() -> None:
    db.session.execute(delete(AuthorizationState).where(AuthorizationState.expires_at <= get_now()))
