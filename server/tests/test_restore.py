import pytest

from app.maintenance.restore import rotate_all_sync_epochs
from tests.api import create_vault, pull_changes, push_changes, replace_vault
from tests.builders import build_deck, build_vault


def rotate_epochs(database, clock):
    with database.begin_transaction() as session:
        rotate_all_sync_epochs(session, clock())


def test_rotation_changes_the_epoch_of_every_account(
    client, account, other_account, database, clock
):
    accounts = [account, other_account]
    previous_epochs = {pull_changes(client, account)["syncEpoch"] for account in accounts}

    rotate_epochs(database, clock)

    epochs = {pull_changes(client, account)["syncEpoch"] for account in accounts}
    assert epochs.isdisjoint(previous_epochs)


def test_rotation_prevents_a_fast_forward(client, account, database, clock):
    cursor = push_changes(client, account, decks=[build_deck()])

    rotate_epochs(database, clock)

    assert push_changes(client, account, cursor, decks=[build_deck()]) is None


def test_pull_accepts_a_cursor_issued_after_the_backup(client, account):
    cursor = push_changes(client, account, decks=[build_deck()])

    page = pull_changes(client, account, since=cursor + 1_000_000)

    assert (page["decks"], page["cursor"]) == ([], cursor)


@pytest.mark.parametrize(("version", "expected_status"), [(1, 409), (2, 409), (5, 200)])
def test_restored_vault_accepts_any_higher_version(
    client, account, database, clock, version, expected_status
):
    create_vault(client, account, build_vault(version=2))
    rotate_epochs(database, clock)

    response = replace_vault(client, account, build_vault(version=version))

    assert response.status_code == expected_status


def test_newest_vault_is_accepted_after_an_older_one_was_uploaded(client, account, database, clock):
    create_vault(client, account, build_vault())
    rotate_epochs(database, clock)
    replace_vault(client, account, build_vault(version=2)).raise_for_status()

    response = replace_vault(client, account, build_vault(version=4))

    assert response.status_code == 200
