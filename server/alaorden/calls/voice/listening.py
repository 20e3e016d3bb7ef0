"""Turns what arrives from the caller into key presses and recognised speech."""

import asyncio
import logging
from dataclasses import dataclass

from alaorden.calls.speech.pcm import BYTES_PER_SECOND
from alaorden.calls.speech.recognition import Recognition, RecognitionError, open_recognizer
from alaorden.calls.voice.audiosocket import PacketType, read_packet

CHUNK_BYTES = BYTES_PER_SECOND // 10

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class KeyPress:
    key: str


@dataclass(frozen=True)
class RecognizerFailure:
    """No more speech will be recognised in this call."""


CallerEvent = KeyPress | Recognition | RecognizerFailure


class Listener:
    """Speech is ignored until `accepts_speech` is set; a key press is always kept."""

    def __init__(self, reader: asyncio.StreamReader) -> None:
        self.events: asyncio.Queue[CallerEvent] = asyncio.Queue()
        self.accepts_speech = False
        self.is_recognizing = False
        self._reader = reader
        self._audio: asyncio.Queue[bytes] = asyncio.Queue()

    async def read_until_hangup(self) -> None:
        while True:
            packet_type, payload = await read_packet(self._reader)
            if packet_type in (PacketType.HANGUP, PacketType.ERROR):
                return
            if packet_type == PacketType.DTMF:
                self.events.put_nowait(KeyPress(payload.decode("latin-1")))
            elif packet_type == PacketType.AUDIO and self.is_recognizing and self.accepts_speech:
                self._audio.put_nowait(payload)

    async def recognize_speech(self, vosk_url: str | None) -> None:
        if vosk_url is None:
            return
        self.is_recognizing = True
        previous_result = None
        try:
            async with open_recognizer(vosk_url) as recognizer:
                while True:
                    result = await recognizer.recognize_chunk(await self._collect_chunk())
                    if result.text and result != previous_result:
                        self.events.put_nowait(result)
                    previous_result = None if result.is_final else result
        except RecognitionError as error:
            logger.warning("The call continues with the keypad: %s", error)
            self.is_recognizing = False
            if self.accepts_speech:
                self.events.put_nowait(RecognizerFailure())

    async def _collect_chunk(self) -> bytes:
        chunk = b""
        while len(chunk) < CHUNK_BYTES:
            chunk += await self._audio.get()
        return chunk
