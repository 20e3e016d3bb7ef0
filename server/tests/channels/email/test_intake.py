import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from alaorden.channels.email import webhook_routes
from alaorden.channels.types import FailureReason, SendState
from dev.providers.mail.messages import (
    CONFIRMATION_URL,
    build_bounce,
    build_forwarding_confirmation,
)
from tests.support import factories
from tests.support.emails import (
    CUSTOMER_ADDRESS,
    OWN_ADDRESS,
    build_customer_email,
    connect_email_channel,
    list_messages,
    post_email,
    post_raw_email,
    receive_customer_email,
    receive_raw_email,
)
from tests.support.jobs import run_jobs

RAW_EMAIL = (
    b"From: =?utf-8?q?Le=C3=B3n?= <paola@example.com>\r\nTo: a@example.com, B <b@example.com>\r\n"
    b"Date: Mon, 8 Feb 2027 09:41:00 -0500\r\nSubject: =?iso-8859-1?q?Cotizaci=F3n?=\r\n"
    b'References: <m1@example.com>\r\nContent-Type: multipart/mixed; boundary="x"\r\n\r\n'
    b"--x\r\nContent-Type: text/html; charset=utf-8\r\n\r\n<p>Hola<img src=cid:a></p>\r\n"
    b"--x\r\nContent-Type: image/png; name*=utf-8''a%C3%B1o.png\r\nContent-ID: <a>\r\n"
    b"Content-Transfer-Encoding: base64\r\n\r\ncG5n\r\n"
    b"--x\r\nContent-Type: message/rfc822\r\n\r\nSubject: Antes\r\n\r\nPan\r\n--x--\r\n"
)
RAW_BOUNCE = (
    b'From: mailer-daemon@example.com\r\nContent-Type: multipart/report; boundary="x"\r\n\r\n'
    b"--x\r\n\r\nNot delivered\r\n--x\r\nContent-Type: message/delivery-status\r\n\r\n"
    b"Final-Recipient: rfc822; a@example.com\r\nAction: failed\r\n\r\n"
    b"--x\r\nContent-Type: text/rfc822-headers\r\n\r\nMessage-ID: <m1@example.com>\r\n--x--\r\n"
)
FRAGMENTS = [b"\x00", b"\xff", b"\r\n", b'"', b"<", b"(", b";", b"*0*=", b"=?utf-7?q?+2AA-?="]
MUTATIONS = st.lists(
    st.tuples(
        st.integers(0, len(RAW_EMAIL)),
        st.integers(0, 12),
        st.sampled_from(FRAGMENTS) | st.binary(max_size=6),
    ),
    min_size=1,
    max_size=8,
)


def send_new_email(api, smtp_server, **fields):
    """Return the email as its recipients got it."""
    post_email(api, **fields)
    run_jobs()
    return smtp_server.mailbox.list_emails()[-1].message


def test_email_opens_an_unread_conversation_with_its_subject(channel):
    conversation = receive_customer_email(channel).conversation

    assert (conversation.subject, conversation.unread) == ("Cotización", 1)
    assert (conversation.contact.name, conversation.contact.email) == (
        "Paola León",
        CUSTOMER_ADDRESS,
    )


def test_encoded_subject_and_latin_1_body_reach_the_api_with_their_accents(api, channel):
    receive_raw_email(
        channel,
        b"From: a@example.com\r\nContent-Type: text/plain; charset=ISO-8859-1\r\n"
        b"Subject: =?ISO-8859-1?Q?Cotizaci=F3n?= para el =?UTF-8?Q?se=C3=B1or?=\r\n Pardo\r\n\r\n"
        + "¿Cuánto vale el envío?".encode("latin-1"),
    )

    (row,) = api.get("/conversations").json["items"]

    assert row["subject"] == "Cotización para el señor Pardo"
    assert row["lastMessage"]["snippet"] == "¿Cuánto vale el envío?"


def test_repeated_delivery_stores_one_message(channel):
    raw = build_customer_email().as_bytes()

    receive_raw_email(channel, raw)
    receive_raw_email(channel, raw)

    assert len(list_messages(channel)) == 1


def test_reply_to_an_unknown_email_joins_the_thread_in_its_references(channel):
    first_email = build_customer_email()
    unseen_answer = build_customer_email(sender=OWN_ADDRESS, parent=first_email)
    first_message = receive_raw_email(channel, first_email.as_bytes())

    message = receive_customer_email(channel, parent=unseen_answer)

    assert first_message.conversation.last_message_id == message.id


def test_unrelated_email_with_the_same_subject_starts_another_thread(channel):
    first_message = receive_customer_email(channel)

    assert receive_customer_email(channel).conversation_id != first_message.conversation_id


