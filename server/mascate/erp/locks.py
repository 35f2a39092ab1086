"""PostgreSQL advisory locks. They end with their connection, so a killed worker leaves none."""

from collections.abc import Iterator
from contextlib import contextmanager
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from mascate.database import open_session


class LockScope(StrEnum):
    """The first four lock a company id, the last two a record id."""

    IMPORT = "import"
    STOCK = "stock"
    STOCK_QUEUE = "stock-queue"
    ORDER_STATUSES = "order-statuses"
    CUSTOMER = "customer"
    ORDER = "order"


def try_transaction_lock(session: Session, scope: LockScope, key: UUID) -> bool:
    """Take the lock until the transaction of `session` ends, unless another one holds it."""
    return bool(session.scalar(select(func.pg_try_advisory_xact_lock(_hash_key(scope, key)))))


@contextmanager
def try_lock(scope: LockScope, key: UUID) -> Iterator[bool]:
    """Yield whether the lock was free. It is held on a connection of its own."""
    with open_session() as session:
        yield try_transaction_lock(session, scope, key)


@contextmanager
def wait_for_lock(scope: LockScope, key: UUID) -> Iterator[None]:
    with open_session() as session:
        session.execute(select(func.pg_advisory_xact_lock(_hash_key(scope, key))))
        yield


def _hash_key(scope: LockScope, key: UUID) -> ColumnElement[int]:
    return func.hashtextextended(f"erp:{scope}:{key}", 0)
