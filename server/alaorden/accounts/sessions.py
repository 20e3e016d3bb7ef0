"""Issues, verifies and rotates the access and refresh tokens of a session."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from typing import Literal
from uuid import UUID, uuid4

from flask_jwt_extended import create_access_token, create_refresh_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import bindparam, delete, select

from alaorden.accounts.models import AuthSession, Member
from alaorden.api.errors import ApiError
from alaorden.clock import get_now
from alaorden.database import db, insert_row, lock_row
from alaorden.realtime.events import publish_change

REFRESH_TOKEN_LIFETIME = timedelta(days=60)
# Every request runs this, so it is built once.
SESSION_BY_ID = select(AuthSession).where(AuthSession.id == bindparam("session_id"))


class UnauthorizedError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(401, "unauthorized", message)


@dataclass(frozen=True)
class TokenClaims:
    session_id: UUID
    token_id: UUID
    expires_at: datetime


@dataclass(frozen=True)
class SessionTokens:
    access_token: str
    refresh_token: str
    member: Member


@lru_cache(maxsize=4096)
def verify_token(token: str, token_type: str) -> TokenClaims:
    """Check the signature once per token; `read_token` checks the expiry on every use."""
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException) as error:
        raise UnauthorizedError(f"The {token_type} token is invalid or expired") from error
    if claims["type"] != token_type:
        raise UnauthorizedError(f"Expected token type {token_type}, got {claims['type']}")
    return TokenClaims(
        UUID(claims["sub"]), UUID(claims["tid"]), datetime.fromtimestamp(claims["exp"], UTC)
    )


def read_token(token: str, token_type: Literal["access", "refresh"]) -> TokenClaims:
    claims = verify_token(token, token_type)
    if claims.expires_at <= get_now():
        raise UnauthorizedError(f"The {token_type} token is expired")
    return claims


def get_active_session(session_id: UUID) -> AuthSession:
    session = db.session.scalar(SESSION_BY_ID, {"session_id": session_id})
    if session is None or session.member.removed_at is not None:
        raise UnauthorizedError("The session was revoked")
    return session


def authenticate_claims(claims: TokenClaims) -> AuthSession:
    """Return the session of an access token, and retire the refresh token that preceded it."""
    session = get_active_session(claims.session_id)
    if session.previous_token_id is not None and claims.token_id == session.token_id:
        session.previous_token_id = None
        db.session.commit()
    return session


def issue_tokens(session: AuthSession) -> SessionTokens:
    identity, claims = str(session.id), {"tid": str(session.token_id)}
    return SessionTokens(
        access_token=create_access_token(identity, additional_claims=claims),
        refresh_token=create_refresh_token(identity, REFRESH_TOKEN_LIFETIME, claims),
        member=session.member,
    )


def start_session(member: Member) -> SessionTokens:
    expires_at = get_now() + REFRESH_TOKEN_LIFETIME
    return issue_tokens(
        insert_row(AuthSession(member=member, token_id=uuid4(), expires_at=expires_at))
    )


def end_session(session: AuthSession) -> None:
    """Revoke `session`. The event makes its open sockets check it and close."""
    publish_change(session.member.workspace_id, "members", session.member_id)
    db.session.delete(session)


def end_member_sessions(member: Member, except_session: AuthSession | None = None) -> None:
    """Revoke the member's sessions. The event makes their open sockets check and close."""
    statement = delete(AuthSession).where(AuthSession.member_id == member.id)
    if except_session is not None:
        statement = statement.where(AuthSession.id != except_session.id)
    db.session.execute(statement)
    publish_change(member.workspace_id, "members", member.id)


def rotate_tokens(refresh_token: str) -> SessionTokens:
    """Exchange a refresh token for a new pair. Reuse of a retired token revokes the session."""
    claims = read_token(refresh_token, "refresh")
    session = lock_row(get_active_session(claims.session_id))
    if claims.token_id not in (session.token_id, session.previous_token_id):
        end_session(session)
        db.session.commit()
        raise UnauthorizedError("The refresh token was already used")
    session.previous_token_id = claims.token_id
    session.token_id = uuid4()
    session.expires_at = get_now() + REFRESH_TOKEN_LIFETIME
    return issue_tokens(session)
