import hmac
import math

from fastapi import HTTPException
from pydantic import SecretStr
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, case, col, delete, update

from app.clock import Clock
from app.database import Database
from app.throttling.limits import RateLimit
from app.throttling.models import RateLimitCounter


class RateLimiter:
    """Fixed-window counters in PostgreSQL.

    Each method commits its own transaction, so that a request that fails later is still counted.
    """

    def __init__(self, database: Database, secret: SecretStr, clock: Clock) -> None:
        self._database = database
        self._secret = secret.get_secret_value().encode()
        self._clock = clock

    def reserve_request(self, *limits: RateLimit) -> None:
        """Count one request against all limits, or raise a 429 and count it against none."""
        with self._database.begin_transaction() as session:
            for limit in limits:
                self._increment_counter(session, limit)

    def release_request(self, *limits: RateLimit) -> None:
        """Revert one reserve_request call."""
        with self._database.begin_transaction() as session:
            for limit in limits:
                session.exec(
                    update(RateLimitCounter)
                    .filter_by(key=self._build_key(limit))
                    .where(col(RateLimitCounter.request_count) > 0)
                    .values(request_count=RateLimitCounter.request_count - 1)
                )

    def clear_counter(self, limit: RateLimit) -> None:
        with self._database.begin_transaction() as session:
            session.exec(delete(RateLimitCounter).filter_by(key=self._build_key(limit)))

    def _increment_counter(self, session: Session, limit: RateLimit) -> None:
        now = self._clock()
        window_end = now + limit.window
        is_expired = col(RateLimitCounter.expires_at) <= now
        next_count = case((is_expired, 1), else_=RateLimitCounter.request_count + 1)
        next_expiry = case((is_expired, window_end), else_=RateLimitCounter.expires_at)
        counter = session.exec(
            insert(RateLimitCounter)
            .values(key=self._build_key(limit), request_count=1, expires_at=window_end)
            .on_conflict_do_update(
                index_elements=["key"],
                set_={"request_count": next_count, "expires_at": next_expiry},
            )
            .returning(RateLimitCounter)
        ).scalar_one()
        if counter.request_count > limit.max_count:
            retry_delay_seconds = math.ceil((counter.expires_at - now).total_seconds())
            raise HTTPException(
                429,
                f"Rate limit {limit.name} exceeded",
                headers={"Retry-After": str(retry_delay_seconds)},
            )

    def _build_key(self, limit: RateLimit) -> str:
        return hmac.digest(self._secret, f"{limit.name}:{limit.subject}".encode(), "sha256").hex()
