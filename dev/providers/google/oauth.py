"""The consent page and the token endpoint."""

import secrets
from urllib.parse import urlencode

from flask import Blueprint, redirect, render_template, request
from flask.typing import ResponseReturnValue

from dev.providers.credentials import GOOGLE_CLIENT_ID, GOOGLE_CLIENT_SECRET
from dev.providers.google.state import Account, AuthorizationCode, get_fake_google

blueprint = Blueprint("oauth", __name__, template_folder="templates")


@blueprint.get("/authorize")
def show_consent_page() -> ResponseReturnValue:
    if request.args.get("client_id") != GOOGLE_CLIENT_ID:
        return "Error 401: invalid_client", 401
    if "; wv)" in request.user_agent.string:
        return "Error 403: disallowed_useragent", 403
    if request.args.get("response_type") != "code":
        return "Error 400: unsupported_response_type", 400
    return render_template("google_consent.html")


@blueprint.post("/authorize")
def submit_consent() -> ResponseReturnValue:
    redirect_uri = request.args["redirect_uri"]
    query = {"state": request.args["state"]}
    if request.form["decision"] == "allow":
        query["code"] = secrets.token_urlsafe()
        google = get_fake_google()
        google.codes[query["code"]] = AuthorizationCode(
            account=google.get_account(request.form["email"]),
            redirect_uri=redirect_uri,
            scope=request.args["scope"],
            is_offline=request.args.get("access_type") == "offline",
        )
    else:
        query["error"] = "access_denied"
    return redirect(f"{redirect_uri}?{urlencode(query)}")


@blueprint.post("/token")
def issue_token() -> ResponseReturnValue:
    form = request.form
    google = get_fake_google()
    if (form["client_id"], form["client_secret"]) != (GOOGLE_CLIENT_ID, GOOGLE_CLIENT_SECRET):
        return {"error": "invalid_client"}, 401

    if form["grant_type"] == "refresh_token":
        for account in google.accounts.values():
            if form["refresh_token"] in account.refresh_tokens:
                return _issue_access_token(account)
        return {"error": "invalid_grant"}, 400

    code = google.codes.pop(form["code"], None)
    if code is None:
        return {"error": "invalid_grant"}, 400
    if code.redirect_uri != form["redirect_uri"]:
        return {"error": "redirect_uri_mismatch"}, 400
    body = _issue_access_token(code.account) | {"scope": code.scope}
    if code.is_offline:
        refresh_token = secrets.token_urlsafe()
        code.account.refresh_tokens.add(refresh_token)
        body["refresh_token"] = refresh_token
    return body


def _issue_access_token(account: Account) -> dict[str, str | int]:
    access_token = secrets.token_urlsafe()
    account.access_tokens.add(access_token)
    return {"access_token": access_token, "expires_in": 3599, "token_type": "Bearer"}
