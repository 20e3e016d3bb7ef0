import pytest

from tests.support.factories import create_owner

GREETING = {"type": "message", "text": "Hola"}


@pytest.fixture
def assigning_bot(post_bot, agent):
    return post_bot(GREETING, {"type": "assign", "assigneeId": agent.id})


def test_renaming_keeps_the_assignee(api, assigning_bot, agent):
    bot = api.patch(f"/bots/{assigning_bot['id']}", {"name": "Encargos"}).json

    assert bot["steps"][1]["assigneeId"] == str(agent.id)


def test_removing_the_assignee_invalidates_the_step_and_stops_the_bot(api, assigning_bot, agent):
    api.delete(f"/members/{agent.id}")

    [bot] = api.get("/bots").json["items"]
    assert (bot["active"], [step["isValid"] for step in bot["steps"]]) == (False, [True, False])


def test_bot_with_an_invalid_step_cannot_be_activated(api, assigning_bot, agent):
    api.delete(f"/members/{agent.id}")

    response = api.patch(f"/bots/{assigning_bot['id']}", {"active": True})

    assert response.json["code"] == "bot_has_invalid_steps"


def test_bot_can_be_activated_once_its_step_is_fixed(api, assigning_bot, agent, owner):
    api.delete(f"/members/{agent.id}")
    steps = [{"key": "1", "type": "assign", "assigneeId": owner.id}]

    assert api.patch(f"/bots/{assigning_bot['id']}", {"active": True, "steps": steps}).json[
        "active"
    ]


def test_assignee_from_another_workspace_is_not_found(post_bot):
    assert post_bot({"type": "assign", "assigneeId": create_owner().id})["code"] == "not_found"


@pytest.mark.parametrize("target_key", ["0", "1", "unknown"])
def test_condition_can_only_jump_forwards(post_bot, target_key):
    response = post_bot(
        GREETING, {"type": "condition", "keywords": ["sí"], "targetKey": target_key}
    )

    assert response["fieldErrors"] == {"steps.1.targetKey": "target_not_later"}


def test_question_needs_a_name_for_its_answer(post_bot):
    response = post_bot({"type": "question", "text": "¿Barrio?"})

    assert response["fieldErrors"] == {"steps.0.answerName": "required"}


def test_keyword_trigger_needs_a_keyword(post_bot):
    assert post_bot(GREETING, keywords=[])["fieldErrors"] == {"keywords": "required"}


def test_channel_has_one_active_welcome_bot(post_bot):
    post_bot(GREETING, trigger="first_message")

    assert post_bot(GREETING, trigger="first_message")["code"] == "first_message_taken"


def test_bot_that_has_run_can_be_deleted(api, assigning_bot, chat):
    chat("pedido")

    api.delete(f"/bots/{assigning_bot['id']}")

    assert api.get("/bots").json["items"] == []
