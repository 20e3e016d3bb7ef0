import logging
from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from alaorden.clock import get_now
from alaorden.config import Config, load_config
from alaorden.database import db
from alaorden.operations.jobs import delete_old_failed_jobs
from alaorden.operations.logs import RedactingFormatter
from alaorden.realtime.jobs import delete_old_events
from alaorden.realtime.models import Event
from dev.server.settings import ROOT_DIRECTORY
from tests.support.database import count_rows
from tests.support.factories import queue_message
from tests.support.jobs import run_tick


def test_server_refuses_to_start_without_its_secrets(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(SystemExit, match="SECRET_KEY: Field required"):
        load_config()


def test_provider_token_is_encrypted_at_rest(whatsapp):
    stored = db.session.scalar(text("SELECT credentials FROM channels WHERE kind = 'whatsapp'"))

    assert whatsapp.credentials["access_token"].encode() not in stored


def test_metrics_are_refused_without_a_configured_token(anonymous_api):
    assert anonymous_api.get("/metrics", headers={"Authorization": "Bearer "}).status_code == 401


def test_metrics_report_the_queue_age(anonymous_api, override_config, conversation):
    override_config(metrics_token="scrape")
    queue_message(conversation)
    db.session.execute(text("UPDATE procrastinate_events SET at = now() - interval '1000 s'"))

    metrics = anonymous_api.get("/metrics", headers={"Authorization": "Bearer scrape"}).text

    assert 'alaorden_queue_age_seconds{queue="interactive"} 10' in metrics


def test_request_rate_is_limited_per_token(anonymous_api, api, override_config, time_machine):
    time_machine.move_to(get_now(), tick=False)
    override_config(max_requests_per_minute=2)
    headers = {"Authorization": f"Bearer {api.get_access_token()}"}

    statuses = [anonymous_api.get("/me", headers=headers).status_code for _ in range(3)]

    assert statuses == [200, 200, 429]


def test_oversized_json_body_is_refused(api):
    assert api.post("/quick-replies", {"body": "a" * 2_000_000}).status_code == 413


def test_request_log_omits_the_query(api, caplog):
    with caplog.at_level(logging.INFO, "alaorden.operations.request_log"):
        api.get("/messages/search?q=secreto")

    assert caplog.records[-1].route == "/messages/search"


def test_unexpected_error_is_logged_without_the_signed_link(anonymous_api, monkeypatch, caplog):
    monkeypatch.setattr("alaorden.attachments.routes.read_public_link", Mock(side_effect=OSError))

    response = anonymous_api.get("/files/signed-secret")

    assert (response.status_code, "signed-secret" in caplog.text) == (500, False)


def test_logged_database_error_omits_the_message_text(conversation):
    message = queue_message(conversation, "Texto privado")
    message.kind = "note"
    with pytest.raises(IntegrityError) as failure:
        db.session.flush()

    logged_text = RedactingFormatter().formatException((failure.type, failure.value, None))

    assert "Texto privado" not in logged_text


def test_old_events_are_deleted(conversation, time_machine):
    time_machine.move_to(get_now() + timedelta(days=4))

    run_tick(delete_old_events)

    assert count_rows(Event) == 0


def test_old_failed_jobs_are_deleted(conversation, time_machine):
    queue_message(conversation)
    db.session.execute(text("UPDATE procrastinate_jobs SET status = 'failed'"))
    time_machine.move_to(get_now() + timedelta(days=15))

    run_tick(delete_old_failed_jobs)

    assert db.session.scalar(text("SELECT count(*) FROM procrastinate_jobs")) == 0


@pytest.mark.parametrize("path", ["server/.env.example", "docs/deployment.md"])
def test_every_setting_is_documented(path):
    document = (ROOT_DIRECTORY / path).read_text(encoding="utf-8")

    assert [name for name in Config.model_fields if name.upper() not in document] == []


def test_unknown_body_field_is_refused(api):
    response = api.post("/quick-replies", {"shortcut": "pago", "body": "Nequi", "color": "azul"})

    assert response.json["fieldErrors"] == {"color": "invalid"}
