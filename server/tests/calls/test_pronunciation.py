import pytest

from alaorden.calls.speech.pronunciation import split_spoken_sentences


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("$45.000", "cuarenta y cinco mil pesos"),
        ("$ 1.250.500", "un millón doscientos cincuenta mil quinientos pesos"),
        ("$21.100 pesos", "veintiún mil cien pesos"),
        ("$2.000.000", "dos millones de pesos"),
        ("$1500", "mil quinientos pesos"),
        ("de 8:00 a. m. a 6:30 p. m.", "de ocho de la mañana a seis y media de la tarde."),
        (
            "a la 1:15 p. m., o 7:05 p. m.",
            "a la una y cuarto de la tarde, o siete y cinco de la noche.",
        ),
        ("12:00 p. m. en punto", "doce del mediodía en punto"),
        ("Cra. 7 # 12A-58", "carrera 7 número 12A, 58"),
        ("Cl 60 No. 9 - 20", "calle 60 número 9, 20"),
        (
            "al 310 555 0142",
            "al trescientos diez, quinientos cincuenta y cinco, cero uno, cuarenta y dos",
        ),
        ("• 2 × Pandebono 🥖", "2 Pandebono"),
    ],
)
def test_text_is_rewritten_as_it_is_said(text, expected):
    assert split_spoken_sentences(text) == [expected]


def test_sentence_that_ends_in_a_time_is_split_from_the_next():
    sentences = split_spoken_sentences("Tengo 3:00 p. m. ¿Te sirve?\nGracias")

    assert sentences == ["Tengo tres de la tarde.", "¿Te sirve?", "Gracias"]
