"""Facebook Login and WhatsApp Embedded Signup: the consent page, the SDK and code exchange."""

import time
from collections.abc import Sequence
from urllib.parse import urlencode

from flask import Blueprint, Response, redirect, render_template, request, url_for
from werkzeug.wrappers import Response as BaseResponse

from alaorden.channels.types import ChannelKind
from dev.providers.accounts import (
    DEMO_ACCOUNT_IDS,
    DEMO_BUSINESS_NAME,
    Account,
    JsonObject,
    build_token,
)
from dev.providers.credentials import META_APP_ID, META_APP_SECRET, WHATSAPP_SIGNUP_CONFIG_ID
from dev.providers.meta.protocol import TOKEN_LIFETIME_SECONDS, GraphError, get_access_token
from dev.providers.state import get_state

blueprint = Blueprint("oauth", __name__)


def choose_accounts(kind: ChannelKind) -> list[Account]:
    """Return one account per name in the form; a name that exists gives the same account."""
    state = get_state()
    existing = {a.name: a for a in list(state.accounts.values()) if a.kind is kind}
    existing[DEMO_BUSINESS_NAME] = state.accounts[DEMO_ACCOUNT_IDS[kind]]
    names = [name.strip() for name in request.form["names"].split(",") if name.strip()]
    return [existing.get(name) or state.create_account(kind, name) for name in names]


def handle_consent(kind: ChannelKind, app_id: str) -> BaseResponse | str:
    """Show the consent page, or redirect with the decision that was submitted on it."""
    if request.args.get("client_id") != app_id:
        raise GraphError(101, "Invalid app ID")
    if request.method == "GET":
        return render_template("consent.html", kind=kind, demo_name=DEMO_BUSINESS_NAME)
    if request.form["decision"] == "allow":
        result = {"code": get_state().create_grant(choose_accounts(kind))}
    else:
        result = {"error": "access_denied", "error_reason": "user_denied"}
    query = urlencode(result | {"state": request.args["state"]})
    return redirect(f"{request.args['redirect_uri']}?{query}")


def redeem_code(code: str) -> list[Account]:
    accounts = get_state().grants.pop(code, None)
    if accounts is None:
        raise GraphError(100, "This authorization code has been used or has expired")
    return accounts


@blueprint.route("/dialog/oauth", methods=["GET", "POST"])
def show_login_dialog() -> BaseResponse | str:
    return handle_consent(ChannelKind.FACEBOOK, META_APP_ID)


@blueprint.get("/sdk.js")
def get_sdk() -> Response:
    signup_url = url_for(".show_signup_dialog", _external=True)
    return Response(render_template("sdk.js", signup_url=signup_url), mimetype="text/javascript")


@blueprint.route("/dialog/signup", methods=["GET", "POST"])
def show_signup_dialog() -> str:
    if request.args.get("config_id") != WHATSAPP_SIGNUP_CONFIG_ID:
        raise GraphError(100, "Invalid config_id")
    if request.method == "GET":
        return render_template(
            "consent.html", kind=ChannelKind.WHATSAPP, demo_name=DEMO_BUSINESS_NAME
        )
    if request.form["decision"] != "allow":
        return render_template("signup_result.html", code=None, event="CANCEL", data={})
    account = choose_accounts(ChannelKind.WHATSAPP)[0]
    data = {"waba_id": account.business_account_id}
    if request.args.get("featureType") == "whatsapp_business_app_onboarding":
        event = "FINISH_WHATSAPP_BUSINESS_APP_ONBOARDING"
    else:
        event, data = "FINISH", data | {"phone_number_id": account.id}
    code = get_state().create_grant([account])
    return render_template("signup_result.html", code=code, event=event, data=data)


def get_token_account(token: str, client: Sequence[str | None]) -> Account:
    """Return the token's account. `client` is the ID and the secret of the token's app."""
    account = get_state().authenticate_token(token)
    if account is None:
        raise GraphError(190, "Invalid OAuth access token", status=401)
    if tuple(client) != (META_APP_ID, account.app_secret):
        raise GraphError(101, "Error validating client secret")
    return account


@blueprint.get("/graph/debug_token")
def inspect_token() -> JsonObject:
    account = get_token_account(request.args["input_token"], get_access_token().split("|"))
    expires_at = int(time.time()) + TOKEN_LIFETIME_SECONDS if account.has_expiring_token else 0
    return {"data": {"app_id": META_APP_ID, "is_valid": True, "expires_at": expires_at}}


@blueprint.get("/graph/oauth/access_token")
def exchange_token() -> JsonObject:
    client = (request.args.get("client_id"), request.args.get("client_secret"))
    if request.args.get("set_token_expires_in_60_days") == "true":
        account = get_token_account(request.args["fb_exchange_token"], client)
        token = build_token(account.kind, account.id, account.token_version + 1)
        return {"access_token": token, "expires_in": TOKEN_LIFETIME_SECONDS}
    if client != (META_APP_ID, META_APP_SECRET):
        raise GraphError(101, "Error validating client secret")
    accounts = redeem_code(request.args.get("fb_exchange_token") or request.args["code"])
    if accounts and accounts[0].kind is ChannelKind.WHATSAPP:
        return {"access_token": accounts[0].token, "token_type": "bearer"}
    return {"access_token": get_state().create_grant(accounts), "token_type": "bearer"}


@blueprint.get("/graph/me/accounts")
def list_pages() -> JsonObject:
    pages = get_state().grants.get(get_access_token())
    if pages is None:
        raise GraphError(190, "Invalid OAuth access token", status=401)
    return {
        "data": [{"id": page.id, "name": page.name, "access_token": page.token} for page in pages]
    }
