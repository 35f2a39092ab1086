from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from mascate.sync.models import Entity, SyncWatermark
from mascate.sync.notifications import notify_change


def advance_watermark(
    session: Session, company_id: UUID, entity: Entity, user_id: UUID | None = None
) -> datetime:
    """Return the `updated_at` for the rows of `entity` that this transaction writes.

    The watermark row stays locked until the commit, so `updated_at` follows commit order and no
    row can appear behind a pull cursor. Call this before reading the rows to change, and never
    call the ERP afterwards. `user_id` limits the live notification to the rows' owner.
    """
    next_timestamp = func.greatest(
        func.clock_timestamp(), SyncWatermark.updated_at + timedelta(microseconds=1)
    )
    statement = (
        insert(SyncWatermark)
        .values(company_id=company_id, entity=entity, updated_at=func.clock_timestamp())
        .on_conflict_do_update(
            index_elements=[SyncWatermark.company_id, SyncWatermark.entity],
            set_={"updated_at": next_timestamp},
        )
        .returning(SyncWatermark.updated_at)
    )
    notify_change(session, company_id, entity, user_id)
    return session.execute(statement).scalar_one()
