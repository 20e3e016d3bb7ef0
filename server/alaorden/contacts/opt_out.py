"""Records whether a contact receives campaigns, with the time and origin as evidence."""

from alaorden.clock import get_now
from alaorden.contacts.models import Contact, OptOutSource
from alaorden.contacts.suppression import release_addresses
from alaorden.realtime.events import publish_change


def record_opt_out(contact: Contact, opt_out: bool, source: OptOutSource) -> None:
    if contact.opt_out != opt_out:
        contact.opt_out = opt_out
        contact.opt_out_at = get_now() if opt_out else None
        contact.opt_out_source = source if opt_out else None


def set_opt_out(contact: Contact, opt_out: bool, source: OptOutSource) -> None:
    if contact.opt_out and not opt_out:
        release_addresses(contact)
    record_opt_out(contact, opt_out, source)
    publish_change(contact.workspace_id, "contacts", contact.id)
