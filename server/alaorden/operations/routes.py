from marshmallow import fields

from alaorden.api.blueprint import Blueprint
from alaorden.api.schemas import ResponseSchema

blueprint = Blueprint("operations", __name__)


class HealthSchema(ResponseSchema):
    status = fields.String()


@blueprint.get("/health")
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Report that the process is serving requests."""
    return {"status": "ok"}
