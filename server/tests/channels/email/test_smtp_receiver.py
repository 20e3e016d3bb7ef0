import smtplib
from io import BytesIO
from threading import Event, Thread

import pytest

from alaorden.channels.email import services, smtp_receiver
from alaorden.channels.email.forwarding import get_forwarding_address
from alaorden.database import db
from tests.support.emails import CUSTOMER_ADDRESS, build_customer_email, list_messages
from tests.support.servers import wait_until


def try_connect(port):
    try:
        return smtplib.SMTP("127.0.0.1", port, local_hostname="example.com", timeout=20)
    except ConnectionRefusedError:
        return None


@pytest.fixture
def client(app, ports, channel):
    db.session.commit()
    stop_event = Event()
    thread = Thread(target=services.run_smtp_receiver, args=(app, stop_event))
    thread.start()
    try:
        with wait_until(lambda: try_connect(ports.inbound_smtp)) as connection:
            yield connection
    finally:
        stop_event.set()
        thread.join()


def send_to_channel(client, channel, sender=CUSTOMER_ADDRESS, raw=None):
    recipient = get_forwarding_address(channel).upper()
    client.sendmail(sender, recipient, raw or build_customer_email().as_bytes())


def test_email_for_a_forwarding_address_is_stored(client, channel):
    send_to_channel(client, channel)

    assert [message.body for message in list_messages(channel)] == ["¿Cuánto valen 80 refrigerios?"]


def test_email_for_any_other_address_is_refused(client):
    with pytest.raises(smtplib.SMTPRecipientsRefused):
        client.sendmail(CUSTOMER_ADDRESS, "luis@example.com", b"Hola")


def test_null_sender_allows_no_automatic_reply(client, channel):
    send_to_channel(client, channel, sender="")

    assert not list_messages(channel)[0].allows_automatic_reply


def test_overlong_line_is_accepted(client, channel):
    send_to_channel(client, channel, raw=b"From: a@example.com\r\n\r\n" + b"a" * 5000)

    assert len(list_messages(channel)[0].body) == 5000


def test_storage_failure_asks_the_sender_to_retry(client, channel, monkeypatch):
    def fail_storage(channel, source):
        raise OSError("No space left on device")

    monkeypatch.setattr(services, "receive_email", fail_storage)

    with pytest.raises(smtplib.SMTPDataError) as error:
        send_to_channel(client, channel)

    assert error.value.smtp_code == 451


@pytest.mark.parametrize("body", [".\r\n..\r\n.fin", "." * 5000, "a" * 5000 + ".\r\nfin"])
def test_dots_arrive_unchanged(client, channel, body):
    send_to_channel(client, channel, raw=f"From: a@example.com\r\n\r\n{body}".encode())

    assert list_messages(channel)[0].body == body.replace("\r\n", "\n")


def test_connection_carries_several_emails(client, channel):
    send_to_channel(client, channel)
    send_to_channel(client, channel)

    assert len(list_messages(channel)) == 2


def test_content_without_a_recipient_is_refused(client):
    client.ehlo()
    client.mail(CUSTOMER_ADDRESS)

    assert client.docmd("DATA")[0] == 503


def test_oversized_content_is_refused(client, channel, monkeypatch):
    monkeypatch.setattr(smtp_receiver, "MAX_EMAIL_BYTES", 100)

    with pytest.raises(smtplib.SMTPDataError) as error:
        send_to_channel(client, channel)

    assert (error.value.smtp_code, list_messages(channel)) == (552, [])


def test_content_is_not_read_as_commands_after_a_failed_write(client, channel, monkeypatch):
    class FullFile(BytesIO):
        def write(self, chunk):
            raise OSError("No space left on device")

    monkeypatch.setattr(smtp_receiver, "create_spool_file", FullFile)

    with pytest.raises(smtplib.SMTPDataError) as error:
        send_to_channel(client, channel)

    assert (error.value.smtp_code, client.noop()[0]) == (451, 250)
