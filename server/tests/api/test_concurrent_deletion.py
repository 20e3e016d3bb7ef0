from sqlalchemy import delete

from alaorden.contacts.models import Contact
from alaorden.conversations import lifecycle
from alaorden.database import db


def test_row_deleted_during_a_request_asks_for_a_retry(api, owner, conversation, monkeypatch):
    def erase_contacts(*arguments):
        with db.engine.begin() as connection:
            connection.execute(delete(Contact))

    # This lookup runs after the conversation is loaded and before it is locked.
    monkeypatch.setattr(lifecycle, "get_active_member", erase_contacts)

    response = api.patch(f"/conversations/{conversation.id}", {"assigneeId": owner.id})

    assert (response.status_code, response.json["code"]) == (503, "unavailable")
