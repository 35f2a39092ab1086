import itertools
from datetime import UTC, datetime

import httpx
import pytest

from mascate.erp.connector import Feed
from mascate.erp.connectors import rest
from mascate.erp.connectors.transport import parse_retry_after, send_request
from mascate.erp.errors import ErpError


def create_client(handle_request, timeout_seconds=60):
    return httpx.Client(
        base_url="http://127.0.0.1",
        transport=httpx.MockTransport(handle_request),
        timeout=timeout_seconds,
    )


@pytest.mark.parametrize(
    ("header", "expected_seconds"),
    [
        ("120", 120),
        ("Tue, 10 Mar 2026 12:01:30 GMT", 90),
        ("Tue, 10 Mar 2026 11:00:00 GMT", 0),
        ("999999", 3600),
        ("soon", 0),
        ("", 0),
    ],
)
def test_parse_retry_after(header, expected_seconds):
    assert parse_retry_after(header, datetime(2026, 3, 10, 12, tzinfo=UTC)) == expected_seconds


@pytest.mark.parametrize(
    ("chunk_size", "timeout_seconds", "expected_code"),
    [(1024 * 1024, 60, "erp_invalid_response"), (1, 0.01, "erp_timeout")],
    ids=["too large", "too slow"],
)
def test_endless_body_is_abandoned(chunk_size, timeout_seconds, expected_code):
    body = itertools.repeat(b" " * chunk_size)
    client = create_client(lambda _: httpx.Response(200, content=body), timeout_seconds)

    with pytest.raises(ErpError) as failure:
        send_request(client, client.build_request("GET", "items"))

    assert failure.value.code == expected_code


def test_feed_continues_after_a_short_retry_after(fake_erp, monkeypatch):
    delays = []
    monkeypatch.setattr(rest.time, "sleep", delays.append)
    responses = [
        httpx.Response(429, headers={"Retry-After": "2"}),
        httpx.Response(200, json={"records": ["record"], "nextCursor": None}),
    ]
    connector = rest.RestConnector(fake_erp.settings, create_client(lambda _: responses.pop(0)))

    [page] = connector.read_feed(Feed.ITEMS)

    assert (delays, page.records) == ([2], ["record"])
