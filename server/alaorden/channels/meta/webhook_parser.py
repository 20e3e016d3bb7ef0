"""Splits a Meta webhook, which can cover many accounts, into the updates of each account."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import datetime

from alaorden.channels.meta.messenger_parser import parse_entry
from alaorden.channels.types import ChannelErrorCode, ChannelKind
from alaorden.channels.updates import ChannelErrorUpdate, ChannelUpdate
from alaorden.channels.whatsapp.parser import parse_change
from alaorden.channels.wire import (
    Identifier,
    JsonObject,
    Lenient,
    WireModel,
    get_object,
    get_objects,
)

TEMPLATE_FIELDS = (
    "message_template_status_update",
    "message_template_components_update",
    "template_category_update",
)


class AccountIds(WireModel):
    id: Lenient[Identifier] = None
    phone_number_id: Lenient[Identifier] = None


@dataclass(frozen=True, kw_only=True)
class AccountUpdates:
    """With `is_business_account`, `account_id` covers every number of a WhatsApp account.

    `updates` is lazy, so a request is parsed in full only after its signature has been verified.
    """

    kind: ChannelKind
    account_id: str
    is_business_account: bool = False
    updates: Iterable[ChannelUpdate] = ()
    has_template_change: bool = False


def parse_webhook(payload: JsonObject, received_at: datetime) -> Iterator[AccountUpdates]:
    for entry in get_objects(payload, "entry"):
        entry_id = AccountIds.model_validate(entry).id
        match payload.get("object"):
            case "whatsapp_business_account":
                for change in get_objects(entry, "changes"):
                    yield from parse_whatsapp_change(entry_id, change, received_at)
            case "page" | "instagram" as object_type if entry_id:
                yield AccountUpdates(
                    kind=ChannelKind.FACEBOOK if object_type == "page" else ChannelKind.INSTAGRAM,
                    account_id=entry_id,
                    updates=parse_entry(entry, received_at),
                )


def parse_whatsapp_change(
    business_account_id: str | None, change: JsonObject, received_at: datetime
) -> Iterator[AccountUpdates]:
    value = get_object(change, "value")
    if phone_number_id := AccountIds.model_validate(get_object(value, "metadata")).phone_number_id:
        yield AccountUpdates(
            kind=ChannelKind.WHATSAPP,
            account_id=phone_number_id,
            updates=parse_change(value, received_at),
        )
    elif business_account_id:
        is_uninstalled = value.get("event") == "PARTNER_APP_UNINSTALLED"
        revocation = ChannelErrorUpdate(code=ChannelErrorCode.ACCESS_REVOKED)
        yield AccountUpdates(
            kind=ChannelKind.WHATSAPP,
            account_id=business_account_id,
            is_business_account=True,
            updates=(revocation,) if is_uninstalled else (),
            has_template_change=change.get("field") in TEMPLATE_FIELDS,
        )
