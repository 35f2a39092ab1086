"""Turns a stored e-mail into the message to send."""

from email.message import EmailMessage
from email.utils import format_datetime

from sqlalchemy.orm import Session

from mascate.auth.links import LINK_LIFETIMES, build_page_url, issue_link
from mascate.auth.models import LinkPurpose
from mascate.mail.brand import load_brand
from mascate.mail.localization import Localizer
from mascate.mail.models import EmailKind, OutgoingEmail
from mascate.mail.order_mirror import build_order_mirror_content
from mascate.mail.rendering import EmailContent, build_address, build_message
from mascate.models import get_current_time
from mascate.settings import get_settings
from mascate.users.models import User


def build_account_link_content(
    session: Session, purpose: LinkPurpose, user: User, localizer: Localizer
) -> EmailContent:
    # Issued at sending time, so the token is never stored or queued in clear text.
    token = issue_link(session, user, purpose)
    return EmailContent(
        subject=localizer.translate(f"{purpose}.subject", company=user.company.name),
        template_name="account_link",
        context={
            "purpose": purpose,
            "user_name": user.name,
            "body_key": user.role if purpose == LinkPurpose.INVITATION else "body",
            "url": build_page_url(purpose, token),
            "lifetime": LINK_LIFETIMES[purpose],
        },
    )


def compose_message(session: Session, email: OutgoingEmail) -> EmailMessage:
    user = session.get_one(User, email.user_id)
    localizer = Localizer(email.language)
    if email.kind == EmailKind.ORDER_MIRROR:
        content = build_order_mirror_content(session, email, user, localizer)
    else:
        content = build_account_link_content(session, LinkPurpose(email.kind), user, localizer)

    message = build_message(content, load_brand(user.company), localizer)
    sender = build_address(user.company.name, get_settings().mail_from)
    message["From"] = sender
    message["To"] = build_address("", email.recipient)
    message["Date"] = format_datetime(get_current_time())
    message["Auto-Submitted"] = "auto-generated"
    # Constant across attempts, so a mailbox can drop the copy sent after a lost SMTP reply.
    message["Message-ID"] = f"<{email.id}@{sender.domain}>"
    return message
