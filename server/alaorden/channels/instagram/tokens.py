"""Instagram's access tokens, which last 60 days and can be refreshed once they are a day old."""

import re
from collections.abc import Mapping

from pydantic import AliasChoices, AliasPath, Field

from alaorden.channels.meta.graph import GraphClient
from alaorden.channels.wire import Text, WireModel
from alaorden.config import get_config


class TokenResult(WireModel):
    # The code exchange is documented with a `data` array and observed without one.
    access_token: Text = Field(
        validation_alias=AliasChoices("access_token", AliasPath("data", 0, "access_token"))
    )


def request_token(path: str, **params: str | None) -> str:
    """Call a token endpoint of the Graph host; these have no version in their path."""
    config = get_config()
    client = GraphClient(
        base_url=re.sub(r"/v[\d.]+$", "", config.instagram_graph_url),
        timeout_seconds=config.provider_timeout_seconds,
    )
    return client.request("GET", path, TokenResult, params=params).access_token


def exchange_code(code: str, redirect_uri: str) -> str:
    """Return a long-lived token."""
    config = get_config()
    client = GraphClient(
        base_url=config.instagram_token_url, timeout_seconds=config.provider_timeout_seconds
    )
    form = {
        "client_id": config.instagram_app_id,
        "client_secret": config.instagram_app_secret,
        "grant_type": "authorization_code",
        "redirect_uri": redirect_uri,
        "code": code,
    }
    return request_token(
        "/access_token",
        grant_type="ig_exchange_token",
        client_secret=config.instagram_app_secret,
        access_token=client.request("POST", "", TokenResult, data=form).access_token,
    )


def refresh_token(credentials: Mapping[str, str]) -> str:
    return request_token(
        "/refresh_access_token",
        grant_type="ig_refresh_token",
        access_token=credentials["access_token"],
    )
