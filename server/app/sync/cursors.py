from datetime import datetime

from sqlmodel import Session

from app.accounts.models import Account
from app.clock import convert_to_microseconds
from app.sync.listener import notify_change


def advance_cursor(session: Session, account: Account, now: datetime, row_count: int = 1) -> int:
    """Reserve row_count consecutive synced_at values and return the first.

    The caller holds the account lock until it commits. Values therefore become visible in
    ascending order, and a pull can never skip a row.
    """
    first_synced_at = max(convert_to_microseconds(now), account.last_synced_at + 1)
    account.last_synced_at = first_synced_at + row_count - 1
    notify_change(session, account.id)
    return first_synced_at
