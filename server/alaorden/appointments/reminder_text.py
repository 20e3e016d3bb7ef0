"""The values that fill the reminder's template, in Colombian Spanish."""

from datetime import datetime
from zoneinfo import ZoneInfo

from alaorden.accounts.models import Workspace
from alaorden.contacts.models import Contact

# WhatsApp rejects an empty template parameter.
GREETING_WITHOUT_NAME = "de nuevo"
WEEKDAY_NAMES = ["lunes", "martes", "miércoles", "jueves", "viernes", "sábado", "domingo"]
MONTH_NAMES = [
    "enero",
    "febrero",
    "marzo",
    "abril",
    "mayo",
    "junio",
    "julio",
    "agosto",
    "septiembre",
    "octubre",
    "noviembre",
    "diciembre",
]


def build_reminder_values(
    workspace: Workspace, contact: Contact, start: datetime
) -> dict[str, str]:
    local = start.astimezone(ZoneInfo(workspace.timezone))
    period = "a. m." if local.hour < 12 else "p. m."
    return {
        "name": " ".join(contact.name.split()) or GREETING_WITHOUT_NAME,
        "business": " ".join(workspace.name.split()),
        "date": f"{WEEKDAY_NAMES[local.weekday()]} {local.day} de {MONTH_NAMES[local.month - 1]}",
        "time": f"{local.hour % 12 or 12}:{local.minute:02d} {period}",
    }
