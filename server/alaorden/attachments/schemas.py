from flask_smorest.fields import Upload
from marshmallow import fields

from alaorden.api.schemas import ApiSchema, Choice, ResponseSchema, Text
from alaorden.attachments.models import AttachmentState
from alaorden.channels.types import MediaKind


class AttachmentSchema(ResponseSchema):
    id = fields.UUID()
    kind = Choice(MediaKind)
    state = Choice(AttachmentState)
    file_name = fields.String()
    mime_type = fields.String()
    size_bytes = fields.Integer()
    has_preview = fields.Boolean()
    content_id = fields.String(allow_none=True)
    duration_sec = fields.Integer(allow_none=True)
    waveform = fields.List(fields.Integer(), allow_none=True)
    width = fields.Integer(allow_none=True)
    height = fields.Integer(allow_none=True)
    transcript = fields.String(allow_none=True)


class UploadFileSchema(ApiSchema):
    file = Upload(required=True)


class UploadQuerySchema(ApiSchema):
    """`fileName` overrides the multipart name, which some phones strip of its accents."""

    file_name = Text(1000, load_default=None, allow_none=False)
    is_voice_note = fields.Boolean(load_default=False)
