"""A fake of the Instagram API with Instagram Login."""

from flask import Blueprint, request
from werkzeug.wrappers import Response

from alaorden.channels.types import ChannelKind
from dev.providers.accounts import JsonObject, build_token
from dev.providers.credentials import INSTAGRAM_APP_ID, INSTAGRAM_APP_SECRET
from dev.providers.meta import graph, oauth
from dev.providers.meta.protocol import (
    TOKEN_LIFETIME_SECONDS,
    GraphError,
    authenticate_request,
    render_error,
)

blueprint = Blueprint("instagram", __name__, url_prefix="/instagram")
blueprint.register_error_handler(GraphError, render_error)
blueprint.post("/graph/<object_id>/messages")(graph.send_message)
blueprint.route("/graph/<object_id>/subscribed_apps", methods=["POST", "DELETE"])(
    graph.change_subscription
)


@blueprint.route("/oauth/authorize", methods=["GET", "POST"])
def show_login_dialog() -> Response | str:
    return oauth.handle_consent(ChannelKind.INSTAGRAM, INSTAGRAM_APP_ID)


@blueprint.post("/oauth/access_token")
def exchange_code() -> JsonObject:
    client = (request.form.get("client_id"), request.form.get("client_secret"))
    if client != (INSTAGRAM_APP_ID, INSTAGRAM_APP_SECRET):
        raise GraphError(101, "Error validating client secret")
    return {"access_token": oauth.redeem_code(request.form["code"])[0].token}


@blueprint.get("/graph/access_token")
def exchange_token() -> JsonObject:
    account = authenticate_request()
    if request.args.get("client_secret") != INSTAGRAM_APP_SECRET:
        raise GraphError(101, "Error validating client secret")
    return {"access_token": account.token, "expires_in": TOKEN_LIFETIME_SECONDS}


@blueprint.get("/graph/refresh_access_token")
def refresh_token() -> JsonObject:
    account = authenticate_request()
    token = build_token(account.kind, account.id, account.token_version + 1)
    return {"access_token": token, "expires_in": TOKEN_LIFETIME_SECONDS}


@blueprint.get("/graph/me")
def get_token_owner() -> JsonObject:
    account = authenticate_request()
    # `id` is scoped to the app; webhooks carry `user_id`.
    return {"id": f"8{account.id}", "user_id": account.id, "username": account.username}


@blueprint.get("/graph/<customer_id>")
def get_customer_profile(customer_id: str) -> JsonObject:
    return graph.get_customer_profile(authenticate_request(), customer_id)
