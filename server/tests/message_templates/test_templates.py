from datetime import timedelta

import pytest

from alaorden.channels.types import ChannelKind, ChannelStatus, SendState
from alaorden.clock import get_now
from alaorden.message_templates.jobs import poll_pending_reviews, refresh_templates
from alaorden.message_templates.rendering import find_approved_template
from dev.providers.client import create_fake_account
from dev.providers.demo_templates import DEMO_TEMPLATES, build_template
from dev.providers.simulator.samples import create_sample
from tests.support import factories
from tests.support.channels import create_template, fetch_messages
from tests.support.jobs import run_jobs, run_tick

NEW_TEMPLATE = {
    "name": "pedido_listo",
    "category": "utility",
    "body": "Hola {{name}}, tu pedido está listo.",
    "examples": {"name": "Ana"},
}


@pytest.fixture
def account(providers_url):
    return create_fake_account(providers_url, ChannelKind.WHATSAPP)


@pytest.fixture(autouse=True)
def channel(workspace, account):
    return factories.create_channel(workspace, account=account)


@pytest.fixture
def expired_chat(channel):
    return factories.receive_message(channel, sent_at=get_now() - timedelta(hours=25)).conversation


@pytest.fixture
def photo(owner):
    name, mime_type, content = create_sample("image")
    attachment = factories.create_attachment(owner, content, name, mime_type)
    run_jobs()
    return attachment


def sync_templates(api, account, definitions):
    account.set_templates(definitions)
    return api.post("/templates/sync").json["items"]


def create_approved_template(api, account, **changes):
    template = api.post("/templates", NEW_TEMPLATE | changes).json
    account.review_template(template["name"], "APPROVED")
    run_jobs()
    return template


def send_template(api, template, conversation, values, **fields):
    body = {"conversationId": conversation.id, "clientId": "client-1", "values": values, **fields}
    response = api.post(f"/templates/{template['id']}/messages", body)
    run_jobs()
    return response


def test_sync_reads_every_page(api, account):
    assert len(sync_templates(api, account, DEMO_TEMPLATES)) == len(DEMO_TEMPLATES)


def test_sync_keeps_the_ids_of_known_templates(api, account):
    assert sync_templates(api, account, DEMO_TEMPLATES) == sync_templates(
        api, account, DEMO_TEMPLATES
    )


def test_sync_removes_a_template_deleted_at_meta(api, account):
    sync_templates(api, account, DEMO_TEMPLATES)
    assert sync_templates(api, account, []) == []


@pytest.mark.parametrize(
    "component",
    [
        {"type": "HEADER", "format": "TEXT", "text": "Pedido {{number}}"},
        {"type": "HEADER", "format": "LOCATION"},
        {"type": "BUTTONS", "buttons": [{"type": "URL", "url": "https://x.example/{{1}}"}]},
        {"type": "CAROUSEL"},
    ],
)
def test_template_that_needs_other_values_cannot_be_sent(api, account, component):
    definition = build_template("1", "especial", "Hola, ya abrimos.", {})
    definition["components"].append(component)
    assert not sync_templates(api, account, [definition])[0]["canSend"]


def test_token_error_during_a_sync_sets_the_channel_to_error(api, account, channel):
    account.revoke_token()
    assert api.post("/templates/sync").json["code"] == "whatsapp_not_connected"
    assert channel.status is ChannelStatus.ERROR


def test_default_templates_are_submitted_once(account, channel):
    for _ in range(2):
        refresh_templates.enqueue(channel.id, creates_defaults=True)
    run_jobs()
    names = [template["name"] for template in account.get_state()["templates"]]
    assert names == ["appointment_reminder", "retomar_conversacion"]


def test_new_template_waits_for_review(api):
    template = api.post("/templates", NEW_TEMPLATE).json
    assert (template["status"], template["canSend"]) == ("pending", False)


def test_rejection_arrives_with_its_reason(api, account):
    api.post("/templates", NEW_TEMPLATE)
    account.review_template("pedido_listo", "REJECTED")
    run_jobs()
    [template] = api.get("/templates").json["items"]
    assert (template["status"], template["rejectionReason"]) == ("rejected", "INCORRECT_CATEGORY")


def test_review_is_polled_when_no_webhook_comes(api, account):
    api.post("/templates", NEW_TEMPLATE)
    [definition] = account.get_state()["templates"]
    account.set_templates([definition | {"status": "APPROVED"}])
    run_tick(poll_pending_reviews)
    run_jobs()
    assert api.get("/templates").json["items"][0]["status"] == "approved"


