"""The production WSGI application."""

from alaorden.app import create_app
from alaorden.config import load_config
from alaorden.operations.logs import configure_logging

configure_logging()
app = create_app(load_config())
