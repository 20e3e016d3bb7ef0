"""WebP thumbnails of images and videos."""

from dataclasses import dataclass
from typing import IO

import av
from PIL import ExifTags, Image, ImageOps

from alaorden.media.containers import MAX_PIXEL_COUNT, open_container
from alaorden.media.errors import UnreadableMediaError

THUMBNAIL_SIZE = (640, 640)
ALLOWED_IMAGE_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "AVIF", "BMP")
EXIF_ORIENTATIONS_WITH_SWAPPED_AXES = {5, 6, 7, 8}


@dataclass(frozen=True)
class ImageSize:
    width: int
    height: int


@dataclass(frozen=True)
class VideoInfo:
    width: int
    height: int
    duration_sec: int


def create_thumbnail(source: IO[bytes], target: IO[bytes]) -> ImageSize:
    """Write a thumbnail, rewind `target`, and return the displayed size of the full image."""
    source.seek(0)
    try:
        with Image.open(source, formats=ALLOWED_IMAGE_FORMATS) as image:
            width, height = image.size
            if width * height > MAX_PIXEL_COUNT:
                raise UnreadableMediaError(
                    f"source has {width}x{height} pixels, the limit is {MAX_PIXEL_COUNT}"
                )
            orientation = image.getexif().get(ExifTags.Base.Orientation)
            # Shrinking first lets the JPEG decoder skip most of a large photo.
            image.thumbnail(THUMBNAIL_SIZE)
            thumbnail = ImageOps.exif_transpose(image)
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise UnreadableMediaError(f"Pillow cannot decode source: {error}") from error
    _save_webp(thumbnail, target)
    if orientation in EXIF_ORIENTATIONS_WITH_SWAPPED_AXES:
        return ImageSize(width=height, height=width)
    return ImageSize(width=width, height=height)


def create_video_thumbnail(source: IO[bytes], target: IO[bytes]) -> VideoInfo:
    """Write a thumbnail of the first frame, rewind `target`, and return the displayed size."""
    with open_container(source) as container:
        if not container.streams.video:
            raise UnreadableMediaError("source has no video stream")
        container.streams.video[0].cctx.options = {"max_pixels": str(MAX_PIXEL_COUNT)}
        frame = next(container.decode(video=0), None)
        if frame is None:
            raise UnreadableMediaError("source has no video frames")
        image = frame.to_image()
        duration_sec = max(1, round((container.duration or 0) / av.time_base))
    image = image.rotate(frame.rotation, expand=True)
    info = VideoInfo(width=image.width, height=image.height, duration_sec=duration_sec)
    image.thumbnail(THUMBNAIL_SIZE)
    _save_webp(image, target)
    return info


def _save_webp(image: Image.Image, target: IO[bytes]) -> None:
    image.save(target, format="WEBP", quality=75)
    target.seek(0)
