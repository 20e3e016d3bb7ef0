"""Logs as one JSON object per line on standard error."""

import logging

from pythonjsonlogger.json import JsonFormatter

# httpx logs request URLs, which contain Telegram's bot token; the others log every job and tick.
QUIET_LOGGERS = ("httpx", "httpcore", "procrastinate", "apscheduler", "mail.log", "alembic")


def configure_logging(level: int = logging.INFO) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter("%(levelname)s %(name)s %(message)s", timestamp=True))
    logging.basicConfig(level=level, handlers=[handler], force=True)
    for name in QUIET_LOGGERS:
        logging.getLogger(name).setLevel(logging.WARNING)
