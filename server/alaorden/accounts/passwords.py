"""Changes a password, and resets one by a code sent by email."""

from datetime import timedelta

from sqlalchemy import delete, select
from werkzeug.security import check_password_hash, generate_password_hash

from alaorden.accounts.login import (
    MAX_ATTEMPTS_PER_EMAIL,
    THROTTLE_WINDOW,
    get_dummy_hash,
    get_login_throttle_key,
)
from alaorden.accounts.models import AuthSession, Member, PasswordReset, User
from alaorden.accounts.rate_limits import count_attempt, reset_attempts
from alaorden.accounts.registration import find_user
from alaorden.accounts.reset_jobs import RESET_CODE_MINUTES, send_reset_code
from alaorden.accounts.sessions import end_member_sessions
from alaorden.api.errors import ApiError, FieldError
from alaorden.clock import get_now
from alaorden.config import get_config
from alaorden.database import db, insert_row, lock_key

RESET_THROTTLE_WINDOW = timedelta(hours=1)
MAX_RESET_REQUESTS = 5
MAX_RESET_GUESSES = 10


def verify_password(member: Member, password: str, field_name: str) -> User:
    """Confirm a sensitive action. A mismatch is a 422, because a 401 would end the session."""
    throttle_key = f"password:{member.id}"
    count_attempt(throttle_key, MAX_ATTEMPTS_PER_EMAIL, THROTTLE_WINDOW)
    user = db.session.get_one(User, member.user_id)
    if not check_password_hash(user.password_hash, password):
        raise FieldError(field_name, "wrong_password", f"{field_name} is incorrect")
    reset_attempts(throttle_key)
    return user


def change_password(session: AuthSession, current_password: str, new_password: str) -> None:
    """Sign out every other device."""
    user = verify_password(session.member, current_password, "currentPassword")
    _set_password(user, new_password)
    end_member_sessions(session.member, except_session=session)


def request_password_reset(email: str) -> None:
    """Do the same work for every address, so that nothing reveals whether it has an account."""
    if get_config().smtp_host is None:
        raise ApiError(409, "password_reset_unavailable", "The operator has set no SMTP server")
    count_attempt(f"reset-request:{email}", MAX_RESET_REQUESTS, RESET_THROTTLE_WINDOW)
    lock_key(f"reset:{email}")
    _delete_reset(email)
    expires_at = get_now() + timedelta(minutes=RESET_CODE_MINUTES)
    send_reset_code.enqueue(insert_row(PasswordReset(email=email, expires_at=expires_at)).id)


def reset_password(email: str, code: str, password: str) -> Member:
    """Set the password, sign out every device and return the member to sign in."""
    count_attempt(f"reset-guess:{email}", MAX_RESET_GUESSES, RESET_THROTTLE_WINDOW)
    code_hash = db.session.scalar(
        select(PasswordReset.code_hash)
        .where(PasswordReset.email == email, PasswordReset.expires_at > get_now())
        .with_for_update()
    )
    is_match = check_password_hash(code_hash or get_dummy_hash(), code)
    user = find_user(email)
    if not is_match or user is None:
        raise FieldError("code", "invalid_reset_code", "code is incorrect or expired")
    _set_password(user, password)
    member = db.session.scalars(select(Member).where(Member.user_id == user.id)).one()
    end_member_sessions(member)
    return member


def _set_password(user: User, password: str) -> None:
    user.password_hash = generate_password_hash(password)
    _delete_reset(user.email)
    reset_attempts(get_login_throttle_key(user.email))


def _delete_reset(email: str) -> None:
    db.session.execute(delete(PasswordReset).where(PasswordReset.email == email))
