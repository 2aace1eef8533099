from typing import Self
from uuid import UUID

from pydantic import Field, StrictBool, ValidationInfo, field_validator, model_validator
from pydantic_core import InitErrorDetails, PydanticCustomError, ValidationError

from app.schemas import ApiModel
from app.sync.field_types import (
    CardNotesCiphertext,
    CardSideCiphertext,
    CardState,
    Count,
    Cursor,
    DeckCiphertext,
    EpochMilliseconds,
    IntervalDays,
    NonNegativeNumber,
)

MAX_BATCH_ROW_COUNT = 1000

REQUIRED_CIPHERTEXT_FIELDS = ("name", "front", "back")
CIPHERTEXT_FIELDS = (
    *REQUIRED_CIPHERTEXT_FIELDS,
    "description",
    "icon",
    "source_library_id",
    "notes",
)


class DeletableData(ApiModel):
    id: UUID
    updated_at: EpochMilliseconds
    deleted: StrictBool

    @field_validator(*CIPHERTEXT_FIELDS, check_fields=False)
    @classmethod
    def check_ciphertext_presence(cls, value: str | None, info: ValidationInfo) -> str | None:
        is_tombstone = info.data.get("deleted")
        if is_tombstone and value is not None:
            raise PydanticCustomError("tombstone_content", "Must be null when deleted is true")
        if not is_tombstone and value is None and info.field_name in REQUIRED_CIPHERTEXT_FIELDS:
            raise PydanticCustomError("missing_content", "Must not be null when deleted is false")
        return value


class DeckData(DeletableData):
    name: DeckCiphertext | None
    description: DeckCiphertext | None = None
    icon: DeckCiphertext | None = None
    source_library_id: DeckCiphertext | None = None
    created_at: EpochMilliseconds


class ScheduleData(ApiModel):
    """The schedule group of a card, which merges separately from its content."""

    state: CardState
    stability: IntervalDays
    difficulty: NonNegativeNumber = Field(le=10)
    due: EpochMilliseconds
    last_review: EpochMilliseconds | None = None
    reps: Count
    lapses: Count
    learning_step: Count
    schedule_updated_at: EpochMilliseconds


class CardData(ScheduleData, DeletableData):
    deck_id: UUID
    front: CardSideCiphertext | None
    back: CardSideCiphertext | None
    notes: CardNotesCiphertext | None = None
    image_id: UUID | None = None
    created_at: EpochMilliseconds


class ReviewLogData(DeletableData):
    card_id: UUID
    rating: int = Field(ge=1, le=4, strict=True)
    reviewed_at: EpochMilliseconds
    elapsed_days: NonNegativeNumber
    scheduled_days: IntervalDays
    prev_state: CardState


class SettingsData(ApiModel):
    reminder_enabled: StrictBool
    reminder_time: str = Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")
    new_per_day: int = Field(ge=0, le=200, strict=True)
    target_retention: float = Field(ge=0.7, le=0.97, allow_inf_nan=False, strict=True)
    updated_at: EpochMilliseconds


class PushRequest(ApiModel):
    since: Cursor = Field(strict=True)
    decks: list[DeckData] = Field(default=[], max_length=MAX_BATCH_ROW_COUNT)
    cards: list[CardData] = Field(default=[], max_length=MAX_BATCH_ROW_COUNT)
    review_logs: list[ReviewLogData] = Field(default=[], max_length=MAX_BATCH_ROW_COUNT)
    settings: SettingsData | None = None

    def count_rows(self) -> int:
        settings_count = 1 if self.settings else 0
        return len(self.decks) + len(self.cards) + len(self.review_logs) + settings_count

    @field_validator("decks", "cards", "review_logs")
    @classmethod
    def check_unique_ids(cls, rows: list[DeletableData]) -> list[DeletableData]:
        """Report each repeated id at its own index, so that the client can send the rest."""
        seen_ids: set[UUID] = set()
        errors: list[InitErrorDetails] = []
        for index, row in enumerate(rows):
            if row.id in seen_ids:
                error = PydanticCustomError("duplicate_id", "Must occur only once in a batch")
                errors.append({"type": error, "loc": (index, "id"), "input": row.id})
            seen_ids.add(row.id)
        if errors:
            raise ValidationError.from_exception_data(cls.__name__, errors)
        return rows

    @model_validator(mode="after")
    def check_row_count(self) -> Self:
        if self.count_rows() > MAX_BATCH_ROW_COUNT:
            raise PydanticCustomError(
                "too_many_rows",
                "decks, cards, reviewLogs and settings must total at most {limit} rows",
                {"limit": MAX_BATCH_ROW_COUNT},
            )
        return self


class PushResponse(ApiModel):
    cursor: Cursor | None = Field(description="The new cursor, or null if the client must pull.")


class PullResponse(ApiModel):
    decks: list[DeckData]
    cards: list[CardData]
    review_logs: list[ReviewLogData]
    settings: SettingsData | None
    cursor: Cursor
    has_more: bool
    purge_cursor: Cursor
    sync_epoch: UUID
    vault_version: int | None


class LiveAuthentication(ApiModel):
    token: str = Field(max_length=1000)
