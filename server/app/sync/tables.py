from dataclasses import dataclass

from app.schemas import ApiModel
from app.sync.schemas import CardData, DeckData, ReviewLogData, SettingsData


@dataclass(frozen=True)
class SyncedTable:
    """A table and its wire schema. Each field of the schema is a column of the same name."""

    name: str
    schema: type[ApiModel]


DECKS = SyncedTable("decks", DeckData)
CARDS = SyncedTable("cards", CardData)
REVIEW_LOGS = SyncedTable("review_logs", ReviewLogData)
SETTINGS = SyncedTable("settings", SettingsData)

SYNCED_TABLES = [DECKS, CARDS, REVIEW_LOGS, SETTINGS]
