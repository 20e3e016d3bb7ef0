"""Uploads the files of outbound WhatsApp messages."""

from dataclasses import dataclass, field
from datetime import date
from functools import lru_cache
from threading import Lock

from alaorden.channels.adapter import ChannelAccount, OutboundFile
from alaorden.channels.meta.graph import GraphClient, GraphObject
from alaorden.channels.types import MediaKind
from alaorden.channels.wire import JsonObject
from alaorden.clock import get_now


@dataclass
class SharedUpload:
    lock: Lock = field(default_factory=Lock)
    media: JsonObject | None = None


def upload_media(client: GraphClient, account: ChannelAccount, file: OutboundFile) -> JsonObject:
    """Upload `file` and return the media object that refers to it in a message."""
    uploaded = client.request(
        "POST",
        f"/{account.external_account_id}/media",
        GraphObject,
        data={"messaging_product": "whatsapp", "type": file.mime_type},
        files={"file": (file.file_name, file.content, file.mime_type)},
    )
    if file.kind is MediaKind.DOCUMENT:
        return {"id": uploaded.id, "filename": file.file_name}
    return {"id": uploaded.id}


@lru_cache(maxsize=256)
def get_shared_upload(account_id: str, storage_id: str, file_name: str, day: date) -> SharedUpload:
    """The arguments are the cache key. `day` renews the media ID, which Meta keeps for 30 days."""
    return SharedUpload()


def upload_media_once(
    client: GraphClient, account: ChannelAccount, file: OutboundFile
) -> JsonObject:
    """Share one upload of a stored file among this process's sends, such as a campaign's."""
    if file.storage_id is None:
        return upload_media(client, account, file)
    upload = get_shared_upload(
        account.external_account_id, file.storage_id, file.file_name, get_now().date()
    )
    with upload.lock:
        upload.media = upload.media or upload_media(client, account, file)
        return upload.media
