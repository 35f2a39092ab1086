"""Tests share one migrated database of their own, whose rows are deleted after each test."""

from contextlib import ExitStack
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from mascate.auth.hashing import password_context
from mascate.auth.service import start_auth_session
from mascate.database import get_engine, open_session
from mascate.main import create_app
from mascate.migrations import upgrade_database
from mascate.models import load_metadata
from mascate.settings import get_settings
from mascate.users.models import Role, User
from mascate.worker import celery_app
from tests import factories
from tests.environment import delete_redis_keys, set_environment
from tests.sync_requests import build_entry, build_line, build_order_payload
from tests.temporary_database import create_temporary_database

pytest_plugins = ["tests.smtp_server"]


@pytest.fixture(scope="session", autouse=True)
def environment(tmp_path_factory):
    with create_temporary_database() as database_url:
        set_environment(database_url, tmp_path_factory.mktemp("media"))
        password_context.update(bcrypt_sha256__rounds=4)
        upgrade_database()
        yield
        get_engine().dispose()


@pytest.fixture(autouse=True)
def delete_stored_data(environment):
    yield
    with get_engine().begin() as connection:
        for table in reversed(load_metadata().sorted_tables):
            connection.execute(table.delete())
    delete_redis_keys()


@pytest.fixture(autouse=True)
def enqueued_tasks(environment, monkeypatch):
    """Collects `(task name, arguments)` in place of the broker."""
    tasks = []
    monkeypatch.setattr(
        celery_app, "send_task", lambda name, args=(), *_, **__: tasks.append((name, tuple(args)))
    )
    return tasks


@pytest.fixture
def override_settings(monkeypatch):
    def override(**values):
        for name, value in values.items():
            monkeypatch.setattr(get_settings(), name, value)

    return override


@pytest.fixture
def session(delete_stored_data):
    with open_session() as session:
        yield session
        session.rollback()


@pytest.fixture(scope="session")
def app(environment):
    return create_app()


@pytest.fixture
def create_client(app, delete_stored_data):
    """Returns a function that creates an API client, signed in as `user` if one is given."""
    with ExitStack() as stack:

        def create(user=None):
            client = stack.enter_context(TestClient(app))
            if user:
                with open_session() as session:
                    tokens = start_auth_session(session, session.get_one(User, user.id))
                client.headers["Authorization"] = f"Bearer {tokens.access_token}"
            return client

        yield create


@pytest.fixture
def company():
    return factories.create_company()


@pytest.fixture
def price_table(company):
    return factories.create_price_table(company)


@pytest.fixture
def seller(company, price_table):
    return factories.create_user(company, allowed_price_table_ids=[price_table.id])


@pytest.fixture
def manager(company):
    return factories.create_user(company, role=Role.MANAGER, name="Marina Costa")


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def seller_client(create_client, seller):
    return create_client(seller)


@pytest.fixture
def manager_client(create_client, manager):
    return create_client(manager)


@pytest.fixture
def other_seller_client(create_client, company, price_table):
    return create_client(
        factories.create_user(company, name="Bruno Lima", allowed_price_table_ids=[price_table.id])
    )


@pytest.fixture
def customer(company):
    return factories.create_customer(company)


@pytest.fixture
def item(company, price_table):
    """An item priced at 10.00, with a minimum of 8.00."""
    item = factories.create_item(company)
    factories.create_price(price_table, item)
    return item


@pytest.fixture
def build_order_entry(customer, price_table, item):
    """Returns a function that builds the outbox entry of a valid order, with overrides."""

    def build(record_id=None, lines=None, **values):
        lines = [build_line(item)] if lines is None else lines
        payload = build_order_payload(customer, price_table, lines, **values)
        return build_entry("order", record_id or uuid4(), payload)

    return build
