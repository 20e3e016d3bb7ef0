"""Delivery of webhooks from the fake providers to the API."""

import hmac
import json
import logging
import threading
from collections.abc import Callable
from contextlib import closing
from dataclasses import dataclass
from http.client import HTTPConnection, HTTPException, HTTPSConnection
from urllib.parse import urlsplit

import httpx
from flask import current_app

from dev.providers.accounts import Account, JsonObject

logger = logging.getLogger(__name__)

TIMEOUT_SECONDS = 10
http_client = httpx.Client(timeout=TIMEOUT_SECONDS)


@dataclass(frozen=True)
class Webhook:
    url: str
    body: bytes
    headers: dict[str, str]


def sign_meta_body(body: bytes, app_secret: str) -> dict[str, str]:
    digest = hmac.new(app_secret.encode(), body, "sha256").hexdigest()
    return {"Content-Type": "application/json", "X-Hub-Signature-256": f"sha256={digest}"}


def build_meta_webhook(account: Account, payload: JsonObject) -> Webhook | None:
    """Return the signed request, or None if the application has no API address."""
    api_url = current_app.config["API_URL"]
    if api_url is None:
        return None
    body = json.dumps(payload).encode()
    return Webhook(f"{api_url}/webhooks/meta", body, sign_meta_body(body, account.app_secret))


def post_webhook(webhook: Webhook | None) -> int | None:
    """Return the status of the response, or None if nothing answered."""
    if webhook is None:
        return None
    # httpx would take a share of the processors that the benchmarks measure.
    url = urlsplit(webhook.url)
    connection_class = HTTPSConnection if url.scheme == "https" else HTTPConnection
    with closing(connection_class(url.netloc, timeout=TIMEOUT_SECONDS)) as connection:
        try:
            connection.request("POST", url.path, webhook.body, webhook.headers)
            return connection.getresponse().status
        except (OSError, HTTPException) as error:
            logger.warning("Webhook to %s failed: %r", webhook.url, error)
            return None


def run_later(delay_seconds: float, action: Callable[[], object]) -> None:
    """Run `action` in a thread, inside the context of the current application."""
    context = current_app.app_context()

    def run_action() -> None:
        with context:
            action()

    timer = threading.Timer(delay_seconds, run_action)
    timer.daemon = True
    timer.start()
