"""Connects a Facebook Page, through Facebook Login or with a pasted Page token."""

from urllib.parse import urlencode

from alaorden.channels.facebook.adapter import FacebookAdapter
from alaorden.channels.linking import link_account
from alaorden.channels.meta.graph import GraphObject
from alaorden.channels.meta.oauth import exchange_grant
from alaorden.channels.meta.verification import VerifiedAccount, build_credentials, check_app_secret
from alaorden.channels.models import Channel
from alaorden.channels.wire import Text, WireModel
from alaorden.config import get_config

SCOPES = "pages_show_list,pages_messaging,pages_manage_metadata,pages_read_engagement"


class Page(GraphObject):
    name: Text
    access_token: Text = ""


class PageList(WireModel):
    data: list[Page]


def build_login_url(redirect_uri: str, state: str) -> str:
    config = get_config()
    query = {
        "client_id": config.meta_app_id,
        "redirect_uri": redirect_uri,
        "response_type": "code",
        "scope": SCOPES,
        "state": state,
    }
    return f"{config.meta_dialog_url}?{urlencode(query)}"


def list_granted_accounts(code: str, redirect_uri: str) -> list[VerifiedAccount]:
    """Page tokens obtained with a long-lived user token do not expire."""
    short_lived_token = exchange_grant(code=code, redirect_uri=redirect_uri)
    user_token = exchange_grant(grant_type="fb_exchange_token", fb_exchange_token=short_lived_token)
    params = {"fields": "id,name,access_token", "limit": 100}
    client = FacebookAdapter(get_config()).create_client(user_token)
    pages = client.request("GET", "/me/accounts", PageList, params=params).data
    return [VerifiedAccount(p.id, p.name, p.access_token) for p in pages if p.access_token]


def connect_account(channel: Channel, page: VerifiedAccount, app_secret: str | None = None) -> None:
    with link_account(
        channel, page.id, page.name, build_credentials(page.access_token, app_secret)
    ):
        FacebookAdapter(get_config()).subscribe_account(page.id, page.access_token)


def connect_with_token(channel: Channel, access_token: str, app_secret: str) -> None:
    client = FacebookAdapter(get_config()).create_client(access_token)
    # Only a Page has `category`, so Meta refuses this request for a user's token.
    page = client.request("GET", "/me", Page, params={"fields": "id,name,category"})
    check_app_secret(client, app_secret)
    connect_account(channel, VerifiedAccount(page.id, page.name, access_token), app_secret)
