from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from mascate.companies.models import Language
from mascate.errors import AppError, RuleViolationError
from mascate.mail.models import EmailKind, OutgoingEmail
from mascate.mail.service import queue_email
from mascate.models import get_current_time
from mascate.orders.models import Order, OrderStatus
from mascate.sync.models import Entity
from mascate.sync.watermark import advance_watermark
from mascate.users.models import User

MAX_DAILY_EMAIL_COUNT = 200


class IdempotencyKeyReusedError(AppError):
    status_code = 409
    code = "idempotency_key_reused"


def count_recent_emails(session: Session, user: User) -> int:
    query = select(func.count()).where(
        OutgoingEmail.user_id == user.id,
        OutgoingEmail.kind == EmailKind.ORDER_MIRROR,
        OutgoingEmail.created_at > get_current_time() - timedelta(days=1),
    )
    return session.scalars(query).one()


def queue_mirror_email(
    session: Session,
    user: User,
    order: Order,
    *,
    email_id: UUID,
    recipient: str,
    language: Language,
) -> OutgoingEmail:
    """Queue the e-mail, or return the one that an earlier request queued under `email_id`."""
    if order.status == OrderStatus.DRAFT:
        raise RuleViolationError("order_not_submitted")
    # The watermark's lock also serializes the duplicate check and the daily count.
    updated_at = advance_watermark(session, user.company_id, Entity.MIRROR_EMAIL, user.id)

    if email := session.get(OutgoingEmail, email_id):
        if (email.user_id, email.order_id, email.recipient) != (user.id, order.id, recipient):
            raise IdempotencyKeyReusedError(f"Idempotency-Key {email_id} names another e-mail")
        return email
    if count_recent_emails(session, user) >= MAX_DAILY_EMAIL_COUNT:
        raise RuleViolationError("mirror_email_limit_reached", {"maxCount": MAX_DAILY_EMAIL_COUNT})

    email = OutgoingEmail(
        id=email_id,
        company_id=user.company_id,
        kind=EmailKind.ORDER_MIRROR,
        user_id=user.id,
        order_id=order.id,
        recipient=recipient,
        language=language,
        updated_at=updated_at,
    )
    queue_email(session, email)
    return email
