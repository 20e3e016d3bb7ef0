"""The Graph API's template endpoints, and the translation of their format into columns."""

from collections.abc import Iterator
from typing import IO, Any

from pydantic import Field

from alaorden.channels.adapter import ChannelAccount
from alaorden.channels.meta.graph import GraphObject
from alaorden.channels.whatsapp.adapter import create_client
from alaorden.channels.wire import Identifier, JsonObject, Lenient, Text, WireModel
from alaorden.config import get_config
from alaorden.message_templates.models import HeaderMediaKind, TemplateCategory, TemplateStatus
from alaorden.message_templates.variables import VARIABLE

TEMPLATE_FIELDS = "id,name,language,category,status,rejected_reason,components"
STATUSES = {
    "APPROVED": TemplateStatus.APPROVED,
    "PENDING": TemplateStatus.PENDING,
    "IN_APPEAL": TemplateStatus.PENDING,
    "REJECTED": TemplateStatus.REJECTED,
    "PAUSED": TemplateStatus.PAUSED,
}
DELETED_STATUSES = ("DELETED", "PENDING_DELETION")
HEADER_MEDIA_KINDS = {kind.upper(): kind for kind in HeaderMediaKind}


class NamedExample(WireModel):
    param_name: Text
    example: Text


class Examples(WireModel):
    body_text_named_params: list[NamedExample] = Field(default_factory=list)
    body_text: list[list[Text]] = Field(default_factory=list)


class Button(WireModel):
    type: Text
    text: Text = ""
    url: Text = ""


class Component(WireModel):
    type: Text = ""
    format: Text = "TEXT"
    text: Text = ""
    example: Lenient[Examples] = None
    buttons: list[Button] = Field(default_factory=list)


class Review(GraphObject):
    category: Text
    status: Text


class Template(Review):
    name: Text
    language: Text
    rejected_reason: Text = "NONE"
    components: list[Component] = Field(default_factory=list)


class Cursors(WireModel):
    after: Text = ""


class Paging(WireModel):
    cursors: Cursors = Cursors()
    next: Text = ""


class TemplatePage(WireModel):
    data: list[Template]
    paging: Paging = Paging()


class UploadResult(WireModel):
    handle: Text = Field(alias="h")


class UploadSession(WireModel):
    id: Identifier


class TemplateClient:
    def __init__(self, account: ChannelAccount) -> None:
        self.client = create_client(get_config(), account.credentials["access_token"])
        self.path = f"/{account.settings['business_account_id']}/message_templates"

    def list_templates(self) -> Iterator[Template]:
        params = {"fields": TEMPLATE_FIELDS, "limit": "100"}
        while True:
            page = self.client.request("GET", self.path, TemplatePage, params=params)
            yield from (item for item in page.data if item.status not in DELETED_STATUSES)
            if not page.paging.next:
                return
            params["after"] = page.paging.cursors.after

    def create_template(self, definition: JsonObject) -> Template:
        review = self.client.request("POST", self.path, Review, json=definition)
        return Template.model_validate(definition | review.model_dump())

    def delete_template(self, name: str, external_id: str) -> None:
        """Delete one language of a template; `name` alone would delete them all."""
        params = {"name": name, "hsm_id": external_id}
        self.client.request("DELETE", self.path, WireModel, params=params)

    def upload_header_example(self, file_name: str, mime_type: str, file: IO[bytes]) -> str:
        """Return the handle by which a new template refers to the file."""
        content = file.read()
        app = self.client.request("GET", "/app", GraphObject)
        params = {"file_name": file_name, "file_length": len(content), "file_type": mime_type}
        session = self.client.request("POST", f"/{app.id}/uploads", UploadSession, params=params)
        headers = {"Authorization": f"OAuth {self.client.access_token}", "file_offset": "0"}
        return self.client.request(
            "POST", f"/{session.id}", UploadResult, headers=headers, content=content
        ).handle


def convert_template(template: Template) -> dict[str, Any]:
    """Return the columns of `MessageTemplate` that Meta determines."""
    components = {component.type.upper(): component for component in template.components}
    header, body, footer, buttons = (
        components.pop(name, Component()) for name in ("HEADER", "BODY", "FOOTER", "BUTTONS")
    )
    is_supported = (
        not components
        and template.category != "AUTHENTICATION"
        and header.format in ("TEXT", *HEADER_MEDIA_KINDS)
        and not VARIABLE.search(header.text)
        and all(map(is_static_button, buttons.buttons))
    )
    is_marketing = template.category == "MARKETING"
    return {
        "external_id": template.id,
        "name": template.name,
        "language": template.language,
        "category": TemplateCategory.MARKETING if is_marketing else TemplateCategory.UTILITY,
        "status": STATUSES.get(template.status, TemplateStatus.DISABLED),
        "rejection_reason": template.rejected_reason if template.status == "REJECTED" else None,
        "is_supported": is_supported,
        "header_text": header.text or None,
        "header_media_kind": HEADER_MEDIA_KINDS.get(header.format),
        "body": body.text,
        "footer": footer.text or None,
        "button_labels": [button.text for button in buttons.buttons],
        "examples": convert_examples(body.example or Examples()),
    }


def is_static_button(button: Button) -> bool:
    return button.type in ("QUICK_REPLY", "PHONE_NUMBER", "URL") and not VARIABLE.search(button.url)


def convert_examples(examples: Examples) -> dict[str, str]:
    if examples.body_text:
        return {str(position): text for position, text in enumerate(examples.body_text[0], 1)}
    return {item.param_name: item.example for item in examples.body_text_named_params}
