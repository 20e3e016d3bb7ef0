import pytest

from alaorden.company.branches import create_branch
from alaorden.company.models import OpeningHours
from tests.support.database import count_rows, record_queries, run_concurrently

MONDAY_HOURS = {"weekday": 1, "opens": "08:00", "closes": "18:00"}


@pytest.fixture
def branch_ids(api):
    bodies = [{"name": name, "hours": [MONDAY_HOURS]} for name in "ABC"]
    return [api.post("/branches", body).json["id"] for body in bodies]


def list_names_and_orders(api):
    return [(branch["name"], branch["order"]) for branch in api.get("/branches").json["items"]]


def test_removal_keeps_the_other_branches_in_order(api, branch_ids):
    api.delete(f"/branches/{branch_ids[1]}")

    assert list_names_and_orders(api) == [("A", 0), ("C", 1)]


def test_removal_deletes_only_that_branchs_hours(api, branch_ids):
    api.delete(f"/branches/{branch_ids[1]}")

    assert count_rows(OpeningHours, OpeningHours.branch_id == branch_ids[1]) == 0
    assert count_rows(OpeningHours) == 2


def test_branches_follow_the_new_order(api, branch_ids):
    api.put("/branches/order", {"branchIds": branch_ids[::-1]})

    assert list_names_and_orders(api) == [("C", 0), ("B", 1), ("A", 2)]


@pytest.mark.parametrize("indexes", [(0, 1), (0, 1, 1), (0, 1, 2, 2)])
def test_order_must_list_each_branch_once(api, branch_ids, indexes):
    response = api.put("/branches/order", {"branchIds": [branch_ids[i] for i in indexes]})

    assert response.json["code"] == "branches_changed"


def test_concurrent_branches_get_distinct_orders(workspace):
    workspace_id = workspace.id

    orders = run_concurrently(
        lambda: create_branch(workspace_id, "A").order,
        lambda: create_branch(workspace_id, "B").order,
    )

    assert sorted(orders) == [0, 1]


def test_name_is_unique_ignoring_accents_and_case(api):
    api.post("/branches", {"name": "Usaquén"})

    response = api.post("/branches", {"name": "USAQUEN"})

    assert response.json["fieldErrors"] == {"name": "branch_name_taken"}


def test_editing_the_details_keeps_the_hours(api, branch_ids):
    response = api.patch(f"/branches/{branch_ids[0]}", {"name": "A", "address": "Calle 57"})

    assert response.json["hours"] == [MONDAY_HOURS]


def test_hours_replace_the_week_and_are_sorted(api, branch_ids):
    morning = {"weekday": 5, "opens": "08:00", "closes": "12:00"}
    night = {"weekday": 5, "opens": "18:00", "closes": "02:00"}

    api.patch(f"/branches/{branch_ids[0]}", {"hours": [night, morning]})

    assert api.get("/branches").json["items"][0]["hours"] == [morning, night]


def test_overlapping_hours_name_their_weekday(api, branch_ids):
    sunday_night = {"weekday": 0, "opens": "20:00", "closes": "09:00"}

    response = api.patch(f"/branches/{branch_ids[0]}", {"hours": [sunday_night, MONDAY_HOURS]})

    assert response.json["fieldErrors"] == {"hours": "hours_overlap:1"}


@pytest.mark.parametrize("opens", ["24:00", "8:00", "08:00:30", "08:00\n", 800])
def test_time_must_be_written_as_hours_and_minutes(api, opens):
    response = api.post("/branches", {"name": "A", "hours": [MONDAY_HOURS | {"opens": opens}]})

    assert response.json["fieldErrors"] == {"hours.0.opens": "invalid"}


def test_branch_past_the_limit_is_refused(api, branch_ids, monkeypatch):
    monkeypatch.setattr("alaorden.company.branches.MAX_BRANCH_COUNT", len(branch_ids))

    assert api.post("/branches", {"name": "D"}).json["code"] == "too_many_branches"


def test_list_loads_all_hours_in_one_query(api, branch_ids):
    with record_queries() as statements:
        api.get("/branches")

    assert sum("FROM opening_hours" in statement for statement in statements) == 1
