"""The worker's real consumers, with one workspace whose slow work never finishes."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from queue import SimpleQueue
from threading import Event

import pytest

from alaorden.assistant.automation import jobs as assistant_jobs
from alaorden.channels.models import Channel
from alaorden.channels.registry import load_adapter_classes
from alaorden.channels.types import ChannelKind, MediaKind
from alaorden.channels.updates import Customer, InboundMedia
from alaorden.config import get_config
from alaorden.database import db
from alaorden.worker import consume_queues, create_worker_app
from tests.support.factories import (
    build_customer,
    create_channel,
    create_owner,
    queue_message,
    receive_message,
)

TIMEOUT_SECONDS = 60
# More than the threads of any queue.
JOB_COUNT = 10


def enqueue_chat_replies(workspace, job_count):
    channel = create_channel(workspace, ChannelKind.WHATSAPP)
    for _ in range(job_count):
        queue_message(receive_message(channel, customer=build_customer()).conversation)


def enqueue_emails(workspace, job_count):
    channel = create_channel(workspace, ChannelKind.EMAIL)
    for index in range(job_count):
        address = f"cliente{index}@example.com"
        customer = Customer(external_id=address, email=address)
        queue_message(receive_message(channel, customer=customer).conversation)


def enqueue_downloads(workspace, job_count):
    channel = create_channel(workspace, ChannelKind.WHATSAPP)
    for _ in range(job_count):
        receive_message(channel, media=(InboundMedia(kind=MediaKind.DOCUMENT, reference="1"),))


def enqueue_assistant_replies(workspace, job_count):
    channel = create_channel(workspace, ChannelKind.WHATSAPP)
    for _ in range(job_count):
        assistant_jobs.schedule_reply(receive_message(channel, customer=build_customer()))


class FakePeer:
    """Stands in for the providers and the language model. It blocks the calls of one workspace."""

    def __init__(self, slow_workspace_id):
        self.slow_workspace_id = slow_workspace_id
        self.released = Event()
        self.served_workspace_ids = SimpleQueue()

    def serve_workspace(self, workspace_id):
        if workspace_id == self.slow_workspace_id:
            self.released.wait()
        self.served_workspace_ids.put(workspace_id)

    def send_message(self, account, message):
        self.serve_workspace(db.session.get_one(Channel, account.channel_id).workspace_id)
        return str(message.message_id)

    def download_media(self, account, reference, target):
        self.serve_workspace(db.session.get_one(Channel, account.channel_id).workspace_id)

    def respond_to_burst(self, conversation, burst):
        self.serve_workspace(conversation.workspace_id)


@pytest.fixture
def peer(workspace, sends, monkeypatch):
    peer = FakePeer(workspace.id)
    for adapter_class in load_adapter_classes().values():
        monkeypatch.setattr(adapter_class, "send_message", peer.send_message)
        monkeypatch.setattr(adapter_class, "download_media", peer.download_media)
    monkeypatch.setattr(assistant_jobs, "respond_to_burst", peer.respond_to_burst)
    return peer


@contextmanager
def run_consumers(peer):
    db.session.commit()
    config, stop_requested = get_config(), asyncio.Event()
    app = create_worker_app(config)
    with (
        asyncio.Runner(loop_factory=asyncio.new_event_loop) as runner,
        ThreadPoolExecutor() as executor,
    ):
        loop = runner.get_loop()
        consumers = executor.submit(runner.run, consume_queues(app, config, stop_requested))
        try:
            yield
        finally:
            peer.released.set()
            loop.call_soon_threadsafe(stop_requested.set)
            consumers.result()
    with app.app_context():
        db.engine.dispose()


@pytest.mark.parametrize(
    "enqueue_slow_jobs", [enqueue_emails, enqueue_downloads, enqueue_assistant_replies]
)
class TestSlowWorkspace:
    def test_chat_reply_of_another_workspace_is_sent(self, workspace, peer, enqueue_slow_jobs):
        other_workspace = create_owner().workspace
        enqueue_slow_jobs(workspace, JOB_COUNT)
        enqueue_chat_replies(other_workspace, 1)

        with run_consumers(peer):
            assert peer.served_workspace_ids.get(timeout=TIMEOUT_SECONDS) == other_workspace.id

    def test_same_work_of_another_workspace_runs(self, workspace, peer, enqueue_slow_jobs):
        other_workspace = create_owner().workspace
        enqueue_slow_jobs(workspace, JOB_COUNT)
        enqueue_slow_jobs(other_workspace, 1)

        with run_consumers(peer):
            assert peer.served_workspace_ids.get(timeout=TIMEOUT_SECONDS) == other_workspace.id
