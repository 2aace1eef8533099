"""Synced tables. Rows arrive in any order, so there are no foreign keys between them."""

from uuid import UUID

from sqlmodel import BigInteger, Field, Index, text

from app.accounts.models import AccountRow


class SyncedRow(AccountRow):
    # Device time, in epoch milliseconds. Decides conflicts.
    updated_at: int = Field(sa_type=BigInteger)
    # Server time, in epoch microseconds, unique within the account. Orders pulls.
    synced_at: int = Field(sa_type=BigInteger)


class DeletableRow(SyncedRow):
    id: UUID = Field(primary_key=True)
    deleted: bool


def build_sync_indexes(table_name: str) -> tuple[Index, ...]:
    return (
        Index(f"ix_{table_name}_pull", "user_id", "synced_at"),
        Index(f"ix_{table_name}_tombstones", "synced_at", postgresql_where=text("deleted")),
    )


class Deck(DeletableRow, table=True):
    __tablename__ = "decks"
    __table_args__ = build_sync_indexes("decks")

    name: str | None
    description: str | None
    icon: str | None
    source_library_id: str | None
    created_at: int = Field(sa_type=BigInteger)


class Card(DeletableRow, table=True):
    __tablename__ = "cards"
    __table_args__ = (
        *build_sync_indexes("cards"),
        Index(
            "ix_cards_image", "user_id", "image_id", postgresql_where=text("image_id IS NOT NULL")
        ),
    )

    deck_id: UUID
    front: str | None
    back: str | None
    notes: str | None
    image_id: UUID | None
    created_at: int = Field(sa_type=BigInteger)

    state: str
    stability: float
    difficulty: float
    due: int = Field(sa_type=BigInteger)
    last_review: int | None = Field(sa_type=BigInteger)
    reps: int
    lapses: int
    learning_step: int
    schedule_updated_at: int = Field(sa_type=BigInteger)


class ReviewLog(DeletableRow, table=True):
    __tablename__ = "review_logs"
    __table_args__ = build_sync_indexes("review_logs")

    card_id: UUID
    rating: int
    reviewed_at: int = Field(sa_type=BigInteger)
    elapsed_days: float
    scheduled_days: float
    prev_state: str


class Settings(SyncedRow, table=True):
    __tablename__ = "settings"

    reminder_enabled: bool
    reminder_time: str
    new_per_day: int
    target_retention: float
