"""Opens untrusted audio and video with FFmpeg."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import IO

import av
from av.container import InputContainer

from alaorden.media.errors import UnreadableMediaError

# Playlist demuxers (hls, concat, dash) are absent: they open files and URLs that the content names.
ALLOWED_DEMUXERS = "aac,amr,flac,matroska,mov,mp3,ogg,wav"
MAX_FRAME_PIXEL_COUNT = 7680 * 4320


@contextmanager
def open_container(source: IO[bytes]) -> Iterator[InputContainer]:
    """Open `source` from its start. FFmpeg errors in the block become UnreadableMediaError."""
    source.seek(0)
    try:
        with av.open(
            source,
            mode="r",
            container_options={"format_whitelist": ALLOWED_DEMUXERS, "protocol_whitelist": "none"},
            options={"max_pixels": str(MAX_FRAME_PIXEL_COUNT)},
        ) as container:
            yield container
    except av.FFmpegError as error:
        raise UnreadableMediaError(f"FFmpeg cannot decode source: {error.strerror}") from error
