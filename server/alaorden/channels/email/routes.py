from datetime import timedelta
from typing import Any

from alaorden.accounts.access import get_current_member, require_owner
from alaorden.accounts.rate_limits import count_attempt
from alaorden.api.blueprint import Blueprint
from alaorden.channels.connection import get_channel
from alaorden.channels.email.account import AccountInput, connect_account, describe_setup
from alaorden.channels.email.schemas import EmailAccountInputSchema, EmailSetupSchema
from alaorden.channels.types import ChannelKind

# Each attempt signs in to a third party's server, so this also stops password guessing.
MAX_ATTEMPTS_PER_HOUR = 20

blueprint = Blueprint("email_channel", __name__)


@blueprint.get("/channels/email")
@require_owner
@blueprint.response(200, EmailSetupSchema)
def get_email_setup() -> dict[str, Any]:
    return describe_setup(get_channel(get_current_member().workspace_id, ChannelKind.EMAIL))


@blueprint.put("/channels/email")
@require_owner
@blueprint.arguments(EmailAccountInputSchema)
@blueprint.response(200, EmailSetupSchema)
def save_email_account(account: AccountInput) -> dict[str, Any]:
    """Test the SMTP account, then connect the channel with it."""
    workspace_id = get_current_member().workspace_id
    count_attempt(f"email-account:{workspace_id}", MAX_ATTEMPTS_PER_HOUR, timedelta(hours=1))
    channel = get_channel(workspace_id, ChannelKind.EMAIL)
    connect_account(channel, account)
    return describe_setup(channel)
