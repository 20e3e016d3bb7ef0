"""Email addresses in the form that identifies a contact."""

from marshmallow import ValidationError, validate

from alaorden.contacts.limits import MAX_EMAIL_LENGTH

_validate_email = validate.Email()


class InvalidEmailError(ValueError):
    """The text is not one email address."""


def normalize_email(text: str) -> str:
    """Return `text` trimmed and in lower case, or raise `InvalidEmailError`."""
    address = text.strip().lower()
    if len(address) > MAX_EMAIL_LENGTH:
        raise InvalidEmailError(f"email is longer than {MAX_EMAIL_LENGTH} characters")
    try:
        return _validate_email(address)
    except ValidationError as error:
        raise InvalidEmailError("email is not a valid address") from error
