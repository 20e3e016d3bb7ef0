import pytest

from tests.support.factories import receive_message
from tests.support.jobs import run_jobs


@pytest.fixture
def post_bot(api):
    """Create an active WhatsApp bot on the keyword "pedido". Step keys default to their index."""

    def post_steps(*steps, **fields):
        body = {
            "name": "Pedidos",
            "active": True,
            "trigger": "keyword",
            "keywords": ["pedido"],
            "channelKinds": ["whatsapp"],
            "steps": [{"key": str(index)} | step for index, step in enumerate(steps)],
        }
        return api.post("/bots", body | fields).json

    return post_steps


@pytest.fixture
def chat(whatsapp, sends):
    """Send each text as Ana on WhatsApp, run the jobs, and return the conversation."""

    def send_texts(*texts):
        for text in texts:
            message = receive_message(whatsapp, text)
            run_jobs()
        return message.conversation

    return send_texts
