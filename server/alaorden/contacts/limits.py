"""Limits on a contact's fields, which the API and the import both enforce."""

MAX_NAME_LENGTH = 120
MAX_NOTES_LENGTH = 5000
MAX_TAG_LENGTH = 40
MAX_TAG_COUNT = 30
MAX_IMPORT_ROW_COUNT = 100_000
