import pytest

from alaorden.assistant.engine.types import Faq, Product


def build_products(*names):
    """The prices are $1.000, $2.000 and so on."""
    return tuple(Product(name, name, 1000 * number) for number, name in enumerate(names, start=1))


@pytest.mark.parametrize(
    ("text", "product_name"),
    [
        ("¿cuánto vale la limpieza básica?", "Limpieza profunda"),
        ("¿a cómo la silicona en barra?", "Silicona líquida"),
        ("¿qué vale la silla de comer?", "Silla para carro"),
        ("¿a cómo el galón de vinilo?", "Vinilo cuñete"),
        ("¿cuánto vale el bulto de papa?", "Papa criolla libra"),
        ("¿cuánto vale la tres leches grande?", "Torta tres leches pequeña"),
        ("¿qué vale la fotocopia a color?", "Fotocopia blanco y negro"),
    ],
)
def test_other_variant_is_not_quoted(ask, text, product_name):
    assert ask(text, products=build_products(product_name)).handoff_reason


@pytest.mark.parametrize(
    ("text", "product_name"),
    [
        ("¿cuánto vale la limpieza normal?", "Limpieza"),
        ("¿a cómo el bulto de cemento?", "Cemento gris 50 kg"),
    ],
)
def test_qualifier_that_contradicts_nothing_is_ignored(ask, text, product_name):
    assert "$1.000" in ask(text, products=build_products(product_name)).text


@pytest.mark.parametrize(
    ("text", "product_name"),
    [
        ("¿qué vale motilar a mi esposo?", "Corte de dama"),
        ("¿a cómo el cepillado? tengo el pelo largo", "Cepillado cabello corto"),
        ("tengo un labrador, ¿cuánto vale el baño?", "Baño raza pequeña"),
    ],
)
def test_stated_attribute_excludes_its_other_values(ask, text, product_name):
    assert ask(text, products=build_products(product_name)).handoff_reason


def test_named_attribute_overrides_the_stated_one(ask):
    products = build_products("Corte de dama")

    assert "$1.000" in ask("soy hombre, ¿cuánto vale el corte de dama?", products=products).text


@pytest.mark.parametrize(
    "text", ["precio de una cobija que no sea térmica", "quiero una cobija pero no térmica"]
)
def test_negated_variant_is_excluded(ask, text):
    reply = ask(text, products=build_products("Cobija térmica", "Cobija tejida"))

    assert [source.title for source in reply.sources] == ["Cobija tejida"]


def test_everyday_word_in_a_name_does_not_make_a_default_product(ask):
    products = build_products("Trasteo casa", "Trasteo apartaestudio")

    assert len(ask("¿cuánto vale un trasteo?", products=products).sources) == 2


def test_follow_up_keeps_the_variant_under_discussion(ask):
    names = ("Fútbol 5 de noche", "Fútbol 8 de día", "Fútbol 8 de noche")

    reply = ask("precio fútbol 5 de noche", "¿y fútbol 8?", products=build_products(*names))

    assert [source.title for source in reply.sources] == ["Fútbol 8 de noche"]


@pytest.mark.parametrize(
    ("text", "product_name"),
    [
        ("¿qué cuesta el disco de 480?", "Disco SSD 1 TB"),
        ("¿cuánto vale la picada para 4?", "Picada para 2"),
    ],
)
def test_number_that_describes_a_product_is_not_a_quantity(ask, text, product_name):
    assert ask(text, products=build_products(product_name)).handoff_reason


@pytest.mark.parametrize(
    ("text", "expected_total"),
    [("¿cuánto valen 2 kilos de tomate?", "$4.000"), ("¿a cómo el kilo de tomate?", "$2.000")],
)
def test_weight_is_converted_to_the_pricing_unit(ask, text, expected_total):
    assert ask(text, products=build_products("Tomate libra")).text.endswith(f"{expected_total}.")


def test_quantity_does_not_move_to_the_next_product(ask):
    products = build_products("Paca de agua", "Hielo")

    assert ask("2 pacas y un hielo cuánto es", products=products).text.endswith("$4.000.")


def test_alternatives_are_not_added_up(ask):
    assert "total" not in ask("¿cuánto vale el pandebono o la almojábana?").text


@pytest.mark.parametrize(
    ("text", "product_name"),
    [
        ("¿cuánto cobran por poner el aire?", "Aire acondicionado"),
        ("¿qué vale abrir una moto?", "Copia de llave de moto"),
    ],
)
def test_service_does_not_get_the_price_of_its_object(ask, text, product_name):
    assert ask(text, products=build_products(product_name)).handoff_reason


