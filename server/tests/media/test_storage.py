import io
import threading
from datetime import UTC, datetime, timedelta

import pytest
from flask import Flask, request
from werkzeug.serving import make_server

from alaorden.config import Config
from alaorden.media.storage import DirectoryStorage, get_storage


def create_config(**settings):
    return Config(database_url="unused", secret_key="s" * 32, encryption_key="e" * 44, **settings)


def create_fake_s3_app():
    app = Flask(__name__)
    objects = {}

    @app.put("/files/<key>")
    def put_object(key):
        objects[key] = (request.get_data(), datetime.now(UTC))
        return ""

    @app.get("/files/<key>")
    def get_object(key):
        return objects[key][0] if key in objects else ("<Error><Code>NoSuchKey</Code></Error>", 404)

    @app.delete("/files/<key>")
    def delete_object(key):
        objects.pop(key, None)
        return "", 204

    @app.get("/files")
    def list_objects():
        contents = "".join(
            f"<Contents><Key>{key}</Key><LastModified>{saved_at}</LastModified></Contents>"
            for key, (_, saved_at) in objects.items()
        )
        return f"<ListBucketResult>{contents}</ListBucketResult>"

    return app


@pytest.fixture
def s3_storage():
    server = make_server("127.0.0.1", 0, create_fake_s3_app())
    threading.Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
    yield get_storage(
        create_config(
            s3_endpoint_url=f"http://127.0.0.1:{server.port}",
            s3_bucket="files",
            s3_access_key="access",
            s3_secret_key="secret",
        )
    )
    server.shutdown()


@pytest.fixture
def directory_storage(tmp_path):
    return get_storage(create_config(storage_directory=tmp_path))


@pytest.fixture(params=["directory_storage", "s3_storage"])
def storage(request):
    return request.getfixturevalue(request.param)


def test_saved_content_can_be_read_from_an_offset(storage):
    storage_id = storage.save(io.BytesIO(b"0123456789"))

    with storage.open(storage_id) as file:
        file.seek(6)
        assert file.read() == b"6789"


def test_deleted_content_is_not_found(storage):
    storage_id = storage.save(io.BytesIO(b"content"))

    storage.delete(storage_id)

    with pytest.raises(FileNotFoundError):
        storage.open(storage_id)


def test_repeated_deletion_leaves_other_content(storage):
    deleted_id, kept_id = storage.save(io.BytesIO(b"a")), storage.save(io.BytesIO(b"b"))

    storage.delete(deleted_id)
    storage.delete(deleted_id)

    assert list(storage.list_ids_older_than(datetime.now(UTC) + timedelta(hours=1))) == [kept_id]


def test_recent_content_is_not_listed_as_old(storage):
    storage.save(io.BytesIO(b"content"))

    assert list(storage.list_ids_older_than(datetime.now(UTC) - timedelta(hours=1))) == []


def test_interrupted_save_leaves_no_file(tmp_path):
    content = io.BytesIO()
    content.close()

    with pytest.raises(ValueError, match="closed file"):
        DirectoryStorage(tmp_path).save(content)

    assert list(tmp_path.glob("*/*")) == []


def test_path_is_rejected_as_a_storage_id(directory_storage):
    with pytest.raises(ValueError, match="storage_id"):
        directory_storage.open("../other")


def test_bucket_without_endpoint_and_keys_is_rejected():
    with pytest.raises(ValueError, match="S3_ENDPOINT_URL"):
        get_storage(create_config(s3_bucket="files"))
