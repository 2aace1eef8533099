"""Every rate limit of the API."""

from dataclasses import dataclass
from datetime import UTC, datetime, time, timedelta
from uuid import UUID

from app.config import Config

SIGNIN_WINDOW = timedelta(minutes=15)
GENERATIONS_PER_DAY = 20


@dataclass(frozen=True)
class RateLimit:
    name: str
    subject: str
    max_count: int
    window: timedelta


def build_signin_email_limit(config: Config, email: str) -> RateLimit:
    return RateLimit("signin-email", email, config.signin_failures_per_email, SIGNIN_WINDOW)


def build_signin_ip_limit(config: Config, client_ip: str) -> RateLimit:
    return RateLimit("signin-ip", client_ip, config.signin_failures_per_ip, SIGNIN_WINDOW)


def build_signup_limit(config: Config, client_ip: str) -> RateLimit:
    return RateLimit("signup-ip", client_ip, config.signups_per_ip, timedelta(hours=1))


def build_reset_ip_limit(config: Config, client_ip: str) -> RateLimit:
    return RateLimit("reset-ip", client_ip, config.reset_requests_per_ip, timedelta(hours=1))


def build_reset_email_limit(config: Config, email: str) -> RateLimit:
    return RateLimit("reset-email", email, config.reset_codes_per_email, timedelta(days=1))


def build_generation_limit(account_id: UUID, now: datetime) -> RateLimit:
    utc_date = now.astimezone(UTC).date()
    window = datetime.combine(utc_date + timedelta(days=1), time.min, UTC) - now
    return RateLimit("generation", f"{account_id}:{utc_date}", GENERATIONS_PER_DAY, window)
