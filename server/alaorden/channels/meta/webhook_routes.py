"""The webhook of WhatsApp, Facebook and Instagram."""

import hmac
from collections import defaultdict
from dataclasses import replace
from functools import cache

from flask import Blueprint, Response, request
from sqlalchemy import ARRAY, Text, any_, literal, select

from alaorden.api.errors import ApiError
from alaorden.channels.group_commit import try_commit_in_group
from alaorden.channels.meta.signature import SIGNATURE_HEADER, is_valid_signature
from alaorden.channels.meta.webhook_parser import AccountUpdates, parse_webhook
from alaorden.channels.models import Channel
from alaorden.channels.types import ChannelKind
from alaorden.channels.webhook_intake import commit_updates, read_webhook_payload
from alaorden.clock import get_now
from alaorden.config import get_config
from alaorden.database import db
from alaorden.message_templates.jobs import refresh_templates

blueprint = Blueprint("meta_webhook", __name__)


@blueprint.get("/webhooks/meta")
def verify_subscription() -> Response:
    expected_token = get_config().meta_verify_token
    token = request.args.get("hub.verify_token", "")
    if not expected_token or not hmac.compare_digest(token.encode(), expected_token.encode()):
        raise ApiError(403, "forbidden", "hub.verify_token does not match META_VERIFY_TOKEN")
    return Response(request.args.get("hub.challenge", ""), mimetype="text/plain")


@blueprint.post("/webhooks/meta")
def receive_webhook() -> Response:
    """Accept the operator's app secrets for any channel, and an owner's for their channel only."""
    batches = list(parse_webhook(read_webhook_payload(), get_now()))
    signature = request.headers.get(SIGNATURE_HEADER, "")

    @cache
    def is_signed_with(secret: str | None) -> bool:
        return secret is not None and is_valid_signature(request.get_data(), signature, secret)

    config = get_config()
    is_from_operator = any(
        map(is_signed_with, (config.meta_app_secret, config.instagram_app_secret))
    )
    if is_from_operator and len(batches) == 1 and not batches[0].is_business_account:
        batch, updates = batches[0], list(batches[0].updates)
        if try_commit_in_group(batch.kind, batch.account_id, updates):
            return Response()
        batches = [replace(batch, updates=updates)]
    deliveries = [
        (channel, batch)
        for channel, batch in match_channels(batches)
        if is_from_operator or is_signed_with((channel.credentials or {}).get("app_secret"))
    ]
    if not deliveries and not is_from_operator:
        raise ApiError(403, "forbidden", f"{SIGNATURE_HEADER} does not match the body")
    for channel, batch in deliveries:
        commit_updates(channel, batch.updates)
        if batch.has_template_change:
            refresh_templates.enqueue(channel.id)
    return Response()


def match_channels(batches: list[AccountUpdates]) -> list[tuple[Channel, AccountUpdates]]:
    """Pair each batch with its channels, in one query per type of account ID."""
    channels: dict[tuple[ChannelKind, bool, str | None], list[Channel]] = defaultdict(list)
    for is_business_account in {batch.is_business_account for batch in batches}:
        id_column = (
            Channel.settings["business_account_id"].astext
            if is_business_account
            else Channel.external_account_id
        )
        account_ids = literal(list({batch.account_id for batch in batches}), ARRAY(Text))
        rows = db.session.execute(select(Channel, id_column).where(id_column == any_(account_ids)))
        for channel, account_id in rows:
            channels[channel.kind, is_business_account, account_id].append(channel)
    return [
        (channel, batch)
        for batch in batches
        for channel in channels[batch.kind, batch.is_business_account, batch.account_id]
    ]
