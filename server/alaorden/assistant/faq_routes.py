from uuid import UUID

from alaorden.accounts.access import get_current_member, require_owner
from alaorden.api.blueprint import Blueprint
from alaorden.api.paging import Page, PageQuerySchema, paginate_entities
from alaorden.assistant import faqs, suggestions
from alaorden.assistant.models import AssistantFaq, SuggestedFaq
from alaorden.assistant.schemas import (
    FaqChangesSchema,
    FaqInputSchema,
    FaqPageSchema,
    FaqSchema,
    SuggestedFaqPageSchema,
)
from alaorden.database import get_in_workspace

blueprint = Blueprint("assistant_faqs", __name__)


def get_own_faq(faq_id: UUID) -> AssistantFaq:
    return get_in_workspace(AssistantFaq, get_current_member().workspace_id, faq_id)


def get_own_suggestion(suggestion_id: UUID) -> SuggestedFaq:
    return get_in_workspace(SuggestedFaq, get_current_member().workspace_id, suggestion_id)


@blueprint.get("/assistant/faqs")
@require_owner
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, FaqPageSchema)
def list_faqs(cursor: str | None, limit: int) -> Page[AssistantFaq]:
    statement = faqs.select_faqs(get_current_member().workspace_id)
    return paginate_entities(statement, [AssistantFaq.id], cursor, limit, descending=True)


@blueprint.post("/assistant/faqs")
@require_owner
@blueprint.arguments(FaqInputSchema, as_kwargs=True)
@blueprint.response(201, FaqSchema)
def create_faq(question: str, answer: str) -> AssistantFaq:
    return faqs.create_faq(get_current_member().workspace_id, question, answer)


@blueprint.get("/assistant/faqs/<uuid:faq_id>")
@require_owner
@blueprint.response(200, FaqSchema)
def get_faq(faq_id: UUID) -> AssistantFaq:
    return get_own_faq(faq_id)


@blueprint.patch("/assistant/faqs/<uuid:faq_id>")
@require_owner
@blueprint.arguments(FaqChangesSchema)
@blueprint.response(200, FaqSchema)
def update_faq(changes: dict[str, str], faq_id: UUID) -> AssistantFaq:
    return faqs.update_faq(get_own_faq(faq_id), changes)


@blueprint.delete("/assistant/faqs/<uuid:faq_id>")
@require_owner
@blueprint.response(204)
def delete_faq(faq_id: UUID) -> None:
    faqs.delete_faq(get_own_faq(faq_id))


@blueprint.get("/assistant/suggestions")
@require_owner
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, SuggestedFaqPageSchema)
def list_suggested_faqs(cursor: str | None, limit: int) -> Page[SuggestedFaq]:
    statement = suggestions.select_suggestions(get_current_member().workspace_id)
    return paginate_entities(statement, [SuggestedFaq.id], cursor, limit, descending=True)


@blueprint.post("/assistant/suggestions/<uuid:suggestion_id>/approve")
@require_owner
@blueprint.arguments(FaqInputSchema, as_kwargs=True)
@blueprint.response(201, FaqSchema)
def approve_suggested_faq(suggestion_id: UUID, question: str, answer: str) -> AssistantFaq:
    return suggestions.approve_suggestion(get_own_suggestion(suggestion_id), question, answer)


@blueprint.delete("/assistant/suggestions/<uuid:suggestion_id>")
@require_owner
@blueprint.response(204)
def dismiss_suggested_faq(suggestion_id: UUID) -> None:
    suggestions.dismiss_suggestion(get_own_suggestion(suggestion_id))
