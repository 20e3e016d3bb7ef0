"""Logs as one JSON object per line on standard error."""

import logging
import re

from pythonjsonlogger.json import JsonFormatter

# httpx logs request URLs, which contain Telegram's bot token; the others log every job and tick.
QUIET_LOGGERS = ("httpx", "httpcore", "procrastinate", "apscheduler", "mail.log", "alembic")
# PostgreSQL quotes the offending row or key on these lines of an error.
ROW_DETAIL_LINE = re.compile(r"^(DETAIL|CONTEXT):.*?(?=^\[SQL|^$|\Z)", re.MULTILINE | re.DOTALL)


class RedactingFormatter(JsonFormatter):
    def formatException(self, ei: object) -> str:  # noqa: N802
        return ROW_DETAIL_LINE.sub("", str(super().formatException(ei)))


def configure_logging(level: str = "INFO") -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter("%(levelname)s %(name)s %(message)s", timestamp=True))
    logging.basicConfig(level=level, handlers=[handler], force=True)
    for name in QUIET_LOGGERS:
        logging.getLogger(name).setLevel(logging.WARNING)
    # It warns whenever a tick is skipped because the previous one is still running.
    logging.getLogger("apscheduler.scheduler").setLevel(logging.ERROR)