@pytest.mark.parametrize(
    ("text", "product_name"),
    [
        ("¿qué vale cambiarle las rodachinas a la ventana?", "Cambio de rodachinas"),
        ("¿cuánto cuesta perforarse el ombligo?", "Piercing de ombligo"),
        ("¿cuánto vale la crema para la pañalitis?", "Crema antipañalitis"),
        ("¿a cómo la costilla e cerdo?", "Costilla de cerdo"),
        ("precio del cochecito", "Coche"),
    ],
)
def test_derived_wording_finds_the_product(ask, text, product_name):
    reply = ask(text, products=build_products(product_name, "Ventana"))

    assert [source.title for source in reply.sources] == [product_name]


def test_unit_without_a_number_selects_the_product_of_one_unit(ask):
    reply = ask("precio del yogur de litro", products=build_products("Yogur 2 L", "Yogur 1 L"))

    assert [source.title for source in reply.sources] == ["Yogur 1 L"]


def test_amount_of_money_is_not_one_unit(ask):
    assert ask("deme 10 mil de queso", products=build_products("Queso libra")).handoff_reason


def test_time_of_day_does_not_select_a_numbered_product(ask):
    reply = ask("¿qué vale la cancha a las 8 pm?", products=build_products("Cancha 5", "Cancha 8"))

    assert len(reply.sources) == 2


@pytest.mark.parametrize("noun", ["Pera", "Tapa", "Timbre"])
def test_product_name_that_reads_as_an_everyday_word_is_a_noun(ask, noun):
    assert "$1.000" in ask(f"¿a cómo {noun}?", products=build_products(f"{noun} grande")).text


def test_price_of_a_service_for_another_product_is_not_quoted(ask):
    faqs = (Faq("1", "¿Alquilan extractores?", "Sí, a $70.000 el mes."),)

    reply = ask("¿cuánto cuesta alquilar el coche?", products=build_products("Coche"), faqs=faqs)

    assert reply.handoff_reason


@pytest.mark.parametrize(
    ("text", "product"),
    [
        ("¿cuánto vale el queso?", Product("1", "Empanada de queso", 2800)),
        ("¿cuánto vale la sirena?", Product("1", "Alarma", 680000, "Sirena y control")),
    ],
)
def test_part_does_not_get_the_price_of_the_whole(ask, text, product):
    assert ask(text, products=(product,)).handoff_reason


@pytest.mark.parametrize(
    ("follow_up", "expected_total"), [("deme 20", "$20.000"), ("deme 6 y un tinto", "$9.000")]
)
def test_bare_quantity_counts_the_product_under_discussion(ask, follow_up, expected_total):
    products = build_products("Buñuelo", "Arepas x 20", "Tinto")

    assert f"total son {expected_total}" in ask("¿hay buñuelos?", follow_up, products=products).text


def test_quantity_is_not_a_pack_that_was_not_named(ask):
    products = build_products("Empanada de carne", "Empanadas congeladas x 20")

    assert ask("¿cuánto valen 20 empanadas?", products=products).text.endswith("$20.000.")


def test_amount_after_the_product_is_its_quantity(ask):
    reply = ask("cuánto es cebolla 3 libras", products=build_products("Cebolla libra"))

    assert reply.text.endswith("$3.000.")


def test_size_after_the_product_is_not_its_quantity(ask):
    products = build_products("Gaseosa 1 litro")

    assert ask("precio gaseosa 3 litros", products=products).handoff_reason


def test_plural_of_a_product_is_not_read_as_another_concept(ask):
    assert "$1.000" in ask("¿tienen cámaras solares?", products=build_products("Cámara solar")).text


def test_measure_does_not_match_a_count_of_something_else(ask):
    products = (Product("1", "Sesión de embarazo", 210000, "15 fotos"),)

    assert ask("¿cuánto vale la sesión de 15 años?", products=products).handoff_reason


def test_size_alone_does_not_name_an_unrelated_product(ask):
    products = build_products("Ampliación", "Sesión familiar")

    assert ask("precio de la ampliación", "¿y la grande?", products=products).handoff_reason


@pytest.mark.parametrize(
    "text", ["precio del acuario de 100 litros", "precio de la tapa del acuario"]
)
def test_word_from_a_description_does_not_select_another_kind_of_product(ask, text):
    products = (
        Product("1", "Acuario 60 litros", 170000, "Con tapa"),
        Product("2", "Mantenimiento de acuario", 80000, "Hasta 100 litros"),
    )

    assert ask(text, products=products).handoff_reason


def test_stated_measure_outside_the_products_range_is_handed_off(ask):
    products = (Product("1", "Baño", 38000, "Hasta 10 kilos"),)

    assert ask("mi perro pesa 30 kilos, ¿cuánto vale el baño?", products=products).handoff_reason


def test_product_is_not_quoted_for_a_vehicle_that_it_does_not_name(ask):
    products = build_products("Batería 42 amperios", "Llanta moto", "Casco moto", "Aceite moto")

    assert ask("¿cuánto vale la batería de moto?", products=products).handoff_reason
