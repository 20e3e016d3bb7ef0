"""Converts between audio files and the PCM format of a phone call."""

import wave
from io import BytesIO
from typing import IO

from alaorden.media.audio import decode_mono
from alaorden.media.containers import open_container

SAMPLE_RATE = 8000
SAMPLE_BYTES = 2
BYTES_PER_SECOND = SAMPLE_RATE * SAMPLE_BYTES


def decode_pcm(source: IO[bytes]) -> bytes:
    with open_container(source) as container:
        # A plane is padded beyond its last sample.
        return b"".join(
            bytes(frame.planes[0])[: frame.samples * SAMPLE_BYTES]
            for frame in decode_mono(container, SAMPLE_RATE)
        )


def encode_wav(pcm: bytes) -> bytes:
    target = BytesIO()
    with wave.open(target, "wb") as writer:
        writer.setnchannels(1)
        writer.setsampwidth(SAMPLE_BYTES)
        writer.setframerate(SAMPLE_RATE)
        writer.writeframes(pcm)
    return target.getvalue()
