from uuid import UUID

from sqlalchemy import select
from werkzeug.datastructures import FileStorage

from alaorden.accounts.access import get_current_member, require_member
from alaorden.api.blueprint import Blueprint
from alaorden.api.paging import Page, PageQuerySchema, paginate_entities
from alaorden.api.uploads import allow_upload
from alaorden.contacts.imports import schemas, steps
from alaorden.contacts.imports.columns import ColumnMapping
from alaorden.contacts.imports.models import ContactImport, SkippedRow
from alaorden.spreadsheets.isolated import MAX_FILE_BYTES

blueprint = Blueprint("contact_imports", __name__)


@blueprint.post("/contacts/imports")
@require_member
@allow_upload(MAX_FILE_BYTES)
@blueprint.arguments(schemas.ContactFileSchema, location="files", as_kwargs=True)
@blueprint.response(202, schemas.ContactImportSchema)
def upload_contact_file(file: FileStorage) -> ContactImport:
    """Store a CSV or XLSX file. Its status becomes `ready` or `failed` once it has been read."""
    return steps.create_import(get_current_member(), file.stream, file.filename)


@blueprint.get("/contacts/imports")
@require_member
@blueprint.response(200, schemas.ContactImportPageSchema)
def list_contact_imports() -> Page[ContactImport]:
    """List the caller's running and finished imports, latest first."""
    return Page(steps.fetch_started_imports(get_current_member()))


@blueprint.get("/contacts/imports/<uuid:import_id>")
@require_member
@blueprint.response(200, schemas.ContactImportSchema)
def get_contact_import(import_id: UUID) -> ContactImport:
    return steps.get_own_import(get_current_member(), import_id)


@blueprint.patch("/contacts/imports/<uuid:import_id>")
@require_member
@blueprint.arguments(schemas.ContactImportSheetSchema, as_kwargs=True)
@blueprint.response(202, schemas.ContactImportSchema)
def select_contact_import_sheet(import_id: UUID, sheet_name: str) -> ContactImport:
    return steps.select_sheet(steps.get_own_import(get_current_member(), import_id), sheet_name)


@blueprint.post("/contacts/imports/<uuid:import_id>/start")
@require_member
@blueprint.arguments(schemas.ContactImportStartSchema, as_kwargs=True)
@blueprint.response(202, schemas.ContactImportSchema)
def start_contact_import(import_id: UUID, mapping: ColumnMapping, tags: list[str]) -> ContactImport:
    return steps.start_import(steps.get_own_import(get_current_member(), import_id), mapping, tags)


@blueprint.get("/contacts/imports/<uuid:import_id>/skipped-rows")
@require_member
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.SkippedRowPageSchema)
def list_skipped_rows(import_id: UUID, cursor: str | None, limit: int) -> Page[SkippedRow]:
    contact_import = steps.get_own_import(get_current_member(), import_id)
    statement = select(SkippedRow).filter_by(import_id=contact_import.id)
    return paginate_entities(statement, [SkippedRow.row_number], cursor, limit)
