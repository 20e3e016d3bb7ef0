import re
from datetime import timedelta
from uuid import uuid4

import httpx
import pytest
import time_machine

from alaorden.accounts.models import Role
from alaorden.channels.authorization.jobs import expire_authorizations
from alaorden.channels.connection import get_channel
from alaorden.channels.types import ChannelErrorCode, ChannelKind, ChannelStatus
from alaorden.channels.whatsapp.throughput import THROUGHPUT_SETTING
from alaorden.clock import get_now
from alaorden.database import db
from dev.providers.client import create_fake_account
from dev.providers.credentials import WHATSAPP_SIGNUP_CONFIG_ID
from dev.providers.webhooks import http_client
from tests.support import factories
from tests.support.jobs import run_tick

LOGIN_KINDS = [ChannelKind.FACEBOOK, ChannelKind.INSTAGRAM]
EXPIRED_TEXT = "ya se usó o venció"

pytestmark = pytest.mark.usefixtures("providers_url")


class Flow:
    """An authorisation that the owner has started, followed as a browser would."""

    def __init__(self, api, workspace, kind, **options):
        self.api = api
        self.channel = get_channel(workspace.id, kind)
        self.path = f"/channels/{self.channel.id}/authorization"
        self.url = api.post(self.path, options).json["url"]

    def request_page(self, method, url, **form):
        db.session.commit()
        return http_client.request(method, url, data=form or None)

    def get_callback_url(self, names="Mi negocio", decision="allow"):
        return self.request_page("POST", self.url, names=names, decision=decision).headers[
            "Location"
        ]

    def log_in(self, **consent):
        return self.request_page("GET", self.get_callback_url(**consent))

    def choose_account(self, page, index=0):
        state = re.search(r'name="state" value="(.+?)"', page.text)[1]
        account_id = re.findall(r'name="account_id" value="(.+?)"', page.text)[index]
        return self.request_page(
            "POST", page.url.join("choice"), state=state, account_id=account_id
        )

    def sign_up(self, providers_url, account, **changes):
        query = httpx.QueryParams(config_id=WHATSAPP_SIGNUP_CONFIG_ID)
        name = account.get_state()["name"]
        dialog = self.request_page(
            "POST", f"{providers_url}/meta/dialog/signup?{query}", names=name, decision="allow"
        )
        form = {
            "state": httpx.URL(self.url).params["state"],
            "code": re.search(r'code: "(.+?)"', dialog.text)[1],
            "event": "FINISH",
            "business_account_id": account.business_account_id,
        }
        return self.request_page(
            "POST", httpx.URL(self.url).join("whatsapp/callback"), **form | changes
        )

    def get_outcome(self):
        authorization = self.api.get(self.path).json
        return authorization["status"], authorization["error"]


@pytest.fixture
def start_flow(api, workspace):
    return lambda kind=ChannelKind.FACEBOOK, **options: Flow(api, workspace, kind, **options)


@pytest.fixture
def number(providers_url):
    return create_fake_account(providers_url, ChannelKind.WHATSAPP, name=str(uuid4()))


def test_starting_shows_the_channel_as_connecting(start_flow):
    assert start_flow().channel.status is ChannelStatus.CONNECTING


@pytest.mark.parametrize("kind", LOGIN_KINDS)
def test_login_connects_the_confirmed_account(start_flow, kind):
    flow = start_flow(kind)
    flow.choose_account(flow.log_in())
    assert (flow.get_outcome(), flow.channel.status) == (("succeeded", None), "connected")


@pytest.mark.parametrize("kind", LOGIN_KINDS)
def test_login_names_the_workspace_before_connecting(start_flow, workspace, kind):
    flow = start_flow(kind)
    assert workspace.name in flow.log_in().text
    assert flow.channel.status is ChannelStatus.CONNECTING


def test_the_chosen_page_is_connected(start_flow):
    flow = start_flow()
    flow.choose_account(flow.log_in(names="Sede Norte, Sede Sur"), index=1)
    assert flow.channel.display_name == "Sede Sur"


def test_page_name_stays_text(start_flow):
    assert "&lt;b&gt;Sede" in start_flow().log_in(names="<b>Sede").text


def test_choice_page_holds_no_token(start_flow):
    assert "EAA" not in start_flow().log_in().text


def test_denial_leaves_the_channel_disconnected_with_the_reason(start_flow):
    flow = start_flow()
    flow.log_in(decision="deny")
    assert flow.channel.status is ChannelStatus.DISCONNECTED
    assert flow.channel.last_error is ChannelErrorCode.AUTHORIZATION_DENIED


