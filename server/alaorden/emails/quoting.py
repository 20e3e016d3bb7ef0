"""The Spanish text with which a reply or a forward includes an earlier email."""

from zoneinfo import ZoneInfo

from alaorden.conversations.models import Message

MAX_QUOTE_LENGTH = 20_000


def join_full_text(message: Message) -> str:
    return f"{message.body}\n\n{message.details['email'].get('quoted_text', '')}".strip()


def quote_for_reply(parent: Message, timezone: str) -> str:
    lines = join_full_text(parent)[:MAX_QUOTE_LENGTH].splitlines()
    attribution = f"El {_format_date(parent, timezone)}, {_format_sender(parent)} escribió:"
    return "\n".join([attribution, *(f"> {line}".rstrip() for line in lines)])


def build_forward_header(original: Message, timezone: str) -> str:
    return "\n".join(
        [
            "----- Mensaje reenviado -----",
            f"De: {_format_sender(original)}",
            f"Fecha: {_format_date(original, timezone)}",
            f"Asunto: {original.details['email']['subject']}",
            f"Para: {', '.join(original.to_list)}",
        ]
    )


def _format_sender(message: Message) -> str:
    details = message.details["email"]
    return f"{details['from_name'] or ''} <{details['from_address']}>".strip()


def _format_date(message: Message, timezone: str) -> str:
    return message.created_at.astimezone(ZoneInfo(timezone)).strftime("%d/%m/%Y a las %H:%M")
