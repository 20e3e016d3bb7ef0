from typing import Any

from alaorden.accounts.access import get_current_member, require_member, require_owner
from alaorden.api.blueprint import Blueprint
from alaorden.assistant.activity import summarize_activity
from alaorden.assistant.configuration import get_assistant_config, update_assistant_config
from alaorden.assistant.faqs import count_faqs
from alaorden.assistant.models import AssistantConfig
from alaorden.assistant.products import count_products
from alaorden.assistant.schemas import (
    AssistantConfigInputSchema,
    AssistantConfigSchema,
    AssistantSummarySchema,
    TestChatInputSchema,
    TestChatReplySchema,
)
from alaorden.assistant.simulation import SimulatedReply, simulate_reply
from alaorden.assistant.suggestions import count_suggestions
from alaorden.config import get_config

blueprint = Blueprint("assistant", __name__)


@blueprint.get("/assistant")
@require_member
@blueprint.response(200, AssistantConfigSchema)
def get_assistant() -> AssistantConfig:
    return get_assistant_config(get_current_member().workspace_id)


@blueprint.patch("/assistant")
@require_owner
@blueprint.arguments(AssistantConfigInputSchema)
@blueprint.response(200, AssistantConfigSchema)
def update_assistant(changes: dict[str, Any]) -> AssistantConfig:
    return update_assistant_config(get_assistant_config(get_current_member().workspace_id), changes)


@blueprint.get("/assistant/summary")
@require_owner
@blueprint.response(200, AssistantSummarySchema)
def get_assistant_summary() -> dict[str, object]:
    workspace = get_current_member().workspace
    return {
        "last_week": summarize_activity(workspace),
        "faq_count": count_faqs(workspace.id),
        "product_count": count_products(workspace.id),
        "suggestion_count": count_suggestions(workspace.id),
        "uses_language_model": get_config().llm_base_url is not None,
    }


@blueprint.post("/assistant/test-chat")
@require_owner
@blueprint.arguments(TestChatInputSchema, as_kwargs=True)
@blueprint.response(200, TestChatReplySchema)
def send_test_chat_message(text: str, dialogue_token: str | None) -> SimulatedReply:
    return simulate_reply(get_current_member().workspace, text, dialogue_token)
