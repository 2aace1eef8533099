"""Routes with which the app's tests act as the operator of one account."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import Table
from sqlmodel import Session, SQLModel

from app.accounts.service import lock_account
from app.dependencies import NowDep, ServicesDep
from app.maintenance.purge import purge_account
from app.maintenance.restore import rotate_sync_epoch

AccountRows = dict[str, list[dict[str, Any]]]


class RecordingMailer:
    def __init__(self) -> None:
        self.messages: list[dict[str, str]] = []

    async def send_mail(self, recipient: str, subject: str, body: str) -> None:
        self.messages.append({"recipient": recipient, "subject": subject, "body": body})


def read_table_rows(session: Session, table: Table, account_id: UUID) -> list[dict[str, Any]]:
    owner_column = table.c.id if table.name == "accounts" else table.c.user_id
    result = session.connection().execute(table.select().where(owner_column == account_id))
    return [dict(row) for row in result.mappings()]


def read_account_rows(session: Session, account_id: UUID) -> AccountRows:
    return {
        table.name: read_table_rows(session, table, account_id)
        for table in SQLModel.metadata.sorted_tables
        if table.name == "accounts" or "user_id" in table.c
    }


def create_control_router(mailer: RecordingMailer) -> APIRouter:
    router = APIRouter(prefix="/test")
    backups: dict[UUID, AccountRows] = {}

    @router.get("/mail")
    def list_mail(recipient: str) -> list[dict[str, str]]:
        return [message for message in mailer.messages if message["recipient"] == recipient]

    @router.get("/accounts/{account_id}/rows")
    def list_rows(account_id: UUID, services: ServicesDep) -> AccountRows:
        with services.database.begin_transaction() as session:
            return read_account_rows(session, account_id)

    @router.post("/accounts/{account_id}/purge")
    def purge_after_days(account_id: UUID, days: int, services: ServicesDep, now: NowDep) -> None:
        purge_time = now + timedelta(days=days)
        purge_account(services.database, services.image_storage, account_id, purge_time)

    @router.post("/accounts/{account_id}/backup")
    def create_backup(account_id: UUID, services: ServicesDep) -> None:
        backups[account_id] = list_rows(account_id, services)

    @router.post("/accounts/{account_id}/restore")
    def restore_backup(account_id: UUID, services: ServicesDep, now: NowDep) -> None:
        with services.database.begin_transaction() as session:
            session.delete(lock_account(session, account_id))
            session.flush()
            for table_name, rows in backups[account_id].items():
                if rows:
                    session.connection().execute(
                        SQLModel.metadata.tables[table_name].insert(), rows
                    )
            rotate_sync_epoch(session, lock_account(session, account_id), now)

    return router
