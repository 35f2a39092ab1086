from sqlalchemy.orm import Session

from mascate.auth.hashing import hash_password, verify_password
from mascate.auth.links import consume_link, revoke_links
from mascate.auth.models import AuthSession, LinkPurpose
from mascate.auth.service import find_account, revoke_auth_sessions
from mascate.database import open_session
from mascate.errors import AppError
from mascate.mail.localization import negotiate_language
from mascate.mail.models import EmailKind
from mascate.mail.service import queue_account_email
from mascate.users.models import User


class IncorrectPasswordError(AppError):
    """Not a 401, which the app would take for an expired token."""

    code = "password_incorrect"


def send_password_reset(email: str, accept_language: str) -> None:
    """Runs after the response, whose timing would otherwise reveal that the account exists."""
    with open_session() as session:
        if user := find_account(session, email):
            language = negotiate_language(accept_language, user.company.language)
            queue_account_email(session, user, EmailKind.PASSWORD_RESET, language)


def reset_password(session: Session, token: str, password: str) -> User:
    user = consume_link(session, LinkPurpose.PASSWORD_RESET, token)
    user.password_hash = hash_password(password)
    revoke_auth_sessions(session, user)
    return user


def change_password(
    session: Session, auth_session: AuthSession, current_password: str, new_password: str
) -> None:
    """Set the password and sign out every phone but the one of `auth_session`."""
    user = auth_session.user
    if not verify_password(current_password, user.password_hash):
        raise IncorrectPasswordError("currentPassword is incorrect")
    user.password_hash = hash_password(new_password)
    revoke_links(session, user)
    revoke_auth_sessions(session, user, except_id=auth_session.id)
