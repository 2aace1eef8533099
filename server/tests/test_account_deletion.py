from unittest.mock import Mock
from uuid import uuid4

import pytest

from tests.api import (
    create_vault,
    download_image,
    pull_changes,
    push_changes,
    refresh_session,
    request_reset,
    sign_in,
    sign_up,
    upload_image,
)
from tests.builders import build_card, build_deck, build_review_log, build_settings, build_vault
from tests.support import dump_database, list_files

IMAGE_ID = uuid4()


def populate_account(client, account):
    create_vault(client, account, build_vault()).raise_for_status()
    upload_image(client, account, IMAGE_ID).raise_for_status()
    request_reset(client, account.email).raise_for_status()
    push_changes(
        client,
        account,
        decks=[build_deck()],
        cards=[build_card()],
        reviewLogs=[build_review_log()],
        settings=build_settings(),
    )


def delete_account(client, account):
    return client.delete("/account", headers=account.headers)


@pytest.fixture
def populated_account(client, account):
    populate_account(client, account)
    return account


def test_deletion_removes_every_row(client, populated_account, database):
    delete_account(client, populated_account)

    dump = dump_database(database)
    assert str(populated_account.id) not in dump
    assert populated_account.email not in dump


def test_deletion_removes_the_image_files(client, populated_account, image_directory):
    delete_account(client, populated_account)

    assert list_files(image_directory) == []


def test_deletion_invalidates_the_token_and_the_credentials(client, account):
    delete_account(client, account)

    assert refresh_session(client, account).status_code == 401
    assert sign_in(client, account.credentials).status_code == 401


def test_email_can_be_registered_again(client, account):
    delete_account(client, account)

    assert sign_up(client, account.credentials).status_code == 201


def test_deletion_keeps_the_data_of_other_accounts(client, populated_account, other_account):
    populate_account(client, other_account)
    expected_page = pull_changes(client, other_account)

    delete_account(client, populated_account)

    assert pull_changes(client, other_account) == expected_page
    assert download_image(client, other_account, IMAGE_ID).status_code == 200


def test_deletion_succeeds_if_the_files_cannot_be_removed(client, populated_account, monkeypatch):
    monkeypatch.setattr("shutil.rmtree", Mock(side_effect=PermissionError))

    assert delete_account(client, populated_account).status_code == 204
