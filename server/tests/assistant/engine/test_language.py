from datetime import date, time

import pytest

from alaorden.assistant.engine.language.analyzer import Analyzer
from alaorden.assistant.engine.language.dates import parse_time_reference

TUESDAY = date(2027, 2, 9)


def read_words(text):
    return Analyzer([], []).read_customer_words(text)


@pytest.mark.parametrize(
    ("text", "expected_pesos"),
    [
        ("20 lucas", 20_000),
        ("dos palos", 2_000_000),
        ("medio palo", 500_000),
        ("treinta y cinco mil", 35_000),
        ("un millón doscientos mil", 1_200_000),
        ("$ 45.000", 45_000),
        ("1,5 millones", 1_500_000),
    ],
)
def test_amount_is_read_as_pesos(text, expected_pesos):
    assert [(word.number, word.is_money) for word in read_words(text)] == [(expected_pesos, True)]


@pytest.mark.parametrize(
    ("text", "expected_day"),
    [
        ("mañana en la mañana", 10),
        ("pasado mañana", 11),
        ("de hoy en ocho", 16),
        ("de hoy en quince días", 23),
        ("el viernes en ocho", 19),
        ("el próximo martes", 16),
        ("el jueves de la otra semana", 18),
        ("el 20 de febrero", 20),
        ("esta tarde", 9),
    ],
)
def test_day_is_read(text, expected_day):
    assert parse_time_reference(read_words(text), TUESDAY).days == [date(2027, 2, expected_day)]


@pytest.mark.parametrize(
    ("text", "expected_time"),
    [
        ("a las tres y media", time(15, 30)),
        ("tipo 9", time(9)),
        ("a las 8 de la noche", time(20)),
        ("4:15pm", time(16, 15)),
        ("a la una", time(13)),
        ("al medio día", time(12)),
    ],
)
def test_time_is_read(text, expected_time):
    assert parse_time_reference(read_words(text), TUESDAY).times[0] == expected_time
