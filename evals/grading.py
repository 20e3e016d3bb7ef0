"""Runs the engine on a dataset and grades the reply to each case's last message."""

import re
import unicodedata
from dataclasses import dataclass

from alaorden.assistant.engine.pipeline import generate_reply
from alaorden.assistant.engine.retrieval.business_index import BusinessIndex
from alaorden.assistant.engine.state import DialogueState
from evals.dataset import Case, Dataset


@dataclass(frozen=True)
class Result:
    case: Case
    reply: str
    is_handoff: bool

    @property
    def is_passing(self) -> bool:
        if self.case.expects_handoff or self.is_handoff:
            return self.case.expects_handoff and self.is_handoff
        reply = normalize_text(self.reply)
        includes_all = all(
            any(normalize_text(text) in reply for text in group) for group in self.case.must_include
        )
        return includes_all and all(normalize_text(t) not in reply for t in self.case.must_exclude)

    @property
    def is_wrong(self) -> bool:
        return not self.is_handoff and not self.is_passing


@dataclass(frozen=True)
class Rate:
    count: int
    total: int

    def __str__(self) -> str:
        share = f"{self.count / self.total:.1%}" if self.total else "n/a"
        return f"{share} ({self.count}/{self.total})"


@dataclass(frozen=True)
class Metrics:
    correct: Rate
    wrong: Rate
    handoff_recall: Rate


def normalize_text(text: str) -> str:
    decomposed = unicodedata.normalize("NFD", text.lower())
    unaccented = "".join(char for char in decomposed if not unicodedata.combining(char))
    return re.sub(r"(?<=\d)\.(?=\d)", "", unaccented)


def run_dataset(dataset: Dataset) -> list[Result]:
    index = BusinessIndex(dataset.business)
    results = []
    for case in dataset.cases:
        state = DialogueState()
        for message in case.messages:
            reply = generate_reply(index, message, state, dataset.now)
            state = reply.state
            # As in production, the assistant stays off after a handoff.
            if reply.handoff_reason:
                break
        results.append(Result(case, reply.text, reply.handoff_reason is not None))
    return results


def compute_metrics(results: list[Result]) -> Metrics:
    answers = [result for result in results if not result.case.expects_handoff]
    handoffs = [result for result in results if result.case.expects_handoff]
    return Metrics(
        correct=Rate(sum(result.is_passing for result in answers), len(answers)),
        wrong=Rate(sum(result.is_wrong for result in results), len(results)),
        handoff_recall=Rate(sum(result.is_passing for result in handoffs), len(handoffs)),
    )
