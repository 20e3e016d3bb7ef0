from sqlalchemy import select, update

from alaorden.accounts.hooks import member_removed, workspace_created
from alaorden.accounts.models import Workspace
from alaorden.contacts.archive import ContactArchive
from alaorden.contacts.hooks import contact_erasing, contact_exported, contacts_merging
from alaorden.contacts.models import Contact
from alaorden.database import db
from alaorden.pipeline.deals import delete_deals, reassign_open_deals
from alaorden.pipeline.locking import lock_pipeline
from alaorden.pipeline.models import Deal
from alaorden.pipeline.stages import create_default_stages
from alaorden.realtime.events import publish_change

workspace_created.subscribe(create_default_stages)
member_removed.subscribe(reassign_open_deals)


@contacts_merging.subscribe
def transfer_deals(contact: Contact, duplicate: Contact) -> None:
    lock_pipeline(contact.workspace_id)
    db.session.execute(
        update(Deal).where(Deal.contact_id == duplicate.id).values(contact_id=contact.id)
    )
    publish_change(contact.workspace_id, "deals")


@contact_erasing.subscribe
def delete_contact_deals(contact: Contact) -> None:
    """Delete the deals before the cascade does, so that the trend records their removal."""
    workspace = db.session.get_one(Workspace, contact.workspace_id)
    delete_deals(workspace, Deal.contact_id == contact.id)


@contact_exported.subscribe
def export_deals(contact: Contact, archive: ContactArchive) -> None:
    deals = db.session.scalars(
        select(Deal).where(Deal.contact_id == contact.id).order_by(Deal.created_at)
    )
    header = ["Negocio", "Valor (COP)", "Etapa", "Cierre esperado", "Creado", "Notas"]
    rows = [
        [
            deal.title,
            str(deal.amount_cop),
            deal.stage.name,
            str(deal.expected_close or ""),
            archive.format_time(deal.created_at),
            deal.notes,
        ]
        for deal in deals
    ]
    archive.add_table("negocios.csv", header, rows)
