from datetime import timedelta
from urllib.parse import urlsplit

import pytest
from sqlalchemy import delete

from alaorden.accounts.models import Workspace
from alaorden.campaigns.models import CampaignRecipient
from alaorden.channels.errors import PermanentError
from alaorden.channels.types import ChannelKind, FailureReason, SendState
from alaorden.channels.updates import StatusUpdate
from alaorden.conversations.channel_updates import apply_channel_updates
from alaorden.conversations.models import Message
from alaorden.database import db
from alaorden.pipeline.models import StageKind
from alaorden.pipeline.queries import list_stages
from tests.support import factories
from tests.support.database import fetch_all


@pytest.fixture
def contact(workspace):
    return factories.create_contact(workspace, phone=factories.ANA.phone, email="ana@example.com")


@pytest.fixture
def sent_campaign(create_campaign, contact):
    campaign = create_campaign()
    campaign.send()
    return campaign


@pytest.fixture
def sent_email(create_campaign, workspace, contact, sends):
    channel = factories.create_channel(workspace, ChannelKind.EMAIL)
    create_campaign(channelId=channel.id, subject="Para {{name}}").send()
    return sends.messages[0]


def get_unsubscribe_path(email):
    return urlsplit(email.details["email"]["unsubscribe_url"]).path


def win_deal(api, contact, amount_cop):
    stage = next(item for item in list_stages(contact.workspace_id) if item.kind is StageKind.WON)
    body = {"contactId": contact.id, "title": "Torta", "amountCOP": amount_cop, "stageId": stage.id}
    assert api.post("/deals", body).status_code == 201


def test_repeated_and_reordered_receipts_count_one_delivery(sent_campaign, whatsapp):
    external_id = fetch_all(Message)[0].external_id
    for state in [SendState.DELIVERED, SendState.SENT, SendState.DELIVERED]:
        apply_channel_updates(whatsapp, [StatusUpdate(external_id=external_id, send_state=state)])
    counts = sent_campaign.fetch()["counts"]
    assert (counts["sent"], counts["delivered"]) == (1, 1)


def test_failure_after_acceptance_moves_from_sent_to_failed(sent_campaign, whatsapp):
    failure = StatusUpdate(
        external_id=fetch_all(Message)[0].external_id,
        send_state=SendState.FAILED,
        failure_reason=FailureReason.MARKETING_LIMIT,
    )
    apply_channel_updates(whatsapp, [failure])
    assert sent_campaign.list_recipients("sent") == []
    assert sent_campaign.list_recipients("failed")[0]["failureReason"] == "marketing_limit"


def test_several_replies_count_once(sent_campaign, whatsapp):
    factories.receive_message(whatsapp, "¿A cómo?")
    factories.receive_message(whatsapp, "La grande")
    assert sent_campaign.fetch()["counts"]["replied"] == 1


def test_message_after_a_week_is_not_a_reply(sent_campaign, whatsapp, clock):
    clock.shift(timedelta(days=8))
    factories.receive_message(whatsapp)
    assert sent_campaign.fetch()["counts"]["replied"] == 0


def test_only_deals_won_after_a_reply_are_credited(sent_campaign, api, whatsapp, contact, clock):
    win_deal(api, contact, 50_000)
    clock.shift(timedelta(minutes=1))
    factories.receive_message(whatsapp)
    win_deal(api, contact, 92_000)
    sales = api.get(f"{sent_campaign.path}/sales").json
    assert (sales["dealCount"], sales["amountCOP"], len(sales["items"])) == (1, 92_000, 1)


def test_counts_survive_the_contacts_erasure(sent_campaign, api, contact):
    api.delete(f"/contacts/{contact.id}")
    (recipient,) = sent_campaign.list_recipients("sent")
    assert (recipient["contactId"], recipient["name"]) == (None, None)


@pytest.mark.parametrize("text", ["BAJA", "no me escriban más"])
def test_request_to_stop_opts_out_and_is_not_a_reply(sent_campaign, whatsapp, contact, text):
    factories.receive_message(whatsapp, text)
    assert contact.opt_out
    assert sent_campaign.fetch()["counts"]["replied"] == 0


def test_whatsapp_refusal_for_a_marketing_stop_opts_out(create_campaign, contact, sends):
    sends.errors.append(PermanentError("131050", FailureReason.RECIPIENT_OPTED_OUT))
    create_campaign().send()
    assert contact.opt_out


def test_email_has_its_subject_and_a_visible_unsubscribe_link(sent_email):
    details = sent_email.details["email"]
    assert details["subject"] == "Para Ana Rojas"
    assert sent_email.body.endswith(details["unsubscribe_url"])


def test_one_click_unsubscribe_opts_out_without_a_login(sent_email, anonymous_api, contact):
    anonymous_api.post(get_unsubscribe_path(sent_email), data={"List-Unsubscribe": "One-Click"})
    assert contact.opt_out


def test_following_the_unsubscribe_link_only_asks(sent_email, anonymous_api, contact):
    assert "darme de baja" in anonymous_api.get(get_unsubscribe_path(sent_email)).text
    assert not contact.opt_out


def test_altered_unsubscribe_link_is_not_found(sent_email, anonymous_api):
    assert anonymous_api.post(f"{get_unsubscribe_path(sent_email)}x").status_code == 404


def test_workspace_with_a_sent_campaign_can_be_deleted(sent_campaign, workspace):
    db.session.execute(delete(Workspace).filter_by(id=workspace.id))
    assert fetch_all(CampaignRecipient) == []
