"""The blueprint and the OpenAPI extension that every feature's routes use."""

from collections.abc import Callable
from typing import Any

import flask_smorest

from alaorden.api.schemas import ErrorSchema, convert_to_camel_case

View = Callable[..., Any]


class Blueprint(flask_smorest.Blueprint):  # type: ignore[misc]
    """Names each OpenAPI operation after its view function."""

    def route(self, rule: str, **options: Any) -> Callable[[View], View]:
        register_view: Callable[[View], View] = super().route(rule, **options)

        def register_named_view(view: View) -> View:
            return register_view(self.doc(operationId=convert_to_camel_case(view.__name__))(view))

        return register_named_view


class Api(flask_smorest.Api):  # type: ignore[misc]
    ERROR_SCHEMA = ErrorSchema
