import pytest


@pytest.fixture(autouse=True)
def restrict_agents(workspace):
    workspace.restrict_agents = True


@pytest.fixture
def own_deal(post_deal, agent):
    return post_deal(1_000_000, ownerId=agent.id)


@pytest.fixture
def teammate_deal(post_deal):
    return post_deal(8_000_000)


def list_deal_ids(api, **query):
    return {deal["id"] for deal in api.get("/deals", query=query).json["items"]}


def test_agent_lists_only_their_own_deals(agent_api, own_deal, teammate_deal):
    assert list_deal_ids(agent_api) == {own_deal["id"]}


def test_owner_filter_does_not_reveal_a_teammates_deals(agent_api, owner, teammate_deal):
    assert list_deal_ids(agent_api, ownerId=owner.id) == set()


def test_owner_lists_every_deal(api, own_deal, teammate_deal):
    assert list_deal_ids(api) == {own_deal["id"], teammate_deal["id"]}


def test_unrestricted_agent_lists_every_deal(agent_api, workspace, own_deal, teammate_deal):
    workspace.restrict_agents = False
    assert list_deal_ids(agent_api) == {own_deal["id"], teammate_deal["id"]}


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_teammates_deal_is_not_found(agent_api, teammate_deal, method):
    assert agent_api.request(method, f"/deals/{teammate_deal['id']}", {}).status_code == 404


def test_agent_can_hand_a_deal_to_a_teammate(agent_api, owner, own_deal):
    response = agent_api.patch(f"/deals/{own_deal['id']}", {"ownerId": owner.id})
    assert response.json["ownerId"] == str(owner.id)


def test_column_totals_count_only_the_agents_deals(agent_api, own_deal, teammate_deal):
    assert agent_api.get("/deals/forecast").json["stageTotals"] == [
        {"stageId": own_deal["stageId"], "dealCount": 1, "totalCOP": 1_000_000}
    ]


def test_trend_counts_only_the_agents_deals(agent_api, own_deal, teammate_deal):
    trend = agent_api.get("/deals/forecast").json["trend"]
    assert [point["forecastCOP"] for point in trend[-2:]] == [0, 500_000]


def test_agent_cannot_erase_a_contact_with_a_teammates_deal(agent_api, contact, teammate_deal):
    assert agent_api.delete(f"/contacts/{contact.id}").json["code"] == "contact_restricted"


def test_agent_can_erase_a_contact_with_only_their_own_deal(agent_api, contact, own_deal):
    assert agent_api.delete(f"/contacts/{contact.id}").status_code == 204
