from datetime import timedelta
from itertools import pairwise

import pytest
from sqlalchemy import text

from alaorden.campaigns.dispatch import advance_sending
from alaorden.campaigns.models import Campaign
from alaorden.campaigns.pacing import calculate_rate
from alaorden.channels.connection import get_channel
from alaorden.channels.types import ChannelKind
from alaorden.channels.whatsapp.throughput import BUSINESS_APP_THROUGHPUT, THROUGHPUT_SETTING
from alaorden.conversations.models import Message
from alaorden.database import db
from dev.providers.client import create_fake_account
from tests.support import factories
from tests.support.campaigns import create_customers
from tests.support.channels import connect_account
from tests.support.database import count_rows, fetch_all


@pytest.fixture
def business_app_number(whatsapp):
    """Its campaigns send 16 messages a second."""
    whatsapp.settings = {THROUGHPUT_SETTING: str(BUSINESS_APP_THROUGHPUT)}


def list_request_gaps():
    start_times = sorted(message.send_started_at for message in fetch_all(Message))
    return [(later - earlier).total_seconds() for earlier, later in pairwise(start_times)]


@pytest.mark.parametrize(
    ("number_fields", "expected_rate"),
    [({}, 76), ({"isOnBusinessApp": True}, 16), ({"throughputLevel": "HIGH"}, 80)],
)
def test_rate_follows_the_numbers_throughput(
    api, workspace, providers_url, number_fields, expected_rate
):
    connect_account(api, create_fake_account(providers_url, ChannelKind.WHATSAPP, **number_fields))
    assert calculate_rate(get_channel(workspace.id, ChannelKind.WHATSAPP)) == expected_rate


def test_chat_messages_lower_the_rate(clock, whatsapp):
    for _ in range(10):
        factories.receive_message(whatsapp)
    assert calculate_rate(whatsapp) == 74


def test_requests_are_evenly_spaced_across_batches(create_campaign, workspace, business_app_number):
    create_customers(workspace, 12)
    campaign = create_campaign()
    campaign.post("launch")
    for _ in range(4):
        campaign.run_pending_work()
    assert list_request_gaps() == pytest.approx([1 / 16] * 11, abs=1e-4)


def test_campaigns_of_one_channel_share_its_rate(create_campaign, workspace, business_app_number):
    for tag in ["Suba", "Chapinero"]:
        create_customers(workspace, 4, tags=[tag])
        campaign = create_campaign(segmentTags=[tag])
        campaign.post("launch")
    campaign.run_pending_work()
    assert list_request_gaps() == pytest.approx([1 / 16] * 7, abs=1e-4)


def test_stalled_channel_holds_two_seconds_of_messages(
    create_campaign, workspace, business_app_number, monkeypatch
):
    monkeypatch.setattr("alaorden.campaigns.sending_jobs.start_send", lambda message_id: None)
    for tag in ["Suba", "Chapinero"]:
        create_customers(workspace, 40, tags=[tag])
        campaign = create_campaign(segmentTags=[tag])
        campaign.post("launch")
    campaign.run_worker(seconds=6)
    assert count_rows(Message) == 32


def test_channel_has_at_most_five_unfinished_batches(create_campaign, workspace, clock):
    create_customers(workspace, 50)
    create_campaign().post("launch")
    (campaign,) = fetch_all(Campaign)
    for _ in range(6):
        advance_sending(campaign)
        clock.shift(timedelta(seconds=1 / 76))
    batch_count = db.session.scalar(
        text("SELECT count(*) FROM procrastinate_jobs WHERE task_name LIKE '%send_batch'")
    )
    assert batch_count == 5
