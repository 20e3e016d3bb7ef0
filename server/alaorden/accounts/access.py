"""Route decorators that authenticate the caller and check their role."""

from functools import wraps
from typing import Any

from flask import g, request

from alaorden.accounts.models import AuthSession, Member, Role
from alaorden.accounts.sessions import UnauthorizedError, authenticate_claims, read_token
from alaorden.api.blueprint import Blueprint, View
from alaorden.api.errors import ApiError


def get_current_session() -> AuthSession:
    session: AuthSession = g.auth_session
    return session


def get_current_member() -> Member:
    return get_current_session().member


def authenticate_request() -> AuthSession:
    header = request.authorization
    if header is None or header.type != "bearer" or not header.token:
        raise UnauthorizedError("The Authorization header must hold a Bearer token")
    return authenticate_claims(read_token(header.token, "access"))


def restrict_view(view: View, minimum_role: Role) -> View:
    @wraps(view)
    def run_view(*args: Any, **kwargs: Any) -> Any:
        g.auth_session = authenticate_request()
        if minimum_role is Role.OWNER and get_current_member().role is not Role.OWNER:
            raise ApiError(403, "forbidden", "This operation requires the owner role")
        return view(*args, **kwargs)

    add_docs = Blueprint.doc(**{"security": [{"bearer": []}], "x-role": minimum_role.value})
    documented_view: View = add_docs(run_view)
    return documented_view


def require_member(view: View) -> View:
    """Admit owners and agents. Put it directly under the route decorator."""
    return restrict_view(view, Role.AGENT)


def require_owner(view: View) -> View:
    """Admit only owners. Put it directly under the route decorator."""
    return restrict_view(view, Role.OWNER)
