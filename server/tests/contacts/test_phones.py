import pytest

from alaorden.contacts.phones import InvalidPhoneError, normalize_phone, normalize_whatsapp_id


@pytest.mark.parametrize(
    "text",
    [
        "3005550102",
        "300 555 0102",
        "(300) 555-0102",
        "300.555.0102",
        "+57 300 555 0102",
        "(+57) 3005550102",
        "573005550102",
        "0057 300 555 0102",
        "03 300 555 0102",
        "\u202a+57\u00a0300\u00a0555\u20110102\u202c",
    ],
)
def test_colombian_mobile_is_normalized_however_it_is_typed(text):
    assert normalize_phone(text) == "+573005550102"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("601 555 0100", "+576015550100"),
        ("576045550100", "+576045550100"),
        ("+52 55 5555 0103", "+525555550103"),
        ("+52 1 55 5555 0103", "+525555550103"),
        ("525555550103", "+525555550103"),
        ("+34 612 34 56 78", "+34612345678"),
        ("001 305 555 0123", "+13055550123"),
    ],
)
def test_landlines_and_foreign_numbers_are_normalized(text, expected):
    assert normalize_phone(text) == expected


@pytest.mark.parametrize(
    "text",
    ["", "555 0100", "300555010", "31155501422", "300 FLORES1", "5,73006E+11", "+999123456789"],
)
def test_invalid_or_ambiguous_phone_is_refused(text):
    with pytest.raises(InvalidPhoneError):
        normalize_phone(text)


@pytest.mark.parametrize(
    ("wa_id", "typed"),
    [
        ("573005550102", "300 555 0102"),
        ("5215555550103", "+52 55 5555 0103"),
        ("553185550104", "+55 31 98555 0104"),
    ],
)
def test_whatsapp_id_matches_the_number_that_staff_type(wa_id, typed):
    assert normalize_whatsapp_id(wa_id) == normalize_phone(typed)


@pytest.mark.parametrize("wa_id", ["", "CO.1000000001"])
def test_hidden_whatsapp_number_has_no_phone(wa_id):
    assert normalize_whatsapp_id(wa_id) is None
