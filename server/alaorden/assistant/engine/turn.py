from dataclasses import dataclass
from datetime import date, datetime

from alaorden.assistant.engine.phrasing import render_template
from alaorden.assistant.engine.retrieval.business_index import BusinessIndex
from alaorden.assistant.engine.state import DialogueState
from alaorden.assistant.engine.types import Action, HandoffReason, Scheduler, Source


@dataclass(frozen=True)
class Turn:
    """What every skill receives. `now` is local time; `state` is a copy that skills update."""

    index: BusinessIndex
    state: DialogueState
    now: datetime
    scheduler: Scheduler | None

    @property
    def today(self) -> date:
        return self.now.date()

    def render(self, template_name: str, **values: object) -> str:
        return render_template(template_name, self.index.business.tone, **values)


@dataclass(frozen=True)
class Answer:
    """One part of a reply."""

    text: str
    sources: tuple[Source, ...] = ()
    actions: tuple[Action, ...] = ()
    handoff_reason: HandoffReason | None = None


NO_ANSWER = Answer("", handoff_reason=HandoffReason.LOW_CONFIDENCE)
