import asyncio
from contextlib import ExitStack, contextmanager
from datetime import time
from threading import Thread

import pytest

from alaorden.assistant.products import create_product
from alaorden.calls.settings import update_settings
from alaorden.calls.voice import session
from alaorden.calls.voice.audiosocket import FRAME_BYTES
from alaorden.calls.voice.server import serve_calls
from alaorden.company.branches import create_branch
from alaorden.config import get_config
from alaorden.database import db
from dev.providers.voice.caller import DEMO_PHONE_NUMBER, FakeCaller, register_call
from dev.providers.voice.recognizer import run_fake_recognizer
from dev.server.processes import wait_until_listening


@pytest.fixture
def business(owner):
    """A bakery with a phone line, a transfer number, one branch and one product."""
    hours = [{"weekday": day, "opens": time(8), "closes": time(18)} for day in range(7)]
    create_branch(owner.workspace_id, "Chapinero", address="Calle 60 # 9-20", hours=hours)
    create_product(owner.workspace_id, "Pandebono", price_cop=2800)
    update_settings(owner, {"phone_number": DEMO_PHONE_NUMBER, "transfer_number": "3105550001"})
    return owner.workspace


@pytest.fixture
def recognizer(override_config):
    with run_fake_recognizer() as url:
        override_config(vosk_url=url)
        yield


@pytest.fixture
def spoken_sentences(monkeypatch):
    """Replaces the synthesiser with one frame per sentence, since calls play in real time."""
    sentences = []

    def synthesize_frame(config, voice, sentence):
        sentences.append(sentence)
        return b"\1" * FRAME_BYTES

    monkeypatch.setattr(session, "synthesize_sentence", synthesize_frame)
    return sentences


@contextmanager
def run_voice_server(app):
    config, loop, stop_event = get_config(), asyncio.new_event_loop(), asyncio.Event()
    thread = Thread(target=loop.run_until_complete, args=(serve_calls(app, config, stop_event),))
    thread.start()
    try:
        wait_until_listening(config.voice_port)
        yield
    finally:
        loop.call_soon_threadsafe(stop_event.set)
        thread.join()
        loop.close()


@pytest.fixture
def place_call(app, api_url, ports, business, spoken_sentences):
    """Start the voice server with the current settings, and call it over a real socket."""
    with ExitStack() as stack:

        def connect_caller(caller_number="3005550101", call_id=None):
            db.session.commit()
            stack.enter_context(run_voice_server(app))
            call_id = call_id or register_call(api_url, DEMO_PHONE_NUMBER, caller_number)
            caller = FakeCaller(api_url, ports.voice, call_id)
            stack.callback(caller.ended.wait, 20)
            stack.callback(caller.hang_up)
            return caller

        yield connect_caller
