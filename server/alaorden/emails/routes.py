from uuid import UUID

from alaorden.accounts.access import get_current_member, require_member
from alaorden.api.blueprint import Blueprint
from alaorden.api.errors import NotFoundError
from alaorden.conversations.message_schemas import MessageSchema
from alaorden.conversations.models import Message
from alaorden.conversations.visibility import get_visible_message
from alaorden.emails.composing import EmailInput, compose_email
from alaorden.emails.content import EmailContent, render_content
from alaorden.emails.schemas import EmailContentQuerySchema, EmailContentSchema, EmailInputSchema

blueprint = Blueprint("emails", __name__)


@blueprint.post("/emails")
@require_member
@blueprint.arguments(EmailInputSchema)
@blueprint.response(201, MessageSchema)
def create_email(email: EmailInput) -> Message:
    """Queue an email. A reply joins its parent's thread; a new email or a forward starts one."""
    return compose_email(get_current_member(), email)


@blueprint.get("/emails/<uuid:message_id>/content")
@require_member
@blueprint.arguments(EmailContentQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, EmailContentSchema)
def get_email_content(message_id: UUID, remote_images: bool) -> EmailContent:
    """Return the sanitised HTML and the quoted history, with inline images embedded."""
    message = get_visible_message(get_current_member(), message_id)
    if "email" not in message.details:
        raise NotFoundError("Email", message_id)
    return render_content(message, loads_remote_images=remote_images)