def test_envelope_recipient_decides_the_workspace(channel, smtp_server):
    other_channel = connect_email_channel(factories.create_owner().workspace, smtp_server)

    receive_customer_email(other_channel, to=f"{channel.external_account_id}@entrada.alaorden.test")

    assert list_messages(channel) == []


@pytest.mark.parametrize("token", ["", "otro", "señal"])
def test_wrong_token_is_refused(channel, token):
    assert post_raw_email(channel, RAW_EMAIL, token=token).status_code == 401


def test_webhook_is_closed_without_a_configured_token(channel, override_config):
    override_config(inbound_email_token=None)

    assert post_raw_email(channel, RAW_EMAIL, token="None").status_code == 401


@pytest.mark.parametrize(
    "recipient", ["nadie@entrada.alaorden.test", "{token}@example.com", "\x00"]
)
def test_unknown_recipient_is_refused(channel, recipient):
    address = recipient.format(token=channel.external_account_id)

    assert post_raw_email(channel, RAW_EMAIL, recipient=address).status_code == 404


def test_attachment_larger_than_the_default_body_limit_is_stored(channel):
    message = receive_customer_email(channel, files={"catálogo.pdf": bytes(2_000_000)})

    assert [(file.file_name, file.size_bytes) for file in message.attachments] == [
        ("catálogo.pdf", 2_000_000)
    ]


def test_email_past_the_size_limit_is_refused(channel, monkeypatch):
    monkeypatch.setattr(webhook_routes, "MAX_EMAIL_BYTES", 100)

    assert post_raw_email(channel, RAW_EMAIL).status_code == 413


def test_gmail_confirmation_goes_to_the_setup_and_not_to_the_inbox(api, channel):
    post_raw_email(channel, build_forwarding_confirmation(OWN_ADDRESS, "a@b.co").as_bytes())

    assert api.get("/channels/email").json["account"]["confirmationUrl"] == CONFIRMATION_URL
    assert list_messages(channel) == []


def test_first_email_replaces_the_confirmation_with_the_receiving_state(api, channel):
    post_raw_email(channel, build_forwarding_confirmation(OWN_ADDRESS, "a@b.co").as_bytes())

    receive_customer_email(channel)

    account = api.get("/channels/email").json["account"]
    assert (account["isReceiving"], account["confirmationUrl"]) == (True, None)


def test_bounce_marks_the_send_failed(api, channel, smtp_server):
    email = send_new_email(api, smtp_server)

    post_raw_email(channel, build_bounce(email, CUSTOMER_ADDRESS))

    (message,) = list_messages(channel)
    assert (message.send_state, message.failure_reason) == (SendState.FAILED, FailureReason.BOUNCED)


def test_delay_report_leaves_the_send_unchanged(api, channel, smtp_server):
    email = send_new_email(api, smtp_server)

    post_raw_email(channel, build_bounce(email, CUSTOMER_ADDRESS, action="delayed"))

    assert [message.send_state for message in list_messages(channel)] == [SendState.SENT]


def test_bounce_of_a_copy_adds_one_notice_and_keeps_the_send(api, channel, smtp_server):
    bounce = build_bounce(send_new_email(api, smtp_server, cc=["b@example.com"]), "b@example.com")

    post_raw_email(channel, bounce)
    post_raw_email(channel, bounce)

    message, notice = list_messages(channel)
    assert message.send_state is SendState.SENT
    assert notice.details["notice"]["values"]["addresses"] == "b@example.com"


def test_bounce_cannot_fail_another_workspaces_email(api, channel, smtp_server):
    email = send_new_email(api, smtp_server)
    other_channel = connect_email_channel(factories.create_owner().workspace, smtp_server)

    post_raw_email(other_channel, build_bounce(email, CUSTOMER_ADDRESS))

    assert list_messages(channel)[0].send_state is SendState.SENT


def test_copy_of_our_own_send_is_not_stored_again(api, channel, smtp_server):
    post_raw_email(channel, send_new_email(api, smtp_server).as_bytes())

    assert len(list_messages(channel)) == 1


@pytest.mark.parametrize("original", [RAW_EMAIL, RAW_BOUNCE], ids=["email", "bounce"])
@settings(
    max_examples=100,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(mutations=MUTATIONS)
def test_mutated_email_is_stored_and_can_be_displayed(api, channel, original, mutations):
    raw = original
    for index, removed_count, fragment in mutations:
        raw = raw[:index] + fragment + raw[index + removed_count :]

    message = receive_raw_email(channel, raw)

    assert api.get(f"/emails/{message.id}/content").status_code == 200
