"""What differs between the providers' authorisation flows."""

from collections.abc import Callable
from dataclasses import dataclass
from urllib.parse import urlencode

from alaorden.channels.facebook import connection as facebook
from alaorden.channels.instagram import connection as instagram
from alaorden.channels.meta.verification import VerifiedAccount
from alaorden.channels.models import Channel
from alaorden.channels.types import ChannelKind
from alaorden.config import get_config


@dataclass(frozen=True)
class LoginFlow:
    build_login_url: Callable[[str, str], str]
    list_granted_accounts: Callable[[str, str], list[VerifiedAccount]]
    connect_account: Callable[[Channel, VerifiedAccount], None]


LOGIN_FLOWS = {
    ChannelKind.FACEBOOK: LoginFlow(
        facebook.build_login_url, facebook.list_granted_accounts, facebook.connect_account
    ),
    ChannelKind.INSTAGRAM: LoginFlow(
        instagram.build_login_url, instagram.list_granted_accounts, instagram.connect_account
    ),
}


def list_authorization_kinds() -> list[ChannelKind]:
    """Return the kinds whose flow the operator has configured."""
    config = get_config()
    meta_settings = (config.meta_app_id, config.meta_app_secret)
    required_settings = {
        ChannelKind.WHATSAPP: (*meta_settings, config.whatsapp_signup_config_id),
        ChannelKind.INSTAGRAM: (config.instagram_app_id, config.instagram_app_secret),
        ChannelKind.FACEBOOK: meta_settings,
    }
    return [kind for kind, values in required_settings.items() if config.public_url and all(values)]


def build_redirect_uri(kind: ChannelKind) -> str:
    return f"{get_config().public_url}/authorize/{kind}/callback"


def build_start_url(kind: ChannelKind, state: str) -> str:
    if kind is ChannelKind.WHATSAPP:
        return f"{get_config().public_url}/authorize/whatsapp?{urlencode({'state': state})}"
    return LOGIN_FLOWS[kind].build_login_url(build_redirect_uri(kind), state)
