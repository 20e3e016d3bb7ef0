"""Settings for `gunicorn -c python:alaorden.gunicorn_config`."""

wsgi_app = "alaorden.wsgi:app"
# Under the gevent worker an idle WebSocket holds no thread.
worker_class = "gevent"
worker_connections = 5000
graceful_timeout = 10
keepalive = 75
loglevel = "warning"
