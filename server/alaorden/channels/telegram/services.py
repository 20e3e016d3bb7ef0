"""Keeps Telegram's updates arriving: by webhook, or with one poller per bot across all workers."""

import hashlib
from collections.abc import Sequence
from threading import Event, Thread
from uuid import UUID

from flask import Flask
from sqlalchemy import BigInteger, Connection, func, literal, select

from alaorden.channels.connection import mark_channel_error
from alaorden.channels.errors import AccountError
from alaorden.channels.models import Channel
from alaorden.channels.telegram.connection import register_webhook, uses_webhook
from alaorden.channels.telegram.polling import BotPoller
from alaorden.channels.types import ChannelKind, ChannelStatus
from alaorden.database import db, lock_row
from alaorden.jobs.background import define_service
from alaorden.jobs.queue import QueueName, define_job

SUPERVISION_INTERVAL_SECONDS = 1


def fetch_connected_channels() -> Sequence[Channel]:
    return db.session.scalars(
        select(Channel).filter_by(kind=ChannelKind.TELEGRAM, status=ChannelStatus.CONNECTED)
    ).all()


def compute_lock_id(bot_token: str) -> int:
    """A bot has one valid token, and a new token need not wait for the old one's long poll."""
    return int.from_bytes(hashlib.sha256(bot_token.encode()).digest()[:8], signed=True)


class PollerSupervisor:
    """Runs a poller for each bot whose advisory lock `lock_connection` can take."""

    def __init__(self, app: Flask, lock_connection: Connection) -> None:
        self.app = app
        self.lock_connection = lock_connection
        self.pollers: dict[int, tuple[BotPoller, Thread]] = {}

    def update_pollers(self) -> None:
        # Raises if the connection, and with it every lock, has been lost.
        self.lock_connection.execute(select(1))
        with self.app.app_context():
            accounts = [channel.to_account() for channel in fetch_connected_channels()]
        bots = {compute_lock_id(account.credentials["bot_token"]): account for account in accounts}

        for lock_id, (poller, thread) in list(self.pollers.items()):
            if lock_id not in bots or not thread.is_alive():
                poller.stop_event.set()
                del self.pollers[lock_id]
                self.lock_connection.scalar(func.pg_advisory_unlock(literal(lock_id, BigInteger)))
        for lock_id in bots.keys() - self.pollers.keys():
            if self.lock_connection.scalar(func.pg_try_advisory_lock(literal(lock_id, BigInteger))):
                account = bots[lock_id]
                poller = BotPoller(account.external_account_id, account.credentials["bot_token"])
                thread = Thread(target=poller.run, args=(self.app,), daemon=True)
                self.pollers[lock_id] = poller, thread
                thread.start()

    def stop_pollers(self) -> None:
        for poller, _ in self.pollers.values():
            poller.stop_event.set()
        # Closes the connection, which would keep its locks if it returned to the pool.
        self.lock_connection.invalidate()


@define_job(queue=QueueName.BULK)
def renew_webhook(channel_id: UUID) -> None:
    channel = db.session.get(Channel, channel_id)
    if channel is None or lock_row(channel).status is not ChannelStatus.CONNECTED:
        return
    try:
        register_webhook(channel)
    except AccountError as error:
        mark_channel_error(channel, error.code)


@define_service
def receive_telegram_updates(app: Flask, stop_event: Event) -> None:
    with app.app_context():
        if uses_webhook():
            # PUBLIC_URL may have changed since the bots were connected.
            for channel in fetch_connected_channels():
                renew_webhook.enqueue(channel.id)
            db.session.commit()
            stop_event.wait()
            return
        with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
            supervisor = PollerSupervisor(app, connection)
            try:
                while not stop_event.wait(SUPERVISION_INTERVAL_SECONDS):
                    supervisor.update_pollers()
            finally:
                supervisor.stop_pollers()
