from collections.abc import Callable
from tempfile import TemporaryFile
from typing import IO, Any
from uuid import UUID

from flask import Response, send_file

from alaorden.accounts.access import get_current_member, require_member, require_owner
from alaorden.api.blueprint import Blueprint
from alaorden.api.paging import Page
from alaorden.contacts import editing, exports, schemas
from alaorden.contacts.access import check_full_access
from alaorden.contacts.details import ContactDetail, fetch_contact_detail
from alaorden.contacts.erasure import erase_contact
from alaorden.contacts.merging import check_merge, merge_contacts
from alaorden.contacts.models import Contact
from alaorden.contacts.search import count_contacts, search_contacts
from alaorden.contacts.tags import fetch_tag_counts
from alaorden.database import get_in_workspace

blueprint = Blueprint("contacts", __name__)

MAX_LISTED_TAG_COUNT = 200
BINARY_SCHEMA = {"type": "string", "format": "binary"}


def get_own_contact(contact_id: UUID) -> Contact:
    return get_in_workspace(Contact, get_current_member().workspace_id, contact_id)


def send_generated_file(file_name: str, write_file: Callable[[IO[bytes]], None]) -> Response:
    file = TemporaryFile()  # noqa: SIM115 (the response closes it)
    write_file(file)
    file.seek(0)
    return send_file(file, as_attachment=True, download_name=file_name)


@blueprint.get("/contacts")
@require_member
@blueprint.arguments(schemas.ContactQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.ContactPageSchema)
def list_contacts(q: str, tag: str | None, cursor: str | None, limit: int) -> Page[Contact]:
    return search_contacts(get_current_member().workspace_id, q, tag, cursor, limit)


@blueprint.post("/contacts")
@require_member
@blueprint.arguments(schemas.ContactRequestSchema)
@blueprint.response(201, schemas.ContactDetailSchema)
def create_contact(values: dict[str, Any]) -> ContactDetail:
    member = get_current_member()
    return fetch_contact_detail(member, editing.create_contact(member.workspace_id, **values))


@blueprint.get("/contacts/tags")
@require_member
@blueprint.response(200, schemas.ContactTagListSchema)
def list_contact_tags() -> dict[str, object]:
    workspace_id = get_current_member().workspace_id
    return {
        "items": fetch_tag_counts(workspace_id, MAX_LISTED_TAG_COUNT),
        "contact_count": count_contacts(workspace_id),
    }


@blueprint.get("/contacts/export")
@require_owner
@blueprint.arguments(schemas.ContactExportQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, BINARY_SCHEMA, content_type="text/csv")
def export_contacts(tag: str | None) -> Response:
    workspace_id = get_current_member().workspace_id
    return send_generated_file(
        "contactos.csv", lambda file: exports.write_contact_list(file, workspace_id, tag)
    )


@blueprint.get("/contacts/<uuid:contact_id>")
@require_member
@blueprint.response(200, schemas.ContactDetailSchema)
def get_contact(contact_id: UUID) -> ContactDetail:
    return fetch_contact_detail(get_current_member(), get_own_contact(contact_id))


@blueprint.patch("/contacts/<uuid:contact_id>")
@require_member
@blueprint.arguments(schemas.ContactRequestSchema)
@blueprint.response(200, schemas.ContactDetailSchema)
def update_contact(changes: dict[str, Any], contact_id: UUID) -> ContactDetail:
    contact = editing.update_contact(get_own_contact(contact_id), **changes)
    return fetch_contact_detail(get_current_member(), contact)


@blueprint.delete("/contacts/<uuid:contact_id>")
@require_member
@blueprint.response(204)
def delete_contact(contact_id: UUID) -> None:
    """Erase the contact with their conversations, files, deals and appointments."""
    contact = get_own_contact(contact_id)
    check_full_access(get_current_member(), contact)
    erase_contact(contact)


@blueprint.post("/contacts/<uuid:contact_id>/merge")
@require_member
@blueprint.arguments(schemas.ContactMergeRequestSchema, as_kwargs=True)
@blueprint.response(200, schemas.ContactDetailSchema)
def merge_contact(contact_id: UUID, source_id: UUID) -> ContactDetail:
    """Move everything of `sourceId` to this contact and delete `sourceId`."""
    member = get_current_member()
    contact, duplicate = get_own_contact(contact_id), get_own_contact(source_id)
    check_full_access(member, contact)
    check_full_access(member, duplicate)
    check_merge(contact, duplicate)
    return fetch_contact_detail(member, merge_contacts(contact, duplicate))


@blueprint.get("/contacts/<uuid:contact_id>/export")
@require_owner
@blueprint.response(200, BINARY_SCHEMA, content_type="application/zip")
def export_contact_data(contact_id: UUID) -> Response:
    """Return everything stored about the contact (Ley 1581 de 2012)."""
    contact, timezone = get_own_contact(contact_id), get_current_member().workspace.timezone
    return send_generated_file(
        "datos.zip", lambda file: exports.write_contact_archive(file, contact, timezone)
    )
