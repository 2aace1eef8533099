from datetime import datetime
from uuid import uuid4

from sqlmodel import Session, select, update

from app.accounts.models import Account
from app.sync.cursors import advance_cursor
from app.vaults.models import Vault


def rotate_sync_epoch(session: Session, account: Account, now: datetime) -> None:
    """Make the account's devices upload everything they hold. The caller holds the account lock."""
    account.sync_epoch = uuid4()
    # No device has the new cursor, so none can fast-forward without seeing the new epoch.
    advance_cursor(session, account, now)
    session.exec(update(Vault).filter_by(user_id=account.id).values(is_restored=True))


def rotate_all_sync_epochs(session: Session, now: datetime) -> int:
    """Return the number of accounts."""
    account_ids = session.exec(select(Account.id).with_for_update()).all()
    for account_id in account_ids:
        rotate_sync_epoch(session, session.get_one(Account, account_id), now)
    return len(account_ids)
