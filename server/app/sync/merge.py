"""Last-writer-wins merge of pushed rows, in one statement per table."""

from collections.abc import Sequence
from functools import cache
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import TextClause
from sqlmodel import Session, text

from app.schemas import ApiModel
from app.sync.schemas import ScheduleData
from app.sync.tables import SyncedTable


def build_merge_assignment(column: str) -> str:
    """Return the SET clause in which the later timestamp of the column's group wins."""
    timestamp = "schedule_updated_at" if column in ScheduleData.model_fields else "updated_at"
    return (
        f"{column} = CASE WHEN excluded.{timestamp} > stored.{timestamp} "
        f"THEN excluded.{column} ELSE stored.{column} END"
    )


@cache
def build_merge_statement(table: SyncedTable) -> TextClause:
    columns = ", ".join(table.schema.model_fields)
    assignments = ", ".join(build_merge_assignment(column) for column in table.schema.model_fields)
    return text(f"""
        WITH incoming AS (
            SELECT {columns}, :first_synced_at + ordinality - 1 AS synced_at
            FROM json_populate_recordset(NULL::{table.name}, CAST(:rows AS json)) WITH ORDINALITY
        ), merged AS (
            INSERT INTO {table.name} AS stored (user_id, synced_at, {columns})
            SELECT :account_id, synced_at, {columns} FROM incoming
            ON CONFLICT ON CONSTRAINT {table.name}_pkey
            DO UPDATE SET synced_at = excluded.synced_at, {assignments}
            RETURNING {columns}
        )
        SELECT NOT EXISTS (SELECT {columns} FROM incoming EXCEPT SELECT {columns} FROM merged)
    """)


def merge_rows(
    session: Session,
    table: SyncedTable,
    account_id: UUID,
    rows: Sequence[ApiModel],
    first_synced_at: int,
) -> bool:
    """Merge rows into table and return whether every row is now stored exactly as sent.

    A losing row also gets a new synced_at, so that its sender pulls the winning values.
    """
    parameters = {
        "account_id": account_id,
        "first_synced_at": first_synced_at,
        "rows": to_json(rows, by_alias=False).decode(),
    }
    return bool(session.connection().scalar(build_merge_statement(table), parameters))
