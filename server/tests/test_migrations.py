from io import StringIO

from alembic import command

from app.config import DatabaseConfig
from dev.databases import build_alembic_config


def test_models_match_the_migrations():
    alembic_config = build_alembic_config(DatabaseConfig())
    alembic_config.stdout = StringIO()

    command.check(alembic_config)

    assert "No new upgrade operations detected" in alembic_config.stdout.getvalue()
