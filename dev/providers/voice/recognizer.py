"""A fake Vosk server. It recognises only the text that `encode_utterance` put into the audio."""

import json
import re
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from threading import Thread

from websockets.exceptions import ConnectionClosed
from websockets.sync.server import ServerConnection, serve

_UTTERANCE = re.compile(rb"<speech>(.*?)(</speech>|\Z)", re.DOTALL)


def encode_utterance(text: str, *, is_complete: bool = True) -> bytes:
    """Return a fifth of a second of PCM or more. An incomplete utterance gives partial results."""
    encoded = f"<speech>{text}{'</speech>' if is_complete else ''}".encode()
    return encoded + bytes(3200 - len(encoded) % 1600)


def _answer_audio(connection: ServerConnection) -> None:
    audio = b""
    with suppress(ConnectionClosed):
        for message in connection:
            if message == '{"eof" : 1}':
                connection.send(json.dumps({"text": ""}))
                return
            if isinstance(message, str):
                continue
            audio += message.replace(b"\0", b"")
            match = _UTTERANCE.search(audio)
            text = match[1].decode(errors="ignore").lower() if match else ""
            connection.send(json.dumps({"text" if match and match[2] else "partial": text}))
            if match is None or match[2]:
                audio = audio[match.end() :] if match else b""


@contextmanager
def run_fake_recognizer(port: int = 0) -> Iterator[str]:
    """Yield the server's URL."""
    with serve(_answer_audio, "127.0.0.1", port) as server:
        Thread(target=server.serve_forever, daemon=True).start()
        yield f"ws://127.0.0.1:{server.socket.getsockname()[1]}"
