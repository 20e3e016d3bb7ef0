"""The demo business's WhatsApp templates, equal to those of its fake account."""

from alaorden.database import insert_row
from alaorden.message_templates.graph import Template, convert_template
from alaorden.message_templates.models import MessageTemplate
from dev.providers.demo_templates import DEMO_TEMPLATES
from dev.server.seed.demo import Demo

SEED_ORDER = 5


def seed(demo: Demo) -> None:
    for definition in DEMO_TEMPLATES:
        columns = convert_template(Template.model_validate(definition))
        insert_row(MessageTemplate(workspace_id=demo.workspace.id, **columns))
