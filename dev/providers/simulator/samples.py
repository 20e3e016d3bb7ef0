"""Generated sample files, for a simulated message that comes without an upload."""

import array
import io
import math

import av
from PIL import Image, ImageDraw

SAMPLE_RATE = 48_000
VOICE_NOTE_SECONDS = 8


def create_sample(message_type: str) -> tuple[str, str, bytes]:
    """Return the name, MIME type and content of a file for `message_type`."""
    match message_type:
        case "image":
            return "torta.jpg", "image/jpeg", encode_image(draw_cake(), "JPEG")
        case "sticker":
            return "torta.webp", "image/webp", encode_image(draw_cake().resize((512, 384)), "WEBP")
        case "voice":
            return "nota.ogg", "audio/ogg; codecs=opus", create_voice_note()
        case "video":
            return "torta.mp4", "video/mp4", create_video()
        case _:
            return "Cotización.pdf", "application/pdf", encode_image(draw_cake(), "PDF")


def draw_cake() -> Image.Image:
    image = Image.new("RGB", (800, 600), "#f6e3cf")
    drawing = ImageDraw.Draw(image)
    drawing.ellipse((130, 440, 670, 530), fill="#ffffff")
    drawing.rounded_rectangle((190, 270, 610, 490), radius=28, fill="#6b3f2a")
    drawing.rectangle((190, 380, 610, 404), fill="#f3d3a4")
    drawing.rounded_rectangle((180, 250, 620, 320), radius=34, fill="#fff6ea")
    for left in range(230, 560, 76):
        drawing.ellipse((left, 216, left + 44, 262), fill="#c62839")
    return image


def encode_image(image: Image.Image, image_format: str) -> bytes:
    buffer = io.BytesIO()
    image.save(buffer, image_format)
    return buffer.getvalue()


def create_voice_note() -> bytes:
    """Return a tone whose loudness varies like speech, as mono Ogg/Opus."""
    times = (index / SAMPLE_RATE for index in range(SAMPLE_RATE * VOICE_NOTE_SECONDS))
    levels = (math.sin(1400 * t) * math.sin(7 * t) * math.sin(1.3 * t + 1) for t in times)
    samples = array.array("h", (int(12_000 * level) for level in levels))
    frame = av.AudioFrame(format="s16", layout="mono", samples=len(samples))
    frame.planes[0].update(samples.tobytes())
    frame.sample_rate = SAMPLE_RATE
    frame.pts = 0
    buffer = io.BytesIO()
    with av.open(buffer, "w", format="ogg") as container:
        stream = container.add_stream("libopus", rate=SAMPLE_RATE, layout="mono")
        container.mux([*stream.encode(frame), *stream.encode(None)])
    return buffer.getvalue()


def create_video() -> bytes:
    cake = draw_cake().resize((320, 240))
    buffer = io.BytesIO()
    with av.open(buffer, "w", format="mp4") as container:
        stream = container.add_stream("h264", rate=12, width=cake.width, height=cake.height)
        for index in range(24):
            image = cake.rotate(6 * math.sin(index / 2), fillcolor="#f6e3cf")
            frame = av.VideoFrame.from_bytes(
                image.convert("RGBA").tobytes(), *cake.size, format="rgba"
            )
            container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return buffer.getvalue()
