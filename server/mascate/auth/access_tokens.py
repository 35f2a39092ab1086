from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt

from mascate.auth.errors import InvalidTokenError
from mascate.auth.models import AuthSession
from mascate.models import get_current_time
from mascate.settings import get_settings

ALGORITHM = "HS256"


@dataclass(frozen=True)
class AccessClaims:
    auth_session_id: UUID
    expires_at: datetime


def load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().signing_key.get_secret_value(), ALGORITHM)


def encode_access_token(auth_session: AuthSession) -> str:
    settings = get_settings()
    user = auth_session.user
    claims = {
        "sub": str(user.id),
        "companyId": str(user.company_id),
        "role": user.role,
        "sid": str(auth_session.id),
        "exp": get_current_time() + timedelta(seconds=settings.access_token_lifetime_seconds),
    }
    return jwt.encode(claims, load_signing_key(), ALGORITHM)


def decode_access_token(token: str) -> AccessClaims:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(),
            algorithms=[ALGORITHM],
            options={"require": ["exp", "sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError("The access token is malformed or expired") from error
    return AccessClaims(UUID(claims["sid"]), datetime.fromtimestamp(claims["exp"], UTC))
