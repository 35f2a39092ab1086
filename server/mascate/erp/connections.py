"""A company's ERP connection, stored encrypted."""

from base64 import urlsafe_b64encode
from contextlib import AbstractContextManager
from datetime import timedelta
from hashlib import sha256
from uuid import UUID

from cryptography.fernet import Fernet, InvalidToken
from sqlalchemy import ColumnElement, func, or_, select, update
from sqlalchemy.orm import Session

from mascate.database import open_session
from mascate.erp.connector import ConnectionSettings, ErpConnector
from mascate.erp.connectors import open_connector
from mascate.erp.errors import ErpError, FailureCode
from mascate.erp.models import ErpConnection
from mascate.errors import AppError
from mascate.models import get_current_time
from mascate.settings import get_settings


class ErpNotConnectedError(AppError):
    status_code = 409
    code = "erp_not_connected"


def save_connection(session: Session, company_id: UUID, settings: ConnectionSettings) -> None:
    token = _build_cipher().encrypt(settings.model_dump_json().encode())
    session.merge(
        ErpConnection(company_id=company_id, encrypted_settings=token.decode(), paused_until=None)
    )


def get_connection(session: Session, company_id: UUID) -> ErpConnection:
    connection = session.get(ErpConnection, company_id)
    if connection is None:
        raise ErpNotConnectedError(f"Company {company_id} has no ERP connection")
    return connection


def decrypt_settings(connection: ErpConnection) -> ConnectionSettings:
    try:
        settings_json = _build_cipher().decrypt(connection.encrypted_settings)
    except InvalidToken as error:
        raise ErpError(
            FailureCode.BAD_CREDENTIALS,
            "the connection was saved with another ENCRYPTION_KEY; run `mascate erp connect`",
        ) from error
    return ConnectionSettings.model_validate_json(settings_json)


def open_company_connector(company_id: UUID) -> AbstractContextManager[ErpConnector]:
    with open_session() as session:
        settings = decrypt_settings(get_connection(session, company_id))
    return open_connector(settings, get_settings().erp_timeout_seconds)


def record_import_request(session: Session, company_id: UUID) -> None:
    """The sweep starts the import, unless the caller enqueues it sooner."""
    get_connection(session, company_id).import_requested_at = get_current_time()


def build_unpaused_filter() -> ColumnElement[bool]:
    return or_(ErpConnection.paused_until.is_(None), ErpConnection.paused_until <= func.now())


def is_connection_ready(session: Session, company_id: UUID) -> bool:
    query = select(ErpConnection).where(
        ErpConnection.company_id == company_id, build_unpaused_filter()
    )
    return bool(session.scalar(select(query.exists())))


def pause_connection(company_id: UUID, seconds: float) -> None:
    """Keep background tasks from calling the ERP. An earlier, longer pause stays."""
    if not seconds:
        return
    end_time = func.now() + timedelta(seconds=seconds)
    with open_session() as session:
        session.execute(
            update(ErpConnection)
            .where(ErpConnection.company_id == company_id)
            .values(paused_until=func.greatest(ErpConnection.paused_until, end_time))
        )


def _build_cipher() -> Fernet:
    secret = get_settings().encryption_key.get_secret_value()
    return Fernet(urlsafe_b64encode(sha256(secret.encode()).digest()))
