"""A finished campaign with replies and sales, a paused one, a scheduled one and a draft."""

from datetime import datetime, timedelta
from io import BytesIO
from typing import Any

from sqlalchemy import select

from alaorden.attachments.intake import create_upload
from alaorden.campaigns.audience import insert_recipients
from alaorden.campaigns.content import build_drafts, load_content
from alaorden.campaigns.editing import create_campaign
from alaorden.campaigns.lifecycle import launch_campaign
from alaorden.campaigns.models import Campaign, CampaignRecipient, CampaignStatus, RecipientState
from alaorden.campaigns.sending_hours import COLOMBIA_TIMEZONE, get_next_sending_time
from alaorden.channels.connection import get_channel
from alaorden.channels.types import ChannelKind, FailureReason, MessageKind, SendState
from alaorden.clock import get_now
from alaorden.contacts.identities import resolve_contact_identity
from alaorden.contacts.models import Contact
from alaorden.conversations.lifecycle import resolve_chat
from alaorden.conversations.models import Author
from alaorden.database import db, insert_row
from alaorden.message_templates.models import MessageTemplate
from alaorden.pipeline.models import Deal, StageKind
from alaorden.pipeline.queries import list_stages
from dev.providers.simulator.samples import create_sample
from dev.server.seed.demo import Demo
from dev.server.seed.history import add_past_message

SEED_ORDER = 60
FAILURES = {7: FailureReason.RECIPIENT_UNAVAILABLE, 18: FailureReason.MARKETING_LIMIT}
REPLY_INTERVAL = 4
SALES = [("Pandebono x 24", 48_000), ("Torta de tres leches", 85_000), ("Desayunos", 126_000)]


def get_morning(days_from_now: int) -> datetime:
    day = get_now().astimezone(COLOMBIA_TIMEZONE) + timedelta(days=days_from_now)
    return get_next_sending_time(day.replace(hour=9, minute=0, second=0, microsecond=0))


def add_whatsapp_campaign(demo: Demo, template_name: str, **values: Any) -> Campaign:
    templates = select(MessageTemplate).filter_by(
        workspace_id=demo.workspace.id, name=template_name
    )
    content = {
        "channel_id": get_channel(demo.workspace.id, ChannelKind.WHATSAPP).id,
        "template_id": db.session.scalars(templates).one().id,
        "template_values": {"name": "{{name}}", "business": "{{business}}"},
        "fallback_name": "veci",
    }
    return create_campaign(demo.owner, content | values)


def add_past_send(
    recipient: CampaignRecipient, contact: Contact, sent_at: datetime, index: int
) -> None:
    campaign = recipient.campaign
    identity = resolve_contact_identity(contact, ChannelKind.WHATSAPP)
    assert identity is not None
    conversation = resolve_chat(campaign.channel, identity)
    (draft,) = build_drafts(load_content(campaign), contact.name)
    columns = {"body": draft.body, "details": draft.details, "kind": MessageKind.TEMPLATE}
    message = add_past_message(conversation, Author.CAMPAIGN, sent_at, (), **columns)
    recipient.message_id, recipient.queued_at = message.id, sent_at
    recipient.state = RecipientState.DELIVERED
    if index in FAILURES:
        message.send_state, recipient.state = SendState.FAILED, RecipientState.FAILED
        message.failure_reason = recipient.failure_reason = FAILURES[index]
    elif index % REPLY_INTERVAL == 0 and conversation.last_inbound_at is None:
        recipient.replied_at = sent_at + timedelta(minutes=10 + index)
        add_past_message(conversation, Author.CONTACT, recipient.replied_at, body="¡Me apunto!")


def add_past_sends(
    campaign: Campaign, started_at: datetime, limit: int | None = None
) -> list[CampaignRecipient]:
    campaign.created_at = campaign.started_at = started_at
    insert_recipients(campaign)
    pending = db.session.execute(
        select(CampaignRecipient, Contact)
        .join(Contact)
        .where(
            CampaignRecipient.campaign_id == campaign.id,
            CampaignRecipient.state == RecipientState.PENDING,
        )
        .order_by(Contact.sort_name)
        .limit(limit)
    ).all()
    for index, (recipient, contact) in enumerate(pending, start=1):
        add_past_send(recipient, contact, started_at + timedelta(seconds=index), index)
    return [recipient for recipient, _ in pending]


def add_sales(demo: Demo, recipients: list[CampaignRecipient]) -> None:
    won_stage = next(
        stage for stage in list_stages(demo.workspace.id) if stage.kind is StageKind.WON
    )
    replies = [(item.contact_id, item.replied_at) for item in recipients if item.replied_at]
    for (contact_id, replied_at), (title, amount_cop) in zip(replies, SALES, strict=False):
        insert_row(
            Deal(
                workspace_id=demo.workspace.id,
                contact_id=contact_id,
                stage_id=won_stage.id,
                owner_id=demo.owner.id,
                title=title,
                amount_cop=amount_cop,
                created_at=replied_at,
                stage_entered_at=replied_at + timedelta(hours=2),
            )
        )


def seed(demo: Demo) -> None:
    finished = add_whatsapp_campaign(
        demo, "promo_fin_de_semana", name="2x1 en pandebono", segment_tags=["Frecuente", "Suba"]
    )
    add_sales(demo, add_past_sends(finished, get_morning(-45)))
    finished.status, finished.finished_at = CampaignStatus.DONE, finished.started_at

    paused = add_whatsapp_campaign(
        demo, "promo_fin_de_semana", name="Fin de semana en Chapinero", segment_tags=["Chapinero"]
    )
    add_past_sends(paused, get_morning(-14), limit=12)
    paused.status = CampaignStatus.PAUSED

    _, mime_type, content = create_sample("image")
    photo = create_upload(demo.owner, BytesIO(content), "Tortas de temporada.jpg", mime_type)
    scheduled = add_whatsapp_campaign(
        demo,
        "tortas_de_temporada",
        name="Tortas de temporada",
        segment_tags=["Frecuente"],
        attachment_id=photo.id,
        scheduled_at=get_morning(3),
    )
    launch_campaign(scheduled)

    draft = {
        "name": "Novedades del mes",
        "channel_id": get_channel(demo.workspace.id, ChannelKind.EMAIL).id,
        "subject": "{{name}}, esto es lo nuevo de {{business}}",
        "template": "Hola, {{name}}:\n\nEste mes estrenamos pan de masa madre. ¿Te guardamos uno?",
    }
    create_campaign(demo.owner, draft)
