import re

import pytest
from pydantic import ValidationError
from uvicorn.config import STARTUP_FAILURE

from app.config import SERVER_DIRECTORY, Config
from app.main import create_app

EXAMPLE_PATH = SERVER_DIRECTORY / ".env.example"


@pytest.mark.parametrize("name", ["DATABASE_URL", "JWT_SECRET"])
def test_app_refuses_to_start_without_a_required_variable(monkeypatch, capsys, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit) as system_exit:
        create_app()

    assert system_exit.value.code == STARTUP_FAILURE
    assert capsys.readouterr().err == f"Invalid {name}: Field required\n"


@pytest.mark.parametrize(
    ("name", "value"),
    [("JWT_SECRET", "hunter2"), ("DATABASE_URL", "mysql://user:hunter2@localhost/cards")],
)
def test_invalid_secret_is_rejected_without_being_quoted(monkeypatch, capsys, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit):
        create_app()

    message = capsys.readouterr().err
    assert name in message
    assert "hunter2" not in message


def test_pool_must_have_two_connections():
    with pytest.raises(ValidationError, match="database_pool_size"):
        Config(database_pool_size=1)


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_database_url_selects_the_psycopg_driver(scheme):
    config = Config(database_url=f"{scheme}://localhost/hushcards")

    assert str(config.get_driver_url()) == "postgresql+psycopg://localhost/hushcards"


def test_example_file_lists_every_variable():
    names = re.findall(r"^([A-Z_]+)=", EXAMPLE_PATH.read_text(), re.MULTILINE)

    assert set(names) == {name.upper() for name in Config.model_fields}


def test_example_file_has_the_default_values():
    assert Config(_env_file=EXAMPLE_PATH).model_dump() == Config().model_dump()
