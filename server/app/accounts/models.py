from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import BigInteger, Field, SQLModel


class Account(SQLModel, table=True):
    __tablename__ = "accounts"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    password_hash: str
    created_at: datetime
    # The highest cursor issued to this account, in epoch microseconds.
    last_synced_at: int = Field(default=0, sa_type=BigInteger)
    # The highest synced_at of a purged tombstone.
    purge_cursor: int = Field(default=0, sa_type=BigInteger)
    # Replaced after a backup is restored.
    sync_epoch: UUID = Field(default_factory=uuid4)


class AccountRow(SQLModel):
    """Base of the tables that are keyed by their account and deleted with it."""

    user_id: UUID = Field(foreign_key="accounts.id", ondelete="CASCADE", primary_key=True)


class AuthSession(AccountRow, table=True):
    __tablename__ = "auth_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    expires_at: datetime


class PasswordReset(AccountRow, table=True):
    __tablename__ = "password_resets"

    code_hash: str
    expires_at: datetime
    failed_attempt_count: int
