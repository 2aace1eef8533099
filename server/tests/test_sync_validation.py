import json
import math

import pytest

from app.main import MAX_BODY_BYTES
from tests.api import pull_changes, push_changes
from tests.builders import build_card, build_deck, build_review_log, build_settings, generate_base64
from tests.support import list_error_locations

PLAINTEXT = "Capital of Peru"

ROW_BUILDERS = {"decks": build_deck, "cards": build_card, "reviewLogs": build_review_log}

INVALID_FIELDS = {
    "malformed-id": ("decks", "id", PLAINTEXT),
    "plaintext-name": ("decks", "name", PLAINTEXT),
    "null-name": ("decks", "name", None),
    "oversized-description": ("decks", "description", "A" * 2768),
    "nul-byte": ("decks", "icon", "A" * 55 + "\0"),
    "lone-surrogate": ("decks", "sourceLibraryId", "\ud800"),
    "negative-time": ("decks", "updatedAt", -1),
    "time-over-int64": ("decks", "createdAt", 2**63),
    "number-as-boolean": ("decks", "deleted", 0),
    "39-byte-ciphertext": ("cards", "front", generate_base64(39)),
    "unpadded-base64": ("cards", "front", "A" * 58),
    "url-safe-base64": ("cards", "back", "_" * 56),
    "trailing-newline": ("cards", "back", "A" * 56 + "\n"),
    "oversized-notes": ("cards", "notes", "A" * 21_436),
    "unknown-state": ("cards", "state", PLAINTEXT),
    "nan": ("cards", "stability", math.nan),
    "difficulty-over-10": ("cards", "difficulty", 10.1),
    "fractional-time": ("cards", "due", 1.5),
    "count-over-int32": ("cards", "reps", 2**31),
    "string-as-count": ("cards", "lapses", "1"),
    "rating-5": ("reviewLogs", "rating", 5),
    "infinity": ("reviewLogs", "elapsedDays", math.inf),
    "integer-over-float64": ("reviewLogs", "elapsedDays", 10**400),
}


def post_content(client, account, content):
    headers = {**account.headers, "Content-Type": "application/json"}
    return client.post("/sync/push", content=content, headers=headers)


def post_rows(client, account, **rows):
    # Unlike the HTTP client's encoder, json.dumps accepts NaN and lone surrogates.
    return post_content(client, account, json.dumps({"since": 0, **rows}))


@pytest.mark.parametrize(
    ("table", "field", "value"), list(INVALID_FIELDS.values()), ids=list(INVALID_FIELDS)
)
def test_invalid_field_rejects_the_batch(client, account, caplog, table, field, value):
    build_row = ROW_BUILDERS[table]

    response = post_rows(client, account, **{table: [build_row(), build_row(**{field: value})]})

    assert response.status_code == 422
    assert list_error_locations(response) == [["body", table, 1, field]]
    assert response.json()["detail"][0].keys() == {"loc", "msg", "type"}
    assert PLAINTEXT not in response.text + caplog.text
    assert pull_changes(client, account)[table] == []


@pytest.mark.parametrize(
    ("field", "value"), [("reminderTime", "24:00"), ("newPerDay", 201), ("targetRetention", 0.69)]
)
def test_invalid_setting_is_rejected(client, account, field, value):
    response = post_rows(client, account, settings=build_settings(**{field: value}))

    assert list_error_locations(response) == [["body", "settings", field]]
    assert pull_changes(client, account)["settings"] is None


def test_values_at_the_limits_are_stored(client, account):
    # Four UTF-8 bytes per character, a block of padding, the nonce and the tag.
    card = build_card(
        front=generate_base64(40),
        back=generate_base64(2000 * 4 + 32 + 40),
        notes=generate_base64(4000 * 4 + 32 + 40),
        stability=36_500,
        difficulty=5e-324,
        due=8_640_000_000_000_000,
        reps=2**31 - 1,
    )

    push_changes(client, account, cards=[card])

    assert pull_changes(client, account)["cards"] == [card]


def test_missing_field_is_named(client, account):
    card = build_card()
    del card["deckId"]

    response = post_rows(client, account, cards=[card])

    assert list_error_locations(response) == [["body", "cards", 0, "deckId"]]


def test_tombstone_with_ciphertext_is_rejected(client, account):
    response = post_rows(client, account, decks=[build_deck(deleted=True)])

    assert list_error_locations(response) == [["body", "decks", 0, "name"]]


def test_duplicate_id_is_reported_at_the_repeated_row(client, account):
    card = build_card()

    response = post_rows(client, account, cards=[card, build_card(), card])

    assert list_error_locations(response) == [["body", "cards", 2, "id"]]
    assert card["id"] not in response.text
    assert pull_changes(client, account)["cards"] == []


def test_more_than_1000_rows_across_tables_are_rejected(client, account):
    decks = [build_deck() for _ in range(1000)]

    response = post_rows(client, account, decks=decks, settings=build_settings())

    assert response.status_code == 422
    assert response.json()["detail"][0]["type"] == "too_many_rows"


@pytest.mark.parametrize(
    ("content", "expected_status"),
    [
        pytest.param(f'{{"since": "{PLAINTEXT}', 422, id="truncated"),
        pytest.param(f'["{PLAINTEXT}"]', 422, id="array"),
        pytest.param(b'{"since": "\xff"}', 400, id="invalid-utf-8"),
        pytest.param("[" * 1_000_000, 400, id="deeply-nested"),
    ],
)
def test_malformed_body_is_rejected(client, account, content, expected_status):
    response = post_content(client, account, content)

    assert response.status_code == expected_status
    assert PLAINTEXT not in response.text


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(8 * 1024**2, 200), (8 * 1024**2 + 1, 413)]
)
def test_body_is_limited_to_8_mib(client, account, byte_count, expected_status):
    response = post_content(client, account, b'{"since": 0}'.ljust(byte_count))

    assert response.status_code == expected_status


def test_body_limit_applies_without_a_content_length(client, account):
    chunks = iter([b'{"since": 0}', b" " * MAX_BODY_BYTES])

    assert post_content(client, account, chunks).status_code == 413


@pytest.mark.parametrize("since", [-1, 2**63, "NaN"])
def test_pull_rejects_an_invalid_cursor(client, account, since):
    response = client.get("/sync/pull", params={"since": since}, headers=account.headers)

    assert list_error_locations(response) == [["query", "since"]]
