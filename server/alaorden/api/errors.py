"""The API's error format: `{code, message, fieldErrors}`."""

import logging
import re
from collections.abc import Iterator, Mapping
from typing import Any

from flask import Flask, Response, jsonify, request
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm.exc import ObjectDeletedError, StaleDataError
from werkzeug.exceptions import HTTPException, InternalServerError

logger = logging.getLogger(__name__)

# A lost connection, a deadlock, or a row that another transaction deleted during the request.
TRANSIENT_DATABASE_ERRORS = (OperationalError, ObjectDeletedError, StaleDataError)
FIELD_ERROR_CODE = re.compile(r"[a-z_]+(:\S+)?")
CODES_BY_STATUS = {
    400: "bad_request",
    401: "unauthorized",
    403: "forbidden",
    404: "not_found",
    405: "method_not_allowed",
    413: "too_large",
    422: "validation_failed",
    500: "internal_error",
}


class ApiError(Exception):
    """A refusal. `message` is technical English; the app translates `code` and `field_errors`."""

    def __init__(
        self, status: int, code: str, message: str, field_errors: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.field_errors = dict(field_errors or {})


class NotFoundError(ApiError):
    def __init__(self, resource: str, resource_id: object) -> None:
        super().__init__(404, "not_found", f"{resource} {resource_id} does not exist")


class ConflictError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(409, code, message)


class FieldError(ApiError):
    """A 422 for one request field, named as in the JSON body."""

    def __init__(self, field_name: str, code: str, message: str) -> None:
        super().__init__(422, "validation_failed", message, {field_name: code})


def flatten_messages(messages: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, str]]:
    """Yield the dotted path and the first marshmallow message of each invalid field."""
    if isinstance(messages, Mapping):
        for key, nested_messages in messages.items():
            yield from flatten_messages(nested_messages, (*path, str(key)))
    elif isinstance(messages, list):
        yield from flatten_messages(messages[0], path)
    else:
        yield ".".join(path), str(messages)


def render_api_error(error: ApiError) -> tuple[Response, int]:
    body = jsonify(code=error.code, message=error.message, fieldErrors=error.field_errors)
    return body, error.status


def render_http_error(error: HTTPException) -> tuple[Response, int]:
    status = error.code or 500
    messages_by_location = getattr(error, "data", {}).get("messages", {})
    messages = {
        path: message
        for location_messages in messages_by_location.values()
        for path, message in flatten_messages(location_messages)
    }
    summary = "; ".join(f"{path}: {message}" for path, message in messages.items())
    field_errors = {
        path: message if FIELD_ERROR_CODE.fullmatch(message) else "invalid"
        for path, message in messages.items()
    }
    code = CODES_BY_STATUS.get(status, "http_error")
    return render_api_error(ApiError(status, code, summary or error.name, field_errors))


def render_transient_error(error: Exception) -> tuple[Response, int]:
    """The request was rolled back, so the caller can repeat it."""
    cause = error.orig if isinstance(error, OperationalError) else error
    logger.warning("The database request failed with %s", type(cause).__name__)
    return render_api_error(ApiError(503, "unavailable", "The database request failed; retry"))


def render_unexpected_error(error: Exception) -> tuple[Response, int]:
    """Log the route's pattern; Flask would log the path, which may hold a signed link."""
    logger.error("Unhandled exception on %s", request.url_rule, exc_info=error)
    return render_http_error(InternalServerError())


def register_error_handlers(app: Flask) -> None:
    for error_class in TRANSIENT_DATABASE_ERRORS:
        app.register_error_handler(error_class, render_transient_error)
    app.register_error_handler(Exception, render_unexpected_error)
    app.register_error_handler(ApiError, render_api_error)
    app.register_error_handler(HTTPException, render_http_error)
