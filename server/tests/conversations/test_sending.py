from datetime import timedelta
from uuid import uuid4

import pytest

from alaorden.channels.connection import disconnect_channel
from alaorden.channels.errors import (
    AccountError,
    PermanentError,
    RetryableError,
    UnknownOutcomeError,
)
from alaorden.channels.types import ChannelStatus, FailureReason, SendState
from alaorden.channels.whatsapp.adapter import WhatsAppAdapter
from alaorden.clock import get_now
from alaorden.conversations.models import Author, ConversationStatus, Direction, Message
from alaorden.conversations.sending_jobs import MAX_SEND_ATTEMPTS
from tests.support.database import count_rows, run_concurrently
from tests.support.factories import create_channel, queue_message, receive_message
from tests.support.jobs import run_jobs

pytestmark = pytest.mark.usefixtures("sends")


def build_request(conversation, **fields):
    return {"conversationId": conversation.id, "clientId": str(uuid4()), "body": "Hola"} | fields


def test_reply_is_queued(api, conversation):
    response = api.post("/messages", build_request(conversation))

    assert (response.status_code, response.json["sendState"]) == (201, "queued")


def test_worker_sends_a_queued_reply(conversation, sends):
    message = queue_message(conversation, "Son $45.000")

    run_jobs()

    assert (sends.bodies, message.send_state) == (["Son $45.000"], SendState.SENT)


def test_repeated_client_id_returns_the_first_message(api, conversation):
    request = build_request(conversation)
    first_response = api.post("/messages", request)

    assert api.post("/messages", request).json["id"] == first_response.json["id"]


def test_repeated_client_id_makes_one_provider_request(api, conversation, sends):
    request = build_request(conversation)
    api.post("/messages", request)
    run_jobs()

    api.post("/messages", request)
    run_jobs()

    assert len(sends.messages) == 1


def test_concurrent_submissions_store_one_message(api, conversation):
    request = build_request(conversation)

    run_concurrently(*[lambda: api.post("/messages", request)] * 3)

    assert count_rows(Message, Message.direction == Direction.OUT) == 1


def test_later_message_waits_for_the_retry_of_an_earlier_one(conversation, sends, time_machine):
    sends.errors.append(RetryableError("Rate limited", retry_after_seconds=7))
    queue_message(conversation, "Primero")
    queue_message(conversation, "Segundo")

    run_jobs()
    time_machine.move_to(get_now() + timedelta(seconds=8))
    run_jobs()

    assert sends.bodies == ["Primero", "Segundo"]


def test_message_fails_after_its_last_attempt(conversation, sends, time_machine):
    sends.errors.extend([RetryableError("Unavailable")] * MAX_SEND_ATTEMPTS)
    message = queue_message(conversation)

    for _ in range(MAX_SEND_ATTEMPTS):
        run_jobs()
        time_machine.move_to(get_now() + timedelta(minutes=6))

    assert message.failure_reason is FailureReason.PROVIDER_UNAVAILABLE


def test_permanent_error_fails_the_message_with_its_reason(conversation, sends):
    sends.errors.append(PermanentError("Blocked", FailureReason.RECIPIENT_UNAVAILABLE))
    message = queue_message(conversation)

    run_jobs()

    assert message.failure_reason is FailureReason.RECIPIENT_UNAVAILABLE


def test_send_with_an_unknown_outcome_is_not_repeated(conversation, sends):
    sends.errors.append(UnknownOutcomeError("Timed out"))
    message = queue_message(conversation)

    run_jobs()

    assert (sends.messages, message.failure_reason) == ([], FailureReason.OUTCOME_UNKNOWN)


def test_send_interrupted_by_a_crash_is_not_repeated(conversation, sends):
    message = queue_message(conversation)
    message.send_started_at = get_now()

    run_jobs()

    assert (sends.messages, message.failure_reason) == ([], FailureReason.OUTCOME_UNKNOWN)


def test_retry_sends_a_failed_message(api, conversation, sends):
    sends.errors.append(UnknownOutcomeError("Timed out"))
    message = queue_message(conversation)
    run_jobs()

    api.post(f"/messages/{message.id}/retry")
    run_jobs()

    assert message.send_state is SendState.SENT


