from datetime import timedelta

import pytest

from alaorden.assistant.products import create_product
from alaorden.clock import get_now
from alaorden.conversations.models import Author, Message
from tests.support.database import fetch_all

QUESTION = {"type": "question", "text": "¿En qué barrio?", "answerName": "Barrio"}


def build_message(text, **fields):
    return {"type": "message", "text": text} | fields


def list_texts(author=Author.BOT):
    return [message.body for message in fetch_all(Message, Message.author == author)]


def list_notices():
    return [item.details["notice"] for item in fetch_all(Message, Message.author == Author.SYSTEM)]


@pytest.fixture
def assistant(api):
    api.patch("/assistant", {"enabled": True, "handoffKeywords": ["asesor"]})


@pytest.mark.parametrize(("text", "expected"), [("Un PEDIDO", ["Hola"]), ("Mis pedidos", [])])
def test_keyword_matches_whole_words(post_bot, chat, text, expected):
    post_bot(build_message("Hola"))

    chat(text)

    assert list_texts() == expected


def test_bot_ignores_other_channels(post_bot, chat):
    post_bot(build_message("Hola"), channelKinds=["telegram"])

    chat("pedido")

    assert list_texts() == []


def test_welcome_runs_only_on_the_first_message(post_bot, chat, time_machine):
    post_bot(build_message("Hola, {{name}}. Somos {{business}}."), trigger="first_message")
    chat("Buenas")
    time_machine.move_to(get_now() + timedelta(hours=1))

    chat("¿Siguen ahí?")

    assert list_texts() == ["Hola, Ana Rojas. Somos La Espiga."]


def test_assistant_answers_the_question_that_triggered_a_welcome(
    post_bot, chat, assistant, workspace
):
    create_product(workspace.id, "Pandebono", price_cop=2800)
    post_bot(build_message("Bienvenida"), trigger="first_message")

    chat("¿Cuánto vale el pandebono?")

    assert "2.800" in list_texts(Author.AI)[0]


def test_later_step_can_use_a_saved_answer(post_bot, chat):
    post_bot(QUESTION, build_message("Vamos a {{Barrio}}"))

    chat("pedido", "Chapinero")

    assert list_texts() == ["¿En qué barrio?", "Vamos a Chapinero"]


def test_staff_see_the_saved_answer(post_bot, chat):
    post_bot(QUESTION)

    chat("pedido", "Chapinero")

    assert [notice["values"] for notice in list_notices()] == [
        {"name": "Barrio", "answer": "Chapinero"}
    ]


@pytest.mark.parametrize(("answer", "expected"), [("en usaquen", "Vamos"), ("Soacha", "No vamos")])
def test_condition_branches_on_the_answer(post_bot, chat, answer, expected):
    condition = {"type": "condition", "keywords": ["Usaquén"], "targetKey": "3"}
    post_bot(QUESTION, condition, build_message("No vamos", endsBot=True), build_message("Vamos"))

    chat("pedido", answer)

    assert list_texts()[1:] == [expected]


def test_assign_step_hands_over_and_turns_ai_off(post_bot, chat, assistant, agent):
    post_bot({"type": "assign", "assigneeId": agent.id})

    conversation = chat("pedido")

    assert (conversation.assignee_id, conversation.ai_enabled) == (agent.id, False)


def test_handoff_keyword_interrupts_a_run_and_goes_to_its_agent(post_bot, chat, assistant, agent):
    post_bot(QUESTION, build_message("Gracias"), {"type": "assign", "assigneeId": agent.id})

    conversation = chat("pedido", "Quiero un asesor", "Chapinero")

    assert (conversation.assignee_id, list_texts()) == (agent.id, ["¿En qué barrio?"])


def test_run_continues_after_its_steps_are_reordered(api, post_bot, chat):
    bot = post_bot(QUESTION)
    chat("pedido")
    steps = [build_message("Hola", key="a"), QUESTION | {"key": "0"}, build_message("Ya", key="b")]
    api.patch(f"/bots/{bot['id']}", {"steps": steps})

    chat("Chapinero")

    assert list_texts() == ["¿En qué barrio?", "Ya"]


def test_switching_the_bot_off_ends_its_runs(api, post_bot, chat):
    bot = post_bot(QUESTION, build_message("Gracias"))
    chat("pedido")
    api.patch(f"/bots/{bot['id']}", {"active": False})

    chat("Chapinero")

    assert list_texts() == ["¿En qué barrio?"]


def test_unanswered_question_expires(post_bot, chat, time_machine):
    post_bot(QUESTION, build_message("Gracias"))
    chat("pedido")
    time_machine.move_to(get_now() + timedelta(hours=25))

    chat("Buenos días")

    assert list_texts() == ["¿En qué barrio?"]


def test_repeated_keyword_does_not_restart_the_bot_at_once(post_bot, chat):
    post_bot(build_message("Recibimos tu pedido"))

    chat("pedido", "Recibimos tu pedido")

    assert list_texts() == ["Recibimos tu pedido"]


def test_no_bot_starts_in_a_chat_that_a_person_has_taken(post_bot, chat, agent):
    post_bot(build_message("Hola"))
    chat("Buenas").assignee_id = agent.id

    chat("pedido")

    assert list_texts() == []
