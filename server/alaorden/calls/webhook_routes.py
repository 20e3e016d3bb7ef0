"""The dialplan's endpoints. They take forms and answer in plain text, as Asterisk's CURL does."""

from uuid import UUID

from flask import Blueprint, Response, request

from alaorden.api.errors import NotFoundError
from alaorden.api.tokens import require_bearer_token
from alaorden.calls import dialplan
from alaorden.calls.models import CallLog
from alaorden.config import get_config
from alaorden.database import db

blueprint = Blueprint("calls_webhook", __name__, url_prefix="/webhooks/calls")


@blueprint.before_request
def authenticate_dialplan() -> None:
    require_bearer_token(get_config().voice_dialplan_token, "VOICE_DIALPLAN_TOKEN")


def get_call(call_id: UUID) -> CallLog:
    call = db.session.get(CallLog, call_id)
    if call is None:
        raise NotFoundError("Call", call_id)
    return call


@blueprint.post("")
def register_call() -> Response:
    """Return the UUID with which to open the AudioSocket."""
    call = dialplan.register_call(request.form.get("to", ""), request.form.get("from", ""))
    return Response(str(call.id), mimetype="text/plain")


@blueprint.post("/<uuid:call_id>/transfer")
def start_transfer(call_id: UUID) -> Response:
    """Return the E.164 number to dial, or nothing to hang up."""
    return Response(dialplan.start_transfer(get_call(call_id)) or "", mimetype="text/plain")


@blueprint.post("/<uuid:call_id>/dial-status")
def record_dial_status(call_id: UUID) -> Response:
    dialplan.record_dial_status(get_call(call_id), request.form.get("status", ""))
    return Response(status=204)
