"""Serves the fake providers and the customer simulator."""

import logging

from werkzeug.serving import make_server

from dev.providers import create_providers_app
from dev.providers.mail import start_smtp_server
from dev.server.settings import get_ports

if __name__ == "__main__":
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    ports = get_ports()
    start_smtp_server(ports.fake_smtp)
    app = create_providers_app(f"http://127.0.0.1:{ports.api}")
    make_server("127.0.0.1", ports.providers, app, threaded=True).serve_forever()
