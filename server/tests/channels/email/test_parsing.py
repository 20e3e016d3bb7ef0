from datetime import UTC, datetime

import pytest

from alaorden.channels.email.parsing import (
    MAX_PART_COUNT,
    MAX_TEXT_LENGTH,
    ORIGINAL_FILE_NAME,
    UNKNOWN_SENDER,
    parse_email,
)
from alaorden.channels.types import MediaKind
from dev.providers.mail.messages import (
    CONFIRMATION_CODE,
    CONFIRMATION_URL,
    build_bounce,
    build_email,
    build_forwarding_confirmation,
)

OWN_ADDRESS = "ventas@laespiga.example"
RECEIVED_AT = datetime(2027, 2, 10, 15, 0, tzinfo=UTC)


def parse_raw(raw):
    return parse_email(raw, {OWN_ADDRESS}, RECEIVED_AT)


def parse_message(headers=b"", body=b"Hola", sender=b"Paola <paola@example.com>"):
    return parse_raw(b"From: " + sender + b"\r\n" + headers + b"\r\n" + body).message


def create_email(**fields):
    defaults = {"sender": "paola@example.com", "to": OWN_ADDRESS, "subject": "Hola", "body": "Hola"}
    return build_email(**defaults | fields)


def list_file_names(message):
    return [media.file_name for media in message.media]


def test_folded_subject_with_two_charsets_is_decoded():
    message = parse_message(
        b"Subject: =?ISO-8859-1?Q?Cotizaci=F3n?= para el =?UTF-8?Q?se=C3=B1or?=\r\n Pardo\r\n"
    )

    assert message.details["email"]["subject"] == "Cotización para el señor Pardo"


@pytest.mark.parametrize(
    ("declared_charset", "encoding"),
    [
        ("ISO-8859-1", "latin-1"),
        ("utf-8", "utf-8"),
        ("us-ascii", "utf-8"),
        ("utf-8", "cp1252"),
        ("x-unknown", "cp1252"),
    ],
)
def test_body_keeps_its_accents(declared_charset, encoding):
    message = parse_message(
        f"Content-Type: text/plain; charset={declared_charset}\r\n".encode(),
        "¿Cuánto vale el envío?".encode(encoding),
    )

    assert message.body == "¿Cuánto vale el envío?"


@pytest.mark.parametrize("encoding", ["utf-8", "latin-1"])
def test_unencoded_header_keeps_its_accents(encoding):
    message = parse_message(sender="Ángela Muñoz <angela@example.com>".encode(encoding))

    assert message.customer.name == "Ángela Muñoz"


def test_customer_is_identified_by_lower_case_address():
    assert parse_message(sender=b"Paola@Example.COM").customer.external_id == "paola@example.com"


def test_references_and_in_reply_to_become_thread_references():
    message = parse_message(b"References: <m1@a.co>\r\n <m2@a.co>\r\nIn-Reply-To: <m3@a.co>\r\n")

    assert message.thread_references == ("m1@a.co", "m2@a.co", "m3@a.co")


def test_email_without_message_id_gets_the_same_id_on_each_delivery():
    assert parse_message().external_id == parse_message().external_id
    assert parse_message().external_id != parse_message(body=b"Otro").external_id


def test_email_is_dated_by_its_arrival_and_not_by_the_senders_clock():
    assert parse_message(b"Date: Wed, 10 Feb 2027 14:55:00 +0000\r\n").sent_at == RECEIVED_AT


def test_flowed_text_is_unwrapped():
    message = parse_message(
        b"Content-Type: text/plain; format=flowed\r\n", b"Necesito \r\npan\r\n-- \r\nPaola"
    )

    assert message.body == "Necesito pan\n-- \nPaola"


def test_consecutive_html_and_text_parts_appear_in_both_forms():
    message = parse_message(
        b'Content-Type: multipart/mixed; boundary="x"\r\n',
        b"--x\r\nContent-Type: text/html\r\n\r\n<b>Hola</b>\r\n--x\r\n\r\n1 < 2\r\n--x--\r\n",
    )

    assert (message.body, message.body_html) == ("Hola\n1 < 2", "<b>Hola</b><div>1 &lt; 2</div>")


def test_text_alternative_replaces_html_that_is_past_a_limit():
    message = parse_raw(create_email(html="<b>" * 100).as_bytes()).message

    assert (message.body, message.body_html) == ("Hola", None)
    assert list_file_names(message) == [ORIGINAL_FILE_NAME]


def test_attachment_keeps_its_name_and_content():
    email = create_email(files={"Cotización año.pdf": b"%PDF"})

    (media,) = parse_raw(email.as_bytes()).message.media

    assert (media.file_name, media.content) == ("Cotización año.pdf", b"%PDF")


def test_text_attachment_is_not_part_of_the_body():
    message = parse_raw(create_email(files={"lista.txt": b"pan"}).as_bytes()).message

    assert (message.body, list_file_names(message)) == ("Hola", ["lista.txt"])


def test_inline_image_keeps_its_content_id():
    email = create_email(html='<img src="cid:foto1">', inline_images={"foto1": b"png"})

    (media,) = parse_raw(email.as_bytes()).message.media

    assert (media.kind, media.content_id) == (MediaKind.IMAGE, "foto1")


def test_attached_email_is_kept_as_a_file():
    email = create_email()
    email.add_attachment(create_email(subject="Pedido anterior"))

    (media,) = parse_raw(email.as_bytes()).message.media

    assert media.file_name == "adjunto.eml"
    assert b"Subject: Pedido anterior" in media.content


