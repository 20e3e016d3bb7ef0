"""The decoders of this package, each run in a child process. Features use only these."""

from typing import IO, Any, cast

from alaorden.isolation import ChildRunner, ResourceLimitError
from alaorden.media.errors import UnreadableMediaError
from alaorden.media.types import AudioInfo, ImageSize, VideoInfo

# Replies wait for audio conversions, so there are more children than threads in the media queue.
AUDIO_RUNNER = ChildRunner(max_child_count=6, max_heap_mb=150)
# A progressive JPEG of 50 megapixels needs up to 320 MB.
THUMBNAIL_RUNNER = ChildRunner(max_child_count=2, max_heap_mb=512)


def analyze_audio(source: IO[bytes]) -> AudioInfo:
    return cast(AudioInfo, _call_decoder(AUDIO_RUNNER, "audio:analyze_audio", source))


def convert_audio(source: IO[bytes], target: IO[bytes], mime_type: str) -> None:
    _call_decoder(AUDIO_RUNNER, "audio:convert_audio", source, target, mime_type=mime_type)


def create_thumbnail(source: IO[bytes], target: IO[bytes]) -> ImageSize:
    return cast(
        ImageSize, _call_decoder(THUMBNAIL_RUNNER, "images:create_thumbnail", source, target)
    )


def create_video_thumbnail(source: IO[bytes], target: IO[bytes]) -> VideoInfo:
    return cast(
        VideoInfo, _call_decoder(THUMBNAIL_RUNNER, "video:create_video_thumbnail", source, target)
    )


def _call_decoder(
    runner: ChildRunner,
    function_name: str,
    source: IO[bytes],
    target: IO[bytes] | None = None,
    **options: object,
) -> Any:
    try:
        return runner.call_function(f"alaorden.media.{function_name}", source, target, **options)
    except ResourceLimitError as error:
        raise UnreadableMediaError(str(error)) from error
