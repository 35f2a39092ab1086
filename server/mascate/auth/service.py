from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from mascate.auth.access_tokens import AccessClaims, encode_access_token
from mascate.auth.errors import (
    AccountRemovedError,
    InvalidCredentialsError,
    InvalidTokenError,
    SessionExpiredError,
)
from mascate.auth.hashing import generate_token, hash_token, verify_password
from mascate.auth.models import AuthSession
from mascate.auth.schemas import AuthResponse, TokenPair
from mascate.companies.schemas import CompanyRecord
from mascate.models import get_current_time
from mascate.settings import get_settings
from mascate.sync.notifications import notify_change
from mascate.users.access import build_user_record
from mascate.users.models import User


def calculate_session_expiry() -> datetime:
    return get_current_time() + timedelta(days=get_settings().session_lifetime_days)


def find_account(session: Session, email: str) -> User | None:
    """Return the one user, across companies, who can sign in with `email`."""
    return session.scalar(
        select(User).where(User.email == email, User.active, User.password_hash.is_not(None))
    )


def verify_credentials(session: Session, email: str, password: str) -> User:
    user = find_account(session, email)
    is_password_correct = verify_password(password, user.password_hash if user else None)
    if user is None or not is_password_correct:
        raise InvalidCredentialsError("The e-mail address or password is incorrect")
    return user


def start_auth_session(session: Session, user: User) -> AuthResponse:
    refresh_token = generate_token()
    auth_session = AuthSession(
        user=user, token_hash=hash_token(refresh_token), expires_at=calculate_session_expiry()
    )
    session.add(auth_session)
    session.flush()
    return AuthResponse(
        access_token=encode_access_token(auth_session),
        refresh_token=refresh_token,
        user=build_user_record(session, user),
        company=CompanyRecord.model_validate(user.company),
    )


def refresh_auth_session(session: Session, refresh_token: str) -> TokenPair:
    """The refresh token does not rotate, so a lost response cannot end the session."""
    auth_session = session.scalar(
        select(AuthSession)
        .where(AuthSession.token_hash == hash_token(refresh_token))
        .with_for_update(of=AuthSession)
    )
    if auth_session and not auth_session.user.active:
        raise AccountRemovedError("The user was removed from the company")
    if auth_session is None or auth_session.expires_at <= get_current_time():
        raise SessionExpiredError("The refresh token is unknown, expired or revoked")
    auth_session.expires_at = calculate_session_expiry()
    return TokenPair(access_token=encode_access_token(auth_session), refresh_token=refresh_token)


def end_auth_session(session: Session, refresh_token: str) -> None:
    session.execute(delete(AuthSession).where(AuthSession.token_hash == hash_token(refresh_token)))


def revoke_auth_sessions(session: Session, user: User, except_id: UUID | None = None) -> None:
    """Expire the sessions of `user`. The rows stay, so a refresh can still report a removal."""
    session.execute(
        update(AuthSession)
        .where(AuthSession.user_id == user.id, AuthSession.id != except_id)
        .values(expires_at=get_current_time())
    )
    notify_change(session, user.company_id, "user", user.id)


def get_active_auth_session(session: Session, claims: AccessClaims) -> AuthSession:
    auth_session = session.get(AuthSession, claims.auth_session_id)
    if (
        auth_session is None
        or auth_session.expires_at <= get_current_time()
        or not auth_session.user.active
    ):
        raise InvalidTokenError("The access token's session has ended")
    return auth_session
