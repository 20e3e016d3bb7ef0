"""Connects a WhatsApp number, through Embedded Signup or with a pasted system user token."""

import logging
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

from alaorden.api.errors import FieldError
from alaorden.channels.errors import PermanentError
from alaorden.channels.linking import link_account
from alaorden.channels.meta.graph import GraphClient, GraphObject
from alaorden.channels.meta.oauth import exchange_grant
from alaorden.channels.meta.token_schedule import build_refresh_settings
from alaorden.channels.meta.verification import build_credentials, check_app_secret
from alaorden.channels.models import Channel
from alaorden.channels.whatsapp.adapter import create_client
from alaorden.channels.whatsapp.throughput import THROUGHPUT_SETTING, choose_throughput
from alaorden.channels.wire import Lenient, Text, WireModel
from alaorden.config import get_config
from alaorden.message_templates.jobs import refresh_templates

logger = logging.getLogger(__name__)


class Throughput(WireModel):
    level: Text = ""


class PhoneNumber(GraphObject):
    display_phone_number: Text
    platform_type: Text = ""
    is_on_biz_app: Lenient[bool] = None
    throughput: Lenient[Throughput] = None


class PhoneNumberList(WireModel):
    data: list[PhoneNumber]


def fetch_phone_number(
    client: GraphClient, business_account_id: str, phone_number_id: str | None
) -> PhoneNumber:
    """Return the account's number with that ID or, without an ID, its newest number."""
    path = f"/{business_account_id}/phone_numbers"
    params = {"fields": ",".join(PhoneNumber.model_fields), "limit": 100}
    try:
        numbers = client.request("GET", path, PhoneNumberList, params=params).data
    except PermanentError as error:
        raise FieldError("businessAccountId", "account_not_found", str(error)) from error
    for number in numbers:
        if phone_number_id in (None, number.id):
            return number
    raise FieldError(
        "phoneNumberId", "number_not_found", f"Account {business_account_id} has no such number"
    )


@contextmanager
def link_number(
    channel: Channel, business_account_id: str, number: PhoneNumber, credentials: dict[str, str]
) -> Iterator[None]:
    level = number.throughput.level if number.throughput else ""
    settings = {
        "business_account_id": business_account_id,
        THROUGHPUT_SETTING: str(choose_throughput(level, bool(number.is_on_biz_app))),
        **build_refresh_settings(),
    }
    client = create_client(get_config(), credentials["access_token"])
    with link_account(channel, number.id, number.display_phone_number, credentials, settings):
        client.request("POST", f"/{business_account_id}/subscribed_apps", WireModel)
        yield


def connect_with_token(
    channel: Channel,
    *,
    access_token: str,
    app_secret: str,
    business_account_id: str,
    phone_number_id: str,
) -> None:
    client = create_client(get_config(), access_token)
    number = fetch_phone_number(client, business_account_id, phone_number_id)
    check_app_secret(client, app_secret)
    credentials = build_credentials(access_token, app_secret)
    with link_number(channel, business_account_id, number, credentials):
        refresh_templates.enqueue(channel.id, creates_defaults=True)


def connect_from_signup(
    channel: Channel,
    *,
    code: str,
    business_account_id: str,
    phone_number_id: str | None,
    keeps_business_app: bool,
) -> None:
    """With `keeps_business_app` the number stays in the WhatsApp Business app (coexistence)."""
    access_token = exchange_grant(code=code)
    client = create_client(get_config(), access_token)
    number = fetch_phone_number(client, business_account_id, phone_number_id)
    if keeps_business_app:
        number = number.model_copy(update={"is_on_biz_app": True})
    with link_number(channel, business_account_id, number, {"access_token": access_token}):
        if keeps_business_app:
            request_business_app_data(client, number.id)
        elif number.platform_type != "CLOUD_API":
            # The PIN turns on two-step verification. The owner can reset it in WhatsApp Manager.
            body = {"messaging_product": "whatsapp", "pin": f"{secrets.randbelow(10**6):06}"}
            client.request("POST", f"/{number.id}/register", WireModel, json=body)
        refresh_templates.enqueue(channel.id, creates_defaults=True)


def request_business_app_data(client: GraphClient, phone_number_id: str) -> None:
    """Start the synchronisation that Meta requires within 24 hours, and allows only once."""
    for sync_type in ("smb_app_state_sync", "history"):
        body = {"messaging_product": "whatsapp", "sync_type": sync_type}
        try:
            client.request("POST", f"/{phone_number_id}/smb_app_data", WireModel, json=body)
        except PermanentError as error:
            logger.info("Number %s refused the %s request: %s", phone_number_id, sync_type, error)
