from typing import Any

from marshmallow import fields, validate

from alaorden.api.paging import PageSchema
from alaorden.api.schemas import ApiSchema, Choice, ResponseSchema, Text
from alaorden.bots.models import BotTrigger, StepType
from alaorden.channels.types import ChannelKind

MAX_NAME_LENGTH = 60
MAX_TEXT_LENGTH = 1000
MAX_KEY_LENGTH = 40
MAX_KEYWORD_COUNT = 20
MAX_STEP_COUNT = 20
BOT_CHANNEL_KINDS = [kind.value for kind in ChannelKind if kind is not ChannelKind.PHONE]


class Keywords(fields.List[str]):
    def __init__(self, **kwargs: Any) -> None:
        length = validate.Length(max=MAX_KEYWORD_COUNT, error="too_many")
        super().__init__(Text(MAX_NAME_LENGTH), validate=length, **kwargs)


class ChannelKinds(fields.List[str]):
    def __init__(self, **kwargs: Any) -> None:
        kind = fields.String(validate=validate.OneOf(BOT_CHANNEL_KINDS))
        super().__init__(kind, validate=validate.Length(1, len(BOT_CHANNEL_KINDS)), **kwargs)


class BotStepInputSchema(ApiSchema):
    """A message has `text` and `endsBot`, a question `text` and `answerName`, a condition
    `keywords` and `targetKey` (null ends the bot), and an assign step `assigneeId`."""

    key = Text(MAX_KEY_LENGTH, required=True)
    type = Choice(StepType, required=True)
    text = Text(MAX_TEXT_LENGTH, allow_empty=True, load_default="")
    ends_bot = fields.Boolean(load_default=False)
    answer_name = Text(MAX_KEY_LENGTH, allow_empty=True, load_default="")
    keywords = Keywords(load_default=list)
    target_key = Text(MAX_KEY_LENGTH, load_default=None)
    assignee_id = fields.UUID(load_default=None)


class Steps(fields.List[Any]):
    def __init__(self, **kwargs: Any) -> None:
        length = validate.Length(1, MAX_STEP_COUNT)
        super().__init__(fields.Nested(BotStepInputSchema), validate=length, **kwargs)


class BotChangesSchema(ApiSchema):
    name = Text(MAX_NAME_LENGTH)
    active = fields.Boolean()
    trigger = Choice(BotTrigger)
    keywords = Keywords()
    channel_kinds = ChannelKinds()
    steps = Steps()


class BotInputSchema(BotChangesSchema):
    name = Text(MAX_NAME_LENGTH, required=True)
    trigger = Choice(BotTrigger, required=True)
    keywords = Keywords(load_default=list)
    channel_kinds = ChannelKinds(required=True)
    steps = Steps(required=True)


class BotStepSchema(ResponseSchema):
    order = fields.Integer()
    key = fields.String()
    type = Choice(StepType)
    text = fields.String()
    ends_bot = fields.Boolean()
    answer_name = fields.String()
    keywords = fields.List(fields.String())
    target_key = fields.String(allow_none=True)
    assignee_id = fields.UUID(allow_none=True)
    is_valid = fields.Boolean()


class BotSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    active = fields.Boolean()
    trigger = Choice(BotTrigger)
    keywords = fields.List(fields.String())
    channel_kinds = ChannelKinds()
    steps = fields.List(fields.Nested(BotStepSchema))


class BotPageSchema(PageSchema):
    items = fields.List(fields.Nested(BotSchema))
