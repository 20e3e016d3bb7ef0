import io
import zipfile

import pytest
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from alaorden.attachments.models import Attachment
from alaorden.channels.types import ChannelKind, MediaKind
from alaorden.channels.updates import Customer, InboundMedia
from alaorden.config import get_config
from alaorden.contacts import merging
from alaorden.contacts.models import Contact
from alaorden.conversations.models import Message
from alaorden.database import db
from alaorden.media.storage import get_storage
from tests.support import factories
from tests.support.database import count_rows
from tests.support.jobs import run_jobs

RECEIPT = InboundMedia(kind=MediaKind.DOCUMENT, content=b"%PDF-1.4", file_name="pago.pdf")


def merge_contacts(api, contact_id, source_id):
    return api.post(f"/contacts/{contact_id}/merge", {"sourceId": source_id})


def test_merge_keeps_the_conversations_of_both_contacts(api, workspace, conversation):
    telegram = factories.create_channel(workspace, ChannelKind.TELEGRAM)
    other = factories.receive_message(
        telegram, customer=Customer(external_id="6006", username="ana")
    )
    body = merge_contacts(api, conversation.contact_id, other.conversation.contact_id).json
    assert body["handles"] == {"whatsapp": "+573005550101", "telegram": "@ana"}
    assert (len(body["channels"]), count_rows(Message), count_rows(Contact)) == (2, 2, 1)


def test_merge_fills_missing_fields_and_keeps_displaced_ones_in_the_notes(api, workspace):
    contact = factories.create_contact(workspace, "Ana", phone="+573005550101", tags=["Suba"])
    duplicate = factories.create_contact(
        workspace, "Anita", phone="+573005550102", email="ana@example.com", tags=["Frecuente"]
    )
    body = merge_contacts(api, contact.id, duplicate.id).json
    assert (body["name"], body["phone"], body["email"], body["tags"], body["notes"]) == (
        "Ana",
        "+573005550101",
        "ana@example.com",
        ["Suba", "Frecuente"],
        "Anita\n+573005550102",
    )


def test_message_from_a_displaced_phone_reaches_the_merged_contact(api, workspace, whatsapp):
    contact = factories.create_contact(workspace, phone="+573005550199")
    duplicate = factories.create_contact(workspace, phone=factories.ANA.phone)
    merge_contacts(api, contact.id, duplicate.id)
    assert factories.receive_message(whatsapp).conversation.contact_id == contact.id


def test_merge_keeps_the_duplicates_opt_out(api, workspace):
    contact = factories.create_contact(workspace)
    duplicate = factories.create_contact(workspace, opt_out=True)
    assert merge_contacts(api, contact.id, duplicate.id).json["optOut"] is True


def test_contact_cannot_be_merged_with_itself(api, workspace):
    contact = factories.create_contact(workspace)
    assert merge_contacts(api, contact.id, contact.id).status_code == 422


def test_contact_of_another_workspace_cannot_be_merged(api, workspace):
    foreign = factories.create_contact(factories.create_owner().workspace)
    assert (
        merge_contacts(api, factories.create_contact(workspace).id, foreign.id).status_code == 404
    )


def test_no_row_can_be_added_to_the_duplicate_during_a_merge(workspace, monkeypatch):
    contact, duplicate = factories.create_contact(workspace), factories.create_contact(workspace)
    db.session.commit()
    # Stops before the deletion, whose cascade would remove a row added since the transfers.
    monkeypatch.setattr(merging, "delete_contact_row", lambda contact: None)
    merging.merge_contacts(contact, duplicate)

    foreign_key_check = text("SELECT FROM contacts WHERE id = :id FOR KEY SHARE NOWAIT")
    with db.engine.connect() as connection, pytest.raises(OperationalError):
        connection.execute(foreign_key_check, {"id": duplicate.id})


def test_deleting_a_contact_erases_their_messages_and_files(api, whatsapp):
    message = factories.receive_message(whatsapp, media=(RECEIPT,))
    storage_id = message.attachments[0].storage_id
    api.delete(f"/contacts/{message.conversation.contact_id}")
    run_jobs()
    assert (count_rows(Contact), count_rows(Message), count_rows(Attachment)) == (0, 0, 0)
    with pytest.raises(FileNotFoundError):
        get_storage(get_config()).open(storage_id)


def test_restricted_agent_cannot_erase_a_teammates_conversation(agent_api, owner, conversation):
    owner.workspace.restrict_agents, conversation.assignee_id = True, owner.id
    response = agent_api.delete(f"/contacts/{conversation.contact_id}")
    assert response.json["code"] == "contact_restricted"


def export_contact(api, contact_id):
    return zipfile.ZipFile(io.BytesIO(api.get(f"/contacts/{contact_id}/export").data))


def test_data_export_has_only_this_contacts_messages(api, whatsapp):
    message = factories.receive_message(whatsapp, "Ya pagué")
    factories.receive_message(whatsapp, "Soy otra persona", customer=factories.build_customer())
    messages = export_contact(api, message.conversation.contact_id).read("mensajes.csv").decode()
    assert "Ya pagué" in messages
    assert "otra persona" not in messages


def test_data_export_has_the_contacts_files(api, whatsapp):
    message = factories.receive_message(whatsapp, media=(RECEIPT,))
    archive = export_contact(api, message.conversation.contact_id)
    assert archive.read(f"archivos/{message.attachments[0].id}-pago.pdf") == RECEIPT.content


def test_agent_cannot_export_the_contact_list(agent_api):
    assert agent_api.get("/contacts/export").status_code == 403
