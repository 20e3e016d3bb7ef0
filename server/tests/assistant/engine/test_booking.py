from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from alaorden.assistant.engine.types import (
    BookAppointment,
    CancelAppointment,
    MoveAppointment,
    UpcomingAppointment,
)


def build_start(day, hour):
    return datetime(2027, 2, day, hour, tzinfo=ZoneInfo("America/Bogota"))


@pytest.fixture
def two_appointments(scheduler):
    scheduler.appointments = [
        UpcomingAppointment("thursday", build_start(11, 9), "1"),
        UpcomingAppointment("friday", build_start(12, 9), "1"),
    ]


@pytest.mark.parametrize(
    "texts",
    [
        ["una cita pasado mañana a las 3 en Chapinero"],
        ["quiero agendar", "en Chapinero", "el jueves", "tipo 3"],
        ["¿hay cita el jueves en la tarde?", "chapinero", "3"],
        ["quiero una cita mañana a las 10 en Chapinero", "no, mejor el jueves a las 3 pm"],
    ],
)
def test_details_are_collected_in_any_order(ask, texts):
    assert ask(*texts, "sí").actions == (BookAppointment(build_start(11, 15), "1", None),)


def test_offered_slot_is_chosen_by_its_position(ask):
    reply = ask("cita el jueves en Chapinero", "la primera", "sí")

    assert reply.actions[0].start == build_start(11, 9)


def test_taken_slot_gets_the_nearest_alternatives(ask, scheduler):
    scheduler.taken_starts = [build_start(11, 15)]

    assert "2:00 p. m. o 4:00 p. m." in ask("cita el jueves a las 3 en Chapinero").text


def test_closed_day_gets_the_next_open_one(ask):
    assert "lunes 15 de febrero" in ask("cita el domingo en Chapinero").text


@pytest.mark.parametrize("text", ["no", "sí, pero el viernes", "¿cuánto vale el pandebono?"])
def test_only_a_plain_yes_books(ask, text):
    assert ask("cita el jueves a las 3 en Chapinero", text).actions == ()


def test_yes_after_another_topic_asks_again(ask):
    assert ask("cita el jueves a las 3 en Chapinero", "¿reciben nequi?", "ok").actions == ()


def test_question_about_a_product_interrupts_the_booking(ask):
    assert "$2.800" in ask("cita en Chapinero", "¿tienen pandebono para mañana?").text


def test_impossible_date_is_not_booked(ask):
    assert ask("cita el 31 de febrero a las 3 en Chapinero").handoff_reason


def test_appointment_for_an_unknown_service_is_handed_off(ask):
    assert ask("quiero una cita para ortodoncia").handoff_reason


def test_customer_says_which_appointment_to_cancel(ask, two_appointments):
    reply = ask("quiero cancelar mi cita", "la del viernes", "sí, cancélela")

    assert reply.actions == (CancelAppointment("friday"),)


def test_refused_cancellation_keeps_the_appointment(ask, two_appointments):
    assert ask("cancelar la cita del viernes", "no la cancele").actions == ()


def test_appointment_is_moved_to_the_new_day_and_time(ask, two_appointments):
    reply = ask("quiero mover la cita del jueves para el sábado a las 11", "sí")

    assert reply.actions == (MoveAppointment("thursday", build_start(13, 11)),)


def test_paying_for_an_appointment_does_not_cancel_it(ask, two_appointments):
    assert "Nequi" in ask("¿puedo cancelar la cita con Nequi?").text
