"""The decoders of this package, each run in a child process. Features use only these."""

from typing import IO, Any, cast

from alaorden.isolation import ResourceLimitError, call_isolated
from alaorden.media.errors import UnreadableMediaError
from alaorden.media.types import AudioInfo, ImageSize, VideoInfo


def analyze_audio(source: IO[bytes]) -> AudioInfo:
    return cast(AudioInfo, _call_decoder("audio:analyze_audio", source))


def convert_audio(source: IO[bytes], target: IO[bytes], mime_type: str) -> None:
    _call_decoder("audio:convert_audio", source, target, mime_type=mime_type)


def create_thumbnail(source: IO[bytes], target: IO[bytes]) -> ImageSize:
    return cast(ImageSize, _call_decoder("images:create_thumbnail", source, target))


def create_video_thumbnail(source: IO[bytes], target: IO[bytes]) -> VideoInfo:
    return cast(VideoInfo, _call_decoder("video:create_video_thumbnail", source, target))


def _call_decoder(
    function_name: str, source: IO[bytes], target: IO[bytes] | None = None, **options: object
) -> Any:
    try:
        return call_isolated(f"alaorden.media.{function_name}", source, target, **options)
    except ResourceLimitError as error:
        raise UnreadableMediaError(str(error)) from error
