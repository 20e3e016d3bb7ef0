from datetime import datetime

import pytest

from alaorden.appointments.availability import is_slot_free

WEEK = {"start": "2027-03-15T00:00-05:00", "end": "2027-03-22T00:00-05:00"}


@pytest.fixture(autouse=True)
def restrict_agents(workspace):
    workspace.restrict_agents = True


@pytest.fixture
def own_appointment(post_appointment, agent):
    return post_appointment("2027-03-16T10:00-05:00", memberId=agent.id)


@pytest.fixture
def teammate_appointment(post_appointment):
    return post_appointment("2027-03-15T10:00-05:00")


def test_agent_lists_only_their_own_appointments(agent_api, own_appointment, teammate_appointment):
    assert [item["id"] for item in agent_api.get("/appointments").json["items"]] == [
        own_appointment["id"]
    ]


def test_agenda_details_only_the_agents_appointments(
    agent_api, own_appointment, teammate_appointment
):
    agenda = agent_api.get("/appointments/agenda", query=WEEK).json
    assert [item["id"] for item in agenda["appointments"]] == [own_appointment["id"]]


def test_agenda_shows_a_teammates_appointment_as_busy_time(agent_api, owner, teammate_appointment):
    assert agent_api.get("/appointments/agenda", query=WEEK).json["busyTimes"] == [
        {
            "id": teammate_appointment["id"],
            "memberId": str(owner.id),
            "start": "2027-03-15T15:00:00+00:00",
            "end": "2027-03-15T16:00:00+00:00",
        }
    ]


def test_owners_agenda_details_every_appointment(api, own_appointment, teammate_appointment):
    assert len(api.get("/appointments/agenda", query=WEEK).json["appointments"]) == 2


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_teammates_appointment_is_not_found(agent_api, teammate_appointment, method):
    path = f"/appointments/{teammate_appointment['id']}"
    assert agent_api.request(method, path, {}).status_code == 404


def test_assistant_cannot_double_book_a_restricted_agent(agent, own_appointment):
    assert not is_slot_free(agent, None, datetime.fromisoformat(own_appointment["start"]), 30)


def test_teammates_appointment_leaves_the_agents_slot_free(agent, teammate_appointment):
    assert is_slot_free(agent, None, datetime.fromisoformat(teammate_appointment["start"]), 30)


def test_agent_cannot_erase_a_contact_with_a_teammates_appointment(
    agent_api, contact, teammate_appointment
):
    assert agent_api.delete(f"/contacts/{contact.id}").json["code"] == "contact_restricted"
