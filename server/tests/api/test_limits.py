import asyncio
from uuid import uuid4

import httpx
import pytest

from tests.sync_requests import build_entry, build_line, push_entries

MEGABYTE = 1024 * 1024
MULTIPART_START = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.png"\r\n\r\n'


async def send_endless_body(app, method, path, headers):
    """Return the response, and the number of megabytes that the API read before it answered."""
    megabyte_count = 0

    async def generate_body():
        nonlocal megabyte_count
        yield MULTIPART_START
        while megabyte_count < 100:
            megabyte_count += 1
            yield bytes(MEGABYTE)

    async with httpx.AsyncClient(transport=httpx.ASGITransport(app)) as client:
        response = await client.request(
            method, f"http://testserver{path}", content=generate_body(), headers=headers
        )
    return response, megabyte_count


@pytest.mark.parametrize(
    ("method", "path", "content_type", "expected_megabytes"),
    [
        ("POST", "/auth/login", "application/json", 1),
        ("POST", "/sync/push", "application/json", 5),
        ("PUT", "/company/logo", "multipart/form-data; boundary=x", 11),
    ],
)
def test_chunked_body_is_read_only_up_to_limit(app, method, path, content_type, expected_megabytes):
    request = send_endless_body(app, method, path, {"Content-Type": content_type})

    response, megabyte_count = asyncio.run(request)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")
    assert megabyte_count == expected_megabytes


def test_body_declared_too_large_is_not_read(app):
    request = send_endless_body(app, "POST", "/sync/push", {"Content-Length": str(100 * MEGABYTE)})

    response, megabyte_count = asyncio.run(request)

    assert (response.json()["code"], megabyte_count) == ("payload_too_large", 0)


def test_push_takes_100_entries(seller_client):
    entries = [build_entry("order", uuid4(), None, op="delete") for _ in range(100)]

    assert len(push_entries(seller_client, entries)) == 100


def test_push_refuses_101_entries(seller_client):
    entries = [build_entry("order", uuid4(), None, op="delete") for _ in range(101)]

    response = seller_client.post("/sync/push", json={"entries": entries})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


def test_push_takes_draft_of_500_lines(seller_client, build_order_entry, item):
    entry = build_order_entry(status="draft", lines=[build_line(item) for _ in range(500)])

    [result] = push_entries(seller_client, [entry])

    assert len(result["record"]["lines"]) == 500


@pytest.mark.parametrize(
    "content",
    [b"{", b"\xff", b"[" * 60_000, b"1" * 60_000],
    ids=["truncated", "not UTF-8", "deep", "long number"],
)
def test_malformed_json_gets_error_body(client, content):
    response = client.post(
        "/auth/login", content=content, headers={"Content-Type": "application/json"}
    )

    assert (response.is_client_error, response.json()["code"]) == (True, "invalid_request")


def test_validation_error_does_not_repeat_input(client):
    response = client.post("/auth/login", json={"password": "secret-password"})

    assert response.json()["params"] == {"fields": {"body.email": "Field required"}}
