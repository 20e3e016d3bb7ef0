"""What Asterisk's dialplan reports and asks before and after the voice process has the call."""

from uuid import uuid4

from alaorden.api.errors import ApiError
from alaorden.calls.models import CallLog, CallOutcome
from alaorden.calls.settings import get_call_settings
from alaorden.channels.connection import find_channel_by_account
from alaorden.channels.types import ChannelKind
from alaorden.channels.updates import Customer
from alaorden.contacts.identities import resolve_identity
from alaorden.contacts.phones import InvalidPhoneError, normalize_phone
from alaorden.database import insert_row
from alaorden.realtime.events import publish_change


def register_call(dialed_number: str, caller_number: str) -> CallLog:
    """Log the call as missed until the voice process answers it."""
    channel = find_channel_by_account(ChannelKind.PHONE, _parse_number(dialed_number) or "")
    if channel is None:
        raise ApiError(404, "unknown_number", "No workspace has the dialled number")
    # A random ID, because whoever knows it can connect to the voice process as this call.
    call = CallLog(id=uuid4(), workspace_id=channel.workspace_id)
    if phone := _parse_number(caller_number):
        caller = Customer(external_id=phone, phone=phone)
        call.contact_id = resolve_identity(channel.workspace_id, channel.kind, caller).contact_id
        call.from_number = phone
    publish_change(channel.workspace_id, "calls", call.id)
    return insert_row(call)


def start_transfer(call: CallLog) -> str | None:
    """Return the number to dial if the caller needs a person or the voice process is down."""
    number = get_call_settings(call.workspace_id).transfer_number
    if number is None or (call.answered_at is not None and not call.needs_person):
        return None
    _set_outcome(call, CallOutcome.TRANSFERRED)
    return number


def record_dial_status(call: CallLog, dial_status: str) -> None:
    if call.outcome is CallOutcome.TRANSFERRED and dial_status != "ANSWER":
        _set_outcome(call, CallOutcome.MISSED)


def _set_outcome(call: CallLog, outcome: CallOutcome) -> None:
    call.outcome = outcome
    publish_change(call.workspace_id, "calls", call.id)


def _parse_number(text: str) -> str | None:
    try:
        return normalize_phone(text)
    except InvalidPhoneError:
        return None
