import asyncio
from datetime import UTC, datetime

import pytest

from mascate.database import open_session
from mascate.erp.connections import save_connection
from mascate.erp.connector import ConnectionSettings
from mascate.mail.models import OutgoingEmail
from mascate.media.storage import store_image
from mascate.sync.models import Entity
from tests import factories
from tests.erp.support.dataset import PHOTO


@pytest.fixture
def path_parameters(company, seller, customer, item):
    """Gives `company` a row of every entity, and returns the ids that routes take."""
    order = factories.create_order(seller, customer, submitted_at=datetime(2027, 3, 10, tzinfo=UTC))
    email = OutgoingEmail(
        kind="order_mirror",
        user_id=seller.id,
        order_id=order.id,
        recipient="buyer@example.com",
        language="en",
    )
    factories.save_synced_record(email, company.id, Entity.MIRROR_EMAIL)
    factories.create_stock(item)
    factories.create_payment_term(company)
    factories.create_policy(company)
    factories.create_open_account(customer)
    factories.update_record(company, logo_key="logo.webp")
    asyncio.run(store_image(company.id, "logo.webp", PHOTO))
    settings = ConnectionSettings(
        connector="rest", url="https://erp.example.com", token="token", webhook_secret="secret"
    )
    with open_session() as session:
        save_connection(session, company.id, settings)
    return {
        "company_id": str(company.id),
        "seller_id": str(seller.id),
        "customer_id": str(customer.id),
        "order_id": str(order.id),
        "key": "logo.webp",
    }


@pytest.fixture
def foreign_client(create_client):
    """A manager of another company."""
    company = factories.create_company(name="Serra Verde")
    return create_client(factories.create_user(company, role="manager", name="Paulo Reis"))
