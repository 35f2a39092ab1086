"""Base classes and column types shared by every package's models."""

import enum
import importlib
import uuid
from datetime import UTC, datetime
from decimal import Decimal
from functools import cache
from pathlib import Path
from typing import Annotated, Any, ClassVar

from sqlalchemy import BigInteger, DateTime, Enum, ForeignKey, MetaData, Numeric, Text, false, func
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, UUID
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

JsonObject = dict[str, Any]


def get_current_time() -> datetime:
    return datetime.now(UTC)


def list_enum_values(enum_class: type[enum.StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        datetime: DateTime(timezone=True),
        JsonObject: JSONB(none_as_null=True),
        list[str]: ARRAY(Text),
        list[uuid.UUID]: ARRAY(UUID),
        enum.StrEnum: Enum(
            enum.StrEnum, native_enum=False, length=32, values_callable=list_enum_values
        ),
    }


PrimaryKey = Annotated[
    uuid.UUID,
    mapped_column(primary_key=True, default=uuid.uuid4, server_default=func.gen_random_uuid()),
]
CompanyId = Annotated[uuid.UUID, mapped_column(ForeignKey("companies.id"))]
UserId = Annotated[uuid.UUID, mapped_column(ForeignKey("users.id"))]
CreatedAt = Annotated[datetime, mapped_column(default=get_current_time)]
CentsColumn = Annotated[int, mapped_column(BigInteger)]
PercentageColumn = Annotated[Decimal, mapped_column(Numeric(5, 2))]
QuantityColumn = Annotated[Decimal, mapped_column(Numeric(18, 3))]


class SyncedRecord(Base):
    """A row that phones pull. Every write sets `updated_at` from `advance_watermark`."""

    __abstract__ = True

    company_id: Mapped[CompanyId]
    updated_at: Mapped[datetime]
    # A deleted row stays as a tombstone, so that a pull can report its id.
    is_deleted: Mapped[bool] = mapped_column(default=False, server_default=false())


def find_package_modules(module_name: str) -> list[str]:
    """Return the name of `mascate.<package>.<module_name>` for each package that has one."""
    paths = Path(__file__).parent.glob(f"*/{module_name}.py")
    return sorted(f"mascate.{path.parent.name}.{module_name}" for path in paths)


@cache
def load_metadata() -> MetaData:
    for name in find_package_modules("models"):
        importlib.import_module(name)
    return Base.metadata
