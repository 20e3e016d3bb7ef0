from collections import Counter
from datetime import timedelta

from alaorden.campaigns.jobs import enqueue_due_campaigns
from alaorden.channels.errors import AccountError, PermanentError, RetryableError
from alaorden.channels.types import ChannelKind, FailureReason, SendState
from alaorden.channels.updates import Customer
from alaorden.clock import get_now
from alaorden.conversations.models import Author, Message
from alaorden.message_templates.models import TemplateStatus
from tests.support import factories
from tests.support.campaigns import create_customers
from tests.support.database import count_rows, fetch_all, run_concurrently
from tests.support.jobs import run_jobs


def count_sends_by_contact(sends):
    return Counter(message.recipient.external_id for message in sends.messages)


def test_two_schedulers_send_each_contact_one_message(create_campaign, workspace, sends, clock):
    create_customers(workspace, 300)
    campaign = create_campaign(dailyLimit=None)
    campaign.post("launch")
    for _ in range(10):
        run_concurrently(enqueue_due_campaigns, enqueue_due_campaigns)
        run_jobs()
        clock.shift(timedelta(seconds=1))
    result = campaign.fetch()
    assert list(count_sends_by_contact(sends).values()) == [1] * 300
    assert (result["status"], result["counts"]["sent"]) == ("done", 300)


def test_contact_without_a_name_gets_the_fallback_on_whatsapp(create_campaign, workspace, sends):
    for name in ["Yeison", "Luz Dary Rojas", ""]:
        factories.create_contact(workspace, name, phone=factories.build_customer().phone)
    create_campaign().send()
    names = {message.details["template"]["values"]["name"] for message in sends.messages}
    assert names == {"Yeison", "Luz Dary Rojas", "veci"}
    assert count_rows(Message, Message.send_state == SendState.QUEUED) == 0


def test_missing_name_renders_empty_on_telegram(create_campaign, workspace, sends):
    telegram = factories.create_channel(workspace, ChannelKind.TELEGRAM)
    factories.receive_message(telegram, customer=Customer(external_id="6006"))
    create_campaign(channelId=telegram.id, template="[{{name}}] {{business}}").send()
    assert sends.bodies == ["[] La Espiga"]


def test_instagram_reaches_only_open_windows(create_campaign, workspace, sends):
    instagram = factories.create_channel(workspace, ChannelKind.INSTAGRAM)
    for customer_id, hours_ago in [("open", 23), ("closed", 25)]:
        sent_at = get_now() - timedelta(hours=hours_ago)
        factories.receive_message(
            instagram, customer=Customer(external_id=customer_id), sent_at=sent_at
        )
    campaign = create_campaign(channelId=instagram.id)
    campaign.send()
    assert list(count_sends_by_contact(sends)) == ["open"]
    assert campaign.list_recipients("excluded")[0]["exclusionReason"] == "window_closed"


def test_messenger_sends_the_file_before_the_text(create_campaign, owner, sends):
    facebook = factories.create_channel(owner.workspace, ChannelKind.FACEBOOK)
    factories.receive_message(facebook, customer=Customer(external_id="5005", name="Ana"))
    attachment = factories.create_attachment(owner)
    result = create_campaign(channelId=facebook.id, attachmentId=attachment.id).send()
    assert [(len(sent.files), sent.body) for sent in sends.messages] == [(1, ""), (0, "Hola Ana")]
    assert result["counts"]["sent"] == 1


def test_scheduled_campaign_waits_for_its_time(create_campaign, workspace, sends, clock):
    create_customers(workspace, 1)
    campaign = create_campaign(scheduledAt=get_now() + timedelta(hours=1))
    assert (campaign.send()["status"], sends.messages) == ("scheduled", [])
    clock.shift(timedelta(hours=1))
    campaign.run_worker()
    assert campaign.fetch()["status"] == "done"


def test_campaign_launched_at_night_waits_for_the_morning(create_campaign, workspace, sends, clock):
    create_customers(workspace, 1)
    clock.shift(timedelta(hours=10))
    assert (create_campaign().send()["sendsAt"], sends.messages) == (
        "2027-02-10T12:00:00+00:00",
        [],
    )


def test_message_still_queued_at_closing_time_goes_out_next_morning(
    create_campaign, workspace, sends, clock
):
    create_customers(workspace, 2)
    campaign = create_campaign()
    campaign.queue_first_batch()
    clock.shift(timedelta(hours=9))
    campaign.run_worker()
    assert (campaign.fetch()["holdReason"], sends.messages) == ("sending_hours", [])
    clock.shift(timedelta(hours=12))
    campaign.run_worker()
    assert list(count_sends_by_contact(sends).values()) == [1, 1]


