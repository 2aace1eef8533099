from alembic import context
from sqlalchemy import NullPool
from sqlmodel import SQLModel, create_engine

import app.main  # noqa: F401  (registers every table in SQLModel.metadata)
from app.config import DatabaseConfig, load_config

config = context.config.attributes.get("database_config") or load_config(DatabaseConfig)

with create_engine(config.get_driver_url(), poolclass=NullPool).begin() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    context.run_migrations()
