"""Parsers for the content of Facebook and Instagram messages."""

from urllib.parse import unquote

from alaorden.channels.content import MessageContent
from alaorden.channels.meta import messenger_wire as wire
from alaorden.channels.types import MediaKind, MessageKind
from alaorden.channels.updates import InboundMedia, Location, MessageDetails, Referral

MEDIA_KINDS = {
    "image": MediaKind.IMAGE,
    "video": MediaKind.VIDEO,
    "audio": MediaKind.VOICE,
    "file": MediaKind.DOCUMENT,
    "sticker": MediaKind.STICKER,
}
# Shared content is linked and not copied: Meta forbids storing the media of a story.
REFERRAL_SOURCES = {
    "story_mention": "story",
    "ig_story": "story",
    "share": "post",
    "fallback": "post",
    "ig_post": "post",
    "ig_reel": "post",
    "reel": "post",
}


def convert_content(message: wire.Message) -> MessageContent:
    text = message.text or ""
    attachments = message.attachments or []
    media = tuple(filter(None, map(convert_media, attachments)))
    details = convert_entry_point(message.referral)
    for attachment in attachments:
        details |= convert_link(attachment)
    if message.reply_to and (story := message.reply_to.story):
        details["referral"] = Referral(source="story", headline=None, body=None, url=story.url)

    if media:
        kind = MessageKind.MEDIA
    elif "location" in details:
        kind = MessageKind.LOCATION
    elif text and message.quick_reply:
        kind = MessageKind.BUTTON_REPLY
    elif text or "referral" in details:
        kind = MessageKind.TEXT
    else:
        kind = MessageKind.UNSUPPORTED
    return MessageContent(kind, text, media, details)


def convert_media(attachment: wire.Attachment) -> InboundMedia | None:
    payload = attachment.payload
    if attachment.type not in MEDIA_KINDS or payload is None or not payload.url:
        return None
    kind = MediaKind.STICKER if payload.sticker_id else MEDIA_KINDS[attachment.type]
    file_name = unquote(payload.url.partition("?")[0].rpartition("/")[2])
    return InboundMedia(
        kind=kind,
        reference=payload.url,
        file_name=file_name if kind is MediaKind.DOCUMENT and "." in file_name else None,
    )


def convert_link(attachment: wire.Attachment) -> MessageDetails:
    payload = attachment.payload or wire.AttachmentPayload()
    if point := payload.coordinates:
        location = Location(latitude=point.lat, longitude=point.long, name=None, address=None)
        return {"location": location}
    if attachment.type in REFERRAL_SOURCES:
        source = REFERRAL_SOURCES[attachment.type]
        referral = Referral(source=source, headline=payload.title, body=None, url=payload.url)
        return {"referral": referral}
    return {}


def convert_entry_point(entry_point: wire.EntryPoint | None) -> MessageDetails:
    if entry_point is None:
        return {}
    ad = entry_point.ads_context_data
    source = "ad" if ad or entry_point.source == "ADS" else "link"
    headline = ad.ad_title if ad else None
    return {"referral": Referral(source=source, headline=headline, body=None, url=None)}
