from contextlib import ExitStack, closing

import pytest
from argon2 import PasswordHasher
from fastapi.testclient import TestClient
from sqlmodel import SQLModel

from app.config import Config, DatabaseConfig
from app.database import Database
from app.images.storage import ImageStorage
from app.main import create_app
from dev.databases import create_temporary_database
from dev.test_controls import RecordingMailer
from tests.api import create_test_account
from tests.model_stub import serve_model_stub
from tests.support import FakeClock


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def database(database_url):
    with closing(Database(DatabaseConfig(database_url=database_url))) as database:
        yield database


@pytest.fixture(autouse=True)
def empty_tables(database):
    with database.begin_transaction() as session:
        for table in SQLModel.metadata.sorted_tables:
            session.exec(table.delete())


@pytest.fixture(autouse=True)
def environment(monkeypatch, database_url, image_directory):
    """Replace the developer's variables and .env file with the test configuration."""
    for config_class in (Config, DatabaseConfig):
        monkeypatch.setitem(config_class.model_config, "env_file", None)
    for name in Config.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("JWT_SECRET", "s" * 32)
    monkeypatch.setenv("IMAGE_DIRECTORY", str(image_directory))


@pytest.fixture(autouse=True)
def minimal_argon2_cost(monkeypatch):
    """Most tests sign up, and hashing at the production cost would dominate their run time."""
    hasher = PasswordHasher(time_cost=1, memory_cost=8, parallelism=1)
    monkeypatch.setattr("app.accounts.passwords.password_hasher", hasher)


@pytest.fixture
def unreachable_database_url(tmp_path):
    """An address whose Unix socket directory is empty."""
    return f"postgresql:///hushcards?host={tmp_path}"


@pytest.fixture
def image_directory(tmp_path):
    return tmp_path / "images"


@pytest.fixture
def image_storage(image_directory):
    return ImageStorage(image_directory)


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def model_stub():
    with serve_model_stub() as stub:
        yield stub


@pytest.fixture
def quota_of_one(monkeypatch):
    monkeypatch.setattr("app.throttling.limits.GENERATIONS_PER_DAY", 1)


@pytest.fixture
def create_client(clock, mailer):
    """Return a function that starts another app instance, with overrides for Config."""
    with ExitStack() as stack:

        def create_client(*, mailer=mailer, card_generator=None, **overrides):
            config = Config(**overrides)
            app = create_app(config, clock=clock, mailer=mailer, card_generator=card_generator)
            return stack.enter_context(TestClient(app))

        yield create_client


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def account(client):
    return create_test_account(client, "learner@example.com")


@pytest.fixture
def other_account(client):
    return create_test_account(client, "other@example.com")
