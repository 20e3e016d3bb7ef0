from typing import Any

from marshmallow import fields, validate

from alaorden.api.paging import PageQuerySchema, PageSchema
from alaorden.api.schemas import ApiSchema, Choice, ResponseSchema, Text
from alaorden.contacts.label_schemas import ContactLabelSchema
from alaorden.pipeline.deals import MAX_AMOUNT_COP, MAX_TITLE_LENGTH
from alaorden.pipeline.models import StageKind
from alaorden.pipeline.stages import MAX_STAGE_COUNT

MAX_STAGE_NAME_LENGTH = 40
MAX_NOTES_LENGTH = 2000


def build_probability_field(**options: Any) -> fields.Integer:
    return fields.Integer(strict=True, validate=validate.Range(0, 100), **options)


def build_amount_field(**options: Any) -> fields.Integer:
    return fields.Integer(
        data_key="amountCOP", strict=True, validate=validate.Range(0, MAX_AMOUNT_COP), **options
    )


class StageSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    order = fields.Integer()
    probability = fields.Integer()
    kind = Choice(StageKind)


class StagePageSchema(PageSchema):
    items = fields.List(fields.Nested(StageSchema))


class StageCreateSchema(ApiSchema):
    name = Text(MAX_STAGE_NAME_LENGTH, required=True)
    probability = build_probability_field(required=True)
    kind = Choice(StageKind)


class StageUpdateSchema(ApiSchema):
    name = Text(MAX_STAGE_NAME_LENGTH)
    probability = build_probability_field()


class StageOrderSchema(ApiSchema):
    stage_ids = fields.List(
        fields.UUID(), required=True, validate=validate.Length(max=MAX_STAGE_COUNT)
    )


class StageDeleteQuerySchema(ApiSchema):
    move_deals_to = fields.UUID()


class DealSchema(ResponseSchema):
    id = fields.UUID()
    contact_id = fields.UUID()
    contact = fields.Nested(ContactLabelSchema)
    title = fields.String()
    amount_cop = fields.Integer(data_key="amountCOP")
    stage_id = fields.UUID()
    expected_close = fields.Date(allow_none=True)
    owner_id = fields.UUID()
    notes = fields.String()
    stage_entered_at = fields.AwareDateTime()
    created_at = fields.AwareDateTime()


class StageChangeSchema(ResponseSchema):
    id = fields.Integer()
    stage_name = fields.String()
    stage_kind = Choice(StageKind)
    member_id = fields.UUID(allow_none=True)
    created_at = fields.AwareDateTime()


class DealDetailSchema(DealSchema):
    history = fields.List(fields.Nested(StageChangeSchema))


class DealPageSchema(PageSchema):
    items = fields.List(fields.Nested(DealSchema))


class DealUpdateSchema(ApiSchema):
    contact_id = fields.UUID()
    title = Text(MAX_TITLE_LENGTH)
    amount_cop = build_amount_field()
    stage_id = fields.UUID()
    expected_close = fields.Date(allow_none=True)
    owner_id = fields.UUID()
    notes = Text(MAX_NOTES_LENGTH, allow_empty=True)


class DealCreateSchema(DealUpdateSchema):
    contact_id = fields.UUID(required=True)
    title = Text(MAX_TITLE_LENGTH, required=True)
    amount_cop = build_amount_field(required=True)


class DealFiltersSchema(ApiSchema):
    owner_id = fields.UUID()
    close_from = fields.Date()
    close_to = fields.Date()


class DealQuerySchema(DealFiltersSchema, PageQuerySchema):
    stage_id = fields.UUID()
    contact_id = fields.UUID()
    kind = Choice(StageKind)
    q = Text(MAX_TITLE_LENGTH, allow_empty=True)


class StageTotalSchema(ResponseSchema):
    stage_id = fields.UUID()
    deal_count = fields.Integer()
    total_cop = fields.Integer(data_key="totalCOP")


class TrendPointSchema(ResponseSchema):
    day = fields.Date()
    forecast_cop = fields.Integer(data_key="forecastCOP")


class ForecastSchema(ResponseSchema):
    forecast_cop = fields.Integer(data_key="forecastCOP")
    won_cop = fields.Integer(data_key="wonCOP")
    open_cop = fields.Integer(data_key="openCOP")
    stage_totals = fields.List(fields.Nested(StageTotalSchema))
    trend = fields.List(fields.Nested(TrendPointSchema))
