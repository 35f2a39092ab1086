from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header

from mascate.auth.dependencies import CurrentUser
from mascate.dependencies import DatabaseSession
from mascate.mail.dependencies import AcceptLanguage
from mascate.mail.localization import negotiate_language
from mascate.mail.schemas import MirrorEmailRecord, MirrorEmailRequest
from mascate.orders.mirror_email import queue_mirror_email
from mascate.orders.queries import get_readable_order

router = APIRouter(tags=["orders"])


@router.post("/orders/{order_id}/mirror-email", status_code=202)
def send_mirror_email(
    order_id: UUID,
    body: MirrorEmailRequest,
    idempotency_key: Annotated[UUID, Header(alias="Idempotency-Key")],
    accept_language: AcceptLanguage,
    user: CurrentUser,
    session: DatabaseSession,
) -> MirrorEmailRecord:
    """`Idempotency-Key` becomes the record's id. Repeating a request sends no second e-mail."""
    email = queue_mirror_email(
        session,
        user,
        get_readable_order(session, user, order_id),
        email_id=idempotency_key,
        recipient=body.to,
        language=negotiate_language(accept_language, user.company.language),
    )
    return MirrorEmailRecord.model_validate(email)
