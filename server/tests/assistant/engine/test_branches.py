from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from alaorden.assistant.engine.types import Branch


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("¿dónde queda la de Usaquén?", "Usaquén queda en Carrera 6 # 119-30."),
        ("hasta q hora hoy en chapinero", "Hoy en Chapinero atendemos de 7:00 a. m. a 8:00 p. m."),
        ("¿abren los domingos en Chapinero?", "Los domingos no abrimos en Chapinero."),
        ("horario de chapinero", "Atendemos en Chapinero de lunes a sábado de 7:00 a. m."),
        ("¿está abierto Chapinero?", "Sí, tenemos abierto en Chapinero hasta las 8:00 p. m."),
        ("¿ya abrieron en Usaquén?", "En este momento tenemos cerrado en Usaquén. Abrimos hoy"),
        ("¿Chapinero abre los festivos?", "Los festivos no abrimos en Chapinero."),
        (
            "¿abren el 22 de marzo en Chapinero?",
            "El lunes 22 de marzo no abrimos en Chapinero porq",
        ),
    ],
)
def test_branch_question_is_answered(ask, text, expected_text):
    assert ask(text).text.startswith(expected_text)


def test_branch_is_open_past_midnight(ask):
    now = datetime(2027, 2, 10, 1, tzinfo=ZoneInfo("America/Bogota"))

    assert "hasta las 2:00 a. m." in ask("¿todavía está abierto Usaquén?", now=now).text


def test_today_is_the_local_day(ask):
    saturday_evening = datetime(2027, 2, 14, 0, 30, tzinfo=ZoneInfo("UTC"))

    assert "no abrimos" in ask("¿abren mañana en Chapinero?", now=saturday_evening).text


def test_question_without_a_branch_covers_all(ask):
    assert [source.title for source in ask("¿dónde quedan?").sources] == ["Chapinero", "Usaquén"]


def test_follow_up_switches_to_the_other_branch(ask):
    assert "6:00 p. m." in ask("¿a qué hora abren en Chapinero?", "¿y en la otra sede?").text


def test_unknown_branch_is_handed_off(ask):
    assert ask("¿a qué hora abren en Suba?").handoff_reason


def test_branch_without_hours_is_not_reported_closed(ask):
    assert ask("¿abren hoy?", branches=(Branch("1", "Centro", "Calle 1"),)).handoff_reason
