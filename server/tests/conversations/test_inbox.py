from datetime import datetime, timedelta

import pytest

from alaorden.channels.types import ChannelKind
from alaorden.conversations.models import ConversationStatus
from tests.support.database import record_queries
from tests.support.factories import (
    build_customer,
    create_channel,
    create_contact,
    create_owner,
    receive_message,
)


def create_chat(channel, name):
    return receive_message(channel, customer=build_customer(name)).conversation


def list_names(api, **query):
    return [item["contactName"] for item in api.get("/conversations", query=query).json["items"]]


def test_inbox_lists_the_latest_conversation_first(api, whatsapp):
    create_chat(whatsapp, "Ana")
    create_chat(whatsapp, "Beto")

    assert list_names(api) == ["Beto", "Ana"]


def test_cursor_continues_after_the_previous_page(api, whatsapp):
    for name in ("Ana", "Beto", "Caro"):
        create_chat(whatsapp, name)
    cursor = api.get("/conversations", query={"limit": 2}).json["nextCursor"]

    assert list_names(api, cursor=cursor) == ["Ana"]


def test_malformed_cursor_is_refused(api):
    assert api.get("/conversations?cursor=abc").json["fieldErrors"] == {"cursor": "invalid"}


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({"assignee": "mine", "status": "open"}, ["Mía"]),
        ({"assignee": "unassigned"}, ["Telegram"]),
        ({"aiEnabled": True}, ["Telegram"]),
        ({"channelKind": "telegram"}, ["Telegram"]),
        ({"q": "mia"}, ["Mía"]),
        ({"status": "closed"}, ["Cerrada"]),
    ],
)
def test_filter_selects_its_conversations(api, owner, agent, whatsapp, query, expected_names):
    create_chat(whatsapp, "Mía").assignee_id = owner.id
    create_chat(create_channel(owner.workspace, ChannelKind.TELEGRAM), "Telegram").ai_enabled = True
    closed = create_chat(whatsapp, "Cerrada")
    closed.status, closed.assignee_id = ConversationStatus.CLOSED, agent.id

    assert list_names(api, **query) == expected_names


def test_counts_cover_the_open_conversations(api, owner, whatsapp):
    create_chat(whatsapp, "Mía").assignee_id = owner.id
    create_chat(whatsapp, "Libre")
    create_chat(whatsapp, "Cerrada").status = ConversationStatus.CLOSED

    counts = api.get("/conversations/counts").json

    assert counts == {"all": 2, "mine": 1, "unassigned": 1, "ai": 0, "unread": 2}


def test_starred_filter_lists_a_starred_conversation(api, conversation, whatsapp):
    create_chat(whatsapp, "Sin estrella")

    api.patch(f"/conversations/{conversation.id}", {"starred": True})

    assert list_names(api, starred=True) == ["Ana Rojas"]


def test_inbox_query_count_does_not_depend_on_the_page_size(api, whatsapp):
    for index in range(6):
        create_chat(whatsapp, f"Cliente {index}")

    with record_queries() as small_page_queries:
        api.get("/conversations?limit=1")
    with record_queries() as large_page_queries:
        api.get("/conversations?limit=6")

    assert len(large_page_queries) == len(small_page_queries)


def test_window_ends_a_day_after_the_customers_message(api, conversation):
    window_end = api.get(f"/conversations/{conversation.id}").json["windowEndsAt"]

    assert datetime.fromisoformat(window_end) == conversation.last_inbound_at + timedelta(hours=24)


def test_reading_clears_the_unread_count(api, conversation):
    assert api.post(f"/conversations/{conversation.id}/read").json["unread"] == 0


def test_marking_unread_restores_the_mark(api, conversation):
    api.post(f"/conversations/{conversation.id}/read")

    assert api.post(f"/conversations/{conversation.id}/unread").json["unread"] == 1


def test_member_of_another_workspace_cannot_be_the_assignee(api, conversation):
    response = api.patch(f"/conversations/{conversation.id}", {"assigneeId": create_owner().id})

    assert response.status_code == 404


def test_restricted_agent_lists_only_their_own_and_unassigned(agent_api, agent, owner, whatsapp):
    owner.workspace.restrict_agents = True
    create_chat(whatsapp, "Ajena").assignee_id = owner.id
    create_chat(whatsapp, "Propia").assignee_id = agent.id
    create_chat(whatsapp, "Libre")

    assert list_names(agent_api) == ["Libre", "Propia"]


def test_restricted_agent_cannot_read_a_teammates_messages(agent_api, owner, conversation):
    owner.workspace.restrict_agents = True
    conversation.assignee_id = owner.id

    assert agent_api.get("/messages", query={"conversationId": conversation.id}).status_code == 404


def test_starting_a_chat_returns_the_existing_one(api, conversation, whatsapp):
    request = {"channelId": whatsapp.id, "contactId": conversation.contact_id}

    assert api.post("/conversations", request).json["id"] == str(conversation.id)


def test_chat_without_messages_stays_out_of_the_inbox(api, whatsapp):
    api.post("/conversations", {"channelId": whatsapp.id, "phone": "3105550142"})

    assert list_names(api) == []


def test_contact_without_an_address_cannot_be_written_to(api, workspace, whatsapp):
    request = {"channelId": whatsapp.id, "contactId": create_contact(workspace).id}

    assert api.post("/conversations", request).json["fieldErrors"] == {"contactId": "unreachable"}
