"""WhatsApp's system user tokens, which last either 60 days or indefinitely."""

from collections.abc import Mapping

from alaorden.channels.meta.graph import GraphObject
from alaorden.channels.meta.oauth import exchange_grant
from alaorden.channels.whatsapp.adapter import create_client
from alaorden.channels.wire import WireModel
from alaorden.config import get_config


class TokenDetails(WireModel):
    # A Unix time, or 0 for a token that never expires.
    expires_at: int = 0


class TokenInspection(WireModel):
    data: TokenDetails


def refresh_token(credentials: Mapping[str, str]) -> str:
    """Return a new 60-day token, or the same token if it never expires."""
    config, access_token = get_config(), credentials["access_token"]
    app_id = create_client(config, access_token).request("GET", "/app", GraphObject).id
    # A pasted token belongs to the owner's own app, and any other to the operator's.
    app_secret = credentials.get("app_secret") or config.meta_app_secret or ""
    inspection = create_client(config, f"{app_id}|{app_secret}").request(
        "GET", "/debug_token", TokenInspection, params={"input_token": access_token}
    )
    if not inspection.data.expires_at:
        return access_token
    return exchange_grant(
        client_id=app_id,
        client_secret=app_secret,
        grant_type="fb_exchange_token",
        fb_exchange_token=access_token,
        set_token_expires_in_60_days="true",
    )
