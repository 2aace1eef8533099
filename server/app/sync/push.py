from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import Session

from app.accounts.service import lock_account
from app.schemas import ApiModel
from app.sync.cursors import advance_cursor
from app.sync.merge import merge_rows
from app.sync.schemas import PushRequest, PushResponse
from app.sync.tables import CARDS, DECKS, REVIEW_LOGS, SETTINGS, SyncedTable


def apply_push(
    session: Session, account_id: UUID, push: PushRequest, now: datetime
) -> PushResponse:
    account = lock_account(session, account_id)
    rows_by_table: dict[SyncedTable, Sequence[ApiModel]] = {
        DECKS: push.decks,
        CARDS: push.cards,
        REVIEW_LOGS: push.review_logs,
        SETTINGS: [push.settings] if push.settings else [],
    }

    # The client can skip the pull only if that pull would return nothing but what it just sent.
    can_fast_forward = push.since == account.last_synced_at
    for table, rows in rows_by_table.items():
        if rows:
            first_synced_at = advance_cursor(session, account, now, len(rows))
            is_stored_as_sent = merge_rows(session, table, account_id, rows, first_synced_at)
            can_fast_forward = can_fast_forward and is_stored_as_sent
    return PushResponse(cursor=account.last_synced_at if can_fast_forward else None)
