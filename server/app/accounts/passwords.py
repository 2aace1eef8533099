import secrets

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

# OWASP's Argon2id parameters. The input is already the output of scrypt on the device.
password_hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)

# Verified for an unknown e-mail address, so that the response time does not identify accounts.
UNKNOWN_ACCOUNT_HASH = password_hasher.hash(secrets.token_hex())


def hash_password(password: str) -> str:
    return password_hasher.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    try:
        return password_hasher.verify(password_hash or UNKNOWN_ACCOUNT_HASH, password)
    except VerifyMismatchError:
        return False
