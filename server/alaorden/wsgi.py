"""The production WSGI application."""

from alaorden.app import create_app
from alaorden.config import load_config
from alaorden.operations.logs import configure_logging

config = load_config()
configure_logging(config.log_level)
app = create_app(config)
