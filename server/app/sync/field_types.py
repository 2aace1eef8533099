"""Constrained types of the fields of synced rows."""

import math
from typing import Annotated, Literal

from pydantic import Field

from app.schemas import (
    CIPHERTEXT_OVERHEAD_BYTES,
    MAX_CARD_NOTES_LENGTH,
    MAX_CARD_SIDE_LENGTH,
    MAX_INT32,
)

MAX_DECK_FIELD_LENGTH = 500
MAX_UTF8_BYTES_PER_CHARACTER = 4
PADDING_BLOCK_BYTES = 32
MAX_JAVASCRIPT_DATE = 8_640_000_000_000_000
MAX_JAVASCRIPT_INTEGER = 2**53 - 1
MAX_INTERVAL_DAYS = 36_500

# Padded standard base64 of at least 40 bytes: 13 full groups of 3 bytes, then a final group.
CIPHERTEXT_PATTERN = (
    r"^(?:[A-Za-z0-9+/]{4}){13,}(?:[A-Za-z0-9+/]{4}|[A-Za-z0-9+/]{3}=|[A-Za-z0-9+/]{2}==)$"
)


def calculate_max_ciphertext_length(character_count: int) -> int:
    padded_byte_count = character_count * MAX_UTF8_BYTES_PER_CHARACTER + PADDING_BLOCK_BYTES
    return math.ceil((padded_byte_count + CIPHERTEXT_OVERHEAD_BYTES) / 3) * 4


Ciphertext = Annotated[str, Field(pattern=CIPHERTEXT_PATTERN)]
DeckCiphertext = Annotated[
    Ciphertext, Field(max_length=calculate_max_ciphertext_length(MAX_DECK_FIELD_LENGTH))
]
CardSideCiphertext = Annotated[
    Ciphertext, Field(max_length=calculate_max_ciphertext_length(MAX_CARD_SIDE_LENGTH))
]
CardNotesCiphertext = Annotated[
    Ciphertext, Field(max_length=calculate_max_ciphertext_length(MAX_CARD_NOTES_LENGTH))
]

EpochMilliseconds = Annotated[int, Field(ge=0, le=MAX_JAVASCRIPT_DATE, strict=True)]
Cursor = Annotated[int, Field(ge=0, le=MAX_JAVASCRIPT_INTEGER)]
Count = Annotated[int, Field(ge=0, le=MAX_INT32, strict=True)]
NonNegativeNumber = Annotated[float, Field(ge=0, allow_inf_nan=False, strict=True)]
IntervalDays = Annotated[NonNegativeNumber, Field(le=MAX_INTERVAL_DAYS)]
CardState = Literal["new", "learning", "review", "relearning"]
