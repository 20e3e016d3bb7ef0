import pytest

from alaorden.assistant.engine.types import Product

ORDER = "me regala 2 pandebonos"


def list_lines(reply):
    return [(line.product.name, line.quantity) for order in reply.actions for line in order.lines]


@pytest.mark.parametrize("text", ["sí", "Sí señora, gracias", "de una", "hágale pues", "👍"])
def test_yes_places_the_order(ask, text):
    assert list_lines(ask(ORDER, text)) == [("Pandebono", 2)]


@pytest.mark.parametrize(
    "text",
    [
        "no",
        "sí, pero mañana",
        "¿sí?",
        "gracias",
        "listo, ya le confirmo",
        "si hay domicilio",
        "ok no",
    ],
)
def test_anything_but_a_plain_yes_places_no_order(ask, text):
    assert ask(ORDER, text).actions == ()


def test_bare_list_is_taken_as_an_order(ask):
    assert list_lines(ask("2 pandebonos y una almojábana", "sí")) == [
        ("Pandebono", 2),
        ("Almojábana", 1),
    ]


def test_acknowledging_a_quote_places_no_order(ask):
    assert ask("¿cuánto valen 2 pandebonos?", "ok").actions == ()


def test_quoted_product_can_be_ordered_without_naming_it(ask):
    assert list_lines(ask("¿a cómo la almojábana?", "deme 4", "sí")) == [("Almojábana", 4)]


def test_product_is_added_to_the_order(ask):
    reply = ask(ORDER, "y también una almojábana", "sí")

    assert list_lines(reply) == [("Pandebono", 2), ("Almojábana", 1)]


def test_added_product_is_kept_after_choosing_its_size(ask):
    reply = ask(ORDER, "y una torta de chocolate", "la grande", "sí")

    assert list_lines(reply) == [("Pandebono", 2), ("Torta de chocolate grande", 1)]


def test_yes_to_a_choice_of_products_places_no_order(ask):
    assert ask(ORDER, "y una torta de chocolate", "sí").actions == ()


def test_new_quantity_replaces_the_old_one(ask):
    assert list_lines(ask(ORDER, "mejor 5", "sí")) == [("Pandebono", 5)]


def test_order_survives_a_question_in_between(ask):
    assert list_lines(ask(ORDER, "¿reciben nequi?", "sí")) == [("Pandebono", 2)]


def test_sold_out_product_is_left_out(ask):
    assert list_lines(ask("deme 2 pandebonos y una milhoja", "sí")) == [("Pandebono", 2)]


def test_price_change_needs_a_new_confirmation(ask):
    reply = ask("sí", state=ask(ORDER).state, products=(Product("0", "Pandebono", 3000),))

    assert (reply.actions, "$6.000" in reply.text) == ((), True)


@pytest.mark.parametrize("text", ["mándeme 2 pandebonos", "me envía 2 pandebonos por favor"])
def test_request_to_send_products_is_an_order(ask, text):
    assert ask(text, "sí").actions[0].total_cop == 5600


def test_order_keeps_its_other_products_after_a_choice(ask):
    reply = ask("deme 2 pandebonos y una torta de chocolate", "la grande", "sí")

    assert reply.actions[0].total_cop == 97600


def test_order_with_two_open_choices_is_handed_off(ask):
    names = ("Jugo de mora", "Jugo de lulo", "Pan de yuca", "Pan de queso")
    products = tuple(Product(name, name, 1000) for name in names)

    assert ask("deme 2 jugos y 3 panes", products=products).handoff_reason


def test_pending_quantity_does_not_apply_to_another_product(ask):
    assert "$5.600" not in ask("¿cuánto valen 2 tortas de chocolate?", "¿y el pandebono?").text


def test_refused_product_is_not_ordered(ask):
    assert ask("no quiero el pandebono").state.order is None
