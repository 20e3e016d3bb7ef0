from marshmallow import fields, validate

from alaorden.api.paging import PageQuerySchema, PageSchema
from alaorden.api.schemas import ApiSchema, Choice, EmailAddress, Instant, ResponseSchema, Text
from alaorden.attachments.schemas import AttachmentSchema
from alaorden.campaigns.editing import MAX_CAMPAIGN_NAME_LENGTH
from alaorden.campaigns.metrics import Metric
from alaorden.campaigns.models import CampaignStatus, ExclusionReason, HoldReason, RecipientState
from alaorden.channels.types import ChannelKind, FailureReason
from alaorden.contacts.schemas import PhoneNumber, TagList

MAX_DAILY_LIMIT = 1_000_000


class CampaignUpdateSchema(ApiSchema):
    """`segmentTags` selects the contacts with any of the tags; empty, it selects all."""

    name = Text(MAX_CAMPAIGN_NAME_LENGTH)
    channel_id = fields.UUID()
    segment_tags = TagList()
    subject = Text(200, allow_empty=True)
    template = Text(10_000, allow_empty=True)
    template_id = fields.UUID(allow_none=True)
    template_values = fields.Dict(
        keys=Text(60), values=Text(500, allow_empty=True), validate=validate.Length(max=50)
    )
    fallback_name = Text(60, allow_empty=True)
    attachment_id = fields.UUID(allow_none=True)
    daily_limit = fields.Integer(
        strict=True, allow_none=True, validate=validate.Range(1, MAX_DAILY_LIMIT)
    )
    scheduled_at = fields.AwareDateTime(allow_none=True)


class CampaignCreateSchema(CampaignUpdateSchema):
    name = Text(MAX_CAMPAIGN_NAME_LENGTH, required=True)
    channel_id = fields.UUID(required=True)


class CampaignTrialRequestSchema(ApiSchema):
    """One of `contactId`, `phone` (WhatsApp) and `email` (email)."""

    contact_id = fields.UUID()
    phone = PhoneNumber()
    email = EmailAddress()


class CampaignTrialSchema(ResponseSchema):
    conversation_id = fields.UUID()
    failure_reason = Choice(FailureReason, allow_none=True)


class CampaignCountsSchema(ResponseSchema):
    """`sent` includes `delivered`. The recipients are `pending`, `sent` and `failed` together."""

    pending = fields.Integer()
    sent = fields.Integer()
    delivered = fields.Integer()
    replied = fields.Integer()
    failed = fields.Integer()
    excluded = fields.Integer()


class CampaignSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    channel_id = fields.UUID()
    channel_kind = Choice(ChannelKind, attribute="channel.kind")
    segment_tags = fields.List(fields.String())
    subject = fields.String()
    template = fields.String()
    template_id = fields.UUID(allow_none=True)
    template_values = fields.Dict(keys=fields.String(), values=fields.String())
    fallback_name = fields.String()
    attachment_id = fields.UUID(allow_none=True)
    attachment = fields.Nested(AttachmentSchema, allow_none=True)
    daily_limit = fields.Integer(allow_none=True)
    scheduled_at = fields.AwareDateTime(allow_none=True)
    status = Choice(CampaignStatus)
    hold_reason = Choice(HoldReason, allow_none=True)
    sends_at = fields.AwareDateTime(allow_none=True)
    started_at = fields.AwareDateTime(allow_none=True)
    finished_at = fields.AwareDateTime(allow_none=True)
    counts = fields.Nested(CampaignCountsSchema)


class CampaignPageSchema(PageSchema):
    items = fields.List(fields.Nested(CampaignSchema))


class AudienceQuerySchema(ApiSchema):
    channel_id = fields.UUID(required=True)
    segment_tags = TagList(load_default=list)
    scheduled_at = Instant(load_default=None, allow_none=False)


class CampaignExclusionSchema(ResponseSchema):
    reason = Choice(ExclusionReason)
    contact_count = fields.Integer()


class CampaignAudienceSchema(ResponseSchema):
    """`sendsAt` is when sending would start under Ley 2300; `isDelayed` if later than asked."""

    recipient_count = fields.Integer()
    exclusions = fields.List(fields.Nested(CampaignExclusionSchema))
    sends_at = fields.AwareDateTime()
    is_delayed = fields.Boolean()
    default_daily_limit = fields.Integer(allow_none=True)


class RecipientQuerySchema(PageQuerySchema):
    metric = Choice(Metric, required=True)


class CampaignRecipientSchema(ResponseSchema):
    """The contact's fields are null once the contact is erased."""

    id = fields.UUID()
    contact_id = fields.UUID(allow_none=True)
    conversation_id = fields.UUID(allow_none=True)
    name = fields.String(allow_none=True)
    phone = fields.String(allow_none=True)
    email = fields.String(allow_none=True)
    state = Choice(RecipientState)
    failure_reason = Choice(FailureReason, allow_none=True)
    exclusion_reason = Choice(ExclusionReason, allow_none=True)
    queued_at = fields.AwareDateTime(allow_none=True)
    replied_at = fields.AwareDateTime(allow_none=True)


class CampaignRecipientPageSchema(PageSchema):
    items = fields.List(fields.Nested(CampaignRecipientSchema))


class CampaignSaleSchema(ResponseSchema):
    id = fields.UUID()
    title = fields.String()
    amount_cop = fields.Integer(data_key="amountCOP")
    contact_name = fields.String()


class CampaignSalePageSchema(PageSchema):
    """`dealCount` and `amountCOP` cover every page."""

    items = fields.List(fields.Nested(CampaignSaleSchema))
    deal_count = fields.Integer()
    amount_cop = fields.Integer(data_key="amountCOP")
