"""Settings for `gunicorn -c python:alaorden.gunicorn_config`."""

import gc

wsgi_app = "alaorden.wsgi:app"
# Under the gevent worker an idle WebSocket holds no thread.
worker_class = "gevent"
worker_connections = 5000
graceful_timeout = 10
keepalive = 75
loglevel = "warning"


def post_worker_init(worker: object) -> None:
    """Exclude the loaded modules from garbage collection, whose full passes delay requests."""
    gc.freeze()
