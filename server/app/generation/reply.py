"""Validation of a chat completion. Error messages never quote the reply."""

from typing import Any

from pydantic import BaseModel, Field, ValidationError

from app.schemas import PlaintextCard


class GenerationError(Exception):
    pass


class Message(BaseModel):
    content: str | None = None
    refusal: str | None = None


class Choice(BaseModel):
    message: Message
    finish_reason: str | None = None


class Completion(BaseModel):
    choices: list[Choice] = Field(min_length=1)


class Draft(BaseModel):
    cards: list[Any]


def parse_completion(response_body: bytes, count: int) -> list[PlaintextCard]:
    try:
        choice = Completion.model_validate_json(response_body).choices[0]
        if choice.message.refusal or choice.finish_reason == "content_filter":
            raise GenerationError("The model refused the request")
        if choice.finish_reason == "length":
            raise GenerationError("The model's reply is truncated")
        draft = Draft.model_validate_json(choice.message.content or "")
    except ValidationError:
        raise GenerationError("The model's reply is not the requested JSON") from None

    cards = select_usable_cards(draft.cards)[:count]
    if not cards:
        raise GenerationError("The model's reply has no usable card")
    return cards


def select_usable_cards(candidates: list[Any]) -> list[PlaintextCard]:
    """Drop malformed, empty and over-long cards, and cards that repeat an earlier front."""
    cards_by_front: dict[str, PlaintextCard] = {}
    for candidate in candidates:
        try:
            card = PlaintextCard.model_validate(candidate)
        except ValidationError:
            continue
        card.notes = card.notes or None
        cards_by_front.setdefault(" ".join(card.front.casefold().split()), card)
    return list(cards_by_front.values())
