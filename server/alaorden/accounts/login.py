"""Checks credentials, with throttling per address and per client."""

import secrets
from datetime import timedelta
from functools import cache

from werkzeug.security import check_password_hash, generate_password_hash

from alaorden.accounts.members import find_member_by_email
from alaorden.accounts.models import Member
from alaorden.accounts.rate_limits import count_attempt, reset_attempts
from alaorden.accounts.registration import find_user
from alaorden.api.errors import ApiError

THROTTLE_WINDOW = timedelta(minutes=15)
MAX_ATTEMPTS_PER_EMAIL = 10
MAX_ATTEMPTS_PER_CLIENT = 600


@cache
def get_dummy_hash() -> str:
    """Return a hash to check for unknown users, so that the response time reveals nothing."""
    return generate_password_hash(secrets.token_hex())


def throttle_client(client_address: str | None) -> None:
    count_attempt(f"client:{client_address}", MAX_ATTEMPTS_PER_CLIENT, THROTTLE_WINDOW)


def get_login_throttle_key(email: str) -> str:
    return f"login:{email}"


def verify_credentials(email: str, password: str) -> Member:
    throttle_key = get_login_throttle_key(email)
    count_attempt(throttle_key, MAX_ATTEMPTS_PER_EMAIL, THROTTLE_WINDOW)
    user = find_user(email)
    is_match = check_password_hash(user.password_hash if user else get_dummy_hash(), password)
    member = find_member_by_email(email)
    if not is_match or member is None:
        raise ApiError(401, "invalid_credentials", "The email or the password is incorrect")
    reset_attempts(throttle_key)
    return member
