"""Decodes untrusted files in a child process whose memory and CPU time are limited.

The server's own processes then never load the decoders or keep their memory, and a file that
crashes a decoder ends only the child.
"""

import os
import pickle
import pkgutil
import resource
import shutil
import signal
import subprocess
import sys
from tempfile import TemporaryFile
from threading import BoundedSemaphore
from typing import IO, Any

from alaorden.discovery import PACKAGE_DIRECTORY

MAX_CPU_SECONDS = 120
CRASH_SIGNALS = (signal.SIGABRT, signal.SIGBUS, signal.SIGSEGV, signal.SIGXCPU)


class ResourceLimitError(Exception):
    """The child exceeded its `max_heap_mb` or `MAX_CPU_SECONDS`, or crashed."""


class ChildRunner:
    """Runs at most `max_child_count` children at once; further calls wait.

    Each kind of file has its own runner, so that a spreadsheet never delays a voice note.
    """

    def __init__(self, *, max_child_count: int, max_heap_mb: int) -> None:
        self._semaphore = BoundedSemaphore(max_child_count)
        self._max_heap_mb = max_heap_mb

    def call_function(
        self,
        function_name: str,
        source: IO[bytes],
        target: IO[bytes] | None = None,
        **options: object,
    ) -> Any:
        """Call `function(source[, target], **options)` in a child, and return or raise as it does.

        `function_name` has the form `module:function`. `target` must have a file descriptor. Both
        files are rewound afterwards.
        """
        with self._semaphore, TemporaryFile() as source_copy:
            source.seek(0)
            shutil.copyfileobj(source, source_copy)
            source_copy.seek(0)
            descriptors = [file.fileno() for file in (source_copy, target) if file]
            child = subprocess.run(
                [sys.executable, "-c", f"import {__name__}; {__name__}.serve_call()"],
                input=pickle.dumps((function_name, descriptors, options, self._max_heap_mb)),
                stdout=subprocess.PIPE,
                pass_fds=descriptors,
                cwd=PACKAGE_DIRECTORY.parent,
            )
        for file in filter(None, (source, target)):
            file.seek(0)
        if -child.returncode in CRASH_SIGNALS:
            raise ResourceLimitError(f"{function_name} ended with signal {-child.returncode}")
        child.check_returncode()
        outcome = pickle.loads(child.stdout)
        if isinstance(outcome, MemoryError):
            raise ResourceLimitError(f"{function_name} needs more than {self._max_heap_mb} MB")
        if isinstance(outcome, Exception):
            raise outcome
        return outcome


def limit_resources(max_heap_mb: int) -> None:
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    # The soft limit sends SIGXCPU, and the hard limit SIGKILL.
    resource.setrlimit(resource.RLIMIT_CPU, (MAX_CPU_SECONDS, MAX_CPU_SECONDS + 1))
    if sys.platform == "linux":  # Elsewhere RLIMIT_DATA does not cover mapped memory.
        max_heap_bytes = max_heap_mb * 1024 * 1024
        resource.setrlimit(resource.RLIMIT_DATA, (max_heap_bytes, max_heap_bytes))


def serve_call() -> None:
    """The child's entry point: read one call from standard input and write its outcome."""
    # A service manager signals the whole process group, while the parent finishes its jobs.
    for stop_signal in (signal.SIGINT, signal.SIGTERM):
        signal.signal(stop_signal, signal.SIG_IGN)
    function_name, descriptors, options, max_heap_mb = pickle.load(sys.stdin.buffer)
    limit_resources(max_heap_mb)
    function = pkgutil.resolve_name(function_name)
    files = [os.fdopen(descriptor, "r+b") for descriptor in descriptors]
    try:
        outcome = function(*files, **options)
    except Exception as error:
        outcome = error
    for file in files:
        file.close()
    pickle.dump(outcome, sys.stdout.buffer)
