from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from mascate.erp.errors import FailureCode
from mascate.models import Base, CompanyId, JsonObject
from mascate.sync.models import Entity


class ErpConnection(Base):
    __tablename__ = "erp_connections"

    company_id: Mapped[CompanyId] = mapped_column(primary_key=True)
    # ConnectionSettings as a Fernet token.
    encrypted_settings: Mapped[str]
    # Set by a Retry-After or a slow failure. Background tasks do not call the ERP before then.
    paused_until: Mapped[datetime | None]
    # Stays set until an import that started later has finished, so a lost task is repeated.
    import_requested_at: Mapped[datetime | None]
    # ImportReport in its JSON form.
    last_import: Mapped[JsonObject | None]


class SubmissionAttempt(Base):
    """Retry state of an order or a customer, from its first attempt until the ERP decides."""

    __tablename__ = "erp_submission_attempts"

    company_id: Mapped[CompanyId] = mapped_column(primary_key=True)
    entity: Mapped[Entity] = mapped_column(primary_key=True)
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    next_attempt_at: Mapped[datetime]
    failure_code: Mapped[FailureCode | None]
    # A registration's values at its first attempt. The ERP may hold these after a lost response.
    first_sent_values: Mapped[JsonObject | None]
