import fcntl
import os
import signal
import subprocess
import sys
import time
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from tempfile import TemporaryFile

import pytest

from alaorden.isolation import ChildRunner, ResourceLimitError

MAX_HEAP_MB = 150
RUNNER = ChildRunner(max_child_count=1, max_heap_mb=MAX_HEAP_MB)


def write_repeated(source, target, count):
    return target.write(source.read() * count)


def raise_lookup_error(source):
    raise LookupError("no such stream")


def allocate_too_much(source):
    return len(bytearray(MAX_HEAP_MB * 1024 * 1024))


def abort_process(*arguments):
    os.abort()


def kill_process(source):
    os.kill(os.getpid(), signal.SIGKILL)


def lock_exclusively(source, lock_path):
    """Raise BlockingIOError if another child holds the lock."""
    with lock_path.open("w") as file:
        fcntl.flock(file, fcntl.LOCK_EX | fcntl.LOCK_NB)
        time.sleep(0.2)
    return "locked"


def call_in_child(function, *files, **options):
    return RUNNER.call_function(f"tests.test_isolation:{function.__name__}", *files, **options)


def test_result_and_output_reach_the_parent():
    with TemporaryFile() as target:
        result = call_in_child(write_repeated, BytesIO(b"ab"), target, count=2)

        assert (result, target.read()) == (4, b"abab")


def test_exception_reaches_the_parent():
    with pytest.raises(LookupError, match="no such stream"):
        call_in_child(raise_lookup_error, BytesIO())


@pytest.mark.skipif(sys.platform != "linux", reason="Only Linux enforces the memory limit")
def test_memory_is_limited():
    with pytest.raises(ResourceLimitError):
        call_in_child(allocate_too_much, BytesIO())


def test_crash_is_blamed_on_the_file():
    with pytest.raises(ResourceLimitError):
        call_in_child(abort_process, BytesIO())


def test_external_kill_is_not_blamed_on_the_file():
    with pytest.raises(subprocess.CalledProcessError):
        call_in_child(kill_process, BytesIO())


def test_calls_past_the_child_limit_wait(tmp_path):
    with ThreadPoolExecutor(3) as executor:
        calls = [
            executor.submit(call_in_child, lock_exclusively, BytesIO(), lock_path=tmp_path / "lock")
            for _ in range(3)
        ]

    assert [call.result() for call in calls] == ["locked"] * 3


def test_server_starts_without_loading_a_decoder():
    script = """
import sys
import alaorden.cli
from alaorden.discovery import import_feature_modules
for role in ("models", "jobs", "subscribers", "services", "routes"):
    import_feature_modules(role)
print(*{"av", "PIL", "openpyxl", "alembic", "boto3"}.intersection(sys.modules), end="")
"""
    assert subprocess.check_output([sys.executable, "-c", script], text=True) == ""
