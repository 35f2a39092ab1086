"""The API as a separate process, where logging and the broker connection are real."""

import json
import socket

import pytest
from websockets.sync.client import connect

from tests import factories
from tests.api_process import TIMEOUT_SECONDS, run_api_process
from tests.sync_requests import push_entry


def sign_in(client, user):
    body = {"email": user.email, "password": factories.PASSWORD}
    tokens = client.post("/auth/login", json=body).json()
    client.headers["Authorization"] = f"Bearer {tokens['accessToken']}"
    return tokens


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "api.log"


@pytest.fixture
def client_without_redis(log_path):
    # A port that is bound but not listening refuses connections.
    with socket.socket() as closed_port:
        closed_port.bind(("127.0.0.1", 0))
        redis_url = f"redis://127.0.0.1:{closed_port.getsockname()[1]}"
        with run_api_process(log_path, REDIS_URL=redis_url) as client:
            yield client


def test_order_is_taken_while_redis_is_down(client_without_redis, seller, build_order_entry):
    sign_in(client_without_redis, seller)

    result = push_entry(client_without_redis, build_order_entry())

    assert result["status"] == "uploaded"
    assert client_without_redis.get("/health").json() == {"status": "degraded"}


def test_sign_in_is_rate_limited_while_redis_is_down(client_without_redis, seller):
    body = {"email": seller.email, "password": "incorrect"}

    responses = [client_without_redis.post("/auth/login", json=body) for _ in range(11)]

    assert [response.status_code for response in responses[-2:]] == [401, 429]


def test_change_in_another_process_reaches_websocket(log_path, seller, item):
    with run_api_process(log_path) as client:
        token = sign_in(client, seller)["accessToken"]
        with connect(str(client.base_url.copy_with(scheme="ws", path="/sync/live"))) as websocket:
            websocket.send(json.dumps({"token": token}))
            websocket.recv(TIMEOUT_SECONDS)

            factories.create_stock(item)

            assert json.loads(websocket.recv(TIMEOUT_SECONDS))["entities"] == ["stock"]


def test_log_has_requests_but_no_secrets(log_path, seller):
    with run_api_process(log_path) as client:
        tokens = sign_in(client, seller)
        client.get("/invite?token=invitation-secret")
        client.get("/sync/status")

    log = log_path.read_text()
    records = [json.loads(line) for line in log.splitlines() if '"request"' in line]
    secrets = [factories.PASSWORD, tokens["accessToken"], tokens["refreshToken"], "-secret"]
    assert [secret for secret in secrets if secret in log] == []
    assert (records[-1]["route"], records[-1]["user_id"]) == ("/sync/status", str(seller.id))
