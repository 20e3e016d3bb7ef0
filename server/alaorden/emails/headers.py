"""The sender and threading headers of outbound emails."""

from alaorden.channels.email.addresses import build_message_id
from alaorden.channels.email.parsing import trim_references
from alaorden.channels.models import Channel
from alaorden.channels.updates import EmailDetails
from alaorden.conversations.models import Message


def build_email_details(
    channel: Channel, subject: str, parent: Message | None = None
) -> EmailDetails:
    """Return the headers of a new email or, with `parent`, of a reply to it."""
    return EmailDetails(
        subject=subject,
        from_address=channel.settings.get("address", ""),
        from_name=channel.settings.get("sender_name"),
        reply_to_address=None,
        references=_list_references(parent) if parent else [],
    )


def _list_references(parent: Message) -> list[str]:
    details = parent.details["email"]
    parent_id = parent.external_id or build_message_id(parent.id, details["from_address"])
    return trim_references([*details["references"], parent_id])
