import pytest

from tests.api import create_vault, get_vault, pull_changes, replace_vault
from tests.builders import build_vault
from tests.support import list_error_locations, send_concurrently


@pytest.fixture
def vault(client, account):
    vault = build_vault()
    create_vault(client, account, vault).raise_for_status()
    return vault


def test_get_returns_the_created_vault(client, account, vault):
    assert get_vault(client, account).json() == vault


def test_get_excludes_the_vault_of_another_account(client, other_account, vault):
    assert get_vault(client, other_account).status_code == 404


def test_second_creation_keeps_the_first_vault(client, account, vault):
    response = create_vault(client, account, build_vault())

    assert response.status_code == 409
    assert get_vault(client, account).json() == vault


def test_only_one_concurrent_creation_succeeds(client, account):
    status_codes = send_concurrently(lambda: create_vault(client, account, build_vault()), 4)

    assert status_codes == [201, 409, 409, 409]


def test_replace_stores_the_next_version(client, account, vault):
    next_vault = build_vault(version=2)

    replace_vault(client, account, next_vault)

    assert get_vault(client, account).json() == next_vault


@pytest.mark.parametrize("version", [1, 3])
def test_replace_rejects_any_other_version(client, account, vault, version):
    response = replace_vault(client, account, build_vault(version=version))

    assert response.status_code == 409
    assert get_vault(client, account).json() == vault


def test_only_one_concurrent_replacement_succeeds(client, account, vault):
    status_codes = send_concurrently(
        lambda: replace_vault(client, account, build_vault(version=2)), 4
    )

    assert status_codes == [200, 409, 409, 409]


def test_replace_requires_an_existing_vault(client, account):
    assert replace_vault(client, account, build_vault(version=2)).status_code == 404


def test_replace_advances_the_cursor_and_the_pulled_version(client, account, vault):
    cursor = pull_changes(client, account)["cursor"]

    replace_vault(client, account, build_vault(version=2))

    page = pull_changes(client, account, cursor)
    assert page["cursor"] > cursor
    assert page["vaultVersion"] == 2


@pytest.mark.parametrize(
    ("overrides", "expected_location"),
    [
        ({"kdfSalt": "AAAA"}, ["kdfSalt"]),
        ({"kdfParams": {"N": 2**22, "r": 8, "p": 1}}, ["kdfParams", "N"]),
        ({"wrappedMasterKey": "plaintext"}, ["wrappedMasterKey"]),
        ({"keyCheck": "\0"}, ["keyCheck"]),
        ({"version": 2**31}, ["version"]),
    ],
)
def test_creation_rejects_an_invalid_field(client, account, overrides, expected_location):
    response = create_vault(client, account, build_vault(**overrides))

    assert list_error_locations(response) == [["body", *expected_location]]
    assert get_vault(client, account).status_code == 404
