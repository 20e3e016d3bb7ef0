import io
from tempfile import TemporaryFile

import av
import pytest
from PIL import ExifTags, Image

from alaorden.media import isolated
from alaorden.media.errors import UnreadableMediaError
from alaorden.media.images import create_thumbnail
from alaorden.media.types import ImageSize, VideoInfo
from alaorden.media.video import create_video_thumbnail


def encode_image(image, image_format, **options):
    content = io.BytesIO()
    image.save(content, format=image_format, **options)
    return content


def create_video(frame_count, rotation=0):
    content = io.BytesIO()
    with av.open(content, mode="w", format="mp4") as container:
        stream = container.add_stream("mpeg4", rate=5, width=1280, height=720)
        stream.set_display_rotation(rotation)
        for _ in range(frame_count):
            container.mux(stream.encode(av.VideoFrame.from_image(Image.new("RGB", (1280, 720)))))
        container.mux(stream.encode(None))
    return content


def test_thumbnail_is_a_webp_with_a_longest_side_of_640():
    target = io.BytesIO()

    size = create_thumbnail(encode_image(Image.new("RGB", (2000, 1000)), "JPEG"), target)

    thumbnail = Image.open(target)
    assert size == ImageSize(width=2000, height=1000)
    assert (thumbnail.format, thumbnail.size) == ("WEBP", (640, 320))


def test_exif_orientation_is_applied():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    target = io.BytesIO()

    size = create_thumbnail(encode_image(Image.new("RGB", (200, 100)), "JPEG", exif=exif), target)

    assert size == ImageSize(width=100, height=200)
    assert Image.open(target).size == (100, 200)


def test_transparency_is_kept():
    target = io.BytesIO()

    create_thumbnail(encode_image(Image.new("RGBA", (10, 10), (0, 0, 0, 0)), "PNG"), target)

    assert Image.open(target).getpixel((0, 0))[3] == 0


@pytest.mark.parametrize(
    ("mode", "image_format"), [("CMYK", "JPEG"), ("P", "GIF"), ("1", "PNG"), ("I;16", "PNG")]
)
def test_other_colour_modes_are_converted(mode, image_format):
    target = io.BytesIO()

    create_thumbnail(encode_image(Image.new(mode, (3000, 3000)), image_format), target)

    assert Image.open(target).size == (640, 640)


def test_image_over_the_pixel_limit_is_unreadable():
    source = encode_image(Image.new("1", (9000, 9000)), "PNG")

    with pytest.raises(UnreadableMediaError, match="9000x9000"):
        create_thumbnail(source, io.BytesIO())


@pytest.mark.parametrize(
    ("size", "image_format", "options"),
    [
        ((4032, 3024), "WEBP", {"method": 0}),
        ((8160, 6144), "JPEG", {"progressive": True, "subsampling": "4:4:4"}),
    ],
)
def test_phone_photo_fits_the_memory_limit_of_the_child(size, image_format, options):
    source = encode_image(Image.new("RGB", size), image_format, **options)

    with TemporaryFile() as target:
        assert isolated.create_thumbnail(source, target) == ImageSize(*size)


def test_truncated_image_is_unreadable():
    content = encode_image(Image.effect_noise((200, 200), 50), "PNG").getvalue()

    with pytest.raises(UnreadableMediaError):
        create_thumbnail(io.BytesIO(content[:500]), io.BytesIO())


def test_video_thumbnail_reports_size_and_duration():
    target = io.BytesIO()

    info = create_video_thumbnail(create_video(frame_count=10), target)

    assert info == VideoInfo(width=1280, height=720, duration_sec=2)
    assert Image.open(target).size == (640, 360)


def test_video_rotation_is_applied():
    info = create_video_thumbnail(create_video(frame_count=1, rotation=90), io.BytesIO())

    assert (info.width, info.height) == (720, 1280)


def test_text_is_not_a_video():
    with pytest.raises(UnreadableMediaError):
        create_video_thumbnail(io.BytesIO(b"not a video" * 100), io.BytesIO())
