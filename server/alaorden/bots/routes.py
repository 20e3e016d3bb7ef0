from typing import Any
from uuid import UUID

from alaorden.accounts.access import get_current_member, require_owner
from alaorden.api.blueprint import Blueprint
from alaorden.api.paging import Page
from alaorden.bots import editing
from alaorden.bots.models import Bot
from alaorden.bots.schemas import BotChangesSchema, BotInputSchema, BotPageSchema, BotSchema

blueprint = Blueprint("bots", __name__)


@blueprint.get("/bots")
@require_owner
@blueprint.response(200, BotPageSchema)
def list_bots() -> Page[Bot]:
    return Page(editing.list_bots(get_current_member().workspace_id))


@blueprint.post("/bots")
@require_owner
@blueprint.arguments(BotInputSchema)
@blueprint.response(201, BotSchema)
def create_bot(values: dict[str, Any]) -> Bot:
    return editing.create_bot(get_current_member().workspace, **values)


@blueprint.patch("/bots/<uuid:bot_id>")
@require_owner
@blueprint.arguments(BotChangesSchema)
@blueprint.response(200, BotSchema)
def update_bot(changes: dict[str, Any], bot_id: UUID) -> Bot:
    return editing.update_bot(get_current_member().workspace, bot_id, changes)


@blueprint.delete("/bots/<uuid:bot_id>")
@require_owner
@blueprint.response(204)
def delete_bot(bot_id: UUID) -> None:
    editing.delete_bot(get_current_member().workspace_id, bot_id)
