"""The fake caller's JSON API and the page that uses it."""

import base64

import httpx
from flask import Blueprint, abort, current_app, render_template, request
from flask.typing import ResponseReturnValue

from dev.providers.voice.caller import DEMO_PHONE_NUMBER, FakeCaller, register_call
from dev.server.settings import get_ports

blueprint = Blueprint("voice", __name__, url_prefix="/voice", template_folder="templates")

_callers: dict[str, FakeCaller] = {}


def _get_caller(call_id: str) -> FakeCaller:
    return _callers.get(call_id) or abort(404)


@blueprint.get("/")
def show_page() -> str:
    return render_template("voice.html", demo_phone_number=DEMO_PHONE_NUMBER)


@blueprint.post("/calls")
def place_call() -> ResponseReturnValue:
    """Dial {to} from {from}."""
    data, api_url = request.get_json(), current_app.config["API_URL"]
    try:
        call_id = register_call(api_url, data["to"], data["from"])
        _callers[str(call_id)] = FakeCaller(api_url, get_ports().voice, call_id)
    except (httpx.HTTPError, OSError) as error:
        abort(502, f"The call was not answered: {error}")
    return {"id": call_id}, 201


@blueprint.get("/calls/<call_id>")
def get_call(call_id: str) -> ResponseReturnValue:
    """Return the call's state, and the PCM heard from byte `offset` on, in base64."""
    caller = _get_caller(call_id)
    return {
        "hasEnded": caller.ended.is_set(),
        "transferNumber": caller.transfer_number,
        "audio": base64.b64encode(caller.audio[request.args.get("offset", 0, int) :]).decode(),
    }


@blueprint.post("/calls/<call_id>/input")
def send_input(call_id: str) -> ResponseReturnValue:
    """Say {text} or press {key}."""
    caller, data = _get_caller(call_id), request.get_json()
    if caller.ended.is_set():
        abort(409, "The call has ended")
    if "key" in data:
        caller.press_key(data["key"])
    else:
        caller.say_text(data["text"])
    return "", 204


@blueprint.delete("/calls/<call_id>")
def hang_up(call_id: str) -> ResponseReturnValue:
    _get_caller(call_id).hang_up()
    return "", 204
