"""The contact list as CSV, and one contact's data as a ZIP file. Their text is for end users."""

import json
from collections.abc import Iterator, Sequence
from itertools import chain, starmap
from operator import attrgetter
from typing import IO
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import joinedload, selectinload
from werkzeug.utils import secure_filename

from alaorden.attachments.files import open_stored_file
from alaorden.attachments.models import Attachment
from alaorden.contacts.archive import ContactArchive
from alaorden.contacts.hooks import contact_exported
from alaorden.contacts.models import Contact, OptOutSource
from alaorden.contacts.search import SORT_KEY, select_contacts
from alaorden.conversations.models import Author, Conversation, Message
from alaorden.database import db
from alaorden.spreadsheets.writer import iter_csv_chunks

BATCH_SIZE = 1000
CONTACT_HEADER = ("Nombre", "Teléfono", "Correo", "Etiquetas", "Notas", "No recibe campañas")
MESSAGE_HEADER = ("Fecha", "Canal", "Autor", "Asunto", "Mensaje", "Archivos", "Detalles")
AUTHOR_LABELS = {
    Author.CONTACT: "Cliente",
    Author.AGENT: "Equipo",
    Author.AI: "Asistente",
    Author.BOT: "Bot",
    Author.CAMPAIGN: "Campaña",
    Author.REMINDER: "Recordatorio",
}
OPT_OUT_SOURCE_LABELS = {
    OptOutSource.STAFF: "Registrada por el equipo",
    OptOutSource.IMPORT: "Importada de un archivo",
    OptOutSource.REPLY: "Pedida en un mensaje",
    OptOutSource.PROVIDER: "Pedida en WhatsApp o Telegram",
    OptOutSource.UNSUBSCRIBE_LINK: "Pedida con el enlace de un correo",
    None: "",
}

get_exported_fields = attrgetter("name", "phone", "email", "tags", "notes", "opt_out")


def format_contact(
    name: str, phone: str | None, email: str | None, tags: list[str], notes: str, opt_out: bool
) -> list[str]:
    return [name, phone or "", email or "", ", ".join(tags), notes, "Sí" if opt_out else "No"]


def write_contact_list(target: IO[bytes], workspace_id: UUID, tag: str | None) -> None:
    """Select plain rows, which take a third of the time of entities."""
    rows = db.session.execute(
        select_contacts(workspace_id, tag)
        .with_only_columns(*get_exported_fields(Contact))
        .order_by(*SORT_KEY)
        .execution_options(yield_per=BATCH_SIZE)
    )
    target.writelines(iter_csv_chunks(chain([CONTACT_HEADER], starmap(format_contact, rows))))


def get_archive_path(attachment: Attachment) -> str:
    return f"archivos/{attachment.id}-{secure_filename(attachment.file_name)}"


def iter_message_rows(contact: Contact, archive: ContactArchive) -> Iterator[Sequence[str]]:
    messages = db.session.scalars(
        select(Message)
        .join(Conversation)
        .where(Conversation.contact_id == contact.id, Message.author != Author.SYSTEM)
        .options(
            joinedload(Message.conversation).joinedload(Conversation.channel),
            selectinload(Message.attachments),
        )
        .order_by(Message.created_at, Message.id)
        .execution_options(yield_per=BATCH_SIZE)
    )
    for message in messages:
        yield (
            archive.format_time(message.created_at),
            message.conversation.channel.kind.capitalize(),
            AUTHOR_LABELS[message.author],
            message.conversation.subject or "",
            message.body,
            "\n".join(get_archive_path(file) for file in message.attachments if file.storage_id),
            json.dumps(message.details, ensure_ascii=False) if message.details else "",
        )


def add_profile(contact: Contact, archive: ContactArchive) -> None:
    header = [*CONTACT_HEADER, "Fecha de baja", "Origen de la baja", "Fecha de creación"]
    row = [
        *format_contact(*get_exported_fields(contact)),
        archive.format_time(contact.opt_out_at),
        OPT_OUT_SOURCE_LABELS[contact.opt_out_source],
        archive.format_time(contact.created_at),
    ]
    archive.add_table("contacto.csv", header, [row])
    archive.add_table(
        "canales.csv",
        ["Canal", "Identificador", "Usuario", "Teléfono"],
        (
            [item.kind.capitalize(), item.external_id, item.username or "", item.phone or ""]
            for item in contact.identities
        ),
    )


def add_message_files(contact: Contact, archive: ContactArchive) -> None:
    attachments = db.session.scalars(
        select(Attachment)
        .join(Message)
        .join(Conversation)
        .where(Conversation.contact_id == contact.id, Attachment.storage_id.is_not(None))
    )
    for attachment in attachments:
        with open_stored_file(attachment.storage_id) as content:
            archive.add_file(get_archive_path(attachment), content)


def write_contact_archive(target: IO[bytes], contact: Contact, timezone: str) -> None:
    with ZipFile(target, "w", ZIP_DEFLATED, compresslevel=1) as zip_file:
        archive = ContactArchive(zip_file, ZoneInfo(timezone))
        add_profile(contact, archive)
        archive.add_table("mensajes.csv", MESSAGE_HEADER, iter_message_rows(contact, archive))
        add_message_files(contact, archive)
        contact_exported.emit(contact, archive)
