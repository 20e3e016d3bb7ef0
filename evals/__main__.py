"""Usage: python -m evals DIRECTORY [--output FILE] [--failures]"""

import argparse
import json
from pathlib import Path

from evals.dataset import load_dataset
from evals.grading import Result, compute_metrics, run_dataset


def main() -> None:
    parser = argparse.ArgumentParser(description="Evaluate the assistant's default engine.")
    parser.add_argument("directory", type=Path, help="searched recursively for JSON datasets")
    parser.add_argument("--output", type=Path, help="file for [{id, reply, handoff}]")
    parser.add_argument("--failures", action="store_true", help="print each failing case")
    arguments = parser.parse_args()
    paths = sorted(arguments.directory.rglob("*.json"))
    if not paths:
        parser.error(f"directory {arguments.directory} contains no JSON file")
    all_results: list[Result] = []
    for dataset in map(load_dataset, paths):
        results = run_dataset(dataset)
        all_results += results
        if arguments.failures:
            print_failures(results)
        print_metrics(dataset.name, results)
    print_metrics("total", all_results)
    if arguments.output:
        rows = [
            {"id": result.case.id, "reply": result.reply, "handoff": result.is_handoff}
            for result in all_results
        ]
        arguments.output.write_text(json.dumps(rows, ensure_ascii=False, indent=2), "utf-8")


def print_metrics(label: str, results: list[Result]) -> None:
    metrics = compute_metrics(results)
    print(
        f"{label:28} correct {metrics.correct!s:18} wrong {metrics.wrong!s:15} "
        f"handoff recall {metrics.handoff_recall}"
    )


def print_failures(results: list[Result]) -> None:
    for result in results:
        if not result.is_passing:
            outcome = f"WRONG {result.reply!r}" if result.is_wrong else "handoff"
            print(f"  {result.case.id} {result.case.messages}: {outcome}")


if __name__ == "__main__":
    main()
