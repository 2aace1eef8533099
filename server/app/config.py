import sys
from pathlib import Path
from typing import Literal, TypeVar

from pydantic import Field, PositiveInt, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url

SERVER_DIRECTORY = Path(__file__).parent.parent

# Uvicorn stops when a worker exits with this status. After any other, it restarts the worker.
STARTUP_FAILURE_STATUS = 3


class DatabaseConfig(BaseSettings):
    """The part of the configuration that migrations and operator commands need."""

    model_config = SettingsConfigDict(
        env_file=SERVER_DIRECTORY / ".env",
        env_ignore_empty=True,
        extra="ignore",
        hide_input_in_errors=True,
    )

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://")
    # The purge holds its advisory lock on one connection and deletes on another.
    database_pool_size: int = Field(default=10, ge=2)
    image_directory: Path = SERVER_DIRECTORY / "data" / "images"

    def get_driver_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+psycopg")


class Config(DatabaseConfig):
    """Environment variables of the server. Each one is documented in .env.example."""

    jwt_secret: SecretStr = Field(min_length=32)
    session_lifetime_days: PositiveInt = 90
    image_quota_bytes: PositiveInt = 2 * 1024**3

    signin_failures_per_email: PositiveInt = 10
    signin_failures_per_ip: PositiveInt = 100
    signups_per_ip: PositiveInt = 20
    reset_requests_per_ip: PositiveInt = 30
    reset_codes_per_email: PositiveInt = 5

    smtp_host: str | None = None
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str = "Hushcards <no-reply@localhost>"

    ai_base_url: str | None = None
    ai_model: str | None = None
    ai_api_key: SecretStr | None = None


ConfigT = TypeVar("ConfigT", bound=DatabaseConfig)


def load_config(config_class: type[ConfigT]) -> ConfigT:
    """Read config_class from the environment, or exit with one line per invalid variable."""
    try:
        return config_class()
    except ValidationError as error:
        for item in error.errors():
            print(f"Invalid {str(item['loc'][0]).upper()}: {item['msg']}", file=sys.stderr)
        sys.exit(STARTUP_FAILURE_STATUS)
