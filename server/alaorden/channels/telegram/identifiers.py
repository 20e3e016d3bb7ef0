"""External IDs on Telegram, where a message ID is unique only within one bot's chat.

A customer is `<chat_id>`, or `<chat_id>@<business_connection_id>` in a chat of the owner's own
account, which is separate from the bot's chat of the same ID. A message is
`<bot_id>:<customer>:<message_id>`, because a workspace keeps its history when it changes bots.
"""


def build_customer_id(chat_id: int, business_connection_id: str | None) -> str:
    return f"{chat_id}@{business_connection_id}" if business_connection_id else str(chat_id)


def build_message_id(bot_id: str, customer_id: str, message_id: int) -> str:
    return f"{bot_id}:{customer_id}:{message_id}"


def parse_customer_id(customer_id: str) -> tuple[str, str | None]:
    """Return the chat ID and the business connection ID."""
    chat_id, _, business_connection_id = customer_id.partition("@")
    return chat_id, business_connection_id or None


def parse_message_id(bot_id: str, external_id: str) -> int | None:
    """Return Telegram's message ID, or None if the message is not one of this bot's."""
    message_id = external_id.rpartition(":")[2]
    return (
        int(message_id) if external_id.startswith(f"{bot_id}:") and message_id.isdecimal() else None
    )
