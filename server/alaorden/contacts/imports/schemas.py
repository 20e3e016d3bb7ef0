from flask_smorest.fields import Upload
from marshmallow import fields, validate

from alaorden.api.paging import PageSchema
from alaorden.api.schemas import ApiSchema, Choice, ResponseSchema, Text
from alaorden.contacts.imports.columns import ContactColumn
from alaorden.contacts.imports.models import ImportStatus
from alaorden.contacts.imports.rows import SkipReason
from alaorden.contacts.schemas import TagList


class ContactFileSchema(ApiSchema):
    file = Upload(required=True)


class ContactImportSheetSchema(ApiSchema):
    sheet_name = Text(200, trim=False, required=True)


class ContactImportStartSchema(ApiSchema):
    """`mapping` has one item per column; null ignores the column. `tags` go on every contact."""

    mapping = fields.List(Choice(ContactColumn, allow_none=True), required=True)
    tags = TagList(load_default=list)


class ContactImportColumnSchema(ResponseSchema):
    header = fields.String()
    samples = fields.List(fields.String())
    field = fields.String(
        allow_none=True, validate=validate.OneOf([c.value for c in ContactColumn])
    )


class ContactImportSchema(ResponseSchema):
    id = fields.UUID()
    status = Choice(ImportStatus)
    file_name = fields.String()
    sheet_name = fields.String(allow_none=True)
    sheet_names = fields.List(fields.String())
    columns = fields.List(fields.Nested(ContactImportColumnSchema))
    row_count = fields.Integer()
    processed_count = fields.Integer()
    created_count = fields.Integer()
    updated_count = fields.Integer()
    unchanged_count = fields.Integer()
    skipped_count = fields.Integer()
    error_code = fields.String(allow_none=True)
    error_row_number = fields.Integer(allow_none=True)


class ContactImportPageSchema(PageSchema):
    items = fields.List(fields.Nested(ContactImportSchema))


class SkippedRowSchema(ResponseSchema):
    id = fields.UUID()
    row_number = fields.Integer()
    reason = Choice(SkipReason)
    value = fields.String()


class SkippedRowPageSchema(PageSchema):
    items = fields.List(fields.Nested(SkippedRowSchema))
