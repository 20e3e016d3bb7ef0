"""Reasons for refusing a whole spreadsheet."""

from enum import StrEnum, auto


class SpreadsheetErrorCode(StrEnum):
    FILE_TOO_LARGE = auto()
    TOO_MANY_ROWS = auto()
    UNSUPPORTED_FORMAT = auto()
    MALFORMED_CSV = auto()
    EMPTY_FILE = auto()


class SpreadsheetError(ValueError):
    """`row_number` is the 1-based row at fault, where there is one."""

    def __init__(
        self, code: SpreadsheetErrorCode, message: str, row_number: int | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.row_number = row_number

    def __reduce__(self) -> tuple[object, ...]:
        """Keep the fields when the error is pickled by the child process that parses the file."""
        return SpreadsheetError, (self.code, str(self), self.row_number)
