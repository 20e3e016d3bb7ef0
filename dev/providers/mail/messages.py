"""Builds the emails that customers, Gmail and remote mail servers send."""

import mimetypes
from collections.abc import Mapping
from datetime import UTC, datetime
from email import policy
from email.message import EmailMessage
from email.utils import make_msgid

CONFIRMATION_CODE = "482913756"
CONFIRMATION_URL = "https://mail-settings.google.com/mail/vf-%5BANGjdJ8fake%5D-development"


def build_email(
    *,
    sender: str,
    to: str,
    subject: str,
    body: str,
    cc: str = "",
    html: str = "",
    parent: EmailMessage | None = None,
    files: Mapping[str, bytes] | None = None,
    inline_images: Mapping[str, bytes] | None = None,
) -> EmailMessage:
    """Return an email. `files` is keyed by file name and `inline_images` (PNG) by Content-ID."""
    email = EmailMessage(policy.SMTP.clone(max_line_length=200))
    email["From"] = sender
    email["To"] = to
    if cc:
        email["Cc"] = cc
    email["Subject"] = subject
    email["Date"] = datetime.now(UTC)
    email["Message-ID"] = make_msgid(domain="correo.example")
    if parent is not None:
        email["In-Reply-To"] = parent["Message-ID"]
        email["References"] = f"{parent['References'] or ''} {parent['Message-ID']}".strip()
    email.set_content(body)
    if html:
        email.add_alternative(html, subtype="html")
        *_, html_part = email.iter_parts()
        for content_id, content in (inline_images or {}).items():
            html_part.add_related(content, maintype="image", subtype="png", cid=f"<{content_id}>")
    for file_name, content in (files or {}).items():
        mime_type = mimetypes.guess_type(file_name)[0] or "application/octet-stream"
        maintype, subtype = mime_type.split("/")
        email.add_attachment(content, maintype=maintype, subtype=subtype, filename=file_name)
    return email


def build_forwarding_confirmation(address: str, forwarding_address: str) -> EmailMessage:
    return build_email(
        sender="El equipo de Gmail <forwarding-noreply@google.com>",
        to=forwarding_address,
        subject=f"(#{CONFIRMATION_CODE}) Confirmación de reenvío de Gmail: {address}",
        body=(
            f"{address} ha solicitado reenviar automáticamente el correo a {forwarding_address}.\n"
            f"Código de confirmación: {CONFIRMATION_CODE}\n\n"
            f"Para permitirlo, haz clic en este enlace:\n\n{CONFIRMATION_URL}\n"
        ),
    )


def build_bounce(original: EmailMessage, recipient: str, action: str = "failed") -> bytes:
    """Return a delivery status notification (RFC 3464) for `recipient` of `original`."""
    lines = [
        "Return-Path: <>",
        "From: Mail Delivery Subsystem <mailer-daemon@correo.example>",
        f"To: {original['From'].addresses[0].addr_spec}",
        "Subject: Delivery Status Notification",
        f"Message-ID: {make_msgid(domain='correo.example')}",
        'Content-Type: multipart/report; report-type=delivery-status; boundary="report"',
        "",
        "--report",
        "",
        f"Your message was not delivered to {recipient}.",
        "--report",
        "Content-Type: message/delivery-status",
        "",
        "Reporting-MTA: dns; correo.example",
        "",
        f"Final-Recipient: rfc822; {recipient}",
        f"Action: {action}",
        f"Status: {'5.1.1' if action == 'failed' else '4.4.1'}",
        "",
        "--report",
        "Content-Type: text/rfc822-headers",
        "",
        f"Message-ID: {original['Message-ID']}",
        "",
        "--report--",
    ]
    return "\r\n".join(lines).encode()
