"""Authentication, errors and faults that every fake Graph API endpoint shares."""

import hmac
import time
from datetime import UTC, datetime, timedelta

from flask import request

from alaorden.channels.types import ChannelKind
from dev.providers.accounts import Account, Fault, FaultKind, JsonObject
from dev.providers.state import get_state

TOKEN_LIFETIME_SECONDS = 60 * 24 * 3600


class GraphError(Exception):
    def __init__(
        self, code: int, message: str, *, subcode: int | None = None, status: int = 400
    ) -> None:
        super().__init__(message)
        self.code = code
        self.subcode = subcode
        self.status = status


def render_error(error: GraphError) -> tuple[JsonObject, int]:
    body = {"message": str(error), "type": "OAuthException", "code": error.code}
    subcode = {"error_subcode": error.subcode} if error.subcode else {}
    return {"error": body | subcode}, error.status


def get_access_token() -> str:
    scheme_and_token = request.headers.get("Authorization", "")
    return scheme_and_token.partition(" ")[2] or request.args.get("access_token", "")


def authenticate_request(object_id: str | None = None) -> Account:
    """Return the token's account, which must own `object_id` if one is given."""
    token = get_access_token()
    account = get_state().authenticate_token(token)
    is_instagram_host = request.blueprint == "instagram"
    expected_kinds = (
        {ChannelKind.INSTAGRAM}
        if is_instagram_host
        else {ChannelKind.WHATSAPP, ChannelKind.FACEBOOK}
    )
    if account is None or account.kind not in expected_kinds:
        # Meta also quotes the token in this message.
        raise GraphError(190, f"Malformed access token {token}", subcode=463, status=401)
    proof = request.args.get("appsecret_proof")
    expected_proof = hmac.new(account.app_secret.encode(), token.encode(), "sha256").hexdigest()
    if proof not in (None, expected_proof):
        raise GraphError(100, "Invalid appsecret_proof provided in the API argument")
    if object_id not in (None, account.id, account.business_account_id):
        raise GraphError(100, f"Object with ID '{object_id}' does not exist", subcode=33)
    return account


def raise_fault(account: Account, fault: Fault | None) -> None:
    is_whatsapp = account.kind is ChannelKind.WHATSAPP
    match fault.kind if fault else None:
        case FaultKind.RATE_LIMIT:
            raise GraphError(130429 if is_whatsapp else 613, "Rate limit hit", status=429)
        case FaultKind.SERVER_ERROR:
            raise GraphError(2, "Service temporarily unavailable", status=500)
        case FaultKind.RECIPIENT_UNAVAILABLE:
            raise GraphError(131026 if is_whatsapp else 551, "This person isn't available")


def delay_response(fault: Fault | None) -> None:
    if fault and fault.kind is FaultKind.TIMEOUT:
        time.sleep(fault.delay_seconds)


def is_window_open(account: Account, customer_id: str, window: timedelta) -> bool:
    """A customer whom this process has not seen may have written before it started."""
    last_inbound_at = account.last_inbound_times.get(customer_id)
    return last_inbound_at is None or datetime.now(UTC) - last_inbound_at <= window
