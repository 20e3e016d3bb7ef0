"""Sends a campaign to the owner's own address, at any hour and outside its metrics."""

from dataclasses import replace
from datetime import timedelta
from uuid import UUID

from alaorden.accounts.models import Member
from alaorden.accounts.rate_limits import count_attempt
from alaorden.api.errors import FieldError
from alaorden.campaigns.addressing import address_drafts
from alaorden.campaigns.content import check_content, load_content
from alaorden.campaigns.lifecycle import check_channel
from alaorden.campaigns.models import Campaign
from alaorden.channels.types import ChannelKind
from alaorden.channels.updates import Customer
from alaorden.contacts.identities import resolve_identity
from alaorden.contacts.models import Contact
from alaorden.conversations.models import Message
from alaorden.conversations.outbound import create_outbound_message
from alaorden.database import get_in_workspace

MAX_TRIALS_PER_HOUR = 20


def resolve_trial_contact(
    campaign: Campaign, contact_id: UUID | None, phone: str | None, email: str | None
) -> Contact:
    kind = campaign.channel.kind
    if contact_id:
        return get_in_workspace(Contact, campaign.workspace_id, contact_id)
    if phone and kind is ChannelKind.WHATSAPP:
        customer = Customer(external_id=phone, phone=phone)
    elif email and kind is ChannelKind.EMAIL:
        customer = Customer(external_id=email, email=email)
    else:
        raise FieldError(
            "contactId", "required", f"A trial on {kind} needs a contact or an address"
        )
    return resolve_identity(campaign.workspace_id, kind, customer).contact


def send_trial(
    member: Member,
    campaign: Campaign,
    contact_id: UUID | None = None,
    phone: str | None = None,
    email: str | None = None,
) -> Message:
    count_attempt(
        f"campaign-trial:{campaign.workspace_id}", MAX_TRIALS_PER_HOUR, timedelta(hours=1)
    )
    check_channel(campaign)
    check_content(campaign)
    contact = resolve_trial_contact(campaign, contact_id, phone, email)
    if contact.opt_out:
        raise FieldError("contactId", "opted_out", "The contact opted out of campaigns")
    messages = [
        create_outbound_message(conversation, replace(draft, author_id=member.id))
        for conversation, draft in address_drafts(load_content(campaign), contact)
    ]
    return messages[-1]
