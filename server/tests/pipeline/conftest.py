import pytest

from tests.support.factories import create_contact


@pytest.fixture
def contact(workspace):
    return create_contact(workspace)


@pytest.fixture
def stage_ids(api):
    """The IDs of the default stages, by name."""
    return {stage["name"]: stage["id"] for stage in api.get("/stages").json["items"]}


@pytest.fixture
def post_deal(api, contact, stage_ids):
    def create_deal(amount=1_000_000, stage="Cotizado", **fields):
        body = {"contactId": contact.id, "title": "Torta", "amountCOP": amount}
        response = api.post("/deals", body | {"stageId": stage_ids[stage]} | fields)
        assert response.status_code == 201, response.json
        return response.json

    return create_deal
