import json

from app.config import SERVER_DIRECTORY
from app.main import create_app
from dev.config import DevConfig


def main() -> None:
    schema = create_app(DevConfig()).openapi()
    (SERVER_DIRECTORY / "openapi.json").write_text(json.dumps(schema, indent=2) + "\n")


if __name__ == "__main__":
    main()
