"""Connects an Instagram professional account, through Instagram Login or with a pasted token."""

from urllib.parse import urlencode

from alaorden.channels.instagram.adapter import InstagramAdapter
from alaorden.channels.instagram.tokens import exchange_code
from alaorden.channels.linking import link_account
from alaorden.channels.meta.token_schedule import build_refresh_settings
from alaorden.channels.meta.verification import VerifiedAccount, build_credentials, check_app_secret
from alaorden.channels.models import Channel
from alaorden.channels.wire import Identifier, Text, WireModel
from alaorden.config import get_config

SCOPES = "instagram_business_basic,instagram_business_manage_messages"


class Profile(WireModel):
    """Webhooks carry `user_id`, not the app-scoped `id`."""

    user_id: Identifier
    username: Text


def build_login_url(redirect_uri: str, state: str) -> str:
    config = get_config()
    query = {
        "client_id": config.instagram_app_id,
        "redirect_uri": redirect_uri,
        "response_type": "code",
        "scope": SCOPES,
        "state": state,
    }
    return f"{config.instagram_authorize_url}?{urlencode(query)}"


def fetch_account(access_token: str) -> VerifiedAccount:
    client = InstagramAdapter(get_config()).create_client(access_token)
    profile = client.request("GET", "/me", Profile, params={"fields": "user_id,username"})
    return VerifiedAccount(profile.user_id, f"@{profile.username}", access_token)


def list_granted_accounts(code: str, redirect_uri: str) -> list[VerifiedAccount]:
    return [fetch_account(exchange_code(code, redirect_uri))]


def connect_account(
    channel: Channel, account: VerifiedAccount, app_secret: str | None = None
) -> None:
    credentials = build_credentials(account.access_token, app_secret)
    with link_account(channel, account.id, account.name, credentials, build_refresh_settings()):
        InstagramAdapter(get_config()).subscribe_account(account.id, account.access_token)


def connect_with_token(channel: Channel, access_token: str, app_secret: str) -> None:
    account = fetch_account(access_token)
    check_app_secret(InstagramAdapter(get_config()).create_client(access_token), app_secret)
    connect_account(channel, account, app_secret)
