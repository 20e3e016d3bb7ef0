import pytest

from alaorden.assistant.engine.types import HandoffReason, Product, Synonym


@pytest.mark.parametrize(
    ("text", "expected_price"),
    [
        ("¿Cuánto vale el pandebono?", "$2.800"),
        ("veci a como las almojabanitas", "$3.100"),
        ("q cuesta el cruasan de jamon y queso xfa", "$6.900"),
        ("cuantas lucas el ponqué de chocolate chiquito", "$46.000"),
        ("precio de la torta de 20 porciones", "$92.000"),
        ("la tres leches en cuánto sale", "$53.000"),
        ("valor de la libra de café", "$27.000"),
        ("precio almohabana", "$3.100"),
    ],
)
def test_price_is_found_however_it_is_asked(ask, text, expected_price):
    assert expected_price in ask(text).text


@pytest.mark.parametrize(
    "text",
    [
        "¿a cómo la torta red velvet?",
        "¿cuánto vale una torta de tres pisos?",
        "precio de la torta de chocolate de 50 porciones",
        "¿cuántas calorías tiene el pandebono?",
        "precio del pandebono sin gluten",
        "¿cuánto valen 12 donas?",
        "¿cuánto valen 700 gramos de café?",
        "¿me deja la tres leches en 40?",
    ],
)
def test_price_that_the_data_does_not_have_is_handed_off(ask, text):
    reply = ask(text)

    assert (reply.handoff_reason, "$" in reply.text) == (HandoffReason.LOW_CONFIDENCE, False)


def test_sold_out_product_is_reported(ask):
    assert "no tenemos disponibilidad de Milhoja" in ask("¿le quedan milhojas?").text


def test_several_fitting_products_get_a_question(ask):
    assert ask("¿a cómo la torta de chocolate?").text.endswith("¿Cuál te interesa?")


def test_choice_that_still_fits_two_products_gets_another_question(ask):
    names = ("Torta de tres leches pequeña", "Torta de chocolate pequeña", "Torta de mora grande")
    products = tuple(Product(name, name, 1000) for name in names)

    assert len(ask("¿tienen tortas?", "la pequeña", products=products).sources) == 2


def test_choice_keeps_the_quantity_that_was_asked_for(ask):
    assert "$184.000" in ask("¿cuánto valen 2 tortas de chocolate?", "la grande").text


@pytest.mark.parametrize("follow_up", ["¿y la grande?", "¿y la otra?", "y de 20?"])
def test_follow_up_keeps_the_kind_of_product(ask, follow_up):
    assert "$92.000" in ask("precio torta de chocolate pequeña", follow_up).text


def test_size_that_the_product_lacks_is_not_taken_from_another(ask):
    assert ask("precio del pandebono", "¿y el grande?").handoff_reason


@pytest.mark.parametrize(
    ("text", "expected_total"),
    [
        ("3 almojábanas y dos pandebonos cuánto es", "$14.900"),
        ("cuánto vale media docena de pandebonos", "$16.800"),
        ("2 pandebonos, una almojábana y 2 croissants cuánto es", "$22.500"),
        ("2 pandebonos\n1 almojábana\ncuánto sería", "$8.700"),
        ("cuánto vale un par de pandebonos", "$5.600"),
        ("cuánto valen 6 donas", "$18.000"),
        ("cuánto valen 2 libras de café", "$54.000"),
    ],
)
def test_total_is_computed(ask, text, expected_total):
    assert ask(text).text.endswith(f"{expected_total}.")


def test_total_never_leaves_out_an_unknown_item(ask):
    assert ask("2 buñuelos, una almojábana y 2 pandebonos cuánto es").handoff_reason


def test_two_products_are_not_quoted_as_the_bundle_that_includes_them(ask):
    products = (
        Product("1", "Hemograma", 22000),
        Product("2", "Glicemia", 12000),
        Product("3", "Chequeo", 85000, "Hemograma, glicemia y orina"),
    )

    assert "$34.000" in ask("hemograma y glicemia cuánto es", products=products).text


def test_pair_of_shoes_is_one_product(ask):
    products = (Product("1", "Tenis blancos", 90000),)

    assert "$180.000" not in ask("cuánto vale un par de tenis", products=products).text


def test_budget_lists_only_affordable_products(ask):
    sources = ask("¿qué tienen por menos de 5 lucas?").sources

    assert {source.title for source in sources} == {"Pandebono", "Almojábana"}


def test_owners_word_finds_the_product(ask):
    synonyms = (Synonym("la de la casa", "torta tres leches"),)

    assert "$53.000" in ask("¿a cómo la de la casa?", synonyms=synonyms).text


def test_service_for_one_animal_is_not_quoted_for_another(ask):
    products = (Product("1", "Baño perro", 38000), Product("2", "Vacuna gato", 62000))

    assert ask("¿cuánto vale el baño para un gato?", products=products).handoff_reason


def test_braces_in_a_product_name_stay_text(ask):
    products = (Product("1", "Pan {price} <a|b>", 100),)

    assert "Pan {price} <a|b>" in ask("precio del pan", products=products).text


def test_accompaniment_does_not_get_the_price_of_its_product(ask):
    assert ask("¿cuánto valen las fresas?").handoff_reason


def test_stated_condition_is_not_answered_with_stock(ask):
    products = (Product("1", "Peeling", 180000),)

    assert ask("tengo rosácea, ¿me puedo hacer el peeling?", products=products).handoff_reason


def test_customers_own_damage_is_not_a_complaint(ask):
    products = (Product("1", "Cambio de teclado", 130000),)

    reply = ask("se me dañaron las teclas, ¿cuánto vale el cambio de teclado?", products=products)

    assert "$130.000" in reply.text
