"""Turns a campaign's next pending recipients into queued messages, in one transaction."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from alaorden.api.errors import FieldError
from alaorden.campaigns.addressing import AddressedDraft, address_drafts, prepare_whatsapp_chats
from alaorden.campaigns.audience import build_exclusion_column
from alaorden.campaigns.content import load_content
from alaorden.campaigns.models import Campaign, CampaignRecipient, ExclusionReason, RecipientState
from alaorden.campaigns.sending_jobs import send_batch
from alaorden.channels.types import ChannelKind, FailureReason
from alaorden.clock import get_now
from alaorden.contacts.duplicates import lock_addresses
from alaorden.contacts.models import Contact
from alaorden.conversations.outbound import insert_queued_messages
from alaorden.conversations.sending_jobs import enqueue_send
from alaorden.database import db


def claim_recipients(campaign: Campaign, limit: int) -> dict[CampaignRecipient, Contact]:
    """Lock the next pending recipients, exclude those who no longer qualify, return the others."""
    # The lock also keeps another campaign from reaching a contact between check and insert.
    lock_addresses(campaign.workspace_id)
    recipients = db.session.scalars(
        select(CampaignRecipient)
        .filter_by(campaign_id=campaign.id, state=RecipientState.PENDING)
        .order_by(CampaignRecipient.id)
        .limit(limit)
        .with_for_update(key_share=True)
    ).all()
    rows = db.session.execute(
        select(Contact, build_exclusion_column(campaign.channel, get_now())).where(
            Contact.id.in_([recipient.contact_id for recipient in recipients])
        )
    )
    reasons = {contact: ExclusionReason(reason) if reason else None for contact, reason in rows}
    contacts = {}
    for recipient in recipients:
        contact = recipient.contact
        if contact and not reasons[contact]:
            contacts[recipient] = contact
        else:
            reason = reasons[contact] if contact else ExclusionReason.NO_ADDRESS
            recipient.state, recipient.exclusion_reason = RecipientState.EXCLUDED, reason
    return contacts


def address_recipients(
    campaign: Campaign, contacts: dict[CampaignRecipient, Contact]
) -> dict[CampaignRecipient, list[AddressedDraft]]:
    """Return each recipient's drafts, and fail those for whom the content cannot be rendered."""
    content, channel = load_content(campaign), campaign.channel
    is_whatsapp = channel.kind is ChannelKind.WHATSAPP
    chats = prepare_whatsapp_chats(channel, list(contacts.values())) if is_whatsapp else {}
    drafts = {}
    for recipient, contact in contacts.items():
        try:
            drafts[recipient] = address_drafts(content, contact, chats.get(contact))
        except FieldError:
            recipient.state, recipient.queued_at = RecipientState.FAILED, get_now()
            recipient.failure_reason = FailureReason.PROVIDER_REJECTED
    return drafts


def queue_recipients(campaign: Campaign, send_times: Sequence[datetime], batch_lock: str) -> None:
    """Queue at most one recipient for each of `send_times`."""
    drafts = address_recipients(campaign, claim_recipients(campaign, len(send_times)))
    messages = iter(insert_queued_messages([item for items in drafts.values() for item in items]))
    batch: dict[UUID, datetime] = {}
    for recipient, send_at in zip(drafts, send_times, strict=False):
        *file_messages, message = [next(messages) for _ in drafts[recipient]]
        recipient.state, recipient.queued_at = RecipientState.QUEUED, send_at
        recipient.message_id = message.id
        if file_messages:  # Separate jobs keep the text behind the file, also through retries.
            recipient.file_message_id = file_messages[0].id
            db.session.flush()  # `enqueue_send` can fail a message, which updates its recipient.
            enqueue_send(file_messages[0], send_at)
            enqueue_send(message, send_at)
        else:
            batch[message.id] = send_at
    if batch:
        send_batch.configure(lock=batch_lock).enqueue(batch)
