"""The available connectors. To add one, implement ErpConnector and list it here."""

from collections.abc import Callable, Iterator
from contextlib import closing, contextmanager

import httpx

from mascate.erp.connector import ConnectionSettings, ConnectorName, ErpConnector
from mascate.erp.connectors.rest import RestConnector
from mascate.erp.connectors.tryton.connector import TrytonConnector

CONNECTORS: dict[ConnectorName, Callable[[ConnectionSettings, httpx.Client], ErpConnector]] = {
    ConnectorName.REST: RestConnector,
    ConnectorName.TRYTON: TrytonConnector,
}


@contextmanager
def open_connector(settings: ConnectionSettings, timeout_seconds: float) -> Iterator[ErpConnector]:
    with (
        httpx.Client(base_url=str(settings.url), timeout=timeout_seconds) as client,
        closing(CONNECTORS[settings.connector](settings, client)) as connector,
    ):
        yield connector
