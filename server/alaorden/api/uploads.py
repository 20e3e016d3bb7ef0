"""Raises the request body limit for one route."""

from collections.abc import Callable
from functools import wraps
from typing import Any

from flask import request

from alaorden.api.blueprint import View
from alaorden.database import db

MULTIPART_OVERHEAD_BYTES = 64 * 1024


def allow_upload(max_file_bytes: int) -> Callable[[View], View]:
    """Accept a multipart body with a file of `max_file_bytes`. Put it above `arguments`."""

    def decorate_view(view: View) -> View:
        @wraps(view)
        def run_view(*args: Any, **kwargs: Any) -> Any:
            request.max_content_length = max_file_bytes + MULTIPART_OVERHEAD_BYTES
            db.session.commit()  # Returns the connection to the pool while a slow body arrives.
            return view(*args, **kwargs)

        return run_view

    return decorate_view
