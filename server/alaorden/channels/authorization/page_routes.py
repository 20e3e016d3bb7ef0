"""The pages that a webview or the system browser shows during an authorisation.

A link to a flow can be passed to someone else, so each flow names the workspace on a page of this
server before it connects an account. Outcomes are sent with HTTP 200 so that they are committed.
"""

import json
import logging
from collections.abc import Callable
from dataclasses import asdict

from flask import Blueprint, Response, render_template, request

from alaorden.api.errors import ConflictError, FieldError
from alaorden.channels.authorization.attempts import fail_authorization, resume_authorization
from alaorden.channels.authorization.flows import LOGIN_FLOWS, build_redirect_uri
from alaorden.channels.authorization.models import AuthorizationStatus, ChannelAuthorization
from alaorden.channels.authorization.state import consume_state, create_state, find_state
from alaorden.channels.errors import ProviderError
from alaorden.channels.meta.verification import VerifiedAccount
from alaorden.channels.types import ChannelErrorCode, ChannelKind
from alaorden.channels.whatsapp.connection import connect_from_signup
from alaorden.config import get_config

logger = logging.getLogger(__name__)

COEXISTENCE_EVENT = "FINISH_WHATSAPP_BUSINESS_APP_ONBOARDING"

blueprint = Blueprint(
    "authorization_pages",
    __name__,
    url_prefix="/authorize",
    static_folder="static",
    template_folder="templates",
)


@blueprint.after_request
def hide_query_from_referrer(response: Response) -> Response:
    response.headers["Referrer-Policy"] = "strict-origin"
    return response


def render_outcome(kind: ChannelKind, error: ChannelErrorCode | None) -> str:
    return render_template("authorization/outcome.html", kind=kind, error=error)


def render_failure(authorization: ChannelAuthorization, error: ChannelErrorCode) -> str:
    fail_authorization(authorization, error)
    return render_outcome(authorization.channel.kind, error)


def finish_authorization(authorization: ChannelAuthorization, connect: Callable[[], None]) -> str:
    # Set first, because connecting discards an attempt that is still pending.
    authorization.status = AuthorizationStatus.SUCCEEDED
    try:
        connect()
    except ConflictError:
        return render_failure(authorization, ChannelErrorCode.ACCOUNT_IN_USE)
    except (ProviderError, FieldError) as error:
        logger.warning("Channel %s was not authorised: %s", authorization.channel_id, error)
        return render_failure(authorization, ChannelErrorCode.AUTHORIZATION_FAILED)
    return render_outcome(authorization.channel.kind, None)


@blueprint.get("/<any(facebook, instagram):kind_name>/callback")
def show_account_choice(kind_name: str) -> str:
    kind = ChannelKind(kind_name)
    state = consume_state(request.args.get("state", ""), purpose=kind)
    authorization = resume_authorization(state)
    if state is None or authorization is None:
        return render_outcome(kind, ChannelErrorCode.AUTHORIZATION_EXPIRED)
    code = request.args.get("code")
    if not code:
        return render_failure(authorization, ChannelErrorCode.AUTHORIZATION_DENIED)
    try:
        accounts = LOGIN_FLOWS[kind].list_granted_accounts(code, build_redirect_uri(kind))
    except ProviderError as error:
        logger.warning("Channel %s was not authorised: %s", authorization.channel_id, error)
        accounts = []
    if not accounts:
        return render_failure(authorization, ChannelErrorCode.AUTHORIZATION_FAILED)
    data = state.data | {"accounts": json.dumps([asdict(account) for account in accounts])}
    return render_template(
        "authorization/account_choice.html",
        kind=kind,
        accounts=accounts,
        workspace=state.member.workspace,
        state=create_state(state.member, f"{kind}_choice", data),
    )


@blueprint.post("/<any(facebook, instagram):kind_name>/choice")
def connect_chosen_account(kind_name: str) -> str:
    kind = ChannelKind(kind_name)
    state = consume_state(request.form.get("state", ""), purpose=f"{kind}_choice")
    authorization = resume_authorization(state)
    if state is None or authorization is None:
        return render_outcome(kind, ChannelErrorCode.AUTHORIZATION_EXPIRED)
    accounts = {item["id"]: VerifiedAccount(**item) for item in json.loads(state.data["accounts"])}
    account = accounts.get(request.form.get("account_id"))
    if account is None:
        return render_failure(authorization, ChannelErrorCode.AUTHORIZATION_DENIED)
    return finish_authorization(
        authorization, lambda: LOGIN_FLOWS[kind].connect_account(authorization.channel, account)
    )


@blueprint.get("/whatsapp")
def show_whatsapp_signup() -> str:
    kind, value, config = ChannelKind.WHATSAPP, request.args.get("state", ""), get_config()
    state = find_state(value, purpose=kind)
    if state is None or resume_authorization(state) is None:
        return render_outcome(kind, ChannelErrorCode.AUTHORIZATION_EXPIRED)
    signup_options = {
        "appId": config.meta_app_id,
        "configId": config.whatsapp_signup_config_id,
        "graphVersion": config.meta_graph_url.rpartition("/")[2],
        "dialogUrl": config.meta_dialog_url,
        "keepsBusinessApp": "keeps_business_app" in state.data,
    }
    return render_template(
        "authorization/whatsapp_signup.html",
        kind=kind,
        state=value,
        workspace=state.member.workspace,
        sdk_url=config.meta_sdk_url,
        signup_options=signup_options,
    )


@blueprint.post("/whatsapp/callback")
def connect_signed_up_number() -> str:
    kind, form = ChannelKind.WHATSAPP, request.form
    authorization = resume_authorization(consume_state(form.get("state", ""), purpose=kind))
    if authorization is None:
        return render_outcome(kind, ChannelErrorCode.AUTHORIZATION_EXPIRED)
    if not form.get("code"):
        return render_failure(authorization, ChannelErrorCode.AUTHORIZATION_DENIED)
    if not form.get("business_account_id", "").isdecimal():
        return render_failure(authorization, ChannelErrorCode.AUTHORIZATION_FAILED)
    return finish_authorization(
        authorization,
        lambda: connect_from_signup(
            authorization.channel,
            code=form["code"],
            business_account_id=form["business_account_id"],
            phone_number_id=form.get("phone_number_id") or None,
            keeps_business_app=form.get("event") == COEXISTENCE_EVENT,
        ),
    )
