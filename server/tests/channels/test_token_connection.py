import pytest

from alaorden.channels.connection import get_channel
from alaorden.channels.types import ChannelKind, ChannelStatus, SendState
from dev.providers.client import create_fake_account
from tests.support import factories
from tests.support.api_client import ApiClient
from tests.support.channels import CHAT_KINDS, CUSTOMER_ID, connect_account, fetch_messages
from tests.support.jobs import run_jobs
from tests.support.servers import allocate_port

META_KINDS = [kind for kind in CHAT_KINDS if kind is not ChannelKind.TELEGRAM]


@pytest.fixture
def create_account(providers_url):
    return lambda kind: create_fake_account(providers_url, kind, appSecret="the-owners-app-secret")


@pytest.mark.parametrize("kind", CHAT_KINDS)
def test_valid_token_connects_its_account(api, create_account, kind):
    account = create_account(kind)
    channel = connect_account(api, account).json
    assert (channel["status"], channel["externalAccountId"]) == ("connected", account.id)


@pytest.mark.parametrize("kind", CHAT_KINDS)
def test_response_holds_no_token(api, create_account, kind):
    account = create_account(kind)
    assert account.token not in connect_account(api, account).text


@pytest.mark.parametrize("kind", CHAT_KINDS)
def test_revoked_token_is_reported_on_its_field(api, create_account, kind):
    account = create_account(kind)
    account.revoke_token()
    assert list(connect_account(api, account).json["fieldErrors"].values()) == ["token_rejected"]


@pytest.mark.parametrize("kind", CHAT_KINDS)
def test_account_of_another_workspace_is_refused(api, create_account, kind):
    account = create_account(kind)
    connect_account(ApiClient(factories.create_owner()), account)
    assert connect_account(api, account).json["code"] == "account_in_use"


@pytest.mark.parametrize("kind", META_KINDS)
def test_connecting_subscribes_to_the_accounts_webhooks(api, create_account, kind):
    account = create_account(kind)
    connect_account(api, account)
    assert account.get_state()["isSubscribed"]


@pytest.mark.parametrize("kind", META_KINDS)
def test_webhook_signed_by_the_owners_app_arrives(api, workspace, create_account, kind):
    account = create_account(kind)
    connect_account(api, account)
    account.send_as_customer(CUSTOMER_ID, "Hola")
    assert [message.body for message in fetch_messages(get_channel(workspace.id, kind))] == ["Hola"]


@pytest.mark.parametrize("kind", META_KINDS)
def test_secret_of_another_app_is_reported_on_its_field(api, create_account, kind):
    response = connect_account(api, create_account(kind), appSecret="wrong")
    assert response.json["fieldErrors"] == {"appSecret": "secret_rejected"}


@pytest.mark.parametrize(
    ("field", "code"),
    [("phoneNumberId", "number_not_found"), ("businessAccountId", "account_not_found")],
)
def test_whatsapp_id_that_the_token_does_not_own_is_refused(api, create_account, field, code):
    response = connect_account(api, create_account(ChannelKind.WHATSAPP), **{field: "123"})
    assert response.json["fieldErrors"] == {field: code}


@pytest.mark.parametrize("token", ["123:abc/../x", "123:abc def", "ñ", "123:a\nb"])
def test_malformed_bot_token_is_refused(api, token):
    response = api.post("/channels/telegram", {"botToken": token})
    assert response.json["fieldErrors"] == {"botToken": "invalid"}


def test_unreachable_provider_is_not_reported_as_a_bad_token(api, create_account, override_config):
    account = create_account(ChannelKind.TELEGRAM)
    override_config(telegram_api_url=f"http://127.0.0.1:{allocate_port()}")
    assert connect_account(api, account).json["code"] == "provider_unavailable"


def test_https_address_registers_a_telegram_webhook(api, create_account, override_config):
    override_config(public_url="https://alaorden.example")
    bot = create_account(ChannelKind.TELEGRAM)
    channel_id = connect_account(api, bot).json["id"]
    expected_url = f"https://alaorden.example/webhooks/telegram/{channel_id}"
    assert bot.get_state()["webhookUrl"] == expected_url


def test_refused_workspace_does_not_redirect_the_bots_webhook(api, create_account, override_config):
    override_config(public_url="https://alaorden.example")
    bot = create_account(ChannelKind.TELEGRAM)
    channel_id = connect_account(api, bot).json["id"]
    connect_account(ApiClient(factories.create_owner()), bot)
    assert bot.get_state()["webhookUrl"].endswith(channel_id)


def test_changing_the_page_unsubscribes_the_previous_one(api, create_account):
    previous = create_account(ChannelKind.FACEBOOK)
    connect_account(api, previous)
    connect_account(api, create_account(ChannelKind.FACEBOOK))
    assert not previous.get_state()["isSubscribed"]


def test_reconnecting_sends_the_message_that_waited(api, workspace, create_account):
    account = create_account(ChannelKind.WHATSAPP)
    connect_account(api, account)
    channel = get_channel(workspace.id, ChannelKind.WHATSAPP)
    new_token = account.revoke_token()
    reply = factories.queue_message(factories.receive_message(channel).conversation)
    run_jobs()
    assert (channel.status, reply.send_state) == (ChannelStatus.ERROR, SendState.QUEUED)

    connect_account(api, account, new_token)
    run_jobs()
    assert [sent["text"] for sent in account.list_sent_messages()] == [reply.body]
