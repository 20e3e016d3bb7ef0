import io
from datetime import timedelta
from uuid import uuid4

import pytest

from alaorden.channels.adapter import ChannelAccount, OutboundMessage
from alaorden.channels.errors import PermanentError
from alaorden.channels.meta.media import is_content_url
from alaorden.channels.registry import create_adapter
from alaorden.channels.types import ChannelKind, FailureReason
from alaorden.channels.updates import Customer
from alaorden.clock import get_now
from dev.providers.client import create_fake_account
from tests.support.channels import CUSTOMER_ID

GRAPH_URL = "https://graph.facebook.com/v27.0"


@pytest.fixture(params=[ChannelKind.FACEBOOK, ChannelKind.INSTAGRAM])
def fake(request, providers_url):
    return create_fake_account(providers_url, request.param)


@pytest.fixture
def account(fake):
    return ChannelAccount(
        channel_id=uuid4(), external_account_id=fake.id, credentials=fake.credentials
    )


def send_late_reply(fake, account, is_automatic):
    fake.send_as_customer(CUSTOMER_ID, "Hola", sentAt=(get_now() - timedelta(days=2)).isoformat())
    message = OutboundMessage(
        message_id=uuid4(),
        recipient=Customer(external_id=CUSTOMER_ID),
        body="Disculpa la demora",
        is_outside_window=True,
        is_automatic=is_automatic,
    )
    create_adapter(fake.kind).send_message(account, message)


def test_agents_late_reply_carries_the_human_agent_tag(fake, account):
    send_late_reply(fake, account, is_automatic=False)
    assert fake.list_sent_messages()[0]["payload"]["tag"] == "HUMAN_AGENT"


def test_automatic_late_reply_never_carries_the_tag(fake, account):
    with pytest.raises(PermanentError) as raised:
        send_late_reply(fake, account, is_automatic=True)
    assert raised.value.reason is FailureReason.WINDOW_CLOSED


def test_withheld_profile_is_not_an_error(fake, account):
    assert create_adapter(fake.kind).fetch_customer(account, "404") is None


def test_media_is_not_downloaded_from_another_host(fake, account, api_url):
    with pytest.raises(PermanentError, match="not on a Meta host"):
        create_adapter(fake.kind).download_media(account, f"{api_url}/health", io.BytesIO())


@pytest.mark.parametrize(
    "url", ["https://lookaside.fbsbx.com/a?b=1", "https://scontent.xx.fbcdn.net/a.jpg"]
)
def test_metas_content_hosts_are_allowed(url):
    assert is_content_url(url, GRAPH_URL)


@pytest.mark.parametrize(
    "url",
    [
        "http://lookaside.fbsbx.com/a",
        "https://lookaside.fbsbx.com.example/a",
        "https://lookaside.fbsbx.com@other.example/a",
        "https://other.example/.fbcdn.net",
        "https://[",
        "",
    ],
)
def test_other_urls_are_not_content_urls(url):
    assert not is_content_url(url, GRAPH_URL)
