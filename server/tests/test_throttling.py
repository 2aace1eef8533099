import pytest
from fastapi.testclient import TestClient

from tests.api import request_reset, sign_in, sign_up
from tests.builders import build_credentials
from tests.support import dump_database, send_concurrently


@pytest.fixture
def client(create_client):
    return create_client(
        signin_failures_per_email=2,
        signin_failures_per_ip=3,
        signups_per_ip=2,
        reset_requests_per_ip=1,
    )


def fail_signin(client, email, attempt_count=1):
    for _ in range(attempt_count):
        assert sign_in(client, build_credentials(email)).status_code == 401


def test_repeated_failures_block_even_the_correct_password(client, account, clock):
    fail_signin(client, account.email, 2)
    clock.advance_time(minutes=5)

    response = sign_in(client, account.credentials)

    assert response.status_code == 429
    assert response.headers["Retry-After"] == "600"


def test_signin_limit_expires_after_15_minutes(client, account, clock):
    fail_signin(client, account.email, 2)

    clock.advance_time(minutes=15)

    assert sign_in(client, account.credentials).status_code == 200


def test_successful_signins_are_not_counted(client, account):
    status_codes = [sign_in(client, account.credentials).status_code for _ in range(4)]

    assert status_codes == [200] * 4


def test_email_limit_does_not_block_other_accounts(client, account, other_account):
    fail_signin(client, account.email, 2)

    assert sign_in(client, other_account.credentials).status_code == 200


def test_concurrent_failures_cannot_exceed_the_limit(client, account):
    status_codes = send_concurrently(lambda: sign_in(client, build_credentials(account.email)), 6)

    assert status_codes == [401] * 2 + [429] * 4


def test_ip_limit_blocks_one_address_for_all_emails(client, account):
    other_client = TestClient(client.app, client=("192.0.2.1", 50000))

    for index in range(3):
        fail_signin(other_client, f"unknown{index}@example.com")

    assert sign_in(other_client, account.credentials).status_code == 429
    assert sign_in(client, account.credentials).status_code == 200


def test_app_instances_share_the_counters(client, account, create_client):
    fail_signin(client, account.email, 2)

    response = sign_in(create_client(signin_failures_per_email=2), account.credentials)

    assert response.status_code == 429


def test_signups_are_limited_per_ip(client):
    responses = [sign_up(client, build_credentials(f"{index}@example.com")) for index in range(3)]

    assert [response.status_code for response in responses] == [201, 201, 429]


def test_reset_requests_are_limited_per_ip(client):
    request_reset(client, "first@example.com")

    assert request_reset(client, "second@example.com").status_code == 429


def test_reset_confirmations_are_limited_per_ip(client):
    body = {**build_credentials(), "code": "123456"}

    responses = [client.post("/auth/reset/confirm", json=body) for _ in range(2)]

    assert [response.status_code for response in responses] == [400, 429]


def test_counters_store_no_email_or_ip_address(client, database):
    fail_signin(TestClient(client.app, client=("192.0.2.1", 50000)), "unknown@example.com")

    dump = dump_database(database)

    assert "unknown@example.com" not in dump
    assert "192.0.2.1" not in dump
