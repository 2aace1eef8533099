import asyncio
from typing import Protocol

from openai import APIStatusError, AsyncOpenAI, OpenAIError

from app.config import Config
from app.generation.prompt import RESPONSE_FORMAT, build_messages
from app.generation.reply import GenerationError, parse_completion
from app.schemas import PlaintextCard

# Covers all retries, and ends before the app's 60-second request timeout.
TOTAL_TIMEOUT_SECONDS = 55.0


class CardGenerator(Protocol):
    async def generate_cards(self, topic: str, count: int) -> list[PlaintextCard]:
        """Return between 1 and count cards, or raise GenerationError."""
        ...


class ChatCardGenerator:
    """Generates cards through an OpenAI-compatible chat completions endpoint."""

    def __init__(self, client: AsyncOpenAI, model: str) -> None:
        # The first access imports modules, which would block the event loop during a request.
        self._completions = client.chat.completions.with_raw_response
        self._model = model

    async def generate_cards(self, topic: str, count: int) -> list[PlaintextCard]:
        try:
            async with asyncio.timeout(TOTAL_TIMEOUT_SECONDS):
                # The client library does not validate responses, so parse_completion does.
                response = await self._completions.create(
                    model=self._model,
                    messages=build_messages(topic, count),
                    response_format=RESPONSE_FORMAT,
                )
        except APIStatusError as error:
            raise GenerationError(f"The model endpoint returned {error.status_code}") from None
        except (OpenAIError, TimeoutError) as error:
            raise GenerationError(f"The model request failed: {type(error).__name__}") from None
        return parse_completion(response.content, count)


def create_card_generator(config: Config) -> CardGenerator | None:
    if not (config.ai_base_url and config.ai_model):
        return None
    # The client requires a key, but a self-hosted endpoint may not have one.
    api_key = config.ai_api_key.get_secret_value() if config.ai_api_key else "unused"
    client = AsyncOpenAI(base_url=config.ai_base_url, api_key=api_key, max_retries=1)
    return ChatCardGenerator(client, config.ai_model)
