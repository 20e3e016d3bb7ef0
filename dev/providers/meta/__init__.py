"""A fake of Meta's Graph API and login dialogs, for WhatsApp and Facebook."""

from flask import Blueprint

from dev.providers.meta import graph, oauth
from dev.providers.meta.protocol import GraphError, render_error

blueprint = Blueprint("meta", __name__, url_prefix="/meta", template_folder="templates")
blueprint.register_blueprint(graph.blueprint)
blueprint.register_blueprint(oauth.blueprint)
blueprint.register_error_handler(GraphError, render_error)