@pytest.mark.parametrize(
    ("changes", "field_errors"),
    [
        ({"name": "Pedido listo"}, {"name": "invalid"}),
        ({"body": "{{name}}, tu pedido"}, {"body": "misplaced_variable"}),
        ({"body": "Gracias, {{name}}."}, {"body": "misplaced_variable"}),
        ({"body": "Hola {{name}} {{name}} hoy"}, {"body": "misplaced_variable"}),
        ({"body": "Hola {{Mi Nombre}}, hoy"}, {"body": "invalid_variable"}),
        ({"examples": {"name": " "}}, {"examples.name": "required"}),
    ],
)
def test_template_that_meta_would_refuse_has_a_field_error(api, changes, field_errors):
    assert api.post("/templates", NEW_TEMPLATE | changes).json["fieldErrors"] == field_errors


def test_name_in_use_has_a_field_error(api):
    api.post("/templates", NEW_TEMPLATE)
    assert api.post("/templates", NEW_TEMPLATE).json["fieldErrors"] == {"name": "taken"}


def test_deleting_removes_the_template_at_meta(api, account):
    api.delete(f"/templates/{api.post('/templates', NEW_TEMPLATE).json['id']}")
    assert account.get_state()["templates"] == api.get("/templates").json["items"] == []


def test_agent_sends_a_template_after_the_window_closed(api, agent_api, account, expired_chat):
    template = create_approved_template(api, account)
    message = send_template(agent_api, template, expired_chat, {"name": "Luz\n Dary"}).json
    [sent] = account.list_sent_messages()
    assert message["body"] == sent["text"] == "Hola Luz Dary, tu pedido está listo."


def test_value_that_looks_like_a_variable_stays_text(api, account, expired_chat):
    template = create_approved_template(api, account)
    message = send_template(api, template, expired_chat, {"name": r"{{name}} \1"}).json
    assert message["body"].startswith(r"Hola {{name}} \1,")


def test_positional_values_are_sent_in_numeric_order(api, account, expired_chat):
    definition = build_template("1", "cita", "Hola {{1}}, ven el {{2}} por favor.", {})
    [template] = sync_templates(api, account, [definition])
    send_template(api, template, expired_chat, {"2": "lunes", "1": "Ana"})
    assert account.list_sent_messages()[0]["text"] == "Hola Ana, ven el lunes por favor."


def test_repeated_client_id_sends_once(api, account, expired_chat):
    template = create_approved_template(api, account)
    for _ in range(2):
        send_template(api, template, expired_chat, {"name": "Ana"})
    assert len(account.list_sent_messages()) == 1


def test_empty_value_is_refused(api, account, expired_chat):
    response = send_template(api, create_approved_template(api, account), expired_chat, {})
    assert response.json["fieldErrors"] == {"values.name": "required"}


def test_pending_template_is_refused(api, expired_chat):
    template = api.post("/templates", NEW_TEMPLATE).json
    response = send_template(api, template, expired_chat, {"name": "Ana"})
    assert response.json["fieldErrors"] == {"templateId": "template_not_approved"}


def test_template_is_refused_on_another_channel(api, account, workspace):
    telegram = factories.create_channel(workspace, ChannelKind.TELEGRAM)
    chat = factories.receive_message(telegram).conversation
    response = send_template(api, create_approved_template(api, account), chat, {"name": "Ana"})
    assert response.json["fieldErrors"] == {"conversationId": "invalid"}


def test_header_photo_is_sent_with_the_template(api, agent_api, account, expired_chat, photo):
    template = create_approved_template(api, account, headerAttachmentId=photo.id)
    send_template(agent_api, template, expired_chat, {"name": "Ana"})
    assert fetch_messages(expired_chat.channel)[-1].send_state is SendState.SENT
    assert account.list_sent_messages()[0]["file"]["name"] == "torta.jpg"


def test_header_photo_is_uploaded_once_for_several_sends(api, account, expired_chat, photo):
    template = create_approved_template(api, account, headerAttachmentId=photo.id)
    for name in ["Ana", "Yeison"]:
        send_template(api, template, expired_chat, {"name": name}, clientId=name)
    first, second = account.list_sent_messages()
    assert first["file"]["id"] == second["file"]["id"]


def test_file_is_refused_for_a_template_without_a_media_header(api, account, expired_chat, photo):
    template = create_approved_template(api, account)
    response = send_template(api, template, expired_chat, {"name": "Ana"}, attachmentId=photo.id)
    assert response.json["fieldErrors"] == {"attachmentId": "header_mismatch"}


def test_lookup_by_name_prefers_spanish(workspace):
    create_template(workspace, language="en_US")
    spanish = create_template(workspace, language="es")
    assert find_approved_template(workspace.id, spanish.name) is spanish
