import pytest

from alaorden.channels.email.html import (
    MAX_TAG_COUNT,
    has_own_colors,
    list_image_sources,
    sanitize_html,
    truncate_html,
)


@pytest.mark.parametrize(
    ("html", "expected"),
    [
        ("<script>alert(1)</script>Hola", "Hola"),
        ('<p onclick="alert(1)">Hola</p>', "<p>Hola</p>"),
        ('<iframe src="https://example.com"></iframe>Hola', "Hola"),
        ('<form action="https://example.com"><input>Hola</form>', "Hola"),
        ('<meta http-equiv="refresh" content="0;url=https://example.com">Hola', "Hola"),
        ('<link rel="stylesheet" href="https://example.com/a.css">Hola', "Hola"),
        ('<img src="data:image/svg+xml;base64,AAAA">', "<img>"),
        ('<img src="/conversations">', "<img>"),
        ('<img srcset="https://example.com/a.png 2x">', "<img>"),
    ],
)
def test_active_content_is_removed(html, expected):
    assert sanitize_html(html) == expected


@pytest.mark.parametrize("url", ["javascript:alert(1)", "data:text/html,x", "alaorden://x", "/x"])
def test_link_to_another_scheme_loses_its_target(url):
    assert "href" not in sanitize_html(f'<a href="{url}">Ver</a>')


@pytest.mark.parametrize(
    "declaration",
    [
        "background:url(https://example.com/a.png)",
        r"background:u\72l(https://example.com/a.png)",
        "background-image:image-set('https://example.com/a.png' 1x)",
        "position:fixed",
    ],
)
def test_style_keeps_only_declarations_that_request_nothing(declaration):
    html = sanitize_html(f'<p style="{declaration}; COLOR: rgb(1, 2, 3)">Hola</p>')

    assert html == '<p style="color:rgb(1, 2, 3)">Hola</p>'


def test_image_sources_are_listed_unescaped():
    html = sanitize_html('<img alt="a > b" src="https://example.com/a?b=1&c=2"><img src="cid:x">')

    assert list_image_sources(html) == ["https://example.com/a?b=1&c=2", "cid:x"]


@pytest.mark.parametrize(
    ("html", "expected"),
    [
        ('<p style="margin:0; color:#111">Hola</p>', True),
        ('<table bgcolor="#fff"></table>', True),
        ('<p style="border-color:red">Mi color: azul</p>', False),
    ],
)
def test_own_colors_are_detected(html, expected):
    assert has_own_colors(sanitize_html(html)) is expected


def test_html_is_cut_at_the_tag_limit():
    assert truncate_html("<div>" * (MAX_TAG_COUNT + 5)) == "<div>" * MAX_TAG_COUNT


@pytest.mark.parametrize("excess", ["<b>" * 100 + "<p>x", f"<p {'a=1 ' * 500}>x"])
def test_html_is_cut_before_markup_that_parses_slowly(excess):
    assert not truncate_html(f"Hola{excess}").endswith("x")


def test_closed_formatting_does_not_count_towards_the_limit():
    html = "<b>pan</b>" * 100

    assert truncate_html(html) == html
