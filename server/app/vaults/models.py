from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from app.accounts.models import AccountRow


class Vault(AccountRow, table=True):
    __tablename__ = "vaults"

    kdf_salt: str
    kdf_params: dict[str, int] = Field(sa_type=JSONB)
    wrapped_master_key: str
    key_check: str
    version: int
    # A vault restored from a backup can be several versions behind the one on a device. The flag
    # is never cleared, because the device with the newest vault may be the last to sync.
    is_restored: bool = False
