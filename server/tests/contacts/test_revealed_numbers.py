from dataclasses import replace

import pytest

from alaorden.channels.types import ChannelKind
from alaorden.channels.updates import Customer, IdentityUpdate
from alaorden.contacts.identities import resolve_contact_identity
from alaorden.contacts.limits import MAX_NOTES_LENGTH
from alaorden.contacts.models import Contact
from alaorden.conversations.channel_updates import apply_channel_updates
from tests.support.database import count_rows, fetch_all
from tests.support.factories import ANA, create_contact, receive_message
from tests.support.jobs import run_jobs

HIDDEN_ANA = Customer(external_id="CO.1000000001", name="Anita")
REVEALED_ANA = replace(HIDDEN_ANA, phone=ANA.phone)


@pytest.fixture
def hidden_chat(whatsapp, sends):
    return receive_message(whatsapp, customer=HIDDEN_ANA).conversation


def reveal_number(whatsapp):
    receive_message(whatsapp, customer=REVEALED_ANA)
    run_jobs()


def test_free_number_is_added_to_the_contact(whatsapp, hidden_chat):
    reveal_number(whatsapp)
    assert hidden_chat.contact.phone == ANA.phone


def test_chat_moves_to_the_contact_who_has_the_number(workspace, whatsapp, hidden_chat):
    contact = create_contact(workspace, phone=ANA.phone)
    reveal_number(whatsapp)
    assert (fetch_all(Contact), hidden_chat.contact) == ([contact], contact)


def test_merge_keeps_the_opt_out_of_the_hidden_number(workspace, whatsapp, hidden_chat):
    contact = create_contact(workspace, phone=ANA.phone)
    hidden_chat.contact.opt_out = True
    reveal_number(whatsapp)
    assert contact.opt_out


def test_full_notes_do_not_prevent_the_merge(workspace, whatsapp, hidden_chat):
    create_contact(workspace, phone=ANA.phone, notes="a" * MAX_NOTES_LENGTH)
    reveal_number(whatsapp)
    assert count_rows(Contact) == 1


def test_changed_number_merges_with_the_contact_who_has_it(workspace, whatsapp, sends):
    receive_message(whatsapp, customer=replace(HIDDEN_ANA, phone="+573005550199"))
    contact = create_contact(workspace, phone=ANA.phone)
    reveal_number(whatsapp)
    assert fetch_all(Contact) == [contact]


def test_former_holder_of_a_number_stays_a_separate_contact(whatsapp, hidden_chat):
    receive_message(whatsapp, customer=Customer(external_id="CO.1000000002", phone=ANA.phone))
    reveal_number(whatsapp)
    assert count_rows(Contact) == 2


def test_later_messages_go_to_the_chat_in_which_the_customer_writes(
    whatsapp, hidden_chat, conversation
):
    reveal_number(whatsapp)
    identity = resolve_contact_identity(conversation.contact, ChannelKind.WHATSAPP)
    assert identity is hidden_chat.identity


def test_changed_user_id_merges_with_the_contact_who_has_it(whatsapp, hidden_chat):
    customer = Customer(external_id="CO.1000000002")
    contact = receive_message(whatsapp, customer=customer).conversation.contact
    change = IdentityUpdate(previous_external_id=HIDDEN_ANA.external_id, customer=customer)
    apply_channel_updates(whatsapp, [change])
    run_jobs()
    assert fetch_all(Contact) == [contact]
