import re

import pytest

from app.accounts.passwords import verify_password
from tests.api import create_vault, get_vault, refresh_session, request_reset, sign_in
from tests.builders import build_credentials, build_vault, generate_base64
from tests.support import dump_database, send_concurrently

NEW_PASSWORD = generate_base64(32)


def request_code(client, account, mailer):
    request_reset(client, account.email).raise_for_status()
    return re.search(r"\b\d{6}\b", mailer.messages[-1]["body"]).group()


def confirm_reset(client, account, code):
    body = {"email": account.email, "code": code, "password": NEW_PASSWORD}
    return client.post("/auth/reset/confirm", json=body)


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


@pytest.fixture
def code(client, account, mailer):
    return request_code(client, account, mailer)


def test_reset_replaces_the_password(client, account, code):
    confirm_reset(client, account, code)

    assert sign_in(client, {"email": account.email, "password": NEW_PASSWORD}).status_code == 200
    assert sign_in(client, account.credentials).status_code == 401


def test_reset_revokes_existing_tokens(client, account, code):
    confirm_reset(client, account, code)

    assert refresh_session(client, account).status_code == 401


def test_reset_returns_a_session_with_the_unchanged_vault(client, account, code):
    vault = create_vault(client, account, build_vault()).json()

    account.token = confirm_reset(client, account, code).json()["token"]

    assert get_vault(client, account).json() == vault


def test_unknown_email_gets_the_same_response_and_no_mail(client, account, mailer):
    known_response = request_reset(client, account.email)
    unknown_response = request_reset(client, "unknown@example.com")

    assert known_response.status_code == unknown_response.status_code == 204
    assert [message["recipient"] for message in mailer.messages] == [account.email]


def test_code_is_not_stored_in_plaintext(database, code):
    assert f"'{code}'" not in dump_database(database)


def test_code_is_single_use_under_concurrent_requests(client, account, code):
    status_codes = send_concurrently(lambda: confirm_reset(client, account, code), 3)

    assert status_codes == [200, 400, 400]


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(899, 200), (900, 400)])
def test_code_expires_after_15_minutes(client, account, code, clock, age_seconds, expected_status):
    clock.advance_time(seconds=age_seconds)

    assert confirm_reset(client, account, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(client, account, code, failure_count, expected_status):
    send_concurrently(lambda: confirm_reset(client, account, build_wrong_code(code)), failure_count)

    assert confirm_reset(client, account, code).status_code == expected_status


def test_wrong_code_keeps_the_password(client, account, code):
    confirm_reset(client, account, build_wrong_code(code))

    assert sign_in(client, account.credentials).status_code == 200


def test_code_is_invalid_for_another_account(client, other_account, code):
    assert confirm_reset(client, other_account, code).status_code == 400


def test_resend_replaces_the_code(client, account, code, mailer):
    new_code = request_code(client, account, mailer)

    assert confirm_reset(client, account, code).status_code == 400
    assert confirm_reset(client, account, new_code).status_code == 200


@pytest.mark.parametrize("email", ["learner@example.com", "unknown@example.com"])
def test_resends_do_not_clear_the_daily_limit(client, account, clock, email):
    for _ in range(5):
        request_reset(client, email).raise_for_status()
        clock.advance_time(hours=4)

    assert request_reset(client, email).status_code == 429


def test_daily_limit_expires_after_24_hours(client, account, clock):
    for _ in range(5):
        request_reset(client, account.email)

    clock.advance_time(hours=24)

    assert request_reset(client, account.email).status_code == 204


def test_reset_clears_the_signin_limit_of_the_email(create_client, account, code):
    client = create_client(signin_failures_per_email=1)
    sign_in(client, build_credentials(account.email))

    confirm_reset(client, account, code)

    assert sign_in(client, {"email": account.email, "password": NEW_PASSWORD}).status_code == 200


def test_signin_fails_if_a_reset_commits_during_verification(client, account, code, monkeypatch):
    def verify_after_reset(password, password_hash):
        confirm_reset(client, account, code).raise_for_status()
        return verify_password(password, password_hash)

    monkeypatch.setattr("app.accounts.router.verify_password", verify_after_reset)

    assert sign_in(client, account.credentials).status_code == 401


def test_reset_is_unavailable_without_smtp_host(create_client):
    response = request_reset(create_client(mailer=None), "learner@example.com")

    assert response.status_code == 503
