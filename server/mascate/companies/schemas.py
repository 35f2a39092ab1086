from datetime import datetime
from uuid import UUID

from mascate.schemas import Schema


class CompanyRecord(Schema):
    id: UUID
    name: str
    logo_url: str | None
    primary_color: str
    secondary_color: str
    currency: str
    last_erp_sync_at: datetime | None
    support_name: str | None
    support_email: str | None
    support_phone: str | None
