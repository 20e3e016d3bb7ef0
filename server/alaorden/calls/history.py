"""Reads the call log."""

from uuid import UUID

from sqlalchemy import Select, exists, select
from sqlalchemy.orm import joinedload

from alaorden.accounts.models import Member
from alaorden.accounts.visibility import is_restricted
from alaorden.api.errors import NotFoundError
from alaorden.api.paging import Page, paginate_entities
from alaorden.calls.models import CallLog, CallOutcome
from alaorden.conversations.models import Conversation
from alaorden.conversations.visibility import build_visibility_filter
from alaorden.database import db


def select_visible_calls(member: Member) -> Select[CallLog]:
    """A restricted agent does not see the calls of a contact whom a teammate is serving."""
    calls = select(CallLog).filter_by(workspace_id=member.workspace_id)
    if is_restricted(member):
        calls = calls.where(
            ~exists().where(
                Conversation.contact_id == CallLog.contact_id, ~build_visibility_filter(member)
            )
        )
    return calls.options(joinedload(CallLog.contact))


def fetch_calls(
    member: Member, cursor: str | None, limit: int, outcome: CallOutcome | None = None
) -> Page[CallLog]:
    calls = select_visible_calls(member)
    if outcome is not None:
        calls = calls.where(CallLog.outcome == outcome)
    return paginate_entities(
        calls, [CallLog.created_at, CallLog.id], cursor, limit, descending=True
    )


def get_visible_call(member: Member, call_id: UUID) -> CallLog:
    call = db.session.scalar(select_visible_calls(member).where(CallLog.id == call_id))
    if call is None:
        raise NotFoundError("Call", call_id)
    return call
