"""Inputs and outputs of the engine. Nothing here depends on the database or on Flask."""

from dataclasses import dataclass, field
from datetime import date, datetime, time
from enum import StrEnum
from typing import Protocol

from alaorden.assistant.engine.state import DialogueState


class AddressForm(StrEnum):
    TU = "tu"
    USTED = "usted"
    VOS = "vos"


class ToneStyle(StrEnum):
    WARM = "warm"
    FORMAL = "formal"


@dataclass(frozen=True)
class Tone:
    address_form: AddressForm = AddressForm.TU
    style: ToneStyle = ToneStyle.WARM


@dataclass(frozen=True)
class Product:
    id: str
    name: str
    price_cop: int
    description: str = ""
    in_stock: bool = True


@dataclass(frozen=True)
class Faq:
    id: str
    question: str
    answer: str


@dataclass(frozen=True)
class WeeklyHours:
    """`weekday` 0 is Sunday. When `closes` <= `opens`, the interval ends on the next day."""

    weekday: int
    opens: time
    closes: time


@dataclass(frozen=True)
class Branch:
    """Without `has_holiday_policy`, `closed_on_holidays` is unknown and is never stated."""

    id: str
    name: str
    address: str
    hours: tuple[WeeklyHours, ...] = ()
    closed_on_holidays: bool = False
    has_holiday_policy: bool = True


@dataclass(frozen=True)
class Synonym:
    """A word that this business's customers use, and its meaning in the business's data."""

    word: str
    meaning: str


@dataclass(frozen=True)
class Business:
    name: str
    city: str = ""
    timezone: str = "America/Bogota"
    knowledge: str = ""
    catalog_summary: str = ""
    faqs: tuple[Faq, ...] = ()
    products: tuple[Product, ...] = ()
    branches: tuple[Branch, ...] = ()
    handoff_keywords: tuple[str, ...] = ()
    synonyms: tuple[Synonym, ...] = ()
    tone: Tone = field(default_factory=Tone)


@dataclass(frozen=True)
class UpcomingAppointment:
    id: str
    start: datetime
    branch_id: str | None


class Scheduler(Protocol):
    """Read-only view of the calendar for one customer. Times are in the business's time zone."""

    def list_free_slots(
        self, day: date, branch_id: str | None, moved_appointment_id: str | None
    ) -> list[datetime]: ...

    def list_upcoming_appointments(self) -> list[UpcomingAppointment]: ...


class HandoffReason(StrEnum):
    KEYWORD = "keyword"
    HUMAN_REQUESTED = "human_requested"
    COMPLAINT = "complaint"
    URGENT = "urgent"
    LOW_CONFIDENCE = "low_confidence"
    UNREADABLE_MEDIA = "unreadable_media"
    REPLY_LIMIT = "reply_limit"


class SourceKind(StrEnum):
    PRODUCT = "product"
    FAQ = "faq"
    KNOWLEDGE = "knowledge"
    BRANCH = "branch"
    CALENDAR = "calendar"


@dataclass(frozen=True)
class Source:
    kind: SourceKind
    id: str | None
    title: str


@dataclass(frozen=True)
class OrderLine:
    product: Product
    quantity: int

    @property
    def total_cop(self) -> int:
        return self.product.price_cop * self.quantity


@dataclass(frozen=True)
class PlaceOrder:
    lines: tuple[OrderLine, ...]

    @property
    def total_cop(self) -> int:
        return sum(line.total_cop for line in self.lines)


@dataclass(frozen=True)
class BookAppointment:
    start: datetime
    branch_id: str | None
    subject: str | None


@dataclass(frozen=True)
class MoveAppointment:
    appointment_id: str
    start: datetime


@dataclass(frozen=True)
class CancelAppointment:
    appointment_id: str


Action = PlaceOrder | BookAppointment | MoveAppointment | CancelAppointment


@dataclass(frozen=True)
class Reply:
    """The caller must perform `actions` in the transaction that sends `text`."""

    text: str
    state: DialogueState
    sources: tuple[Source, ...] = ()
    handoff_reason: HandoffReason | None = None
    actions: tuple[Action, ...] = ()
