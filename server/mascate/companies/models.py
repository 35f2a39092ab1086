from datetime import date, datetime
from enum import StrEnum
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Mapped, mapped_column

from mascate.models import Base, CreatedAt, PrimaryKey


class Language(StrEnum):
    ENGLISH = "en"
    PORTUGUESE = "pt-BR"


class Company(Base):
    __tablename__ = "companies"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    logo_key: Mapped[str | None]
    primary_color: Mapped[str] = mapped_column(default="#007AFF")
    secondary_color: Mapped[str] = mapped_column(default="#FF9500")
    currency: Mapped[str] = mapped_column(default="BRL")
    time_zone: Mapped[str] = mapped_column(default="America/Sao_Paulo")
    language: Mapped[Language] = mapped_column(default=Language.PORTUGUESE)
    support_name: Mapped[str | None]
    support_email: Mapped[str | None]
    support_phone: Mapped[str | None]
    last_erp_sync_at: Mapped[datetime | None]
    stock_checked_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]

    @property
    def logo_url(self) -> str | None:
        return f"/media/{self.logo_key}" if self.logo_key else None

    def get_local_date(self) -> date:
        return datetime.now(ZoneInfo(self.time_zone)).date()