def test_opt_out_after_queueing_stops_the_message(create_campaign, workspace, sends):
    (contact,) = create_customers(workspace, 1)
    campaign = create_campaign()
    campaign.queue_first_batch()
    contact.opt_out = True
    campaign.run_worker()
    assert (sends.messages, campaign.fetch()["counts"]["excluded"]) == ([], 1)


def test_contact_gets_one_campaign_a_day(create_campaign, workspace, sends):
    create_customers(workspace, 1)
    first, second = create_campaign(), create_campaign()
    first.post("launch")
    second.send()
    assert len(sends.messages) == 1


def test_contact_gets_one_channel_a_week(create_campaign, api, workspace, clock):
    create_customers(workspace, 1, email="ana@example.com")
    email = factories.create_channel(workspace, ChannelKind.EMAIL)
    create_campaign().send()
    clock.shift(timedelta(days=6))
    exclusions = api.get("/campaigns/audience", query={"channelId": email.id}).json["exclusions"]
    assert exclusions == [{"reason": "recently_contacted", "contactCount": 1}]


def test_daily_limit_spreads_the_campaign_over_days(create_campaign, workspace, sends, clock):
    create_customers(workspace, 3)
    campaign = create_campaign(dailyLimit=2)
    assert (campaign.send()["holdReason"], len(sends.messages)) == ("daily_limit", 2)
    clock.shift(timedelta(days=1))
    campaign.run_worker()
    assert (campaign.fetch()["status"], len(sends.messages)) == ("done", 3)


def test_paused_campaign_sends_nothing_until_resumed(create_campaign, workspace, sends):
    create_customers(workspace, 2)
    campaign = create_campaign()
    campaign.queue_first_batch()
    campaign.post("pause")
    campaign.run_worker()
    assert sends.messages == []
    campaign.post("resume")
    campaign.run_worker()
    assert list(count_sends_by_contact(sends).values()) == [1, 1]


def test_cancelled_campaign_leaves_no_message(create_campaign, workspace):
    create_customers(workspace, 2)
    campaign = create_campaign()
    campaign.queue_first_batch()
    campaign.post("cancel")
    campaign.run_worker()
    assert (campaign.fetch()["status"], count_rows(Message)) == ("cancelled", 0)


def test_send_interrupted_by_a_crash_is_not_repeated(create_campaign, workspace, sends):
    create_customers(workspace, 1)
    campaign = create_campaign()
    campaign.queue_first_batch()
    fetch_all(Message)[0].send_started_at = get_now()
    campaign.run_worker()
    assert sends.messages == []
    assert campaign.list_recipients("failed")[0]["failureReason"] == "outcome_unknown"


def test_token_error_pauses_without_losing_recipients(create_campaign, workspace, sends):
    create_customers(workspace, 2)
    sends.errors += [AccountError("token expired")] * 2
    result = create_campaign().send()
    assert (result["status"], result["holdReason"]) == ("paused", "channel_unavailable")
    assert result["counts"]["pending"] == 2


def test_template_that_loses_its_approval_pauses(create_campaign, workspace, template):
    create_customers(workspace, 1)
    campaign = create_campaign()
    campaign.post("launch")
    template.status = TemplateStatus.PAUSED
    campaign.run_worker()
    assert campaign.fetch()["holdReason"] == "template_unavailable"


def test_streak_of_rejections_pauses(create_campaign, workspace, sends):
    create_customers(workspace, 50)
    sends.errors += [PermanentError("rejected", FailureReason.TEMPLATE_REJECTED)] * 50
    assert create_campaign().send()["holdReason"] == "provider_rejecting"


def test_erasing_a_queued_recipient_does_not_stall_the_campaign(create_campaign, api, workspace):
    contact, _ = create_customers(workspace, 2)
    campaign = create_campaign()
    campaign.queue_first_batch()
    api.delete(f"/contacts/{contact.id}")
    campaign.run_worker()
    assert campaign.fetch()["status"] == "done"


def test_contacts_merged_during_a_campaign_get_one_message(create_campaign, api, workspace, sends):
    contact, duplicate = create_customers(workspace, 2)
    campaign = create_campaign()
    campaign.post("launch")
    api.post(f"/contacts/{contact.id}/merge", {"sourceId": duplicate.id})
    campaign.run_worker()
    assert len(sends.messages) == 1


def test_campaign_stays_out_of_the_inbox(create_campaign, api, workspace):
    create_customers(workspace, 2)
    create_campaign().send()
    assert api.get("/conversations", query={"status": "open"}).json["items"] == []


def test_reply_is_not_held_behind_a_throttled_campaign_message(create_campaign, whatsapp, sends):
    conversation = factories.receive_message(whatsapp).conversation
    sends.errors.append(RetryableError("throttled", retry_after_seconds=60))
    create_campaign().send()
    factories.queue_message(conversation, "Con gusto", Author.AGENT)
    run_jobs()
    assert sends.bodies == ["Con gusto"]
