"""The single-use links of the invitation and password reset e-mails."""

from datetime import timedelta
from enum import StrEnum
from urllib.parse import urlencode

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from mascate.auth.hashing import generate_token, hash_token
from mascate.auth.models import AccountLink, LinkPurpose
from mascate.auth.schemas import LinkOwner
from mascate.errors import AppError
from mascate.mail.models import EmailKind, EmailStatus, OutgoingEmail
from mascate.models import get_current_time
from mascate.settings import get_settings
from mascate.users.models import User

LINK_LIFETIMES = {
    LinkPurpose.INVITATION: timedelta(days=7),
    LinkPurpose.PASSWORD_RESET: timedelta(hours=1),
}
# Each is the path of both the server's page and the app's deep link.
LINK_PATHS = {LinkPurpose.INVITATION: "invite", LinkPurpose.PASSWORD_RESET: "reset-password"}


class LinkFailure(StrEnum):
    INVALID = "invalid"
    USED = "used"
    REVOKED = "revoked"
    EXPIRED = "expired"


class UnusableLinkError(AppError):
    def __init__(self, purpose: LinkPurpose, failure: LinkFailure) -> None:
        super().__init__(f"The {purpose} token is {failure}")
        self.code = f"{purpose}_{failure}"


def build_page_url(purpose: LinkPurpose, token: str) -> str:
    public_url = str(get_settings().public_url).rstrip("/")
    return f"{public_url}/{LINK_PATHS[purpose]}?{urlencode({'token': token})}"


def build_app_url(purpose: LinkPurpose, token: str) -> str:
    return f"mascate://{LINK_PATHS[purpose]}?{urlencode({'token': token})}"


def issue_link(session: Session, user: User, purpose: LinkPurpose) -> str:
    """Store a new link and return its token."""
    token = generate_token()
    session.add(
        AccountLink(
            user_id=user.id,
            purpose=purpose,
            token_hash=hash_token(token),
            expires_at=get_current_time() + LINK_LIFETIMES[purpose],
        )
    )
    return token


def find_link(session: Session, purpose: LinkPurpose, token: str) -> AccountLink | None:
    return session.scalar(
        select(AccountLink).where(
            AccountLink.purpose == purpose, AccountLink.token_hash == hash_token(token)
        )
    )


def find_link_failure(link: AccountLink) -> LinkFailure | None:
    if link.used_at:
        return LinkFailure.USED
    if link.revoked_at or not link.user.active:
        return LinkFailure.REVOKED
    if link.expires_at <= get_current_time():
        return LinkFailure.EXPIRED
    return None


def get_usable_link(session: Session, purpose: LinkPurpose, token: str) -> AccountLink:
    link = find_link(session, purpose, token)
    if link is None:
        raise UnusableLinkError(purpose, LinkFailure.INVALID)
    # Every change to a user's links holds the user's row lock, so a link is used at most once.
    session.refresh(link.user, with_for_update={"of": User, "key_share": True})
    session.refresh(link, ["used_at", "revoked_at"])
    if failure := find_link_failure(link):
        raise UnusableLinkError(purpose, failure)
    return link


def get_link_owner(session: Session, purpose: LinkPurpose, token: str) -> LinkOwner:
    user = get_usable_link(session, purpose, token).user
    return LinkOwner(
        name=user.name,
        email=user.email,
        company_name=user.company.name,
        primary_color=user.company.primary_color,
    )


def consume_link(session: Session, purpose: LinkPurpose, token: str) -> User:
    link = get_usable_link(session, purpose, token)
    link.used_at = get_current_time()
    revoke_links(session, link.user)
    return link.user


def revoke_links(session: Session, user: User) -> None:
    """Revoke the unused links of `user`, and drop the queued e-mails that would issue more."""
    session.execute(
        update(AccountLink)
        .where(
            AccountLink.user_id == user.id,
            AccountLink.used_at.is_(None),
            AccountLink.revoked_at.is_(None),
        )
        .values(revoked_at=get_current_time())
    )
    session.execute(
        delete(OutgoingEmail).where(
            OutgoingEmail.user_id == user.id,
            OutgoingEmail.kind != EmailKind.ORDER_MIRROR,
            OutgoingEmail.status == EmailStatus.QUEUED,
        )
    )
