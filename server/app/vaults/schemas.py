from typing import Literal

from pydantic import BaseModel, Field

from app.schemas import CIPHERTEXT_OVERHEAD_BYTES, MAX_INT32, ApiModel, build_base64_pattern

SALT_BYTES = 16
WRAPPED_KEY_BYTES = 32 + CIPHERTEXT_OVERHEAD_BYTES
KEY_CHECK_BYTES = len(b"hushcards") + CIPHERTEXT_OVERHEAD_BYTES


class KdfParams(BaseModel):
    N: Literal[32768]
    r: Literal[8]
    p: Literal[1]


class VaultData(ApiModel):
    kdf_salt: str = Field(pattern=build_base64_pattern(SALT_BYTES))
    kdf_params: KdfParams
    wrapped_master_key: str = Field(pattern=build_base64_pattern(WRAPPED_KEY_BYTES))
    key_check: str = Field(pattern=build_base64_pattern(KEY_CHECK_BYTES))
    version: int = Field(ge=1, le=MAX_INT32, strict=True)
