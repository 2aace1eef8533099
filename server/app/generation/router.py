import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, HTTPException
from fastapi.concurrency import run_in_threadpool

from app.accounts.sessions import AccountIdDep
from app.dependencies import NowDep, ServicesDep
from app.errors import describe_body_errors
from app.generation.reply import GenerationError
from app.generation.schemas import GenerationRequest, GenerationResponse
from app.throttling.limits import RateLimit, build_generation_limit
from app.throttling.service import RateLimiter

logger = logging.getLogger(__name__)

router = APIRouter(tags=["generation"], responses=describe_body_errors(401, 429, 502))


@router.post("/ai/generate", response_model_exclude_none=True)
async def generate_cards(
    body: GenerationRequest, account_id: AccountIdDep, services: ServicesDep, now: NowDep
) -> GenerationResponse:
    if services.card_generator is None:
        raise HTTPException(503, "AI_BASE_URL and AI_MODEL are not configured")
    limit = build_generation_limit(account_id, now)
    try:
        async with reserve_quota(services.rate_limiter, limit):
            cards = await services.card_generator.generate_cards(body.topic, body.count)
    except GenerationError as error:
        logger.warning("Card generation failed: %s", error)
        raise HTTPException(502, str(error)) from None
    return GenerationResponse(cards=cards)


@asynccontextmanager
async def reserve_quota(rate_limiter: RateLimiter, limit: RateLimit) -> AsyncIterator[None]:
    """Count one request against limit, unless the block raises an exception."""
    await run_in_threadpool(rate_limiter.reserve_request, limit)
    try:
        yield
    except Exception:
        await run_in_threadpool(rate_limiter.release_request, limit)
        raise
