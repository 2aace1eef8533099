import json
import logging

import httpx2
from websockets.sync.client import connect

from app.main import create_app
from tests.api import sign_in
from tests.support import run_uvicorn


def test_uvicorn_logs_no_client_address_or_search_term(account, caplog):
    caplog.set_level(logging.INFO, logger="uvicorn")

    with run_uvicorn(create_app()) as address:
        httpx2.get(f"http://{address}/library?q=anatomy", trust_env=False).raise_for_status()
        with connect(f"ws://{address}/sync/live", proxy=None) as websocket:
            websocket.send(json.dumps({"token": account.token}))
            websocket.recv()

    assert "Application startup complete" in caplog.text
    assert "127.0.0.1" not in caplog.text
    assert "anatomy" not in caplog.text


def test_responses_are_not_cacheable(client, account):
    assert sign_in(client, account.credentials).headers["Cache-Control"] == "no-store"
