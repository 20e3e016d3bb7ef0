from datetime import timedelta

import pytest

from alaorden.accounts.login import MAX_ATTEMPTS_PER_EMAIL, THROTTLE_WINDOW
from alaorden.clock import get_now
from tests.support.factories import PASSWORD

SIGNUP = {
    "email": "Camila@Example.com",
    "password": PASSWORD,
    "displayName": "Camila",
    "workspaceName": "La Espiga",
}


@pytest.fixture
def tokens(anonymous_api):
    return anonymous_api.post("/auth/signup", SIGNUP).json


def log_in(api, email="camila@example.com", password=PASSWORD):
    return api.post("/auth/login", {"email": email, "password": password})


def post_refresh(api, tokens):
    return api.post("/auth/refresh", {"refreshToken": tokens["refreshToken"]})


def get_account(api, token):
    return api.get("/me", headers={"Authorization": f"Bearer {token}"})


def exhaust_attempts(api):
    for _ in range(MAX_ATTEMPTS_PER_EMAIL):
        log_in(api, password="wrong-password")


def test_signup_creates_the_owner_of_a_new_workspace(tokens):
    assert (tokens["member"]["role"], tokens["workspace"]["name"]) == ("owner", "La Espiga")


def test_signup_refuses_a_taken_email_in_another_case(anonymous_api, tokens):
    response = anonymous_api.post("/auth/signup", SIGNUP | {"email": "CAMILA@example.com"})

    assert response.json["fieldErrors"] == {"email": "email_taken"}


def test_signup_names_each_invalid_field(anonymous_api):
    request = {"email": "camila", "password": "corta", "displayName": "a\x00"}

    assert anonymous_api.post("/auth/signup", request).json["fieldErrors"] == {
        "email": "invalid",
        "password": "too_short",
        "displayName": "invalid",
        "workspaceName": "required",
    }


def test_login_ignores_the_case_of_the_email(anonymous_api, tokens):
    assert log_in(anonymous_api, "CAMILA@EXAMPLE.COM").json["member"] == tokens["member"]


def test_unknown_email_and_wrong_password_get_the_same_error(anonymous_api, tokens):
    unknown_email = log_in(anonymous_api, email="nadie@example.com")
    wrong_password = log_in(anonymous_api, password="wrong-password")

    assert (unknown_email.status_code, unknown_email.json) == (401, wrong_password.json)


def test_login_is_throttled_after_repeated_failures(anonymous_api, tokens):
    exhaust_attempts(anonymous_api)

    assert log_in(anonymous_api).status_code == 429


def test_throttle_ends_with_its_window(anonymous_api, tokens, time_machine):
    exhaust_attempts(anonymous_api)

    time_machine.move_to(get_now() + THROTTLE_WINDOW)

    assert log_in(anonymous_api).status_code == 200


def test_access_token_expires(anonymous_api, tokens, time_machine):
    time_machine.move_to(get_now() + timedelta(minutes=16))

    assert get_account(anonymous_api, tokens["accessToken"]).status_code == 401


def test_refresh_token_is_not_an_access_token(anonymous_api, tokens):
    assert get_account(anonymous_api, tokens["refreshToken"]).status_code == 401


def test_refresh_can_be_repeated_when_its_response_was_lost(anonymous_api, tokens):
    post_refresh(anonymous_api, tokens)

    new_tokens = post_refresh(anonymous_api, tokens).json

    assert get_account(anonymous_api, new_tokens["accessToken"]).status_code == 200


def test_reusing_a_retired_refresh_token_revokes_the_session(anonymous_api, tokens):
    new_tokens = post_refresh(anonymous_api, tokens).json
    get_account(anonymous_api, new_tokens["accessToken"])

    post_refresh(anonymous_api, tokens)

    assert get_account(anonymous_api, new_tokens["accessToken"]).status_code == 401


def test_logout_revokes_the_refresh_token(anonymous_api, tokens):
    anonymous_api.post("/auth/logout", headers={"Authorization": f"Bearer {tokens['accessToken']}"})

    assert post_refresh(anonymous_api, tokens).status_code == 401
