"""Two seeded workspaces, shared by the tests that walk every operation of the API."""

import socket
from io import BytesIO

import pytest
from sqlalchemy import select, update

from alaorden.accounts.invitations import create_invitation
from alaorden.accounts.models import Member, Role, User
from alaorden.campaigns.models import Campaign, CampaignStatus
from alaorden.channels.models import Channel
from alaorden.contacts.imports.steps import create_import
from alaorden.database import db
from dev.server.seed import seed_database
from dev.server.seed.demo import OWNER_EMAIL
from tests.support.database import delete_all_rows


def seed_workspace():
    """Seed the demo data and return its owner, freeing its unique names for another seed."""
    db.session.execute(update(User).values(email="earlier." + User.email))
    db.session.execute(update(Channel).values(external_account_id=None, settings={}))
    seed_database()
    owner = db.session.scalars(select(Member).join(User).where(User.email == OWNER_EMAIL)).one()
    # Only a campaign that has not started accepts every operation.
    db.session.execute(update(Campaign).values(status=CampaignStatus.DRAFT))
    create_invitation(owner.workspace_id, "Sara", Role.AGENT)
    create_import(owner, BytesIO(b"Nombre,Celular\nAna,3005550104"), "clientes.csv")
    return owner


@pytest.fixture(scope="module")
def seeded_app(base_app, live_servers):
    with base_app.app_context():
        yield base_app
        delete_all_rows()


@pytest.fixture(scope="module")
def foreign_owner(seeded_app):
    return seed_workspace()


@pytest.fixture(scope="module")
def seeded_owner(foreign_owner):
    return seed_workspace()


@pytest.fixture(autouse=True)
def resolve_only_loopback(monkeypatch):
    """Keep a generated host name, as in the SMTP settings, from reaching the network."""
    resolve_address = socket.getaddrinfo

    def resolve_loopback(host, *arguments, **options):
        if host not in ("127.0.0.1", "localhost"):
            raise socket.gaierror(socket.EAI_NONAME, "Only loopback resolves in tests")
        return resolve_address(host, *arguments, **options)

    monkeypatch.setattr(socket, "getaddrinfo", resolve_loopback)
