"""The `/ws` endpoint. The token arrives in the first frame, so it stays out of URLs and logs."""

import json
from contextlib import suppress
from socket import SHUT_WR
from threading import Thread
from typing import Any

from flask import Flask, request
from flask_sock import Sock
from marshmallow import ValidationError
from simple_websocket import ConnectionClosed, Server

from alaorden.accounts.sessions import UnauthorizedError, authenticate_claims, read_token
from alaorden.api.blueprint import Api
from alaorden.realtime.connection import ClientFrame, Connection
from alaorden.realtime.listener import Listener
from alaorden.realtime.schemas import CLIENT_FRAME_SCHEMAS, SERVER_FRAME_SCHEMAS

AUTH_TIMEOUT_SECONDS = 10
MAX_FRAME_BYTES = 4096
CLOSE_CODE_INVALID_FRAME = 4400
CLOSE_CODE_UNAUTHORIZED = 4401


class InvalidFrameError(Exception):
    pass


def parse_frame(text: str | bytes) -> dict[str, Any]:
    try:
        frame = json.loads(text)
        fields: dict[str, Any] = CLIENT_FRAME_SCHEMAS[frame["type"]].load(frame)
    except (ValueError, KeyError, TypeError, RecursionError, ValidationError) as error:
        raise InvalidFrameError("The frame does not match any client frame schema") from error
    return fields


def read_client_frames(socket: Server, connection: Connection) -> None:
    try:
        while True:
            connection.signals.put(ClientFrame(parse_frame(socket.receive() or "")))
    except (ConnectionClosed, InvalidFrameError) as error:
        connection.signals.put(error)


def serve_socket(socket: Server, listener: Listener) -> None:
    first_text = socket.receive(timeout=AUTH_TIMEOUT_SECONDS)
    auth_frame = parse_frame(first_text) if first_text else None
    if auth_frame is None or auth_frame["type"] != "auth":
        raise UnauthorizedError("The first frame must have type auth")
    claims = read_token(auth_frame["token"], "access")
    workspace_id = authenticate_claims(claims).member.workspace_id

    connection = Connection(socket, claims, workspace_id)
    Thread(target=read_client_frames, args=(socket, connection), daemon=True).start()
    with listener.subscribe(workspace_id, connection.signals):
        connection.stream_events(auth_frame["last_sequence"])


def close_socket(socket: Server, code: int, reason: str) -> None:
    """End the TCP stream too: a client reports the closure only after the server has done so."""
    socket.close(code, reason)
    with suppress(OSError):
        socket.sock.shutdown(SHUT_WR)


def decline_compression() -> None:
    """simple-websocket accepts permessage-deflate, whose state takes 100 KB per socket."""
    request.environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)


def document_frames(api: Api) -> None:
    for name, schemas in (
        ("ClientFrame", CLIENT_FRAME_SCHEMAS),
        ("ServerFrame", SERVER_FRAME_SCHEMAS),
    ):
        references = [api.ma_plugin.converter.resolve_nested_schema(s) for s in schemas.values()]
        api.spec.components.schema(name, {"oneOf": references})


def register_socket(app: Flask, api: Api) -> None:
    listener = Listener(app.extensions["alaorden.config"].database_url)
    # The socket is authenticated by a token and never by a cookie, so its origin is irrelevant.
    app.config["SOCK_SERVER_OPTIONS"] = {
        "max_message_size": MAX_FRAME_BYTES,
        "cors_allowed_origins": "*",
    }
    app.before_request(decline_compression)
    document_frames(api)

    @Sock(app).route("/ws")
    def handle_socket(socket: Server) -> None:
        try:
            serve_socket(socket, listener)
        except UnauthorizedError as error:
            close_socket(socket, CLOSE_CODE_UNAUTHORIZED, error.message)
        except InvalidFrameError as error:
            close_socket(socket, CLOSE_CODE_INVALID_FRAME, str(error))
