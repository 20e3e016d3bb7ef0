import base64
import os
from io import BytesIO

from PIL import Image

from alaorden.emails import content
from tests.support.emails import receive_customer_email, receive_raw_email
from tests.support.jobs import run_jobs

REMOTE_IMAGE = '<img src="https://example.com/pixel.png">'


def get_content(api, message, **query):
    return api.get(f"/emails/{message.id}/content", query=query).json


def test_inline_image_without_a_disposition_is_embedded(api, channel):
    message = receive_raw_email(
        channel,
        b'From: a@example.com\r\nContent-Type: multipart/related; boundary="x"\r\n\r\n'
        b'--x\r\nContent-Type: text/html\r\n\r\n<img src="cid:foto1">\r\n'
        b"--x\r\nContent-Type: image/png\r\nContent-ID: <foto1>\r\n\r\npng\r\n--x--\r\n",
    )

    expected_source = f"data:image/png;base64,{base64.b64encode(b'png').decode()}"
    assert get_content(api, message)["html"] == f'<img src="{expected_source}">'


def test_large_inline_image_is_embedded_as_its_thumbnail(api, channel):
    photo = BytesIO()
    Image.frombytes("RGB", (400, 400), os.urandom(400 * 400 * 3)).save(photo, "PNG")
    message = receive_customer_email(
        channel, html='<img src="cid:foto">', inline_images={"foto": photo.getvalue()}
    )
    run_jobs()

    assert "data:image/webp" in get_content(api, message)["html"]


def test_repeated_inline_image_stops_at_the_size_limit(api, channel, monkeypatch):
    monkeypatch.setattr(content, "MAX_EMBEDDED_BYTES", 250)
    message = receive_customer_email(
        channel, html='<img src="cid:foto">' * 10, inline_images={"foto": bytes(100)}
    )

    assert get_content(api, message)["html"].count("data:image") == 2


def test_reference_to_a_missing_part_is_removed(api, channel):
    message = receive_customer_email(channel, html='<img src="cid:foto">')

    assert get_content(api, message)["html"] == "<img>"


def test_remote_image_is_blocked_by_default(api, channel):
    result = get_content(api, receive_customer_email(channel, html=REMOTE_IMAGE))

    assert (result["html"], result["hasRemoteImages"]) == ("<img>", True)


def test_remote_image_loads_on_request(api, channel):
    message = receive_customer_email(channel, html=REMOTE_IMAGE)

    assert get_content(api, message, remoteImages=True)["html"] == REMOTE_IMAGE


def test_text_email_has_only_its_quoted_history(api, channel):
    result = get_content(api, receive_customer_email(channel, body="Listo\n\n> Hola"))

    assert (result["html"], result["quotedText"]) == (None, "> Hola")


def test_chat_message_has_no_email_content(api, conversation):
    assert api.get(f"/emails/{conversation.last_message_id}/content").status_code == 404
