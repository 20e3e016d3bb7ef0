from uuid import UUID

from alaorden.accounts.access import get_current_member, require_member
from alaorden.api.blueprint import Blueprint
from alaorden.api.paging import Page
from alaorden.database import get_in_workspace
from alaorden.quick_replies import library
from alaorden.quick_replies.models import QuickReply
from alaorden.quick_replies.schemas import (
    QuickReplyInputSchema,
    QuickReplyPageSchema,
    QuickReplySchema,
)

blueprint = Blueprint("quick_replies", __name__)


def get_quick_reply(quick_reply_id: UUID) -> QuickReply:
    return get_in_workspace(QuickReply, get_current_member().workspace_id, quick_reply_id)


@blueprint.get("/quick-replies")
@require_member
@blueprint.response(200, QuickReplyPageSchema)
def list_quick_replies() -> Page[QuickReply]:
    return Page(library.fetch_quick_replies(get_current_member().workspace_id))


@blueprint.post("/quick-replies")
@require_member
@blueprint.arguments(QuickReplyInputSchema, as_kwargs=True)
@blueprint.response(201, QuickReplySchema)
def create_quick_reply(shortcut: str, body: str) -> QuickReply:
    quick_reply = QuickReply(workspace_id=get_current_member().workspace_id)
    return library.save_quick_reply(quick_reply, shortcut, body)


@blueprint.put("/quick-replies/<uuid:quick_reply_id>")
@require_member
@blueprint.arguments(QuickReplyInputSchema, as_kwargs=True)
@blueprint.response(200, QuickReplySchema)
def replace_quick_reply(quick_reply_id: UUID, shortcut: str, body: str) -> QuickReply:
    return library.save_quick_reply(get_quick_reply(quick_reply_id), shortcut, body)


@blueprint.delete("/quick-replies/<uuid:quick_reply_id>")
@require_member
@blueprint.response(204)
def delete_quick_reply(quick_reply_id: UUID) -> None:
    library.delete_quick_reply(get_quick_reply(quick_reply_id))
