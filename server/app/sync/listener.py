"""Fans account changes out to the WebSockets of every worker, through LISTEN/NOTIFY."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from uuid import UUID

import psycopg
from sqlmodel import Session, func, select

from app.config import DatabaseConfig
from app.database import CONNECTION_OPTIONS

logger = logging.getLogger(__name__)

CHANNEL = "account_changes"
RECONNECT_DELAY_SECONDS = 1


def notify_change(session: Session, account_id: UUID) -> None:
    """Signal the account's subscribers when the session's transaction commits."""
    session.connection().execute(select(func.pg_notify(CHANNEL, str(account_id))))


class ChangeListener:
    def __init__(self, config: DatabaseConfig) -> None:
        url = config.get_driver_url().set(drivername="postgresql")
        self._database_url = url.render_as_string(hide_password=False)
        self._events_by_account_id: defaultdict[str, set[asyncio.Event]] = defaultdict(set)

    @contextmanager
    def subscribe_to_account(self, account_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the account may have changed."""
        event = asyncio.Event()
        events = self._events_by_account_id[str(account_id)]
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_account_id[str(account_id)]

    @asynccontextmanager
    async def listen_in_background(self) -> AsyncIterator[None]:
        async with asyncio.TaskGroup() as task_group:
            task = task_group.create_task(self._listen_with_reconnect())
            yield
            task.cancel()

    async def _listen_with_reconnect(self) -> None:
        while True:
            try:
                await self._relay_notifications()
            except psycopg.OperationalError as error:
                logger.warning("The LISTEN connection failed: %s", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _relay_notifications(self) -> None:
        connection = await psycopg.AsyncConnection.connect(
            self._database_url, autocommit=True, **CONNECTION_OPTIONS
        )
        async with connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # Notifications sent while there was no connection are lost.
            for account_id in self._events_by_account_id:
                self._signal_subscribers(account_id)
            async for notification in connection.notifies():
                self._signal_subscribers(notification.payload)

    def _signal_subscribers(self, account_id: str) -> None:
        for event in self._events_by_account_id.get(account_id, ()):
            event.set()
