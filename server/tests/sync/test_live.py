from contextlib import contextmanager

import pytest

from mascate.auth.service import revoke_auth_sessions
from mascate.sync import live
from mascate.sync.models import Entity
from mascate.sync.watermark import advance_watermark
from tests import factories
from tests.sync_requests import push_entry

STOCK_CHANGED = {"type": "changed", "entities": ["stock"]}


def get_token(client):
    return client.headers["Authorization"].removeprefix("Bearer ")


@contextmanager
def connect(client):
    with client.websocket_connect("/sync/live") as websocket:
        websocket.send_json({"token": get_token(client)})
        assert websocket.receive_json() == {"type": "ready"}
        yield websocket


def wait_for_close_code(websocket):
    message = websocket.receive()
    while message["type"] != "websocket.close":
        message = websocket.receive()
    return message["code"]


def test_committed_change_reaches_phone(item, seller_client):
    with connect(seller_client) as websocket:
        factories.create_stock(item)

        assert websocket.receive_json() == STOCK_CHANGED


def test_rolled_back_change_is_not_announced(company, item, seller_client, session):
    with connect(seller_client) as websocket:
        advance_watermark(session, company.id, Entity.ITEM)
        session.rollback()
        session.commit()
        factories.create_stock(item)

        assert websocket.receive_json() == STOCK_CHANGED


def test_change_of_another_company_is_not_announced(item, seller_client):
    with connect(seller_client) as websocket:
        factories.create_item(factories.create_company())
        factories.create_stock(item)

        assert websocket.receive_json() == STOCK_CHANGED


def test_order_is_announced_only_to_its_seller(
    item, build_order_entry, seller_client, other_seller_client
):
    with connect(seller_client) as websocket, connect(other_seller_client) as other_websocket:
        push_entry(seller_client, build_order_entry())
        assert websocket.receive_json() == {"type": "changed", "entities": ["order"]}
        factories.create_stock(item)

        assert other_websocket.receive_json() == STOCK_CHANGED


@pytest.mark.parametrize("message", ['{"token": "invalid"}', "{}", "not json"])
def test_invalid_handshake_closes_connection(client, message):
    with client.websocket_connect("/sync/live") as websocket:
        websocket.send_text(message)

        assert wait_for_close_code(websocket) == 4401


def test_missing_handshake_closes_connection(client, monkeypatch):
    monkeypatch.setattr(live, "HANDSHAKE_TIMEOUT_SECONDS", 0.01)

    with client.websocket_connect("/sync/live") as websocket:
        assert wait_for_close_code(websocket) == 4401


def test_removed_user_cannot_connect(seller, seller_client):
    factories.update_record(seller, active=False)

    with seller_client.websocket_connect("/sync/live") as websocket:
        websocket.send_json({"token": get_token(seller_client)})

        assert wait_for_close_code(websocket) == 4401


def test_revocation_closes_open_connection(seller, seller_client, session):
    with connect(seller_client) as websocket:
        revoke_auth_sessions(session, seller)
        session.commit()

        assert wait_for_close_code(websocket) == 4401


def test_token_expiry_closes_connection(seller, create_client, override_settings):
    override_settings(access_token_lifetime_seconds=1.5)
    client = create_client(seller)

    with client.websocket_connect("/sync/live") as websocket:
        websocket.send_json({"token": get_token(client)})

        assert wait_for_close_code(websocket) == 4401
