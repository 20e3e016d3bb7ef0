from dataclasses import dataclass


@dataclass(frozen=True)
class AudioInfo:
    duration_sec: int
    waveform: list[int]


@dataclass(frozen=True)
class ImageSize:
    width: int
    height: int


@dataclass(frozen=True)
class VideoInfo:
    width: int
    height: int
    duration_sec: int
