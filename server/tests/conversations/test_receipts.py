import pytest

from alaorden.channels.errors import UnknownOutcomeError
from alaorden.channels.types import FailureReason, SendState
from alaorden.channels.updates import StatusUpdate, WatermarkUpdate
from alaorden.clock import get_now
from alaorden.conversations.channel_updates import apply_channel_updates
from tests.support.factories import ANA, create_channel, create_owner, queue_message
from tests.support.jobs import run_jobs


@pytest.fixture
def sent_message(conversation, sends):
    message = queue_message(conversation)
    run_jobs()
    return message


def report_states(channel, message, *states):
    statuses = [StatusUpdate(external_id=message.external_id, send_state=state) for state in states]
    apply_channel_updates(channel, statuses)


def test_late_sent_receipt_does_not_undo_delivered(whatsapp, sent_message):
    report_states(whatsapp, sent_message, SendState.DELIVERED, SendState.SENT)

    assert sent_message.send_state is SendState.DELIVERED


def test_provider_can_fail_an_accepted_message(whatsapp, sent_message):
    report_states(whatsapp, sent_message, SendState.FAILED)

    assert sent_message.failure_reason is FailureReason.PROVIDER_REJECTED


def test_receipt_resolves_an_unknown_outcome(whatsapp, conversation, sends):
    sends.errors.append(UnknownOutcomeError("Timed out"))
    message = queue_message(conversation)
    run_jobs()
    status = StatusUpdate(external_id="wamid.B", send_state=SendState.SENT, message_id=message.id)

    apply_channel_updates(whatsapp, [status])

    assert (message.send_state, message.failure_reason) == (SendState.SENT, None)


def test_receipt_from_another_workspace_changes_nothing(sent_message):
    other_channel = create_channel(create_owner().workspace)
    status = StatusUpdate(
        external_id=sent_message.external_id,
        send_state=SendState.FAILED,
        message_id=sent_message.id,
    )

    apply_channel_updates(other_channel, [status])

    assert sent_message.send_state is SendState.SENT


def test_watermark_covers_only_earlier_messages(whatsapp, conversation, sent_message):
    watermark = WatermarkUpdate(
        customer_external_id=ANA.external_id, sent_until=get_now(), is_read=True
    )
    later_message = queue_message(conversation)
    run_jobs()

    apply_channel_updates(whatsapp, [watermark])

    assert (sent_message.read, later_message.read) == (True, False)


def test_statuses_applied_together_reach_their_own_messages(whatsapp, conversation, sends):
    first, second = queue_message(conversation), queue_message(conversation)
    run_jobs()
    statuses = [
        StatusUpdate(external_id=second.external_id, send_state=SendState.FAILED),
        StatusUpdate(external_id=first.external_id, send_state=SendState.DELIVERED),
    ]

    apply_channel_updates(whatsapp, statuses)

    assert (first.send_state, second.send_state) == (SendState.DELIVERED, SendState.FAILED)


def test_status_of_an_earlier_attempt_changes_nothing(whatsapp, sent_message):
    status = StatusUpdate(
        external_id="wamid.earlier", send_state=SendState.FAILED, message_id=sent_message.id
    )

    apply_channel_updates(whatsapp, [status])

    assert sent_message.send_state is SendState.SENT
