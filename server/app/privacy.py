"""Keeps client addresses and request content out of logs and HTTP caches."""

import logging

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send


def exclude_websocket_handshakes(record: logging.LogRecord) -> bool:
    return '"WebSocket ' not in str(record.msg)


def disable_access_logs() -> None:
    # The access log would record IP addresses, study times and library search terms.
    logging.getLogger("uvicorn.access").disabled = True
    # Uvicorn writes the access lines of WebSockets to its error log.
    logging.getLogger("uvicorn.error").addFilter(exclude_websocket_handshakes)


class NoStoreMiddleware:
    """Stops a phone's HTTP cache from writing tokens and generated cards to disk."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_header(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)["Cache-Control"] = "no-store"
            await send(message)

        await self._app(scope, receive, send_with_header)
