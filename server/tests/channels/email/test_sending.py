from uuid import uuid4

import pytest

from alaorden.conversations.models import Author, Conversation
from alaorden.database import db
from tests.support import factories
from tests.support.emails import (
    CUSTOMER_ADDRESS,
    OWN_ADDRESS,
    build_customer_email,
    list_messages,
    post_email,
    receive_customer_email,
    receive_raw_email,
)
from tests.support.jobs import run_jobs


@pytest.fixture
def parent(channel):
    return receive_customer_email(channel, files={"Orden.pdf": b"%PDF"})


def post_reply(api, parent, **fields):
    return post_email(api, mode="reply", parentMessageId=parent.id, **fields)


def post_forward(api, parent, **fields):
    return post_email(
        api, mode="forward", parentMessageId=parent.id, to=["b@example.com"], **fields
    )


def deliver_emails(smtp_server):
    run_jobs()
    return smtp_server.mailbox.list_emails()


def test_new_email_leaves_from_the_business_address(api, channel, smtp_server):
    post_email(api, subject="Catálogo")

    (email,) = deliver_emails(smtp_server)

    assert email.message["From"] == f"La Espiga <{OWN_ADDRESS}>"
    assert (email.recipients, email.subject) == ((CUSTOMER_ADDRESS,), "Catálogo")


def test_answer_to_a_new_email_joins_its_thread(api, channel, smtp_server):
    conversation_id = post_email(api).json["conversationId"]
    (email,) = deliver_emails(smtp_server)

    answer = receive_customer_email(channel, parent=email.message)

    assert str(answer.conversation_id) == conversation_id


def test_reply_joins_its_parents_thread(api, parent, smtp_server):
    post_reply(api, parent)

    (email,) = deliver_emails(smtp_server)

    assert email.message["In-Reply-To"] == f"<{parent.external_id}>"
    assert email.subject == "Re: Cotización"


def test_reply_quotes_its_parent(api, parent, smtp_server):
    post_reply(api, parent)

    (email,) = deliver_emails(smtp_server)

    assert email.body.endswith("escribió:\n> ¿Cuánto valen 80 refrigerios?")


def test_reply_to_all_never_goes_to_our_own_address(api, parent, smtp_server):
    post_reply(api, parent, cc=[OWN_ADDRESS.upper(), "compras@example.com", CUSTOMER_ADDRESS])

    (email,) = deliver_emails(smtp_server)

    assert email.recipients == (CUSTOMER_ADDRESS, "compras@example.com")


def test_email_only_to_our_own_address_is_refused(api, channel):
    assert post_email(api, to=[OWN_ADDRESS]).json["fieldErrors"] == {"to": "own_address"}


def test_forward_carries_the_original_sender_and_text(api, parent, smtp_server):
    post_forward(api, parent, body="")

    (email,) = deliver_emails(smtp_server)

    assert f"De: Paola León <{CUSTOMER_ADDRESS}>" in email.body
    assert email.body.endswith("¿Cuánto valen 80 refrigerios?")


def test_forward_carries_the_chosen_attachments(api, parent, smtp_server):
    post_forward(api, parent, body="", attachmentIds=[parent.attachments[0].id])

    (email,) = deliver_emails(smtp_server)

    assert email.file_names == ["Orden.pdf"]


def test_forward_keeps_the_original_html_and_escapes_the_comment(api, channel, smtp_server):
    original = receive_customer_email(channel, html='<a href="https://example.com/">Pagar</a>')
    post_forward(api, original, body="<b>Mira</b>")

    (email,) = deliver_emails(smtp_server)

    html = email.message.get_body(("html",)).get_content()
    assert "&lt;b&gt;Mira" in html
    assert 'href="https://example.com/"' in html


def test_forward_starts_a_thread_that_the_assistant_does_not_answer(api, parent):
    conversation = db.session.get(Conversation, post_forward(api, parent).json["conversationId"])

    assert (conversation.contact.email, conversation.ai_enabled) == ("b@example.com", False)


def test_repeated_client_id_sends_one_email_in_one_thread(api, channel, smtp_server):
    client_id = str(uuid4())

    responses = [post_email(api, clientId=client_id) for _ in range(2)]

    assert responses[0].json["id"] == responses[1].json["id"]
    assert len(deliver_emails(smtp_server)) == 1


def test_line_break_in_the_subject_adds_no_header(api, channel, smtp_server):
    post_email(api, subject="Hola\r\nBcc: otro@example.com")

    (email,) = deliver_emails(smtp_server)

    assert (email.message["Bcc"], email.recipients) == (None, (CUSTOMER_ADDRESS,))


@pytest.mark.parametrize(
    "address", ["a@example.com\r\nBcc: b@example.com", "a@localhost", "ñ@a.co"]
)
def test_invalid_recipient_is_a_field_error(api, channel, address):
    assert list(post_email(api, cc=[address]).json["fieldErrors"]) == ["cc.0"]


def test_refused_email_leaves_no_conversation(api, channel):
    assert post_email(api, body="").status_code == 422
    assert db.session.query(Conversation).count() == 0


def test_new_email_needs_a_connected_channel(api):
    assert post_email(api).json["code"] == "email_not_connected"


def test_chat_message_cannot_be_the_parent(api, channel, conversation):
    response = post_email(api, mode="reply", parentMessageId=conversation.last_message_id)

    assert response.json["fieldErrors"] == {"parentMessageId": "invalid"}


def test_restricted_agent_cannot_forward_a_teammates_email(agent_api, owner, parent):
    owner.workspace.restrict_agents = True
    parent.conversation.assignee_id = owner.id

    assert post_forward(agent_api, parent).status_code == 404


def test_assistant_message_becomes_a_reply_to_the_reply_to_address(channel, smtp_server):
    inbound_email = build_customer_email()
    inbound_email["Reply-To"] = "compras@example.com"
    inbound = receive_raw_email(channel, inbound_email.as_bytes())
    factories.queue_message(inbound.conversation, author=Author.AI)

    (email,) = deliver_emails(smtp_server)

    assert email.recipients == ("compras@example.com",)
    assert email.message["In-Reply-To"] == inbound_email["Message-ID"]


def test_assistant_message_is_marked_as_automatic(parent, smtp_server):
    factories.queue_message(parent.conversation, author=Author.AI)

    (email,) = deliver_emails(smtp_server)

    assert email.message["Auto-Submitted"] == "auto-replied"


def test_refused_recipient_fails_the_message(api, channel, smtp_server):
    post_email(api, to=["inexistente@example.com"])

    run_jobs()

    assert list_messages(channel)[0].failure_reason == "recipient_unavailable"
