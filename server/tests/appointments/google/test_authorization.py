from datetime import timedelta

from alaorden.accounts.hooks import member_removed
from alaorden.appointments.google.connections import find_connection

CALLBACK_PATH = "/authorize/google/callback"


def get_status(api):
    return api.get("/google-calendar").json["status"]


def test_connection_belongs_to_the_member_who_authorized_it(api, agent_api, account):
    assert api.get("/google-calendar").json["accountEmail"] == "camila@example.com"
    assert (get_status(api), get_status(agent_api)) == ("connected", "disconnected")


def test_callback_names_the_workspace_before_connecting(api, anonymous_api, answer_consent):
    page = anonymous_api.get(CALLBACK_PATH, query=answer_consent(api))

    assert "La Espiga" in page.text
    assert get_status(api) == "disconnected"


def test_denied_consent_is_explained(api, anonymous_api, answer_consent):
    page = anonymous_api.get(CALLBACK_PATH, query=answer_consent(api, decision="deny"))

    assert "No diste el permiso" in page.text


def test_state_works_only_once(api, anonymous_api, answer_consent):
    form = answer_consent(api)
    anonymous_api.post(CALLBACK_PATH, data=form)

    assert "ya se usó o venció" in anonymous_api.post(CALLBACK_PATH, data=form).text


def test_rejected_code_connects_nothing(api, anonymous_api, answer_consent):
    anonymous_api.post(CALLBACK_PATH, data=answer_consent(api) | {"code": "wrong"})

    assert get_status(api) == "disconnected"


def test_server_without_google_credentials_says_so(api, override_config):
    override_config(google_client_id=None)

    assert api.post("/google-calendar/authorization").json["code"] == "google_not_configured"


def test_expired_access_token_is_refreshed(api, account, poll_google):
    poll_google(timedelta(hours=2))

    assert (get_status(api), len(account.access_tokens)) == ("connected", 2)


def test_rejected_access_token_is_refreshed(api, account, poll_google):
    account.access_tokens.clear()

    poll_google()

    assert get_status(api) == "connected"


def test_revoked_access_asks_for_a_new_authorization(api, account, poll_google):
    account.revoke_access()

    poll_google()

    assert get_status(api) == "revoked"


def test_removed_member_is_disconnected(owner, agent, agent_api, connect_google):
    connect_google(agent_api)

    member_removed.emit(agent, owner)

    assert find_connection(agent.id) is None
