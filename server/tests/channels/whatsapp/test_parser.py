from datetime import UTC, datetime
from uuid import uuid4

import pytest

from alaorden.channels import updates
from alaorden.channels.types import (
    ChannelErrorCode,
    FailureReason,
    MediaKind,
    MessageKind,
    SendState,
)
from alaorden.channels.whatsapp.parser import parse_change

RECEIVED_AT = datetime(2027, 1, 11, 12, tzinfo=UTC)
ENVELOPE = {"id": "wamid.A1", "from": "573001112233", "timestamp": "1799600000"}
CONTACT = {"profile": {"name": "Ana"}, "wa_id": "573001112233", "user_id": "CO.8841"}


def parse_value(**value):
    return list(parse_change(value, RECEIVED_AT))


def parse_message(message_type, content, **fields):
    message = {**ENVELOPE, "type": message_type, message_type: content, **fields}
    [update] = parse_value(contacts=[CONTACT], messages=[message])
    return update


def test_text_has_its_customer_and_provider_time():
    assert parse_message("text", {"body": "Hola"}) == updates.InboundMessage(
        external_id="wamid.A1",
        customer=updates.Customer(external_id="CO.8841", name="Ana", phone="+573001112233"),
        sent_at=datetime.fromtimestamp(1799600000, UTC),
        body="Hola",
    )


def test_customer_without_a_user_id_is_identified_by_phone():
    [message] = parse_value(messages=[{**ENVELOPE, "type": "text", "text": {"body": "Hola"}}])
    assert message.customer.external_id == "+573001112233"


def test_each_message_of_a_batch_takes_its_own_senders_name():
    other = {"profile": {"name": "Luis"}, "wa_id": "573009998877"}
    messages = parse_value(
        contacts=[other, CONTACT], messages=[ENVELOPE, {**ENVELOPE, "from": "573009998877"}]
    )
    assert [message.customer.name for message in messages] == ["Ana", "Luis"]


@pytest.mark.parametrize("kind", ["image", "video", "audio", "document", "sticker"])
def test_media_keeps_its_reference_and_caption(kind):
    message = parse_message(kind, {"id": "3003", "mime_type": "x/y", "caption": "Mira"})
    assert message.body == "Mira"
    assert message.media == (
        updates.InboundMedia(kind=MediaKind(kind), reference="3003", mime_type="x/y"),
    )


def test_audio_with_the_voice_flag_is_a_voice_note():
    assert parse_message("audio", {"id": "3003", "voice": True}).media[0].kind is MediaKind.VOICE


def test_location_keeps_its_coordinates_and_name():
    place = {"latitude": 4.6, "longitude": -74.1, "name": "Parque"}
    assert parse_message("location", place).details == {"location": place | {"address": None}}


def test_contact_card_keeps_its_name_and_phones():
    cards = [{"name": {"formatted_name": "Marta"}, "phones": [{"phone": "315 555 0177"}]}]
    assert parse_message("contacts", cards).details == {
        "contact_cards": [{"name": "Marta", "phones": ["315 555 0177"]}]
    }


@pytest.mark.parametrize(
    ("message_type", "content"),
    [
        ("button", {"payload": "YES", "text": "Sí"}),
        ("interactive", {"button_reply": {"id": "1", "title": "Sí"}}),
        ("interactive", {"list_reply": {"id": "1", "title": "Sí"}}),
    ],
)
def test_button_reply_shows_its_label(message_type, content):
    message = parse_message(message_type, content)
    assert (message.kind, message.body) == (MessageKind.BUTTON_REPLY, "Sí")


def test_order_lists_its_items():
    item = {"product_retailer_id": "torta", "quantity": "2", "item_price": 45000}
    assert parse_message("order", {"product_items": [item]}).details == {
        "order_items": [{"product_id": "torta", "quantity": 2, "unit_price": 45000}]
    }


@pytest.mark.parametrize(
    ("message_type", "content"),
    [
        ("unsupported", None),
        ("hologram", {"body": "Hola"}),
        ("text", "Hola"),
        ("interactive", {}),
        ("image", {"caption": "Sin ID"}),
        ("location", {"latitude": 400, "longitude": 0}),
        ("reaction", {}),
    ],
)
def test_unknown_or_malformed_content_is_kept_as_unsupported(message_type, content):
    assert parse_message(message_type, content).kind is MessageKind.UNSUPPORTED


