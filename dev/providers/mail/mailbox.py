"""The emails that the fake provider has seen, kept in memory."""

from dataclasses import dataclass, field
from email import message_from_bytes, policy
from email.message import EmailMessage
from functools import cached_property
from uuid import uuid4


@dataclass(frozen=True)
class StoredEmail:
    recipients: tuple[str, ...]
    raw: bytes
    id: str = field(default_factory=lambda: uuid4().hex)

    @cached_property
    def message(self) -> EmailMessage:
        return message_from_bytes(self.raw, policy=policy.default)

    @property
    def subject(self) -> str:
        return str(self.message["Subject"] or "")

    @property
    def body(self) -> str:
        part = self.message.get_body(("plain",))
        return "" if part is None else str(part.get_content()).replace("\r\n", "\n").strip()

    @property
    def file_names(self) -> list[str | None]:
        return [part.get_filename() for part in self.message.iter_attachments()]


class Mailbox:
    def __init__(self) -> None:
        self._emails: list[StoredEmail] = []

    def add_email(self, email: StoredEmail) -> None:
        self._emails.append(email)

    def list_emails(self, address: str | None = None) -> list[StoredEmail]:
        """Return the emails delivered to `address`, or all of them, oldest first."""
        return [email for email in self._emails if address is None or address in email.recipients]

    def find_email(self, email_id: str) -> StoredEmail | None:
        return next((email for email in self._emails if email.id == email_id), None)
