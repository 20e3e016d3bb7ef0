from typing import Any
from uuid import UUID

from flask import Response

from alaorden.accounts.access import get_current_member, require_member, require_owner
from alaorden.api.blueprint import Blueprint
from alaorden.api.paging import Page
from alaorden.calls import history, settings
from alaorden.calls.models import CallLog
from alaorden.calls.samples import create_voice_sample
from alaorden.calls.schemas import (
    CallDetailSchema,
    CallPageSchema,
    CallQuerySchema,
    CallSettingsSchema,
    CallSettingsUpdateSchema,
    VoiceSampleQuerySchema,
)

blueprint = Blueprint("calls", __name__)


@blueprint.get("/calls")
@require_member
@blueprint.arguments(CallQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, CallPageSchema)
def list_calls(**query: Any) -> Page[CallLog]:
    return history.fetch_calls(get_current_member(), **query)


@blueprint.get("/calls/<uuid:call_id>")
@require_member
@blueprint.response(200, CallDetailSchema)
def get_call(call_id: UUID) -> CallLog:
    return history.get_visible_call(get_current_member(), call_id)


@blueprint.get("/calls/settings")
@require_owner
@blueprint.response(200, CallSettingsSchema)
def get_call_settings() -> dict[str, Any]:
    return settings.describe_settings(get_current_member().workspace_id)


@blueprint.patch("/calls/settings")
@require_owner
@blueprint.arguments(CallSettingsUpdateSchema)
@blueprint.response(200, CallSettingsSchema)
def update_call_settings(changes: dict[str, Any]) -> dict[str, Any]:
    member = get_current_member()
    settings.update_settings(member, changes)
    return settings.describe_settings(member.workspace_id)


@blueprint.get("/calls/voice-sample")
@require_owner
@blueprint.arguments(VoiceSampleQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="audio/wav")
def get_voice_sample(voice: str, greeting: str) -> Response:
    sample = create_voice_sample(voice, greeting, get_current_member().workspace.name)
    return Response(sample, mimetype="audio/wav")
