from typing import Any

from marshmallow import fields, post_load, validate

from alaorden.api.schemas import ApiSchema, Choice, ResponseSchema, Text
from alaorden.channels.email.adapter import EmailAdapter
from alaorden.channels.email.schemas import SmtpAddress
from alaorden.channels.email.subjects import MAX_SUBJECT_LENGTH
from alaorden.conversations.message_schemas import MAX_CLIENT_ID_LENGTH
from alaorden.emails.composing import ComposeMode, EmailInput

MAX_RECIPIENT_COUNT = 50


class EmailInputSchema(ApiSchema):
    """`attachmentIds` takes uploads, and the attachments of other messages to forward them."""

    client_id = Text(MAX_CLIENT_ID_LENGTH, required=True)
    mode = Choice(ComposeMode, required=True)
    parent_message_id = fields.UUID()
    to = fields.List(SmtpAddress(), required=True, validate=validate.Length(1, MAX_RECIPIENT_COUNT))
    cc = fields.List(SmtpAddress(), validate=validate.Length(max=MAX_RECIPIENT_COUNT))
    subject = Text(MAX_SUBJECT_LENGTH, allow_empty=True)
    body = Text(EmailAdapter.rules.max_text_length, allow_empty=True)
    attachment_ids = fields.List(
        fields.UUID(), validate=validate.Length(max=EmailAdapter.rules.max_attachments)
    )

    @post_load
    def create_input(self, data: dict[str, Any], **kwargs: Any) -> EmailInput:
        return EmailInput(**data)


class EmailContentQuerySchema(ApiSchema):
    remote_images = fields.Boolean(load_default=False)


class EmailContentSchema(ResponseSchema):
    """Without `html`, the message's `body` is the whole content."""

    html = fields.String(allow_none=True)
    quoted_html = fields.String(allow_none=True)
    quoted_text = fields.String(allow_none=True)
    has_own_colors = fields.Boolean()
    has_remote_images = fields.Boolean()
