"""Text normalisation for storage and for searches that ignore accents and case."""

import re
import unicodedata

COMBINING_MARKS = r"[\u0300-\u036f]"
UNSTORABLE_CHARACTERS = re.compile(r"[\x00\ud800-\udfff]")


def fold_text(text: str) -> str:
    """Return `text` in lower case and without accents."""
    return re.sub(COMBINING_MARKS, "", unicodedata.normalize("NFKD", text)).lower()


def build_fold_sql(expression: str) -> str:
    """Return the SQL equivalent of `fold_text`, for use in a generated column."""
    return f"lower(regexp_replace(normalize({expression}, NFKD), '{COMBINING_MARKS}', '', 'g'))"


def remove_unstorable_characters(text: str) -> str:
    """Remove NUL and lone surrogates, which PostgreSQL rejects."""
    return UNSTORABLE_CHARACTERS.sub("", text)
