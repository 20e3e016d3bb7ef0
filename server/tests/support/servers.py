import socket
import time
from contextlib import contextmanager
from threading import Thread

from werkzeug.serving import make_server


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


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
