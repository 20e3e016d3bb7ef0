from datetime import timedelta
from functools import partial

import pytest

from alaorden.accounts.invitations import join_workspace
from alaorden.api.errors import FieldError
from alaorden.clock import get_now
from tests.support.database import run_concurrently
from tests.support.factories import PASSWORD

INVALID_CODE = {"code": "invalid_invitation"}


@pytest.fixture
def invitation(api):
    return api.post("/invitations", {"name": "Valentina", "role": "agent"}).json


@pytest.fixture
def join(anonymous_api):
    def post_join(code, email="valentina@example.com"):
        body = {"code": code, "email": email, "password": PASSWORD, "displayName": "Valentina"}
        return anonymous_api.post("/auth/join", body).json

    return post_join


@pytest.mark.parametrize("role", ["agent", "owner"])
def test_code_joins_the_workspace_with_its_role(api, join, workspace, role):
    invitation = api.post("/invitations", {"name": "Valentina", "role": role}).json

    session = join(invitation["code"])

    assert (session["workspace"]["id"], session["member"]["role"]) == (str(workspace.id), role)


def test_code_ignores_case_and_separators(invitation, join):
    code = invitation["code"].lower()

    assert "accessToken" in join(f"{code[:5]} - {code[5:]}")


def test_code_works_once(invitation, join):
    join(invitation["code"])

    assert join(invitation["code"], "otra@example.com")["fieldErrors"] == INVALID_CODE


def test_concurrent_joins_admit_one_person(invitation):
    def try_join(email):
        try:
            return bool(join_workspace(invitation["code"], email, PASSWORD, "Valentina"))
        except FieldError:
            return False

    results = run_concurrently(*(partial(try_join, f"{name}@example.com") for name in "ab"))

    assert sorted(results) == [False, True]


def test_code_expires_after_seven_days(invitation, join, time_machine):
    time_machine.move_to(get_now() + timedelta(days=7, minutes=1))

    assert join(invitation["code"])["fieldErrors"] == INVALID_CODE


def test_revoked_code_is_refused(api, invitation, join):
    api.delete(f"/invitations/{invitation['id']}")

    assert join(invitation["code"])["fieldErrors"] == INVALID_CODE


def test_taken_email_leaves_the_code_usable(invitation, join, owner):
    assert join(invitation["code"], owner.user.email)["fieldErrors"] == {"email": "email_taken"}

    assert "accessToken" in join(invitation["code"])


def test_list_omits_expired_invitations(api, invitation, time_machine):
    time_machine.move_to(get_now() + timedelta(days=8))
    pending = api.post("/invitations", {"name": "Mateo", "role": "agent"}).json

    assert api.get("/invitations").json["items"] == [pending]


def test_invitation_past_the_limit_is_refused(api, invitation, monkeypatch):
    monkeypatch.setattr("alaorden.accounts.invitations.MAX_PENDING_INVITATIONS", 1)

    response = api.post("/invitations", {"name": "Mateo", "role": "agent"})

    assert response.json["code"] == "too_many_invitations"
