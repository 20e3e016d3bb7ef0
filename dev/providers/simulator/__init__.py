"""The customer simulator: a page and a JSON API for writing to a business as its customer."""

from flask import Blueprint, current_app, render_template

from dev.providers.simulator import api

blueprint = Blueprint(
    "simulator",
    __name__,
    static_folder="static",
    static_url_path="/simulator/static",
    template_folder="templates",
)
blueprint.register_blueprint(api.blueprint)


@blueprint.get("/")
def show_simulator() -> str:
    return render_template("simulator.html", has_voice="voice" in current_app.blueprints)
