"""Turns a due reminder into a WhatsApp message, and predicts whether that will be possible."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import select

from alaorden.appointments.models import Appointment, Reminder, ReminderProblem
from alaorden.appointments.reminder_text import REMINDER_TEXT, build_reminder_values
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
from alaorden.conversations.windows import get_window_end
from alaorden.database import db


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
    if chat is None or not _is_window_open_at(chat, send_at):
        return ReminderProblem.NO_TEMPLATE
    return None


def _is_window_open_at(chat: Conversation, instant: datetime) -> bool:
    window_end = get_window_end(
        ChannelKind.WHATSAPP, chat.last_inbound_at, chat.created_at, Author.REMINDER
    )
    return window_end is None or instant < window_end


def _build_draft(conversation: Conversation, appointment: Appointment) -> Draft:
    values = build_reminder_values(
        appointment.member.workspace, appointment.contact, appointment.start
    )
    return Draft(author=Author.REMINDER, body=REMINDER_TEXT.format_map(values))
