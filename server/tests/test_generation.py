import logging

import pytest

from tests.api import TOPIC, generate_cards
from tests.model_stub import (
    StubReply,
    build_cards_reply,
    build_completion_reply,
    build_error_reply,
    build_plaintext_cards,
)
from tests.support import dump_database, list_error_locations

CARDS = build_plaintext_cards(5)

FAILED_REPLIES = {
    "refusal": build_completion_reply(None, refusal=f"I cannot help with {TOPIC}"),
    "content-filter": build_cards_reply(CARDS, finish_reason="content_filter"),
    "truncated": build_cards_reply(CARDS, finish_reason="length"),
    "content-not-json": build_completion_reply(f"Here are cards on {TOPIC}"),
    "no-usable-card": build_cards_reply([{"front": TOPIC, "back": ""}]),
    "no-choice": StubReply('{"choices": []}'),
    "body-not-json": StubReply("<html>"),
    "status-401": build_error_reply(401, "Incorrect API key"),
    "status-429": build_error_reply(429, "Rate limit reached"),
    "status-500": build_error_reply(500, f"Could not process {TOPIC}"),
    "connection-closed": None,
}


@pytest.fixture
def client(create_client, model_stub):
    return create_client(ai_base_url=model_stub.base_url, ai_model="test-model", ai_api_key="key")


def test_request_uses_the_configured_endpoint_model_and_key(client, account, model_stub):
    generate_cards(client, account)

    [request] = model_stub.requests
    assert request["path"] == "/v1/chat/completions"
    assert request["headers"]["Authorization"] == "Bearer key"
    assert request["body"]["model"] == "test-model"


def test_request_asks_for_structured_cards_on_the_topic(client, account, model_stub):
    generate_cards(client, account, count=7)

    body = model_stub.requests[0]["body"]
    assert body.keys() == {"model", "messages", "response_format"}
    assert body["response_format"]["type"] == "json_schema"
    assert "exactly 7 cards" in body["messages"][0]["content"]
    assert body["messages"][1] == {"role": "user", "content": TOPIC}


def test_cards_are_cut_to_the_count(client, account, model_stub):
    model_stub.replies = [build_cards_reply(build_plaintext_cards(8))]

    assert generate_cards(client, account, count=5).json() == {"cards": CARDS}


def test_unusable_cards_are_dropped(client, account, model_stub):
    unusable_cards = [
        {"front": " ", "back": "Empty front"},
        {"front": "Missing back"},
        {"front": "Long back", "back": "a" * 2001},
        {"front": "Long notes", "back": "Answer", "notes": "a" * 4001},
        {"front": "QUESTION  0", "back": "Duplicate front"},
        "Not an object",
    ]
    model_stub.replies = [build_cards_reply([CARDS[0], *unusable_cards, CARDS[1]])]

    assert generate_cards(client, account).json() == {"cards": CARDS[:2]}


def test_empty_notes_are_omitted(client, account, model_stub):
    cards = [CARDS[0] | {"notes": "Context"}, CARDS[1] | {"notes": " "}, CARDS[2] | {"notes": None}]
    model_stub.replies = [build_cards_reply(cards)]

    assert generate_cards(client, account).json() == {"cards": [cards[0], CARDS[1], CARDS[2]]}


def test_server_error_is_retried(client, account, model_stub):
    model_stub.replies = [build_error_reply(500, "Overloaded"), build_cards_reply(CARDS)]

    assert generate_cards(client, account).json() == {"cards": CARDS}


@pytest.mark.usefixtures("quota_of_one")
@pytest.mark.parametrize("failure", list(FAILED_REPLIES))
def test_model_failure_returns_502_and_is_not_counted(client, account, model_stub, failure):
    model_stub.replies = [FAILED_REPLIES[failure]]

    failed_response = generate_cards(client, account)
    model_stub.replies = [build_cards_reply(CARDS)]
    next_response = generate_cards(client, account)

    assert (failed_response.status_code, next_response.status_code) == (502, 200)


@pytest.mark.usefixtures("quota_of_one")
def test_timeout_returns_502_and_is_not_counted(client, account, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr("app.generation.generator.TOTAL_TIMEOUT_SECONDS", 0)
        failed_response = generate_cards(client, account)
    next_response = generate_cards(client, account)

    assert (failed_response.status_code, next_response.status_code) == (502, 200)


@pytest.mark.parametrize(
    "reply",
    [
        build_cards_reply([{"front": TOPIC, "back": TOPIC}]),
        FAILED_REPLIES["refusal"],
        FAILED_REPLIES["content-not-json"],
        FAILED_REPLIES["status-500"],
    ],
)
def test_topic_and_reply_are_never_logged_or_stored(
    client, account, model_stub, database, caplog, reply
):
    caplog.set_level(logging.DEBUG)
    model_stub.replies = [reply]

    generate_cards(client, account)

    assert TOPIC not in caplog.text
    assert TOPIC not in dump_database(database)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("topic", "Baroque   "),
        pytest.param("topic", "a" * 501, id="long-topic"),
        ("count", 4),
        ("count", 51),
    ],
)
def test_invalid_request_does_not_reach_the_model(client, account, model_stub, field, value):
    response = generate_cards(client, account, **{field: value})

    assert list_error_locations(response) == [["body", field]]
    assert model_stub.requests == []


def test_api_key_is_optional(create_client, account, model_stub):
    client = create_client(ai_base_url=model_stub.base_url, ai_model="test-model")

    assert generate_cards(client, account).status_code == 200


def test_generation_is_unavailable_without_a_base_url(create_client, account):
    assert generate_cards(create_client(), account).status_code == 503
