"""Attempt counters in PostgreSQL, so that a limit holds across processes."""

from datetime import timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert

from alaorden.accounts.models import RateLimit
from alaorden.api.errors import ApiError
from alaorden.clock import get_now
from alaorden.database import db


def count_attempt(key: str, max_attempts: int, window: timedelta) -> None:
    """Raise 429 after `max_attempts` in `window`.

    It commits, so that a refused request still counts: call it before any other write.
    """
    now = get_now()
    is_expired = RateLimit.expires_at <= now
    attempt_count = db.session.execute(
        insert(RateLimit)
        .values(key=key, attempt_count=1, expires_at=now + window)
        .on_conflict_do_update(
            index_elements=[RateLimit.key],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimit.attempt_count + 1),
                "expires_at": case((is_expired, now + window), else_=RateLimit.expires_at),
            },
        )
        .returning(RateLimit.attempt_count)
    ).scalar_one()
    db.session.commit()
    if attempt_count > max_attempts:
        raise ApiError(429, "too_many_attempts", f"The limit is {max_attempts} per {window}")


def reset_attempts(key: str) -> None:
    db.session.execute(delete(RateLimit).where(RateLimit.key == key))
