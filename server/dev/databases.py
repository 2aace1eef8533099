"""Creates and migrates the databases of the dev entry, the tests and the benchmarks."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from alembic import command
from alembic.config import Config as AlembicConfig
from sqlalchemy import Connection, NullPool
from sqlalchemy.exc import DBAPIError
from sqlmodel import create_engine, text

from app.config import SERVER_DIRECTORY, DatabaseConfig
from dev.config import DevConfig


def connect_to_cluster(config: DatabaseConfig) -> Connection:
    url = config.get_driver_url().set(database="postgres")
    return create_engine(url, poolclass=NullPool, isolation_level="AUTOCOMMIT").connect()


def create_missing_database(config: DatabaseConfig) -> None:
    name = str(config.get_driver_url().database)
    with connect_to_cluster(config) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.execute(text(f"CREATE DATABASE {quoted_name}"))


def build_alembic_config(config: DatabaseConfig) -> AlembicConfig:
    return AlembicConfig(SERVER_DIRECTORY / "alembic.ini", attributes={"database_config": config})


def prepare_database(config: DatabaseConfig) -> None:
    """Create and migrate the database, or exit with a one-line explanation."""
    try:
        create_missing_database(config)
        command.upgrade(build_alembic_config(config), "head")
    except DBAPIError as error:
        reason = str(error.orig).splitlines()[0]
        sys.exit(f"Cannot use PostgreSQL; set DATABASE_URL to a role with CREATEDB ({reason})")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a migrated database, on the PostgreSQL server that DATABASE_URL names."""
    name = f"hushcards_test_{uuid4().hex}"
    url = DevConfig().get_driver_url().set(drivername="postgresql", database=name)
    config = DatabaseConfig(database_url=url.render_as_string(hide_password=False))
    prepare_database(config)
    try:
        yield config.database_url
    finally:
        with connect_to_cluster(config) as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
