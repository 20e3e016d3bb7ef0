import json
from contextlib import contextmanager

from websockets.sync.client import connect

from alaorden.database import db

RECEIVE_TIMEOUT_SECONDS = 20


class SocketClient:
    def __init__(self, connection):
        self.connection = connection

    def send_frame(self, **frame):
        self.connection.send(json.dumps(frame, default=str))

    def receive_frame(self, frame_type=None):
        """Return the next frame, or the next one of `frame_type`."""
        while True:
            frame = json.loads(self.connection.recv(RECEIVE_TIMEOUT_SECONDS))
            if frame_type in (None, frame["type"]):
                return frame


@contextmanager
def open_socket(api_url, token, last_sequence=None):
    db.session.commit()
    with connect(api_url.replace("http", "ws") + "/ws") as connection:
        client = SocketClient(connection)
        client.send_frame(type="auth", token=token, lastSequence=last_sequence)
        yield client
