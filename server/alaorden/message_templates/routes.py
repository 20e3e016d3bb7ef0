from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any
from uuid import UUID

from alaorden.accounts.access import get_current_member, require_member, require_owner
from alaorden.api.blueprint import Blueprint
from alaorden.api.errors import ApiError, ConflictError
from alaorden.api.paging import Page
from alaorden.attachments.access import get_visible_attachment
from alaorden.channels.connection import get_channel, mark_channel_error
from alaorden.channels.errors import AccountError, PermanentError, ProviderError
from alaorden.channels.models import Channel
from alaorden.channels.types import ChannelKind, ChannelStatus
from alaorden.conversations.message_schemas import MessageSchema
from alaorden.conversations.models import Message
from alaorden.database import db, get_in_workspace, lock_row
from alaorden.message_templates import catalog
from alaorden.message_templates.models import MessageTemplate
from alaorden.message_templates.rendering import fetch_templates
from alaorden.message_templates.schemas import (
    TemplateCreateSchema,
    TemplateMessageCreateSchema,
    TemplatePageSchema,
    TemplateSchema,
)
from alaorden.message_templates.sending import send_template

blueprint = Blueprint("templates", __name__)


@contextmanager
def use_whatsapp_channel() -> Iterator[Channel]:
    """Yield the caller's connected channel, and turn Meta's errors into API errors."""
    channel = get_channel(get_current_member().workspace_id, ChannelKind.WHATSAPP)
    not_connected = ConflictError("whatsapp_not_connected", "The WhatsApp channel is not connected")
    if channel.status is not ChannelStatus.CONNECTED:
        raise not_connected
    try:
        yield channel
    except AccountError as error:
        db.session.rollback()
        mark_channel_error(lock_row(channel), error.code)
        db.session.commit()
        raise not_connected from error
    except PermanentError as error:
        raise ApiError(422, "template_refused", str(error)) from error
    except ProviderError as error:
        raise ApiError(503, "provider_unavailable", str(error)) from error


def get_own_template(template_id: UUID) -> MessageTemplate:
    return get_in_workspace(MessageTemplate, get_current_member().workspace_id, template_id)


@blueprint.get("/templates")
@require_member
@blueprint.response(200, TemplatePageSchema)
def list_templates() -> Page[MessageTemplate]:
    return Page(fetch_templates(get_current_member().workspace_id))


@blueprint.post("/templates/sync")
@require_owner
@blueprint.response(200, TemplatePageSchema)
def sync_templates() -> Page[MessageTemplate]:
    with use_whatsapp_channel() as channel:
        catalog.sync_templates(channel)
    return Page(fetch_templates(channel.workspace_id))


@blueprint.post("/templates")
@require_owner
@blueprint.arguments(TemplateCreateSchema, as_kwargs=True)
@blueprint.response(201, TemplateSchema)
def create_template(header_attachment_id: UUID | None = None, **fields: Any) -> MessageTemplate:
    """Submit a template for Meta's review."""
    member = get_current_member()
    header = get_visible_attachment(member, header_attachment_id) if header_attachment_id else None
    with use_whatsapp_channel() as channel:
        draft = catalog.TemplateDraft(header_attachment=header, **fields)
        return catalog.create_template(channel, draft)


@blueprint.delete("/templates/<uuid:template_id>")
@require_owner
@blueprint.response(204)
def delete_template(template_id: UUID) -> None:
    template = get_own_template(template_id)
    with use_whatsapp_channel() as channel:
        catalog.delete_template(channel, template)


@blueprint.post("/templates/<uuid:template_id>/messages")
@require_member
@blueprint.arguments(TemplateMessageCreateSchema, as_kwargs=True)
@blueprint.response(201, MessageSchema)
def create_template_message(template_id: UUID, **fields: Any) -> Message:
    """Queue the template in a chat. Repeating a `clientId` returns the first message."""
    return send_template(get_current_member(), get_own_template(template_id), **fields)
