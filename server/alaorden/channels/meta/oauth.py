"""Token exchange with a Meta app."""

from alaorden.channels.meta.graph import GraphClient
from alaorden.channels.wire import Text, WireModel
from alaorden.config import get_config


class TokenResult(WireModel):
    access_token: Text


def exchange_grant(**grant: str) -> str:
    """Return the access token for `grant`, whose `client_id` defaults to the operator's app."""
    config = get_config()
    client = GraphClient(
        base_url=config.meta_graph_url, timeout_seconds=config.provider_timeout_seconds
    )
    params = {"client_id": config.meta_app_id, "client_secret": config.meta_app_secret, **grant}
    return client.request("GET", "/oauth/access_token", TokenResult, params=params).access_token
