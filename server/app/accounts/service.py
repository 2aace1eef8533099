from datetime import datetime
from uuid import UUID

from fastapi import HTTPException
from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, select

from app.accounts.models import Account


class UnauthorizedError(HTTPException):
    def __init__(self, detail: str = "The session token is missing, expired or revoked") -> None:
        super().__init__(401, detail, headers={"WWW-Authenticate": "Bearer"})


def create_account(session: Session, email: str, password_hash: str, now: datetime) -> Account:
    account = Account(email=email, password_hash=password_hash, created_at=now)
    session.add(account)
    try:
        session.flush()
    except IntegrityError:
        raise HTTPException(409, "An account with this email exists") from None
    return account


def find_account(session: Session, email: str, *, for_update: bool = False) -> Account | None:
    query = select(Account).filter_by(email=email)
    return session.exec(query.with_for_update() if for_update else query).one_or_none()


def get_account(session: Session, account_id: UUID, *, for_update: bool = False) -> Account:
    """Return the account, or raise a 401 if it was deleted after the request authenticated."""
    account = session.get(Account, account_id, with_for_update=for_update)
    if account is None:
        raise UnauthorizedError
    return account


def lock_account(session: Session, account_id: UUID) -> Account:
    """Take the row lock that serialises all writes to one account's data."""
    return get_account(session, account_id, for_update=True)
