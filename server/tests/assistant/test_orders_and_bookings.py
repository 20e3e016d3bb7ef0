from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from alaorden.appointments.availability import book_free_slot
from alaorden.appointments.models import Appointment
from alaorden.appointments.queries import list_upcoming_appointments
from alaorden.assistant.configuration import update_assistant_config
from alaorden.assistant.engine.state import DialogueState
from alaorden.assistant.replying import answer_caller
from alaorden.channels.types import ChannelKind
from alaorden.channels.updates import Customer
from alaorden.conversations.models import Author
from alaorden.pipeline.models import Deal
from tests.support.database import count_rows, fetch_all
from tests.support.factories import create_channel, create_contact, queue_message, receive_message
from tests.support.jobs import run_jobs

BOGOTA = ZoneInfo("America/Bogota")
WEDNESDAY_3_PM = datetime(2027, 2, 10, 15, tzinfo=BOGOTA)
BOOKING_REQUEST = "quiero una cita mañana a las 3"
OWN_APPOINTMENT_REQUESTS = [
    "¿cuándo es mi cita?",
    "necesito cancelar mi cita",
    "¿me pasa la cita para el viernes a las 10?",
]


def list_starts(conversation):
    appointments = list_upcoming_appointments(conversation.workspace_id, conversation.contact_id)
    return [appointment.start for appointment in appointments]


@pytest.fixture
def book_other_customer(assistant, workspace, owner, branch):
    return lambda: book_free_slot(
        create_contact(workspace, "Luis"), owner, branch, WEDNESDAY_3_PM, 30
    )


def test_confirmed_order_opens_a_deal(chat):
    conversation = chat("me regala 6 pandebonos", "sí señora")

    [deal] = fetch_all(Deal)
    assert (deal.title, deal.amount_cop) == ("6 × Pandebono", 16800)
    assert deal.contact_id == conversation.contact_id


def test_unconfirmed_order_opens_no_deal(chat):
    chat("me regala 6 pandebonos")

    assert count_rows(Deal) == 0


def test_second_yes_opens_no_second_deal(chat):
    chat("me regala 6 pandebonos", "sí", "sí")

    assert count_rows(Deal) == 1


def test_yes_to_another_authors_message_confirms_nothing(chat):
    queue_message(chat("me regala 6 pandebonos"), "¿Quieres recibir promociones?", Author.CAMPAIGN)

    chat("sí")

    assert count_rows(Deal) == 0


def test_order_assigns_someone_to_arrange_it(chat, owner):
    conversation = chat("me regala 6 pandebonos", "sí")

    assert conversation.assignee_id == owner.id


def test_confirmed_booking_creates_the_appointment(chat):
    conversation = chat(BOOKING_REQUEST, "sí")

    assert list_starts(conversation) == [WEDNESDAY_3_PM]


def test_nothing_is_booked_before_the_confirmation(chat):
    chat(BOOKING_REQUEST)

    assert count_rows(Appointment) == 0


def test_slot_taken_before_the_confirmation_is_not_booked(chat, sends, book_other_customer):
    chat(BOOKING_REQUEST)
    book_other_customer()

    conversation = chat("sí")

    assert list_starts(conversation) == []
    assert "no está libre" in sends.bodies[-1]


def test_customer_moves_their_appointment(chat):
    conversation = chat(BOOKING_REQUEST, "sí", "¿me pasa la cita para el viernes a las 10?", "dale")

    assert list_starts(conversation) == [datetime(2027, 2, 12, 10, tzinfo=BOGOTA)]


def test_customer_cancels_their_appointment(chat):
    conversation = chat(BOOKING_REQUEST, "sí", "necesito cancelar mi cita", "sí")

    assert list_starts(conversation) == []


def test_customer_cannot_cancel_another_customers_appointment(chat, book_other_customer):
    appointment = book_other_customer()

    chat("cancele la cita de mañana a las 3", "sí")

    assert list_upcoming_appointments(appointment.workspace_id, appointment.contact_id)


def test_booking_request_is_handed_off_when_booking_is_disabled(chat, assistant):
    update_assistant_config(assistant, {"booking_enabled": False})

    assert not chat(BOOKING_REQUEST).ai_enabled


def test_caller_books_through_the_same_engine(assistant, workspace):
    contact = create_contact(workspace)
    proposal = answer_caller(workspace, contact, "una cita mañana a las tres", DialogueState())

    answer_caller(workspace, contact, "sí", proposal.state)

    assert [item.start for item in fetch_all(Appointment)] == [WEDNESDAY_3_PM]


def test_anonymous_caller_is_transferred_instead_of_booked(assistant, workspace):
    proposal = answer_caller(workspace, None, BOOKING_REQUEST, DialogueState())

    reply = answer_caller(workspace, None, "sí", proposal.state)

    assert reply.handoff_reason is not None


@pytest.mark.parametrize("text", OWN_APPOINTMENT_REQUESTS)
def test_caller_id_gives_no_access_to_appointments(workspace, book_other_customer, text):
    reply = answer_caller(workspace, book_other_customer().contact, text, DialogueState())

    assert reply.handoff_reason is not None


@pytest.mark.parametrize("text", OWN_APPOINTMENT_REQUESTS)
def test_email_address_gives_no_access_to_appointments(workspace, book_other_customer, sends, text):
    book_other_customer().contact.email = "luis@example.com"
    customer = Customer(external_id="luis@example.com", email="luis@example.com")
    channel = create_channel(workspace, ChannelKind.EMAIL)
    channel.settings = {"address": "ventas@laespiga.example", "sender_name": "La Espiga"}
    message = receive_message(channel, text, customer=customer, thread_references=())

    run_jobs()

    assert not message.conversation.ai_enabled


@pytest.mark.parametrize("text", OWN_APPOINTMENT_REQUESTS)
def test_whatsapp_customer_has_access_to_their_appointments(chat, text):
    assert chat(BOOKING_REQUEST, "sí", text).ai_enabled
