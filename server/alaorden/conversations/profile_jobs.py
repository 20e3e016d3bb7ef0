from uuid import UUID

from alaorden.channels.errors import AccountError, PermanentError
from alaorden.channels.registry import create_adapter
from alaorden.contacts.identities import update_identity
from alaorden.conversations.lifecycle import publish_conversation
from alaorden.conversations.models import Conversation
from alaorden.database import db
from alaorden.jobs.queue import define_job


@define_job(max_attempts=4)
def fetch_contact_profile(conversation_id: UUID) -> None:
    """Ask the provider for the name that its webhook omitted. A refusal leaves the name empty."""
    conversation = db.session.get(Conversation, conversation_id)
    if conversation is None:
        return
    channel, identity = conversation.channel, conversation.identity
    try:
        customer = create_adapter(channel.kind).fetch_customer(
            channel.to_account(), identity.external_id
        )
    except (AccountError, PermanentError):
        return
    if customer is not None:
        update_identity(identity, customer)
        publish_conversation(conversation)
