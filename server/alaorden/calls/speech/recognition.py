"""A client of the Vosk server's WebSocket protocol."""

import asyncio
import json
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from websockets.asyncio.client import ClientConnection, connect
from websockets.exceptions import WebSocketException

from alaorden.calls.speech.pcm import BYTES_PER_SECOND, SAMPLE_RATE
from alaorden.text import remove_unstorable_characters

CONNECT_TIMEOUT_SECONDS = 3
RESPONSE_TIMEOUT_SECONDS = 10
# The server compares this message as a string, spaces included.
END_OF_AUDIO = '{"eof" : 1}'


class RecognitionError(Exception):
    """The Vosk server is unreachable, too slow, or sent an invalid response."""


@dataclass(frozen=True)
class Recognition:
    """A result that is not final is the utterance so far."""

    text: str
    is_final: bool


class Recognizer:
    def __init__(self, connection: ClientConnection) -> None:
        self._connection = connection

    async def recognize_chunk(self, message: bytes | str) -> Recognition:
        """Send PCM or `END_OF_AUDIO`. The server answers every message with one result."""
        async with asyncio.timeout(RESPONSE_TIMEOUT_SECONDS):
            await self._connection.send(message)
            result = json.loads(await self._connection.recv())
        text = remove_unstorable_characters(result.get("text", result.get("partial", "")))
        return Recognition(text.strip(), is_final="text" in result)


@asynccontextmanager
async def open_recognizer(url: str) -> AsyncIterator[Recognizer]:
    try:
        async with connect(
            url, open_timeout=CONNECT_TIMEOUT_SECONDS, close_timeout=1, compression=None, proxy=None
        ) as connection:
            await connection.send(json.dumps({"config": {"sample_rate": SAMPLE_RATE}}))
            yield Recognizer(connection)
    except (OSError, WebSocketException, json.JSONDecodeError) as error:
        raise RecognitionError(f"The Vosk server failed: {type(error).__name__}") from error


async def transcribe_pcm(url: str, pcm: bytes) -> str:
    chunks = [
        pcm[start : start + BYTES_PER_SECOND] for start in range(0, len(pcm), BYTES_PER_SECOND)
    ]
    async with open_recognizer(url) as recognizer:
        results = [await recognizer.recognize_chunk(chunk) for chunk in chunks]
        results.append(await recognizer.recognize_chunk(END_OF_AUDIO))
    return " ".join(result.text for result in results if result.is_final and result.text)
