from email import message_from_bytes, policy
from io import BytesIO
from random import Random
from uuid import UUID

import pytest

from alaorden.channels.adapter import OutboundFile, OutboundMessage
from alaorden.channels.email.addresses import Mailbox
from alaorden.channels.email.composing import BASE64_CHUNK_BYTES, compose_email, write_email
from alaorden.channels.errors import PermanentError
from alaorden.channels.types import MediaKind
from alaorden.channels.updates import Customer

SENDER = Mailbox("ventas@laespiga.example", "Panadería La Espiga")
MESSAGE_ID = UUID("0190a7f2-0000-7000-8000-000000000001")
INJECTIONS = [
    "Hola\r\nBcc: otro@example.com",
    "Hola\u2028Bcc: otro@example.com",
    "=?utf-8?q?Hola=0D=0ABcc:_otro@example.com?=",
]


def compose_raw(*, sender=SENDER, details=None, **fields):
    message = OutboundMessage(
        message_id=MESSAGE_ID,
        recipient=Customer(external_id="paola@example.com"),
        body="¿Cuántos?",
        details={"email": {"subject": "Cotización", "references": []} | (details or {})},
        **fields,
    )
    target = BytesIO()
    write_email(compose_email(sender, message), message.files, target)
    return target.getvalue()


def compose_parsed(**fields):
    return message_from_bytes(compose_raw(**fields), policy=policy.default)


def create_file(file_name, content=b"%PDF"):
    return OutboundFile(
        kind=MediaKind.DOCUMENT,
        file_name=file_name,
        mime_type="application/pdf",
        content=BytesIO(content),
    )


def test_message_id_derives_from_the_message_uuid():
    assert compose_parsed()["Message-ID"] == f"<{MESSAGE_ID}@laespiga.example>"


def test_accented_email_is_seven_bit():
    assert compose_raw(files=(create_file("Menú.pdf"),)).isascii()


def test_reply_carries_the_threading_headers():
    email = compose_parsed(details={"references": ["m1@a.co", "m2@a.co"]})

    assert (email["In-Reply-To"], email["References"]) == ("<m2@a.co>", "<m1@a.co> <m2@a.co>")


def test_long_reference_is_not_encoded():
    reference = f"{'a' * 120}@outlook.example"

    assert f"In-Reply-To: <{reference}>".encode() in compose_raw(
        details={"references": [reference]}
    )


def test_automatic_reply_is_marked():
    email = compose_parsed(is_automatic=True, details={"references": ["m1@a.co"]})

    assert email["Auto-Submitted"] == "auto-replied"


def test_email_from_a_person_is_not_marked_automatic():
    assert "Auto-Submitted" not in compose_parsed()


def test_campaign_email_offers_one_click_unsubscribe():
    url = f"https://api.example.com/unsubscribe/{'t' * 100}"

    raw = compose_raw(details={"unsubscribe_url": url})

    assert f"List-Unsubscribe: <{url}>\r\n".encode() in raw
    assert b"List-Unsubscribe-Post: List-Unsubscribe=One-Click" in raw


def test_quoted_history_follows_the_body():
    email = compose_parsed(details={"quoted_text": "> Hola"})

    assert email.get_content().splitlines() == ["¿Cuántos?", "", "> Hola"]


@pytest.mark.parametrize("text", INJECTIONS)
def test_user_text_cannot_add_a_header(text):
    raw = compose_raw(
        sender=Mailbox(SENDER.address, text),
        details={"subject": text, "references": [text], "unsubscribe_url": text},
        files=(create_file(text),),
    )

    assert all("Bcc" not in part for part in message_from_bytes(raw).walk())


@pytest.mark.parametrize(
    "address", ["a@example.com\r\nBcc: b@example.com", "a@example.com, b@example.com", "a@b.co\n"]
)
def test_invalid_recipient_is_refused(address):
    with pytest.raises(PermanentError):
        compose_raw(cc_list=(address,))


def test_each_file_keeps_its_content():
    sizes = [0, 1, BASE64_CHUNK_BYTES, 2 * BASE64_CHUNK_BYTES + 1]
    contents = [Random(size).randbytes(size) for size in sizes]

    email = compose_parsed(files=tuple(create_file("lista.pdf", content) for content in contents))

    assert [part.get_content() for part in email.iter_attachments()] == contents
