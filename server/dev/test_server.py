"""Serves the real API on a temporary database, for the app's tests.

Prints `{"apiUrl", "imageDirectory"}` as one line once it accepts connections.
"""

import json
import signal
import socket
import sys
from pathlib import Path
from tempfile import TemporaryDirectory

import uvicorn

from app.cli import load_library
from app.main import create_app
from dev.config import DevConfig
from dev.cors import allow_preview_origin
from dev.databases import create_temporary_database
from dev.fake_generator import FakeCardGenerator
from dev.test_controls import RecordingMailer, create_control_router

UNLIMITED = 1_000_000


def serve_api(config: DevConfig) -> None:
    load_library(config)
    mailer = RecordingMailer()
    app = create_app(config, mailer=mailer, card_generator=FakeCardGenerator())
    app.include_router(create_control_router(mailer))
    allow_preview_origin(app)

    with socket.create_server(("127.0.0.1", 0)) as listener:
        description = {
            "apiUrl": f"http://127.0.0.1:{listener.getsockname()[1]}",
            "imageDirectory": str(config.image_directory),
        }
        print(json.dumps(description), flush=True)
        server_config = uvicorn.Config(
            app, log_level="warning", timeout_graceful_shutdown=1, timeout_keep_alive=600
        )
        uvicorn.Server(server_config).run([listener])


def main() -> None:
    # Uvicorn raises SIGTERM again after its shutdown; exit normally so that the cleanup runs.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with create_temporary_database() as database_url, TemporaryDirectory() as image_directory:
        config = DevConfig(
            database_url=database_url,
            image_directory=Path(image_directory),
            signups_per_ip=UNLIMITED,
            signin_failures_per_ip=UNLIMITED,
            reset_requests_per_ip=UNLIMITED,
        )
        serve_api(config)


if __name__ == "__main__":
    main()
