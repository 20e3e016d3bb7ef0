"""WebP thumbnails of videos."""

from typing import IO

import av

from alaorden.media.containers import MAX_FRAME_PIXEL_COUNT, open_container
from alaorden.media.errors import UnreadableMediaError
from alaorden.media.images import THUMBNAIL_SIZE, save_webp
from alaorden.media.types import VideoInfo


def create_video_thumbnail(source: IO[bytes], target: IO[bytes]) -> VideoInfo:
    """Write a thumbnail of the first frame, rewind `target`, and return the displayed size."""
    with open_container(source) as container:
        if not container.streams.video:
            raise UnreadableMediaError("source has no video stream")
        decoder = container.streams.video[0].cctx
        decoder.options = {"max_pixels": str(MAX_FRAME_PIXEL_COUNT)}
        # By default FFmpeg starts a thread per core, and their stacks count as heap memory.
        decoder.thread_count = 1
        frame = next(container.decode(video=0), None)
        if frame is None:
            raise UnreadableMediaError("source has no video frames")
        duration_sec = max(1, round((container.duration or 0) / av.time_base))
    scale = min(1, max(THUMBNAIL_SIZE) / max(frame.width, frame.height))
    thumbnail = frame.to_image(
        width=max(1, round(frame.width * scale)),
        height=max(1, round(frame.height * scale)),
        interpolation="AREA",
        threads=1,
    )
    save_webp(thumbnail.rotate(frame.rotation, expand=True), target)
    if frame.rotation % 180 == 90:
        return VideoInfo(width=frame.height, height=frame.width, duration_sec=duration_sec)
    return VideoInfo(width=frame.width, height=frame.height, duration_sec=duration_sec)
