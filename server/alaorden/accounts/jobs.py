from sqlalchemy import delete

from alaorden.accounts.models import AuthSession, Invitation, PasswordReset, RateLimit
from alaorden.clock import get_now
from alaorden.database import db
from alaorden.jobs.background import define_tick


@define_tick(seconds=3600)
def delete_expired_sessions() -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.expires_at < get_now()))


@define_tick(seconds=3600)
def delete_expired_rate_limits() -> None:
    db.session.execute(delete(RateLimit).where(RateLimit.expires_at < get_now()))


@define_tick(seconds=3600)
def delete_expired_codes() -> None:
    db.session.execute(delete(Invitation).where(Invitation.expires_at < get_now()))
    db.session.execute(delete(PasswordReset).where(PasswordReset.expires_at < get_now()))
