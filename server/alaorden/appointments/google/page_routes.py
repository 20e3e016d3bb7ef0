"""The pages that the system browser shows after Google's consent page.

A consent link can be passed to someone else, so the first page names the member and the workspace
before anything is connected. Outcomes are sent with HTTP 200 so that they are committed.
"""

import logging

from flask import Blueprint, render_template, request

from alaorden.appointments.google.authorization import STATE_PURPOSE, complete_authorization
from alaorden.appointments.google.errors import GoogleError
from alaorden.channels.authorization.page_routes import hide_query_from_referrer
from alaorden.channels.authorization.state import consume_state, find_state

logger = logging.getLogger(__name__)

blueprint = Blueprint(
    "google_pages", __name__, url_prefix="/authorize/google", template_folder="templates"
)
blueprint.after_request(hide_query_from_referrer)


def render_outcome(outcome: str) -> str:
    return render_template("google/outcome.html", outcome=outcome)


@blueprint.get("/callback")
def show_confirmation() -> str:
    state = find_state(request.args.get("state", ""), STATE_PURPOSE)
    if state is None:
        return render_outcome("expired")
    if not request.args.get("code"):
        return render_outcome("denied")
    return render_template("google/confirmation.html", member=state.member)


@blueprint.post("/callback")
def connect_calendar() -> str:
    state = consume_state(request.form.get("state", ""), STATE_PURPOSE)
    if state is None:
        return render_outcome("expired")
    if not request.form.get("code"):
        return render_outcome("denied")
    try:
        complete_authorization(state.member, request.form["code"])
    except GoogleError as error:
        logger.warning("Member %s did not authorize Google Calendar: %s", state.member_id, error)
        return render_outcome("failed")
    return render_outcome("connected")
