from concurrent.futures import ThreadPoolExecutor

import httpx

from alaorden.database import db


def list_names(api):
    return [stage["name"] for stage in api.get("/stages").json["items"]]


def test_new_workspace_has_spanish_stages(api):
    expected = ["Nuevo", "Contactado", "Cotizado", "Negociación", "Ganado", "Perdido"]

    assert list_names(api) == expected


def test_new_stage_comes_before_the_closed_ones(api):
    api.post("/stages", {"name": "Degustación", "probability": 80})

    assert list_names(api)[-3:] == ["Degustación", "Ganado", "Perdido"]


def test_reordering_keeps_closed_stages_last(api, stage_ids):
    api.put("/stages/order", {"stageIds": list(stage_ids.values())[::-1]})

    assert list_names(api) == [
        "Negociación",
        "Cotizado",
        "Contactado",
        "Nuevo",
        "Ganado",
        "Perdido",
    ]


def test_order_that_omits_a_stage_is_a_conflict(api, stage_ids):
    response = api.put("/stages/order", {"stageIds": list(stage_ids.values())[1:]})

    assert response.json["code"] == "stages_changed"


def test_won_stage_keeps_its_probability(api, stage_ids):
    response = api.patch(f"/stages/{stage_ids['Ganado']}", {"probability": 90})

    assert response.json["fieldErrors"] == {"probability": "invalid"}


def test_stage_with_deals_is_not_deleted(api, post_deal, stage_ids):
    post_deal(stage="Cotizado")

    response = api.delete(f"/stages/{stage_ids['Cotizado']}")

    assert response.json["code"] == "stage_has_deals"
    assert "Cotizado" in list_names(api)


def test_deleting_a_stage_can_move_its_deals(api, post_deal, stage_ids):
    deal = post_deal(stage="Cotizado")

    api.delete(f"/stages/{stage_ids['Cotizado']}", query={"moveDealsTo": stage_ids["Nuevo"]})

    history = api.get(f"/deals/{deal['id']}").json["history"]
    assert [entry["stageName"] for entry in history] == ["Nuevo", "Cotizado"]
    assert "Cotizado" not in list_names(api)


def test_concurrent_deletions_leave_one_open_stage(api, api_url, stage_ids):
    headers = {"Authorization": f"Bearer {api.get_access_token()}"}
    urls = [f"{api_url}/stages/{stage_id}" for stage_id in list(stage_ids.values())[:4]]
    db.session.commit()

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda url: httpx.delete(url, headers=headers), urls))

    assert sorted(response.status_code for response in responses) == [204, 204, 204, 409]
    assert len(list_names(api)) == 3
