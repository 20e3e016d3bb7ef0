"""Stores a raw email that arrived for a channel, by webhook or over SMTP."""

from typing import IO
from uuid import UUID

from sqlalchemy import select

from alaorden.attachments.files import measure_size
from alaorden.channels.email.addresses import get_local_part
from alaorden.channels.email.automatic import DeliveryReport
from alaorden.channels.email.forwarding import (
    get_own_addresses,
    record_confirmation,
    record_first_delivery,
)
from alaorden.channels.email.isolated import parse_large_email
from alaorden.channels.email.parsing import ParsedEmail, parse_email
from alaorden.channels.email.spooling import MAX_IN_MEMORY_BYTES
from alaorden.channels.models import Channel
from alaorden.channels.types import FailureReason, SendState
from alaorden.channels.updates import StatusUpdate
from alaorden.clock import get_now
from alaorden.conversations.channel_updates import apply_channel_updates
from alaorden.conversations.models import Message
from alaorden.conversations.outbound import create_notice
from alaorden.database import db, lock_row

PARTIAL_BOUNCE_NOTICE = "email_bounced"


def receive_email(channel: Channel, source: IO[bytes]) -> None:
    """Receiving the same email twice changes nothing."""
    own_addresses = get_own_addresses(channel)
    if measure_size(source) <= MAX_IN_MEMORY_BYTES:
        _store_email(channel, parse_email(source.read(), own_addresses, get_now()))
        return
    db.session.commit()  # Returns the connection to the pool while the email waits for a child.
    with parse_large_email(source, own_addresses, get_now()) as email:
        _store_email(channel, email)


def _store_email(channel: Channel, email: ParsedEmail) -> None:
    report = email.delivery_report
    if email.forwarding_confirmation:
        record_confirmation(channel, email.forwarding_confirmation)
    elif report and (sent_message := _find_sent_message(channel, report.external_id)):
        _apply_report(channel, sent_message, report)
    else:
        record_first_delivery(channel)
        apply_channel_updates(channel, [email.message])


def _find_sent_message(channel: Channel, external_id: str) -> Message | None:
    try:
        message_id = UUID(get_local_part(external_id))
    except ValueError:
        return None
    return db.session.scalar(
        select(Message).where(Message.id == message_id, Message.channel_id == channel.id)
    )


def _apply_report(channel: Channel, message: Message, report: DeliveryReport) -> None:
    if not report.failed_addresses:
        return
    bounced_recipients = report.failed_addresses & {*message.to_list, *message.cc_list}
    if bounced_recipients and not bounced_recipients.issuperset(message.to_list):
        # Retrying a failed message would repeat it for the recipients who have it.
        _add_bounce_notice(message, ", ".join(sorted(bounced_recipients)))
        return
    status = StatusUpdate(
        external_id=report.external_id,
        message_id=message.id,
        send_state=SendState.FAILED,
        failure_reason=FailureReason.BOUNCED,
    )
    apply_channel_updates(channel, [status])


def _add_bounce_notice(message: Message, addresses: str) -> None:
    conversation = lock_row(message.conversation)
    values = {"addresses": addresses, "messageId": str(message.id)}
    earlier_notice = select(Message.id).where(
        Message.conversation_id == conversation.id,
        Message.details.contains({"notice": {"code": PARTIAL_BOUNCE_NOTICE, "values": values}}),
    )
    if db.session.scalar(earlier_notice) is None:
        create_notice(conversation, PARTIAL_BOUNCE_NOTICE, **values)
