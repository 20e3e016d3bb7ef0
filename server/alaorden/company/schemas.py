import re
from collections.abc import Mapping
from datetime import time
from typing import Any

from marshmallow import ValidationError, fields, validate
from stdnum.co import nit

from alaorden.accounts.schemas import MAX_NAME_LENGTH
from alaorden.api.paging import PageSchema
from alaorden.api.schemas import ApiSchema, EmailAddress, ResponseSchema, Text
from alaorden.company.branches import MAX_BRANCH_COUNT
from alaorden.contacts.schemas import PhoneNumber

PROFILE_STEP_COUNT = 4
MAX_INTERVALS_PER_WEEK = 28
MAX_ADDRESS_LENGTH = 200
MAX_DESCRIPTION_LENGTH = 300
MAX_CATALOG_SUMMARY_LENGTH = 2000
CLOCK_TIME_PATTERN = r"^([01][0-9]|2[0-3]):[0-5][0-9]$"


class Nit(Text):
    """A Colombian tax number. The hyphen is required, so the check digit is never guessed."""

    def _deserialize(
        self, value: Any, attr: str | None, data: Mapping[str, Any] | None, **kwargs: Any
    ) -> str:
        text = re.sub(r"[.\s]", "", super()._deserialize(value, attr, data, **kwargs))
        match = re.fullmatch(r"([0-9]{5,15})-([0-9])", text)
        if match is None or nit.calc_check_digit(match[1]) != match[2]:
            raise ValidationError("invalid_nit")
        return text


class ClockTime(fields.Field[time]):
    """A local time of day, written HH:mm."""

    def __init__(self) -> None:
        super().__init__(required=True, metadata={"type": "string", "pattern": CLOCK_TIME_PATTERN})

    def _serialize(self, value: time | None, attr: str | None, obj: Any, **kwargs: Any) -> Any:
        return None if value is None else value.isoformat("minutes")

    def _deserialize(
        self, value: Any, attr: str | None, data: Mapping[str, Any] | None, **kwargs: Any
    ) -> time:
        if not isinstance(value, str) or not re.fullmatch(CLOCK_TIME_PATTERN, value):
            raise ValidationError("invalid")
        return time.fromisoformat(value)


class WorkspaceUpdateSchema(ApiSchema):
    name = Text(MAX_NAME_LENGTH)
    profile_step = fields.Integer(strict=True, validate=validate.Range(0, PROFILE_STEP_COUNT))
    restrict_agents = fields.Boolean()


class CompanyProfileSchema(ResponseSchema):
    name = fields.String(attribute="workspace.name")
    description = fields.String()
    city = fields.String()
    catalog_summary = fields.String()
    nit = fields.String(allow_none=True)
    phone = fields.String(allow_none=True)
    email = fields.String(allow_none=True)
    website = fields.String(allow_none=True)


class CompanyProfileUpdateSchema(ApiSchema):
    name = Text(MAX_NAME_LENGTH)
    description = Text(MAX_DESCRIPTION_LENGTH, allow_empty=True)
    city = Text(MAX_NAME_LENGTH, allow_empty=True)
    catalog_summary = Text(MAX_CATALOG_SUMMARY_LENGTH, allow_empty=True)
    nit = Nit(30, allow_none=True)
    phone = PhoneNumber(allow_none=True)
    email = EmailAddress(allow_none=True)
    website = Text(MAX_ADDRESS_LENGTH, allow_none=True)


class OpeningHoursSchema(ApiSchema):
    """`weekday` 0 is Sunday. When `closes` <= `opens`, the interval ends on the next day."""

    weekday = fields.Integer(required=True, strict=True, validate=validate.Range(0, 6))
    opens = ClockTime()
    closes = ClockTime()


class BranchSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    address = fields.String()
    phone = fields.String(allow_none=True)
    order = fields.Integer()
    closed_on_holidays = fields.Boolean()
    hours = fields.List(fields.Nested(OpeningHoursSchema))


class BranchPageSchema(PageSchema):
    items = fields.List(fields.Nested(BranchSchema))


class BranchUpdateSchema(ApiSchema):
    name = Text(MAX_NAME_LENGTH)
    address = Text(MAX_ADDRESS_LENGTH, allow_empty=True)
    phone = PhoneNumber(allow_none=True)
    closed_on_holidays = fields.Boolean()
    hours = fields.List(
        fields.Nested(OpeningHoursSchema), validate=validate.Length(max=MAX_INTERVALS_PER_WEEK)
    )


class BranchCreateSchema(BranchUpdateSchema):
    name = Text(MAX_NAME_LENGTH, required=True)


class BranchOrderSchema(ApiSchema):
    branch_ids = fields.List(
        fields.UUID(), required=True, validate=validate.Length(max=MAX_BRANCH_COUNT)
    )
