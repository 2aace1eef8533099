import hmac
import logging
import secrets
from datetime import timedelta
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlmodel import Session

from app.accounts.mailer import MailDeliveryError, Mailer
from app.accounts.models import PasswordReset
from app.accounts.service import find_account
from app.dependencies import Services

logger = logging.getLogger(__name__)

CODE_LIFETIME_MINUTES = 15
MAX_FAILED_ATTEMPTS = 5

MAIL_SUBJECT = "Your Hushcards reset code"
MAIL_BODY = """Your code is {code}

Enter it in Hushcards within {minutes} minutes to choose a new account password.
Your encryption password stays the same.

If you didn't ask for this code, you can ignore this message.
"""


def hash_reset_code(services: Services, account_id: UUID, code: str) -> str:
    # Keyed, because an unkeyed hash of six digits can be reversed by enumeration.
    secret = services.config.jwt_secret.get_secret_value().encode()
    return hmac.digest(secret, f"reset-code:{account_id}:{code}".encode(), "sha256").hex()


def create_reset_code(services: Services, email: str) -> str | None:
    """Replace the account's reset code and return it, or None if email has no account."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    with services.database.begin_transaction() as session:
        account = find_account(session, email, for_update=True)
        if account is None:
            return None
        session.merge(
            PasswordReset(
                user_id=account.id,
                code_hash=hash_reset_code(services, account.id, code),
                expires_at=services.clock() + timedelta(minutes=CODE_LIFETIME_MINUTES),
                failed_attempt_count=0,
            )
        )
    return code


async def send_reset_code(services: Services, mailer: Mailer, email: str) -> None:
    code = await run_in_threadpool(create_reset_code, services, email)
    if code is None:
        return
    body = MAIL_BODY.format(code=code, minutes=CODE_LIFETIME_MINUTES)
    try:
        await mailer.send_mail(email, MAIL_SUBJECT, body)
    except MailDeliveryError as error:
        logger.error("Could not send a reset code: %s", error)


def redeem_reset_code(services: Services, session: Session, account_id: UUID, code: str) -> bool:
    """Consume a matching code or count a failed attempt. The caller holds the account lock."""
    reset = session.get(PasswordReset, account_id)
    if reset is None:
        return False
    if reset.expires_at <= services.clock() or reset.failed_attempt_count >= MAX_FAILED_ATTEMPTS:
        return False
    if not hmac.compare_digest(reset.code_hash, hash_reset_code(services, account_id, code)):
        reset.failed_attempt_count += 1
        return False
    session.delete(reset)
    return True
