"""Decides who may read an attachment."""

from datetime import timedelta
from uuid import UUID

from itsdangerous import BadData, URLSafeTimedSerializer

from alaorden.accounts.models import Member, Role
from alaorden.api.errors import NotFoundError
from alaorden.attachments.models import Attachment
from alaorden.config import get_config
from alaorden.conversations.visibility import get_visible_message
from alaorden.database import get_in_workspace

PUBLIC_LINK_LIFETIME = timedelta(minutes=30)


def get_visible_attachment(member: Member, attachment_id: UUID) -> Attachment:
    """A message's file follows its conversation; any other is for its uploader and the owners."""
    attachment = get_in_workspace(Attachment, member.workspace_id, attachment_id)
    if attachment.message_id is not None:
        get_visible_message(member, attachment.message_id)
    elif member.role is not Role.OWNER and attachment.uploader_id != member.id:
        raise NotFoundError("Attachment", attachment_id)
    return attachment


def create_link_serializer() -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(get_config().secret_key, salt="public-file")


def create_public_url(storage_id: str, mime_type: str, file_name: str) -> str | None:
    """Return a signed link for providers that fetch media, or None without `PUBLIC_URL`."""
    public_url = get_config().public_url
    token = create_link_serializer().dumps([storage_id, mime_type, file_name])
    return f"{public_url}/files/{token}" if public_url else None


def read_public_link(token: str) -> tuple[str, str, str]:
    try:
        storage_id, mime_type, file_name = create_link_serializer().loads(
            token, max_age=int(PUBLIC_LINK_LIFETIME.total_seconds())
        )
    except BadData as error:
        raise NotFoundError("File", "link") from error
    return storage_id, mime_type, file_name
