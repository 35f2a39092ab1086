from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import cache

from sqlalchemy import Engine, create_engine, make_url
from sqlalchemy.orm import Session

from mascate.settings import get_settings

AFTER_COMMIT_KEY = "after_commit_callbacks"
# The keepalives make PostgreSQL release the locks of a host that vanished, within a minute.
SESSION_OPTIONS = (
    "-c timezone=UTC -c tcp_keepalives_idle=30 -c tcp_keepalives_interval=10 "
    "-c tcp_keepalives_count=3"
)


class CallbackSession(Session):
    """Runs the callbacks of `run_after_commit` once the connection is back in the pool."""

    def commit(self) -> None:
        super().commit()
        for callback in self.info.pop(AFTER_COMMIT_KEY, []):
            callback()

    def rollback(self) -> None:
        self.info.pop(AFTER_COMMIT_KEY, None)
        super().rollback()


def run_after_commit(session: Session, callback: Callable[[], object]) -> None:
    """Call `callback` after the current transaction commits. A rollback discards it."""
    session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


@cache
def get_engine() -> Engine:
    settings = get_settings()
    return create_engine(
        make_url(settings.database_url).set(drivername="postgresql+psycopg"),
        pool_size=settings.database_pool_size,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"options": SESSION_OPTIONS, "connect_timeout": 10},
    )


@contextmanager
def open_session() -> Iterator[Session]:
    """Yield a session that commits on exit, or rolls back if the block raises."""
    with CallbackSession(get_engine(), expire_on_commit=False) as session:
        yield session
        session.commit()
