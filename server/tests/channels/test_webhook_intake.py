from functools import partial

from alaorden.channels.models import Channel
from alaorden.channels.webhook_intake import commit_updates
from alaorden.conversations.models import Message
from alaorden.database import db
from tests.support.database import count_rows, record_queries, run_concurrently
from tests.support.factories import build_customer, build_inbound_message, receive_message


def test_messages_of_one_webhook_share_a_transaction(conversation, whatsapp):
    with record_queries() as statements:
        commit_updates(whatsapp, [build_inbound_message() for _ in range(5)])

    assert sum("event_counters" in statement for statement in statements) == 1


def test_batches_with_the_same_chats_in_opposite_order_are_both_stored(whatsapp):
    customers = [build_customer() for _ in range(10)]
    for customer in customers:
        receive_message(whatsapp, customer=customer)

    def commit_batch(channel_id, batch_customers):
        messages = [build_inbound_message(customer=customer) for customer in batch_customers]
        commit_updates(db.session.get(Channel, channel_id), messages)

    run_concurrently(*(partial(commit_batch, whatsapp.id, c) for c in (customers, customers[::-1])))

    assert count_rows(Message) == 30
