from app.schemas import ApiModel, PlaintextCard


class LibraryDeckSummary(ApiModel):
    id: str
    subject: str
    title: str
    description: str
    icon: str
    card_count: int


class LibraryDeckResponse(LibraryDeckSummary):
    cards: list[PlaintextCard]


class LibraryResponse(ApiModel):
    decks: list[LibraryDeckSummary]
