import pytest

from tests.support.factories import create_channel, create_owner, receive_message


def search_excerpts(api, text, **query):
    page = api.get("/messages/search", query={"q": text, **query}).json
    return [item["excerpt"] for item in page["items"]]


@pytest.mark.parametrize("text", ["cotizacion", "COTIZACIÓN", "cotizaciones", "coti", "45.000 env"])
def test_search_finds_a_message_by_word_forms(api, whatsapp, text):
    receive_message(whatsapp, "Cotización del envío: $45.000")
    receive_message(whatsapp, "Buenos días")

    assert search_excerpts(api, text) == ["Cotización del envío: $45.000"]


def test_search_treats_operators_as_text(api, whatsapp):
    receive_message(whatsapp, "torta")

    assert search_excerpts(api, "!torta:* & (") == ["torta"]


def test_search_pages_past_the_recent_messages(api, whatsapp, monkeypatch):
    monkeypatch.setattr("alaorden.api.search_paging.SCANNED_ROW_COUNT", 2)
    for body in ("torta 1", "torta 2", "torta 3", "pan", "pan"):
        receive_message(whatsapp, body)
    cursor = api.get("/messages/search", query={"q": "torta", "limit": 1}).json["nextCursor"]

    assert search_excerpts(api, "torta", cursor=cursor) == ["torta 2", "torta 1"]


def test_excerpt_starts_near_the_match(api, whatsapp):
    receive_message(whatsapp, "bla " * 100 + "almojábana")

    assert search_excerpts(api, "almojabana")[0].endswith("almojábana")


def test_excerpt_starts_with_a_whole_word(api, whatsapp):
    receive_message(whatsapp, "Me caso el último fin de mes y quiero cotizar una torta")

    assert search_excerpts(api, "torta") == ["…de mes y quiero cotizar una torta"]


def test_search_omits_other_workspaces(api):
    receive_message(create_channel(create_owner().workspace), "torta")

    assert search_excerpts(api, "torta") == []


def test_search_omits_what_a_restricted_agent_cannot_see(agent_api, owner, whatsapp):
    owner.workspace.restrict_agents = True
    receive_message(whatsapp, "torta").conversation.assignee_id = owner.id

    assert search_excerpts(agent_api, "torta") == []
