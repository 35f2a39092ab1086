from datetime import datetime
from uuid import UUID

from pydantic import AliasChoices, Field

from mascate.mail.models import EmailStatus, FailureCode
from mascate.schemas import Email, Schema


class MirrorEmailRequest(Schema):
    to: Email


class MirrorEmailRecord(Schema):
    id: UUID
    order_id: UUID
    to: str = Field(validation_alias=AliasChoices("to", "recipient"))
    status: EmailStatus
    failure_code: FailureCode | None
    created_at: datetime
    sent_at: datetime | None
