import pytest

PROFILE = "/workspaces/current/profile"


def test_new_workspace_has_an_empty_profile_with_its_name(api):
    profile = api.get(PROFILE).json

    assert (profile["name"], profile["nit"], profile["catalogSummary"]) == ("La Espiga", None, "")


def test_update_keeps_the_fields_that_were_not_sent(api):
    api.patch(PROFILE, {"city": "Bogotá"})

    profile = api.patch(PROFILE, {"catalogSummary": "Pan y tortas"}).json

    assert (profile["city"], profile["catalogSummary"]) == ("Bogotá", "Pan y tortas")


def test_profile_name_renames_the_workspace(api):
    api.patch(PROFILE, {"name": "El Trigal"})

    assert api.get("/me").json["workspace"]["name"] == "El Trigal"


@pytest.mark.parametrize("nit", ["900123456-8", "900.123.456-8", " 900 123 456 - 8 "])
def test_nit_is_stored_without_separators(api, nit):
    assert api.patch(PROFILE, {"nit": nit}).json["nit"] == "900123456-8"


@pytest.mark.parametrize("nit", ["900123456-7", "9001234568", "900123456", "NIT-8"])
def test_nit_needs_its_correct_check_digit(api, nit):
    assert api.patch(PROFILE, {"nit": nit}).json["fieldErrors"] == {"nit": "invalid_nit"}


def test_nit_can_be_cleared(api):
    api.patch(PROFILE, {"nit": "900123456-8"})

    assert api.patch(PROFILE, {"nit": None}).json["nit"] is None


def test_phone_is_stored_in_e164(api):
    assert api.patch(PROFILE, {"phone": "300 555 0100"}).json["phone"] == "+573005550100"


def test_incomplete_phone_is_refused(api):
    assert api.patch(PROFILE, {"phone": "555"}).json["fieldErrors"] == {"phone": "invalid_phone"}


def test_profile_step_never_decreases(api):
    api.patch("/workspaces/current", {"profileStep": 3})

    api.patch("/workspaces/current", {"profileStep": 1})

    assert api.get("/me").json["workspace"]["profileStep"] == 3


def test_restricting_agents_hides_a_teammates_conversation(api, agent_api, owner, conversation):
    conversation.assignee_id = owner.id

    api.patch("/workspaces/current", {"restrictAgents": True})

    assert agent_api.get("/conversations").json["items"] == []
