from io import BytesIO
from zipfile import ZipFile

import pytest
from sqlalchemy import event, insert

from alaorden.accounts.hooks import member_removed
from alaorden.contacts.hooks import contacts_merging
from alaorden.database import db
from alaorden.pipeline.models import Deal
from tests.support.factories import create_contact, create_owner


def list_titles(api, **query):
    return [deal["title"] for deal in api.get("/deals", query=query).json["items"]]


def test_new_deal_starts_in_the_first_stage_and_belongs_to_its_creator(
    agent_api, agent, contact, stage_ids
):
    body = {"contactId": contact.id, "title": "Refrigerios", "amountCOP": 80_000_000_000}

    deal = agent_api.post("/deals", body).json

    assert (deal["stageId"], deal["ownerId"]) == (stage_ids["Nuevo"], str(agent.id))
    assert deal["amountCOP"] == 80_000_000_000


@pytest.mark.parametrize("amount", [-1, 10**12, 1.5, "100"])
def test_invalid_amount_is_a_field_error(api, post_deal, amount):
    response = api.patch(f"/deals/{post_deal()['id']}", {"amountCOP": amount})

    assert response.json["fieldErrors"] == {"amountCOP": "invalid"}


def test_stage_moves_are_recorded_newest_first(agent_api, agent, post_deal, stage_ids):
    deal = post_deal(stage="Nuevo")

    moved = agent_api.patch(f"/deals/{deal['id']}", {"stageId": stage_ids["Ganado"]}).json

    assert [(entry["stageName"], entry["memberId"]) for entry in moved["history"]] == [
        ("Ganado", str(agent.id)),
        ("Nuevo", deal["ownerId"]),
    ]


def test_saving_the_same_stage_adds_no_history(api, post_deal):
    deal = post_deal()

    saved = api.patch(f"/deals/{deal['id']}", {"stageId": deal["stageId"], "title": "Pan"}).json

    assert saved["history"] == deal["history"]


def test_expected_close_survives_repeated_saves(api, post_deal):
    deal = post_deal(expectedClose="2027-04-01")

    for _ in range(2):
        deal = api.patch(f"/deals/{deal['id']}", {"expectedClose": deal["expectedClose"]}).json

    assert deal["expectedClose"] == "2027-04-01"


@pytest.mark.parametrize("field_name", ["contactId", "ownerId"])
def test_reference_to_another_workspace_is_not_found(api, post_deal, field_name):
    outsider = create_owner()
    ids = {"ownerId": outsider.id, "contactId": create_contact(outsider.workspace).id}

    response = api.patch(f"/deals/{post_deal()['id']}", {field_name: ids[field_name]})

    assert response.status_code == 404


def test_moved_deal_is_first_in_its_new_column(api, post_deal, stage_ids):
    older = post_deal(stage="Nuevo", title="Antiguo")
    post_deal(stage="Cotizado", title="Reciente")

    api.patch(f"/deals/{older['id']}", {"stageId": stage_ids["Cotizado"]})

    assert list_titles(api, stageId=stage_ids["Cotizado"]) == ["Antiguo", "Reciente"]


def test_search_ignores_accents_and_case(api, post_deal):
    post_deal(title="Degustación")
    post_deal(title="Pan")

    assert list_titles(api, q="DEGUSTACION") == ["Degustación"]


def test_removed_members_open_deals_go_to_the_successor(api, owner, agent, post_deal):
    post_deal(title="Abierto", ownerId=agent.id)
    post_deal(title="Ganado", stage="Ganado", ownerId=agent.id)

    member_removed.emit(agent, owner)

    assert list_titles(api, ownerId=owner.id) == ["Abierto"]


def test_merged_contact_keeps_the_duplicates_deals(api, workspace, contact, post_deal):
    post_deal(title="Torta")
    remaining = create_contact(workspace)

    contacts_merging.emit(remaining, contact)

    assert list_titles(api, contactId=remaining.id) == ["Torta"]


def test_column_of_a_10000_deal_board_loads_one_page(api, owner, contact, stage_ids):
    columns = {"workspace_id": owner.workspace_id, "contact_id": contact.id, "owner_id": owner.id}
    row = columns | {"stage_id": stage_ids["Nuevo"], "title": "Pedido", "amount_cop": 1000}
    db.session.execute(insert(Deal), [row] * 10_000)
    query = {"stageId": stage_ids["Nuevo"], "limit": 20}
    loaded_deals = []

    def record_load(deal, _context):
        loaded_deals.append(deal)

    event.listen(Deal, "load", record_load)
    page = api.get("/deals", query=query).json
    forecast = api.get("/deals/forecast").json
    event.remove(Deal, "load", record_load)

    assert (len(page["items"]), len(loaded_deals)) == (20, 21)
    assert forecast["stageTotals"][0]["dealCount"] == 10_000


def test_contact_export_lists_their_deals(api, contact, post_deal):
    post_deal(45_000, "Cotizado", title="Torta")

    archive = ZipFile(BytesIO(api.get(f"/contacts/{contact.id}/export").data))

    assert '"Torta";"45000";"Cotizado"' in archive.read("negocios.csv").decode()
