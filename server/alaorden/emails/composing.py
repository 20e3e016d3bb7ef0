"""Turns a member's new email, reply or forward into an outbound message."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from enum import StrEnum, auto
from uuid import UUID

from alaorden.accounts.models import Member
from alaorden.api.errors import ConflictError, FieldError
from alaorden.attachments.access import get_visible_attachment
from alaorden.channels.connection import get_channel
from alaorden.channels.email.forwarding import get_own_addresses
from alaorden.channels.email.mime import clean_line
from alaorden.channels.email.subjects import build_reply_subject
from alaorden.channels.models import Channel
from alaorden.channels.types import ChannelKind
from alaorden.channels.updates import Customer
from alaorden.contacts.identities import resolve_identity
from alaorden.conversations.lifecycle import create_conversation
from alaorden.conversations.models import Author, Conversation, Message
from alaorden.conversations.outbound import (
    Draft,
    create_outbound_message,
    find_message_by_client_id,
)
from alaorden.conversations.visibility import get_visible_message
from alaorden.database import lock_key
from alaorden.emails.headers import build_email_details
from alaorden.emails.quoting import build_forward_header, join_full_text, quote_for_reply


class ComposeMode(StrEnum):
    NEW = auto()
    REPLY = auto()
    FORWARD = auto()


@dataclass(frozen=True, kw_only=True)
class EmailInput:
    client_id: str
    mode: ComposeMode
    to: Sequence[str]
    cc: Sequence[str] = ()
    subject: str = ""
    body: str = ""
    parent_message_id: UUID | None = None
    attachment_ids: Sequence[UUID] = ()


def compose_email(member: Member, email: EmailInput) -> Message:
    """Queue the email. Repeating a `client_id` returns the first message."""
    lock_key(f"email-client-id:{member.workspace_id}:{email.client_id}")
    if earlier_message := find_message_by_client_id(member.workspace_id, email.client_id):
        return get_visible_message(member, earlier_message.id)

    parent = None if email.mode is ComposeMode.NEW else _get_parent(member, email)
    channel = get_channel(member.workspace_id, ChannelKind.EMAIL)
    draft = _build_draft(member, channel, email)
    if parent and email.mode is ComposeMode.REPLY:
        return create_outbound_message(parent.conversation, _quote_parent(member, draft, parent))

    conversation = _start_thread(member, channel, draft)
    if parent:
        # A forward goes to a colleague or a supplier, whom the assistant must not answer.
        conversation.ai_enabled = False
        draft = _include_original(member, draft, parent)
    return create_outbound_message(conversation, draft)


def _get_parent(member: Member, email: EmailInput) -> Message:
    if email.parent_message_id is None:
        raise FieldError("parentMessageId", "required", f"Mode {email.mode} needs parentMessageId")
    parent = get_visible_message(member, email.parent_message_id)
    if "email" not in parent.details:
        raise FieldError("parentMessageId", "invalid", "parentMessageId must be an email")
    return parent


def _build_draft(member: Member, channel: Channel, email: EmailInput) -> Draft:
    own_addresses = get_own_addresses(channel)
    to_list = [address for address in dict.fromkeys(email.to) if address not in own_addresses]
    if not to_list:
        raise FieldError("to", "own_address", "to must hold an address other than the channel's")
    excluded_addresses = own_addresses | set(to_list)
    return Draft(
        author=Author.AGENT,
        author_id=member.id,
        client_id=email.client_id,
        body=email.body,
        attachments=[
            get_visible_attachment(member, row_id) for row_id in dict.fromkeys(email.attachment_ids)
        ],
        details={"email": build_email_details(channel, clean_line(email.subject))},
        to_list=to_list,
        cc_list=[
            address for address in dict.fromkeys(email.cc) if address not in excluded_addresses
        ],
    )


def _start_thread(member: Member, channel: Channel, draft: Draft) -> Conversation:
    if not get_own_addresses(channel):
        raise ConflictError("email_not_connected", "The email channel is not connected")
    customer = Customer(external_id=draft.to_list[0], email=draft.to_list[0])
    identity = resolve_identity(channel.workspace_id, channel.kind, customer)
    conversation = create_conversation(channel, identity, draft.details["email"]["subject"])
    conversation.assignee_id = member.id
    return conversation


def _quote_parent(member: Member, draft: Draft, parent: Message) -> Draft:
    subject = draft.details["email"]["subject"] or build_reply_subject(
        parent.details["email"]["subject"]
    )
    details = build_email_details(parent.conversation.channel, subject, parent)
    details["quoted_text"] = quote_for_reply(parent, member.workspace.timezone)
    return replace(draft, details={"email": details})


def _include_original(member: Member, draft: Draft, original: Message) -> Draft:
    details = draft.details["email"].copy()
    details["quoted_text"] = join_full_text(original)
    if original.body_html:
        original_history = original.details["email"].get("quoted_html", "")
        details["quoted_html"] = original.body_html + original_history
    header = build_forward_header(original, member.workspace.timezone)
    return replace(
        draft,
        body=f"{draft.body}\n\n{header}".strip(),
        details={"email": details, "is_forwarded": True},
    )
