from datetime import timedelta
from io import BytesIO

import pytest

from alaorden.attachments.cleanup_jobs import delete_expired_uploads
from alaorden.attachments.files import MAX_ATTACHMENT_BYTES, open_stored_file
from alaorden.attachments.intake import UPLOAD_LIFETIME
from alaorden.clock import get_now
from dev.providers.simulator.samples import create_sample
from tests.support.factories import create_attachment, queue_message
from tests.support.jobs import run_jobs, run_tick


def upload(api, content=b"%PDF-1.4", file_name="menú.pdf", mime_type="application/pdf", **query):
    return api.post(
        "/attachments", data={"file": (BytesIO(content), file_name, mime_type)}, query=query
    )


@pytest.mark.parametrize(
    ("file_name", "expected_name"),
    [
        ("Cotización año.pdf", "Cotización año.pdf"),
        ("Cotizacio\u0301n.pdf", "Cotización.pdf"),
        ("../../etc/menú.pdf", "menú.pdf"),
        ("foto\u202egpj.exe", "fotogpj.exe"),
        ("..", "archivo.pdf"),
    ],
)
def test_upload_keeps_a_safe_display_name(api, file_name, expected_name):
    assert upload(api, fileName=file_name).json["fileName"] == expected_name


def test_file_at_the_limit_is_accepted(api):
    assert upload(api, bytes(MAX_ATTACHMENT_BYTES)).json["sizeBytes"] == MAX_ATTACHMENT_BYTES


@pytest.mark.parametrize("excess_bytes", [1, 1024 * 1024])
def test_file_past_the_limit_is_refused(api, excess_bytes):
    assert upload(api, bytes(MAX_ATTACHMENT_BYTES + excess_bytes)).json["code"] == "too_large"


def test_empty_file_is_refused(api):
    assert upload(api, b"").json["fieldErrors"] == {"file": "empty_file"}


def test_voice_note_past_the_limit_is_refused(api, monkeypatch):
    monkeypatch.setattr("alaorden.attachments.intake.MAX_VOICE_NOTE_SECONDS", 0)
    monkeypatch.setattr("alaorden.attachments.intake.VOICE_NOTE_TOLERANCE_SECONDS", 0)
    file_name, mime_type, content = create_sample("voice")

    response = upload(api, content, file_name, mime_type, isVoiceNote=True)

    assert response.json["fieldErrors"] == {"file": "voice_note_too_long"}


def test_download_supports_ranges(api):
    attachment_id = upload(api, b"0123456789").json["id"]

    response = api.get(f"/attachments/{attachment_id}", headers={"Range": "bytes=2-4"})

    assert (response.status_code, response.data) == (206, b"234")


def test_html_file_is_served_as_a_sandboxed_download(api):
    attachment_id = upload(api, b"<script></script>", "a.html", "text/html").json["id"]

    headers = api.get(f"/attachments/{attachment_id}").headers

    assert headers["Content-Disposition"].startswith("attachment")
    assert "sandbox" in headers["Content-Security-Policy"]


def test_agent_cannot_download_a_teammates_unsent_upload(api, agent_api):
    assert agent_api.get(f"/attachments/{upload(api).json['id']}").status_code == 404


def test_restricted_agent_cannot_download_a_hidden_chats_file(agent_api, owner, conversation):
    owner.workspace.restrict_agents = True
    conversation.assignee_id = owner.id
    attachment = create_attachment(owner)
    queue_message(conversation, attachments=[attachment])

    assert agent_api.get(f"/attachments/{attachment.id}").status_code == 404


def test_unsent_upload_is_deleted_when_it_expires(owner, time_machine):
    storage_id = create_attachment(owner).storage_id
    time_machine.move_to(get_now() + UPLOAD_LIFETIME + timedelta(minutes=1))

    run_tick(delete_expired_uploads)
    run_jobs()

    with pytest.raises(FileNotFoundError):
        open_stored_file(storage_id)
