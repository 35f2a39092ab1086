from uuid import UUID

from mascate.schemas import DecimalString, Schema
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
