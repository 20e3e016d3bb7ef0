"""Fixtures shared by the server tests. A test that asks for none of them needs no database."""

import os
from functools import partial

import pytest
from werkzeug.security import generate_password_hash

from alaorden.accounts.models import Role
from alaorden.app import create_app
from alaorden.channels.registry import load_adapter_classes
from alaorden.channels.types import ChannelKind
from alaorden.config import Config
from dev.providers import create_providers_app
from dev.server.databases import add_name_suffix, drop_database, prepare_database
from dev.server.settings import Ports, build_settings, get_database_url
from tests.support import factories
from tests.support.api_client import ApiClient
from tests.support.database import delete_all_rows
from tests.support.sends import SendRecorder
from tests.support.servers import allocate_port, serve_in_thread


@pytest.fixture(scope="session")
def ports():
    return Ports(*(allocate_port() for _ in Ports.__dataclass_fields__))


@pytest.fixture(scope="session")
def base_app(ports, tmp_path_factory):
    database_url = add_name_suffix(get_database_url(), f"test_{os.getpid()}")
    prepare_database(database_url, reset=True)
    settings = build_settings(database_url, ports) | {
        "storage_directory": tmp_path_factory.mktemp("attachments"),
        "assistant_reply_delay_seconds": 0,
    }
    app = create_app(Config(**settings))
    app.testing = True
    yield app
    drop_database(database_url)


@pytest.fixture
def app(base_app, monkeypatch):
    """The application, with its context pushed and an empty database."""
    hash_cheaply = partial(generate_password_hash, method="pbkdf2:sha256:1")
    monkeypatch.setattr("alaorden.accounts.registration.generate_password_hash", hash_cheaply)
    with base_app.app_context():
        yield base_app
        delete_all_rows()


@pytest.fixture
def override_config(app, monkeypatch):
    """Change settings for one test: `override_config(public_url=None)`."""

    def apply_overrides(**changes):
        config = app.extensions["alaorden.config"].model_copy(update=changes)
        monkeypatch.setitem(app.extensions, "alaorden.config", config)

    return apply_overrides


@pytest.fixture(scope="session")
def live_servers(base_app, ports):
    api_url = f"http://127.0.0.1:{ports.api}"
    with (
        serve_in_thread(base_app, ports.api),
        serve_in_thread(create_providers_app(api_url), ports.providers),
    ):
        yield


@pytest.fixture
def api_url(app, live_servers, ports):
    """The address of the API on a real socket. Commit arranged rows before calling it."""
    return f"http://127.0.0.1:{ports.api}"


@pytest.fixture
def providers_url(app, live_servers, ports):
    """The address of the fake providers, which post their webhooks to `api_url`."""
    return f"http://127.0.0.1:{ports.providers}"


@pytest.fixture
def sends(app, monkeypatch):
    """Records what the adapters are asked to send, for tests that are not about wire formats."""
    recorder = SendRecorder()
    for adapter_class in load_adapter_classes().values():
        monkeypatch.setattr(adapter_class, "send_message", recorder.send_message)
        monkeypatch.setattr(adapter_class, "fetch_customer", lambda *arguments: None)
        monkeypatch.setattr(adapter_class, "release_account", lambda *arguments: None)
    return recorder


@pytest.fixture
def owner(app):
    return factories.create_owner()


@pytest.fixture
def workspace(owner):
    return owner.workspace


@pytest.fixture
def agent(workspace):
    return factories.create_member(workspace, Role.AGENT)


@pytest.fixture
def whatsapp(workspace):
    return factories.create_channel(workspace, ChannelKind.WHATSAPP)


@pytest.fixture
def conversation(whatsapp):
    """An open WhatsApp chat with one unread message from Ana Rojas."""
    return factories.receive_message(whatsapp).conversation


@pytest.fixture
def anonymous_api(app):
    return ApiClient()


@pytest.fixture
def api(owner):
    return ApiClient(owner)


@pytest.fixture
def agent_api(agent):
    return ApiClient(agent)
