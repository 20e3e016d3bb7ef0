from datetime import timedelta
from urllib.parse import parse_qsl, urlsplit

import httpx
import pytest

from alaorden.appointments.google.jobs import enqueue_due_synchronizations
from dev.providers import create_providers_app
from dev.providers.google.state import get_fake_google
from tests.support.jobs import run_jobs, run_tick
from tests.support.servers import allocate_port, serve_in_thread


@pytest.fixture(scope="session")
def google_server():
    port, app = allocate_port(), create_providers_app(None)
    with serve_in_thread(app, port):
        yield f"http://127.0.0.1:{port}/google", get_fake_google(app)


@pytest.fixture
def fake_google(google_server, override_config):
    url, google = google_server
    google.accounts.clear()
    override_config(
        google_authorize_url=f"{url}/authorize",
        google_token_url=f"{url}/token",
        google_calendar_url=f"{url}/calendar/v3",
    )
    return google


@pytest.fixture
def answer_consent(fake_google):
    """Answer Google's consent page, and return the query of its redirect to the callback."""

    def submit_consent(api, email="camila@example.com", decision="allow"):
        url = api.post("/google-calendar/authorization").json["url"]
        response = httpx.post(url, data={"email": email, "decision": decision})
        return dict(parse_qsl(urlsplit(response.headers["Location"]).query))

    return submit_consent


@pytest.fixture
def poll_google(clock):
    """Run the worker's next periodic synchronization."""

    def run_poll(delay=timedelta(minutes=3)):
        clock.shift(delay)
        run_tick(enqueue_due_synchronizations)
        run_jobs()

    return run_poll


@pytest.fixture
def connect_google(fake_google, answer_consent, anonymous_api, poll_google):
    def connect_account(api, email="camila@example.com"):
        anonymous_api.post("/authorize/google/callback", data=answer_consent(api, email))
        poll_google()
        return fake_google.get_account(email)

    return connect_account


@pytest.fixture
def account(api, connect_google):
    """The owner's Google account, connected and synchronized once."""
    return connect_google(api)


@pytest.fixture
def appointment(api, account, post_appointment):
    """An appointment on 15 March at 10:00 that is already in Google."""
    path = f"/appointments/{post_appointment(title='Degustación', remind=True)['id']}"
    run_jobs()
    return api.get(path).json | {"path": path}
