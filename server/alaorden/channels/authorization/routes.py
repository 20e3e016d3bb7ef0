from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any
from uuid import UUID

from alaorden.accounts.access import get_current_member, require_owner
from alaorden.api.blueprint import Blueprint
from alaorden.api.errors import ApiError, ConflictError, FieldError, NotFoundError
from alaorden.channels.authorization import attempts, schemas
from alaorden.channels.authorization.flows import build_start_url, list_authorization_kinds
from alaorden.channels.authorization.models import ChannelAuthorization
from alaorden.channels.authorization.state import create_state
from alaorden.channels.connection import get_channel
from alaorden.channels.errors import AccountError, PermanentError, ProviderError
from alaorden.channels.facebook import connection as facebook
from alaorden.channels.instagram import connection as instagram
from alaorden.channels.models import Channel
from alaorden.channels.schemas import ChannelSchema
from alaorden.channels.telegram.connection import connect_bot
from alaorden.channels.types import ChannelKind
from alaorden.channels.whatsapp import connection as whatsapp
from alaorden.config import get_config
from alaorden.database import get_in_workspace

blueprint = Blueprint("channel_authorization", __name__)


@contextmanager
def use_pasted_token(kind: ChannelKind, field_name: str = "accessToken") -> Iterator[Channel]:
    """Yield the caller's channel, and report the provider's refusal on the token's field."""
    try:
        yield get_channel(get_current_member().workspace_id, kind)
    except (AccountError, PermanentError) as error:
        raise FieldError(field_name, "token_rejected", str(error)) from error
    except ProviderError as error:
        raise ApiError(503, "provider_unavailable", str(error)) from error


def get_own_channel(channel_id: UUID) -> Channel:
    return get_in_workspace(Channel, get_current_member().workspace_id, channel_id)


@blueprint.get("/channels/setup")
@require_owner
@blueprint.response(200, schemas.ChannelSetupSchema)
def get_channel_setup() -> dict[str, Any]:
    config = get_config()
    return {
        "authorization_kinds": list_authorization_kinds(),
        "webhook_url": config.public_url and f"{config.public_url}/webhooks/meta",
        "verify_token": config.meta_verify_token,
    }


@blueprint.post("/channels/telegram")
@require_owner
@blueprint.arguments(schemas.TelegramTokenSchema, as_kwargs=True)
@blueprint.response(200, ChannelSchema)
def connect_telegram(bot_token: str) -> Channel:
    with use_pasted_token(ChannelKind.TELEGRAM, "botToken") as channel:
        connect_bot(channel, bot_token)
    return channel


@blueprint.post("/channels/whatsapp")
@require_owner
@blueprint.arguments(schemas.WhatsAppTokenSchema, as_kwargs=True)
@blueprint.response(200, ChannelSchema)
def connect_whatsapp(**fields: str) -> Channel:
    with use_pasted_token(ChannelKind.WHATSAPP) as channel:
        whatsapp.connect_with_token(channel, **fields)
    return channel


@blueprint.post("/channels/facebook")
@require_owner
@blueprint.arguments(schemas.MetaTokenSchema, as_kwargs=True)
@blueprint.response(200, ChannelSchema)
def connect_facebook(access_token: str, app_secret: str) -> Channel:
    with use_pasted_token(ChannelKind.FACEBOOK) as channel:
        facebook.connect_with_token(channel, access_token, app_secret)
    return channel


@blueprint.post("/channels/instagram")
@require_owner
@blueprint.arguments(schemas.MetaTokenSchema, as_kwargs=True)
@blueprint.response(200, ChannelSchema)
def connect_instagram(access_token: str, app_secret: str) -> Channel:
    with use_pasted_token(ChannelKind.INSTAGRAM) as channel:
        instagram.connect_with_token(channel, access_token, app_secret)
    return channel


@blueprint.post("/channels/<uuid:channel_id>/authorization")
@require_owner
@blueprint.arguments(schemas.AuthorizationCreateSchema, as_kwargs=True)
@blueprint.response(201, schemas.AuthorizationStartSchema)
def start_authorization(channel_id: UUID, keeps_business_app: bool = False) -> dict[str, Any]:
    """Return the URL to open. The flow ends at `alaorden://channels/<kind>`."""
    channel = get_own_channel(channel_id)
    if channel.kind not in list_authorization_kinds():
        raise ConflictError(
            "authorization_unavailable", f"No authorisation flow is configured for {channel.kind}"
        )
    authorization = attempts.start_authorization(channel)
    options = {"keeps_business_app": "true"} if keeps_business_app else {}
    data = attempts.build_state_data(authorization) | options
    state = create_state(get_current_member(), channel.kind, data)
    return {"id": authorization.id, "url": build_start_url(channel.kind, state)}


@blueprint.get("/channels/<uuid:channel_id>/authorization")
@require_owner
@blueprint.response(200, schemas.AuthorizationSchema)
def get_authorization(channel_id: UUID) -> ChannelAuthorization:
    authorization = attempts.find_authorization(get_own_channel(channel_id))
    if authorization is None:
        raise NotFoundError("Authorisation of channel", channel_id)
    return authorization


@blueprint.delete("/channels/<uuid:channel_id>/authorization")
@require_owner
@blueprint.response(204)
def cancel_authorization(channel_id: UUID) -> None:
    attempts.cancel_authorization(get_own_channel(channel_id))
