import pytest

from alaorden.assistant.models import AssistantActivity
from alaorden.conversations.models import Message
from alaorden.pipeline.models import Deal
from tests.support.api_client import ApiClient
from tests.support.database import count_rows
from tests.support.factories import create_owner

FAQ = {"question": "¿Tienen parqueadero?", "answer": "Sí, en el sótano."}


def send_test_messages(api, *texts):
    reply = {}
    for text in texts:
        body = {"text": text, "dialogueToken": reply.get("dialogueToken")}
        reply = api.post("/assistant/test-chat", body).json
    return reply


def test_new_workspace_has_a_disabled_assistant(api):
    assert api.get("/assistant").json["enabled"] is False


def test_patch_changes_only_the_fields_sent(api):
    before = api.get("/assistant").json
    changes = {"addressForm": "vos", "activeWindow": {"start": "18:00", "end": "08:00"}}

    assert api.patch("/assistant", changes).json == before | changes


def test_empty_active_window_is_refused(api):
    response = api.patch("/assistant", {"activeWindow": {"start": "08:00", "end": "08:00"}})

    assert response.json["fieldErrors"] == {"activeWindow.end": "invalid"}


def test_agent_cannot_change_the_settings(agent_api):
    assert agent_api.patch("/assistant", {"enabled": True}).status_code == 403


@pytest.mark.parametrize(
    ("changes", "text", "expected_text"),
    [
        ({"knowledge": "Hay wifi gratis."}, "¿tienen internet?", "Hay wifi gratis."),
        ({"addressForm": "usted"}, "una pregunta", "¿En qué le puedo ayudar?"),
        ({"synonyms": [{"word": "bolita", "meaning": "pandebono"}]}, "precio bolitas", "$2.800"),
        ({"handoffKeywords": ["pandebono"]}, "precio pandebono", "una persona del equipo"),
    ],
)
def test_settings_apply_to_the_next_message(assistant, api, changes, text, expected_text):
    send_test_messages(api, text)

    api.patch("/assistant", changes)

    assert expected_text in send_test_messages(api, text)["text"]


def test_edited_faq_is_used(assistant, api):
    faq_id = api.post("/assistant/faqs", FAQ).json["id"]

    api.patch(f"/assistant/faqs/{faq_id}", {"answer": "No tenemos."})

    assert send_test_messages(api, "hay parqueadero?")["text"] == "No tenemos."


def test_deleted_faq_is_not_used(assistant, api):
    faq_id = api.post("/assistant/faqs", FAQ).json["id"]
    send_test_messages(api, "hay parqueadero?")

    api.delete(f"/assistant/faqs/{faq_id}")

    assert send_test_messages(api, "hay parqueadero?")["handoffReason"] == "low_confidence"


def test_faq_past_the_limit_is_refused(api, monkeypatch):
    monkeypatch.setattr("alaorden.assistant.faqs.MAX_FAQS", 1)
    api.post("/assistant/faqs", FAQ)

    assert api.post("/assistant/faqs", FAQ).json["code"] == "limit_reached"


def test_product_name_is_unique_ignoring_accents_and_case(assistant, api):
    response = api.post("/assistant/products", {"name": "PANDEBÓNO", "priceCOP": 100})

    assert response.json["fieldErrors"] == {"name": "name_taken"}


def test_product_search_ignores_accents_and_word_order(assistant, api):
    items = api.get("/assistant/products", query={"q": "paréja combo"}).json["items"]

    assert [item["name"] for item in items] == ["Combo pareja"]


def test_test_chat_names_the_source(assistant, api):
    [source] = send_test_messages(api, "a cómo el pandebono")["sources"]

    assert (source["kind"], source["title"]) == ("product", "Pandebono")


def test_test_chat_order_has_no_side_effects(assistant, api):
    reply = send_test_messages(api, "deme 2 pandebonos", "sí")

    assert reply["skippedAction"] == "order"
    assert [count_rows(model) for model in (Deal, Message, AssistantActivity)] == [0, 0, 0]


def test_test_chat_refuses_an_altered_token(api):
    response = api.post("/assistant/test-chat", {"text": "hola", "dialogueToken": "e30.abc"})

    assert response.json["fieldErrors"] == {"dialogueToken": "invalid"}


def test_another_workspaces_products_are_unknown(assistant):
    reply = send_test_messages(ApiClient(create_owner()), "a cómo el pandebono")

    assert reply["handoffReason"] == "low_confidence"
