"""The application factory."""

from datetime import timedelta

import orjson
from flask import Flask, Response, make_response
from flask_jwt_extended import JWTManager
from werkzeug.middleware.proxy_fix import ProxyFix

from alaorden.api.blueprint import Api
from alaorden.api.errors import (
    TRANSIENT_DATABASE_ERRORS,
    register_error_handlers,
    render_transient_error,
)
from alaorden.api.json_provider import OrjsonProvider
from alaorden.api.request_rate import RequestRateLimit
from alaorden.config import Config
from alaorden.database import build_engine_url, db
from alaorden.discovery import import_feature_modules
from alaorden.operations.request_log import register_request_log
from alaorden.realtime.socket import register_socket

# Routes that take files or provider batches raise `request.max_content_length` themselves.
MAX_BODY_BYTES = 1024 * 1024


def commit_successful_request(response: Response) -> Response:
    """Commit before the response leaves, so that a success is always durable."""
    if response.status_code < 400:
        try:
            db.session.commit()
        except TRANSIENT_DATABASE_ERRORS as error:
            return make_response(render_transient_error(error))
    return response


def add_security_headers(response: Response) -> Response:
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers.setdefault("Cache-Control", "no-store")
    return response


def create_base_app(config: Config) -> Flask:
    """Return an application without routes, which is all that the worker and voice process need."""
    app = Flask("alaorden", static_folder=None)
    app.json = OrjsonProvider(app)
    app.extensions["alaorden.config"] = config
    app.config.update(
        SECRET_KEY=config.secret_key,
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        SQLALCHEMY_DATABASE_URI=build_engine_url(config.database_url),
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_size": config.database_pool_size,
            "max_overflow": 0,
            # A lost connection costs one 503 or job retry, less than a ping per request.
            "pool_recycle": 300,
            "hide_parameters": True,
            "json_deserializer": orjson.loads,
            "connect_args": {"options": "-c timezone=UTC -c jit=off"},
        },
        JWT_ACCESS_TOKEN_EXPIRES=timedelta(seconds=config.access_token_ttl_seconds),
        API_TITLE="Alaorden API",
        API_VERSION="1",
        OPENAPI_VERSION="3.1.0",
    )
    for role in ("models", "jobs", "subscribers", "services"):
        import_feature_modules(role)
    db.init_app(app)
    return app


def create_app(config: Config) -> Flask:
    app = create_base_app(config)
    if config.trusted_proxy_count:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=config.trusted_proxy_count)  # type: ignore[method-assign]
    JWTManager(app)

    api = app.extensions["alaorden.api"] = Api(app)
    api.spec.components.security_scheme("bearer", {"type": "http", "scheme": "bearer"})
    for module in import_feature_modules("routes"):
        if hasattr(module.blueprint, "register_views_in_doc"):
            api.register_blueprint(module.blueprint)
        else:
            app.register_blueprint(module.blueprint)
    register_socket(app, api)

    register_error_handlers(app)
    register_request_log(app)
    app.before_request(RequestRateLimit().count_request)
    app.after_request(commit_successful_request)
    app.after_request(add_security_headers)
    return app
