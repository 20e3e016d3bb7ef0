from threading import Barrier
from unittest.mock import Mock

import pytest
from sqlalchemy import select

from alaorden.channels.errors import PermanentError, RetryableError
from alaorden.channels.types import ChannelKind, FailureReason
from alaorden.channels.whatsapp.adapter import WhatsAppAdapter
from alaorden.contacts.identities import resolve_identity
from alaorden.conversations.models import Author, Message
from alaorden.database import db
from alaorden.realtime.models import Event, EventType
from tests.support import factories
from tests.support.campaigns import create_customers
from tests.support.database import fetch_all
from tests.support.jobs import run_jobs

BARRIER_TIMEOUT_SECONDS = 30


def list_campaign_message_events():
    event_types = select(Event.type).join(Message, Message.id == Event.entity_id)
    return db.session.scalars(event_types.where(Message.author == Author.CAMPAIGN)).all()


def test_request_starts_before_the_earlier_ones_return(
    create_campaign, workspace, sends, monkeypatch
):
    all_requests_started = Barrier(3)

    def send_together(adapter, account, message):
        all_requests_started.wait(BARRIER_TIMEOUT_SECONDS)
        return sends.send_message(account, message)

    monkeypatch.setattr(WhatsAppAdapter, "send_message", send_together)
    create_customers(workspace, 3)
    assert create_campaign().send()["counts"]["sent"] == 3


def test_throttled_message_is_retried_alone(create_campaign, workspace, sends):
    create_customers(workspace, 3)
    sends.errors.append(RetryableError("throttled"))
    result = create_campaign().send()
    assert (result["counts"]["sent"], len(sends.messages)) == (3, 3)


def test_refusal_fails_only_its_recipient(create_campaign, workspace, sends):
    create_customers(workspace, 3)
    sends.errors.append(PermanentError("blocked", FailureReason.RECIPIENT_UNAVAILABLE))
    counts = create_campaign().send()["counts"]
    assert (counts["sent"], counts["failed"]) == (2, 1)


def test_error_in_a_batch_keeps_the_earlier_outcomes(create_campaign, workspace, monkeypatch):
    create_customers(workspace, 3)
    campaign = create_campaign()
    campaign.queue_first_batch()
    monkeypatch.setattr(
        "alaorden.campaigns.sending_jobs.sleep", Mock(side_effect=[None, None, OSError("failed")])
    )
    with pytest.raises(OSError, match="failed"):
        run_jobs()
    assert campaign.fetch()["counts"]["sent"] == 2


def test_unexpected_adapter_error_fails_only_its_recipient(create_campaign, workspace, sends):
    create_customers(workspace, 3)
    sends.errors.append(OSError("failed"))
    counts = create_campaign().send()["counts"]
    assert (counts["sent"], counts["failed"]) == (2, 1)


def test_pause_during_a_batch_stops_its_later_messages(
    create_campaign, workspace, sends, monkeypatch
):
    create_customers(workspace, 3)
    campaign = create_campaign()
    campaign.queue_first_batch()

    def pause_instead_of_waiting(seconds):
        if seconds:
            campaign.post("pause")

    monkeypatch.setattr("alaorden.campaigns.sending_jobs.sleep", pause_instead_of_waiting)
    run_jobs()
    assert (len(sends.messages), campaign.fetch()["counts"]["pending"]) == (1, 2)


def test_customer_receives_it_in_their_existing_chat(create_campaign, conversation):
    create_campaign().send()
    assert [message.conversation_id for message in fetch_all(Message)] == [conversation.id] * 2


def test_identity_without_a_chat_gets_one(create_campaign, workspace, sends):
    resolve_identity(workspace.id, ChannelKind.WHATSAPP, factories.ANA)
    create_campaign().send()
    assert [sent.recipient.external_id for sent in sends.messages] == [factories.ANA.external_id]


def test_message_outside_the_inbox_publishes_no_event(create_campaign, workspace):
    create_customers(workspace, 1)
    create_campaign().send()
    assert list_campaign_message_events() == []


def test_message_in_an_open_chat_is_published(create_campaign, conversation):
    create_campaign().send()
    assert EventType.MESSAGE_NEW in list_campaign_message_events()


def test_reply_publishes_the_message_that_it_answers(create_campaign, workspace, whatsapp):
    factories.create_contact(workspace, phone=factories.ANA.phone)
    create_campaign().send()
    factories.receive_message(whatsapp)
    run_jobs()
    assert list_campaign_message_events() == [EventType.MESSAGE_STATE]


def test_trial_is_published(create_campaign):
    create_campaign().post("trials", {"phone": factories.ANA.phone})
    assert list_campaign_message_events() == [EventType.MESSAGE_NEW]
