from contextlib import ExitStack
from uuid import uuid4

import pytest
from flask import current_app

from alaorden.channels.connection import disconnect_channel
from alaorden.channels.telegram.polling import BotPoller
from alaorden.channels.telegram.services import PollerSupervisor, renew_webhook
from alaorden.channels.types import ChannelKind, ChannelStatus
from alaorden.database import db
from dev.providers.client import create_fake_account
from dev.providers.telegram.payloads import build_update
from tests.support import factories
from tests.support.channels import (
    CUSTOMER_ID,
    build_customer_message,
    fetch_messages,
    post_telegram_webhook,
)
from tests.support.jobs import run_jobs
from tests.support.servers import wait_until

UPDATE = build_update(build_customer_message(id="12"))


@pytest.fixture
def bot(providers_url):
    return create_fake_account(providers_url, ChannelKind.TELEGRAM)


@pytest.fixture
def channel(workspace, bot):
    channel = factories.create_channel(workspace, ChannelKind.TELEGRAM, bot)
    db.session.commit()
    return channel


@pytest.fixture
def create_supervisor(app):
    with ExitStack() as stack:

        def create_with_own_connection():
            connection = db.engine.connect().execution_options(isolation_level="AUTOCOMMIT")
            supervisor = PollerSupervisor(current_app._get_current_object(), connection)
            stack.callback(supervisor.stop_pollers)
            return supervisor

        yield create_with_own_connection


def test_repeated_webhook_stores_one_message(channel):
    post_telegram_webhook(channel, UPDATE)
    post_telegram_webhook(channel, UPDATE)
    assert [message.body for message in fetch_messages(channel)] == ["Hola"]


def test_webhook_with_another_secret_is_refused(channel):
    assert post_telegram_webhook(channel, UPDATE, secret="wrong").status_code == 403


def test_webhook_of_an_unknown_channel_is_refused(anonymous_api):
    assert anonymous_api.post(f"/webhooks/telegram/{uuid4()}", UPDATE).status_code == 403


def test_new_bot_may_repeat_the_message_ids_of_the_previous_bot(workspace, channel):
    post_telegram_webhook(channel, UPDATE)
    factories.create_channel(workspace, ChannelKind.TELEGRAM)
    post_telegram_webhook(channel, UPDATE)
    assert len(fetch_messages(channel)) == 2


def test_renewal_points_the_webhook_at_the_current_address(channel, bot, override_config):
    override_config(public_url="https://nuevo.example")
    renew_webhook.enqueue(channel.id)
    run_jobs()
    assert bot.get_state()["webhookUrl"] == f"https://nuevo.example/webhooks/telegram/{channel.id}"


def test_restarted_poller_loses_and_repeats_nothing(channel, bot):
    bot.send_as_customer(CUSTOMER_ID, "Uno")
    BotPoller(bot.id, bot.token).poll_updates(timeout_seconds=0)
    bot.send_as_customer(CUSTOMER_ID, "Dos")
    BotPoller(bot.id, bot.token).poll_updates(timeout_seconds=0)
    assert [message.body for message in fetch_messages(channel)] == ["Uno", "Dos"]


def test_revoked_token_sets_the_channel_to_error(app, channel, bot):
    bot.revoke_token()
    BotPoller(bot.id, bot.token).run(app)
    assert channel.status is ChannelStatus.ERROR


def test_poller_of_a_replaced_token_leaves_the_channel_connected(app, channel, bot):
    channel.credentials = channel.credentials | {"bot_token": bot.revoke_token()}
    db.session.commit()
    BotPoller(bot.id, bot.token).run(app)
    assert channel.status is ChannelStatus.CONNECTED


def test_supervisor_delivers_a_connected_bots_messages(channel, bot, create_supervisor):
    create_supervisor().update_pollers()
    bot.send_as_customer(CUSTOMER_ID, "Hola")
    assert wait_until(lambda: fetch_messages(channel))[0].body == "Hola"


def test_second_worker_does_not_poll_the_same_bot(channel, create_supervisor):
    first, second = create_supervisor(), create_supervisor()
    first.update_pollers()
    second.update_pollers()
    assert (len(first.pollers), len(second.pollers)) == (1, 0)


def test_second_worker_takes_over_when_the_first_stops(channel, create_supervisor):
    first, second = create_supervisor(), create_supervisor()
    first.update_pollers()
    first.stop_pollers()
    assert wait_until(lambda: second.update_pollers() or second.pollers)


def test_disconnected_bot_is_no_longer_polled(channel, create_supervisor):
    supervisor = create_supervisor()
    supervisor.update_pollers()
    disconnect_channel(channel)
    db.session.commit()
    supervisor.update_pollers()
    assert supervisor.pollers == {}
