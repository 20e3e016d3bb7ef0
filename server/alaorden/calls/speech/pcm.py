"""Converts between audio files and the PCM format of a phone call.

FFmpeg is imported on first use, because most API and worker processes never need its 16 MB.
"""

import wave
from collections.abc import Iterable
from io import BytesIO
from typing import IO, TYPE_CHECKING

if TYPE_CHECKING:
    import av

SAMPLE_RATE = 8000
SAMPLE_BYTES = 2
BYTES_PER_SECOND = SAMPLE_RATE * SAMPLE_BYTES


def decode_pcm(source: IO[bytes]) -> bytes:
    from alaorden.media.audio import decode_mono
    from alaorden.media.containers import open_container

    with open_container(source) as container:
        return _join_frames(decode_mono(container, SAMPLE_RATE))


def resample_wav(content: bytes) -> bytes:
    """Convert a 16-bit mono WAV file, without the format probing that dominates `decode_pcm`."""
    import av

    with wave.open(BytesIO(content)) as reader:
        samples, sample_rate = reader.readframes(reader.getnframes()), reader.getframerate()
    frame = av.AudioFrame("s16", "mono", len(samples) // SAMPLE_BYTES)
    frame.sample_rate = sample_rate
    frame.planes[0].update(samples)
    resampler = av.AudioResampler("s16", "mono", SAMPLE_RATE)
    return _join_frames([*resampler.resample(frame), *resampler.resample(None)])


def _join_frames(frames: Iterable["av.AudioFrame"]) -> bytes:
    # A plane is padded beyond its last sample.
    return b"".join(bytes(frame.planes[0])[: frame.samples * SAMPLE_BYTES] for frame in frames)


def encode_wav(pcm: bytes) -> bytes:
    target = BytesIO()
    with wave.open(target, "wb") as writer:
        writer.setnchannels(1)
        writer.setsampwidth(SAMPLE_BYTES)
        writer.setframerate(SAMPLE_RATE)
        writer.writeframes(pcm)
    return target.getvalue()
