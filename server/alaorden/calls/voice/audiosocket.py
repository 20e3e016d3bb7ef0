"""Asterisk's AudioSocket protocol: a type byte, a 16-bit length and a payload."""

import asyncio
import struct
from enum import IntEnum

from alaorden.calls.speech.pcm import BYTES_PER_SECOND

HEADER = struct.Struct("!BH")
FRAME_SECONDS = 0.02
FRAME_BYTES = round(BYTES_PER_SECOND * FRAME_SECONDS)


class PacketType(IntEnum):
    HANGUP = 0x00
    UUID = 0x01
    DTMF = 0x03
    AUDIO = 0x10
    ERROR = 0xFF


def encode_packet(packet_type: PacketType, payload: bytes = b"") -> bytes:
    return HEADER.pack(packet_type, len(payload)) + payload


async def read_packet(reader: asyncio.StreamReader) -> tuple[int, bytes]:
    """Return the next packet's type and payload. A closed connection reads as a hang-up."""
    try:
        packet_type, length = HEADER.unpack(await reader.readexactly(HEADER.size))
        return packet_type, await reader.readexactly(length)
    except (asyncio.IncompleteReadError, ConnectionError):
        return PacketType.HANGUP, b""
