from contextlib import suppress

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from app.accounts.service import UnauthorizedError, get_account
from app.accounts.sessions import authenticate_token
from app.dependencies import Services, ServicesDep
from app.sync.schemas import LiveAuthentication

router = APIRouter()

AUTHENTICATION_TIMEOUT_SECONDS = 10


@router.websocket("/sync/live")
async def stream_cursors(websocket: WebSocket, services: ServicesDep) -> None:
    """Receive `{token}`, then send `{cursor}` at once and after every change to the account."""
    await websocket.accept()
    try:
        token = await receive_token(websocket)
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(send_cursors, websocket, services, token)
            task_group.start_soon(wait_for_disconnect, websocket)
    except* WebSocketDisconnect:
        pass  # The normal end of a connection.
    except* (UnauthorizedError, ValidationError, TimeoutError):
        await close_websocket(websocket, status.WS_1008_POLICY_VIOLATION)
    except* SQLAlchemyError:
        await close_websocket(websocket, status.WS_1013_TRY_AGAIN_LATER)


async def close_websocket(websocket: WebSocket, code: int) -> None:
    # The client may have disconnected already.
    with suppress(WebSocketDisconnect):
        await websocket.close(code)


async def receive_message(websocket: WebSocket) -> str:
    """Return the next text message, or an empty string for a binary message."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def receive_token(websocket: WebSocket) -> str:
    with anyio.fail_after(AUTHENTICATION_TIMEOUT_SECONDS):
        return LiveAuthentication.model_validate_json(await receive_message(websocket)).token


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while True:
        await receive_message(websocket)


async def send_cursors(websocket: WebSocket, services: Services, token: str) -> None:
    auth_session = await run_in_threadpool(authenticate_token, services, token)
    with services.change_listener.subscribe_to_account(auth_session.user_id) as change_event:
        sent_cursor = None
        while True:
            cursor = await run_in_threadpool(read_cursor, services, token)
            if cursor != sent_cursor:
                await websocket.send_json({"cursor": cursor})
                sent_cursor = cursor
            await change_event.wait()
            change_event.clear()


def read_cursor(services: Services, token: str) -> int:
    """Authenticate on every read, so that a revoked session closes its connection."""
    auth_session = authenticate_token(services, token)
    with services.database.begin_transaction() as session:
        return get_account(session, auth_session.user_id).last_synced_at
