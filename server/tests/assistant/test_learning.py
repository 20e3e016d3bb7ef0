from datetime import timedelta

from alaorden.assistant.jobs import prune_assistant_activity
from alaorden.assistant.models import AssistantActivity
from alaorden.conversations.models import Author
from alaorden.conversations.outbound import Draft, create_note
from tests.support.database import count_rows
from tests.support.factories import build_customer, queue_message
from tests.support.jobs import run_tick

QUESTION = "¿Alquilan manteles?"
ANSWER = "Sí, a $9.000 el día."


def list_pairs(api):
    items = api.get("/assistant/suggestions").json["items"]
    return [(item["question"], item["answer"]) for item in items]


def get_suggestion_path(api):
    return f"/assistant/suggestions/{api.get('/assistant/suggestions').json['items'][0]['id']}"


def test_agents_answer_to_a_handed_off_question_is_suggested(chat, api):
    queue_message(chat(QUESTION), ANSWER)

    assert list_pairs(api) == [(QUESTION, ANSWER)]


def test_unanswered_question_is_not_suggested(chat, api):
    chat(QUESTION)

    assert list_pairs(api) == []


def test_consecutive_agent_messages_form_one_answer(chat, api):
    conversation = chat(QUESTION)

    queue_message(conversation, "Hola, Ana.")
    queue_message(conversation, ANSWER)

    assert list_pairs(api) == [(QUESTION, f"Hola, Ana.\n{ANSWER}")]


def test_answer_ends_when_the_customer_replies(chat, api):
    queue_message(chat(QUESTION), ANSWER)

    queue_message(chat("Gracias"), "Con gusto")

    assert list_pairs(api) == [(QUESTION, ANSWER)]


def test_note_is_not_suggested(chat, api):
    create_note(chat(QUESTION), Draft(author=Author.AGENT, body="Debe dos pedidos"))

    assert list_pairs(api) == []


def test_answer_to_a_complaint_is_not_suggested(chat, api):
    queue_message(chat("pésimo servicio"), "Lo siento mucho")

    assert list_pairs(api) == []


def test_approved_suggestion_answers_the_next_customer(chat, api, sends):
    queue_message(chat(QUESTION), ANSWER)
    edited = {"question": QUESTION, "answer": "Sí, a $10.000 el día."}

    api.post(f"{get_suggestion_path(api)}/approve", edited)
    chat("buenas, ustedes alquilan manteles", customer=build_customer())

    assert "$10.000" in sends.bodies[-1]


def test_dismissed_suggestion_leaves_the_list(chat, api):
    queue_message(chat(QUESTION), ANSWER)

    api.delete(get_suggestion_path(api))

    assert list_pairs(api) == []


def test_summary_counts_replies_handoffs_and_bookings(chat, api):
    chat("quiero una cita mañana a las 3", "sí", "asesor")

    week = api.get("/assistant/summary").json["lastWeek"]

    assert (week["replies"], week["handoffs"], week["bookings"]) == (2, 1, 1)


def test_summary_covers_the_last_seven_local_days(chat, api, clock):
    chat("hola")
    clock.shift(timedelta(days=1, hours=12))
    chat("hola")
    clock.shift(timedelta(days=6))

    days = api.get("/assistant/summary").json["lastWeek"]["days"]

    assert [day["replies"] for day in days] == [1, 0, 0, 0, 0, 0, 0]


def test_only_old_activity_is_pruned(chat, clock):
    chat("hola")
    clock.shift(timedelta(days=31))
    chat("hola")

    run_tick(prune_assistant_activity)

    assert count_rows(AssistantActivity) == 1
