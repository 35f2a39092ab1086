from sqlalchemy.orm import Session

from mascate.companies.models import Language
from mascate.mail.models import EmailKind, OutgoingEmail
from mascate.mail.tasks import send_email
from mascate.models import get_current_time
from mascate.users.models import User
from mascate.worker import enqueue_after_commit


def queue_email(session: Session, email: OutgoingEmail) -> None:
    session.add(email)
    session.flush()
    enqueue_after_commit(session, send_email, str(email.id))


def queue_account_email(session: Session, user: User, kind: EmailKind, language: Language) -> None:
    email = OutgoingEmail(
        company_id=user.company_id,
        kind=kind,
        user_id=user.id,
        recipient=user.email,
        language=language,
        updated_at=get_current_time(),
    )
    queue_email(session, email)
