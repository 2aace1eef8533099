"""The decks in library_decks/, as the API serves them."""

import pytest

from app.library.loader import load_library_decks

EXPECTED_SUBJECTS = {"Arts", "Computing", "Geography", "History", "Languages", "Science"}


@pytest.fixture
def decks(client, database):
    with database.begin_transaction() as session:
        load_library_decks(session)
    summaries = client.get("/library").json()["decks"]
    return [client.get(f"/library/{summary['id']}").json() for summary in summaries]


def test_library_has_at_least_12_decks_in_6_subjects(decks):
    assert len(decks) >= 12
    assert {deck["subject"] for deck in decks} >= EXPECTED_SUBJECTS


def test_each_deck_has_40_to_100_cards(decks):
    assert [deck["id"] for deck in decks if not 40 <= len(deck["cards"]) <= 100] == []


def test_no_deck_repeats_a_front(decks):
    fronts = [(deck["id"], card["front"]) for deck in decks for card in deck["cards"]]

    assert len(set(fronts)) == len(fronts)
