import pytest

from alaorden.assistant.automation.rules import EMAIL_REPLY_LIMIT
from alaorden.assistant.configuration import get_assistant_config, update_assistant_config
from alaorden.assistant.faqs import create_faq
from tests.support.emails import list_messages, receive_customer_email
from tests.support.jobs import run_jobs

QUESTION = "¿Qué tallas manejan?"


@pytest.fixture(autouse=True)
def enable_assistant(workspace):
    create_faq(workspace.id, QUESTION, "Tenemos delantales en talla S, M y L.")
    update_assistant_config(get_assistant_config(workspace.id), {"enabled": True})


def test_person_gets_a_reply_that_is_marked_automatic(channel, smtp_server):
    receive_customer_email(channel, body=QUESTION)

    run_jobs()

    (email,) = smtp_server.mailbox.list_emails()
    assert email.message["Auto-Submitted"] == "auto-replied"


def test_no_reply_email_is_stored_and_not_answered(channel, smtp_server):
    receive_customer_email(channel, sender="no-reply@example.com", body=QUESTION)

    run_jobs()

    assert [message.body for message in list_messages(channel)] == [QUESTION]
    assert smtp_server.mailbox.list_emails() == []


def test_replies_to_an_unmarked_responder_stop_at_the_limit(channel, smtp_server):
    for _ in range(EMAIL_REPLY_LIMIT + 3):
        receive_customer_email(channel, sender="soporte@example.org", body=QUESTION)
        run_jobs()

    assert len(smtp_server.mailbox.list_emails()) == EMAIL_REPLY_LIMIT
