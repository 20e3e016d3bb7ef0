"""Who receives a campaign. One rule serves the editor's estimate, the start and each send."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, time, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, any_, case, exists, func, insert, literal, or_, select

from alaorden.campaigns.models import (
    CONTACTED_STATES,
    Campaign,
    CampaignRecipient,
    ExclusionReason,
    RecipientState,
)
from alaorden.campaigns.sending_hours import COLOMBIA_TIMEZONE, get_start_time
from alaorden.channels.models import Channel
from alaorden.channels.registry import get_rules
from alaorden.channels.types import ChannelKind
from alaorden.clock import get_now
from alaorden.contacts.models import Contact, ContactIdentity
from alaorden.conversations.models import Conversation
from alaorden.database import db

OTHER_CHANNEL_INTERVAL = timedelta(days=7)


@dataclass(frozen=True)
class Exclusion:
    reason: ExclusionReason
    contact_count: int


@dataclass(frozen=True)
class Audience:
    recipient_count: int
    exclusions: list[Exclusion]
    sends_at: datetime
    is_delayed: bool


def build_segment_filter(workspace_id: UUID, tags: Sequence[str]) -> ColumnElement[bool]:
    """Match the contacts with any of `tags`, or all of them without tags."""
    in_workspace = Contact.workspace_id == workspace_id
    return and_(in_workspace, Contact.tags.overlap(tags)) if tags else in_workspace


def build_address_filter(kind: ChannelKind) -> ColumnElement[bool]:
    if kind is ChannelKind.EMAIL:
        return Contact.email.is_not(None)
    identities = exists().where(
        ContactIdentity.contact_id == Contact.id, ContactIdentity.kind == kind
    )
    if kind is not ChannelKind.WHATSAPP:
        return identities
    # A Colombian landline counts only if it has a chat. A hidden number has a user ID instead.
    is_mobile = and_(Contact.phone.is_not(None), ~Contact.phone.startswith("+576"))
    is_known = or_(ContactIdentity.phone == Contact.phone, ContactIdentity.phone.is_(None))
    return or_(is_mobile, identities.where(is_known))


def build_recent_contact_filter(channel: Channel, moment: datetime) -> ColumnElement[bool]:
    """Ley 2300: at most one campaign a day, and one channel a week."""
    day = moment.astimezone(COLOMBIA_TIMEZONE).date()
    other_channel_ids = func.array(
        select(Channel.id)
        .where(Channel.workspace_id == channel.workspace_id, Channel.id != channel.id)
        .scalar_subquery()
    )
    recent_sends = exists().where(
        CampaignRecipient.state.in_(CONTACTED_STATES),
        or_(
            and_(
                CampaignRecipient.channel_id == channel.id,
                CampaignRecipient.queued_at >= datetime.combine(day, time.min, COLOMBIA_TIMEZONE),
            ),
            and_(
                CampaignRecipient.channel_id == any_(other_channel_ids),
                CampaignRecipient.queued_at > moment - OTHER_CHANNEL_INTERVAL,
            ),
        ),
    )
    # The first test runs once and, without recent sends, saves the second for each contact.
    return and_(recent_sends, recent_sends.where(CampaignRecipient.contact_id == Contact.id))


def build_exclusion_column(channel: Channel, moment: datetime) -> ColumnElement[str | None]:
    """Return a contact's `ExclusionReason` for a send at `moment`, or NULL if they receive it."""
    rules = get_rules(channel.kind)
    conditions: dict[ExclusionReason, ColumnElement[bool]] = {
        ExclusionReason.OPTED_OUT: Contact.opt_out.is_(True),
        ExclusionReason.NO_ADDRESS: ~build_address_filter(channel.kind),
    }
    if rules.reply_window and not rules.supports_templates:
        conditions[ExclusionReason.WINDOW_CLOSED] = ~exists().where(
            Conversation.contact_id == Contact.id,
            Conversation.channel_id == channel.id,
            Conversation.last_inbound_at > get_now() - rules.reply_window,
        )
    conditions[ExclusionReason.RECENTLY_CONTACTED] = build_recent_contact_filter(channel, moment)
    return case(*((condition, reason.value) for reason, condition in conditions.items()))


def estimate_audience(
    channel: Channel, tags: Sequence[str], scheduled_at: datetime | None
) -> Audience:
    sends_at = get_start_time(scheduled_at)
    is_delayed = sends_at > get_now() and sends_at != scheduled_at
    contacts = (
        select(build_exclusion_column(channel, sends_at).label("reason"))
        .where(build_segment_filter(channel.workspace_id, tags))
        .subquery()
    )
    rows = db.session.execute(select(contacts.c.reason, func.count()).group_by(contacts.c.reason))
    counts = {row[0]: row[1] for row in rows}
    exclusions = [
        Exclusion(reason, counts[reason]) for reason in ExclusionReason if reason in counts
    ]
    return Audience(counts.get(None, 0), exclusions, sends_at, is_delayed)


def insert_recipients(campaign: Campaign) -> None:
    """Fix the segment as it is now, one row per contact."""
    now = get_now()
    contacts = (
        select(Contact.id, build_exclusion_column(campaign.channel, now).label("reason"))
        .where(build_segment_filter(campaign.workspace_id, campaign.segment_tags))
        .subquery()
    )
    columns = {
        "id": func.gen_random_uuid(),
        "created_at": literal(now),
        "campaign_id": literal(campaign.id),
        "channel_id": literal(campaign.channel_id),
        "contact_id": contacts.c.id,
        "exclusion_reason": contacts.c.reason,
        "state": case(
            (contacts.c.reason.is_(None), RecipientState.PENDING.value),
            else_=RecipientState.EXCLUDED.value,
        ),
    }
    db.session.execute(
        insert(CampaignRecipient).from_select(list(columns), select(*columns.values()))
    )
