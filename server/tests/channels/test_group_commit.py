from concurrent.futures import ThreadPoolExecutor

import pytest

from alaorden.api.errors import ApiError
from alaorden.channels.group_commit import get_queue
from alaorden.conversations.hooks import message_received
from alaorden.database import db
from dev.providers.meta.whatsapp_payloads import build_message
from tests.support.channels import (
    build_customer_message,
    fetch_messages,
    post_meta_webhook_over_http,
)
from tests.support.database import record_queries
from tests.support.servers import wait_until


@pytest.fixture
def post_as_group(api_url, whatsapp):
    """Post one webhook per message while the account's queue is busy, and return the statuses."""
    account_id = whatsapp.external_account_id
    queue = get_queue(whatsapp.kind, account_id)
    db.session.commit()

    def post_message(message):
        return post_meta_webhook_over_http(api_url, build_message(account_id, message)).status_code

    def post_messages(*messages):
        with ThreadPoolExecutor(len(messages)) as executor, queue.lock:
            statuses = executor.map(post_message, messages)
            wait_until(lambda: len(queue.pending) == len(messages))
        return list(statuses)

    return post_messages


def test_waiting_webhooks_share_one_transaction(post_as_group):
    with record_queries() as statements:
        post_as_group(*(build_customer_message(text) for text in ("Uno", "Dos", "Tres")))

    assert sum("event_counters" in statement for statement in statements) == 1


def test_every_webhook_of_a_group_is_stored(post_as_group, whatsapp):
    statuses = post_as_group(*(build_customer_message(text) for text in ("Uno", "Dos", "Tres")))

    assert statuses == [200] * 3
    assert {message.body for message in fetch_messages(whatsapp)} == {"Uno", "Dos", "Tres"}


def test_repeat_within_a_group_is_stored_once(post_as_group, whatsapp):
    message = build_customer_message("Hola")

    post_as_group(message, message)

    [stored_message] = fetch_messages(whatsapp)
    assert stored_message.conversation.unread == 1


def test_failing_update_does_not_affect_the_rest_of_its_group(post_as_group, whatsapp, monkeypatch):
    def refuse_message(message):
        if message.body == "Mala":
            raise ApiError(503, "unavailable", "The subscriber failed")

    monkeypatch.setattr(message_received, "emit", refuse_message)

    statuses = post_as_group(*(build_customer_message(text) for text in ("Uno", "Mala", "Tres")))

    assert statuses == [200, 503, 200]
    assert {message.body for message in fetch_messages(whatsapp)} == {"Uno", "Tres"}
