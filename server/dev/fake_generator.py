import asyncio
from pathlib import Path

from pydantic import TypeAdapter

from app.generation.reply import GenerationError
from app.schemas import PlaintextCard

CARDS_PATH = Path(__file__).parent / "fake_cards.json"
SLOW_DELAY_SECONDS = 20


class FakeCardGenerator:
    """Returns fixed cards. A topic that contains "[error]" fails, and "[slow]" adds a delay."""

    def __init__(self, delay_seconds: float = 0) -> None:
        self._delay_seconds = delay_seconds
        self._cards = TypeAdapter(list[PlaintextCard]).validate_json(CARDS_PATH.read_bytes())

    async def generate_cards(self, topic: str, count: int) -> list[PlaintextCard]:
        await asyncio.sleep(SLOW_DELAY_SECONDS if "[slow]" in topic else self._delay_seconds)
        if "[error]" in topic:
            raise GenerationError("The topic requested a failure of the fake generator")
        return self._cards[:count]
