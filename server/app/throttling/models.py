from datetime import datetime

from sqlmodel import Field, SQLModel


class RateLimitCounter(SQLModel, table=True):
    __tablename__ = "rate_limit_counters"

    # An HMAC of the limit's name and subject, so that no e-mail or IP address is stored.
    key: str = Field(primary_key=True)
    request_count: int
    expires_at: datetime
