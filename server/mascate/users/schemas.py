from datetime import datetime
from enum import StrEnum
from uuid import UUID

from mascate.schemas import DecimalString, Email, Name, Percentage, Schema
from mascate.users.models import Role


class UserRecord(Schema):
    id: UUID
    company_id: UUID
    email: str
    name: str
    role: Role
    max_discount_pct: DecimalString
    allowed_price_table_ids: list[UUID]
    active: bool


class SellerStatus(StrEnum):
    ACTIVE = "active"
    INVITED = "invited"
    INVITATION_EXPIRED = "invitationExpired"
    INVITATION_UNDELIVERED = "invitationUndelivered"
    REMOVED = "removed"


class SellerRecord(Schema):
    id: UUID
    email: str
    name: str
    status: SellerStatus
    max_discount_pct: DecimalString
    allowed_price_table_ids: list[UUID]
    last_sync_at: datetime | None
    invited_at: datetime | None


class SellerList(Schema):
    sellers: list[SellerRecord]


class SellerUpdate(Schema):
    name: Name
    max_discount_pct: Percentage
    allowed_price_table_ids: list[UUID]


class SellerInvitation(SellerUpdate):
    email: Email
