"""The fake provider's JSON API and the page that uses it."""

import base64
from email.utils import getaddresses

import httpx
from flask import Blueprint, abort, current_app, render_template, request
from flask.typing import ResponseReturnValue

from dev.providers.credentials import INBOUND_EMAIL_DOMAIN, INBOUND_EMAIL_TOKEN
from dev.providers.mail.accounts import (
    DEMO_ADDRESS,
    DEMO_FORWARDING_TOKEN,
    SMTP_PASSWORD,
)
from dev.providers.mail.mailbox import Mailbox, StoredEmail
from dev.providers.mail.messages import build_bounce, build_email, build_forwarding_confirmation
from dev.providers.mail.smtp_server import FakeSmtpServer

blueprint = Blueprint("mail", __name__, url_prefix="/mail", template_folder="templates")

_mailbox = Mailbox()
_forwarding_rules = {DEMO_ADDRESS: f"{DEMO_FORWARDING_TOKEN}@{INBOUND_EMAIL_DOMAIN}"}


def start_smtp_server(port: int) -> FakeSmtpServer:
    """Start the SMTP server whose mailbox this blueprint shows."""
    server = FakeSmtpServer(port, _mailbox)
    server.start()
    return server


@blueprint.get("/")
def show_page() -> str:
    return render_template("mail.html", demo_address=DEMO_ADDRESS, smtp_password=SMTP_PASSWORD)


@blueprint.get("/emails")
def list_emails() -> ResponseReturnValue:
    """List every email, oldest first, or only those delivered to the `address` parameter."""
    emails = _mailbox.list_emails(request.args.get("address"))
    return {"items": [_serialize_email(email) for email in emails]}


@blueprint.post("/emails")
def send_email() -> ResponseReturnValue:
    """Write as a customer: {from, to, subject, body, cc?, html?, parentId?, files?, inlineImages?}.

    `files` maps file names, and `inlineImages` Content-IDs, to base64 content. The email follows
    its recipients' forwarding rules.
    """
    data = request.get_json()
    message = build_email(
        sender=data["from"],
        to=data["to"],
        cc=data.get("cc", ""),
        subject=data["subject"],
        body=data["body"],
        html=data.get("html", ""),
        parent=_get_email(data["parentId"]).message if data.get("parentId") else None,
        files=_decode_files(data.get("files", {})),
        inline_images=_decode_files(data.get("inlineImages", {})),
    )
    fields = [data["to"], data.get("cc", "")]
    recipients = tuple(address for _, address in getaddresses(fields) if address)
    email = StoredEmail(recipients, message.as_bytes())
    _forward_email(email)
    _mailbox.add_email(email)
    return _serialize_email(email), 201


@blueprint.post("/emails/<email_id>/bounce")
def bounce_email(email_id: str) -> ResponseReturnValue:
    """Report to the sender that the first recipient does not exist."""
    email = _get_email(email_id)
    sender = email.message["From"].addresses[0].addr_spec
    _forward_email(StoredEmail((sender,), build_bounce(email.message, email.recipients[0])))
    return "", 204


@blueprint.post("/forwarding")
def add_forwarding_rule() -> ResponseReturnValue:
    """Forward {address} to {forwardingAddress}, sending Gmail's confirmation request there."""
    data = request.get_json()
    address, forwarding_address = data["address"], data["forwardingAddress"]
    _forwarding_rules[address] = forwarding_address
    confirmation = build_forwarding_confirmation(address, forwarding_address)
    _post_webhook(forwarding_address, confirmation.as_bytes())
    return "", 204


def _decode_files(files: dict[str, str]) -> dict[str, bytes]:
    return {name: base64.b64decode(content) for name, content in files.items()}


def _get_email(email_id: str) -> StoredEmail:
    return _mailbox.find_email(email_id) or abort(404)


def _forward_email(email: StoredEmail) -> None:
    targets = [_forwarding_rules[item] for item in email.recipients if item in _forwarding_rules]
    if not targets:
        abort(422, "No recipient has a forwarding rule")
    for forwarding_address in targets:
        _post_webhook(forwarding_address, email.raw)


def _post_webhook(recipient: str, raw: bytes) -> None:
    response = httpx.post(
        f"{current_app.config['API_URL']}/webhooks/email",
        params={"recipient": recipient},
        headers={
            "Authorization": f"Bearer {INBOUND_EMAIL_TOKEN}",
            "Content-Type": "message/rfc822",
        },
        content=raw,
        timeout=30,
        trust_env=False,
    )
    if response.is_error:
        abort(502, f"/webhooks/email answered {response.status_code}")


def _serialize_email(email: StoredEmail) -> dict[str, object]:
    return {
        "id": email.id,
        "recipients": email.recipients,
        "subject": email.subject,
        "body": email.body,
        "fileNames": email.file_names,
        "headers": {name.lower(): str(value) for name, value in email.message.items()},
    }
