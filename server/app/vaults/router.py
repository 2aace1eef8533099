from uuid import UUID

from fastapi import APIRouter, HTTPException
from sqlmodel import Session

from app.accounts.service import lock_account
from app.accounts.sessions import AccountIdDep
from app.dependencies import NowDep, ServicesDep
from app.errors import describe_body_errors, describe_errors
from app.sync.cursors import advance_cursor
from app.vaults.models import Vault
from app.vaults.schemas import VaultData

router = APIRouter(prefix="/vault", tags=["vault"], responses=describe_errors(401))


@router.get("", responses=describe_errors(404))
def get_vault(account_id: AccountIdDep, services: ServicesDep) -> VaultData:
    with services.database.begin_transaction() as session:
        return VaultData.model_validate(load_vault(session, account_id))


@router.post("", status_code=201, responses=describe_body_errors(409))
def create_vault(body: VaultData, account_id: AccountIdDep, services: ServicesDep) -> VaultData:
    with services.database.begin_transaction() as session:
        lock_account(session, account_id)
        if session.get(Vault, account_id):
            raise HTTPException(409, "The account already has a vault")
        session.add(Vault(user_id=account_id, **body.model_dump()))
    return body


@router.put("", responses=describe_body_errors(404, 409))
def replace_vault(
    body: VaultData, account_id: AccountIdDep, services: ServicesDep, now: NowDep
) -> VaultData:
    """Compare-and-swap: `version` must be one more than the stored version."""
    with services.database.begin_transaction() as session:
        account = lock_account(session, account_id)
        vault = load_vault(session, account_id)
        is_next_version = body.version == vault.version + 1
        is_newer_than_backup = vault.is_restored and body.version > vault.version
        if not (is_next_version or is_newer_than_backup):
            raise HTTPException(409, f"Expected vault version {vault.version + 1}")
        vault.sqlmodel_update(body.model_dump())
        advance_cursor(session, account, now)
    return body


def load_vault(session: Session, account_id: UUID) -> Vault:
    vault = session.get(Vault, account_id)
    if vault is None:
        raise HTTPException(404, "The account has no vault")
    return vault
