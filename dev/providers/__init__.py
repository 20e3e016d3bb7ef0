"""Fake providers that speak the real wire protocols, and the customer simulator."""

import importlib
import pkgutil

from flask import Flask

from dev.providers.state import ProviderState


def create_providers_app(api_url: str | None) -> Flask:
    """Build the application from the `blueprint` attribute of every subpackage.

    Webhooks go to `api_url`, which is kept in `config["API_URL"]`. With None, none are posted.
    """
    app = Flask(__name__, static_folder=None)
    app.config["API_URL"] = api_url
    app.extensions["chat_providers"] = ProviderState()
    for module in pkgutil.iter_modules(__path__, prefix=f"{__name__}."):
        if module.ispkg:
            app.register_blueprint(importlib.import_module(module.name).blueprint)
    return app
