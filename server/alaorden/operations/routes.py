from flask import Response
from marshmallow import fields
from prometheus_client import CONTENT_TYPE_LATEST
from sqlalchemy import select

from alaorden.api.blueprint import Blueprint
from alaorden.api.schemas import ResponseSchema
from alaorden.api.tokens import require_bearer_token
from alaorden.config import get_config
from alaorden.database import db
from alaorden.operations.metrics import render_metrics

blueprint = Blueprint("operations", __name__)


class HealthSchema(ResponseSchema):
    status = fields.String()


@blueprint.get("/health")
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Report that the process is serving requests."""
    return {"status": "ok"}


@blueprint.get("/ready")
@blueprint.response(200, HealthSchema)
def get_readiness() -> dict[str, str]:
    """Report that PostgreSQL answers; the response is 503 while it does not."""
    db.session.execute(select(1))
    return {"status": "ok"}


@blueprint.get("/metrics")
@blueprint.response(200, {"type": "string"}, content_type="text/plain")
def get_metrics() -> Response:
    """Return Prometheus metrics to a caller whose Bearer token is `METRICS_TOKEN`."""
    require_bearer_token(get_config().metrics_token, "METRICS_TOKEN")
    return Response(render_metrics(), content_type=CONTENT_TYPE_LATEST)
