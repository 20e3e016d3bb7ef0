"""The templates that are submitted for review when a WhatsApp account lacks them."""

from alaorden.message_templates.catalog import TemplateDraft
from alaorden.message_templates.models import TemplateCategory

APPOINTMENT_REMINDER = TemplateDraft(
    name="appointment_reminder",
    category=TemplateCategory.UTILITY,
    body="Hola {{name}}, te recordamos tu cita del {{date}} a las {{time}} con {{business}}. "
    "Si necesitas cambiarla, responde este mensaje.",
    examples={
        "name": "Ana",
        "business": "La Espiga",
        "date": "lunes 15 de marzo",
        "time": "3:30 p. m.",
    },
)
CONVERSATION_FOLLOW_UP = TemplateDraft(
    name="retomar_conversacion",
    category=TemplateCategory.UTILITY,
    body="Hola {{name}}, te escribimos de {{business}} por tu consulta. ¿Seguimos por aquí?",
    examples={"name": "Ana", "business": "La Espiga"},
)

DEFAULT_TEMPLATES = (APPOINTMENT_REMINDER, CONVERSATION_FOLLOW_UP)
