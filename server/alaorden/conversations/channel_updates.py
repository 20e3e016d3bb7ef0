"""Applies what a provider reported: messages, receipts, edits and account changes."""

from collections.abc import Iterable
from dataclasses import fields, is_dataclass, replace
from enum import Enum
from itertools import groupby
from typing import Any, assert_never

from alaorden.attachments.cleanup_jobs import delete_attachments
from alaorden.attachments.models import Attachment
from alaorden.channels import updates
from alaorden.channels.connection import mark_channel_error
from alaorden.channels.models import Channel
from alaorden.clock import get_now
from alaorden.contacts.hooks import duplicate_found, opt_out_reported
from alaorden.contacts.identities import find_identity, resolve_identity, update_identity
from alaorden.conversations.delivery import publish_message_state
from alaorden.conversations.inbound import find_message, store_inbound_message
from alaorden.conversations.receipts import apply_statuses, apply_watermark
from alaorden.database import lock_row
from alaorden.text import remove_unstorable_characters


def clean_strings(value: Any) -> Any:
    """Return `value` with every nested string made storable in PostgreSQL."""
    match value:
        case Enum():
            return value
        case str():
            return remove_unstorable_characters(value)
        case dict():
            return {key: clean_strings(item) for key, item in value.items()}
        case list() | tuple():
            return type(value)(clean_strings(item) for item in value)
    if is_dataclass(value) and not isinstance(value, type):
        cleaned = {field.name: clean_strings(getattr(value, field.name)) for field in fields(value)}
        return replace(value, **cleaned)
    return value


def apply_message_change(
    channel: Channel, change: updates.ReactionUpdate | updates.EditUpdate | updates.DeletionUpdate
) -> None:
    message = find_message(channel, change.external_id)
    if message is None or lock_row(message).deleted_at is not None:
        return
    match change:
        case updates.ReactionUpdate():
            message.reaction = change.emoji
        case updates.EditUpdate() if not message.edited_at or change.edited_at >= message.edited_at:
            message.body, message.edited_at = change.body, change.edited_at
        case updates.DeletionUpdate():
            message.body, message.details, message.deleted_at = "", {}, get_now()
            delete_attachments(Attachment.message_id == message.id)
    publish_message_state(message)


def apply_identity_change(channel: Channel, change: updates.IdentityUpdate) -> None:
    previous_customer = updates.Customer(external_id=change.previous_external_id)
    identity = find_identity(channel.workspace_id, channel.kind, previous_customer)
    current = find_identity(channel.workspace_id, channel.kind, change.customer)
    if identity is None:
        return
    if current is None or current is identity:
        identity.external_id = change.customer.external_id
        update_identity(identity, change.customer)
    elif current.contact_id != identity.contact_id:
        duplicate_found.emit(current.contact, identity.contact)


def apply_update(channel: Channel, update: updates.ChannelUpdate) -> None:
    match update:
        case updates.InboundMessage():
            store_inbound_message(channel, update)
        case updates.StatusUpdate():
            apply_statuses(channel, [update])
        case updates.WatermarkUpdate():
            apply_watermark(channel, update)
        case updates.ReactionUpdate() | updates.EditUpdate() | updates.DeletionUpdate():
            apply_message_change(channel, update)
        case updates.IdentityUpdate():
            apply_identity_change(channel, update)
        case updates.OptOutUpdate():
            contact = resolve_identity(channel.workspace_id, channel.kind, update.customer).contact
            opt_out_reported.emit(contact, update.opt_out)
        case updates.ChannelErrorUpdate():
            mark_channel_error(channel, update.code)
        case _:
            assert_never(update)


def apply_channel_updates(
    channel: Channel, channel_updates: Iterable[updates.ChannelUpdate]
) -> None:
    """Apply the updates in the current transaction. Applying one twice changes nothing."""
    for update_type, run in groupby(map(clean_strings, channel_updates), key=type):
        if update_type is updates.StatusUpdate:
            apply_statuses(channel, list(run))
        else:
            for update in run:
                apply_update(channel, update)
