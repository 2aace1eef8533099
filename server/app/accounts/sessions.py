"""Session tokens. A JWT names an auth_sessions row, and deleting the row revokes the token."""

from datetime import timedelta
from typing import Annotated
from uuid import UUID

import jwt
from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel import Session, delete

from app.accounts.models import Account, AuthSession
from app.accounts.schemas import AccountResponse, SessionResponse
from app.accounts.service import UnauthorizedError
from app.dependencies import Services, ServicesDep
from app.sync.listener import notify_change

JWT_ALGORITHM = "HS256"


def load_signing_key(services: Services) -> jwt.Key:
    return jwt.Key.load(services.config.jwt_secret.get_secret_value(), JWT_ALGORITHM)


def issue_token(
    services: Services, session: Session, account: Account, auth_session_id: UUID
) -> SessionResponse:
    """Create or extend the row auth_session_id, and sign a token that expires with it."""
    expires_at = services.clock() + timedelta(days=services.config.session_lifetime_days)
    session.merge(AuthSession(user_id=account.id, id=auth_session_id, expires_at=expires_at))
    claims = {"sub": str(account.id), "sid": str(auth_session_id), "exp": expires_at}
    token = jwt.encode(claims, load_signing_key(services), JWT_ALGORITHM)
    return SessionResponse(token=token, account=AccountResponse.model_validate(account))


def get_auth_session(session: Session, account_id: UUID, auth_session_id: UUID) -> AuthSession:
    auth_session = session.get(AuthSession, {"user_id": account_id, "id": auth_session_id})
    if auth_session is None:
        raise UnauthorizedError
    return auth_session


def authenticate_token(services: Services, token: str) -> AuthSession:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(services),
            algorithms=[JWT_ALGORITHM],
            options={"require": ["sub", "sid", "exp"]},
        )
    except jwt.InvalidTokenError:
        raise UnauthorizedError from None
    with services.database.begin_transaction() as session:
        auth_session = get_auth_session(session, UUID(claims["sub"]), UUID(claims["sid"]))
    if auth_session.expires_at <= services.clock():
        raise UnauthorizedError
    return auth_session


def revoke_session(session: Session, auth_session: AuthSession) -> None:
    session.exec(delete(AuthSession).filter_by(user_id=auth_session.user_id, id=auth_session.id))
    notify_change(session, auth_session.user_id)


def revoke_all_sessions(session: Session, account_id: UUID) -> None:
    session.exec(delete(AuthSession).filter_by(user_id=account_id))
    notify_change(session, account_id)


BearerDep = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def authenticate_request(services: ServicesDep, bearer: BearerDep) -> AuthSession:
    if bearer is None:
        raise UnauthorizedError
    return authenticate_token(services, bearer.credentials)


AuthSessionDep = Annotated[AuthSession, Depends(authenticate_request)]


async def get_current_account_id(auth_session: AuthSessionDep) -> UUID:
    return auth_session.user_id


AccountIdDep = Annotated[UUID, Depends(get_current_account_id)]
