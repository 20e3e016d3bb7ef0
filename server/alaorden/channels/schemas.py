from typing import Any

from marshmallow import fields

from alaorden.api.paging import PageSchema
from alaorden.api.schemas import Choice, ResponseSchema
from alaorden.channels.registry import load_adapter_classes
from alaorden.channels.types import ChannelErrorCode, ChannelKind, ChannelStatus, MediaKind


class MediaRuleSchema(ResponseSchema):
    kind = Choice(MediaKind)
    max_bytes = fields.Integer()
    mime_types = fields.List(fields.String())


class ChannelRulesSchema(ResponseSchema):
    max_text_length = fields.Integer()
    counts_text_bytes = fields.Boolean()
    max_caption_length = fields.Integer()
    max_attachments = fields.Integer()
    media = fields.List(fields.Nested(MediaRuleSchema))
    supports_templates = fields.Boolean()
    reports_delivery = fields.Boolean()
    can_start_conversation = fields.Boolean()


def describe_rules(kind: ChannelKind) -> dict[str, Any] | None:
    adapter_class = load_adapter_classes().get(kind)
    if adapter_class is None:
        return None
    rules = adapter_class.rules
    media = [{"kind": media_kind, **vars(rule)} for media_kind, rule in rules.media.items()]
    return vars(rules) | {"media": media}


class ChannelSchema(ResponseSchema):
    id = fields.UUID()
    kind = Choice(ChannelKind)
    status = Choice(ChannelStatus)
    external_account_id = fields.String(allow_none=True)
    display_name = fields.String(allow_none=True)
    last_error = Choice(ChannelErrorCode, allow_none=True)
    rules = fields.Nested(ChannelRulesSchema, allow_none=True)

    def get_attribute(self, obj: Any, attr: str, default: Any) -> Any:
        if attr == "rules":
            return describe_rules(obj.kind)
        return super().get_attribute(obj, attr, default)


class ChannelPageSchema(PageSchema):
    items = fields.List(fields.Nested(ChannelSchema))