def test_retry_does_not_repeat_a_sent_message(api, conversation, sends):
    message = queue_message(conversation)
    run_jobs()

    api.post(f"/messages/{message.id}/retry")
    run_jobs()

    assert len(sends.messages) == 1


def test_token_error_sets_the_channel_to_error(conversation, whatsapp, sends):
    sends.errors.append(AccountError("Token expired"))
    queue_message(conversation)

    run_jobs()

    assert whatsapp.status is ChannelStatus.ERROR


def test_reconnecting_sends_the_waiting_messages_in_order(conversation, workspace, sends):
    sends.errors.append(AccountError("Token expired"))
    queue_message(conversation, "Primero")
    queue_message(conversation, "Segundo")
    run_jobs()

    create_channel(workspace)
    run_jobs()

    assert sends.bodies == ["Primero", "Segundo"]


def test_error_of_a_replaced_token_does_not_stop_the_new_one(
    conversation, workspace, sends, monkeypatch, time_machine
):
    def reconnect_and_refuse(*arguments):
        create_channel(workspace)
        monkeypatch.setattr(WhatsAppAdapter, "send_message", sends.send_message)
        raise AccountError("Token expired")

    monkeypatch.setattr(WhatsAppAdapter, "send_message", reconnect_and_refuse)
    queue_message(conversation, "Primero")

    run_jobs()
    time_machine.move_to(get_now() + timedelta(minutes=1))
    run_jobs()

    assert sends.bodies == ["Primero"]


def test_disconnecting_fails_the_waiting_messages(conversation, whatsapp):
    message = queue_message(conversation)

    disconnect_channel(whatsapp)

    assert message.failure_reason is FailureReason.CHANNEL_DISCONNECTED


def test_text_after_the_window_fails_with_that_reason(api, whatsapp):
    message = receive_message(whatsapp, sent_at=get_now() - timedelta(hours=24, minutes=1))

    response = api.post("/messages", build_request(message.conversation))

    assert (response.json["sendState"], response.json["failureReason"]) == (
        "failed",
        "window_closed",
    )


def test_window_is_checked_again_at_send_time(conversation, time_machine):
    message = queue_message(conversation)
    time_machine.move_to(get_now() + timedelta(hours=25))

    run_jobs()

    assert message.failure_reason is FailureReason.WINDOW_CLOSED


def test_template_is_sent_after_the_window(whatsapp, sends):
    conversation = receive_message(whatsapp, sent_at=get_now() - timedelta(days=2)).conversation
    template = {"name": "saludo", "language": "es_CO", "values": {}}
    queue_message(conversation, "Hola de nuevo", details={"template": template})

    run_jobs()

    assert sends.bodies == ["Hola de nuevo"]


def test_text_past_the_channel_limit_is_refused(api, conversation):
    response = api.post("/messages", build_request(conversation, body="a" * 4097))

    assert response.json["fieldErrors"] == {"body": "too_long"}


def test_blank_message_is_refused(api, conversation):
    response = api.post("/messages", build_request(conversation, body="  "))

    assert response.json["fieldErrors"] == {"body": "required"}


def test_note_is_never_sent(api, conversation, sends):
    note = api.post("/messages", build_request(conversation, isNote=True)).json

    api.post(f"/messages/{note['id']}/retry")
    run_jobs()

    assert sends.messages == []


def test_note_cannot_be_quoted_in_a_reply(api, conversation):
    note = api.post("/messages", build_request(conversation, isNote=True)).json

    response = api.post("/messages", build_request(conversation, replyToId=note["id"]))

    assert response.json["fieldErrors"] == {"replyToId": "invalid"}


def test_quoted_reply_carries_the_providers_id(whatsapp, sends):
    question = receive_message(whatsapp, external_id="wamid.Q1")
    queue_message(question.conversation, reply_to_id=question.id)

    run_jobs()

    assert sends.messages[0].reply_to_external_id == "wamid.Q1"


@pytest.mark.parametrize(
    ("author", "expected_status"),
    [(Author.AGENT, ConversationStatus.OPEN), (Author.CAMPAIGN, ConversationStatus.CLOSED)],
)
def test_only_an_agent_reopens_a_closed_conversation(conversation, author, expected_status):
    conversation.status = ConversationStatus.CLOSED

    queue_message(conversation, author=author)

    assert conversation.status is expected_status
