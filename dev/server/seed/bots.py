"""A bot that collects the details of an event and passes the chat to the agent."""

from alaorden.bots.editing import create_bot
from alaorden.bots.schemas import BotInputSchema
from dev.server.seed.demo import Demo

SEED_ORDER = 70


def seed(demo: Demo) -> None:
    steps = [
        {
            "key": "delivery",
            "type": "question",
            "text": "¡Qué buen plan, {{name}}! ¿El evento es en Bogotá?",
            "answerName": "En Bogotá",
        },
        {"key": "outside", "type": "condition", "keywords": ["no", "fuera"], "targetKey": "sorry"},
        {
            "key": "guests",
            "type": "question",
            "text": "¿Para cuántas personas y para qué fecha?",
            "answerName": "Invitados y fecha",
        },
        {"key": "thanks", "type": "message", "text": "Gracias. Andrés ya te envía la cotización."},
        {"key": "assign", "type": "assign", "assigneeId": str(demo.agent.id)},
        {"key": "sorry", "type": "message", "text": "Por ahora solo atendemos eventos en Bogotá."},
    ]
    body = {
        "name": "Cotizar eventos",
        "active": True,
        "trigger": "keyword",
        "keywords": ["evento", "matrimonio"],
        "channelKinds": ["whatsapp", "instagram", "facebook"],
        "steps": steps,
    }
    create_bot(demo.workspace, **BotInputSchema().load(body))
