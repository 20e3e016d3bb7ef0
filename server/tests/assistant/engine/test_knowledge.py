import pytest

from alaorden.assistant.engine.types import Faq, SourceKind


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("le puedo pasar la plata por nequi", "Nequi"),
        ("y el domi q vale", "$5.500"),
        ("¿se demora mucho?", "45 minutos"),
        ("voy en carro hay donde dejarlo", "media cuadra"),
        ("¿aceptan mascotas?", "terraza"),
        ("soy universitaria, ¿hay alguna rebaja?", "10%"),
        ("si me llega dañado, ¿responden?", "reponemos"),
    ],
)
def test_paraphrase_finds_the_passage(ask, text, expected_text):
    assert expected_text in ask(text).text


@pytest.mark.parametrize(
    "text",
    [
        "¿cuánto cobra el parqueadero?",
        "¿cuál es el número de Nequi?",
        "¿reciben bitcoin?",
        "¿puedo ir con mi gato?",
        "vivo en Miami, ¿cuánto vale el envío?",
        "¿hay descuento para militares?",
    ],
)
def test_related_passage_that_lacks_the_answer_is_not_used(ask, text):
    assert ask(text).handoff_reason


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [("vivo en Bogotá, ¿cuánto es el envío?", "Son $5.000."), ("¿envían a Cali?", "Son $15.000.")],
)
def test_delivery_price_depends_on_the_customers_city(ask, text, expected_text):
    faqs = (
        Faq("1", "¿Cuánto vale el domicilio en Bogotá?", "Son $5.000."),
        Faq("2", "¿Envían a otras ciudades?", "Son $15.000."),
    )

    assert ask(text, faqs=faqs).text == expected_text


def test_each_question_of_a_message_is_answered(ask):
    reply = ask("a como el pandebono y reciben nequi? donde queda la de chapinero")

    kinds = [source.kind for source in reply.sources]
    assert kinds == [SourceKind.PRODUCT, SourceKind.FAQ, SourceKind.BRANCH]


def test_known_part_is_answered_when_the_rest_is_handed_off(ask):
    reply = ask("¿a cómo el pandebono? ¿venden hornos?")

    assert "$2.800" in reply.text
    assert reply.handoff_reason


def test_unknown_verb_before_a_distinctive_noun_does_not_reject_the_passage(ask):
    knowledge = "El microondas reseca el hojaldre."

    assert ask("¿lo puedo descongelar en el microondas?", knowledge=knowledge).text == knowledge


@pytest.mark.parametrize("text", ["¿el parqueadero es techado?", "¿el parqueadero se inunda?"])
def test_unstated_predicate_of_a_known_subject_is_handed_off(ask, text):
    assert ask(text).handoff_reason


def test_discount_of_another_group_is_not_offered(ask):
    assert ask("soy taxista, ¿hay descuento?").handoff_reason


def test_percentage_for_a_group_answers_a_discount_question(ask):
    knowledge = "A los taxistas les damos 10% los lunes."

    assert ask("soy taxista, ¿hay descuento?", knowledge=knowledge).text == knowledge


def test_negative_statement_is_not_answered_with_a_passage(ask):
    assert ask("el domicilio nunca es rápido").handoff_reason


def test_strict_noun_does_not_match_by_stem(ask):
    assert ask("¿qué marca manejan?", knowledge="El marco es de aluminio.").handoff_reason
