from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from mascate.auth.invitations import invite_user
from mascate.auth.links import revoke_links
from mascate.auth.service import revoke_auth_sessions
from mascate.errors import AppError, NotFoundError, RuleViolationError
from mascate.sync.notifications import notify_change
from mascate.users.access import list_allowed_price_table_ids
from mascate.users.models import Role, User
from mascate.users.schemas import SellerInvitation, SellerUpdate


class LastManagerError(AppError):
    status_code = 409
    code = "last_manager"


def lock_seller(session: Session, manager: User, seller_id: UUID) -> User:
    seller = session.scalar(
        select(User)
        .where(User.company_id == manager.company_id, User.role == Role.SELLER)
        .where(User.id == seller_id)
        .with_for_update(of=User, key_share=True)
    )
    if seller is None:
        raise NotFoundError(f"The company has no seller {seller_id}")
    return seller


def invite_seller(session: Session, manager: User, invitation: SellerInvitation) -> User:
    seller = invite_user(
        session, manager.company, email=invitation.email, name=invitation.name, role=Role.SELLER
    )
    update_seller(session, manager, seller, invitation)
    return seller


def update_seller(session: Session, manager: User, seller: User, values: SellerUpdate) -> None:
    price_table_ids = set(values.allowed_price_table_ids)
    if not price_table_ids <= set(list_allowed_price_table_ids(session, manager)):
        raise RuleViolationError("price_table_not_found")
    seller.name = values.name
    seller.max_discount_pct = values.max_discount_pct
    seller.allowed_price_table_ids = sorted(price_table_ids)
    notify_change(session, seller.company_id, "user", seller.id)


def remove_user(session: Session, user: User) -> None:
    """End the user's access, or withdraw the invitation. The orders stay with the company."""
    user.active = False
    revoke_links(session, user)
    revoke_auth_sessions(session, user)


def remove_manager(session: Session, company_id: UUID, email: str) -> None:
    managers = session.scalars(
        select(User)
        .where(User.company_id == company_id, User.role == Role.MANAGER, User.active)
        .order_by(User.id)
        .with_for_update(of=User, key_share=True)
    ).all()
    manager = next((user for user in managers if user.email == email), None)
    if manager is None:
        raise NotFoundError(f"The company has no manager {email}")

    other_managers = [user for user in managers if user is not manager]
    if manager.password_hash:
        # An invitation that nobody accepted does not replace a manager who can sign in.
        other_managers = [user for user in other_managers if user.password_hash]
    if not other_managers:
        raise LastManagerError(f"{email} is the last active manager; invite another one first")
    remove_user(session, manager)
