import pytest

from alaorden.channels.types import ChannelKind
from alaorden.channels.updates import Customer
from alaorden.contacts.erasure import erase_contact
from alaorden.contacts.models import OptOutSource
from alaorden.contacts.opt_out import set_opt_out
from tests.support.api_client import ApiClient
from tests.support.factories import (
    ANA,
    create_channel,
    create_contact,
    create_owner,
    receive_message,
)

HIDDEN_CUSTOMER = Customer(external_id="1000000001")


def opt_out_and_erase(contact):
    set_opt_out(contact, True, OptOutSource.REPLY)
    erase_contact(contact)


@pytest.fixture
def erased_ana(workspace):
    opt_out_and_erase(create_contact(workspace, phone=ANA.phone, email="ana@example.com"))


@pytest.mark.parametrize("address", [{"phone": "300 555 0101"}, {"email": "Ana@example.com"}])
def test_contact_created_by_hand_gets_the_opt_out(api, erased_ana, address):
    assert api.post("/contacts", address | {"optOut": False}).json["optOut"] is True


def test_contact_who_is_given_the_phone_gets_the_opt_out(api, workspace, erased_ana):
    contact = create_contact(workspace)
    assert api.patch(f"/contacts/{contact.id}", {"phone": ANA.phone}).json["optOut"] is True


def test_contact_who_writes_again_gets_the_opt_out_with_its_source(whatsapp, erased_ana):
    contact = receive_message(whatsapp).conversation.contact
    assert (contact.opt_out, contact.opt_out_source) == (True, OptOutSource.REPLY)


def test_contact_who_reveals_the_phone_gets_the_opt_out(whatsapp, erased_ana):
    receive_message(whatsapp, customer=HIDDEN_CUSTOMER)
    revealed_customer = Customer(external_id=HIDDEN_CUSTOMER.external_id, phone=ANA.phone)
    assert receive_message(whatsapp, customer=revealed_customer).conversation.contact.opt_out


def test_opt_out_without_a_phone_follows_the_providers_id(whatsapp):
    opt_out_and_erase(receive_message(whatsapp, customer=HIDDEN_CUSTOMER).conversation.contact)
    assert receive_message(whatsapp, customer=HIDDEN_CUSTOMER).conversation.contact.opt_out


def test_same_id_on_another_channel_is_another_person(workspace, whatsapp):
    opt_out_and_erase(receive_message(whatsapp, customer=HIDDEN_CUSTOMER).conversation.contact)
    telegram = create_channel(workspace, ChannelKind.TELEGRAM)
    assert not receive_message(telegram, customer=HIDDEN_CUSTOMER).conversation.contact.opt_out


def test_opt_out_does_not_reach_another_workspace(erased_ana):
    response = ApiClient(create_owner()).post("/contacts", {"phone": ANA.phone})
    assert response.json["optOut"] is False


def test_erased_contact_without_an_opt_out_returns_without_one(api, workspace):
    erase_contact(create_contact(workspace, phone=ANA.phone))
    assert api.post("/contacts", {"phone": ANA.phone}).json["optOut"] is False


def test_staff_can_turn_a_restored_opt_out_off(api, erased_ana):
    contact_id = api.post("/contacts", {"phone": ANA.phone}).json["id"]
    assert api.patch(f"/contacts/{contact_id}", {"optOut": False}).json["optOut"] is False


def test_contact_can_be_erased_a_second_time(api, erased_ana):
    contact_id = api.post("/contacts", {"phone": ANA.phone}).json["id"]
    assert api.delete(f"/contacts/{contact_id}").status_code == 204
