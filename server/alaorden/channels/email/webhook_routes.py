import shutil

from flask import Blueprint, Response, request

from alaorden.api.errors import ApiError, FieldError
from alaorden.api.tokens import require_bearer_token
from alaorden.channels.email.forwarding import find_channel_by_recipient
from alaorden.channels.email.intake import receive_email
from alaorden.channels.email.parsing import MAX_EMAIL_BYTES
from alaorden.channels.email.spooling import create_spool_file
from alaorden.config import get_config

blueprint = Blueprint("email_webhook", __name__)


@blueprint.post("/webhooks/email")
def receive_email_webhook() -> Response:
    """Store the raw MIME body for the envelope recipient in the `recipient` parameter."""
    require_bearer_token(get_config().inbound_email_token, "INBOUND_EMAIL_TOKEN")
    channel = find_channel_by_recipient(request.args.get("recipient", ""))
    if channel is None:
        raise ApiError(404, "unknown_recipient", "recipient is not a connected forwarding address")
    request.max_content_length = MAX_EMAIL_BYTES
    with create_spool_file() as source:
        shutil.copyfileobj(request.stream, source)
        if source.tell() == 0:
            raise FieldError("body", "required", "The request body must be a raw email")
        receive_email(channel, source)
    return Response(status=200)
