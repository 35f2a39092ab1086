from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from mascate.catalog.models import PriceTable
from mascate.users.models import Role, User
from mascate.users.schemas import UserRecord


def select_allowed_price_tables(user: User) -> Select[PriceTable]:
    query = select(PriceTable).where(
        PriceTable.company_id == user.company_id, ~PriceTable.is_deleted
    )
    if user.role == Role.MANAGER:
        return query
    return query.where(PriceTable.id.in_(user.allowed_price_table_ids))


def list_allowed_price_table_ids(session: Session, user: User) -> list[UUID]:
    query = select_allowed_price_tables(user).order_by(PriceTable.name, PriceTable.id)
    return list(session.scalars(query.with_only_columns(PriceTable.id)))


def build_user_record(session: Session, user: User) -> UserRecord:
    record = UserRecord.model_validate(user)
    record.allowed_price_table_ids = list_allowed_price_table_ids(session, user)
    return record
