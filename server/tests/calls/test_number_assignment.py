import pytest
from click.testing import CliRunner

from alaorden.calls.dialplan import register_call
from alaorden.calls.settings import assign_number
from alaorden.cli import run_assign_number_command
from alaorden.config import Config, get_config
from alaorden.database import db
from tests.support.api_client import ApiClient
from tests.support.factories import ANA, create_owner

NUMBER = "+576015550100"


@pytest.fixture(autouse=True)
def use_default_setting(override_config):
    name = "voice_allow_unassigned_numbers"
    override_config(**{name: Config.model_fields[name].default})


def save_number(api, number=NUMBER):
    return api.patch("/calls/settings", {"phoneNumber": number}).json


def run_command(*arguments):
    db.session.commit()
    return CliRunner().invoke(run_assign_number_command, arguments, obj=get_config())


def test_owner_cannot_claim_an_unassigned_number(api):
    assert save_number(api)["fieldErrors"] == {"phoneNumber": "number_not_assigned"}


def test_owner_can_save_the_assigned_number_after_clearing_it(api, workspace):
    assign_number(workspace.id, NUMBER)
    save_number(api, "")
    assert save_number(api)["phoneNumber"] == NUMBER


def test_reassigned_number_reaches_the_new_workspace(workspace):
    assign_number(create_owner().workspace_id, NUMBER)
    assign_number(workspace.id, NUMBER)
    assert register_call(NUMBER, ANA.phone).workspace_id == workspace.id


def test_previous_workspace_cannot_reclaim_a_reassigned_number(api, workspace):
    new_owner = create_owner()
    assign_number(workspace.id, NUMBER)
    assign_number(new_owner.workspace_id, NUMBER)
    save_number(ApiClient(new_owner), "")
    assert save_number(api)["fieldErrors"] == {"phoneNumber": "number_not_assigned"}


def test_command_sends_the_calls_to_the_members_workspace(owner):
    run_command(owner.user.email, "601 555 0100")
    assert register_call(NUMBER, ANA.phone).workspace_id == owner.workspace_id


def test_command_refuses_an_unknown_email():
    assert "No member signs in with" in run_command("nadie@example.com", NUMBER).output


def test_command_refuses_an_invalid_number(owner):
    assert "Invalid value for NUMBER" in run_command(owner.user.email, "123").output
