"""Checks a campaign's content and turns it into one contact's messages."""

from dataclasses import replace

from alaorden.accounts.models import Workspace
from alaorden.api.errors import FieldError
from alaorden.campaigns.models import Campaign
from alaorden.campaigns.placeholders import (
    find_unknown_placeholders,
    render_parameter,
    render_placeholders,
    uses_placeholder,
)
from alaorden.campaigns.unsubscribing import build_unsubscribe_footer, build_unsubscribe_url
from alaorden.channels.registry import get_rules
from alaorden.channels.types import ChannelKind
from alaorden.contacts.identities import resolve_contact_identity
from alaorden.contacts.limits import MAX_NAME_LENGTH
from alaorden.contacts.models import Contact, ContactIdentity
from alaorden.conversations.lifecycle import create_conversation, resolve_chat
from alaorden.conversations.models import Author, Message
from alaorden.conversations.outbound import Draft, check_limits, create_outbound_message
from alaorden.database import db
from alaorden.emails.headers import build_email_details
from alaorden.message_templates.models import MessageTemplate
from alaorden.message_templates.rendering import check_header_file, render_template
from alaorden.message_templates.variables import VARIABLE

# The names that `check_limits` gives the fields of a message.
CAMPAIGN_FIELD_NAMES = {"body": "template", "attachmentIds": "attachmentId"}


def get_approved_template(campaign: Campaign) -> MessageTemplate:
    template = campaign.template_id and db.session.get(MessageTemplate, campaign.template_id)
    if not template:
        raise FieldError("templateId", "required", "A WhatsApp campaign needs a templateId")
    return template


def get_placeholder_values(campaign: Campaign, contact_name: str) -> dict[str, str]:
    workspace = db.session.get_one(Workspace, campaign.workspace_id)
    return {"name": contact_name, "business": workspace.name}


def build_drafts(campaign: Campaign, contact_name: str) -> list[Draft]:
    """Return the message, preceded by the file where the channel cannot caption it."""
    values = get_placeholder_values(campaign, contact_name)
    rules = get_rules(campaign.channel.kind)
    files = [campaign.attachment] if campaign.attachment else []
    draft = Draft(author=Author.CAMPAIGN, attachments=files)
    if rules.supports_templates:
        parameters = {
            variable: render_parameter(text, values, campaign.fallback_name)
            for variable, text in campaign.template_values.items()
        }
        rendered = render_template(get_approved_template(campaign), parameters)
        return [replace(draft, body=rendered.body, details=rendered.details)]
    body = render_placeholders(campaign.template, values).strip()
    if files and len(body) > rules.max_caption_length:
        return [draft, Draft(author=Author.CAMPAIGN, body=body)]
    return [replace(draft, body=body)]


def copy_template_text(campaign: Campaign) -> None:
    """Keep a WhatsApp campaign's text in `template`, where it outlives the approved template."""
    if campaign.template_id and get_rules(campaign.channel.kind).supports_templates:
        template = get_approved_template(campaign)
        values = campaign.template_values
        body = VARIABLE.sub(lambda match: values.get(match[1]) or "…", template.body)
        campaign.template = "\n\n".join(filter(None, (template.header_text, body, template.footer)))


def check_placeholders(field_name: str, text: str) -> None:
    if not text:
        raise FieldError(field_name, "required", f"{field_name} is empty")
    if unknown_names := find_unknown_placeholders(text):
        message = f"{field_name} has the unknown placeholder {unknown_names[0]!r}"
        raise FieldError(field_name, "unknown_placeholder", message)


def check_approved_template(campaign: Campaign) -> None:
    template = get_approved_template(campaign)
    values = {name: campaign.template_values.get(name, "") for name in template.variables}
    for variable, text in values.items():
        check_placeholders(f"templateValues.{variable}", text)
    if not campaign.fallback_name and any(
        uses_placeholder(text, "name") for text in values.values()
    ):
        raise FieldError("fallbackName", "required", "WhatsApp refuses an empty {{name}}")
    check_header_file(template, campaign.attachment)


def check_content(campaign: Campaign) -> None:
    """Raise 422 unless the content can be sent to a contact with the longest possible name."""
    rules = get_rules(campaign.channel.kind)
    if campaign.channel.kind is ChannelKind.EMAIL:
        check_placeholders("subject", campaign.subject)
    try:
        if rules.supports_templates:
            check_approved_template(campaign)
        else:
            check_placeholders("template", campaign.template)
        for draft in build_drafts(campaign, "x" * MAX_NAME_LENGTH):
            check_limits(draft, rules)
    except FieldError as error:
        error.field_errors = {
            CAMPAIGN_FIELD_NAMES.get(name, name): code for name, code in error.field_errors.items()
        }
        raise


def queue_email(campaign: Campaign, identity: ContactIdentity, draft: Draft) -> Message:
    values = get_placeholder_values(campaign, identity.contact.name)
    subject = " ".join(render_placeholders(campaign.subject, values).split())
    details = build_email_details(campaign.channel, subject)
    if unsubscribe_url := build_unsubscribe_url(identity):
        details["unsubscribe_url"] = unsubscribe_url
    body = f"{draft.body}\n\n{build_unsubscribe_footer(values['business'], unsubscribe_url)}"
    conversation = create_conversation(campaign.channel, identity, subject)
    return create_outbound_message(
        conversation, replace(draft, body=body, details={"email": details})
    )


def queue_messages(campaign: Campaign, contact: Contact) -> list[Message]:
    """Queue the campaign for `contact`; the last message has the text. Raise 422 if it cannot."""
    identity = resolve_contact_identity(contact, campaign.channel.kind)
    if identity is None:
        raise FieldError("contactId", "unreachable", "The contact has no address on the channel")
    drafts = build_drafts(campaign, contact.name)
    if campaign.channel.kind is ChannelKind.EMAIL:
        return [queue_email(campaign, identity, draft) for draft in drafts]
    conversation = resolve_chat(campaign.channel, identity)
    return [create_outbound_message(conversation, draft) for draft in drafts]
