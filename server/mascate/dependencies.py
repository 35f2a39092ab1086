from collections.abc import AsyncIterator, Iterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from mascate.database import open_session


async def acquire_database_slot(connection: HTTPConnection) -> AsyncIterator[None]:
    # A request keeps its connection across several thread pool calls. Waiting here, in the event
    # loop, stops requests without a connection from occupying every thread, which would deadlock.
    async with connection.state.database_slots:
        yield


def provide_session(
    _slot: Annotated[None, Depends(acquire_database_slot, scope="function")],
) -> Iterator[Session]:
    with open_session() as session:
        yield session


# The function scope commits before the response is sent.
DatabaseSession = Annotated[Session, Depends(provide_session, scope="function")]
