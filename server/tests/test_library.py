import json
import re

import pytest
from sqlalchemy.exc import DataError, IntegrityError
from sqlmodel import insert

from app.config import SERVER_DIRECTORY
from app.library.loader import load_library_decks
from app.library.models import LibraryDeck

CARD = {"front": "bonjour", "back": "hello"}
DECK_FIELDS = {
    "subject": "Languages",
    "title": "Café French",
    "description": "Words for ordering",
    "cards": [CARD, {"front": "merci", "back": "thank you", "notes": "Also: merci bien"}],
}

MALFORMED_FIELDS = {
    "id-with-space": {"id": "cafe french"},
    "blank-title": {"title": " "},
    "oversized-description": {"description": "a" * 501},
    "no-cards": {"cards": []},
    "cards-not-an-array": {"cards": CARD},
    "card-not-an-object": {"cards": [CARD, "text"]},
    "missing-back": {"cards": [CARD, {"front": "merci"}]},
    "numeric-back": {"cards": [CARD | {"back": 1}]},
    "no-break-space-front": {"cards": [CARD | {"front": "\u00a0"}]},
    "oversized-front": {"cards": [CARD | {"front": "a" * 2001}]},
    "oversized-notes": {"cards": [CARD | {"notes": "a" * 4001}]},
    "unknown-key": {"cards": [CARD | {"note": "text"}]},
}


def insert_deck(database, **overrides):
    with database.begin_transaction() as session:
        session.exec(insert(LibraryDeck).values({"id": "french", **DECK_FIELDS, **overrides}))


def load_deck_file(database, deck_directory, **overrides):
    (deck_directory / "french.json").write_text(json.dumps(DECK_FIELDS | overrides))
    with database.begin_transaction() as session:
        load_library_decks(session, deck_directory)


def search_deck_ids(client, query=""):
    return [deck["id"] for deck in client.get("/library", params={"q": query}).json()["decks"]]


def test_list_returns_summaries_with_the_derived_card_count(client, database):
    insert_deck(database)

    response = client.get("/library")

    assert response.json()["decks"] == [
        {
            "id": "french",
            "subject": "Languages",
            "title": "Café French",
            "description": "Words for ordering",
            "icon": "layers",
            "cardCount": 2,
        }
    ]


def test_list_is_ordered_by_subject_and_title(client, database):
    insert_deck(database, id="third", subject="Science", title="Atoms")
    insert_deck(database, id="second", subject="Arts", title="Painters")
    insert_deck(database, id="first", subject="Arts", title="Composers")

    assert search_deck_ids(client) == ["first", "second", "third"]


@pytest.mark.parametrize(
    ("query", "expected_ids"),
    [
        ("CAFE", ["french"]),
        ("frénch", ["french"]),
        ("ordering languages", ["french"]),
        ("french computing", []),
        ("%", ["python"]),
        ("_", ["python"]),
        ("\0", []),
    ],
)
def test_search_matches_every_word_without_case_or_accents(client, database, query, expected_ids):
    insert_deck(database)
    insert_deck(database, id="python", subject="Computing", title="100% snake_case")

    assert search_deck_ids(client, query) == expected_ids


def test_get_returns_the_cards_in_order(client, database):
    insert_deck(database)

    assert client.get("/library/french").json()["cards"] == DECK_FIELDS["cards"]


def test_unknown_deck_is_not_found(client):
    assert client.get("/library/unknown").status_code == 404


def test_second_load_updates_the_deck_without_a_duplicate(client, database, tmp_path):
    load_deck_file(database, tmp_path)

    load_deck_file(database, tmp_path, title="Bistro French")

    assert [deck["title"] for deck in client.get("/library").json()["decks"]] == ["Bistro French"]


def test_load_keeps_decks_that_a_curator_inserted(client, database, tmp_path):
    insert_deck(database, id="curated", subject="Arts")

    load_deck_file(database, tmp_path)

    assert search_deck_ids(client) == ["curated", "french"]


def test_documented_insert_publishes_a_deck(client, database):
    manual = (SERVER_DIRECTORY.parent / "docs" / "server.md").read_text(encoding="utf-8")
    [statement] = re.findall(r"```sql\n(INSERT INTO library_decks.*?)```", manual, re.DOTALL)

    with database.begin_transaction() as session:
        session.connection().exec_driver_sql(statement)

    assert client.get("/library/si-prefixes").json()["cardCount"] == 2


@pytest.mark.parametrize("overrides", list(MALFORMED_FIELDS.values()), ids=list(MALFORMED_FIELDS))
def test_database_rejects_a_malformed_deck(database, overrides):
    with pytest.raises((IntegrityError, DataError)):
        insert_deck(database, **overrides)
