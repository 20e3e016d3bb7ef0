"""WebP thumbnails of images."""

from typing import IO

from PIL import AvifImagePlugin, ExifTags, Image, ImageOps

from alaorden.media.errors import UnreadableMediaError
from alaorden.media.types import ImageSize

MAX_PIXEL_COUNT = 64_000_000
THUMBNAIL_SIZE = (640, 640)
ALLOWED_IMAGE_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "AVIF", "BMP")
EXIF_ORIENTATIONS_WITH_SWAPPED_AXES = {5, 6, 7, 8}

# The default is a thread per core, and their stacks count towards the child's heap limit.
AvifImagePlugin.DEFAULT_MAX_THREADS = 1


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
    save_webp(thumbnail, target)
    if orientation in EXIF_ORIENTATIONS_WITH_SWAPPED_AXES:
        return ImageSize(width=height, height=width)
    return ImageSize(width=width, height=height)


def save_webp(image: Image.Image, target: IO[bytes]) -> None:
    image.save(target, format="WEBP", quality=75)
    target.seek(0)
