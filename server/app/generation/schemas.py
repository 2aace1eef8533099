from pydantic import Field

from app.schemas import ApiModel, PlaintextCard, TrimmedText


class GenerationRequest(ApiModel):
    topic: TrimmedText = Field(min_length=10, max_length=500)
    count: int = Field(default=20, ge=5, le=50, strict=True)


class GenerationResponse(ApiModel):
    cards: list[PlaintextCard]
