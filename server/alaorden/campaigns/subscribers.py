from sqlalchemy import select, update

from alaorden.campaigns.models import (
    Campaign,
    CampaignRecipient,
    CampaignStatus,
    ExclusionReason,
    RecipientState,
)
from alaorden.campaigns.opt_out_phrases import is_opt_out_request
from alaorden.campaigns.sending_hours import get_next_sending_time
from alaorden.campaigns.tracking import copy_send_state, find_campaign_status, record_reply
from alaorden.channels.errors import PermanentError, RetryableError
from alaorden.channels.types import FailureReason
from alaorden.clock import get_now
from alaorden.contacts.archive import ContactArchive
from alaorden.contacts.hooks import contact_erasing, contact_exported, contacts_merging
from alaorden.contacts.models import Contact, OptOutSource
from alaorden.contacts.opt_out import set_opt_out
from alaorden.conversations.delivery import is_bulk
from alaorden.conversations.hooks import message_received, message_sending, send_state_changed
from alaorden.conversations.models import Message
from alaorden.conversations.outbound import create_notice
from alaorden.database import db

STOPPED_RETRY_SECONDS = 600


@message_sending.subscribe
def check_campaign_send(message: Message) -> None:
    """The last check before the provider request, however long the message has waited."""
    if not is_bulk(message):
        return
    if message.conversation.contact.opt_out:
        raise PermanentError("The contact opted out", FailureReason.RECIPIENT_OPTED_OUT)
    if find_campaign_status(message) in (CampaignStatus.PAUSED, CampaignStatus.CANCELLED):
        raise RetryableError("The campaign is stopped", STOPPED_RETRY_SECONDS)
    now = get_now()
    if wait_seconds := (get_next_sending_time(now) - now).total_seconds():
        raise RetryableError("Ley 2300 forbids advertising at this hour", wait_seconds)


@send_state_changed.subscribe
def track_send_state(message: Message) -> None:
    if not is_bulk(message):
        return
    copy_send_state(message)
    if message.failure_reason is FailureReason.RECIPIENT_OPTED_OUT:
        set_opt_out(message.conversation.contact, True, OptOutSource.PROVIDER)


@message_received.subscribe
def track_customer_message(message: Message) -> None:
    """An email's first line and subject are read alone, since a signature follows the request."""
    email = message.details.get("email")
    if email and not message.allows_automatic_reply:
        return  # An absence notice or a newsletter.
    texts = [message.body]
    if email:
        texts += [email["subject"], message.body.strip().partition("\n")[0]]
    if not any(map(is_opt_out_request, texts)):
        record_reply(message)
        return
    message.allows_automatic_reply = False
    contact = message.conversation.contact
    if not contact.opt_out:
        set_opt_out(contact, True, OptOutSource.REPLY)
        create_notice(message.conversation, "opted_out")


@contacts_merging.subscribe
def move_recipients(contact: Contact, duplicate: Contact) -> None:
    """Where both are in one campaign, the row that was sent keeps the contact."""
    recipients = db.session.scalars(
        select(CampaignRecipient)
        .where(CampaignRecipient.contact_id.in_([contact.id, duplicate.id]))
        .order_by(
            CampaignRecipient.replied_at.nulls_last(),
            CampaignRecipient.queued_at.nulls_last(),
            CampaignRecipient.state != RecipientState.PENDING,
        )
    ).all()
    for recipient in recipients:
        recipient.contact_id = None
    db.session.flush()
    first_by_campaign = {recipient.campaign_id: recipient for recipient in reversed(recipients)}
    for recipient in first_by_campaign.values():
        recipient.contact_id = contact.id


@contact_erasing.subscribe
def exclude_erased_recipient(contact: Contact) -> None:
    """The queued message is deleted with the contact, so its state would never change."""
    db.session.execute(
        update(CampaignRecipient)
        .filter_by(contact_id=contact.id, state=RecipientState.QUEUED)
        .values(state=RecipientState.EXCLUDED, exclusion_reason=ExclusionReason.NO_ADDRESS)
    )


@contact_exported.subscribe
def export_campaigns(contact: Contact, archive: ContactArchive) -> None:
    rows = db.session.execute(
        select(Campaign.name, CampaignRecipient.queued_at, CampaignRecipient.replied_at)
        .join(CampaignRecipient.campaign)
        .where(CampaignRecipient.contact_id == contact.id)
        .order_by(CampaignRecipient.created_at)
    )
    archive.add_table(
        "campanas.csv",
        ["Campaña", "Fecha de envío", "Fecha de respuesta"],
        ([name, *map(archive.format_time, times)] for name, *times in rows),
    )
