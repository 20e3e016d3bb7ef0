from alaorden.contacts.hooks import duplicate_found, opt_out_reported
from alaorden.contacts.jobs import merge_duplicate
from alaorden.contacts.models import Contact, OptOutSource
from alaorden.contacts.opt_out import set_opt_out


@opt_out_reported.subscribe
def apply_reported_opt_out(contact: Contact, opt_out: bool) -> None:
    """Resuming in WhatsApp undoes only a stop that was made there."""
    if opt_out or contact.opt_out_source is OptOutSource.PROVIDER:
        set_opt_out(contact, opt_out, OptOutSource.PROVIDER)


@duplicate_found.subscribe
def enqueue_merge(contact: Contact, duplicate: Contact) -> None:
    merge_duplicate.enqueue(contact.workspace_id, contact.id, duplicate.id)
