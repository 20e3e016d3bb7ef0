"""Phone numbers in E.164, read as Colombian unless they carry a country code."""

import re

import phonenumbers

DEFAULT_REGION = "CO"

_PUNCTUATION = re.compile(r"[\s().\-/\u200b-\u200f\u2010-\u2015\u202a-\u202e]")
_COLOMBIAN_MOBILE = re.compile(r"(?:\+?57|0057)?(3[0-9]{9})")
# WhatsApp keeps the mobile prefix 1 that Mexico removed in 2019.
_LEGACY_MEXICAN_MOBILE = re.compile(r"^\+521(?=[0-9]{10}$)")
# Older WhatsApp accounts lack the leading 9 that Brazil added to its mobiles.
_LEGACY_BRAZILIAN_MOBILE = re.compile(r"^(\+55[0-9]{2})(?=[6-9][0-9]{7}$)")


class InvalidPhoneError(ValueError):
    """The text does not identify exactly one valid phone number."""


def normalize_phone(text: str) -> str:
    """Return `text` in E.164, or raise `InvalidPhoneError`."""
    compact = _PUNCTUATION.sub("", text)
    if mobile := _COLOMBIAN_MOBILE.fullmatch(compact):
        return f"+57{mobile[1]}"
    if not re.fullmatch(r"\+?[0-9]{8,17}", compact):
        raise InvalidPhoneError("phone must be 8 to 17 digits with an optional leading +")
    try:
        number = phonenumbers.parse(_add_plus_sign(compact), DEFAULT_REGION)
    except phonenumbers.NumberParseException as error:
        raise InvalidPhoneError("phone has an unknown country code or length") from error
    if not phonenumbers.is_valid_number(number):
        raise InvalidPhoneError("phone is not in its country's numbering plan")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_whatsapp_id(wa_id: str) -> str | None:
    """Return the E.164 phone behind `wa_id`, or None if it is empty or not a phone.

    WhatsApp has verified the number, so it is not checked against a numbering plan.
    """
    digits = wa_id.removeprefix("+")
    if not re.fullmatch(r"[1-9][0-9]{6,14}", digits):
        return None
    return _modernize_mobile(f"+{digits}")


def _add_plus_sign(compact: str) -> str:
    """Mark `compact` as international where it cannot be a Colombian number.

    Spreadsheets drop the + of a numeric cell. A long number that starts like a Colombian one
    (3 or 60) is more likely mistyped than European or Malaysian, so it stays national and fails.
    """
    if compact.startswith("00"):
        compact = f"+{compact[2:]}"
    elif len(compact) > 10 and not compact.startswith(("+", "0", "3", "60")):
        compact = f"+{compact}"
    return _modernize_mobile(compact)


def _modernize_mobile(phone: str) -> str:
    phone = _LEGACY_MEXICAN_MOBILE.sub("+52", phone)
    return _LEGACY_BRAZILIAN_MOBILE.sub(r"\g<1>9", phone)
