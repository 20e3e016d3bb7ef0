"""Finds or creates the conversations that receive a campaign's messages."""

from collections.abc import Sequence
from dataclasses import replace

from sqlalchemy import or_, select

from alaorden.api.errors import FieldError
from alaorden.campaigns.content import CampaignContent, build_drafts
from alaorden.campaigns.placeholders import render_placeholders
from alaorden.campaigns.unsubscribing import build_unsubscribe_footer, build_unsubscribe_url
from alaorden.channels.models import Channel
from alaorden.channels.types import ChannelKind
from alaorden.contacts.identities import resolve_contact_identity
from alaorden.contacts.models import Contact, ContactIdentity
from alaorden.conversations.lifecycle import create_conversation, create_conversations, resolve_chat
from alaorden.conversations.models import Conversation
from alaorden.conversations.outbound import Draft
from alaorden.database import db
from alaorden.emails.headers import build_email_details

AddressedDraft = tuple[Conversation, Draft]


def fetch_phone_identities(channel: Channel, phones: Sequence[str]) -> Sequence[ContactIdentity]:
    return db.session.scalars(
        select(ContactIdentity)
        .filter_by(workspace_id=channel.workspace_id, kind=channel.kind)
        .where(or_(ContactIdentity.external_id.in_(phones), ContactIdentity.phone.in_(phones)))
    ).all()


def lock_chats(identities: Sequence[ContactIdentity]) -> dict[ContactIdentity, Conversation]:
    chats = db.session.scalars(
        select(Conversation)
        .where(Conversation.identity_id.in_([identity.id for identity in identities]))
        .where(Conversation.subject.is_(None))
        .order_by(Conversation.id)
        .with_for_update(key_share=True)
    )
    return {chat.identity: chat for chat in chats}


def create_phone_chats(
    channel: Channel, contacts: Sequence[Contact]
) -> dict[Contact, Conversation]:
    identities = [
        ContactIdentity(
            workspace_id=channel.workspace_id,
            contact=contact,
            kind=channel.kind,
            external_id=contact.phone,
            phone=contact.phone,
        )
        for contact in contacts
    ]
    db.session.add_all(identities)
    db.session.flush()
    return dict(zip(contacts, create_conversations(channel, identities), strict=True))


def prepare_whatsapp_chats(
    channel: Channel, contacts: Sequence[Contact]
) -> dict[Contact, Conversation]:
    """Lock or create chats with a few queries for all `contacts`. The caller has `lock_addresses`.

    It covers the usual cases, a phone with one chat or with no identity, and leaves the others
    to `address_drafts`.
    """
    contacts_by_phone = {contact.phone: contact for contact in contacts if contact.phone}
    identities = fetch_phone_identities(channel, list(contacts_by_phone))
    chats_by_identity = lock_chats(identities)
    chats, new_contacts = {}, []
    for phone, contact in contacts_by_phone.items():
        match [item for item in identities if phone in (item.external_id, item.phone)]:
            case []:
                new_contacts.append(contact)
            case [identity] if identity in chats_by_identity:
                chats[contact] = chats_by_identity[identity]
    return chats | create_phone_chats(channel, new_contacts)


def address_email(
    content: CampaignContent, identity: ContactIdentity, draft: Draft
) -> AddressedDraft:
    """Start a thread, and add the headers and the unsubscribe footer to `draft`."""
    campaign, values = content.campaign, content.get_values(identity.contact.name)
    subject = " ".join(render_placeholders(campaign.subject, values).split())
    details = build_email_details(campaign.channel, subject)
    if unsubscribe_url := build_unsubscribe_url(identity):
        details["unsubscribe_url"] = unsubscribe_url
    body = f"{draft.body}\n\n{build_unsubscribe_footer(content.business_name, unsubscribe_url)}"
    thread = create_conversation(campaign.channel, identity, subject)
    return thread, replace(draft, body=body, details={"email": details})


def address_drafts(
    content: CampaignContent, contact: Contact, chat: Conversation | None = None
) -> list[AddressedDraft]:
    """Return the contact's drafts, each with its locked conversation, or raise 422.

    `chat` is the contact's chat, if the caller has already locked it.
    """
    channel, drafts = content.campaign.channel, build_drafts(content, contact.name)
    if chat is None:
        identity = resolve_contact_identity(contact, channel.kind)
        if identity is None:
            raise FieldError(
                "contactId", "unreachable", f"The contact has no {channel.kind} address"
            )
        if channel.kind is ChannelKind.EMAIL:
            return [address_email(content, identity, draft) for draft in drafts]
        chat = resolve_chat(channel, identity)
    return [(chat, draft) for draft in drafts]
