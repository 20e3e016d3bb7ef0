from datetime import timedelta

import pytest
import time_machine

from alaorden.channels.connection import get_channel
from alaorden.channels.token_jobs import enqueue_token_refreshes
from alaorden.channels.types import ChannelKind, ChannelStatus
from alaorden.clock import get_now
from dev.providers.client import create_fake_account
from tests.support.channels import connect_account
from tests.support.jobs import run_jobs, run_tick


@pytest.fixture(params=[ChannelKind.INSTAGRAM, ChannelKind.WHATSAPP])
def account(request, providers_url):
    return create_fake_account(providers_url, request.param, appSecret="the-owners-app-secret")


@pytest.fixture
def connect_channel(api, workspace):
    def connect_with_token(account):
        connect_account(api, account)
        run_jobs()
        return get_channel(workspace.id, account.kind)

    return connect_with_token


def run_refresh(after=timedelta(days=3)):
    with time_machine.travel(get_now() + after):
        run_tick(enqueue_token_refreshes)
        run_jobs()


def test_token_younger_than_a_day_is_kept(connect_channel, account):
    channel = connect_channel(account)
    run_refresh(after=timedelta(hours=23))
    assert channel.credentials["access_token"] == account.token


def test_older_token_is_replaced(connect_channel, account):
    channel = connect_channel(account)
    run_refresh()
    assert channel.credentials["access_token"] != account.token


def test_refresh_keeps_the_app_secret(connect_channel, account):
    channel = connect_channel(account)
    run_refresh()
    assert channel.credentials["app_secret"] == account.app_secret


def test_revoked_token_sets_the_channel_to_error(connect_channel, account):
    channel = connect_channel(account)
    account.revoke_token()
    run_refresh()
    assert channel.status is ChannelStatus.ERROR


def test_permanent_whatsapp_token_is_not_exchanged_for_an_expiring_one(
    connect_channel, providers_url
):
    account = create_fake_account(providers_url, ChannelKind.WHATSAPP, hasExpiringToken=False)
    channel = connect_channel(account)
    run_refresh()
    assert channel.credentials["access_token"] == account.token


def test_signup_token_is_refreshed_with_the_operators_app_secret(connect_channel, providers_url):
    account = create_fake_account(providers_url, ChannelKind.WHATSAPP)
    channel = connect_channel(account)
    channel.credentials = {"access_token": account.token}
    run_refresh()
    assert channel.credentials["access_token"] != account.token


def test_refused_refresh_leaves_the_channel_connected(connect_channel, providers_url):
    channel = connect_channel(create_fake_account(providers_url, ChannelKind.WHATSAPP))
    channel.credentials = channel.credentials | {"app_secret": "a-replaced-secret"}
    run_refresh()
    assert channel.status is ChannelStatus.CONNECTED
