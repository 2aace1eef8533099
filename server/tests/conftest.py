import pytest
from fastapi.testclient import TestClient
from sqlmodel import SQLModel

from app.config import Config
from app.main import create_app
from dev.databases import create_temporary_database
from dev.test_controls import RecordingMailer
from tests.support import FakeClock, create_test_account


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def config(database_url, tmp_path):
    return Config(
        _env_file=None, database_url=database_url, jwt_secret="s" * 32, image_directory=tmp_path
    )


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def app(config, clock, mailer):
    app = create_app(config, clock=clock, mailer=mailer)
    with app.state.services.database.begin_transaction() as session:
        for table in SQLModel.metadata.sorted_tables:
            session.exec(table.delete())
    return app


@pytest.fixture
def services(app):
    return app.state.services


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def account(client):
    return create_test_account(client, "learner@example.com")


@pytest.fixture
def other_account(client):
    return create_test_account(client, "other@example.com")
