"""Dev entry: prepares the database and serves the API with stand-ins for mail and AI."""

from types import FrameType

import uvicorn

from app.accounts.mailer import create_mailer
from app.cli import load_library
from app.generation.generator import create_card_generator
from app.main import create_app
from dev.config import DevConfig
from dev.console_mailer import ConsoleMailer
from dev.cors import allow_preview_origin
from dev.databases import prepare_database
from dev.fake_generator import FakeCardGenerator


class DevServer(uvicorn.Server):
    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        """Stop gracefully. Under `npm run dev` one Ctrl-C arrives twice, which would force it."""
        self.should_exit = True


def main() -> None:
    config = DevConfig()
    prepare_database(config)
    print(load_library(config))

    app = create_app(
        config,
        mailer=create_mailer(config) or ConsoleMailer(),
        card_generator=create_card_generator(config) or FakeCardGenerator(delay_seconds=1.5),
    )
    allow_preview_origin(app)
    # All interfaces, so that a phone on the same network can connect.
    server_config = uvicorn.Config(
        app, host="0.0.0.0", port=config.api_port, access_log=False, timeout_graceful_shutdown=2
    )
    DevServer(server_config).run()


if __name__ == "__main__":
    main()
