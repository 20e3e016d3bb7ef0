"""The demo workspace, its test logins and its chat channels."""

from dataclasses import dataclass, field

from alaorden.accounts.models import Member, Role, Workspace
from alaorden.accounts.registration import create_user, create_workspace
from alaorden.channels.connection import connect_channel, get_channel
from alaorden.channels.types import ChannelKind
from alaorden.contacts.models import Contact
from alaorden.conversations.models import Conversation
from alaorden.database import insert_row
from dev.providers.accounts import DEMO_ACCOUNT_IDS, DEMO_BUSINESS_NAME, Account
from dev.providers.client import build_credentials

OWNER_EMAIL = "camila@laespiga.example"
AGENT_EMAIL = "andres@laespiga.example"
PASSWORD = "pandebono123"


@dataclass
class Demo:
    """`contacts` and `conversations` are keyed by the contact's name and filled by the modules."""

    workspace: Workspace
    owner: Member
    agent: Member
    contacts: dict[str, Contact] = field(default_factory=dict)
    conversations: dict[str, Conversation] = field(default_factory=dict)


def connect_chat_channel(workspace: Workspace, account: Account) -> None:
    is_whatsapp = account.kind is ChannelKind.WHATSAPP
    display_names = {ChannelKind.WHATSAPP: account.phone, ChannelKind.FACEBOOK: account.name}
    connect_channel(
        get_channel(workspace.id, account.kind),
        external_account_id=account.id,
        display_name=display_names.get(account.kind, f"@{account.username}"),
        credentials=build_credentials(account.kind, account.token),
        settings={"business_account_id": account.business_account_id} if is_whatsapp else {},
    )


def create_demo() -> Demo:
    owner = create_workspace(create_user(OWNER_EMAIL, PASSWORD), "Camila Mejía", DEMO_BUSINESS_NAME)
    workspace = owner.workspace
    workspace.profile_step = 4
    agent_user = create_user(AGENT_EMAIL, PASSWORD)
    agent = insert_row(
        Member(workspace=workspace, user=agent_user, role=Role.AGENT, display_name="Andrés Rojas")
    )
    for kind, account_id in DEMO_ACCOUNT_IDS.items():
        connect_chat_channel(workspace, Account(kind=kind, id=account_id, name=DEMO_BUSINESS_NAME))
    return Demo(workspace, owner, agent)
