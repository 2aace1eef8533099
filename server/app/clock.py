from collections.abc import Callable
from datetime import UTC, datetime, timedelta

Clock = Callable[[], datetime]

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


def get_system_time() -> datetime:
    return datetime.now(UTC)


def convert_to_microseconds(time: datetime) -> int:
    return (time - EPOCH) // timedelta(microseconds=1)
