from marshmallow import fields, validate

from alaorden.api.paging import PageQuerySchema, PageSchema
from alaorden.api.schemas import ApiSchema, Choice, ResponseSchema, Text
from alaorden.attachments.schemas import AttachmentSchema
from alaorden.calls.models import CallOutcome, Speaker

MAX_GREETING_LENGTH = 240
MAX_PHONE_LENGTH = 40
MAX_VOICE_LENGTH = 100


class CallSchema(ResponseSchema):
    """`contactId` and `fromNumber` are null for a hidden number. `contactName` can be empty."""

    id = fields.UUID()
    contact_id = fields.UUID(allow_none=True)
    contact_name = fields.String()
    from_number = fields.String(allow_none=True)
    started_at = fields.AwareDateTime(attribute="created_at")
    duration_sec = fields.Integer()
    outcome = Choice(CallOutcome)
    needs_person = fields.Boolean()
    is_in_progress = fields.Boolean()


class TranscriptLineSchema(ResponseSchema):
    speaker = fields.String(validate=validate.OneOf([speaker.value for speaker in Speaker]))
    text = fields.String()
    offset_sec = fields.Integer()


class CallDetailSchema(CallSchema):
    transcript = fields.List(fields.Nested(TranscriptLineSchema))


class CallPageSchema(PageSchema):
    items = fields.List(fields.Nested(CallSchema))


class CallQuerySchema(PageQuerySchema):
    outcome = Choice(CallOutcome)


class VoiceSchema(ResponseSchema):
    id = fields.String()
    is_built_in = fields.Boolean()


class CallSettingsSchema(ResponseSchema):
    """Without `understandsSpeech`, calls use the keypad menu. An empty greeting is the default."""

    is_available = fields.Boolean()
    understands_speech = fields.Boolean()
    voices = fields.List(fields.Nested(VoiceSchema))
    voice = fields.String()
    phone_number = fields.String(allow_none=True)
    transfer_number = fields.String(allow_none=True)
    greeting = fields.String()
    greeting_attachment = fields.Nested(AttachmentSchema, allow_none=True)


class CallSettingsUpdateSchema(ApiSchema):
    """An empty `phoneNumber` disconnects the channel, and an empty `transferNumber` removes it."""

    voice = Text(MAX_VOICE_LENGTH)
    phone_number = Text(MAX_PHONE_LENGTH, allow_empty=True)
    transfer_number = Text(MAX_PHONE_LENGTH, allow_empty=True)
    greeting = Text(MAX_GREETING_LENGTH, allow_empty=True)
    greeting_attachment_id = fields.UUID(allow_none=True)


class VoiceSampleQuerySchema(ApiSchema):
    voice = Text(MAX_VOICE_LENGTH, required=True)
    greeting = Text(MAX_GREETING_LENGTH, allow_empty=True, load_default="")
