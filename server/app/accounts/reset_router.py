from uuid import uuid4

from fastapi import APIRouter, BackgroundTasks, HTTPException

from app.accounts.passwords import hash_password
from app.accounts.reset_codes import redeem_reset_code, send_reset_code
from app.accounts.schemas import ResetConfirmation, ResetRequest, SessionResponse
from app.accounts.service import find_account
from app.accounts.sessions import issue_token, revoke_all_sessions
from app.dependencies import ClientIpDep, Services, ServicesDep
from app.errors import describe_body_errors
from app.throttling.limits import (
    build_reset_email_limit,
    build_reset_ip_limit,
    build_signin_email_limit,
)

router = APIRouter(tags=["accounts"], responses=describe_body_errors(429))


@router.post("/auth/reset", status_code=204)
def request_reset(
    body: ResetRequest, services: ServicesDep, client_ip: ClientIpDep, tasks: BackgroundTasks
) -> None:
    """Send a reset code. The response is the same whether or not the address has an account."""
    if services.mailer is None:
        raise HTTPException(503, "SMTP_HOST is not configured")
    services.rate_limiter.reserve_request(
        build_reset_ip_limit(services.config, client_ip),
        build_reset_email_limit(services.config, body.email),
    )
    tasks.add_task(send_reset_code, services, services.mailer, body.email)


@router.post("/auth/reset/confirm")
def confirm_reset(
    body: ResetConfirmation, services: ServicesDep, client_ip: ClientIpDep
) -> SessionResponse:
    """Set the account password, revoke every token and start a new session."""
    services.rate_limiter.reserve_request(build_reset_ip_limit(services.config, client_ip))
    response = reset_password(services, body)
    if response is None:
        raise HTTPException(400, "The reset code is wrong or expired")
    services.rate_limiter.clear_counter(build_signin_email_limit(services.config, body.email))
    return response


def reset_password(services: Services, body: ResetConfirmation) -> SessionResponse | None:
    """Return None for an invalid code. An exception would roll back the failed-attempt count."""
    password_hash = hash_password(body.password)
    with services.database.begin_transaction() as session:
        account = find_account(session, body.email, for_update=True)
        if account is None or not redeem_reset_code(services, session, account.id, body.code):
            return None
        account.password_hash = password_hash
        revoke_all_sessions(session, account.id)
        return issue_token(services, session, account, uuid4())
