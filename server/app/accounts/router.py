import logging
from uuid import uuid4

from fastapi import APIRouter

from app.accounts.passwords import hash_password, verify_password
from app.accounts.schemas import Credentials, SessionResponse
from app.accounts.service import UnauthorizedError, create_account, find_account, lock_account
from app.accounts.sessions import (
    AccountIdDep,
    AuthSessionDep,
    get_auth_session,
    issue_token,
    revoke_all_sessions,
    revoke_session,
)
from app.dependencies import ClientIpDep, NowDep, ServicesDep
from app.errors import describe_body_errors, describe_errors
from app.throttling.limits import (
    build_signin_email_limit,
    build_signin_ip_limit,
    build_signup_limit,
)

logger = logging.getLogger(__name__)

router = APIRouter(tags=["accounts"])

WRONG_CREDENTIALS_MESSAGE = "Wrong email or password"


@router.post("/auth/signup", status_code=201, responses=describe_body_errors(409, 429))
def sign_up(
    body: Credentials, services: ServicesDep, client_ip: ClientIpDep, now: NowDep
) -> SessionResponse:
    services.rate_limiter.reserve_request(build_signup_limit(services.config, client_ip))
    password_hash = hash_password(body.password)
    with services.database.begin_transaction() as session:
        account = create_account(session, body.email, password_hash, now)
        return issue_token(services, session, account, uuid4())


@router.post("/auth/signin", responses=describe_body_errors(401, 429))
def sign_in(body: Credentials, services: ServicesDep, client_ip: ClientIpDep) -> SessionResponse:
    limits = [
        build_signin_ip_limit(services.config, client_ip),
        build_signin_email_limit(services.config, body.email),
    ]
    # Reserved before the verification, so that concurrent attempts cannot exceed the limits.
    services.rate_limiter.reserve_request(*limits)
    with services.database.begin_transaction() as session:
        account = find_account(session, body.email)
    # Verified between the transactions, so that hashing holds no connection and no account lock.
    password_hash = account.password_hash if account else None
    if not verify_password(body.password, password_hash):
        raise UnauthorizedError(WRONG_CREDENTIALS_MESSAGE)
    with services.database.begin_transaction() as session:
        account = find_account(session, body.email, for_update=True)
        # A password reset or an account deletion can commit during the verification.
        if account is None or account.password_hash != password_hash:
            raise UnauthorizedError(WRONG_CREDENTIALS_MESSAGE)
        response = issue_token(services, session, account, uuid4())
    services.rate_limiter.release_request(*limits)
    return response


@router.post("/auth/refresh", responses=describe_errors(401))
def refresh_session(auth_session: AuthSessionDep, services: ServicesDep) -> SessionResponse:
    """Extend the session. The previous token stays valid, so a lost response is harmless."""
    with services.database.begin_transaction() as session:
        account = lock_account(session, auth_session.user_id)
        # Read again under the lock, so that a session revoked meanwhile is not recreated.
        get_auth_session(session, account.id, auth_session.id)
        return issue_token(services, session, account, auth_session.id)


@router.post("/auth/signout", status_code=204, responses=describe_errors(401))
def sign_out(auth_session: AuthSessionDep, services: ServicesDep) -> None:
    with services.database.begin_transaction() as session:
        lock_account(session, auth_session.user_id)
        revoke_session(session, auth_session)


@router.delete("/account", status_code=204, responses=describe_errors(401))
def delete_account(account_id: AccountIdDep, services: ServicesDep) -> None:
    with services.database.begin_transaction() as session:
        account = lock_account(session, account_id)
        revoke_all_sessions(session, account_id)
        session.delete(account)
    # The deletion is committed, so the request succeeds. The purge removes any remaining files.
    try:
        services.image_storage.delete_account_files(account_id)
    except OSError as error:
        logger.error("Could not delete the image files of a deleted account: %s", error)
