from contextlib import ExitStack
from datetime import timedelta

import pytest
from sqlalchemy import delete, text
from websockets.exceptions import ConnectionClosed

from alaorden.channels.connection import mark_channel_error
from alaorden.channels.types import ChannelErrorCode
from alaorden.database import db
from alaorden.realtime.events import publish_change
from alaorden.realtime.feed import get_last_sequence
from alaorden.realtime.models import Event
from tests.support.factories import (
    build_customer,
    create_channel,
    create_owner,
    queue_message,
    receive_message,
)
from tests.support.jobs import run_jobs
from tests.support.sockets import open_socket


@pytest.fixture
def connect(api_url):
    """Open a socket and return it with its `ready` frame."""
    with ExitStack() as stack:

        def connect_client(api, last_sequence=None):
            token = api.get_access_token()
            socket = stack.enter_context(open_socket(api_url, token, last_sequence))
            socket.ready = socket.receive_frame("ready")
            return socket

        yield connect_client


def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closure:
        socket.receive_frame("no frame has this type")
    return closure.value.rcvd.code


def get_committed_sequence(workspace):
    db.session.commit()
    return get_last_sequence(workspace.id)


def test_inbound_message_reaches_the_socket(connect, api, whatsapp):
    socket = connect(api)

    receive_message(whatsapp, "¿Tienen talla M?")

    assert socket.receive_frame("message.new")["message"]["body"] == "¿Tienen talla M?"


def test_channel_error_reaches_the_socket(connect, api, whatsapp):
    socket = connect(api)

    mark_channel_error(whatsapp, ChannelErrorCode.TOKEN_INVALID)
    db.session.commit()

    assert socket.receive_frame("channel.status")["channel"]["status"] == "error"


def test_resumed_socket_replays_each_missed_change_once(connect, api, agent, conversation, sends):
    sequence = get_committed_sequence(agent.workspace)
    queue_message(conversation)
    api.patch(f"/conversations/{conversation.id}", {"assigneeId": agent.id})
    run_jobs()

    socket = connect(api, sequence)
    frames = [socket.receive_frame() for _ in range(3)]

    assert [(frame["sequence"] - sequence, frame["type"]) for frame in frames] == [
        (1, "message.new"),
        (2, "conversation.updated"),
        (3, "message.state"),
    ]


def test_socket_asks_for_a_resync_when_events_were_deleted(connect, api, workspace, whatsapp):
    sequence = get_committed_sequence(workspace)
    receive_message(whatsapp)
    db.session.execute(delete(Event))

    assert connect(api, sequence).ready["resync"] is True


def test_rolled_back_change_publishes_no_event(workspace):
    sequence = get_committed_sequence(workspace)

    publish_change(workspace.id, "deals")
    db.session.rollback()

    assert get_committed_sequence(workspace) == sequence


def test_socket_gets_nothing_from_another_workspace(connect, api, whatsapp):
    socket = connect(api)

    receive_message(create_channel(create_owner().workspace), "Ajeno")
    receive_message(whatsapp, "Propio")

    assert socket.receive_frame("message.new")["message"]["body"] == "Propio"


def test_restricted_agent_gets_no_teammates_message(connect, agent_api, owner, conversation):
    owner.workspace.restrict_agents = True
    conversation.assignee_id = owner.id
    socket = connect(agent_api)

    receive_message(conversation.channel, "Ajeno")
    receive_message(conversation.channel, "Libre", customer=build_customer())

    assert socket.receive_frame("message.new")["message"]["body"] == "Libre"


def test_reassignment_removes_the_chat_from_a_restricted_agent(
    connect, api, agent_api, owner, conversation
):
    owner.workspace.restrict_agents = True
    socket = connect(agent_api)

    api.patch(f"/conversations/{conversation.id}", {"assigneeId": owner.id})

    assert socket.receive_frame("conversation.removed")["conversationId"] == str(conversation.id)


def test_typing_reaches_a_teammate(connect, api, agent_api, agent, conversation):
    owner_socket = connect(api)

    connect(agent_api).send_frame(type="typing", conversationId=conversation.id)

    assert owner_socket.receive_frame("typing")["memberId"] == str(agent.id)


def test_ack_releases_a_paused_stream(connect, api, workspace, monkeypatch):
    monkeypatch.setattr("alaorden.realtime.connection.MAX_UNACKNOWLEDGED_FRAMES", 1)
    socket = connect(api)
    publish_change(workspace.id, "deals")
    db.session.commit()
    first_frame = socket.receive_frame()
    publish_change(workspace.id, "contacts")
    db.session.commit()

    socket.send_frame(type="ack", sequence=first_frame["sequence"])

    assert socket.receive_frame()["resource"] == "contacts"


def test_event_arrives_after_the_listener_loses_its_connection(connect, api, whatsapp):
    socket = connect(api)
    db.session.execute(
        text("""
            SELECT pg_terminate_backend(pid) FROM pg_stat_activity
            WHERE datname = current_database() AND query LIKE 'LISTEN%'
        """)
    )

    receive_message(whatsapp, "Sigo aquí")

    assert socket.receive_frame("message.new")["message"]["body"] == "Sigo aquí"


def test_invalid_token_closes_the_socket(api_url):
    with open_socket(api_url, "not-a-token") as socket:
        assert receive_close_code(socket) == 4401


def test_socket_closes_when_its_token_expires(app, connect, api, monkeypatch):
    monkeypatch.setitem(app.config, "JWT_ACCESS_TOKEN_EXPIRES", timedelta(seconds=3))

    assert receive_close_code(connect(api)) == 4401


def test_logout_closes_the_socket(connect, api):
    socket = connect(api)

    api.post("/auth/logout")

    assert receive_close_code(socket) == 4401


def test_malformed_frame_closes_the_socket(connect, api):
    socket = connect(api)

    socket.send_frame(type="ack", sequence="many")

    assert receive_close_code(socket) == 4400


def test_compression_is_declined_because_of_its_memory(api, connect):
    socket = connect(api)

    assert "Sec-WebSocket-Extensions" not in socket.connection.response.headers
