from sqlmodel import text

from app.sync.pull import read_page_json
from app.sync.schemas import MAX_BATCH_ROW_COUNT
from tests.api import push_changes
from tests.builders import build_review_log

PAGE_COUNT = 6


def count_fetched_review_logs(session):
    query = text("""
        SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables
        WHERE relname = 'review_logs'
    """)
    return session.connection().scalar(query)


def test_pull_does_not_read_the_rows_of_later_pages(client, account, database):
    for _ in range(PAGE_COUNT):
        review_logs = [build_review_log() for _ in range(MAX_BATCH_ROW_COUNT)]
        push_changes(client, account, reviewLogs=review_logs)

    with database.begin_transaction() as session:
        initial_count = count_fetched_review_logs(session)
        read_page_json(session, account.id, since=0)
        fetched_count = count_fetched_review_logs(session) - initial_count

    # The page is read twice: once to find its cursor and once to serialise it.
    assert fetched_count < 3 * MAX_BATCH_ROW_COUNT
