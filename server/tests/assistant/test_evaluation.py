import json
import subprocess
import sys
from pathlib import Path

import pytest

from evals.dataset import Case, load_dataset
from evals.grading import Result, compute_metrics, run_dataset

ROOT_DIRECTORY = Path(__file__).parents[3]
DEVELOPMENT_PATHS = sorted((ROOT_DIRECTORY / "evals" / "development").glob("*.json"))


@pytest.mark.parametrize(
    ("reply", "is_handoff", "expected"),
    [
        ("Vale $45.000 en Bogotá", False, (True, False)),
        ("Vale $45.000 o $50.000 en Bogotá", False, (False, True)),
        ("Vale $45.000", False, (False, True)),
        ("Vale $45.000 en Bogotá", True, (False, False)),
    ],
)
def test_answer_is_graded_as_passing_wrong_or_neither(reply, is_handoff, expected):
    case = Case("1", "price", [], False, [["45000", "45 mil"], ["bogota"]], ["50000"])

    result = Result(case, reply, is_handoff)

    assert (result.is_passing, result.is_wrong) == expected


def test_development_set_meets_the_quality_targets():
    results = [result for path in DEVELOPMENT_PATHS for result in run_dataset(load_dataset(path))]

    metrics = compute_metrics(results)

    assert metrics.correct.count >= 0.9 * metrics.correct.total
    assert metrics.wrong.count <= 0.02 * metrics.wrong.total
    assert metrics.handoff_recall.count >= 0.95 * metrics.handoff_recall.total


def test_command_writes_one_row_per_case(tmp_path):
    (tmp_path / "business.json").write_bytes(DEVELOPMENT_PATHS[0].read_bytes())
    output_path = tmp_path / "replies.out"

    command = [sys.executable, "-m", "evals", tmp_path, "--output", output_path]
    environment = {"PYTHONPATH": str(ROOT_DIRECTORY / "server")}
    subprocess.run(command, cwd=ROOT_DIRECTORY, env=environment, check=True)

    rows = json.loads(output_path.read_text(encoding="utf-8"))
    case_count = len(load_dataset(DEVELOPMENT_PATHS[0]).cases)
    assert [set(row) for row in rows] == [{"id", "reply", "handoff"}] * case_count
