"""Fake of Google's OAuth server and Calendar API v3."""

from flask import Blueprint

from dev.providers.google import calendar_api, oauth

blueprint = Blueprint("google", __name__, url_prefix="/google")
blueprint.register_blueprint(oauth.blueprint)
blueprint.register_blueprint(calendar_api.blueprint)
