import pytest

from app import cli
from app.library.loader import DECK_DIRECTORY
from app.library.models import LibraryDeck
from app.sync.models import Deck
from tests.api import pull_changes, push_changes
from tests.builders import build_deck
from tests.support import count_rows


def test_load_library_is_idempotent(database, capsys):
    file_count = len(list(DECK_DIRECTORY.glob("*.json")))

    cli.main(["load-library"])
    cli.main(["load-library"])

    assert count_rows(database, LibraryDeck) == file_count
    assert capsys.readouterr().out == f"Library decks loaded: {file_count}\n" * 2


def test_purge_removes_expired_tombstones(client, account, database, clock):
    clock.advance_time(days=-32)
    push_changes(client, account, decks=[build_deck(name=None, deleted=True)])

    cli.main(["purge"])

    assert count_rows(database, Deck) == 0


def test_rotate_sync_epoch_changes_the_epoch(client, account, capsys):
    previous_epoch = pull_changes(client, account)["syncEpoch"]

    cli.main(["rotate-sync-epoch"])

    assert pull_changes(client, account)["syncEpoch"] != previous_epoch
    assert capsys.readouterr().out == "Accounts updated: 1\n"


def test_commands_do_not_need_jwt_secret(monkeypatch, capsys):
    monkeypatch.delenv("JWT_SECRET")

    cli.main(["purge"])

    assert capsys.readouterr().out == "Purge finished\n"


def test_connection_failure_is_one_line_that_names_database_url(
    monkeypatch, unreachable_database_url
):
    monkeypatch.setenv("DATABASE_URL", unreachable_database_url)

    with pytest.raises(SystemExit, match=r"\A.*DATABASE_URL.*\Z"):
        cli.main(["purge"])
