from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from mascate.companies.models import Language
from mascate.models import CreatedAt, PrimaryKey, SyncedRecord, UserId, get_current_time


class EmailKind(StrEnum):
    INVITATION = "invitation"
    PASSWORD_RESET = "password_reset"
    ORDER_MIRROR = "order_mirror"


class EmailStatus(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"


class FailureCode(StrEnum):
    RECIPIENT_REFUSED = "recipient_refused"
    MESSAGE_REFUSED = "message_refused"
    ATTEMPTS_EXHAUSTED = "attempts_exhausted"


class OutgoingEmail(SyncedRecord):
    """An e-mail to deliver. It is rendered at each attempt. Phones pull only the order mirrors."""

    __tablename__ = "outgoing_emails"
    __table_args__ = (
        Index(None, "user_id", "kind", "updated_at", "id"),
        Index(None, "next_attempt_at", postgresql_where=text("status = 'queued'")),
        CheckConstraint("(kind = 'order_mirror') = (order_id IS NOT NULL)", name="order_id"),
    )

    id: Mapped[PrimaryKey]
    kind: Mapped[EmailKind]
    # The sender of an order mirror, or the recipient of an invitation or a password reset.
    user_id: Mapped[UserId]
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"))
    recipient: Mapped[str]
    language: Mapped[Language]
    status: Mapped[EmailStatus] = mapped_column(default=EmailStatus.QUEUED)
    failure_code: Mapped[FailureCode | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)
    created_at: Mapped[CreatedAt]
    sent_at: Mapped[datetime | None]
