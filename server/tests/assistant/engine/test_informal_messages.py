import pytest

from alaorden.assistant.engine.language.text import split_sentences
from alaorden.assistant.engine.types import Faq, Product


def build_products(*rows):
    return tuple(Product(str(index), *row) for index, row in enumerate(rows))


def build_faqs(*rows):
    return tuple(Faq(str(index), *row) for index, row in enumerate(rows))


def test_stacked_greetings_are_small_talk(ask):
    assert ask("q mas mi gente buen dia").handoff_reason is None


def test_purpose_after_a_question_is_not_a_second_question(ask):
    assert ask("¿hay pandebono? es pa q no se duerman en la reunión").handoff_reason is None


@pytest.mark.parametrize(
    ("name", "text"),
    [
        ("Tour por los manglares", "precio del tur de los manglares"),
        ("Cerveza Light", "a como la cerveza lai"),
        ("Cerveza Heineken", "cuanto la cerveza jeineken"),
    ],
)
def test_loanword_spelled_by_ear_names_the_product(ask, name, text):
    assert "$9.000" in ask(text, products=build_products((name, 9000, ""))).text


def test_similar_number_is_not_read_as_a_loanword(ask):
    products = build_products(("Concentrado 2 kg", 9000, ""))

    assert (
        ask("cuanto vale el concentrado de 22 kilos", products=products).text.count("$9.000") == 0
    )


def test_clipped_word_names_the_product(ask):
    products = build_products(("Salchipapa", 9000, ""))

    assert "$9.000" in ask("a como la salchi", products=products).text


def test_clipped_word_that_fits_two_products_is_handed_off(ask):
    products = build_products(("Salchipapa", 9000, ""), ("Salchichón", 7000, ""))

    assert ask("a como la salchi", products=products).handoff_reason


def test_width_in_metres_matches_a_size_in_centimetres(ask):
    products = build_products(("Colchón 140x190", 500000, ""), ("Colchón 160x190", 700000, ""))

    reply = ask("precio del colchon de 1.60", products=products)

    assert [source.title for source in reply.sources] == ["Colchón 160x190"]


def test_product_is_read_from_the_subject_of_a_statement(ask):
    products = build_products(("Tratamiento de comején", 90000, ""))

    reply = ask("el comejen se me come el closet, q cuesta el tratamiento", products=products)

    assert "$90.000" in reply.text


def test_verb_after_por_selects_the_service(ask):
    products = build_products(
        ("Llave de carro con chip", 245000, ""), ("Apertura de vehículo", 80000, "Carro")
    )

    reply = ask("deje las llaves adentro del carro cuanto cobra por abrirlo", products=products)

    assert [source.title for source in reply.sources] == ["Apertura de vehículo"]


def test_follow_up_names_a_variant_that_is_also_a_verb_form(ask):
    products = build_products(("Aguardiente botella", 60000, ""), ("Aguardiente media", 32000, ""))

    assert (
        "$32.000" in ask("q vale la botella de aguardiente", "y la media", products=products).text
    )


def test_party_size_in_a_follow_up_gives_the_total(ask):
    products = build_products(("Tour por los manglares", 50000, "Por persona"))

    assert "$150.000" in ask("a como el tour", "somos 3 cuanto seria", products=products).text


def test_follow_up_about_another_variant_does_not_repeat_the_price(ask):
    assert ask("a como el pandebono", "y de noche vale lo mismo?").handoff_reason


def test_bare_price_follow_up_repeats_the_passage_that_has_the_price(ask):
    faqs = build_faqs(("¿Atienden fuera de la ciudad?", "Vamos a Morelia por $38.000."))

    assert "$38.000" in ask("atienden en morelia?", "y cuanto cobran", faqs=faqs).text


def test_bare_price_follow_up_is_handed_off_if_the_passage_has_no_price(ask):
    assert ask("¿tienen parqueadero?", "y cuanto cobran").handoff_reason


def test_departure_time_is_not_answered_with_opening_hours(ask):
    faqs = build_faqs(("¿A qué hora salen las lanchas?", "Zarpan a las 8:15 a. m."))

    assert "8:15" in ask("a q horas sale la lancha", faqs=faqs, name="Lanchas del Pacífico").text


def test_minimum_order_is_not_answered_with_the_delivery_fee(ask):
    faqs = build_faqs(
        ("¿Cuánto vale el domicilio?", "Vale $4.300."), ("¿Hay pedido mínimo?", "Sí, de $20.000.")
    )

    assert ask("desde cuanto toca pedir pa q lo traigan", faqs=faqs).text == "Sí, de $20.000."


def test_weak_match_is_not_used_if_it_omits_the_customers_situation(ask):
    reply = ask(
        "tengo marcapasos puedo hacer parapente",
        knowledge="El parapente admite hasta 110 kilos.",
        products=build_products(("Parapente", 90000, "")),
    )

    assert reply.handoff_reason


@pytest.mark.parametrize(
    "text", ["te hice la transferencia, ya te cayo?", "ya despacharon lo mio? pague el viernes"]
)
def test_question_about_the_customers_own_order_is_handed_off(ask, text):
    assert ask(text).handoff_reason


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("hay wifi. no fiamos.", ["hay wifi.", "no fiamos."]),
        ("• Hay wifi • No fiamos", ["Hay wifi", "No fiamos"]),
        ("Hay wifi 😊 No fiamos", ["Hay wifi 😊", "No fiamos"]),
        ("De 8 a. m. a 5 p. m. No fiamos.", ["De 8 a. m. a 5 p. m.", "No fiamos."]),
        ("atiende la dra. gómez", ["atiende la dra. gómez"]),
        ("Hay wifi; pida la clave", ["Hay wifi; pida la clave"]),
        ("; ".join(["hay wifi"] * 40), ["hay wifi"] * 40),
    ],
)
def test_informal_free_text_is_split_into_sentences(text, expected):
    assert split_sentences(text) == expected


def test_synonym_of_a_word_in_the_business_name_must_be_accounted_for(ask):
    products = build_products(("Entalle de camisa", 16000, ""))

    assert ask("dan cursos de modisteria", name="Taller Puntada", products=products).handoff_reason
