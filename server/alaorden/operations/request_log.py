"""One log line per request, with the route's pattern instead of the URL, which may hold secrets."""

import logging
import time

from flask import Flask, Response, g, request

logger = logging.getLogger(__name__)


def record_start_time() -> None:
    g.started_at = time.perf_counter()


def log_request(response: Response) -> Response:
    fields = {
        "method": request.method,
        "route": request.url_rule and request.url_rule.rule,
        "status": response.status_code,
        "duration_ms": round((time.perf_counter() - g.started_at) * 1000, 1),
    }
    logger.info("request", extra=fields)
    return response


def register_request_log(app: Flask) -> None:
    app.before_request(record_start_time)
    app.after_request(log_request)
