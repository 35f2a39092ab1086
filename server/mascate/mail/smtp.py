from email.message import EmailMessage

import aiosmtplib

from mascate.mail.models import FailureCode
from mascate.settings import get_settings

SMTP_TIMEOUT_SECONDS = 30
FIRST_PERMANENT_REPLY_CODE = 500


class TransientDeliveryError(Exception):
    """An outage, or a fault in the SMTP settings that the operator can correct."""


class DeliveryTimeoutError(TransientDeliveryError):
    """The SMTP server did not answer within SMTP_TIMEOUT_SECONDS."""


class PermanentDeliveryError(Exception):
    def __init__(self, failure_code: FailureCode) -> None:
        super().__init__(f"The SMTP server refused the e-mail: {failure_code}")
        self.failure_code = failure_code


def send_message(message: EmailMessage, recipient: str) -> None:
    settings = get_settings()
    try:
        aiosmtplib.send_sync(
            message,
            recipients=[recipient],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except aiosmtplib.SMTPTimeoutError as error:
        raise DeliveryTimeoutError(repr(error)) from error
    except (aiosmtplib.SMTPException, OSError) as error:
        if failure_code := find_permanent_failure(error):
            raise PermanentDeliveryError(failure_code) from error
        raise TransientDeliveryError(repr(error)) from error


def find_permanent_failure(error: Exception) -> FailureCode | None:
    match error:
        case aiosmtplib.SMTPRecipientsRefused(recipients=[refusal]) if (
            refusal.code >= FIRST_PERMANENT_REPLY_CODE
        ):
            return FailureCode.RECIPIENT_REFUSED
        case aiosmtplib.SMTPDataError(code=code) if code >= FIRST_PERMANENT_REPLY_CODE:
            return FailureCode.MESSAGE_REFUSED
        case aiosmtplib.SMTPNotSupported():
            # A non-ASCII address, on a server without SMTPUTF8.
            return FailureCode.RECIPIENT_REFUSED
        case _:
            return None
