from concurrent.futures import ThreadPoolExecutor
from unittest.mock import AsyncMock

import pytest

from tests.api import generate_cards
from tests.support import TIMEOUT_SECONDS, send_concurrently


@pytest.fixture
def client(create_client, model_stub):
    return create_client(ai_base_url=model_stub.base_url, ai_model="test-model")


@pytest.fixture
def exhausted_account(client, account, quota_of_one):
    generate_cards(client, account).raise_for_status()
    return account


def test_25_concurrent_requests_yield_20_successes(client, account, model_stub):
    status_codes = send_concurrently(lambda: generate_cards(client, account), 25)

    assert status_codes == [200] * 20 + [429] * 5
    assert len(model_stub.requests) == 20


def test_quota_blocks_until_midnight_utc(client, exhausted_account, clock):
    clock.advance_time(hours=11, minutes=59)

    response = generate_cards(client, exhausted_account)

    assert response.status_code == 429
    assert response.headers["Retry-After"] == "60"


def test_quota_resets_at_midnight_utc(client, exhausted_account, clock):
    clock.advance_time(hours=12)

    assert generate_cards(client, exhausted_account).status_code == 200


def test_quota_is_per_account(client, exhausted_account, other_account):
    assert generate_cards(client, other_account).status_code == 200


@pytest.mark.usefixtures("quota_of_one")
def test_unexpected_exception_is_not_counted(client, account, create_client):
    failing_generator = AsyncMock(generate_cards=AsyncMock(side_effect=RuntimeError))

    with pytest.raises(RuntimeError):
        generate_cards(create_client(card_generator=failing_generator), account)

    assert generate_cards(client, account).status_code == 200


def test_no_database_connection_is_held_while_waiting_for_the_model(client, account, model_stub):
    model_stub.reply_allowed.clear()

    with ThreadPoolExecutor() as executor:
        future = executor.submit(generate_cards, client, account)
        model_stub.request_received.wait(TIMEOUT_SECONDS)
        connection_count = client.app.state.services.database.engine.pool.checkedout()
        model_stub.reply_allowed.set()

    assert connection_count == 0
    assert future.result().status_code == 200
