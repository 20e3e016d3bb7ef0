import pytest

from alaorden.channels.email.quotes import split_quoted_html, split_quoted_text


@pytest.mark.parametrize(
    "history",
    [
        "El lun, 8 feb 2027 a las 9:41, Andrés (<a@example.com>) escribió:\n\n> Hola\n>\n> Gracias",
        "On Mon, Feb 8, 2027 at 9:41 AM Andrés Rojas <\na@example.com> wrote:\n> Hola",
        "________________________________\nDe: Andrés\nEnviado: lunes\nPara: Paola\n\nHola",
        "-----Mensaje original-----\nHola",
        "> Hola",
    ],
)
def test_trailing_history_is_split_off(history):
    assert split_quoted_text(f"Listo\n\n{history}\n") == ("Listo", history)


def test_answer_that_starts_like_an_attribution_stays_in_the_text():
    text, _ = split_quoted_text("El jueves está bien\nEl lun, 8 feb, Andrés escribió:\n> Hola")

    assert text == "El jueves está bien"


@pytest.mark.parametrize("text", ["> ¿Cuántos?\nOchenta\n> ¿Cuándo?\nEl jueves", "> Solo cita"])
def test_text_without_new_content_above_a_trailing_quote_stays_whole(text):
    assert split_quoted_text(text) == (text, "")


@pytest.mark.parametrize(
    "history",
    [
        '<div class="gmail_quote">El lun escribió:<blockquote>Antes</blockquote></div>',
        '<blockquote type="cite">Antes</blockquote>',
        '<div id="divRplyFwdMsg">De: Andrés</div><div>Antes</div>',
    ],
)
def test_html_history_is_split_off(history):
    html, quoted_html = split_quoted_html(f"<div><p>Listo</p>{history}</div>")

    assert html == "<div><p>Listo</p></div>"
    assert "Antes" in quoted_html


def test_html_answer_below_the_quote_stays_visible():
    html, quoted_html = split_quoted_html('Hola<blockquote type="cite">¿Cuántos?</blockquote>80')

    assert (html.endswith("80"), quoted_html) == (True, "")
