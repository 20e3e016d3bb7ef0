from random import Random

from alaorden.attachments.files import open_stored_file
from alaorden.channels.email import isolated, webhook_routes
from alaorden.channels.email.parsing import ORIGINAL_FILE_NAME
from alaorden.channels.email.spooling import MAX_IN_MEMORY_BYTES
from tests.support.emails import build_customer_email, post_raw_email, receive_raw_email
from tests.test_isolation import abort_process

FILES = {"catálogo.pdf": Random(0).randbytes(MAX_IN_MEMORY_BYTES), "rut.pdf": b"%PDF"}
LARGE_EMAIL = build_customer_email(body="Adjunto el catálogo", files=FILES).as_bytes()


def read_files(message):
    files = {}
    for attachment in message.attachments:
        with open_stored_file(attachment.storage_id) as content:
            files[attachment.file_name] = content.read()
    return files


def test_large_email_keeps_its_text_and_files(channel):
    message = receive_raw_email(channel, LARGE_EMAIL)

    assert (message.body, read_files(message)) == ("Adjunto el catálogo", FILES)


def test_email_that_crashes_the_parser_is_stored_as_its_original(channel, monkeypatch):
    monkeypatch.setattr(isolated, "parse_email", abort_process)

    message = receive_raw_email(channel, LARGE_EMAIL)

    assert read_files(message) == {ORIGINAL_FILE_NAME: LARGE_EMAIL}


def test_email_past_the_size_limit_is_refused(channel, monkeypatch):
    monkeypatch.setattr(webhook_routes, "MAX_EMAIL_BYTES", len(LARGE_EMAIL) - 1)

    assert post_raw_email(channel, LARGE_EMAIL).status_code == 413
