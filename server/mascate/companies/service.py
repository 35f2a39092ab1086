import asyncio
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from mascate.companies.models import Company
from mascate.companies.schemas import BrandColors, SupportContact
from mascate.errors import NotFoundError, PayloadTooLargeError
from mascate.media.storage import store_image
from mascate.sync.notifications import notify_change

MAX_LOGO_BYTES = 10 * 1024 * 1024


def get_company(session: Session, company_id: UUID) -> Company:
    company = session.get(Company, company_id)
    if company is None:
        raise NotFoundError(f"No company has the id {company_id}")
    return company


def set_colors(session: Session, company: Company, colors: BrandColors) -> None:
    company.primary_color = colors.primary_color
    company.secondary_color = colors.secondary_color
    notify_change(session, company.id, "company")


def set_logo(session: Session, company: Company, content: bytes) -> None:
    if len(content) > MAX_LOGO_BYTES:
        raise PayloadTooLargeError(f"The logo exceeds {MAX_LOGO_BYTES} bytes")
    # Phones cache media by key forever, so each upload gets a new one.
    key = f"logo-{uuid4().hex}.png"
    asyncio.run(store_image(company.id, key, content))
    company.logo_key = key
    notify_change(session, company.id, "company")


def remove_logo(session: Session, company: Company) -> None:
    company.logo_key = None
    notify_change(session, company.id, "company")


def set_support_contact(session: Session, company: Company, contact: SupportContact) -> None:
    company.support_name = contact.name
    company.support_email = contact.email
    company.support_phone = contact.phone
    notify_change(session, company.id, "company")
