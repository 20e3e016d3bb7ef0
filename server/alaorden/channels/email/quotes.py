"""Splits a reply into its new content and the quoted history that follows it."""

import re

from alaorden.channels.email.html import convert_html_to_text, sanitize_html

# Gmail wraps a long attribution onto a second line.
_ATTRIBUTION = re.compile(
    r"^(?:El|On) [^\n]{0,200}(?:\n(?!El |On )[^\n]{0,200})?(?:escribió|wrote):\s*\Z", re.MULTILINE
)
_MAX_ATTRIBUTION_LENGTH = 500
_OUTLOOK_HEADER = re.compile(
    r"^(?:-{3,9} ?(?:Mensaje original|Original Message) ?-{3,9}"
    r"|(?:_{10,80}\n)?(?:De|From): [^\n]{1,300}\n(?:Enviado(?: el)?|Sent|Fecha|Date): )",
    re.MULTILINE | re.IGNORECASE,
)
_HTML_QUOTE = re.compile(
    r"<(?:div|blockquote|hr)\b[^<>]{0,300}?"
    r"(?:gmail_quote|yahoo_quoted|moz-cite-prefix|protonmail_quote|type=[\"']?cite"
    r"|divRplyFwdMsg|appendonsend|border-top:solid #(?:E1E1E1|B5C4DF))",
    re.IGNORECASE,
)


def split_quoted_text(text: str) -> tuple[str, str]:
    """Return the new text and the history. Answers between quoted lines stay in the new text."""
    outlook_header = _OUTLOOK_HEADER.search(text)
    index = outlook_header.start() if outlook_header else _find_trailing_quote(text)
    if not text[:index].strip():
        return text.strip(), ""
    return text[:index].strip(), text[index:].strip()


def split_quoted_html(html: str) -> tuple[str, str]:
    """Return the new content and the history of untrusted `html`, both sanitised."""
    quote = _HTML_QUOTE.search(html)
    if quote:
        new_html = sanitize_html(html[: quote.start()])
        quoted_html = sanitize_html(html[quote.start() :])
        if convert_html_to_text(new_html) and not _has_answer_below_quote(quoted_html):
            return new_html, quoted_html
    return sanitize_html(html), ""


def _find_trailing_quote(text: str) -> int:
    """Return the index where the final run of quoted lines begins, with its attribution."""
    index = len(text)
    for line in reversed(text.splitlines(keepends=True)):
        if line.strip() and not line.startswith(">"):
            break
        index -= len(line)
    if not text[index:].strip():
        return len(text)
    attribution = _ATTRIBUTION.search(text, max(0, index - _MAX_ATTRIBUTION_LENGTH), index)
    return attribution.start() if attribution else index


def _has_answer_below_quote(quoted_html: str) -> bool:
    _, closing_tag, remainder = quoted_html.rpartition("</blockquote>")
    return bool(closing_tag and convert_html_to_text(remainder))
