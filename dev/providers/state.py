"""The in-memory state of the fake chat providers, one instance per application."""

import copy
import itertools
import time

from flask import current_app

from alaorden.channels.types import ChannelKind
from dev.providers.accounts import (
    DEMO_ACCOUNT_IDS,
    DEMO_BUSINESS_NAME,
    Account,
    StoredFile,
    parse_token,
)
from dev.providers.demo_templates import DEMO_TEMPLATES

# Counting from the clock keeps IDs unique across restarts.
id_counter = itertools.count(time.time_ns() // 1000)


def generate_id() -> str:
    return str(next(id_counter))


class ProviderState:
    def __init__(self) -> None:
        self.accounts = {
            account_id: Account(kind=kind, id=account_id, name=DEMO_BUSINESS_NAME)
            for kind, account_id in DEMO_ACCOUNT_IDS.items()
        }
        self.accounts[DEMO_ACCOUNT_IDS[ChannelKind.WHATSAPP]].templates = copy.deepcopy(
            DEMO_TEMPLATES
        )
        self.files: dict[str, StoredFile] = {}
        # An authorisation code or user token, with the accounts that it gives access to.
        self.grants: dict[str, list[Account]] = {}

    def create_account(self, kind: ChannelKind, name: str) -> Account:
        account = Account(kind=kind, id=generate_id(), name=name)
        self.accounts[account.id] = account
        return account

    def authenticate_token(self, token: str) -> Account | None:
        """Return the account of `token`, or None if the token is malformed or revoked."""
        parsed = parse_token(token)
        if parsed is None:
            return None
        kind, account_id, version = parsed
        account = self.accounts.setdefault(
            account_id, Account(kind=kind, id=account_id, name=f"Negocio {account_id[-4:]}")
        )
        if account.kind is not kind or version < account.token_version:
            return None
        account.token_version = version
        return account

    def store_file(self, name: str, mime_type: str, content: bytes) -> StoredFile:
        file = StoredFile(id=generate_id(), name=name, mime_type=mime_type, content=content)
        self.files[file.id] = file
        return file

    def create_grant(self, accounts: list[Account]) -> str:
        grant = f"AQ{generate_id()}"
        self.grants[grant] = accounts
        return grant


def get_state() -> ProviderState:
    state: ProviderState = current_app.extensions["chat_providers"]
    return state
