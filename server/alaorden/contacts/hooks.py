from alaorden.contacts.archive import ContactArchive
from alaorden.contacts.models import Contact
from alaorden.hooks import Hook

# A provider showed that two contacts are one person. Arguments: the one to keep, then the other.
duplicate_found: Hook[[Contact, Contact]] = Hook()

# Arguments: the contact that remains, then the duplicate, which is deleted afterwards.
contacts_merging: Hook[[Contact, Contact]] = Hook()

# The contact is deleted afterwards, and its rows follow by cascade.
contact_erasing: Hook[[Contact]] = Hook()

# The contact asked for their data. Each feature adds what it stores about them to the archive.
contact_exported: Hook[[Contact, ContactArchive]] = Hook()

# A channel reported that the contact stopped (True) or resumed (False) marketing messages.
opt_out_reported: Hook[[Contact, bool]] = Hook()
