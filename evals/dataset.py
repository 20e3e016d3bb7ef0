"""Reads the evaluation files; `evals/README.md` describes their format."""

import json
from dataclasses import dataclass
from datetime import datetime, time
from pathlib import Path
from typing import Any

from alaorden.assistant.engine.types import Branch, Business, Faq, Product, WeeklyHours


@dataclass(frozen=True)
class Case:
    id: str
    category: str
    messages: list[str]
    expects_handoff: bool
    must_include: list[list[str]]
    must_exclude: list[str]


@dataclass(frozen=True)
class Dataset:
    name: str
    business: Business
    now: datetime
    cases: list[Case]


def load_dataset(path: Path) -> Dataset:
    document = json.loads(path.read_text(encoding="utf-8"))
    cases = [
        Case(
            id=case["id"],
            category=case["category"],
            messages=case["messages"],
            expects_handoff=case["expected"] == "handoff",
            must_include=case.get("mustInclude", []),
            must_exclude=case.get("mustExclude", []),
        )
        for case in document["cases"]
    ]
    now = datetime.fromisoformat(document["now"])
    return Dataset(path.stem, _parse_business(document["business"]), now, cases)


def _parse_business(data: dict[str, Any]) -> Business:
    return Business(
        name=data["name"],
        city=data["city"],
        knowledge=data["knowledge"],
        faqs=tuple(Faq(str(index), faq["q"], faq["a"]) for index, faq in enumerate(data["faqs"])),
        products=tuple(
            Product(
                str(index),
                item["name"],
                item["priceCOP"],
                item.get("description", ""),
                item["inStock"],
            )
            for index, item in enumerate(data["products"])
        ),
        branches=tuple(
            _parse_branch(str(index), branch) for index, branch in enumerate(data["branches"])
        ),
        handoff_keywords=tuple(data["handoffKeywords"]),
    )


def _parse_branch(branch_id: str, data: dict[str, Any]) -> Branch:
    hours = tuple(
        WeeklyHours(item["weekday"], _parse_time(item["opens"]), _parse_time(item["closes"]))
        for item in data["hours"]
    )
    # The format has no field for public holidays.
    return Branch(branch_id, data["name"], data["address"], hours, has_holiday_policy=False)


def _parse_time(text: str) -> time:
    return time.fromisoformat(text.replace("24:00", "00:00"))
