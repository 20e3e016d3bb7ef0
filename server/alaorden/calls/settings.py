"""A workspace's phone number, voice, greeting and transfer number."""

from typing import Any
from uuid import UUID

import phonenumbers
from sqlalchemy import select, update

from alaorden.accounts.models import Member
from alaorden.api.errors import FieldError
from alaorden.attachments.access import get_visible_attachment
from alaorden.attachments.cleanup_jobs import delete_attachments
from alaorden.attachments.intake import claim_attachment
from alaorden.attachments.models import Attachment
from alaorden.calls.models import CallSettings
from alaorden.calls.speech.synthesis import ESPEAK_VOICES, list_voices
from alaorden.channels.connection import (
    connect_channel,
    disconnect_channel,
    find_channel_by_account,
    get_channel,
)
from alaorden.channels.models import Channel
from alaorden.channels.types import ChannelKind, MediaKind
from alaorden.config import Config, get_config
from alaorden.contacts.phones import InvalidPhoneError, normalize_phone
from alaorden.database import db, find_or_create, insert_row, lock_row

MAX_GREETING_SECONDS = 30
# The operator pays for transfers, so they reach only ordinary Colombian lines.
TRANSFER_NUMBER_TYPES = (
    phonenumbers.PhoneNumberType.MOBILE,
    phonenumbers.PhoneNumberType.FIXED_LINE,
)


def find_unavailability_reason(config: Config) -> str | None:
    if config.voice_dialplan_token is None:
        return "VOICE_DIALPLAN_TOKEN is not set"
    if not list_voices(config):
        return "espeak-ng is not installed, and TTS_BASE_URL and TTS_VOICES are not set"
    return None


def get_call_settings(workspace_id: UUID) -> CallSettings:
    return find_or_create(
        f"call-settings:{workspace_id}",
        lambda: db.session.scalar(select(CallSettings).filter_by(workspace_id=workspace_id)),
        lambda: insert_row(CallSettings(workspace_id=workspace_id)),
    )


def choose_voice(settings: CallSettings) -> str:
    """Return the saved voice or, if the operator has removed it, the default one."""
    voices = list_voices(get_config())
    return settings.voice if settings.voice in voices else next(iter(voices), "")


def require_known_voice(voice: str) -> None:
    if voice not in list_voices(get_config()):
        raise FieldError("voice", "not_found", "voice is not one of the server's voices")


def describe_settings(workspace_id: UUID) -> dict[str, Any]:
    config, settings = get_config(), get_call_settings(workspace_id)
    return {
        "is_available": find_unavailability_reason(config) is None,
        "understands_speech": config.vosk_url is not None,
        "voices": [
            {"id": voice, "is_built_in": voice in ESPEAK_VOICES} for voice in list_voices(config)
        ],
        "voice": choose_voice(settings),
        "phone_number": get_channel(workspace_id, ChannelKind.PHONE).external_account_id,
        "transfer_number": settings.transfer_number,
        "greeting": settings.greeting,
        "greeting_attachment": settings.greeting_attachment,
    }


def update_settings(member: Member, changes: dict[str, Any]) -> None:
    channel = lock_row(get_channel(member.workspace_id, ChannelKind.PHONE))
    settings = get_call_settings(member.workspace_id)
    if "voice" in changes:
        require_known_voice(changes["voice"])
        settings.voice = changes["voice"]
    if "greeting" in changes:
        settings.greeting = changes["greeting"]
    if "greeting_attachment_id" in changes:
        _replace_recording(member, settings, changes["greeting_attachment_id"])
    if "transfer_number" in changes:
        settings.transfer_number = _parse_transfer_number(changes["transfer_number"])
    if "phone_number" in changes:
        if number := _parse_number("phoneNumber", changes["phone_number"]):
            _require_assigned_number(settings, number)
            _connect_number(channel, number)
        else:
            disconnect_channel(channel)
    if settings.transfer_number and settings.transfer_number == channel.external_account_id:
        raise FieldError(
            "transferNumber", "same_as_business", "A transfer to phoneNumber would loop"
        )


def assign_number(workspace_id: UUID, number: str) -> None:
    """Give the E.164 `number` to the workspace, taking it from any other that has it."""
    db.session.execute(
        update(CallSettings).filter_by(assigned_number=number).values(assigned_number=None)
    )
    if previous_channel := find_channel_by_account(ChannelKind.PHONE, number):
        disconnect_channel(lock_row(previous_channel))
    _connect_number(lock_row(get_channel(workspace_id, ChannelKind.PHONE)), number)
    settings = get_call_settings(workspace_id)
    settings.assigned_number = number
    if settings.transfer_number == number:
        settings.transfer_number = None


def _require_assigned_number(settings: CallSettings, number: str) -> None:
    """Typing a number does not prove that it is the business's, so the operator assigns it."""
    if number != settings.assigned_number and not get_config().voice_allow_unassigned_numbers:
        raise FieldError(
            "phoneNumber", "number_not_assigned", f"{number} is not assigned to this workspace"
        )


def _connect_number(channel: Channel, number: str) -> None:
    connect_channel(channel, external_account_id=number, display_name=number, credentials={})


def _parse_number(field_name: str, text: str | None) -> str | None:
    try:
        return normalize_phone(text) if text else None
    except InvalidPhoneError as error:
        raise FieldError(field_name, "invalid_phone", str(error)) from error


def _parse_transfer_number(text: str | None) -> str | None:
    number = _parse_number("transferNumber", text)
    if number is None:
        return None
    number_type = phonenumbers.number_type(phonenumbers.parse(number))
    if not number.startswith("+57") or number_type not in TRANSFER_NUMBER_TYPES:
        raise FieldError(
            "transferNumber",
            "not_colombian",
            "transferNumber must be a Colombian mobile or landline",
        )
    return number


def _replace_recording(member: Member, settings: CallSettings, attachment_id: UUID | None) -> None:
    previous_id = settings.greeting_attachment_id
    if attachment_id == previous_id:
        return
    recording = None
    if attachment_id is not None:
        upload = get_visible_attachment(member, attachment_id)
        if upload.kind is not MediaKind.VOICE or upload.duration_sec is None:
            raise FieldError("greetingAttachmentId", "invalid", "The greeting must be a voice note")
        if upload.duration_sec > MAX_GREETING_SECONDS:
            raise FieldError(
                "greetingAttachmentId",
                "greeting_too_long",
                f"The limit is {MAX_GREETING_SECONDS} s",
            )
        recording = claim_attachment(upload)
    settings.greeting_attachment = recording
    db.session.flush()
    if previous_id is not None:
        delete_attachments(Attachment.id == previous_id)
