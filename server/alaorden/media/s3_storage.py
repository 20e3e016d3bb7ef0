"""Storage in a bucket of an S3-compatible server."""

import shutil
import tempfile
from collections.abc import Iterator
from datetime import datetime
from functools import cache
from typing import IO, TYPE_CHECKING

import boto3
import botocore.config

from alaorden.media.storage_ids import create_storage_id, is_storage_id

if TYPE_CHECKING:
    from mypy_boto3_s3 import S3Client


@cache
def get_s3_client(
    endpoint_url: str | None, access_key: str | None, secret_key: str | None
) -> "S3Client":
    """Return one client, and so one connection pool, per server and key pair."""
    if not (endpoint_url and access_key and secret_key):
        raise ValueError("S3_BUCKET requires S3_ENDPOINT_URL, S3_ACCESS_KEY and S3_SECRET_KEY")
    return boto3.Session().client(
        "s3",
        endpoint_url=endpoint_url,
        aws_access_key_id=access_key,
        aws_secret_access_key=secret_key,
        config=botocore.config.Config(
            s3={"addressing_style": "path"},
            # Several self-hosted servers reject the checksum trailers that boto3 sends by default.
            request_checksum_calculation="when_required",
            response_checksum_validation="when_required",
        ),
    )


class S3Storage:
    def __init__(self, client: "S3Client", bucket: str) -> None:
        self._client = client
        self._bucket = bucket

    def save(self, content: IO[bytes]) -> str:
        storage_id = create_storage_id()
        # Signing and retrying a request need a seekable body, which `content` may not be.
        with tempfile.TemporaryFile() as body:
            shutil.copyfileobj(content, body)
            body.seek(0)
            self._client.put_object(Bucket=self._bucket, Key=storage_id, Body=body)
        return storage_id

    def open(self, storage_id: str) -> IO[bytes]:
        try:
            response = self._client.get_object(Bucket=self._bucket, Key=storage_id)
        except self._client.exceptions.NoSuchKey as error:
            raise FileNotFoundError(f"no object with storage_id {storage_id!r}") from error
        file = tempfile.TemporaryFile()  # noqa: SIM115 (the caller closes it)
        file.writelines(response["Body"].iter_chunks(chunk_size=64 * 1024))
        file.seek(0)
        return file

    def delete(self, storage_id: str) -> None:
        self._client.delete_object(Bucket=self._bucket, Key=storage_id)

    def list_ids_older_than(self, cutoff: datetime) -> Iterator[str]:
        for page in self._client.get_paginator("list_objects_v2").paginate(Bucket=self._bucket):
            for item in page.get("Contents", []):
                if is_storage_id(item["Key"]) and item["LastModified"] < cutoff:
                    yield item["Key"]