def test_characters_that_postgresql_rejects_are_removed():
    assert parse_message("text", {"body": "Ho\x00la\ud83d"}).body == "Hola"


def test_unreadable_timestamp_becomes_the_time_of_receipt():
    assert parse_message("text", {"body": "Hola"}, timestamp="ayer").sent_at == RECEIVED_AT


def test_message_without_an_id_gets_the_same_id_on_redelivery():
    first, second = (parse_message("text", {"body": "Hola"}, id=None) for _ in range(2))
    assert first.external_id == second.external_id != ""


def test_reply_names_the_quoted_message():
    message = parse_message("text", {"body": "Esa"}, context={"id": "wamid.Q"})
    assert message.reply_to_external_id == "wamid.Q"


def test_forwarded_message_is_marked():
    message = parse_message("text", {"body": "Mira"}, context={"forwarded": True})
    assert message.details == {"is_forwarded": True}


def test_message_from_an_ad_keeps_the_headline():
    referral = {"source_type": "ad", "headline": "2x1"}
    message = parse_message("text", {"body": "Hola"}, referral=referral)
    assert message.details["referral"]["headline"] == "2x1"


@pytest.mark.parametrize(("emoji", "expected"), [("👍", "👍"), ("", None)])
def test_reaction_sets_or_removes_the_emoji(emoji, expected):
    update = parse_message("reaction", {"message_id": "wamid.Q", "emoji": emoji})
    assert update == updates.ReactionUpdate(external_id="wamid.Q", emoji=expected)


def test_edit_carries_the_new_text():
    edited = {"type": "text", "text": {"body": "Sábado"}}
    update = parse_message("edit", {"original_message_id": "wamid.Q", "message": edited})
    assert (update.external_id, update.body) == ("wamid.Q", "Sábado")


def test_revoke_deletes_the_original():
    update = parse_message("revoke", {"original_message_id": "wamid.Q"})
    assert update == updates.DeletionUpdate(external_id="wamid.Q")


def test_number_change_links_the_previous_user_id():
    change = {"previous_user_id": "CO.8841", "user_id": "CO.9", "wa_id": "573009998877"}
    assert parse_message("system", change) == updates.IdentityUpdate(
        previous_external_id="CO.8841",
        customer=updates.Customer(external_id="CO.9", phone="+573009998877"),
    )


def test_echo_belongs_to_its_recipient():
    echo = {**ENVELOPE, "to": "573009998877", "type": "text", "text": {"body": "Listo"}}
    [message] = parse_value(message_echoes=[echo])
    assert (message.is_echo, message.customer.phone) == (True, "+573009998877")


@pytest.mark.parametrize("status", ["read", "played"])
def test_read_status_implies_delivery(status):
    [update] = parse_value(statuses=[{"id": "wamid.Q", "status": status}])
    assert (update.send_state, update.is_read) == (SendState.DELIVERED, True)


def test_status_returns_our_message_id():
    message_id = uuid4()
    status = {"id": "wamid.Q", "status": "sent", "biz_opaque_callback_data": str(message_id)}
    assert parse_value(statuses=[status])[0].message_id == message_id


@pytest.mark.parametrize(
    ("code", "reason"),
    [
        (131047, FailureReason.WINDOW_CLOSED),
        (131026, FailureReason.RECIPIENT_UNAVAILABLE),
        (131049, FailureReason.MARKETING_LIMIT),
        (131050, FailureReason.RECIPIENT_OPTED_OUT),
        (132015, FailureReason.TEMPLATE_REJECTED),
        (131016, FailureReason.PROVIDER_UNAVAILABLE),
    ],
)
def test_failed_status_has_the_reason_of_its_code(code, reason):
    status = {"id": "wamid.Q", "status": "failed", "errors": [{"code": code}]}
    assert parse_value(statuses=[status])[0].failure_reason is reason


def test_payment_failure_also_reports_a_channel_error():
    status = {"id": "wamid.Q", "status": "failed", "errors": [{"code": 131042}]}
    expected = updates.ChannelErrorUpdate(code=ChannelErrorCode.PAYMENT_REQUIRED)
    assert expected in parse_value(statuses=[status])


@pytest.mark.parametrize(("value", "opt_out"), [("stop", True), ("resume", False)])
def test_marketing_preference_sets_the_opt_out(value, opt_out):
    preference = {"wa_id": "573001112233", "category": "marketing_messages", "value": value}
    assert parse_value(user_preferences=[preference])[0].opt_out is opt_out