def test_html_only_email_gets_a_text_body():
    message = parse_message(
        b"Content-Type: text/html\r\n",
        b"<style>p{color:red}</style><p>Hola&nbsp;Andr&eacute;s</p><p>Gracias<br>Paola</p>",
    )

    assert message.body == "Hola Andrés\n\nGracias\nPaola"


def test_quoted_history_moves_to_the_details():
    message = parse_message(body="Listo\n\nEl lun, 8 feb, Andrés escribió:\n> Hola".encode())

    assert message.body == "Listo"
    assert message.details["email"]["quoted_text"] == "El lun, 8 feb, Andrés escribió:\n> Hola"


def test_forwarded_content_is_not_folded():
    message = parse_message(b"Subject: RV: Pedido\r\n", b"Mira\n\nDe: Luis\nEnviado: lunes\n\nPan")

    assert message.body.endswith("Pan")


@pytest.mark.parametrize(
    "header",
    [
        b"Auto-Submitted: auto-replied",
        b"Auto-Submitted: no\r\nAuto-Submitted: auto-generated",
        b"Precedence: Bulk",
        b"Return-Path: <>",
        b"List-Id: <ofertas.example.com>",
        b"X-Autoreply: yes",
        b"Reply-To: noreply@example.com",
    ],
)
def test_automatic_mail_allows_no_automatic_reply(header):
    assert not parse_message(header + b"\r\n").allows_automatic_reply


@pytest.mark.parametrize(
    "sender", [b"no-reply@example.com", b"facturas.noresponder@example.com", OWN_ADDRESS.encode()]
)
def test_unattended_or_own_sender_allows_no_automatic_reply(sender):
    assert not parse_message(sender=sender).allows_automatic_reply


def test_mail_from_a_person_allows_an_automatic_reply():
    assert parse_message(b"Auto-Submitted: no\r\n").allows_automatic_reply


def test_copy_of_the_owners_email_is_an_echo_to_its_recipient():
    message = parse_message(b"To: paola@example.com\r\n", sender=OWN_ADDRESS.encode())

    assert (message.is_echo, message.customer.email) == (True, "paola@example.com")


def test_web_form_email_belongs_to_its_reply_to_address():
    headers = f"To: {OWN_ADDRESS}\r\nReply-To: luis@example.com\r\n".encode()

    message = parse_message(headers, sender=OWN_ADDRESS.encode())

    assert (message.is_echo, message.customer.email) == (False, "luis@example.com")


def test_bounce_names_the_returned_email_and_its_failed_recipient():
    original = create_email()

    report = parse_raw(build_bounce(original, "luis@example.com")).delivery_report

    assert f"<{report.external_id}>" == original["Message-ID"]
    assert report.failed_addresses == {"luis@example.com"}


def test_delay_report_has_no_failed_recipient():
    raw = build_bounce(create_email(), "luis@example.com", action="delayed")

    assert parse_raw(raw).delivery_report.failed_addresses == frozenset()


def test_plain_text_bounce_is_recognised():
    raw = b"X-Failed-Recipients: luis@example.com\r\n\r\nFailed.\r\n\r\nMessage-ID: <m1@a.co>\r\n"

    assert parse_raw(raw).delivery_report.external_id == "m1@a.co"


def test_gmail_confirmation_yields_its_link_and_code():
    email = build_forwarding_confirmation(OWN_ADDRESS, "abc@entrada.alaorden.test")

    confirmation = parse_raw(email.as_bytes()).forwarding_confirmation

    assert (confirmation.url, confirmation.code) == (CONFIRMATION_URL, CONFIRMATION_CODE)


def test_confirmation_with_a_link_to_another_site_is_an_ordinary_email():
    email = create_email(
        sender="forwarding-noreply@google.com",
        body="https://mail-settings.google.com.example.com/mail/vf-abc",
    )

    assert parse_raw(email.as_bytes()).forwarding_confirmation is None


def test_text_without_headers_is_kept_from_an_unknown_sender():
    message = parse_raw(b"Necesito 20 panes").message

    assert (message.body, message.customer.email) == ("Necesito 20 panes", UNKNOWN_SENDER.address)


def test_multipart_without_its_boundary_keeps_the_text():
    message = parse_message(b'Content-Type: multipart/mixed; boundary="x"\r\n', b"Necesito pan")

    assert message.body == "Necesito pan"


def test_address_is_recovered_from_a_malformed_from_header():
    message = parse_message(sender=b'"Paola <paola@example.com>')

    assert message.customer.email == "paola@example.com"


def test_nul_characters_are_removed():
    assert parse_message(body=b"Ho\x00la").body == "Hola"


def test_overlong_text_is_truncated_and_the_original_attached():
    message = parse_message(body=b"pan " * MAX_TEXT_LENGTH)

    assert len(message.body) <= MAX_TEXT_LENGTH
    assert list_file_names(message) == [ORIGINAL_FILE_NAME]


def test_email_with_too_many_parts_keeps_its_sender_and_the_original():
    message = parse_message(
        b'Content-Type: multipart/mixed; boundary="x"\r\n',
        b"--x\r\n\r\npan\r\n" * MAX_PART_COUNT * 2,
    )

    assert message.customer.email == "paola@example.com"
    assert list_file_names(message) == [ORIGINAL_FILE_NAME]


def test_file_name_in_encoded_words_is_decoded():
    message = parse_message(b'Content-Type: application/pdf; name="=?UTF-8?Q?Men=C3=BA.pdf?="\r\n')

    assert list_file_names(message) == ["Menú.pdf"]
