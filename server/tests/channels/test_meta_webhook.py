from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import select

from alaorden.channels.types import ChannelErrorCode, ChannelKind, ChannelStatus, SendState
from alaorden.clock import get_now
from alaorden.contacts.models import Contact
from alaorden.conversations.hooks import message_received
from alaorden.conversations.models import Direction
from alaorden.database import db
from dev.providers.accounts import StoredFile
from dev.providers.client import create_fake_account
from dev.providers.credentials import INSTAGRAM_APP_SECRET, META_VERIFY_TOKEN
from dev.providers.meta import messenger_payloads, whatsapp_payloads
from tests.support import factories
from tests.support.channels import (
    CUSTOMER_ID,
    build_customer_message,
    fetch_messages,
    post_meta_webhook,
    post_meta_webhook_over_http,
)
from tests.support.jobs import run_jobs

OWN_SECRET = "the-owners-app-secret"


def build_payload(channel, text="Hola", **fields):
    message = build_customer_message(text, **fields)
    if channel.kind is ChannelKind.WHATSAPP:
        return whatsapp_payloads.build_message(channel.external_account_id, message)
    return messenger_payloads.build_message(channel.kind, channel.external_account_id, message)


def post_concurrently(api_url, payloads):
    post_payload = partial(post_meta_webhook_over_http, api_url)
    db.session.commit()
    with ThreadPoolExecutor(len(payloads)) as executor:
        return [response.status_code for response in executor.map(post_payload, payloads)]


def fetch_contacts():
    return db.session.scalars(select(Contact).order_by(Contact.name)).all()


def set_own_secret(channel):
    channel.credentials = channel.credentials | {"app_secret": OWN_SECRET}


@pytest.fixture
def instagram(workspace):
    return factories.create_channel(workspace, ChannelKind.INSTAGRAM)


def test_verification_returns_the_challenge_as_plain_text(anonymous_api):
    query = {"hub.verify_token": META_VERIFY_TOKEN, "hub.challenge": "<b>1</b>"}
    response = anonymous_api.get("/webhooks/meta", query=query)
    assert (response.text, response.mimetype) == ("<b>1</b>", "text/plain")


def test_verification_with_another_token_is_refused(anonymous_api):
    query = {"hub.verify_token": "señal", "hub.challenge": "1"}
    assert anonymous_api.get("/webhooks/meta", query=query).status_code == 403


def test_wrong_signature_stores_nothing(whatsapp):
    response = post_meta_webhook(build_payload(whatsapp), app_secret="wrong")
    assert (response.status_code, fetch_messages(whatsapp)) == (403, [])


def test_unsigned_webhook_is_refused(anonymous_api, whatsapp):
    assert anonymous_api.post("/webhooks/meta", build_payload(whatsapp)).status_code == 403


def test_owners_app_secret_is_accepted_for_their_channel(whatsapp):
    set_own_secret(whatsapp)
    post_meta_webhook(build_payload(whatsapp), OWN_SECRET)
    assert len(fetch_messages(whatsapp)) == 1


def test_owners_app_secret_cannot_write_to_another_workspace(whatsapp):
    set_own_secret(whatsapp)
    other = factories.create_channel(factories.create_owner().workspace)
    payload = build_payload(whatsapp)
    payload["entry"] += build_payload(other)["entry"]
    post_meta_webhook(payload, OWN_SECRET)
    assert fetch_messages(other) == []


def test_batch_reaches_each_of_its_accounts(whatsapp):
    other = factories.create_channel(factories.create_owner().workspace)
    payload = build_payload(whatsapp, "Uno")
    payload["entry"] += build_payload(other, "Dos")["entry"]
    post_meta_webhook(payload)
    assert [fetch_messages(channel)[0].body for channel in (whatsapp, other)] == ["Uno", "Dos"]


def test_unknown_account_is_acknowledged(app):
    payload = whatsapp_payloads.build_message("404", build_customer_message())
    assert post_meta_webhook(payload).status_code == 200


def test_batch_of_three_megabytes_is_accepted(whatsapp):
    payload = build_payload(whatsapp) | {"padding": "x" * 3_000_000}
    assert post_meta_webhook(payload).status_code == 200


def test_duplicate_webhooks_store_and_announce_one_message(api_url, whatsapp, monkeypatch):
    announced = []
    monkeypatch.setattr(message_received, "emit", announced.append)
    payload = build_payload(whatsapp, "¿Tienen talla M?", id="wamid.A1")
    statuses = post_concurrently(api_url, [payload] * 2) + post_concurrently(api_url, [payload])
    [message] = fetch_messages(whatsapp)
    assert (statuses, message.conversation.unread, len(announced)) == ([200] * 3, 1, 1)


def test_concurrent_photos_of_a_new_customer_share_one_conversation(api_url, whatsapp):
    photo = StoredFile(id="3003", name="", mime_type="image/jpeg", content=b"")
    payloads = [build_payload(whatsapp, "", type="image", file=photo) for _ in range(4)]
    post_concurrently(api_url, payloads)
    messages = fetch_messages(whatsapp)
    [conversation] = {message.conversation for message in messages}
    assert [len(message.attachments) for message in messages] == [1] * 4
    assert (len(fetch_contacts()), conversation.unread) == (1, 4)


