from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from sqlmodel import Session, create_engine

from app.config import DatabaseConfig

# The keepalives detect a peer that disappeared without closing the connection within a minute.
CONNECTION_OPTIONS: dict[str, Any] = {
    "connect_timeout": 5,
    "keepalives_idle": 30,
    "keepalives_interval": 10,
    "keepalives_count": 3,
}


class Database:
    """The connection pool.

    A transaction opens and commits within one worker thread. A request therefore never holds a
    connection while it waits for a thread, and its response is sent only after the commit.
    """

    def __init__(self, config: DatabaseConfig) -> None:
        self.engine = create_engine(
            config.get_driver_url(),
            pool_size=config.database_pool_size,
            max_overflow=0,
            pool_pre_ping=True,
            hide_parameters=True,
            connect_args=CONNECTION_OPTIONS,
        )

    @contextmanager
    def begin_transaction(self) -> Iterator[Session]:
        with Session(self.engine, expire_on_commit=False) as session, session.begin():
            yield session

    def close(self) -> None:
        self.engine.dispose()
