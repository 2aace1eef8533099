from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlmodel import select

from app.sync.push import apply_push
from app.sync.schemas import PushRequest
from tests.api import pull_changes, push_changes
from tests.builders import (
    build_card,
    build_content_change,
    build_deck,
    build_review_log,
    build_schedule_change,
    build_settings,
)
from tests.support import list_backend_pids, wait_until


def test_new_account_pulls_an_empty_page_at_cursor_0(client, account):
    page = pull_changes(client, account)

    assert page == {
        "decks": [],
        "cards": [],
        "reviewLogs": [],
        "settings": None,
        "cursor": 0,
        "hasMore": False,
        "purgeCursor": 0,
        "syncEpoch": page["syncEpoch"],
        "vaultVersion": None,
    }


def test_push_from_the_current_cursor_fast_forwards(client, account):
    card = build_card(**build_schedule_change(2000))

    cursor = push_changes(client, account, cards=[card], settings=build_settings())

    assert cursor == pull_changes(client, account)["cursor"]


def test_push_from_a_stale_cursor_does_not_fast_forward(client, account):
    push_changes(client, account, decks=[build_deck()])

    assert push_changes(client, account, since=0, decks=[build_deck()]) is None


@pytest.mark.parametrize("build_change", [build_content_change, build_schedule_change])
def test_push_with_a_losing_group_does_not_fast_forward(client, account, build_change):
    card = build_card()
    cursor = push_changes(client, account, cards=[card])

    next_cursor = push_changes(
        client, account, cursor, cards=[card | build_change(1000)], settings=build_settings()
    )

    assert next_cursor is None


def test_empty_push_keeps_the_cursor(client, account):
    cursor = push_changes(client, account, decks=[build_deck()])

    assert push_changes(client, account, cursor) == cursor


def test_repeated_push_creates_no_duplicate(client, account):
    review_log = build_review_log()
    push_changes(client, account, reviewLogs=[review_log])

    push_changes(client, account, reviewLogs=[review_log])

    assert pull_changes(client, account)["reviewLogs"] == [review_log]


def test_pull_includes_an_old_row_that_was_pushed_late(client, account):
    cursor = push_changes(client, account, decks=[build_deck(updatedAt=5000)])
    offline_deck = build_deck(updatedAt=1)

    push_changes(client, account, decks=[offline_deck])

    assert pull_changes(client, account, cursor)["decks"] == [offline_deck]


def test_cursor_increases_when_the_server_clock_moves_backwards(client, account, clock):
    cursor = push_changes(client, account, decks=[build_deck()])

    clock.advance_time(hours=-1)

    assert push_changes(client, account, cursor, decks=[build_deck()]) == cursor + 1


def test_exactly_1000_rows_fit_in_one_page(client, account):
    push_changes(client, account, decks=[build_deck() for _ in range(1000)])

    page = pull_changes(client, account)

    assert (len(page["decks"]), page["hasMore"]) == (1000, False)


def test_pull_pages_across_tables_in_push_order(client, account):
    review_logs = [build_review_log() for _ in range(600)]
    cards = [build_card() for _ in range(600)]
    cursor = push_changes(client, account, reviewLogs=review_logs)
    cursor = push_changes(client, account, cursor, cards=cards)

    first_page = pull_changes(client, account)
    last_page = pull_changes(client, account, first_page["cursor"])

    assert (first_page["reviewLogs"], first_page["cards"]) == (review_logs, cards[:400])
    assert (last_page["reviewLogs"], last_page["cards"]) == ([], cards[400:])
    assert (first_page["hasMore"], last_page["hasMore"]) == (True, False)
    assert last_page["cursor"] == cursor


def test_row_edited_between_pages_is_pulled_again(client, account):
    decks = [build_deck() for _ in range(1001)]
    push_changes(client, account, decks=decks[:1000])
    push_changes(client, account, decks=decks[1000:])
    cursor = pull_changes(client, account)["cursor"]
    edited_deck = build_deck(id=decks[0]["id"], updatedAt=2000)

    push_changes(client, account, decks=[edited_deck])

    assert pull_changes(client, account, cursor)["decks"] == [decks[1000], edited_deck]


def test_pull_between_pushes_that_commit_in_reverse_order_skips_no_row(
    client, account, database, clock
):
    slow_deck, fast_deck = build_deck(), build_deck()
    slow_start_time = clock()

    with database.begin_transaction() as slow_session:
        slow_session.exec(select(1))
        clock.advance_time(seconds=1)
        push_changes(client, account, decks=[fast_deck])
        first_page = pull_changes(client, account)
        slow_push = PushRequest(since=0, decks=[slow_deck])
        apply_push(slow_session, account.id, slow_push, slow_start_time)
    second_page = pull_changes(client, account, first_page["cursor"])

    assert (first_page["decks"], second_page["decks"]) == ([fast_deck], [slow_deck])


def test_push_cannot_commit_before_a_push_with_a_lower_cursor(client, account, database, clock):
    slow_deck, fast_deck = build_deck(), build_deck()

    with ThreadPoolExecutor() as executor, database.begin_transaction() as slow_session:
        apply_push(slow_session, account.id, PushRequest(since=0, decks=[slow_deck]), clock())
        executor.submit(push_changes, client, account, decks=[fast_deck])
        wait_until(lambda: list_backend_pids(database, "wait_event_type = 'Lock'"))
        first_page = pull_changes(client, account)
    second_page = pull_changes(client, account, first_page["cursor"])

    assert (first_page["decks"], second_page["decks"]) == ([], [slow_deck, fast_deck])
    assert pull_changes(client, account, second_page["cursor"] - 1)["decks"] == [fast_deck]
