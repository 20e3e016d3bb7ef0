"""Runs the SMTP receiver inside the worker."""

import asyncio
from threading import Event
from typing import IO

from flask import Flask

from alaorden.channels.email.forwarding import find_channel_by_recipient
from alaorden.channels.email.intake import receive_email
from alaorden.channels.email.smtp_receiver import InboundHandler, serve_smtp
from alaorden.config import get_config
from alaorden.database import db
from alaorden.jobs.background import define_service


def create_inbound_handler(app: Flask) -> InboundHandler:
    def is_known_recipient(recipient: str) -> bool:
        with app.app_context():
            return find_channel_by_recipient(recipient) is not None

    def store_email(recipient: str, source: IO[bytes]) -> None:
        with app.app_context():
            channel = find_channel_by_recipient(recipient)
            if channel is None:
                raise LookupError("The channel was disconnected during the SMTP transaction")
            receive_email(channel, source)
            db.session.commit()

    return InboundHandler(is_known_recipient, store_email)


@define_service
def run_smtp_receiver(app: Flask, stop_event: Event) -> None:
    with app.app_context():
        config = get_config()
    if config.inbound_email_domain is None:
        stop_event.wait()
        return
    serving = serve_smtp(
        create_inbound_handler(app),
        host=config.inbound_smtp_host,
        port=config.inbound_smtp_port,
        domain=config.inbound_email_domain,
        stop_event=stop_event,
    )
    asyncio.run(serving)
