import hashlib
import secrets

from passlib.context import CryptContext

# Plain bcrypt ignores everything after a password's first 72 bytes.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def hash_password(password: str) -> str:
    return password_context.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """Take as long for a missing `password_hash`, so that timing reveals no account."""
    return password_context.verify(password, password_hash)


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
