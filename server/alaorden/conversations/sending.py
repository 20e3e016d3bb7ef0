"""The steps of one send: commit that it starts, make the provider request, record the outcome."""

import logging
from collections.abc import Iterable
from contextlib import ExitStack
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from alaorden.attachments.outbound import open_outbound_file
from alaorden.channels.adapter import ChannelAccount, ChannelAdapter, OutboundMessage
from alaorden.channels.connection import mark_channel_error
from alaorden.channels.errors import (
    AccountError,
    PermanentError,
    ProviderError,
    RetryableError,
)
from alaorden.channels.models import Channel
from alaorden.channels.registry import create_adapter, get_rules
from alaorden.channels.types import ChannelStatus, FailureReason, MessageKind, SendState
from alaorden.clock import get_now
from alaorden.conversations.delivery import advance_send_state, fail_message
from alaorden.conversations.hooks import message_sending
from alaorden.conversations.models import Author, Conversation, Message
from alaorden.conversations.windows import is_window_open
from alaorden.database import db, is_among, lock_row

logger = logging.getLogger(__name__)

Outcome = str | ProviderError

LOCK_MESSAGES = (
    select(Message)
    .where(is_among(Message.id, "message_ids"))
    .order_by(Message.id)
    .options(joinedload(Message.conversation, innerjoin=True))
    .with_for_update(of=Message, key_share=True)
    .execution_options(populate_existing=True)
)
LOCK_MESSAGE_WITH_REQUEST_DATA = (
    select(Message)
    .where(Message.id == bindparam("message_id"))
    .options(
        joinedload(Message.attachments),
        joinedload(Message.conversation, innerjoin=True).options(
            joinedload(Conversation.channel, innerjoin=True),
            joinedload(Conversation.contact, innerjoin=True),
            joinedload(Conversation.identity, innerjoin=True),
        ),
    )
    .with_for_update(of=Message, key_share=True)
    .execution_options(populate_existing=True)
)


@dataclass(frozen=True)
class SendRequest:
    adapter: ChannelAdapter
    account: ChannelAccount
    message: OutboundMessage
    open_files: ExitStack

    def perform(self) -> Outcome:
        """Return the provider's message ID or its error. This step uses no database."""
        with self.open_files:
            try:
                return self.adapter.send_message(self.account, self.message)
            except ProviderError as error:
                return error


def lock_messages(message_ids: Iterable[UUID]) -> list[Message]:
    return list(db.session.scalars(LOCK_MESSAGES, {"message_ids": list(message_ids)}))


def lock_message_for_request(message_id: UUID) -> Message | None:
    parameters = {"message_id": message_id}
    message = db.session.scalars(LOCK_MESSAGE_WITH_REQUEST_DATA, parameters).unique().first()
    if message is None or message.conversation.channel.status is ChannelStatus.CONNECTED:
        return message
    channel = message.conversation.channel
    db.session.rollback()  # A channel is locked before its messages.
    lock_row(channel)  # Waits for a reconnection that has not seen this message.
    return db.session.scalars(LOCK_MESSAGE_WITH_REQUEST_DATA, parameters).unique().first()


def find_failure_reason(message: Message) -> FailureReason | None:
    conversation = message.conversation
    if conversation.channel.status is ChannelStatus.DISCONNECTED:
        return FailureReason.CHANNEL_DISCONNECTED
    needs_window = message.kind is not MessageKind.TEMPLATE
    if needs_window and not is_window_open(conversation, message.author):
        return FailureReason.WINDOW_CLOSED
    return None


def build_outbound_message(message: Message, open_files: ExitStack) -> OutboundMessage:
    conversation = message.conversation
    rules = get_rules(conversation.channel.kind)
    return OutboundMessage(
        message_id=message.id,
        recipient=conversation.identity.to_customer(),
        body=message.body,
        files=tuple(
            open_files.enter_context(open_outbound_file(attachment, rules))
            for attachment in message.attachments
        ),
        details=message.details,
        reply_to_external_id=message.reply_to.external_id if message.reply_to else None,
        is_automatic=message.author is not Author.AGENT,
        is_outside_window=not is_window_open(conversation, Author.SYSTEM),
        to_list=tuple(message.to_list),
        cc_list=tuple(message.cc_list),
    )


def refuse_message(message: Message, error: PermanentError) -> None:
    logger.info("Message %s was refused: %s", message.id, error)
    fail_message(message, error.reason)


def commit_request(message: Message) -> SendRequest:
    message_sending.emit(message)
    channel = message.conversation.channel
    adapter, account = create_adapter(channel.kind), channel.to_account()
    with ExitStack() as open_files:
        outbound_message = build_outbound_message(message, open_files)
        message.send_started_at = get_now()
        db.session.commit()
        return SendRequest(adapter, account, outbound_message, open_files.pop_all())


def start_send(message_id: UUID) -> SendRequest | None:
    """Commit that the request starts and return it, or return None if none is to be made.

    While its channel is in `error`, the message stays queued; reconnecting enqueues it again.
    A subscriber of `message_sending` can postpone the send by raising `RetryableError`.
    """
    message = lock_message_for_request(message_id)
    if message is None or message.send_state is not SendState.QUEUED:
        return None
    if message.send_started_at is not None:
        fail_message(message, FailureReason.OUTCOME_UNKNOWN)
    elif reason := find_failure_reason(message):
        fail_message(message, reason)
    elif message.conversation.channel.status is ChannelStatus.CONNECTED:
        try:
            return commit_request(message)
        except PermanentError as error:
            refuse_message(message, error)
    return None


def record_account_error(account: ChannelAccount, error: AccountError) -> ProviderError:
    """Set the channel to `error`, unless its account was replaced: that send can be retried."""
    channel = db.session.get(Channel, account.channel_id)
    if channel is None or lock_row(channel).to_account() != account:
        return RetryableError("The channel's account changed during the request")
    mark_channel_error(channel, error.code)
    return error


def record_outcome(message: Message, outcome: Outcome) -> None:
    match outcome:
        case str():
            message.external_id = outcome
            advance_send_state(message, SendState.SENT)
        case PermanentError():
            refuse_message(message, outcome)
        case AccountError() | RetryableError():
            message.send_started_at = None
        case _:
            fail_message(message, FailureReason.OUTCOME_UNKNOWN)


def finish_sends(results: Iterable[tuple[SendRequest, Outcome]]) -> dict[UUID, RetryableError]:
    """Record the outcomes, and return the errors of the messages to retry, by message ID."""
    outcomes: dict[UUID, Outcome] = {}
    for request, outcome in results:
        if isinstance(outcome, AccountError):
            outcome = record_account_error(request.account, outcome)
        outcomes[request.message.message_id] = outcome
    for message in lock_messages(outcomes):
        record_outcome(message, outcomes[message.id])
    return {
        message_id: outcome
        for message_id, outcome in outcomes.items()
        if isinstance(outcome, RetryableError)
    }
