from datetime import datetime, time
from zoneinfo import ZoneInfo

import pytest
import time_machine

from alaorden.assistant.configuration import get_assistant_config, update_assistant_config
from alaorden.assistant.faqs import create_faq
from alaorden.assistant.products import create_product
from alaorden.company.branches import create_branch
from tests.support.factories import receive_message
from tests.support.jobs import run_jobs

TUESDAY_MORNING = datetime(2027, 2, 9, 10, 30, tzinfo=ZoneInfo("America/Bogota"))


@pytest.fixture
def clock():
    with time_machine.travel(TUESDAY_MORNING.timestamp()) as traveller:
        yield traveller


@pytest.fixture
def branch(workspace):
    hours = [{"weekday": day, "opens": time(8), "closes": time(18)} for day in range(1, 7)]
    return create_branch(workspace.id, "Chapinero", address="Calle 60 # 9-20", hours=hours)


@pytest.fixture
def assistant(clock, workspace, branch):
    """The settings of an enabled assistant that knows a few products and one FAQ."""
    create_product(workspace.id, "Pandebono", price_cop=2800)
    create_product(workspace.id, "Combo personal", price_cop=12500, description="Para 1 persona")
    create_product(workspace.id, "Combo pareja", price_cop=23000, description="Para 2 personas")
    create_faq(workspace.id, "¿Qué tallas manejan?", "Tenemos delantales en talla S, M y L.")
    return update_assistant_config(get_assistant_config(workspace.id), {"enabled": True})


@pytest.fixture
def chat(assistant, whatsapp, sends):
    """Send each text as Ana on WhatsApp, wait for its reply, and return the conversation."""

    def send_texts(*texts, **fields):
        for text in texts:
            message = receive_message(whatsapp, text, **fields)
            run_jobs()
        return message.conversation

    return send_texts
