import pytest

from dev.providers.mail import FakeSmtpServer
from tests.support.emails import connect_email_channel


@pytest.fixture
def smtp_server():
    with FakeSmtpServer() as server:
        yield server


@pytest.fixture
def channel(workspace, smtp_server):
    return connect_email_channel(workspace, smtp_server)
