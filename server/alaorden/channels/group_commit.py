"""Lets concurrent webhooks of one account share a transaction.

A workspace's commits run one at a time, because each numbers its events. The first request commits
at once; those that arrive meanwhile wait without a database connection, and one of them then
commits for all. No request is answered before its updates are durable.
"""

import threading
import time
from collections import deque
from collections.abc import Sequence
from dataclasses import dataclass
from weakref import WeakValueDictionary

from sqlalchemy import bindparam, select

from alaorden.channels.models import Channel
from alaorden.channels.types import ChannelKind
from alaorden.channels.updates import ChannelUpdate, StatusUpdate
from alaorden.channels.webhook_intake import UPDATES_PER_TRANSACTION, try_commit_together
from alaorden.database import db

# Statuses wait for others to join them, since a campaign causes 240 a second.
STATUS_DELAY_SECONDS = 0.15
CHANNEL_BY_ACCOUNT = select(Channel).filter_by(
    kind=bindparam("kind"), external_account_id=bindparam("account_id")
)


@dataclass(eq=False)
class Delivery:
    updates: Sequence[ChannelUpdate]
    is_taken: bool = False
    is_committed: bool = False


class AccountQueue:
    def __init__(self, kind: ChannelKind, account_id: str) -> None:
        self.parameters = {"kind": kind, "account_id": account_id}
        self.pending = deque[Delivery]()
        self.lock = threading.Lock()

    def take_group(self) -> list[Delivery]:
        group, update_count = [], 0
        while self.pending and update_count < UPDATES_PER_TRANSACTION:
            delivery = self.pending.popleft()
            delivery.is_taken = True
            group.append(delivery)
            update_count += len(delivery.updates)
        return group

    def commit_group(self, group: Sequence[Delivery]) -> None:
        channel = db.session.scalar(CHANNEL_BY_ACCOUNT, self.parameters)
        updates = [update for delivery in group for update in delivery.updates]
        if channel is not None and try_commit_together(channel, updates):
            for delivery in group:
                delivery.is_committed = True


queues = WeakValueDictionary[tuple[ChannelKind, str], AccountQueue]()


def get_queue(kind: ChannelKind, account_id: str) -> AccountQueue:
    return queues.setdefault((kind, account_id), AccountQueue(kind, account_id))


def try_commit_in_group(
    kind: ChannelKind, account_id: str, updates: Sequence[ChannelUpdate]
) -> bool:
    """Return False if the updates were not stored, so that the request applies them by itself."""
    if len(updates) > UPDATES_PER_TRANSACTION:
        return False
    queue, delivery = get_queue(kind, account_id), Delivery(updates)
    queue.pending.append(delivery)
    if all(isinstance(update, StatusUpdate) for update in updates):
        time.sleep(STATUS_DELAY_SECONDS)
    with queue.lock:
        while not delivery.is_taken:
            queue.commit_group(queue.take_group())
    return delivery.is_committed
