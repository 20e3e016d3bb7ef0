"""Seeded property tests: no correctly signed webhook, however malformed, causes an HTTP 500."""

import copy
import random

import pytest

from alaorden.channels.types import ChannelKind
from dev.providers.accounts import StoredFile
from dev.providers.meta import messenger_payloads, whatsapp_payloads
from dev.providers.simulator.inbound import FILE_TYPES, list_message_types
from dev.providers.telegram.payloads import build_update
from tests.support import factories
from tests.support.channels import (
    CHAT_KINDS,
    CUSTOMER_ID,
    build_customer_message,
    post_meta_webhook,
    post_telegram_webhook,
)

MUTATION_COUNT = 250
FILE = StoredFile(id="3003", name="menú.pdf", mime_type="application/pdf", content=b"")
REPLACEMENTS = [
    *(None, True, 0, -1, 2**31, 2**70, 10**400, 1e308, float("nan"), float("inf")),
    *("", " ", "0", "-1", "1e999", "+", "\x00", "a\x00b", "\ud83d", "ñ" * 9000, "%00/../x"),
    *("text", "image", "system", "edit", "reaction", "failed"),
    *([], [None], [[]], [{}], {}, {"id": {}}, {"type": []}),
]


def build_valid_payloads(kind, account_id, first_id):
    messages = [
        build_customer_message(
            id=str(index),
            type=message_type,
            target_id="1",
            file=FILE if message_type in FILE_TYPES else None,
        )
        for index, message_type in enumerate(list_message_types(kind), start=first_id)
    ]
    if kind is ChannelKind.TELEGRAM:
        return [build_update(message) for message in messages]
    if kind is ChannelKind.WHATSAPP:
        return [
            *(whatsapp_payloads.build_message(account_id, message) for message in messages),
            *build_whatsapp_events(account_id),
        ]
    receipts = [{"delivery": {"mids": ["1"], "watermark": 1799600000000}}, {"read": {"mid": "1"}}]
    return [
        *(
            messenger_payloads.build_message(
                kind, account_id, message, message.file and "https://x/y"
            )
            for message in messages
        ),
        *(messenger_payloads.build_event(kind, account_id, CUSTOMER_ID, item) for item in receipts),
    ]


def build_whatsapp_events(account_id):
    sender = {"id": "90", "from": CUSTOMER_ID}
    change = {"wa_id": "573009998877", "user_id": "CO.2", "previous_user_id": "CO.1"}
    order = {"product_items": [{"product_retailer_id": "pan", "quantity": 2, "item_price": 900}]}
    preference = {"wa_id": CUSTOMER_ID, "category": "marketing_messages", "value": "stop"}
    values = [
        {"messages": [sender | {"type": "system", "system": change}]},
        {"messages": [sender | {"type": "order", "order": order}]},
        {"user_preferences": [preference]},
    ]
    return [
        *(whatsapp_payloads.build_change(account_id, value) for value in values),
        whatsapp_payloads.build_status(account_id, "1", "failed", error_code=131026),
        whatsapp_payloads.build_change(account_id, {}, "message_template_status_update"),
    ]


def list_slots(value):
    """Return every (container, key) pair inside `value`."""
    if not isinstance(value, dict | list):
        return []
    keys = list(value) if isinstance(value, dict) else range(len(value))
    return [slot for key in keys for slot in [(value, key), *list_slots(value[key])]]


def mutate_payload(payload, generator):
    mutated = copy.deepcopy(payload)
    slots = list_slots(mutated)
    for container, key in generator.sample(slots, generator.randint(1, 2)):
        if isinstance(container, dict) and generator.random() < 0.2:
            del container[key]
        else:
            container[key] = generator.choice(REPLACEMENTS)
    return mutated


@pytest.mark.parametrize("kind", CHAT_KINDS)
def test_mutated_webhook_is_acknowledged(workspace, kind):
    channel = factories.create_channel(workspace, kind)
    factories.receive_message(channel, external_id="1")
    generator = random.Random(kind.value)
    for index in range(MUTATION_COUNT):
        # New message IDs keep the mutations from being skipped as duplicates.
        payloads = build_valid_payloads(kind, channel.external_account_id, first_id=index * 100 + 1)
        payload = mutate_payload(generator.choice(payloads), generator)
        if kind is ChannelKind.TELEGRAM:
            response = post_telegram_webhook(channel, payload)
        else:
            response = post_meta_webhook(payload)
        assert response.status_code == 200, payload


@pytest.mark.parametrize("body", [b"", b"[]", b"{", b"\xff\xfe", b"[" * 100_000], ids=range(5))
def test_body_that_is_not_a_json_object_is_a_bad_request(anonymous_api, body):
    assert anonymous_api.post("/webhooks/meta", data=body).status_code == 400
