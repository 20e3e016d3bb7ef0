from sqlalchemy import delete

from alaorden.contacts.hooks import contact_erasing
from alaorden.contacts.imports.models import ContactImport, ImportStatus
from alaorden.contacts.models import Contact
from alaorden.database import db


@contact_erasing.subscribe
def delete_import_reports(contact: Contact) -> None:
    """The samples and skipped rows of a finished import may name the contact."""
    db.session.execute(
        delete(ContactImport).where(
            ContactImport.workspace_id == contact.workspace_id,
            ContactImport.status.in_([ImportStatus.DONE, ImportStatus.FAILED]),
        )
    )
