from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from mascate.auth.hashing import hash_password
from mascate.auth.links import consume_link, revoke_links
from mascate.auth.models import LinkPurpose
from mascate.companies.models import Company
from mascate.errors import AppError
from mascate.mail.models import EmailKind
from mascate.mail.service import queue_account_email
from mascate.users.models import Role, User


class AlreadyMemberError(AppError):
    status_code = 409
    code = "already_member"


class EmailInUseError(AppError):
    """Reported only to the holder of the invitation, who owns the address."""

    status_code = 409
    code = "email_in_use"


def invite_user(session: Session, company: Company, *, email: str, name: str, role: Role) -> User:
    """Invite `email`. A removed user keeps the same id, and with it the earlier orders."""
    session.execute(
        insert(User)
        .values(company_id=company.id, email=email, name=name, role=role)
        .on_conflict_do_nothing(index_elements=[User.company_id, User.email])
    )
    user = session.scalars(
        select(User)
        .where(User.company_id == company.id, User.email == email)
        .with_for_update(of=User, key_share=True)
    ).one()
    if user.active and (user.password_hash or user.role != role):
        raise AlreadyMemberError(f"{email} is already a {user.role} of the company")

    user.name = name
    user.role = role
    if role == Role.MANAGER:
        # Managers set the sellers' limits, and nobody sets theirs.
        user.max_discount_pct = Decimal(100)
    user.active = True
    user.password_hash = None
    revoke_links(session, user)
    queue_account_email(session, user, EmailKind.INVITATION, company.language)
    return user


def accept_invitation(session: Session, token: str, password: str) -> User:
    user = consume_link(session, LinkPurpose.INVITATION, token)
    user.password_hash = hash_password(password)
    try:
        session.flush()
    except IntegrityError as error:
        raise EmailInUseError("The address already signs in to another company") from error
    return user
