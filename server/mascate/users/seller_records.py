"""Sellers as their manager sees them."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from mascate.auth.links import LINK_LIFETIMES
from mascate.auth.models import LinkPurpose
from mascate.mail.models import EmailKind, EmailStatus, OutgoingEmail
from mascate.models import get_current_time
from mascate.users.models import Role, User
from mascate.users.schemas import SellerRecord, SellerStatus


def get_seller_status(seller: User, invitation: OutgoingEmail | None) -> SellerStatus:
    if not seller.active:
        return SellerStatus.REMOVED
    if seller.password_hash:
        return SellerStatus.ACTIVE
    if invitation is None or invitation.status == EmailStatus.FAILED:
        return SellerStatus.INVITATION_UNDELIVERED
    lifetime = LINK_LIFETIMES[LinkPurpose.INVITATION]
    if invitation.sent_at and invitation.sent_at + lifetime <= get_current_time():
        return SellerStatus.INVITATION_EXPIRED
    return SellerStatus.INVITED


def load_latest_invitations(session: Session, user_ids: list[UUID]) -> dict[UUID, OutgoingEmail]:
    invitations = session.scalars(
        select(OutgoingEmail)
        .where(OutgoingEmail.user_id.in_(user_ids), OutgoingEmail.kind == EmailKind.INVITATION)
        .order_by(OutgoingEmail.created_at)
    )
    return {invitation.user_id: invitation for invitation in invitations}


def build_seller_record(seller: User, invitation: OutgoingEmail | None) -> SellerRecord:
    return SellerRecord(
        id=seller.id,
        email=seller.email,
        name=seller.name,
        status=get_seller_status(seller, invitation),
        max_discount_pct=seller.max_discount_pct,
        allowed_price_table_ids=seller.allowed_price_table_ids,
        last_sync_at=seller.last_sync_at,
        invited_at=invitation.created_at if invitation else None,
    )


def load_seller_record(session: Session, seller: User) -> SellerRecord:
    return build_seller_record(seller, load_latest_invitations(session, [seller.id]).get(seller.id))


def list_seller_records(session: Session, company_id: UUID) -> list[SellerRecord]:
    """Omits an address whose invitation was withdrawn before it ever joined."""
    has_joined = User.password_hash.is_not(None) | User.last_sync_at.is_not(None)
    sellers = session.scalars(
        select(User)
        .where(User.company_id == company_id, User.role == Role.SELLER, User.active | has_joined)
        .order_by(User.active.desc(), User.name, User.email)
    ).all()
    invitations = load_latest_invitations(session, [seller.id for seller in sellers])
    return [build_seller_record(seller, invitations.get(seller.id)) for seller in sellers]
