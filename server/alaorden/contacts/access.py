"""Keeps a restricted agent from merging or erasing what is hidden from them."""

from sqlalchemy import exists, or_, select

from alaorden.accounts.models import Member
from alaorden.accounts.visibility import build_assignee_filter
from alaorden.api.errors import ApiError
from alaorden.appointments.models import Appointment
from alaorden.contacts.models import Contact
from alaorden.conversations.models import Conversation
from alaorden.database import db
from alaorden.pipeline.models import Deal

CONTACT_AND_ASSIGNEE_COLUMNS = (
    (Conversation.contact_id, Conversation.assignee_id),
    (Deal.contact_id, Deal.owner_id),
    (Appointment.contact_id, Appointment.member_id),
)


def check_full_access(member: Member, contact: Contact) -> None:
    hidden_row_conditions = [
        exists().where(contact_id == contact.id, ~build_assignee_filter(member, assignee_id))
        for contact_id, assignee_id in CONTACT_AND_ASSIGNEE_COLUMNS
    ]
    if db.session.scalar(select(or_(*hidden_row_conditions))):
        raise ApiError(
            403,
            "contact_restricted",
            "The contact has a conversation, deal or appointment assigned to another member",
        )
