import pytest

from alaorden.channels.types import ChannelKind
from alaorden.channels.updates import Customer, OptOutUpdate
from alaorden.contacts.models import Contact
from alaorden.contacts.phones import normalize_whatsapp_id
from alaorden.conversations.channel_updates import apply_channel_updates
from tests.support import factories
from tests.support.api_client import ApiClient
from tests.support.database import count_rows, record_queries


def list_names(api, **query):
    return [item["name"] for item in api.get("/contacts", query=query).json["items"]]


def test_phone_is_stored_in_e164(api):
    assert api.post("/contacts", {"phone": "300 555 0102"}).json["phone"] == "+573005550102"


def test_invalid_phone_is_a_field_error(api):
    response = api.post("/contacts", {"name": "Ana", "phone": "555 0102"})
    assert response.json["fieldErrors"] == {"phone": "invalid_phone"}


def test_empty_contact_is_not_stored(api):
    response = api.post("/contacts", {"name": " "})
    assert (response.json["fieldErrors"], count_rows(Contact)) == ({"name": "contact_empty"}, 0)


@pytest.mark.parametrize(
    ("typed", "wa_id"), [("300 555 0102", "573005550102"), ("+52 55 5555 0103", "5215555550103")]
)
def test_whatsapp_message_attaches_to_the_contact_that_staff_saved(api, whatsapp, typed, wa_id):
    contact_id = api.post("/contacts", {"name": "Ana", "phone": typed}).json["id"]
    phone = normalize_whatsapp_id(wa_id)
    message = factories.receive_message(whatsapp, customer=Customer(external_id=phone, phone=phone))
    assert (str(message.conversation.contact_id), count_rows(Contact)) == (contact_id, 1)


@pytest.mark.parametrize(
    ("field", "value"), [("phone", "300-555-0102"), ("email", "ANA@example.com")]
)
def test_duplicate_address_names_the_existing_contact(api, workspace, field, value):
    existing = factories.create_contact(workspace, phone="+573005550102", email="ana@example.com")
    response = api.post("/contacts", {field: value})
    assert response.json["fieldErrors"] == {field: f"duplicate_contact:{existing.id}"}


def test_another_workspace_may_have_the_same_phone(api):
    factories.create_contact(factories.create_owner().workspace, phone="+573005550102")
    assert api.post("/contacts", {"phone": "3005550102"}).status_code == 201


def test_patch_keeps_the_fields_that_it_omits(api, workspace):
    contact = factories.create_contact(
        workspace, phone="+573005550102", tags=["Suba"], opt_out=True
    )
    body = api.patch(f"/contacts/{contact.id}", {"name": "Ana María"}).json
    assert (body["phone"], body["tags"], body["optOut"]) == ("+573005550102", ["Suba"], True)


def test_tag_takes_the_spelling_already_in_use(api, workspace):
    factories.create_contact(workspace, tags=["Usaquén"])
    body = api.post("/contacts", {"name": "Luz", "tags": ["usaquen", "USAQUÉN"]}).json
    assert body["tags"] == ["Usaquén"]


@pytest.mark.parametrize(
    "query", ["angela", "munoz", "ÁNGELA", "ñoz ang", "(310) 555", "+57 310", "mzt@exam"]
)
def test_search_finds_any_part_ignoring_accents_and_case(api, workspace, query):
    factories.create_contact(
        workspace, "Ángela Muñoz", phone="+573105550142", email="mzt@example.com"
    )
    factories.create_contact(workspace, "Diego Torres", phone="+573005550101")
    assert list_names(api, q=query) == ["Ángela Muñoz"]


@pytest.mark.parametrize("query", ["%", "_", "\\"])
def test_search_reads_wildcards_as_text(api, workspace, query):
    factories.create_contact(workspace)
    assert list_names(api, q=query) == []


def test_pages_are_alphabetical_with_unnamed_contacts_last(api, workspace):
    for name in ["", "Zoe", "ana", "Ángela"]:
        factories.create_contact(workspace, name)
    cursor = api.get("/contacts", query={"limit": 2}).json["nextCursor"]
    assert list_names(api, limit=2) + list_names(api, cursor=cursor) == ["ana", "Ángela", "Zoe", ""]


def test_list_filters_by_tag(api, workspace):
    factories.create_contact(workspace, "Ana", tags=["Suba", "Frecuente"])
    factories.create_contact(workspace, "Luz", tags=["Chapinero"])
    assert list_names(api, tag="Suba") == ["Ana"]


def test_tags_are_listed_most_used_first(api, workspace):
    factories.create_contact(workspace, tags=["Frecuente", "Suba"])
    factories.create_contact(workspace, tags=["Suba"])
    assert api.get("/contacts/tags").json["items"] == [
        {"name": "Suba", "contactCount": 2},
        {"name": "Frecuente", "contactCount": 1},
    ]


def test_query_count_does_not_grow_with_the_page(api, whatsapp):
    query_counts = []
    for _ in range(3):
        factories.receive_message(whatsapp, customer=factories.build_customer())
        with record_queries() as statements:
            api.get("/contacts")
        query_counts.append(len(statements))
    assert query_counts[1] == query_counts[2]


def test_detail_lists_the_conversation_of_each_channel(api, conversation):
    (channel,) = api.get(f"/contacts/{conversation.contact_id}").json["channels"]
    assert (channel["kind"], channel["conversationId"]) == (
        ChannelKind.WHATSAPP,
        str(conversation.id),
    )


def test_restricted_agent_does_not_see_a_teammates_conversation(agent_api, owner, conversation):
    owner.workspace.restrict_agents, conversation.assignee_id = True, owner.id
    assert agent_api.get(f"/contacts/{conversation.contact_id}").json["channels"] == []


def test_another_workspace_cannot_read_the_contact(workspace):
    contact = factories.create_contact(workspace)
    assert ApiClient(factories.create_owner()).get(f"/contacts/{contact.id}").status_code == 404


def test_whatsapp_marketing_stop_sets_the_opt_out(whatsapp, conversation):
    apply_channel_updates(whatsapp, [OptOutUpdate(customer=factories.ANA, opt_out=True)])
    assert conversation.contact.opt_out


def test_whatsapp_resume_keeps_an_opt_out_made_elsewhere(api, whatsapp, conversation):
    api.patch(f"/contacts/{conversation.contact_id}", {"optOut": True})
    apply_channel_updates(whatsapp, [OptOutUpdate(customer=factories.ANA, opt_out=False)])
    assert conversation.contact.opt_out


def test_search_results_continue_on_the_next_page(api, workspace):
    for name in ["Ana Rojas", "Diego Torres", "Luz Rojas"]:
        factories.create_contact(workspace, name)
    cursor = api.get("/contacts", query={"q": "rojas", "limit": 1}).json["nextCursor"]
    assert list_names(api, q="rojas", cursor=cursor) == ["Luz Rojas"]
