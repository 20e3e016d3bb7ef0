"""What the demo bakery has taught its assistant, and a week of the assistant's activity."""

import json
from datetime import timedelta
from pathlib import Path

from alaorden.assistant.configuration import get_assistant_config
from alaorden.assistant.faqs import create_faq
from alaorden.assistant.models import ActivityKind, AssistantActivity, SuggestedFaq
from alaorden.assistant.products import create_product
from alaorden.clock import get_now
from alaorden.database import db
from dev.server.seed.demo import Demo

SEED_ORDER = 60


def seed(demo: Demo) -> None:
    data = json.loads(Path(__file__).with_suffix(".json").read_text(encoding="utf-8"))
    workspace_id, now = demo.workspace.id, get_now()
    # Setting the column directly keeps the AI switch that each seeded chat already has.
    config = get_assistant_config(workspace_id)
    config.enabled, config.knowledge, config.synonyms = True, data["knowledge"], data["synonyms"]
    for question, answer in data["faqs"]:
        create_faq(workspace_id, question, answer)
    for name, price_cop, description, in_stock in data["products"]:
        create_product(
            workspace_id, name, price_cop=price_cop, description=description, in_stock=in_stock
        )
    db.session.add_all(
        SuggestedFaq(
            workspace_id=workspace_id,
            conversation_id=demo.conversations[contact_name].id,
            question=question,
            answer=answer,
            answered_at=demo.conversations[contact_name].last_message_at,
        )
        for contact_name, question, answer in data["suggestions"]
    )
    db.session.add_all(
        AssistantActivity(
            workspace_id=workspace_id,
            kind=ActivityKind(kind),
            created_at=now - timedelta(days=days_ago),
        )
        for kind, counts in data["activityByDaysAgo"].items()
        for days_ago, count in enumerate(counts)
        for _ in range(count)
    )
