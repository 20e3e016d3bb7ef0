from alaorden.campaigns.placeholders import (
    find_unknown_placeholders,
    render_parameter,
    render_placeholders,
)


def test_placeholders_take_their_values():
    values = {"name": "Laura", "business": "La Espiga"}
    assert render_placeholders("{{name}}, ven a {{ business }}", values) == "Laura, ven a La Espiga"


def test_missing_value_renders_empty():
    assert render_placeholders("Hola {{name}}", {}) == "Hola "


def test_value_that_looks_like_a_placeholder_stays_text():
    values = {"name": r"{{business}} \1", "business": "La Espiga"}
    assert render_placeholders("Hola {{name}}", values) == r"Hola {{business}} \1"


def test_unknown_placeholders_are_listed():
    assert find_unknown_placeholders("{{name}} {{nombre}}") == ["nombre"]


def test_blank_parameter_takes_the_fallback():
    assert render_parameter("{{name}}", {"name": " "}, "veci") == "veci"


def test_parameter_has_no_line_breaks_or_repeated_spaces():
    assert render_parameter("{{name}}", {"name": "Luz\n\tDary     Rojas"}, "") == "Luz Dary Rojas"
