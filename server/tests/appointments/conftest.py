from datetime import datetime

import pytest
import time_machine

from tests.support.factories import ANA, create_contact


@pytest.fixture(autouse=True)
def clock():
    """Starts on Wednesday 10 March 2027 at 09:00 in Bogotá."""
    with time_machine.travel(datetime.fromisoformat("2027-03-10T14:00Z").timestamp()) as clock:
        yield clock


@pytest.fixture
def contact(workspace):
    return create_contact(workspace, phone=ANA.phone, email="ana@example.com")


@pytest.fixture
def post_appointment(api, contact):
    def create_appointment(start="2027-03-15T10:00-05:00", **fields):
        body = {"contactId": contact.id, "type": "meeting", "start": start, "durationMin": 60}
        response = api.post("/appointments", body | fields)
        assert response.status_code == 201, response.json
        return response.json

    return create_appointment
