"""The available connectors. To add one, implement ErpConnector and list it here."""

from collections.abc import Callable, Iterator
from contextlib import closing, contextmanager
from functools import cache
from ssl import SSLContext

import httpx

from mascate.erp.connector import ConnectionSettings, ConnectorName, ErpConnector
from mascate.erp.connectors.rest import RestConnector
from mascate.erp.connectors.tryton.connector import TrytonConnector

CONNECTORS: dict[ConnectorName, Callable[[ConnectionSettings, httpx.Client], ErpConnector]] = {
    ConnectorName.REST: RestConnector,
    ConnectorName.TRYTON: TrytonConnector,
}


@cache
def get_ssl_context() -> SSLContext:
    # Loading the certificate authorities is slow, and every submission opens a client.
    return httpx.create_ssl_context()


@contextmanager
def open_connector(settings: ConnectionSettings, timeout_seconds: float) -> Iterator[ErpConnector]:
    with (
        httpx.Client(
            base_url=str(settings.url), timeout=timeout_seconds, verify=get_ssl_context()
        ) as client,
        closing(CONNECTORS[settings.connector](settings, client)) as connector,
    ):
        yield connector
