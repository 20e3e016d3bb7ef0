from alaorden.contacts.hooks import opt_out_reported
from alaorden.contacts.models import Contact, OptOutSource
from alaorden.contacts.opt_out import set_opt_out


@opt_out_reported.subscribe
def apply_reported_opt_out(contact: Contact, opt_out: bool) -> None:
    """Resuming in WhatsApp undoes only a stop that was made there."""
    if opt_out or contact.opt_out_source is OptOutSource.PROVIDER:
        set_opt_out(contact, opt_out, OptOutSource.PROVIDER)
