"""Request and response types that several features share."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MAX_CARD_SIDE_LENGTH = 2000
MAX_CARD_NOTES_LENGTH = 4000
MAX_INT32 = 2**31 - 1

# A 24-byte nonce and a 16-byte authentication tag.
CIPHERTEXT_OVERHEAD_BYTES = 40


class ApiModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


def build_base64_pattern(byte_count: int) -> str:
    """Return a regular expression for padded standard base64 of exactly byte_count bytes."""
    padding_length = -byte_count % 3
    digit_count = (byte_count + padding_length) // 3 * 4 - padding_length
    return f"^[A-Za-z0-9+/]{{{digit_count}}}{'=' * padding_length}$"


TrimmedText = Annotated[str, StringConstraints(strip_whitespace=True)]


class PlaintextCard(ApiModel):
    """A card of a library deck or of a generated draft."""

    front: TrimmedText = Field(min_length=1, max_length=MAX_CARD_SIDE_LENGTH)
    back: TrimmedText = Field(min_length=1, max_length=MAX_CARD_SIDE_LENGTH)
    notes: TrimmedText | None = Field(default=None, max_length=MAX_CARD_NOTES_LENGTH)
