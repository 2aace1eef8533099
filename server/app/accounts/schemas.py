from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from app.schemas import ApiModel, build_base64_pattern

Email = Annotated[EmailStr, AfterValidator(str.lower)]
AuthSecret = Annotated[
    str,
    Field(
        pattern=build_base64_pattern(32),
        description="Base64 of the 32-byte secret that the app derives from the account password.",
    ),
]


class Credentials(ApiModel):
    email: Email
    password: AuthSecret


class ResetRequest(ApiModel):
    email: Email


class ResetConfirmation(Credentials):
    code: str = Field(pattern=r"^[0-9]{6}$")


class AccountResponse(ApiModel):
    id: UUID
    email: str
    created_at: datetime


class SessionResponse(ApiModel):
    token: str
    account: AccountResponse