def test_late_sent_status_does_not_undo_delivery(conversation, sends):
    message = factories.queue_message(conversation)
    run_jobs()
    states = []
    for status in ("delivered", "sent", "delivered"):
        account_id = conversation.channel.external_account_id
        post_meta_webhook(whatsapp_payloads.build_status(account_id, message.external_id, status))
        states.append(message.send_state)
    assert states == [SendState.DELIVERED] * 3


class TestDelayedMessage:
    @pytest.fixture
    def earlier_time(self):
        return get_now().replace(microsecond=0) - timedelta(hours=3)

    @pytest.fixture
    def messages(self, whatsapp, earlier_time):
        later_time = earlier_time + timedelta(minutes=5)
        post_meta_webhook(build_payload(whatsapp, "Segundo", sent_at=later_time))
        fetch_messages(whatsapp)[0].conversation.unread = 0
        post_meta_webhook(build_payload(whatsapp, "Primero", sent_at=earlier_time))
        return fetch_messages(whatsapp)

    def test_sorts_by_its_provider_time(self, messages, earlier_time):
        assert (messages[0].body, messages[0].created_at) == ("Primero", earlier_time)

    def test_counts_as_unread(self, messages):
        assert messages[0].conversation.unread == 1

    def test_does_not_move_the_last_message_or_the_window_back(self, messages):
        conversation = messages[0].conversation
        assert (
            conversation.last_message_at == conversation.last_inbound_at == messages[1].created_at
        )


def test_echo_of_our_own_reply_adds_nothing(instagram, sends):
    post_meta_webhook(build_payload(instagram), INSTAGRAM_APP_SECRET)
    reply = factories.queue_message(fetch_messages(instagram)[0].conversation, "Con gusto")
    run_jobs()
    echo = build_payload(instagram, "Con gusto", type="echo", id=reply.external_id)
    post_meta_webhook(echo, INSTAGRAM_APP_SECRET)
    assert len(fetch_messages(instagram)) == 2


def test_reply_typed_in_instagram_is_stored_once_and_not_sent_again(instagram, sends):
    post_meta_webhook(build_payload(instagram), INSTAGRAM_APP_SECRET)
    echo = build_payload(instagram, "Ya te lo aparto", type="echo")
    post_meta_webhook(echo, INSTAGRAM_APP_SECRET)
    post_meta_webhook(echo, INSTAGRAM_APP_SECRET)
    run_jobs()
    question, reply = fetch_messages(instagram)
    assert (reply.direction, reply.conversation) == (Direction.OUT, question.conversation)
    assert (len(fetch_contacts()), sends.messages) == (1, [])


@pytest.mark.parametrize(
    ("saved_phone", "sender", "stored_phone"),
    [
        ("300 555 0102", "573005550102", "+573005550102"),
        ("+52 55 5555 0103", "5215555550103", "+525555550103"),
    ],
)
def test_message_attaches_to_the_contact_with_that_phone(
    api, whatsapp, saved_phone, sender, stored_phone
):
    api.post("/contacts", {"name": "Guardada", "phone": saved_phone})
    post_meta_webhook(build_payload(whatsapp, customer_id=sender))
    assert [(contact.name, contact.phone) for contact in fetch_contacts()] == [
        ("Guardada", stored_phone)
    ]


class TestHiddenNumbers:
    @pytest.fixture
    def account(self, providers_url):
        return create_fake_account(providers_url, ChannelKind.WHATSAPP)

    @pytest.fixture
    def messages(self, workspace, account):
        channel = factories.create_channel(workspace, account=account)
        post_meta_webhook(build_payload(channel, customer_id="CO.1000000001", customer_name="Ana"))
        payload = build_payload(channel, customer_id="CO.1000000002", customer_name="Luis")
        payload["entry"][0]["changes"][0]["value"]["messages"][0]["from"] = ""
        post_meta_webhook(payload)
        return fetch_messages(channel)

    def test_become_separate_contacts_without_a_phone(self, messages):
        assert [(c.name, c.phone) for c in fetch_contacts()] == [("Ana", None), ("Luis", None)]

    def test_are_found_by_name(self, messages, api):
        assert [c["name"] for c in api.get("/contacts", query={"q": "luis"}).json["items"]] == [
            "Luis"
        ]

    def test_are_answered_at_their_user_ids(self, messages, account):
        for message in messages:
            factories.queue_message(message.conversation)
        run_jobs()
        recipients = [sent["payload"]["recipient"] for sent in account.list_sent_messages()]
        assert recipients == ["CO.1000000001", "CO.1000000002"]


def test_uninstalling_the_app_sets_the_channel_to_error(workspace, providers_url):
    account = create_fake_account(providers_url, ChannelKind.WHATSAPP)
    channel = factories.create_channel(workspace, account=account)
    value = {"event": "PARTNER_APP_UNINSTALLED"}
    post_meta_webhook(whatsapp_payloads.build_change(account.id, value, "account_update"))
    assert channel.status is ChannelStatus.ERROR
    assert channel.last_error is ChannelErrorCode.ACCESS_REVOKED


def test_facebook_contact_gets_the_name_of_their_profile(workspace, providers_url):
    account = create_fake_account(providers_url, ChannelKind.FACEBOOK)
    factories.create_channel(workspace, ChannelKind.FACEBOOK, account)
    db.session.commit()
    account.send_as_customer(CUSTOMER_ID, "Hola", customerName="Luz Dary")
    run_jobs()
    assert fetch_contacts()[0].name == "Luz Dary"
