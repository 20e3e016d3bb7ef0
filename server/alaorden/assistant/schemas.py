from datetime import time
from typing import Any

from flask_smorest.fields import Upload
from marshmallow import ValidationError, fields, validate, validates_schema

from alaorden.api.paging import PageQuerySchema, PageSchema
from alaorden.api.schemas import ApiSchema, Choice, ResponseSchema, Text
from alaorden.assistant import limits
from alaorden.assistant.engine.pipeline import MAX_MESSAGE_LENGTH
from alaorden.assistant.engine.types import AddressForm, HandoffReason, SourceKind, ToneStyle
from alaorden.assistant.product_import import RowErrorCode
from alaorden.assistant.simulation import SkippedAction
from alaorden.company.schemas import ClockTime

MAX_DIALOGUE_TOKEN_LENGTH = 100_000
PRICE_RANGE = validate.Range(0, limits.MAX_PRICE_COP, error="out_of_range")


class AssistantSynonymSchema(ApiSchema):
    word = Text(limits.MAX_PHRASE_LENGTH, required=True)
    meaning = Text(limits.MAX_PHRASE_LENGTH, required=True)


class ActiveWindowSchema(ApiSchema):
    """Local times. When `end` is before `start`, the window ends on the next day."""

    start = ClockTime()
    end = ClockTime()

    @validates_schema
    def check_is_not_empty(self, data: dict[str, time], **kwargs: Any) -> None:
        if data["start"] == data["end"]:
            raise ValidationError("invalid", "end")


class AssistantConfigSchema(ResponseSchema):
    enabled = fields.Boolean()
    tone = Choice(ToneStyle)
    address_form = Choice(AddressForm)
    knowledge = fields.String()
    active_always = fields.Boolean()
    active_window = fields.Nested(ActiveWindowSchema, allow_none=True)
    handoff_keywords = fields.List(fields.String())
    synonyms = fields.List(fields.Nested(AssistantSynonymSchema))
    booking_enabled = fields.Boolean()
    appointment_duration_min = fields.Integer()


class AssistantConfigInputSchema(ApiSchema):
    """Unless `activeAlways`, a null `activeWindow` means: while every branch is closed."""

    enabled = fields.Boolean()
    tone = Choice(ToneStyle)
    address_form = Choice(AddressForm)
    knowledge = Text(limits.MAX_KNOWLEDGE_LENGTH, allow_empty=True)
    active_always = fields.Boolean()
    active_window = fields.Nested(ActiveWindowSchema, allow_none=True)
    handoff_keywords = fields.List(
        Text(limits.MAX_PHRASE_LENGTH),
        validate=validate.Length(max=limits.MAX_HANDOFF_KEYWORDS, error="too_many"),
    )
    synonyms = fields.List(
        fields.Nested(AssistantSynonymSchema),
        validate=validate.Length(max=limits.MAX_SYNONYMS, error="too_many"),
    )
    booking_enabled = fields.Boolean()
    appointment_duration_min = fields.Integer(
        strict=True, validate=validate.Range(5, 480, error="out_of_range")
    )


class AssistantCountsSchema(ResponseSchema):
    replies = fields.Integer()
    handoffs = fields.Integer()
    bookings = fields.Integer()
    orders = fields.Integer()


class AssistantDaySchema(AssistantCountsSchema):
    date = fields.Date()


class AssistantActivitySchema(AssistantCountsSchema):
    days = fields.List(fields.Nested(AssistantDaySchema))


class AssistantSummarySchema(ResponseSchema):
    last_week = fields.Nested(AssistantActivitySchema)
    faq_count = fields.Integer()
    product_count = fields.Integer()
    suggestion_count = fields.Integer()
    uses_language_model = fields.Boolean()


class TestChatInputSchema(ApiSchema):
    """`dialogueToken` comes from the previous reply; omit it to start again."""

    text = Text(MAX_MESSAGE_LENGTH, required=True)
    dialogue_token = Text(MAX_DIALOGUE_TOKEN_LENGTH, load_default=None)


class AnswerSourceSchema(ResponseSchema):
    kind = Choice(SourceKind)
    id = fields.String(allow_none=True)
    title = fields.String()


class TestChatReplySchema(ResponseSchema):
    """`skippedAction` is what a real chat would have done at this point."""

    text = fields.String()
    sources = fields.List(fields.Nested(AnswerSourceSchema))
    handoff_reason = Choice(HandoffReason, allow_none=True)
    skipped_action = Choice(SkippedAction, allow_none=True)
    dialogue_token = fields.String()


class FaqSchema(ResponseSchema):
    id = fields.UUID()
    question = fields.String()
    answer = fields.String()


class FaqPageSchema(PageSchema):
    items = fields.List(fields.Nested(FaqSchema))


class FaqInputSchema(ApiSchema):
    question = Text(limits.MAX_QUESTION_LENGTH, required=True)
    answer = Text(limits.MAX_ANSWER_LENGTH, required=True)


class FaqChangesSchema(ApiSchema):
    question = Text(limits.MAX_QUESTION_LENGTH)
    answer = Text(limits.MAX_ANSWER_LENGTH)


class SuggestedFaqSchema(FaqSchema):
    conversation_id = fields.UUID()
    answered_at = fields.AwareDateTime()


class SuggestedFaqPageSchema(PageSchema):
    items = fields.List(fields.Nested(SuggestedFaqSchema))


class ProductSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    price_cop = fields.Integer(data_key="priceCOP")
    description = fields.String()
    in_stock = fields.Boolean()


class ProductPageSchema(PageSchema):
    items = fields.List(fields.Nested(ProductSchema))


class ProductQuerySchema(PageQuerySchema):
    q = Text(limits.MAX_PRODUCT_NAME_LENGTH, allow_empty=True, load_default="")


class ProductChangesSchema(ApiSchema):
    name = Text(limits.MAX_PRODUCT_NAME_LENGTH)
    price_cop = fields.Integer(data_key="priceCOP", strict=True, validate=PRICE_RANGE)
    description = Text(limits.MAX_PRODUCT_DESCRIPTION_LENGTH, allow_empty=True)
    in_stock = fields.Boolean()


class ProductInputSchema(ProductChangesSchema):
    name = Text(limits.MAX_PRODUCT_NAME_LENGTH, required=True)
    price_cop = fields.Integer(
        data_key="priceCOP", strict=True, validate=PRICE_RANGE, required=True
    )


class ProductImportFileSchema(ApiSchema):
    file = Upload(required=True)


class ProductImportQuerySchema(ApiSchema):
    dry_run = fields.Boolean(load_default=False)


class ProductImportRowSchema(ResponseSchema):
    row_number = fields.Integer()
    name = fields.String()
    price_cop = fields.Integer(data_key="priceCOP")
    description = fields.String(allow_none=True)
    in_stock = fields.Boolean(allow_none=True)


class ProductImportErrorSchema(ResponseSchema):
    row_number = fields.Integer()
    name = fields.String()
    code = Choice(RowErrorCode)


class ProductImportReportSchema(ResponseSchema):
    """`errors` holds the first 100 of `errorCount`, and `preview` the first valid rows."""

    price_column = fields.String()
    created_count = fields.Integer()
    updated_count = fields.Integer()
    error_count = fields.Integer()
    errors = fields.List(fields.Nested(ProductImportErrorSchema))
    preview = fields.List(fields.Nested(ProductImportRowSchema))
