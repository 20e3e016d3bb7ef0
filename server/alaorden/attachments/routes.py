from uuid import UUID

from flask import Response
from werkzeug.datastructures import FileStorage

from alaorden.accounts.access import get_current_member, require_member
from alaorden.api.blueprint import Blueprint
from alaorden.api.uploads import allow_upload
from alaorden.attachments.access import get_visible_attachment, read_public_link
from alaorden.attachments.files import MAX_ATTACHMENT_BYTES
from alaorden.attachments.intake import create_upload
from alaorden.attachments.models import Attachment
from alaorden.attachments.previews import AUDIO_PREVIEW_MIME_TYPE, IMAGE_PREVIEW_MIME_TYPE
from alaorden.attachments.responses import send_stored_file
from alaorden.attachments.schemas import AttachmentSchema, UploadFileSchema, UploadQuerySchema

blueprint = Blueprint("attachments", __name__)

document_file_response = blueprint.response(
    200, {"type": "string", "format": "binary"}, content_type="*/*"
)


@blueprint.post("/attachments")
@require_member
@allow_upload(MAX_ATTACHMENT_BYTES)
@blueprint.arguments(UploadQuerySchema, location="query", as_kwargs=True)
@blueprint.arguments(UploadFileSchema, location="files", as_kwargs=True)
@blueprint.response(201, AttachmentSchema)
def upload_attachment(file: FileStorage, file_name: str | None, is_voice_note: bool) -> Attachment:
    return create_upload(
        get_current_member(),
        file.stream,
        file_name or file.filename,
        file.mimetype,
        is_voice_note=is_voice_note,
    )


@blueprint.get("/attachments/<uuid:attachment_id>")
@require_member
@document_file_response
def download_attachment(attachment_id: UUID) -> Response:
    attachment = get_visible_attachment(get_current_member(), attachment_id)
    return send_stored_file(attachment.storage_id, attachment.mime_type, attachment.file_name)


@blueprint.get("/attachments/<uuid:attachment_id>/preview")
@require_member
@document_file_response
def download_attachment_preview(attachment_id: UUID) -> Response:
    """Return a WebP thumbnail or, for audio, AAC in M4A."""
    attachment = get_visible_attachment(get_current_member(), attachment_id)
    if attachment.is_audio:
        return send_stored_file(attachment.preview_storage_id, AUDIO_PREVIEW_MIME_TYPE, "audio.m4a")
    return send_stored_file(attachment.preview_storage_id, IMAGE_PREVIEW_MIME_TYPE, "preview.webp")


@blueprint.get("/files/<token>")
@document_file_response
def download_public_file(token: str) -> Response:
    """Serve the signed, short-lived link from which a provider fetches an outbound file."""
    return send_stored_file(*read_public_link(token))