def test_login_without_pages_fails(start_flow):
    flow = start_flow()
    flow.log_in(names=" ")
    assert flow.get_outcome() == ("failed", "authorization_failed")


def test_failed_attempt_leaves_a_connected_account_working(start_flow, workspace):
    channel = factories.create_channel(workspace, ChannelKind.FACEBOOK)
    start_flow().log_in(decision="deny")
    assert (channel.status, channel.last_error) == (ChannelStatus.CONNECTED, None)


def test_state_works_only_once(start_flow):
    flow = start_flow()
    flow.log_in()
    assert EXPIRED_TEXT in flow.log_in().text


def test_state_of_another_channel_is_refused(start_flow):
    flow = start_flow()
    url = flow.get_callback_url().replace("/facebook/", "/instagram/")
    assert EXPIRED_TEXT in flow.request_page("GET", url).text


def test_state_of_a_replaced_attempt_is_refused(start_flow):
    first = start_flow()
    start_flow()
    assert EXPIRED_TEXT in first.log_in().text


def test_state_of_a_demoted_owner_is_refused(start_flow, owner):
    flow = start_flow()
    owner.role = Role.AGENT
    assert EXPIRED_TEXT in flow.log_in().text


def test_cancelling_disconnects_the_channel(api, start_flow):
    flow = start_flow()
    api.delete(flow.path)
    assert (flow.channel.status, flow.channel.last_error) == (ChannelStatus.DISCONNECTED, None)


def test_page_left_open_cannot_undo_a_disconnection(api, start_flow):
    flow = start_flow()
    page = flow.log_in()
    api.delete(f"/channels/{flow.channel.id}/connection")
    assert EXPIRED_TEXT in flow.choose_account(page).text


def test_abandoned_attempt_expires(start_flow):
    flow = start_flow()
    with time_machine.travel(get_now() + timedelta(minutes=31)):
        run_tick(expire_authorizations)
    assert flow.channel.status is ChannelStatus.DISCONNECTED
    assert flow.channel.last_error is ChannelErrorCode.AUTHORIZATION_EXPIRED


def test_page_of_another_workspace_is_refused(start_flow, providers_url):
    page = create_fake_account(providers_url, ChannelKind.FACEBOOK, name="Ocupada")
    factories.create_channel(factories.create_owner().workspace, ChannelKind.FACEBOOK, page)
    flow = start_flow()
    flow.choose_account(flow.log_in(names="Ocupada"))
    assert (flow.get_outcome(), flow.channel.status) == (
        ("failed", "account_in_use"),
        "disconnected",
    )


def test_flow_without_operator_settings_is_not_offered(api, override_config):
    override_config(instagram_app_secret=None)
    assert api.get("/channels/setup").json["authorizationKinds"] == ["whatsapp", "facebook"]


def test_signup_registers_and_connects_the_number(start_flow, providers_url, number):
    flow = start_flow(ChannelKind.WHATSAPP)
    flow.sign_up(providers_url, number, phone_number_id=number.id)
    assert flow.channel.external_account_id == number.id
    assert number.get_state()["operations"] == ["register"]


def test_repeated_signup_does_not_register_again(start_flow, providers_url, number):
    for _ in range(2):
        start_flow(ChannelKind.WHATSAPP).sign_up(providers_url, number)
    assert number.get_state()["operations"] == ["register"]


def test_number_in_the_business_app_is_synchronised_instead(start_flow, providers_url, number):
    flow = start_flow(ChannelKind.WHATSAPP, keepsBusinessApp=True)
    flow.sign_up(providers_url, number, event="FINISH_WHATSAPP_BUSINESS_APP_ONBOARDING")
    assert number.get_state()["operations"] == ["smb_app_state_sync", "history"]


def test_number_in_the_business_app_gets_its_lower_throughput(
    start_flow, providers_url, number, whatsapp
):
    flow = start_flow(ChannelKind.WHATSAPP, keepsBusinessApp=True)
    flow.sign_up(providers_url, number, event="FINISH_WHATSAPP_BUSINESS_APP_ONBOARDING")
    db.session.expire_all()
    assert whatsapp.settings[THROUGHPUT_SETTING] == "20"


def test_signup_cannot_claim_an_account_that_its_code_does_not_own(
    start_flow, providers_url, number
):
    other = create_fake_account(providers_url, ChannelKind.WHATSAPP)
    flow = start_flow(ChannelKind.WHATSAPP)
    flow.sign_up(providers_url, number, business_account_id=other.business_account_id)
    assert flow.get_outcome() == ("failed", "authorization_failed")
