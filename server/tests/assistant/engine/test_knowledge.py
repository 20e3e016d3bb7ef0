import pytest

from alaorden.assistant.engine.types import Faq, HandoffReason, Product, SourceKind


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


def test_local_delivery_does_not_answer_for_another_city(ask):
    assert ask("estoy en Cali, ¿me lo mandan?").handoff_reason


def test_delivery_to_a_region_answers_for_its_cities(ask):
    faqs = (Faq("1", "¿Hacen envíos?", "Sí, a todo Boyacá."),)

    assert ask("estoy en Duitama, ¿me lo mandan?", faqs=faqs).text == "Sí, a todo Boyacá."


def test_place_that_looks_like_a_verb_must_be_covered(ask):
    faqs = (Faq("1", "¿Cuánto tardan en llegar?", "A Bosa, 40 minutos."),)

    assert ask("¿cuánto se demoran en llegar a Suba?", faqs=faqs).handoff_reason


def test_passage_that_only_mentions_an_item_does_not_price_it(ask):
    knowledge = "El inflado de balones y llantas es gratis los martes en el taller."

    assert ask("¿a cómo las llantas?", knowledge=knowledge).handoff_reason


def test_faq_is_not_used_for_sharing_only_the_product(ask):
    faqs = (Faq("1", "¿Tapan tatuajes viejos?", "Sí, se cotiza con foto."),)
    products = (Product("1", "Tatuaje", 130000),)

    assert ask("soy diabético, ¿me puedo tatuar?", faqs=faqs, products=products).handoff_reason


def test_word_shared_with_the_answer_of_another_topic_is_not_enough(ask):
    faqs = (Faq("1", "¿Dan certificado?", "Sí, con la entrega de cada pieza."),)

    assert ask("¿me lo pueden mandar?", faqs=faqs).handoff_reason


def test_stated_limit_answers_a_question_with_another_number(ask):
    faqs = (Faq("1", "¿Cuál es la cantidad mínima de volantes?", "Desde 100."),)

    assert ask("¿puedo pedir solo 50 volantes?", faqs=faqs).text == "Desde 100."


def test_email_address_answers_a_question_about_email(ask):
    knowledge = "Los archivos para imprimir se reciben en arte@espiga.example."

    assert ask("¿a qué correo mando lo que voy a imprimir?", knowledge=knowledge).text == knowledge


def test_question_without_a_question_mark_is_recognised_by_its_verb(ask):
    faqs = (Faq("1", "¿Cortan vidrio a la medida?", "Sí, en 15 minutos."),)

    reply = ask("si llevo la medida me cortan un vidrio para una mesa", faqs=faqs)

    assert reply.text == "Sí, en 15 minutos."


def test_duration_without_a_subject_is_that_of_the_product(ask):
    products = (Product("1", "Rafting río Fonce", 60000, "Dura 2 horas"),)
    faqs = (Faq("1", "¿Cuál es la edad mínima?", "7 años para el río Fonce."),)

    assert "2 horas" in ask("precio rafting", "¿y cuánto dura?", products=products, faqs=faqs).text


def test_kind_that_a_passage_does_not_mention_is_handed_off(ask):
    assert ask("¿tienen piscina de olas?", knowledge="Hay tres piscinas.").handoff_reason


def test_reported_defect_is_a_complaint(ask):
    assert ask("el pantalón se descosió").handoff_reason is HandoffReason.COMPLAINT
