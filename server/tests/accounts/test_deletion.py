from sqlalchemy import func, select

from alaorden.accounts.models import User
from alaorden.config import get_config
from alaorden.database import Base, db
from dev.server.seed import seed_database
from dev.server.seed.demo import AGENT_EMAIL, OWNER_EMAIL
from dev.server.seed.demo import PASSWORD as DEMO_PASSWORD
from tests.support.api_client import ApiClient
from tests.support.database import count_rows
from tests.support.factories import PASSWORD, create_attachment, create_owner
from tests.support.jobs import run_jobs


def delete_account(api, password=PASSWORD, delete_workspace=True):
    return api.post("/me/deletion", {"password": password, "deleteWorkspace": delete_workspace})


def test_deletion_needs_the_password(agent_api):
    response = delete_account(agent_api, password="incorrect")

    assert response.json["fieldErrors"] == {"password": "wrong_password"}


def test_agents_deletion_removes_only_their_login(api, agent_api):
    delete_account(agent_api)
    run_jobs()

    assert (agent_api.get("/me").status_code, api.get("/me").status_code) == (401, 200)
    assert count_rows(User) == 1


def test_last_owner_cannot_leave_a_team_behind(api, agent):
    assert delete_account(api).json["code"] == "last_owner"


def test_only_member_must_consent_to_deleting_the_workspace(api):
    assert delete_account(api, delete_workspace=False).json["code"] == "only_member"


def test_only_members_address_is_free_before_the_erasure_runs(api, anonymous_api, owner):
    body = {"email": owner.user.email, "password": PASSWORD, "displayName": "Camila"}

    delete_account(api)

    response = anonymous_api.post("/auth/signup", body | {"workspaceName": "El Trigal"})
    assert response.status_code == 201


def test_erasure_leaves_no_row_of_the_demo_workspace(anonymous_api, sends, providers_url):
    seed_database()
    for email in (AGENT_EMAIL, OWNER_EMAIL):
        login = anonymous_api.post("/auth/login", {"email": email, "password": DEMO_PASSWORD})
        anonymous_api.post(
            "/me/deletion",
            {"password": DEMO_PASSWORD, "deleteWorkspace": True},
            headers={"Authorization": f"Bearer {login.json['accessToken']}"},
        )

    run_jobs()

    tables_with_rows = [
        table.name
        for table in Base.metadata.sorted_tables
        if db.session.scalar(select(func.count()).select_from(table))
    ]
    assert tables_with_rows == ["rate_limits"]


def test_erasure_deletes_the_stored_files(api, owner):
    storage_id = create_attachment(owner).storage_id
    [stored_path] = get_config().storage_directory.rglob(storage_id)

    delete_account(api)
    run_jobs()

    assert not stored_path.exists()


def test_erasure_leaves_other_workspaces(api):
    other_api = ApiClient(create_owner())

    delete_account(api)
    run_jobs()

    assert other_api.get("/workspaces/current/profile").status_code == 200
