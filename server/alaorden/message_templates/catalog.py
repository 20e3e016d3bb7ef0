"""Changes the templates at Meta and keeps the local copy equal. Raises `ProviderError`."""

from collections.abc import Mapping
from dataclasses import dataclass, field

from alaorden.api.errors import FieldError
from alaorden.attachments.cleanup_jobs import delete_attachments
from alaorden.attachments.files import open_stored_file
from alaorden.attachments.intake import claim_attachment
from alaorden.attachments.models import Attachment
from alaorden.channels.models import Channel
from alaorden.channels.wire import JsonObject
from alaorden.database import apply_changes, db, insert_row, lock_key
from alaorden.message_templates.graph import TemplateClient, convert_template
from alaorden.message_templates.models import MessageTemplate, TemplateCategory
from alaorden.message_templates.rendering import (
    DEFAULT_LANGUAGE,
    fetch_templates,
    find_header_media_kind,
)
from alaorden.message_templates.variables import find_body_error, list_variables, normalize_value
from alaorden.realtime.events import publish_change


@dataclass(frozen=True, kw_only=True)
class TemplateDraft:
    name: str
    category: TemplateCategory
    body: str
    examples: Mapping[str, str] = field(default_factory=dict)
    footer: str = ""
    header_attachment: Attachment | None = None


def start_catalog_change(channel: Channel) -> TemplateClient:
    """Serialise changes, so that a sync does not delete a template created after its listing."""
    lock_key(f"templates:{channel.workspace_id}")
    publish_change(channel.workspace_id, "templates")
    return TemplateClient(channel.to_account())


def sync_templates(channel: Channel) -> None:
    client = start_catalog_change(channel)
    local_templates = {(t.name, t.language): t for t in fetch_templates(channel.workspace_id)}
    remote_templates = {(t.name, t.language): t for t in client.list_templates()}
    for key, remote_template in remote_templates.items():
        columns = convert_template(remote_template)
        if key in local_templates:
            apply_changes(local_templates.pop(key), columns)
        else:
            insert_row(MessageTemplate(workspace_id=channel.workspace_id, **columns))
    for template in local_templates.values():
        delete_local_template(template)


def create_template(channel: Channel, draft: TemplateDraft) -> MessageTemplate:
    """Submit `draft` for Meta's review."""
    components = [build_body_component(draft)]
    client = start_catalog_change(channel)
    if any(template.name == draft.name for template in fetch_templates(channel.workspace_id)):
        raise FieldError("name", "taken", f"A template named {draft.name} exists")
    if draft.header_attachment:
        components.insert(0, upload_header_component(client, draft.header_attachment))
    if draft.footer:
        components.append({"type": "FOOTER", "text": draft.footer})
    created = client.create_template(
        {
            "name": draft.name,
            "language": DEFAULT_LANGUAGE,
            "category": draft.category.upper(),
            "parameter_format": "NAMED",
            "components": components,
        }
    )
    template = MessageTemplate(workspace_id=channel.workspace_id, **convert_template(created))
    if draft.header_attachment:
        template.header_attachment_id = claim_attachment(draft.header_attachment).id
    return insert_row(template)


def build_body_component(draft: TemplateDraft) -> JsonObject:
    if error_code := find_body_error(draft.body):
        raise FieldError("body", error_code, "body has a malformed or misplaced variable")
    examples = []
    for name in list_variables(draft.body):
        example = normalize_value(draft.examples.get(name, ""))
        if not example:
            raise FieldError(f"examples.{name}", "required", f"Variable {name} has no example")
        examples.append({"param_name": name, "example": example})
    component: JsonObject = {"type": "BODY", "text": draft.body}
    return component | ({"example": {"body_text_named_params": examples}} if examples else {})


def upload_header_component(client: TemplateClient, attachment: Attachment) -> JsonObject:
    kind = find_header_media_kind(attachment)
    if kind is None:
        raise FieldError(
            "headerAttachmentId", "unsupported_file_type", "A header is an image, video or document"
        )
    with open_stored_file(attachment.storage_id) as file:
        handle = client.upload_header_example(attachment.file_name, attachment.mime_type, file)
    return {"type": "HEADER", "format": kind.upper(), "example": {"header_handle": [handle]}}


def delete_template(channel: Channel, template: MessageTemplate) -> None:
    start_catalog_change(channel).delete_template(template.name, template.external_id)
    delete_local_template(template)


def delete_local_template(template: MessageTemplate) -> None:
    db.session.delete(template)
    db.session.flush()
    if template.header_attachment_id:
        delete_attachments(Attachment.id == template.header_attachment_id)
