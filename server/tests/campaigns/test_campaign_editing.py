from datetime import timedelta

import pytest

from alaorden.channels.types import ChannelKind
from alaorden.clock import get_now
from alaorden.message_templates.models import HeaderMediaKind, TemplateStatus
from tests.support import factories
from tests.support.campaigns import create_customers
from tests.support.channels import create_template
from tests.support.jobs import run_jobs


@pytest.fixture
def scheduled(create_campaign, owner, template):
    template.header_media_kind = HeaderMediaKind.DOCUMENT
    campaign = create_campaign(
        attachmentId=factories.create_attachment(owner).id,
        scheduledAt=get_now() + timedelta(minutes=10),
    )
    assert campaign.post("launch").json["status"] == "scheduled"
    return campaign


def test_renaming_keeps_the_template_file_and_schedule(scheduled):
    before = scheduled.fetch()
    assert scheduled.update(name="Promo de marzo").json == before | {"name": "Promo de marzo"}


def test_schedule_less_than_five_minutes_ahead_is_refused(scheduled):
    response = scheduled.update(scheduledAt=get_now() + timedelta(minutes=4, seconds=59))
    assert response.json["fieldErrors"] == {"scheduledAt": "too_soon"}


def test_unchanged_schedule_is_not_checked_again(scheduled, clock):
    clock.shift(timedelta(minutes=8))
    response = scheduled.update(name="Otra", scheduledAt=scheduled.fetch()["scheduledAt"])
    assert response.status_code == 200


def test_removing_the_schedule_returns_to_draft_instead_of_sending(scheduled):
    assert scheduled.update(scheduledAt=None).json["status"] == "draft"


def test_scheduled_campaign_cannot_be_made_unsendable(scheduled):
    response = scheduled.update(attachmentId=None)
    assert response.json["fieldErrors"] == {"attachmentId": "header_mismatch"}


def test_duplicate_keeps_its_file_after_the_original_is_deleted(scheduled, api):
    duplicate = scheduled.post("duplicate").json
    api.delete(scheduled.path)
    run_jobs()
    assert (duplicate["status"], duplicate["scheduledAt"]) == ("draft", None)
    assert api.get(f"/attachments/{duplicate['attachmentId']}").data == b"%PDF-1.4"


def test_started_campaign_cannot_be_edited(create_campaign, workspace):
    create_customers(workspace, 1)
    campaign = create_campaign()
    campaign.post("launch")
    assert campaign.update(name="Otra").status_code == 409


@pytest.mark.parametrize(
    ("values", "expected"),
    [
        ({"templateId": None}, {"templateId": "required"}),
        ({"fallbackName": ""}, {"fallbackName": "required"}),
        ({"templateValues": {}}, {"templateValues.name": "required"}),
        (
            {"templateValues": {"name": "{{nombre}}"}},
            {"templateValues.name": "unknown_placeholder"},
        ),
        ({"segmentTags": ["Nadie"]}, {"segmentTags": "no_recipients"}),
    ],
)
def test_incomplete_draft_cannot_be_launched(create_campaign, values, expected):
    assert create_campaign(**values).post("launch").json["fieldErrors"] == expected


def test_template_under_review_cannot_be_launched(create_campaign, template):
    template.status = TemplateStatus.PENDING
    response = create_campaign().post("launch")
    assert response.json["fieldErrors"] == {"templateId": "template_not_approved"}


def test_text_past_the_channels_limit_cannot_be_launched(create_campaign, workspace):
    instagram = factories.create_channel(workspace, ChannelKind.INSTAGRAM)
    response = create_campaign(channelId=instagram.id, template="ñ" * 501).post("launch")
    assert response.json["fieldErrors"] == {"template": "too_long"}


def test_template_of_another_workspace_is_not_found(create_campaign):
    foreign_template = create_template(factories.create_owner().workspace)
    assert create_campaign().update(templateId=foreign_template.id).status_code == 404


def test_agent_cannot_list_campaigns(agent_api):
    assert agent_api.get("/campaigns").status_code == 403


def test_audience_counts_recipients_and_each_exclusion(clock, api, workspace, whatsapp):
    create_customers(workspace, 2, tags=["Suba"])
    create_customers(workspace, 1, tags=["Bosa"], opt_out=True)
    create_customers(workspace, 1, tags=["Otra"])
    factories.create_contact(workspace, phone="+576015550100", tags=["Suba", "Bosa"])
    query = {"channelId": whatsapp.id, "segmentTags": ["Suba", "Bosa"]}
    audience = api.get("/campaigns/audience", query=query).json
    assert audience["recipientCount"] == 2
    assert audience["exclusions"] == [
        {"reason": "opted_out", "contactCount": 1},
        {"reason": "no_address", "contactCount": 1},
    ]


def test_audience_tells_when_a_sunday_schedule_really_goes_out(clock, api, whatsapp):
    query = {"channelId": whatsapp.id, "scheduledAt": "2027-02-14T10:00:00-05:00"}
    audience = api.get("/campaigns/audience", query=query).json
    assert (audience["sendsAt"], audience["isDelayed"]) == ("2027-02-15T07:00:00-05:00", True)


def test_trial_goes_out_at_night_and_outside_the_metrics(create_campaign, clock, sends):
    clock.shift(timedelta(hours=12))
    campaign = create_campaign()
    campaign.post("trials", {"phone": "300 555 0199"})
    run_jobs()
    assert [message.recipient.phone for message in sends.messages] == ["+573005550199"]
    assert campaign.fetch()["counts"]["sent"] == 0
