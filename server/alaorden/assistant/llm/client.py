"""One call to `/chat/completions` with structured output."""

from collections.abc import Sequence
from typing import Literal, TypeVar

import httpx
from pydantic import BaseModel, Field, ValidationError

from alaorden.config import get_config

MAX_OUTPUT_TOKENS = 400

OutputT = TypeVar("OutputT", bound=BaseModel)


class ChatTurn(BaseModel):
    role: Literal["system", "user", "assistant"]
    content: str


class _Choice(BaseModel):
    message: ChatTurn


class _Completion(BaseModel):
    choices: list[_Choice] = Field(min_length=1)


class LanguageModelError(Exception):
    """The server timed out, failed, or returned output that does not fit the schema."""


def request_completion(turns: Sequence[ChatTurn], output_type: type[OutputT]) -> OutputT:
    config = get_config()
    schema = {"name": "reply", "strict": True, "schema": output_type.model_json_schema()}
    try:
        response = httpx.post(
            f"{str(config.llm_base_url).rstrip('/')}/chat/completions",
            headers={"Authorization": f"Bearer {config.llm_api_key}"} if config.llm_api_key else {},
            json={
                "model": config.llm_model,
                "messages": [turn.model_dump() for turn in turns],
                "temperature": 0,
                "max_tokens": MAX_OUTPUT_TOKENS,
                "response_format": {"type": "json_schema", "json_schema": schema},
            },
            timeout=config.llm_timeout_seconds,
        )
        completion = _Completion.model_validate_json(response.raise_for_status().content)
        return output_type.model_validate_json(completion.choices[0].message.content)
    except (httpx.HTTPError, ValidationError) as error:
        # A validation error quotes the output, which can contain the customer's text.
        raise LanguageModelError(f"Completion failed with {type(error).__name__}") from error
