"""Finds templates and fills them in, for chats, reminders and campaigns."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from alaorden.api.errors import FieldError
from alaorden.attachments.models import Attachment
from alaorden.attachments.outbound import choose_media_kind
from alaorden.channels.updates import MessageDetails, TemplateUse
from alaorden.channels.whatsapp.adapter import WhatsAppAdapter
from alaorden.database import db
from alaorden.message_templates.models import HeaderMediaKind, MessageTemplate
from alaorden.message_templates.variables import VARIABLE, normalize_value

DEFAULT_LANGUAGE = "es_CO"


@dataclass(frozen=True)
class RenderedTemplate:
    """The `body` and `details` of an outbound draft."""

    body: str
    details: MessageDetails


def fetch_templates(workspace_id: UUID) -> Sequence[MessageTemplate]:
    return db.session.scalars(
        select(MessageTemplate)
        .filter_by(workspace_id=workspace_id)
        .order_by(MessageTemplate.name, MessageTemplate.language)
    ).all()


def find_approved_template(workspace_id: UUID, name: str) -> MessageTemplate | None:
    """Return a sendable template of that name, preferring Colombian and then any Spanish."""
    templates = db.session.scalars(
        select(MessageTemplate)
        .filter_by(workspace_id=workspace_id, name=name)
        .order_by(
            MessageTemplate.language != DEFAULT_LANGUAGE, ~MessageTemplate.language.startswith("es")
        )
    )
    return next((template for template in templates.all() if template.can_send), None)


def render_template(template: MessageTemplate, values: Mapping[str, str]) -> RenderedTemplate:
    """Raise 422 if the template cannot be sent or a variable is empty. Extra values are ignored."""
    if not template.can_send:
        raise FieldError(
            "templateId", "template_not_approved", f"Template {template.name} cannot be sent"
        )
    used_values = {name: normalize_value(values.get(name, "")) for name in template.variables}
    for name, value in used_values.items():
        if not value:
            raise FieldError(f"values.{name}", "required", f"Template variable {name} is empty")
    body = VARIABLE.sub(lambda match: used_values[match[1]], template.body)
    parts = filter(None, (template.header_text, body, template.footer))
    use = TemplateUse(name=template.name, language=template.language, values=used_values)
    return RenderedTemplate("\n\n".join(parts), {"template": use})


def find_header_media_kind(attachment: Attachment) -> HeaderMediaKind | None:
    """Return the header that would carry the file. Raise 422 if WhatsApp refuses the file."""
    media_kind = choose_media_kind(attachment, WhatsAppAdapter.rules)
    return next((kind for kind in HeaderMediaKind if kind.value == media_kind.value), None)


def check_header_file(template: MessageTemplate, attachment: Attachment | None) -> None:
    """Raise 422 unless there is a file exactly when the template has a header of its kind."""
    expected_kind = template.header_media_kind
    if attachment is None and expected_kind is None:
        return
    if (
        attachment is None
        or not expected_kind
        or find_header_media_kind(attachment) != expected_kind
    ):
        raise FieldError(
            "attachmentId", "header_mismatch", f"The template's media header is {expected_kind}"
        )
