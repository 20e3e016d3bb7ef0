"""Sends a template into a chat on a member's behalf."""

from collections.abc import Mapping
from uuid import UUID

from alaorden.accounts.models import Member
from alaorden.api.errors import FieldError
from alaorden.attachments.access import get_visible_attachment
from alaorden.attachments.models import Attachment
from alaorden.channels.types import ChannelKind
from alaorden.conversations.models import Author, Message
from alaorden.conversations.outbound import Draft, create_outbound_message
from alaorden.conversations.visibility import get_visible_conversation
from alaorden.database import db
from alaorden.message_templates.models import MessageTemplate
from alaorden.message_templates.rendering import check_header_file, render_template


def choose_header_file(
    member: Member, template: MessageTemplate, attachment_id: UUID | None
) -> Attachment | None:
    if attachment_id:
        return get_visible_attachment(member, attachment_id)
    if template.header_attachment_id and template.header_media_kind:
        return db.session.get(Attachment, template.header_attachment_id)
    return None


def send_template(
    member: Member,
    template: MessageTemplate,
    *,
    conversation_id: UUID,
    client_id: str,
    values: Mapping[str, str],
    attachment_id: UUID | None = None,
) -> Message:
    conversation = get_visible_conversation(member, conversation_id)
    if conversation.channel.kind is not ChannelKind.WHATSAPP:
        raise FieldError("conversationId", "invalid", "Only WhatsApp chats accept templates")
    rendered = render_template(template, values)
    header_file = choose_header_file(member, template, attachment_id)
    check_header_file(template, header_file)
    draft = Draft(
        author=Author.AGENT,
        author_id=member.id,
        client_id=client_id,
        body=rendered.body,
        details=rendered.details,
        attachments=[header_file] if header_file else [],
    )
    return create_outbound_message(conversation, draft)
