from io import BytesIO

import pytest

from alaorden.attachments.intake import claim_attachment
from alaorden.attachments.models import AttachmentState
from alaorden.attachments.quota import BYTES_PER_MEGABYTE
from alaorden.channels.types import MediaKind
from alaorden.channels.updates import InboundMedia
from tests.support.factories import create_attachment, create_owner, receive_message

HALF_OF_QUOTA = bytes(BYTES_PER_MEGABYTE // 2)


@pytest.fixture(autouse=True)
def small_quota(override_config):
    override_config(workspace_storage_quota_mb=1)


def upload_file(api, content, path="/attachments"):
    return api.post(path, data={"file": (BytesIO(content), "archivo.pdf")})


def test_upload_that_fills_the_quota_is_accepted(api, owner):
    create_attachment(owner, HALF_OF_QUOTA)

    assert upload_file(api, HALF_OF_QUOTA).status_code == 201


@pytest.mark.parametrize("path", ["/attachments", "/contacts/imports"])
def test_upload_past_the_quota_is_refused(api, owner, path):
    create_attachment(owner, HALF_OF_QUOTA)

    response = upload_file(api, HALF_OF_QUOTA + b"1", path)

    assert (response.status_code, response.json["code"]) == (413, "storage_quota_exceeded")


def test_shared_file_counts_once(api, owner):
    attachment = claim_attachment(create_attachment(owner, HALF_OF_QUOTA))
    claim_attachment(attachment)

    assert upload_file(api, HALF_OF_QUOTA).status_code == 201


def test_files_of_another_workspace_do_not_count(api):
    create_attachment(create_owner(), HALF_OF_QUOTA * 2)

    assert upload_file(api, HALF_OF_QUOTA).status_code == 201


def test_customer_file_is_stored_past_the_quota(owner, whatsapp):
    create_attachment(owner, HALF_OF_QUOTA * 2)
    media = InboundMedia(kind=MediaKind.DOCUMENT, content=b"%PDF-1.4")

    (attachment,) = receive_message(whatsapp, media=(media,)).attachments

    assert attachment.state is AttachmentState.READY
