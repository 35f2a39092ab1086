from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from mascate.catalog.models import PriceTable
from mascate.users.models import Role, User
from mascate.users.schemas import UserRecord


def list_allowed_price_table_ids(session: Session, user: User) -> list[UUID]:
    query = (
        select(PriceTable.id)
        .where(PriceTable.company_id == user.company_id, ~PriceTable.is_deleted)
        .order_by(PriceTable.name, PriceTable.id)
    )
    if user.role != Role.MANAGER:
        query = query.where(PriceTable.id.in_(user.allowed_price_table_ids))
    return list(session.scalars(query))


def build_user_record(session: Session, user: User) -> UserRecord:
    record = UserRecord.model_validate(user)
    record.allowed_price_table_ids = list_allowed_price_table_ids(session, user)
    return record
