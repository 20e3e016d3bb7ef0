"""The events resource of a primary calendar, with Google's paging, sync tokens and errors."""

import re
import secrets
from datetime import UTC, datetime
from typing import Any, NoReturn

from flask import Blueprint, abort, make_response, request
from flask.typing import ResponseReturnValue

from dev.providers.google.state import Account, Event, get_fake_google

EVENT_ID_PATTERN = re.compile(r"[a-v0-9]{5,1024}")
FILTERS_EXCLUDED_BY_SYNC_TOKEN = {"timeMin", "timeMax", "updatedMin", "orderBy", "q", "iCalUID"}

blueprint = Blueprint("calendar", __name__, url_prefix="/calendar/v3/calendars/primary/events")


@blueprint.get("")
def list_events() -> ResponseReturnValue:
    account = _authenticate()
    events = _select_events(account)
    # The page token is the last listed revision, so a change during paging is not lost.
    last_revision = request.args.get("pageToken", 0, type=int)
    remaining = sorted((e for e in events if _get_revision(e) > last_revision), key=_get_revision)
    page = remaining[: min(account.page_size, request.args.get("maxResults", 250, type=int))]
    body: dict[str, Any] = {"summary": account.email, "items": [_serialize(e) for e in page]}
    if len(remaining) > len(page):
        return body | {"nextPageToken": str(_get_revision(page[-1]))}
    return body | {"nextSyncToken": f"{account.sync_epoch}:{account.revision}"}


@blueprint.post("")
def insert_event() -> ResponseReturnValue:
    account = _authenticate()
    fields = dict(request.get_json())
    event_id = fields.pop("id", secrets.token_hex(13))
    if not EVENT_ID_PATTERN.fullmatch(event_id):
        _fail(400, "invalid")
    if not {"start", "end"} <= fields.keys():
        _fail(400, "required")
    if event_id in account.events:
        _fail(409, "duplicate")
    return account.save_event(event_id, **fields)


@blueprint.patch("/<event_id>")
def patch_event(event_id: str) -> ResponseReturnValue:
    account = _authenticate()
    if event_id not in account.events:
        _fail(404, "notFound")
    return account.save_event(event_id, **request.get_json())


@blueprint.delete("/<event_id>")
def delete_event(event_id: str) -> ResponseReturnValue:
    account = _authenticate()
    if event_id not in account.events:
        _fail(404, "notFound")
    if account.events[event_id]["status"] == "cancelled":
        _fail(410, "deleted")
    account.delete_event(event_id)
    return "", 204


def _authenticate() -> Account:
    token = request.authorization.token if request.authorization else None
    accounts = get_fake_google().accounts.values()
    account = next((item for item in accounts if token in item.access_tokens), None)
    if account is None:
        _fail(401, "authError")
    if account.scripted_errors:
        _fail(*account.scripted_errors.pop(0))
    return account


def _select_events(account: Account) -> list[Event]:
    if "syncToken" in request.args:
        if FILTERS_EXCLUDED_BY_SYNC_TOKEN & request.args.keys():
            _fail(400, "invalid")
        epoch, _, revision = request.args["syncToken"].partition(":")
        if epoch != account.sync_epoch:
            _fail(410, "fullSyncRequired")
        return [event for event in account.events.values() if _get_revision(event) > int(revision)]

    events = list(account.events.values())
    if request.args.get("showDeleted") != "true":
        events = account.list_confirmed_events()
    if "timeMin" in request.args:
        time_min = datetime.fromisoformat(request.args["timeMin"])
        events = [event for event in events if _get_end(event) > time_min]
    return events


def _get_revision(event: Event) -> int:
    return int(event["etag"].strip('"'))


def _get_end(event: Event) -> datetime:
    if "dateTime" in event["end"]:
        return datetime.fromisoformat(event["end"]["dateTime"])
    return datetime.fromisoformat(event["end"]["date"]).replace(tzinfo=UTC)


def _serialize(event: Event) -> Event:
    """Reduce a cancelled event to the only fields that Google guarantees."""
    return {"id": event["id"], "status": "cancelled"} if event["status"] == "cancelled" else event


def _fail(status: int, reason: str) -> NoReturn:
    body = {"error": {"code": status, "message": reason, "errors": [{"reason": reason}]}}
    abort(make_response(body, status))
