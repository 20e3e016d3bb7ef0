"""Turns a due reminder into a WhatsApp message, and predicts whether that will be possible."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from alaorden.appointments.models import Appointment, Reminder, ReminderProblem
from alaorden.appointments.reminder_text import build_reminder_values
from alaorden.appointments.reminders import get_future_due_times, is_obsolete
from alaorden.channels.connection import get_channel
from alaorden.channels.models import Channel
from alaorden.channels.types import ChannelKind, ChannelStatus
from alaorden.clock import get_now
from alaorden.contacts.identities import resolve_contact_identity
from alaorden.contacts.models import Contact
from alaorden.conversations.lifecycle import resolve_chat
from alaorden.conversations.models import Author, Conversation
from alaorden.conversations.outbound import Draft, create_outbound_message
from alaorden.conversations.windows import get_window_end, is_window_open
from alaorden.database import db
from alaorden.message_templates.defaults import APPOINTMENT_REMINDER
from alaorden.message_templates.models import MessageTemplate
from alaorden.message_templates.rendering import find_approved_template, render_template
from alaorden.message_templates.variables import VARIABLE


@dataclass(frozen=True)
class ReminderPreview:
    due_times: list[datetime]
    problem: ReminderProblem | None


def preview_reminders(contact: Contact, start: datetime) -> ReminderPreview:
    due_times = list(get_future_due_times(start).values())
    if not due_times:
        return ReminderPreview([], ReminderProblem.TIME_PASSED)
    channel = get_channel(contact.workspace_id, ChannelKind.WHATSAPP)
    return ReminderPreview(due_times, _find_problem(channel, contact, due_times[-1]))


def deliver_reminder(reminder: Reminder, appointment: Appointment) -> None:
    """Give the reminder a queued message, or the problem that prevents one."""
    channel = get_channel(appointment.workspace_id, ChannelKind.WHATSAPP)
    contact = appointment.contact
    if is_obsolete(reminder, appointment.start):
        reminder.problem = ReminderProblem.TIME_PASSED
        return
    reminder.problem = _find_problem(channel, contact, get_now())
    if reminder.problem is None and (identity := resolve_contact_identity(contact, channel.kind)):
        conversation = resolve_chat(channel, identity)
        draft = _build_draft(conversation, appointment)
        reminder.message = create_outbound_message(conversation, draft)


def _find_problem(channel: Channel, contact: Contact, send_at: datetime) -> ReminderProblem | None:
    if channel.status is not ChannelStatus.CONNECTED:
        return ReminderProblem.NO_CHANNEL
    chat = db.session.scalar(
        select(Conversation)
        .where(Conversation.channel_id == channel.id, Conversation.contact_id == contact.id)
        .order_by(Conversation.last_inbound_at.desc().nulls_last())
    )
    if chat is None and contact.phone is None:
        return ReminderProblem.NO_WHATSAPP_NUMBER
    if (chat and _is_window_open_at(chat, send_at)) or _find_template(contact.workspace_id):
        return None
    return ReminderProblem.NO_TEMPLATE


def _is_window_open_at(chat: Conversation, instant: datetime) -> bool:
    window_end = get_window_end(
        ChannelKind.WHATSAPP, chat.last_inbound_at, chat.created_at, Author.REMINDER
    )
    return window_end is None or instant < window_end


def _find_template(workspace_id: UUID) -> MessageTemplate | None:
    """Return the approved template, unless it was edited to need a file or another value."""
    template = find_approved_template(workspace_id, APPOINTMENT_REMINDER.name)
    if template is None or template.header_media_kind:
        return None
    return template if set(template.variables) <= APPOINTMENT_REMINDER.examples.keys() else None


def _build_draft(conversation: Conversation, appointment: Appointment) -> Draft:
    """Use free text while the customer's window is open, and the template after it closes."""
    workspace = appointment.member.workspace
    values = build_reminder_values(workspace, appointment.contact, appointment.start)
    template = _find_template(workspace.id)
    if template is None or is_window_open(conversation, Author.REMINDER):
        body = VARIABLE.sub(lambda match: values[match[1]], APPOINTMENT_REMINDER.body)
        return Draft(author=Author.REMINDER, body=body)
    rendered = render_template(template, values)
    return Draft(author=Author.REMINDER, body=rendered.body, details=rendered.details)
