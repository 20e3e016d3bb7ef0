from datetime import datetime

import pytest
import time_machine

from alaorden.channels.whatsapp.throughput import STANDARD_THROUGHPUT, THROUGHPUT_SETTING
from tests.support.campaigns import CampaignClient
from tests.support.channels import create_template


@pytest.fixture
def clock(monkeypatch):
    """Stopped on a Tuesday at 10:00 in Bogotá, when the law permits advertising.

    A wait for a message's send time advances it.
    """
    with time_machine.travel(datetime.fromisoformat("2027-02-09T15:00Z"), tick=False) as traveller:
        monkeypatch.setattr("alaorden.campaigns.sending_jobs.sleep", traveller.shift)
        yield traveller


@pytest.fixture
def whatsapp(whatsapp):
    whatsapp.settings = {THROUGHPUT_SETTING: str(STANDARD_THROUGHPUT)}
    return whatsapp


@pytest.fixture
def template(workspace):
    return create_template(workspace, body="Hola {{name}}, ya abrimos.")


@pytest.fixture
def create_campaign(clock, api, whatsapp, template, sends):
    """Create a draft that is ready to launch, on WhatsApp unless `channelId` is given."""

    def create_draft(**values):
        whatsapp_values = {
            "channelId": whatsapp.id,
            "templateId": template.id,
            "templateValues": {"name": "{{name}}"},
            "fallbackName": "veci",
        }
        defaults = {"template": "Hola {{name}}"} if "channelId" in values else whatsapp_values
        return CampaignClient(api, clock, **defaults | values)

    return create_draft
