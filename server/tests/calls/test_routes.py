import pytest

from alaorden.attachments.models import Attachment
from alaorden.calls.dialplan import register_call, start_transfer
from alaorden.calls.models import CallLog, CallOutcome
from alaorden.calls.settings import MAX_GREETING_SECONDS
from alaorden.calls.speech.pcm import BYTES_PER_SECOND, encode_wav
from alaorden.contacts.merging import merge_contacts
from alaorden.database import db
from dev.providers.credentials import VOICE_DIALPLAN_TOKEN
from dev.providers.voice.caller import DEMO_PHONE_NUMBER
from tests.support.api_client import ApiClient
from tests.support.factories import ANA, create_attachment, create_contact, create_owner

pytestmark = pytest.mark.usefixtures("business")


def post_registration(dialed_number=DEMO_PHONE_NUMBER, token=VOICE_DIALPLAN_TOKEN):
    headers = {"Authorization": f"Bearer {token}"}
    return ApiClient().post(
        "/webhooks/calls", headers=headers, data={"to": dialed_number, "from": ANA.phone}
    )


def create_recording(owner, seconds=1):
    content = encode_wav(b"\1" * BYTES_PER_SECOND * seconds)
    return create_attachment(owner, content, "saludo.wav", is_voice_note=True)


def test_registration_needs_the_dialplans_token():
    assert post_registration(token="otro").status_code == 401


def test_registration_for_an_unknown_number_is_refused():
    assert post_registration("6015550999").status_code == 404


def test_call_to_the_national_number_is_logged_under_the_known_contact(api, workspace):
    create_contact(workspace, phone=ANA.phone)

    post_registration("6015550100")

    (call,) = api.get("/calls").json["items"]
    assert (call["contactName"], call["outcome"]) == ("Ana Rojas", "missed")


def test_call_that_the_voice_process_never_answered_is_transferred():
    assert start_transfer(register_call(DEMO_PHONE_NUMBER, ANA.phone)) == "+573105550001"


def test_log_filters_by_outcome(api):
    register_call(DEMO_PHONE_NUMBER, ANA.phone).outcome = CallOutcome.RESOLVED
    missed_call = register_call(DEMO_PHONE_NUMBER, ANA.phone)

    items = api.get("/calls", query={"outcome": "missed"}).json["items"]

    assert [item["id"] for item in items] == [str(missed_call.id)]


def test_restricted_agent_cannot_read_the_call_of_a_teammates_contact(
    agent_api, owner, conversation
):
    call = register_call(DEMO_PHONE_NUMBER, ANA.phone)
    owner.workspace.restrict_agents, conversation.assignee_id = True, owner.id

    assert agent_api.get(f"/calls/{call.id}").status_code == 404


def test_merging_contacts_keeps_their_calls(workspace):
    call, contact = register_call(DEMO_PHONE_NUMBER, ANA.phone), create_contact(workspace)

    merge_contacts(contact, call.contact)

    assert db.session.query(CallLog.contact_id).scalar() == contact.id


def test_number_of_another_workspace_is_refused():
    response = ApiClient(create_owner()).patch("/calls/settings", {"phoneNumber": "601 555 0100"})

    assert response.json["code"] == "account_in_use"


def test_removing_the_number_stops_the_calls(api):
    api.patch("/calls/settings", {"phoneNumber": ""})

    assert post_registration().status_code == 404


@pytest.mark.parametrize(
    ("number", "expected"),
    [
        ("123", "invalid_phone"),
        ("+52 55 5555 0103", "not_colombian"),
        (DEMO_PHONE_NUMBER, "same_as_business"),
    ],
)
def test_unsuitable_transfer_number_is_refused(api, number, expected):
    response = api.patch("/calls/settings", {"transferNumber": number})

    assert response.json["fieldErrors"] == {"transferNumber": expected}


def test_unknown_voice_is_refused(api):
    assert api.patch("/calls/settings", {"voice": "../es"}).status_code == 422


def test_new_recording_replaces_the_previous_one(api, owner):
    first_id, second_id = create_recording(owner).id, create_recording(owner).id
    api.patch("/calls/settings", {"greetingAttachmentId": first_id})

    api.patch("/calls/settings", {"greetingAttachmentId": second_id})

    assert db.session.query(Attachment.id, Attachment.expires_at).all() == [(second_id, None)]


def test_overlong_recording_is_refused(api, owner):
    recording = create_recording(owner, MAX_GREETING_SECONDS + 1)

    response = api.patch("/calls/settings", {"greetingAttachmentId": recording.id})

    assert response.json["fieldErrors"] == {"greetingAttachmentId": "greeting_too_long"}
