import ssl
from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from alaorden.channels.email.addresses import Mailbox
from alaorden.channels.email.composing import create_email
from alaorden.channels.email.smtp import SmtpServer, TlsError, send_email
from alaorden.channels.errors import (
    AccountError,
    PermanentError,
    RetryableError,
    UnknownOutcomeError,
)
from alaorden.channels.types import FailureReason
from dev.providers.mail import SMTP_PASSWORD, FakeSmtpServer

SENDER = Mailbox("ventas@laespiga.example")
HOST = "smtp.laespiga.example"


@pytest.fixture
def tls_server(tmp_path, monkeypatch):
    """A fake server with STARTTLS and a trusted certificate for HOST."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, HOST)])
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), 1)
        .not_valid_before(now - timedelta(days=1))
        .not_valid_after(now + timedelta(days=1))
        .add_extension(x509.SubjectAlternativeName([x509.DNSName(HOST)]), critical=False)
        .sign(key, hashes.SHA256())
    )
    pem = serialization.Encoding.PEM
    path = tmp_path / "server.pem"
    path.write_bytes(
        certificate.public_bytes(pem)
        + key.private_bytes(pem, serialization.PrivateFormat.PKCS8, serialization.NoEncryption())
    )
    monkeypatch.setenv("SSL_CERT_FILE", str(path))
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(path)
    with FakeSmtpServer(tls_context=context) as server:
        yield server


def send_to(smtp_server, to_list=("paola@example.com",), cc_list=(), body="B", **server_fields):
    server = SmtpServer(
        host=HOST,
        ip_addresses=["127.0.0.1"],
        port=smtp_server.port,
        security="none",
        username=SENDER.address,
        password=SMTP_PASSWORD,
        timeout_seconds=10,
    )
    email = create_email(sender=SENDER, to_list=to_list, cc_list=cc_list, subject="A", body=body)
    send_email(replace(server, **server_fields), SENDER.address, email)


def test_email_reaches_every_recipient_through_the_checked_address(smtp_server):
    send_to(smtp_server, cc_list=["compras@example.com"])

    (email,) = smtp_server.mailbox.list_emails()
    assert email.recipients == ("paola@example.com", "compras@example.com")


def test_one_refused_recipient_sends_to_nobody(smtp_server):
    with pytest.raises(PermanentError) as error:
        send_to(smtp_server, cc_list=["inexistente@example.com"])

    assert error.value.reason == FailureReason.RECIPIENT_UNAVAILABLE
    assert smtp_server.mailbox.list_emails() == []


@pytest.mark.parametrize("address", ["ocupado@example.com", "cuota@example.com"])
def test_temporary_refusal_and_daily_quota_are_retryable(smtp_server, address):
    with pytest.raises(RetryableError):
        send_to(smtp_server, to_list=[address])


def test_wrong_password_is_an_account_error(smtp_server):
    with pytest.raises(AccountError):
        send_to(smtp_server, password="otra")


def test_password_may_have_accents(smtp_server):
    smtp_server.password = "contraseña"

    send_to(smtp_server, password="contraseña")

    assert len(smtp_server.mailbox.list_emails()) == 1


def test_email_over_the_servers_size_limit_is_refused(smtp_server):
    smtp_server.max_email_bytes = 50

    with pytest.raises(PermanentError) as error:
        send_to(smtp_server)

    assert error.value.reason == FailureReason.MEDIA_REJECTED


def test_connection_lost_after_the_content_has_an_unknown_outcome(smtp_server):
    with pytest.raises(UnknownOutcomeError):
        send_to(smtp_server, to_list=["corte@example.com"])


def test_starttls_accepts_the_certificate_of_the_host_name(tls_server):
    send_to(tls_server, security="starttls")

    assert len(tls_server.mailbox.list_emails()) == 1


def test_certificate_of_another_host_is_refused(tls_server):
    with pytest.raises(TlsError):
        send_to(tls_server, security="starttls", host="smtp.otro.example")


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_server_without_tls_is_refused(smtp_server, security):
    with pytest.raises(TlsError):
        send_to(smtp_server, security=security)


def test_lines_that_start_with_a_dot_arrive_unchanged(smtp_server):
    send_to(smtp_server, body="Hola\n.\n..\n.fin")

    (email,) = smtp_server.mailbox.list_emails()
    assert email.raw.endswith(b"\r\n\r\nHola\r\n.\r\n..\r\n.fin\r\n")
