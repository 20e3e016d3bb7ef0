from uuid import UUID

from alaorden.hooks import Hook

# Argument: the ID of a member who gained, changed or lost an appointment.
schedule_changed: Hook[[UUID]] = Hook()
