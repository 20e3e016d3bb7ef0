from marshmallow import fields

from alaorden.api.schemas import Choice, ResponseSchema
from alaorden.appointments.google.models import GoogleStatus


class GoogleCalendarSchema(ResponseSchema):
    is_available = fields.Boolean()
    status = Choice(GoogleStatus)
    account_email = fields.String(allow_none=True)
    last_synced_at = fields.AwareDateTime(allow_none=True)


class GoogleAuthorizationSchema(ResponseSchema):
    url = fields.String()
