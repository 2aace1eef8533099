import pytest
from fastapi import status
from sqlmodel import text

from app.config import DatabaseConfig
from app.sync.models import Deck
from dev.databases import prepare_database
from tests.builders import build_card, build_deck
from tests.support import count_rows, list_backend_pids, terminate_backends


@pytest.fixture
def full_cards_table(database):
    """Make PostgreSQL raise its disk_full error on every insert into cards."""
    statements = text("""
        CREATE FUNCTION raise_disk_full() RETURNS trigger LANGUAGE plpgsql
        AS 'BEGIN RAISE disk_full; END';
        CREATE TRIGGER raise_disk_full BEFORE INSERT ON cards EXECUTE FUNCTION raise_disk_full()
    """)
    with database.begin_transaction() as session:
        session.exec(statements)
    yield
    with database.begin_transaction() as session:
        session.exec(text("DROP FUNCTION raise_disk_full CASCADE"))


def test_health_is_ok_with_a_reachable_database(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_unreachable_database_returns_503(create_client, unreachable_database_url):
    client = create_client(database_url=unreachable_database_url)

    assert client.get("/health").status_code == 503


def test_unreachable_database_closes_a_websocket_with_1013(
    create_client, account, unreachable_database_url
):
    client = create_client(database_url=unreachable_database_url)

    with client.websocket_connect("/sync/live") as websocket:
        websocket.send_json({"token": account.token})

        assert websocket.receive()["code"] == status.WS_1013_TRY_AGAIN_LATER


def test_dev_setup_names_database_url_in_one_line(unreachable_database_url):
    with pytest.raises(SystemExit, match=r"\A.*DATABASE_URL.*\Z"):
        prepare_database(DatabaseConfig(database_url=unreachable_database_url))


def test_terminated_connections_are_replaced(client, database):
    client.get("/health")

    terminate_backends(database, list_backend_pids(database, "backend_type = 'client backend'"))

    assert client.get("/health").status_code == 200


@pytest.mark.usefixtures("full_cards_table")
def test_full_disk_returns_507_and_rolls_back_the_push(client, account, database):
    body = {"since": 0, "decks": [build_deck()], "cards": [build_card()]}

    response = client.post("/sync/push", json=body, headers=account.headers)

    assert response.status_code == 507
    assert count_rows(database, Deck) == 0
