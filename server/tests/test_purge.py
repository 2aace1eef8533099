import os
from unittest.mock import Mock
from uuid import uuid4

import pytest
from sqlmodel import delete, func, select

from app.accounts.models import Account, AuthSession, PasswordReset
from app.images.models import CardImage
from app.maintenance.purge import ADVISORY_LOCK_KEY, run_purge
from app.maintenance.scheduler import schedule_purge
from app.sync.models import Deck
from app.throttling.models import RateLimitCounter
from tests.api import pull_changes, push_changes, request_reset, upload_image
from tests.builders import build_card, build_card_deletion, build_deck, build_review_log
from tests.support import count_rows, list_files

IMAGE_ID = str(uuid4())
DECK_TOMBSTONE = build_deck(name=None, deleted=True)


@pytest.fixture
def purge_after(database, image_storage, clock):
    """Return a function that advances the clock by a duration and runs the purge."""

    def purge_after(**duration):
        clock.advance_time(**duration)
        return run_purge(database, image_storage, clock())

    return purge_after


@pytest.mark.parametrize(("days", "expected_count"), [(29.99, 1), (30.01, 0)])
def test_tombstones_are_removed_30_days_after_receipt(
    client, account, purge_after, days, expected_count
):
    tombstones = {
        "decks": [DECK_TOMBSTONE],
        "cards": [build_card(**build_card_deletion(1000))],
        "reviewLogs": [build_review_log(deleted=True)],
    }
    push_changes(client, account, **tombstones)

    purge_after(days=days)

    page = pull_changes(client, account)
    assert [len(page[table]) for table in tombstones] == [expected_count] * 3


def test_live_rows_are_kept(client, account, purge_after):
    deck = build_deck()
    push_changes(client, account, decks=[deck, DECK_TOMBSTONE])

    purge_after(days=31)

    assert pull_changes(client, account)["decks"] == [deck]


def test_purge_cursor_is_the_highest_removed_cursor(client, account, purge_after):
    push_changes(client, account, reviewLogs=[build_review_log(deleted=True)])
    push_changes(client, account, decks=[DECK_TOMBSTONE])
    expected_cursor = pull_changes(client, account)["cursor"]
    push_changes(client, account, decks=[build_deck()])

    purge_after(days=31)

    assert pull_changes(client, account)["purgeCursor"] == expected_cursor


@pytest.mark.parametrize(("days", "expected_count"), [(29, 1), (30, 0)])
def test_unreferenced_image_is_removed_after_30_days(
    client, account, database, image_directory, purge_after, days, expected_count
):
    upload_image(client, account, IMAGE_ID)

    purge_after(days=days)

    assert count_rows(database, CardImage) == len(list_files(image_directory)) == expected_count


def test_card_keeps_only_the_image_of_its_own_account(
    client, account, other_account, image_storage, purge_after
):
    upload_image(client, account, IMAGE_ID)
    upload_image(client, other_account, IMAGE_ID)
    push_changes(client, account, cards=[build_card(imageId=IMAGE_ID)])

    purge_after(days=31)

    assert image_storage.get_path(account.id, IMAGE_ID).exists()
    assert not image_storage.get_path(other_account.id, IMAGE_ID).exists()


@pytest.mark.parametrize(("days", "expected_count"), [(29, 1), (30, 0)])
def test_image_is_removed_30_days_after_its_card(
    client, account, image_directory, purge_after, days, expected_count
):
    card = build_card(imageId=IMAGE_ID)
    upload_image(client, account, IMAGE_ID)
    push_changes(client, account, cards=[card])
    purge_after(days=40)
    push_changes(client, account, cards=[card | build_card_deletion(2000)])
    purge_after(hours=1)

    purge_after(days=days)

    assert len(list_files(image_directory)) == expected_count


@pytest.mark.parametrize(
    "missing_model",
    [
        pytest.param(Account, id="interrupted-deletion"),
        pytest.param(CardImage, id="interrupted-upload"),
    ],
)
def test_file_without_a_row_is_removed(
    client, account, database, image_directory, purge_after, missing_model
):
    upload_image(client, account, IMAGE_ID).raise_for_status()
    with database.begin_transaction() as session:
        session.exec(delete(missing_model))

    purge_after(hours=1)

    assert list_files(image_directory) == []


@pytest.mark.parametrize(("hours", "is_kept"), [(23, True), (25, False)])
def test_temporary_file_is_removed_after_a_day(image_directory, clock, purge_after, hours, is_kept):
    path = image_directory / "uploads" / str(uuid4())
    path.parent.mkdir(parents=True)
    path.touch()
    os.utime(path, (clock().timestamp(), clock().timestamp()))

    purge_after(hours=hours)

    assert path.exists() == is_kept


def test_file_error_does_not_stop_the_purge(client, account, database, purge_after, monkeypatch):
    upload_image(client, account, IMAGE_ID)
    monkeypatch.setattr("pathlib.Path.unlink", Mock(side_effect=PermissionError))

    purge_after(days=90)

    assert count_rows(database, AuthSession) == 0


@pytest.mark.parametrize(("days", "expected_counts"), [(0, [1, 1, 3]), (90, [0, 0, 0])])
def test_expired_sessions_codes_and_counters_are_removed(
    client, account, database, purge_after, days, expected_counts
):
    request_reset(client, account.email)

    purge_after(days=days)

    models = [AuthSession, PasswordReset, RateLimitCounter]
    assert [count_rows(database, model) for model in models] == expected_counts


def test_row_locked_by_a_request_is_skipped(account, database, purge_after):
    with database.begin_transaction() as session:
        session.exec(select(RateLimitCounter).with_for_update())

        purge_after(days=1)

    assert count_rows(database, RateLimitCounter) == 1


def test_purge_is_skipped_while_the_advisory_lock_is_held(client, account, database, purge_after):
    push_changes(client, account, decks=[DECK_TOMBSTONE])

    with database.begin_transaction() as session:
        session.exec(select(func.pg_advisory_xact_lock(ADVISORY_LOCK_KEY)))
        has_run = purge_after(days=31)

    assert not has_run
    assert count_rows(database, Deck) == 1


def test_scheduled_job_runs_the_purge(client, account, database, clock):
    push_changes(client, account, decks=[DECK_TOMBSTONE])
    clock.advance_time(days=31)

    with schedule_purge(client.app.state.services) as job:
        job.func()

    assert count_rows(database, Deck) == 0
