"""Duration, waveform and format conversion of voice notes and audio files."""

from collections.abc import Iterator
from dataclasses import dataclass
from fractions import Fraction
from itertools import chain
from typing import IO

import av
from av.audio.stream import AudioStream
from av.container import InputContainer

from alaorden.media.containers import open_container
from alaorden.media.errors import UnreadableMediaError
from alaorden.media.types import AudioInfo

MAX_DURATION_SEC = 60 * 60
WAVEFORM_LENGTH = 48
ANALYSIS_SAMPLE_RATE = 8000
ANALYSIS_FRAME_SIZE = 80


@dataclass(frozen=True)
class OutputFormat:
    muxer: str
    codec: str
    sample_rate: int
    bit_rate: int


OUTPUT_FORMATS = {
    "audio/ogg": OutputFormat(muxer="ogg", codec="libopus", sample_rate=48000, bit_rate=32000),
    "audio/mp4": OutputFormat(muxer="ipod", codec="aac", sample_rate=44100, bit_rate=48000),
}


def analyze_audio(source: IO[bytes]) -> AudioInfo:
    """Return the duration (at least 1) and 48 peaks, scaled so that the loudest is 100."""
    frame_peaks = []
    sample_count = 0
    with open_container(source) as container:
        for frame in decode_mono(container, ANALYSIS_SAMPLE_RATE, ANALYSIS_FRAME_SIZE):
            # A plane is padded beyond its last sample.
            samples = memoryview(frame.planes[0]).cast("h")[: frame.samples]
            frame_peaks.append(max(max(samples), -min(samples)))
            sample_count += frame.samples
    return AudioInfo(
        duration_sec=max(1, round(sample_count / ANALYSIS_SAMPLE_RATE)),
        waveform=_build_waveform(frame_peaks),
    )


def convert_audio(source: IO[bytes], target: IO[bytes], mime_type: str) -> None:
    """Write `source` as mono Opus ("audio/ogg") or AAC ("audio/mp4") and rewind `target`."""
    if mime_type not in OUTPUT_FORMATS:
        raise ValueError(f"mime_type must be one of {list(OUTPUT_FORMATS)}, got {mime_type!r}")
    output_format = OUTPUT_FORMATS[mime_type]
    with (
        open_container(source) as container,
        av.open(target, mode="w", format=output_format.muxer) as output,
    ):
        stream = output.add_stream(
            output_format.codec, rate=output_format.sample_rate, layout="mono"
        )
        assert isinstance(stream, AudioStream)
        stream.cctx.bit_rate = output_format.bit_rate
        for frame in decode_mono(container, output_format.sample_rate):
            output.mux(stream.encode(frame))
        output.mux(stream.encode(None))
    target.seek(0)


def decode_mono(
    container: InputContainer, sample_rate: int, frame_size: int | None = None
) -> Iterator[av.AudioFrame]:
    """Yield 16-bit mono frames. The limit counts decoded samples, since headers can be wrong."""
    if not container.streams.audio:
        raise UnreadableMediaError("source has no audio stream")
    # The default is a thread per core, and their stacks count towards the child's heap limit.
    resampler = av.AudioResampler("s16", "mono", sample_rate, frame_size, threads=1)
    sample_count = 0
    for decoded_frame in chain(container.decode(audio=0), [None]):
        try:
            frames = resampler.resample(decoded_frame)
        except ValueError as error:
            raise UnreadableMediaError(f"source cannot be resampled: {error}") from error
        for frame in frames:
            frame.pts = sample_count
            frame.time_base = Fraction(1, sample_rate)
            sample_count += frame.samples
            if sample_count > MAX_DURATION_SEC * sample_rate:
                raise UnreadableMediaError(f"source is longer than {MAX_DURATION_SEC} seconds")
            yield frame
    if sample_count == 0:
        raise UnreadableMediaError("source has no audio samples")


def _build_waveform(frame_peaks: list[int]) -> list[int]:
    loudest_peak = max(frame_peaks) or 1
    waveform = []
    for index in range(WAVEFORM_LENGTH):
        start = index * len(frame_peaks) // WAVEFORM_LENGTH
        end = max(start + 1, (index + 1) * len(frame_peaks) // WAVEFORM_LENGTH)
        waveform.append(round(100 * max(frame_peaks[start:end]) / loudest_peak))
    return waveform
