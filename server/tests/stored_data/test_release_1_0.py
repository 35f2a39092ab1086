"""A database written by release 1.0 must work after every later migration."""

from pathlib import Path

import pytest
from pydantic import SecretStr
from sqlalchemy import select

from mascate.database import get_engine, open_session
from mascate.erp.connections import decrypt_settings
from mascate.erp.models import ErpConnection
from mascate.migrations import upgrade_database
from tests.sync_requests import build_entry, pull_records, push_entry
from tests.temporary_database import create_temporary_database

ROWS_PATH = Path(__file__).with_name("release_1_0.sql")


def reset_engine():
    get_engine().dispose()
    get_engine.cache_clear()


@pytest.fixture(autouse=True)
def upgraded_database(override_settings, monkeypatch):
    with create_temporary_database() as database_url:
        override_settings(
            database_url=database_url,
            encryption_key=SecretStr("release-1.0-fixture-encryption-key"),
        )
        reset_engine()
        try:
            upgrade_database("0001")
            with get_engine().begin() as connection:
                connection.exec_driver_sql(ROWS_PATH.read_text())
            upgrade_database()
            yield
        finally:
            monkeypatch.undo()
            reset_engine()


@pytest.fixture
def phone_client(client):
    """A phone that signed in under release 1.0."""
    tokens = client.post("/auth/refresh", json={"refreshToken": "release-1.0-refresh-token"}).json()
    client.headers["Authorization"] = f"Bearer {tokens['accessToken']}"
    return client


def test_stored_password_signs_in(client):
    body = {"email": "marina@example.com", "password": "correct horse battery"}

    assert client.post("/auth/login", json=body).json()["user"]["role"] == "manager"


def test_stored_orders_are_served(phone_client):
    orders = pull_records(phone_client, "order")

    assert [(order["status"], order["lines"][0]["lineTotal"]) for order in orders] == [
        ("received", 60_000),
        ("submitted", 70_000),
        ("rejected", 1000),
        ("draft", 2500),
    ]


def test_stored_customers_keep_pending_changes(phone_client):
    customers = pull_records(phone_client, "customer")

    assert [(each["status"], each["city"]) for each in customers] == [
        ("pending", None),
        ("active", "Santos"),
    ]


def test_stored_push_outcome_is_replayed(phone_client):
    entry = build_entry("order", "00000000-0000-4000-8000-000000000001", None)

    result = push_entry(phone_client, entry | {"id": "00000000-0000-4000-8000-000000000101"})

    assert (result["status"], result["erpNumber"]) == ("uploaded", "10001")


def test_stored_erp_connection_is_decrypted():
    with open_session() as session:
        assert decrypt_settings(session.scalar(select(ErpConnection))).token == "erp-token"
