from dataclasses import replace
from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest

from alaorden.assistant.engine.pipeline import generate_reply
from alaorden.assistant.engine.retrieval.business_index import BusinessIndex
from alaorden.assistant.engine.state import DialogueState
from alaorden.assistant.engine.types import Branch, Business, Faq, Product, WeeklyHours

BOGOTA = ZoneInfo("America/Bogota")
TUESDAY_MORNING = datetime(2027, 2, 9, 10, 30, tzinfo=BOGOTA)


def build_hours(weekdays, opens, closes):
    return tuple(WeeklyHours(weekday, time(opens), time(closes)) for weekday in weekdays)


PRODUCTS = [
    ("Pandebono", 2800, ""),
    ("Almojábana", 3100, ""),
    ("Croissant de jamón y queso", 6900, ""),
    ("Torta de chocolate pequeña", 46000, "8 porciones"),
    ("Torta de chocolate grande", 92000, "20 porciones"),
    ("Torta tres leches", 53000, "Con fresas"),
    ("Donas x 6", 18000, ""),
    ("Café molido 500 g", 27000, ""),
    ("Milhoja", 7800, "", False),
]
FAQS = [
    ("¿Qué medios de pago reciben?", "Recibimos efectivo y Nequi."),
    ("¿Hacen domicilios?", "Sí, el domicilio cuesta $5.500."),
    ("¿Cuánto tarda un pedido?", "Llega en 45 minutos."),
    ("¿Tienen parqueadero?", "Hay uno público a media cuadra."),
    ("¿Tienen garantía?", "Sí, lo reponemos el mismo día."),
]
BAKERY = Business(
    name="La Espiga",
    city="Bogotá",
    knowledge="Los perros son bienvenidos en la terraza. Los estudiantes tienen 10% de descuento.",
    products=tuple(Product(str(index), *row) for index, row in enumerate(PRODUCTS)),
    faqs=tuple(Faq(str(index), *row) for index, row in enumerate(FAQS)),
    branches=(
        Branch("1", "Chapinero", "Calle 60 # 9-20", build_hours(range(1, 7), 7, 20), True),
        Branch("2", "Usaquén", "Carrera 6 # 119-30", build_hours(range(7), 18, 2)),
    ),
    handoff_keywords=("asesor",),
)


class FakeScheduler:
    """Every hour from 9:00 to 16:00 is free, except on Sundays and at `taken_starts`."""

    def __init__(self):
        self.appointments = []
        self.taken_starts = []

    def list_free_slots(self, day, branch_id, moved_appointment_id):
        first_start = datetime.combine(day, time(9), BOGOTA)
        starts = [first_start + timedelta(hours=hours) for hours in range(8)]
        free_starts = [s for s in starts if s > TUESDAY_MORNING and s not in self.taken_starts]
        return [] if day.isoweekday() == 7 else free_starts

    def list_upcoming_appointments(self):
        return self.appointments


@pytest.fixture
def scheduler():
    return FakeScheduler()


@pytest.fixture
def ask(scheduler):
    """Return the reply to the last of `texts`. `changes` replace fields of the bakery."""

    def converse(*texts, now=TUESDAY_MORNING, state=None, **changes):
        index, state = BusinessIndex(replace(BAKERY, **changes)), state or DialogueState()
        for text in texts:
            reply = generate_reply(index, text, state, now, scheduler)
            state = DialogueState.model_validate_json(reply.state.model_dump_json())
        return reply

    return converse
