"""Sends audio at the speed of speech, so that it can stop at once when the caller interrupts."""

import asyncio
from contextlib import suppress

from alaorden.calls.voice.audiosocket import FRAME_BYTES, FRAME_SECONDS, PacketType, encode_packet

MAX_CATCH_UP_SECONDS = 0.1


class Player:
    def __init__(self, writer: asyncio.StreamWriter) -> None:
        self._writer = writer
        self._buffer = bytearray()
        self._is_empty = asyncio.Event()
        self._is_empty.set()

    def enqueue_audio(self, pcm: bytes) -> None:
        self._buffer += pcm
        self._is_empty.clear()

    def discard_audio(self) -> None:
        self._buffer.clear()

    async def wait_until_played(self) -> None:
        await self._is_empty.wait()

    async def stream_frames(self) -> None:
        """Send a frame every 20 ms until the connection closes, with silence between replies."""
        loop = asyncio.get_running_loop()
        deadline = loop.time()
        with suppress(ConnectionError):
            while True:
                frame = bytes(self._buffer[:FRAME_BYTES]).ljust(FRAME_BYTES, b"\0")
                del self._buffer[:FRAME_BYTES]
                if not self._buffer:
                    self._is_empty.set()
                self._writer.write(encode_packet(PacketType.AUDIO, frame))
                await self._writer.drain()
                deadline = max(deadline + FRAME_SECONDS, loop.time() - MAX_CATCH_UP_SECONDS)
                await asyncio.sleep(deadline - loop.time())
