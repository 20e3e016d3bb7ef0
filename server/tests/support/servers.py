import os
import time
from contextlib import contextmanager
from threading import Thread

from werkzeug.serving import make_server

from dev.server.settings import get_port_offset

PORTS_PER_WORKER = 200

# Each pytest worker has its own range below the ephemeral ports, so neither another worker nor an
# outgoing connection can take a port between its allocation and its use.
worker_index = int(os.environ.get("PYTEST_XDIST_WORKER", "gw0").removeprefix("gw"))
first_port = 20_000 + get_port_offset() + worker_index * PORTS_PER_WORKER
unused_ports = iter(range(first_port, first_port + PORTS_PER_WORKER))


def allocate_port():
    return next(unused_ports)


@contextmanager
def serve_in_thread(app, port):
    server = make_server("127.0.0.1", port, app, threaded=True)
    Thread(target=server.serve_forever, daemon=True).start()
    try:
        yield
    finally:
        server.shutdown()


def wait_until(get_value, timeout_seconds=20):
    """Return the first truthy result of `get_value`."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"No truthy value within {timeout_seconds} s"
        time.sleep(0.02)
    return value
