"""Enumerations shared by the adapters, the database models and the API."""

from enum import StrEnum, auto


class ChannelKind(StrEnum):
    WHATSAPP = auto()
    INSTAGRAM = auto()
    FACEBOOK = auto()
    TELEGRAM = auto()
    EMAIL = auto()
    PHONE = auto()


class ChannelStatus(StrEnum):
    DISCONNECTED = auto()
    CONNECTING = auto()
    CONNECTED = auto()
    ERROR = auto()


class ChannelErrorCode(StrEnum):
    TOKEN_INVALID = auto()
    ACCOUNT_RESTRICTED = auto()
    PAYMENT_REQUIRED = auto()
    ACCESS_REVOKED = auto()
    ACCOUNT_IN_USE = auto()
    AUTHORIZATION_DENIED = auto()
    AUTHORIZATION_EXPIRED = auto()
    AUTHORIZATION_FAILED = auto()


class MessageKind(StrEnum):
    TEXT = auto()
    MEDIA = auto()
    LOCATION = auto()
    CONTACT_CARD = auto()
    BUTTON_REPLY = auto()
    ORDER = auto()
    TEMPLATE = auto()
    UNSUPPORTED = auto()
    NOTE = auto()
    NOTICE = auto()


class MediaKind(StrEnum):
    IMAGE = auto()
    VIDEO = auto()
    AUDIO = auto()
    VOICE = auto()
    STICKER = auto()
    DOCUMENT = auto()


class SendState(StrEnum):
    QUEUED = auto()
    SENT = auto()
    DELIVERED = auto()
    FAILED = auto()


class FailureReason(StrEnum):
    WINDOW_CLOSED = auto()
    CHANNEL_DISCONNECTED = auto()
    RECIPIENT_UNAVAILABLE = auto()
    RECIPIENT_OPTED_OUT = auto()
    MARKETING_LIMIT = auto()
    TEMPLATE_REJECTED = auto()
    MEDIA_REJECTED = auto()
    TEXT_TOO_LONG = auto()
    BOUNCED = auto()
    PROVIDER_REJECTED = auto()
    PROVIDER_UNAVAILABLE = auto()
    OUTCOME_UNKNOWN = auto()
    OBSOLETE = auto()
