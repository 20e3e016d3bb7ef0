import re
from datetime import timedelta

import pytest

from alaorden.accounts.passwords import MAX_RESET_GUESSES, MAX_RESET_REQUESTS
from alaorden.clock import get_now
from dev.providers.mail import FakeSmtpServer
from tests.support.api_client import ApiClient
from tests.support.factories import PASSWORD
from tests.support.jobs import run_jobs

NEW_PASSWORD = "another-password"
PASSWORD_CHANGE = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
INVALID_CODE = {"code": "invalid_reset_code"}


@pytest.fixture
def email(owner):
    return owner.user.email


@pytest.fixture
def mailbox(override_config):
    with FakeSmtpServer() as server:
        override_config(smtp_port=server.port)
        yield server.mailbox


def log_in(email, password):
    return ApiClient().post("/auth/login", {"email": email, "password": password})


def request_reset(email):
    response = ApiClient().post("/auth/password-reset", {"email": email})
    run_jobs()
    return response


def request_code(mailbox, email):
    request_reset(email)
    return re.search(r"\d{8}", mailbox.list_emails(email)[-1].body)[0]


def confirm_reset(email, code):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return ApiClient().post("/auth/password-reset/confirmation", body)


def test_changed_password_replaces_the_previous_one(api, email):
    api.post("/me/password", PASSWORD_CHANGE)

    assert log_in(email, PASSWORD).status_code == 401
    assert log_in(email, NEW_PASSWORD).status_code == 200


def test_change_needs_the_current_password(api):
    response = api.post("/me/password", PASSWORD_CHANGE | {"currentPassword": "incorrect"})

    assert response.json["fieldErrors"] == {"currentPassword": "wrong_password"}


def test_change_signs_out_only_the_other_devices(api, owner):
    other_device = ApiClient(owner)

    api.post("/me/password", PASSWORD_CHANGE)

    assert (api.get("/me").status_code, other_device.get("/me").status_code) == (200, 401)


def test_change_invalidates_a_pending_reset_code(api, mailbox, email):
    code = request_code(mailbox, email)

    api.post("/me/password", PASSWORD_CHANGE)

    assert confirm_reset(email, code).json["fieldErrors"] == INVALID_CODE


def test_emailed_code_sets_a_new_password(mailbox, email):
    confirm_reset(email, request_code(mailbox, email))

    assert log_in(email, NEW_PASSWORD).status_code == 200


def test_reset_signs_out_every_device(api, mailbox, email):
    confirm_reset(email, request_code(mailbox, email))

    assert api.get("/me").status_code == 401


def test_unknown_address_gets_the_same_responses(mailbox, email):
    known, unknown = (
        (request_reset(address).status_code, confirm_reset(address, "incorrect").json)
        for address in (email, "nadie@example.com")
    )

    assert known == unknown


def test_unknown_address_gets_no_email(mailbox):
    request_reset("nadie@example.com")

    assert mailbox.list_emails() == []


def test_code_works_once(mailbox, email):
    code = request_code(mailbox, email)
    confirm_reset(email, code)

    assert confirm_reset(email, code).json["fieldErrors"] == INVALID_CODE


def test_code_works_only_for_its_address(mailbox, email, agent):
    code = request_code(mailbox, email)
    request_reset(agent.user.email)

    assert confirm_reset(agent.user.email, code).json["fieldErrors"] == INVALID_CODE


def test_new_code_replaces_the_previous_one(mailbox, email):
    first_code = request_code(mailbox, email)
    request_reset(email)

    assert confirm_reset(email, first_code).json["fieldErrors"] == INVALID_CODE


def test_code_expires_after_15_minutes(mailbox, email, time_machine):
    code = request_code(mailbox, email)
    time_machine.move_to(get_now() + timedelta(minutes=16))

    assert confirm_reset(email, code).json["fieldErrors"] == INVALID_CODE


def test_correct_code_is_refused_after_too_many_wrong_ones(mailbox, email):
    code = request_code(mailbox, email)
    for _ in range(MAX_RESET_GUESSES):
        confirm_reset(email, "incorrect")

    assert confirm_reset(email, code).status_code == 429


def test_emails_to_one_address_are_limited(mailbox, email):
    for _ in range(MAX_RESET_REQUESTS + 1):
        request_reset(email)

    assert len(mailbox.list_emails(email)) == MAX_RESET_REQUESTS


def test_request_says_when_the_server_cannot_send_email(override_config, email):
    override_config(smtp_host=None)

    assert request_reset(email).json["code"] == "password_reset_unavailable"
