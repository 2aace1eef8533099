import logging
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import class_mapper
from sqlmodel import Session, col, delete, exists, func, select, tuple_, update

from app.accounts.models import Account, AuthSession, PasswordReset
from app.clock import convert_to_microseconds
from app.database import Database
from app.images.models import CardImage
from app.images.storage import ImageStorage
from app.sync.models import Card, Deck, DeletableRow, ReviewLog
from app.throttling.models import RateLimitCounter

logger = logging.getLogger(__name__)

RETENTION_PERIOD = timedelta(days=30)
TEMPORARY_FILE_LIFETIME = timedelta(days=1)
ADVISORY_LOCK_KEY = int.from_bytes(b"purge")
TOMBSTONE_MODELS: list[type[DeletableRow]] = [Deck, Card, ReviewLog]


def run_purge(database: Database, storage: ImageStorage, now: datetime) -> bool:
    """Delete expired data. Return False if another process holds the purge lock."""
    with database.begin_transaction() as lock_session:
        if not lock_session.exec(select(func.pg_try_advisory_xact_lock(ADVISORY_LOCK_KEY))).one():
            return False
        account_ids = storage.list_account_ids() | find_accounts_to_purge(lock_session, now)
        for account_id in account_ids:
            try:
                purge_account(database, storage, account_id, now)
            except OSError as error:
                logger.error("Could not purge the files of account %s: %s", account_id, error)
        purge_expired_rows(database, now)
        storage.delete_temporary_files(modified_before=now - TEMPORARY_FILE_LIFETIME)
    return True


def find_accounts_to_purge(session: Session, now: datetime) -> set[UUID]:
    cutoff = convert_to_microseconds(now - RETENTION_PERIOD)
    account_ids: set[UUID] = set()
    for model in TOMBSTONE_MODELS:
        query = select(model.user_id).where(model.deleted, model.synced_at <= cutoff).distinct()
        account_ids.update(session.exec(query))
    return account_ids


def purge_account(
    database: Database, storage: ImageStorage, account_id: UUID, now: datetime
) -> None:
    with database.begin_transaction() as session:
        account = session.get(Account, account_id, with_for_update=True)
        if account is None:
            storage.delete_account_files(account_id)
        else:
            purge_tombstones(session, account, now)
            purge_images(session, storage, account_id, now)


def purge_tombstones(session: Session, account: Account, now: datetime) -> None:
    cutoff = convert_to_microseconds(now - RETENTION_PERIOD)
    for model in TOMBSTONE_MODELS:
        purged_cursors = session.exec(
            delete(model)
            .filter_by(user_id=account.id)
            .where(col(model.deleted), col(model.synced_at) <= cutoff)
            .returning(col(model.synced_at))
        ).scalars()
        account.purge_cursor = max([account.purge_cursor, *purged_cursors])


def purge_images(session: Session, storage: ImageStorage, account_id: UUID, now: datetime) -> None:
    is_referenced = exists().where(
        col(Card.user_id) == account_id, col(Card.image_id) == CardImage.id, ~col(Card.deleted)
    )
    is_marked = col(CardImage.unreferenced_since).is_not(None)
    is_expired = col(CardImage.unreferenced_since) <= now - RETENTION_PERIOD
    update_images = update(CardImage).filter_by(user_id=account_id)
    session.exec(update_images.where(is_referenced, is_marked).values(unreferenced_since=None))
    session.exec(update_images.where(~is_referenced, ~is_marked).values(unreferenced_since=now))
    session.exec(delete(CardImage).filter_by(user_id=account_id).where(is_expired))

    # This also removes the file of an upload that stopped before its row was committed.
    recorded_ids = set(session.exec(select(CardImage.id).filter_by(user_id=account_id)))
    for image_id in storage.list_image_ids(account_id) - recorded_ids:
        storage.delete_file(account_id, image_id)


def purge_expired_rows(database: Database, now: datetime) -> None:
    with database.begin_transaction() as session:
        for model in (AuthSession, PasswordReset, RateLimitCounter):
            primary_key = class_mapper(model).primary_key
            # Requests lock these rows in another order, so waiting for one could deadlock.
            expired_keys = (
                select(*primary_key)
                .where(col(model.expires_at) <= now)
                .with_for_update(skip_locked=True)
            )
            session.exec(delete(model).where(tuple_(*primary_key).in_(expired_keys)))
