"""The bakery's email channel and a few threads."""

from datetime import timedelta
from email.message import EmailMessage

from alaorden.accounts.models import Member
from alaorden.channels.connection import connect_channel, get_channel
from alaorden.channels.email.parsing import parse_email
from alaorden.channels.models import Channel
from alaorden.channels.types import ChannelKind, MessageKind
from alaorden.clock import get_now
from alaorden.conversations.inbound import resolve_thread
from alaorden.conversations.models import Author, Conversation, ConversationStatus
from dev.providers.mail import DEMO_ADDRESS, DEMO_FORWARDING_TOKEN, SMTP_PASSWORD
from dev.providers.mail.messages import build_email
from dev.providers.simulator.samples import draw_cake, encode_image
from dev.server.seed.demo import Demo
from dev.server.seed.history import add_past_message
from dev.server.settings import get_ports

SEED_ORDER = 15
PAOLA = "Paola León <paola.leon@hotelaltamira.example>"
NEWSLETTER_HTML = """
<table width="600" cellpadding="16" style="background:#fbf6ec;color:#3b2a14">
<tr><td><img src="https://molinoandino.example/logo.png" alt="Molino Andino">
<h2 style="margin:0;color:#8a4b08">Precios de este mes</h2>
<p>Estos son los precios para panaderías, con entrega en Bogotá.</p>
<table width="100%" cellpadding="6">
<tr><td>Harina de trigo, 50 kg</td><td align="right"><b>$&nbsp;148.000</b></td></tr>
<tr><td>Almidón de yuca, 25 kg</td><td align="right"><b>$&nbsp;171.500</b></td></tr></table>
<p><a href="https://molinoandino.example/pedidos">Haz tu pedido</a></p></td></tr></table>
"""


def connect_email(demo: Demo) -> Channel:
    return connect_channel(
        get_channel(demo.workspace.id, ChannelKind.EMAIL),
        external_account_id=DEMO_FORWARDING_TOKEN,
        display_name=DEMO_ADDRESS,
        credentials={"smtp_password": SMTP_PASSWORD},
        settings={
            "address": DEMO_ADDRESS,
            "sender_name": demo.workspace.name,
            "smtp_host": "127.0.0.1",
            "smtp_port": str(get_ports().fake_smtp),
            "smtp_username": DEMO_ADDRESS,
            "is_receiving": "true",
        },
    )


def add_email(
    channel: Channel, email: EmailMessage, age: timedelta, author: Member | None = None
) -> Conversation:
    inbound = parse_email(email.as_bytes(), {DEMO_ADDRESS}, get_now()).message
    conversation = resolve_thread(channel, inbound)
    conversation.status, conversation.ai_enabled = ConversationStatus.OPEN, False
    add_past_message(
        conversation,
        Author.AGENT if author else Author.CONTACT,
        get_now() - age,
        inbound.media,
        kind=MessageKind.TEXT,
        author_id=author and author.id,
        external_id=inbound.external_id,
        body=inbound.body,
        body_html=inbound.body_html,
        details=inbound.details,
        to_list=list(inbound.to_list),
        cc_list=list(inbound.cc_list),
    )
    return conversation


def add_hotel_thread(demo: Demo, channel: Channel) -> Conversation:
    subject = "Cotización refrigerios febrero"
    document = encode_image(draw_cake(), "PDF")
    request = build_email(
        sender=PAOLA,
        to=DEMO_ADDRESS,
        subject=subject,
        body="Buen día, necesitamos 80 refrigerios para un evento. ¿Qué opciones tienen?",
    )
    quote = build_email(
        sender=DEMO_ADDRESS,
        to=PAOLA,
        subject=f"Re: {subject}",
        body=(
            "Con gusto, Paola. Te comparto dos opciones:\n\n"
            "1. Pandebono y jugo natural: $ 9.500\n2. Sándwich, fruta y jugo: $ 14.500"
        ),
        parent=request,
    )
    order = build_email(
        sender=PAOLA,
        to=DEMO_ADDRESS,
        cc="compras@hotelaltamira.example",
        subject=f"Re: {subject}",
        body=(
            "Hola, Andrés:\n\nNos quedamos con la opción 2 para el jueves 18. Adjunto la orden de "
            "compra y el RUT del hotel. ¿Nos confirmas la entrega a las "
            "9:00\u00a0a.\u00a0m.?\n\nPaola"
        ),
        parent=quote,
        files={"Orden de compra 0412.pdf": document, "RUT Altamira.pdf": document},
    )
    add_email(channel, request, timedelta(days=5))
    add_email(channel, quote, timedelta(days=2), demo.agent)
    conversation = add_email(channel, order, timedelta(minutes=49))
    conversation.contact.name = "Hotel Altamira"
    conversation.assignee_id, conversation.unread = demo.agent.id, 1
    return conversation


def seed(demo: Demo) -> None:
    channel = connect_email(demo)
    cake_request = build_email(
        sender="Valentina Cárdenas <valentina.cardenas@example.com>",
        to=DEMO_ADDRESS,
        subject="Torta para un grado",
        body="¡Hola! ¿Pueden hacer una así para 30 personas?",
        html='<p>¡Hola! ¿Pueden hacer una así para <b>30 personas</b>?</p><img src="cid:torta">',
        inline_images={"torta": encode_image(draw_cake(), "PNG")},
    )
    newsletter = build_email(
        sender="Molino Andino <no-responder@molinoandino.example>",
        to=DEMO_ADDRESS,
        subject="Lista de precios",
        body="Estos son los precios para panaderías, con entrega en Bogotá.",
        html=NEWSLETTER_HTML,
    )
    for conversation in (
        add_hotel_thread(demo, channel),
        add_email(channel, cake_request, timedelta(days=1, hours=3)),
        add_email(channel, newsletter, timedelta(days=4)),
    ):
        demo.conversations[conversation.contact.name] = conversation
        demo.contacts[conversation.contact.name] = conversation.contact
