"""Sanitises the HTML of emails and converts it to text."""

import re
from collections import Counter
from collections.abc import Callable
from html import escape, unescape
from html.parser import HTMLParser
from urllib.parse import unquote

import nh3

# The HTML parser takes quadratic time in each of these three quantities.
MAX_TAG_COUNT = 15_000
MAX_ATTRIBUTE_COUNT = 200
MAX_OPEN_FORMATTING_COUNT = 30
MAX_HTML_LENGTH = 5_000_000

_TAG = re.compile(r"""<(/?)([a-zA-Z][^\s/>]*)((?:=\s*"[^"]*"|=\s*'[^']*'|[^>])*+)""")
_ATTRIBUTE = re.compile(r"""[^\s/=]+(?:=\s*(?:"[^"]*"|'[^']*'|\S*))?""")
# The parser repeats each unclosed element of these kinds in every later paragraph.
_FORMATTING_TAG = re.compile("b|big|code|em|font|i|nobr|s|small|strike|strong|tt|u")

_LAYOUT_ATTRIBUTES = {"align", "bgcolor", "height", "valign", "width"}
_ATTRIBUTES = {
    "*": {"dir", "style", "title"} | _LAYOUT_ATTRIBUTES,
    "a": {"href"},
    "font": {"color", "size"},
    "img": {"alt", "src"},
    "ol": {"start"},
    "table": {"border", "cellpadding", "cellspacing"},
    "td": {"colspan", "rowspan"},
    "th": {"colspan", "rowspan"},
}
_STYLE_PROPERTY = re.compile(
    r"(background|border|font|margin|padding|text)(-[a-z-]+)?|(max-)?(height|width)"
    r"|color|display|letter-spacing|line-height|list-style-type|vertical-align|white-space"
)
# Without escapes and functions other than colours, a CSS value cannot request a URL.
_STYLE_VALUE = re.compile(r"(?:(?:rgb|hsl)a?\([\d\s.,%/]*\)|[\w\s#.,%'\"!/-])+")
_LINK = re.compile(r"(https?|mailto|tel):", re.IGNORECASE)
_REMOTE_URL = re.compile(r"https?://", re.IGNORECASE)
_EMBEDDED_IMAGE = re.compile(r"data:image/(gif|jpeg|png|webp);base64,", re.IGNORECASE)
_CONTENT_ID_URL = re.compile(r"cid:", re.IGNORECASE)
# These two match the output of nh3, which quotes and escapes every attribute alike.
_IMAGE_SOURCE = re.compile(r'<img\b[^>]*? src="([^"]*)"')
_OWN_COLOR = re.compile(r'<[^>]*?(?: bgcolor="| color="|[";](?:background|color)[a-z-]*:)')

_LINE_TAGS = {"br", "div", "dd", "dt", "li", "tr"}
_PARAGRAPH_TAGS = {"blockquote", "h1", "h2", "h3", "h4", "h5", "h6", "hr", "p", "pre", "table"}


def truncate_html(html: str) -> str:
    """Return `html` up to the first tag that exceeds one of this module's limits."""
    html = html[:MAX_HTML_LENGTH]
    open_counts: Counter[str] = Counter()
    for tag_index, tag in enumerate(_TAG.finditer(html)):
        slash, name, attributes = tag[1], tag[2].lower(), tag[3]
        if _FORMATTING_TAG.fullmatch(name):
            open_counts[name] = max(0, open_counts[name] + (-1 if slash else 1))
        if (
            tag_index >= MAX_TAG_COUNT
            or open_counts.total() > MAX_OPEN_FORMATTING_COUNT
            or len(_ATTRIBUTE.findall(attributes)) > MAX_ATTRIBUTE_COUNT
        ):
            return html[: tag.start()]
    return html


def sanitize_html(html: str, resolve_image: Callable[[str], str | None] = str) -> str:
    """Return `html` without scripts, forms, frames or CSS that could request a URL.

    `resolve_image` maps the source of each image to its replacement, or to None to remove it.
    """

    def filter_attribute(_tag: str, name: str, value: str) -> str | None:
        if name == "style":
            return _filter_style(value) or None
        if name == "href":
            return value if _LINK.match(value.strip()) else None
        if name == "src":
            return resolve_image(value.strip()) if _is_image_source(value.strip()) else None
        return value

    return nh3.clean(
        html,
        tags=(nh3.ALLOWED_TAGS | {"font", "tfoot"}) - {"area", "map"},
        clean_content_tags={"script", "style", "title"},
        attributes=_ATTRIBUTES,
        attribute_filter=filter_attribute,
        url_schemes={"cid", "data", "http", "https", "mailto", "tel"},
    ).strip()


def is_remote_url(source: str) -> bool:
    return _REMOTE_URL.match(source) is not None


def parse_content_id(source: str) -> str | None:
    """Return the Content-ID that a `cid:` URL refers to, or None for another URL."""
    return unquote(source[len("cid:") :]) if _CONTENT_ID_URL.match(source) else None


def list_image_sources(sanitized_html: str) -> list[str]:
    return [unescape(source) for source in _IMAGE_SOURCE.findall(sanitized_html)]


def has_own_colors(sanitized_html: str) -> bool:
    """Return whether the sender chose colours, which assume a white background."""
    return _OWN_COLOR.search(sanitized_html) is not None


def convert_html_to_text(sanitized_html: str) -> str:
    extractor = _TextExtractor()
    extractor.feed(sanitized_html)
    extractor.close()
    lines = (" ".join(line.split()) for line in "".join(extractor.fragments).split("\n"))
    return re.sub(r"\n{3,}", "\n\n", "\n".join(lines)).strip()


def convert_text_to_html(text: str) -> str:
    return "<div>" + escape(text).replace("\n", "<br>") + "</div>"


def _is_image_source(source: str) -> bool:
    return any(pattern.match(source) for pattern in (_REMOTE_URL, _CONTENT_ID_URL, _EMBEDDED_IMAGE))


def _filter_style(style: str) -> str:
    declarations = (declaration.partition(":") for declaration in style.split(";"))
    return ";".join(
        f"{name.strip().lower()}:{value.strip()}"
        for name, _, value in declarations
        if _STYLE_PROPERTY.fullmatch(name.strip().lower()) and _STYLE_VALUE.fullmatch(value)
    )


class _TextExtractor(HTMLParser):
    def __init__(self) -> None:
        super().__init__()
        self.fragments: list[str] = []

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        if tag in _PARAGRAPH_TAGS:
            self.fragments.append("\n\n")
        elif tag in _LINE_TAGS:
            self.fragments.append("\n")
        elif tag in {"td", "th"}:
            self.fragments.append(" ")

    def handle_endtag(self, tag: str) -> None:
        if tag in _PARAGRAPH_TAGS:
            self.fragments.append("\n\n")

    def handle_data(self, data: str) -> None:
        self.fragments.append(data.replace("\n", " "))
