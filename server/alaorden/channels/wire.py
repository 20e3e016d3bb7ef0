"""Building blocks for reading provider JSON, any part of which may be absent or malformed."""

import hashlib
import json
from datetime import UTC, datetime
from typing import Annotated, Any, TypeVar

from pydantic import (
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)

from alaorden.text import remove_unstorable_characters

JsonObject = dict[str, Any]

MAX_TIMESTAMP_SECONDS = 4_000_000_000


def clean_text(value: object) -> object:
    return remove_unstorable_characters(value) if isinstance(value, str) else value


def replace_invalid_with_none(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    try:
        return validate(value)
    except ValidationError:
        return None


Value = TypeVar("Value")

Text = Annotated[str, BeforeValidator(clean_text)]
Identifier = Annotated[str, Field(pattern=r"^[!-~]{1,512}$")]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
# An optional field that becomes None when it is invalid, instead of invalidating its object.
Lenient = Annotated[Value | None, WrapValidator(replace_invalid_with_none)]


class WireModel(BaseModel):
    model_config = ConfigDict(frozen=True, coerce_numbers_to_str=True, allow_inf_nan=False)


Model = TypeVar("Model", bound=WireModel)


def parse_json_object(content: bytes) -> JsonObject | None:
    try:
        value = json.loads(content)
    except (ValueError, RecursionError):
        return None
    return value if isinstance(value, dict) else None


def parse_model(model: type[Model], value: object) -> Model | None:
    """Return `value` as an instance of `model`, or None if it is invalid."""
    try:
        return model.model_validate(value)
    except ValidationError:
        return None


def get_object(parent: JsonObject, key: str) -> JsonObject:
    value = parent.get(key)
    return value if isinstance(value, dict) else {}


def get_objects(parent: JsonObject, key: str) -> list[JsonObject]:
    values = parent.get(key)
    return [item for item in values if isinstance(item, dict)] if isinstance(values, list) else []


def parse_timestamp(seconds: float | None, default: datetime) -> datetime:
    if seconds is None or not 0 < seconds < MAX_TIMESTAMP_SECONDS:
        return default
    return datetime.fromtimestamp(seconds, UTC)


def derive_external_id(item: JsonObject) -> str:
    """Return an ID for an item without one, which is equal for each redelivery of the item."""
    return "sha256:" + hashlib.sha256(json.dumps(item, sort_keys=True).encode()).hexdigest()
