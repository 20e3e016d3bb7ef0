from functools import partial

import pytest
from websockets.exceptions import ConnectionClosed

from alaorden.accounts.models import Member, Role
from alaorden.accounts.team import change_role, lock_member
from alaorden.api.errors import ConflictError
from alaorden.database import db
from tests.support.api_client import ApiClient
from tests.support.database import count_rows, run_concurrently
from tests.support.factories import PASSWORD, create_member
from tests.support.sockets import open_socket


@pytest.fixture
def second_owner(workspace):
    return create_member(workspace, Role.OWNER, "Lucía Pardo")


def test_last_owner_cannot_be_demoted(api, owner, agent):
    assert api.patch(f"/members/{owner.id}", {"role": "agent"}).json["code"] == "last_owner"


def test_last_owner_cannot_be_removed(api, owner, agent):
    assert api.delete(f"/members/{owner.id}").json["code"] == "last_owner"


def test_concurrent_demotions_leave_one_owner(owner, second_owner):
    def demote_member(member_id):
        workspace = db.session.get(Member, member_id).workspace
        try:
            change_role(lock_member(workspace, member_id), Role.AGENT)
        except ConflictError:
            db.session.rollback()

    run_concurrently(partial(demote_member, owner.id), partial(demote_member, second_owner.id))

    assert count_rows(Member, Member.role == Role.OWNER) == 1


def test_promotion_applies_to_an_existing_session(api, agent, agent_api):
    api.patch(f"/members/{agent.id}", {"role": "owner"})

    assert agent_api.get("/invitations").status_code == 200


def test_demotion_applies_to_an_existing_session(api, second_owner):
    demoted_api = ApiClient(second_owner)

    api.patch(f"/members/{second_owner.id}", {"role": "agent"})

    assert demoted_api.get("/invitations").status_code == 403


def test_demotion_revokes_the_codes_that_the_owner_could_read(api, second_owner):
    api.post("/invitations", {"name": "Mateo", "role": "owner"})

    api.patch(f"/members/{second_owner.id}", {"role": "agent"})

    assert api.get("/invitations").json["items"] == []


def test_removing_the_founder_passes_the_workspace_to_another_owner(owner, second_owner):
    second_api = ApiClient(second_owner)

    second_api.delete(f"/members/{owner.id}")

    assert second_api.get("/me").json["workspace"]["ownerId"] == str(second_owner.user_id)


def test_removal_revokes_the_access_token(api, agent, agent_api):
    api.delete(f"/members/{agent.id}")

    assert agent_api.get("/me").status_code == 401


def test_removal_closes_the_socket(api, agent, agent_api, api_url):
    with open_socket(api_url, agent_api.get_access_token()) as socket:
        socket.receive_frame("ready")

        api.delete(f"/members/{agent.id}")

        with pytest.raises(ConnectionClosed, match="4401"):
            socket.receive_frame("resource.changed")


def test_removal_reassigns_open_conversations(api, owner, agent, conversation):
    conversation.assignee_id = agent.id

    api.delete(f"/members/{agent.id}")

    assert api.get(f"/conversations/{conversation.id}").json["assigneeId"] == str(owner.id)


def test_removed_member_keeps_their_name_but_not_their_email(api, agent):
    api.delete(f"/members/{agent.id}")

    removed = api.get("/members").json["items"][1]
    assert (removed["displayName"], removed["email"]) == ("Andrés Rojas", None)


def test_removed_member_can_be_invited_again(api, anonymous_api, agent):
    body = {"email": agent.user.email, "password": PASSWORD, "displayName": "Andrés"}
    api.delete(f"/members/{agent.id}")
    code = api.post("/invitations", {"name": "Andrés", "role": "agent"}).json["code"]

    assert anonymous_api.post("/auth/join", body | {"code": code}).status_code == 201


def test_removed_member_cannot_be_promoted(api, agent):
    api.delete(f"/members/{agent.id}")

    assert api.patch(f"/members/{agent.id}", {"role": "owner"}).status_code == 404


def test_member_changes_their_own_name(agent_api):
    agent_api.patch("/me", {"displayName": "Andrés Felipe"})

    assert agent_api.get("/me").json["member"]["displayName"] == "Andrés Felipe"
