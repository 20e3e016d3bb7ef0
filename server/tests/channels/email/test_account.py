import pytest

from alaorden.channels.email import host_guard
from alaorden.channels.email.routes import MAX_ATTEMPTS_PER_HOUR
from alaorden.channels.types import ChannelStatus
from dev.providers.mail import SMTP_PASSWORD
from tests.support.emails import OWN_ADDRESS, post_email, receive_customer_email
from tests.support.jobs import run_jobs
from tests.support.servers import allocate_port


@pytest.fixture
def save_account(api, smtp_server):
    def put_account(**changes):
        account = {
            "address": OWN_ADDRESS,
            "senderName": "La Espiga",
            "smtpHost": "127.0.0.1",
            "smtpPort": smtp_server.port,
            "smtpPassword": SMTP_PASSWORD,
        } | changes
        return api.put("/channels/email", {key: value for key, value in account.items() if value})

    return put_account


def test_working_account_connects_and_gets_a_forwarding_address(save_account):
    account = save_account().json["account"]

    assert account["status"] == "connected"
    assert account["forwardingAddress"].endswith("@entrada.alaorden.test")


def test_password_is_never_returned(api, save_account):
    responses = [save_account(), api.get("/channels/email"), api.get("/channels")]

    assert all(SMTP_PASSWORD not in response.text for response in responses)


def test_wrong_password_is_a_field_error_and_saves_nothing(api, save_account):
    response = save_account(smtpPassword="otra")

    assert response.json["fieldErrors"] == {"smtpPassword": "smtp_login_rejected"}
    assert api.get("/channels/email").json["account"] is None


def test_unreachable_server_is_reported(save_account):
    assert save_account(smtpPort=allocate_port()).json["code"] == "smtp_unreachable"


def test_host_in_a_private_network_is_refused(save_account, monkeypatch):
    monkeypatch.setattr(host_guard, "resolve_addresses", lambda host, port: ["127.0.0.1"])

    response = save_account(smtpHost="smtp.example.com", smtpPort=587)

    assert response.json["fieldErrors"] == {"smtpHost": "smtp_host_forbidden"}


def test_port_that_is_not_for_mail_is_refused(save_account, override_config):
    override_config(allowed_private_smtp_hosts=[])

    assert save_account().json["fieldErrors"] == {"smtpPort": "smtp_port_forbidden"}


def test_host_that_becomes_private_after_connecting_gets_no_email(
    api, channel, smtp_server, override_config
):
    post_email(api)
    override_config(allowed_private_smtp_hosts=[])

    run_jobs()

    assert channel.status is ChannelStatus.ERROR
    assert smtp_server.mailbox.list_emails() == []


def test_editing_without_a_password_keeps_the_saved_one(channel, save_account):
    response = save_account(senderName="Ventas", smtpPassword=None)

    assert response.json["account"]["senderName"] == "Ventas"


def test_saved_password_is_not_sent_to_another_host(channel, save_account):
    response = save_account(smtpHost="localhost", smtpPassword=None)

    assert response.json["fieldErrors"] == {"smtpPassword": "required"}


def test_editing_keeps_the_forwarding_progress(channel, save_account):
    receive_customer_email(channel)

    assert save_account(senderName="Ventas").json["account"]["isReceiving"]


def test_reconnecting_keeps_the_forwarding_address(api, save_account):
    account = save_account().json["account"]
    api.delete(f"/channels/{account['channelId']}/connection")

    assert save_account().json["account"]["forwardingAddress"] == account["forwardingAddress"]


def test_new_password_releases_the_emails_that_waited(api, channel, smtp_server, save_account):
    smtp_server.password = "nueva"
    post_email(api)
    run_jobs()
    assert channel.status is ChannelStatus.ERROR

    save_account(smtpPassword="nueva")
    run_jobs()

    assert len(smtp_server.mailbox.list_emails()) == 1


def test_repeated_attempts_are_limited(save_account):
    for _ in range(MAX_ATTEMPTS_PER_HOUR):
        save_account(smtpPassword="otra")

    assert save_account().status_code == 429


def test_server_without_an_inbound_domain_reports_email_as_unavailable(api, override_config):
    override_config(inbound_email_domain=None)

    assert api.get("/channels/email").json == {"isAvailable": False, "account": None}
