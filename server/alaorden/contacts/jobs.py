from uuid import UUID

from alaorden.contacts.duplicates import lock_addresses
from alaorden.contacts.merging import merge_contacts
from alaorden.contacts.models import Contact
from alaorden.database import db
from alaorden.jobs.queue import define_job


@define_job()
def merge_duplicate(workspace_id: UUID, contact_id: UUID, duplicate_id: UUID) -> None:
    """A job, because a webhook holds its conversation's lock, which a merge must take last."""
    lock_addresses(workspace_id)
    contact, duplicate = db.session.get(Contact, contact_id), db.session.get(Contact, duplicate_id)
    if contact and duplicate:
        merge_contacts(contact, duplicate)
