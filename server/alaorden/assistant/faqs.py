"""Lists and saves the question-and-answer pairs."""

from uuid import UUID

from sqlalchemy import Select, func, select

from alaorden.api.errors import ConflictError
from alaorden.assistant.configuration import start_training_change
from alaorden.assistant.limits import MAX_FAQS
from alaorden.assistant.models import AssistantFaq
from alaorden.database import apply_changes, db, insert_row


def select_faqs(workspace_id: UUID) -> Select[AssistantFaq]:
    return select(AssistantFaq).filter_by(workspace_id=workspace_id)


def count_faqs(workspace_id: UUID) -> int:
    statement = select(func.count()).where(AssistantFaq.workspace_id == workspace_id)
    return db.session.scalars(statement).one()


def create_faq(workspace_id: UUID, question: str, answer: str) -> AssistantFaq:
    start_training_change(workspace_id)
    if count_faqs(workspace_id) >= MAX_FAQS:
        raise ConflictError("limit_reached", f"The limit is {MAX_FAQS} FAQs")
    return insert_row(AssistantFaq(workspace_id=workspace_id, question=question, answer=answer))


def update_faq(faq: AssistantFaq, changes: dict[str, str]) -> AssistantFaq:
    start_training_change(faq.workspace_id)
    apply_changes(faq, changes)
    return faq


def delete_faq(faq: AssistantFaq) -> None:
    start_training_change(faq.workspace_id)
    db.session.delete(faq)
