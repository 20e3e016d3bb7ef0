import pytest

from tests.support.emails import (
    CUSTOMER_ADDRESS,
    OWN_ADDRESS,
    build_customer_email,
    receive_raw_email,
)

GMAIL_FAILURE = (
    "mx.google.com; spf=softfail smtp.mailfrom=example.com;"
    " dmarc=fail (p=NONE sp=NONE dis=NONE) header.from=example.com"
)
MICROSOFT_FAILURE = "spf=none smtp.mailfrom=example.net;dmarc=fail action=none"
DMARC_PASS = "mx.google.com; spf=fail smtp.mailfrom=example.com; dmarc=pass header.from=example.com"


def receive_with_results(channel, *results, **fields):
    email = build_customer_email(**fields)
    for result in results:
        email["Authentication-Results"] = result
    return receive_raw_email(channel, email.as_bytes())


@pytest.mark.parametrize(
    "results", [[GMAIL_FAILURE], [MICROSOFT_FAILURE], [DMARC_PASS, GMAIL_FAILURE]]
)
def test_dmarc_failure_is_not_filed_under_the_claimed_sender(channel, results):
    message = receive_with_results(channel, *results)
    assert message.conversation.contact.name == "Remitente sin verificar"


@pytest.mark.parametrize("results", [[], [DMARC_PASS]])
def test_other_email_is_filed_under_its_sender(channel, results):
    message = receive_with_results(channel, *results)
    assert message.conversation.contact.email == CUSTOMER_ADDRESS


def test_dmarc_failure_does_not_join_the_thread_that_it_references(channel):
    parent = build_customer_email()
    genuine_message = receive_raw_email(channel, parent.as_bytes())
    forged_message = receive_with_results(channel, GMAIL_FAILURE, parent=parent)
    assert forged_message.conversation_id != genuine_message.conversation_id


def test_dmarc_failure_is_not_answered_automatically(channel):
    assert not receive_with_results(channel, GMAIL_FAILURE).allows_automatic_reply


def test_dmarc_failure_is_not_stored_as_the_business_own_message(channel):
    message = receive_with_results(channel, GMAIL_FAILURE, sender=OWN_ADDRESS, to=CUSTOMER_ADDRESS)
    assert message.direction == "in"
