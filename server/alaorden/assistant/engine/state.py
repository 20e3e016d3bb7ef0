"""What the engine remembers between turns. Callers store it as JSON."""

from datetime import date, datetime, time
from typing import Annotated, Literal

from pydantic import BaseModel, Field


class OrderDraft(BaseModel):
    """An order that awaits the customer's confirmation."""

    quantities: dict[str, Annotated[int, Field(ge=1)]]
    quoted_total_cop: int


class BookingDraft(BaseModel):
    """An appointment request. It awaits confirmation once `proposed_start` is set."""

    operation: Literal["book", "move", "cancel"]
    appointment_id: str | None = None
    branch_id: str | None = None
    subject: str | None = None
    day: date | None = None
    times: list[time] = []
    offered_starts: list[datetime] = []
    proposed_start: datetime | None = None


class DialogueState(BaseModel):
    has_greeted: bool = False
    # The last answered question, from which an elliptical follow-up takes its missing parts.
    topic: Literal["product", "passage", "branch"] | None = None
    topic_text: str = ""
    cues: list[str] = []
    product_ids: list[str] = []
    is_choosing_product: bool = False
    quantities: dict[str, int] = {}
    pending_quantity: int | None = None
    branch_ids: list[str] = []
    days: list[date] = []
    order: OrderDraft | None = None
    booking: BookingDraft | None = None
