"""Checks a campaign's content and renders it for one contact."""

from dataclasses import dataclass, replace

from alaorden.accounts.models import Workspace
from alaorden.api.errors import FieldError
from alaorden.campaigns.models import Campaign
from alaorden.campaigns.placeholders import (
    find_unknown_placeholders,
    render_parameter,
    render_placeholders,
    uses_placeholder,
)
from alaorden.channels.registry import get_rules
from alaorden.channels.types import ChannelKind
from alaorden.contacts.limits import MAX_NAME_LENGTH
from alaorden.conversations.models import Author
from alaorden.conversations.outbound import Draft, check_limits
from alaorden.database import db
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


@dataclass(frozen=True)
class CampaignContent:
    """A campaign with the rows that its text needs, loaded once for many recipients."""

    campaign: Campaign
    business_name: str
    approved_template: MessageTemplate | None

    def get_values(self, contact_name: str) -> dict[str, str]:
        return {"name": contact_name, "business": self.business_name}


def load_content(campaign: Campaign) -> CampaignContent:
    workspace = db.session.get_one(Workspace, campaign.workspace_id)
    needs_template = get_rules(campaign.channel.kind).supports_templates
    template = get_approved_template(campaign) if needs_template else None
    return CampaignContent(campaign, workspace.name, template)


def build_drafts(content: CampaignContent, contact_name: str) -> list[Draft]:
    """Return the message, preceded by the file where the channel cannot caption it.

    Raise 422 if it exceeds the channel's limits.
    """
    campaign, values = content.campaign, content.get_values(contact_name)
    rules = get_rules(campaign.channel.kind)
    files = [campaign.attachment] if campaign.attachment else []
    draft = Draft(author=Author.CAMPAIGN, attachments=files)
    if content.approved_template:
        parameters = {
            variable: render_parameter(text, values, campaign.fallback_name)
            for variable, text in campaign.template_values.items()
        }
        rendered = render_template(content.approved_template, parameters)
        drafts = [replace(draft, body=rendered.body, details=rendered.details)]
    else:
        body = render_placeholders(campaign.template, values).strip()
        if files and len(body) > rules.max_caption_length:
            drafts = [draft, Draft(author=Author.CAMPAIGN, body=body)]
        else:
            drafts = [replace(draft, body=body)]
    for draft in drafts:
        check_limits(draft, rules)
    return drafts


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
    if campaign.channel.kind is ChannelKind.EMAIL:
        check_placeholders("subject", campaign.subject)
    try:
        if get_rules(campaign.channel.kind).supports_templates:
            check_approved_template(campaign)
        else:
            check_placeholders("template", campaign.template)
        build_drafts(load_content(campaign), "x" * MAX_NAME_LENGTH)
    except FieldError as error:
        error.field_errors = {
            CAMPAIGN_FIELD_NAMES.get(name, name): code for name, code in error.field_errors.items()
        }
        raise
