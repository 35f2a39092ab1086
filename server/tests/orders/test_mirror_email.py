from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from decimal import Decimal
from uuid import UUID, uuid4

import pytest

from mascate.orders import mirror_email
from mascate.orders.models import OrderStatus
from mascate.users.models import Role
from tests.factories import (
    build_order_line,
    create_company,
    create_customer,
    create_order,
    create_user,
    update_record,
)
from tests.smtp_server import get_body


def send_mirror(client, order, *, to="buyer@example.com", key=None, language="en"):
    headers = {"Idempotency-Key": str(key or uuid4()), "Accept-Language": language}
    return client.post(f"/orders/{order.id}/mirror-email", json={"to": to}, headers=headers)


def pull_statuses(client):
    records = client.get("/sync/pull", params={"entity": "mirrorEmail"}).json()["records"]
    return [(record["status"], record["failureCode"]) for record in records]


@pytest.fixture
def order(company, seller):
    line = build_order_line(
        item_name="Açúcar Cristal 5kg",
        quantity=Decimal("1250.5"),
        unit_price=100,
        discount_pct=Decimal("2.5"),
        line_total=121924,
    )
    return create_order(
        seller,
        create_customer(company),
        [line],
        id=UUID("ffffffff-0000-4000-8000-000000000000"),
        payment_term_label="30 days",
        policy_discount_pct=Decimal(3),
        policy_discount=3658,
        total=118266,
        notes="Side entrance",
        submitted_at=datetime(2027, 3, 11, 1, 30, tzinfo=UTC),
    )


def test_request_returns_queued_record_under_its_key(seller_client, order):
    key = uuid4()

    response = send_mirror(seller_client, order, key=key)

    record = response.json()
    assert response.status_code == 202
    assert (record["id"], record["to"], record["status"]) == (
        str(key),
        "buyer@example.com",
        "queued",
    )


def test_text_body_has_whole_order(seller_client, order, mailbox):
    send_mirror(seller_client, order)

    [message] = mailbox.receive_messages()

    assert get_body(message, "plain").splitlines() == [
        "Aurora Foods",
        "Order L-ZZZZZZ · 10 Mar 2027 · Not confirmed yet",
        "",
        "Customer: Mercado Central Ltda 00.123.456/0001-49",
        "Payment: 30 days",
        "Your representative: Ana Souza",
        "",
        "Açúcar Cristal 5kg",
        "  1001 · 1,250.5 UN \N{MULTIPLICATION SIGN} R$1.00 · 2.5% off = R$1,219.24",
        "",
        "Subtotal: R$1,219.24",
        "Discount (3%): \N{MINUS SIGN}R$36.58",
        "Total: R$1,182.66",
        "",
        "Notes:",
        "Side entrance",
        "",
        "Questions about this order? Reply to this e-mail to reach Ana Souza.",
    ]


@pytest.mark.parametrize("expected_text", ["10/03/2027", "1.250,5 UN", "R$\xa01.182,66"])
def test_portuguese_email_uses_brazilian_formats(seller_client, order, mailbox, expected_text):
    send_mirror(seller_client, order, language="pt-BR")

    assert expected_text in get_body(mailbox.receive_messages()[0], "html")


def test_subject_has_erp_number_once_known(seller_client, order, mailbox):
    send_mirror(seller_client, order)

    update_record(order, erp_number="10520", status=OrderStatus.RECEIVED)

    assert mailbox.receive_messages()[0]["Subject"] == "Order #10520 from Aurora Foods"


def test_different_erp_total_is_stated(seller_client, order, mailbox):
    update_record(order, erp_total=130000, status=OrderStatus.RECEIVED)

    send_mirror(seller_client, order)

    html = get_body(mailbox.receive_messages()[0], "html")
    assert "Aurora Foods confirmed this order at R$1,300.00." in html


def test_replies_go_to_order_seller(manager_client, seller, order, mailbox):
    send_mirror(manager_client, order)

    assert mailbox.receive_messages()[0]["Reply-To"] == f"Ana Souza <{seller.email}>"


def test_replies_go_to_sender_when_seller_was_removed(
    manager, manager_client, seller, order, mailbox
):
    update_record(seller, active=False)

    send_mirror(manager_client, order)

    assert mailbox.receive_messages()[0]["Reply-To"] == f"Marina Costa <{manager.email}>"


def test_names_and_notes_stay_text_in_html(seller_client, order, mailbox):
    update_record(order, customer_name="<b>Bar</b>", notes="<script>1</script>\n{{ 1 + 1 }}")

    send_mirror(seller_client, order)

    html = get_body(mailbox.receive_messages()[0], "html")
    assert "&lt;b&gt;Bar&lt;/b&gt;" in html
    assert "&lt;script&gt;1&lt;/script&gt;<br>{{ 1 + 1 }}" in html


@pytest.mark.parametrize(
    "name",
    [
        "Ana\r\nBcc: other@example.com",
        'Ana" <other@example.com>, "José',
        "=?utf-8?q?Ana=0D=0ABcc:_other@example.com?=",
        "Conceição, Filhos & Cia <other@example.com> " * 3,
    ],
)
def test_names_stay_text_in_headers(company, seller, seller_client, order, mailbox, name):
    update_record(company, name=name)
    update_record(seller, name=name)

    send_mirror(seller_client, order)

    [message] = mailbox.receive_messages()
    assert message["Bcc"] is None
    assert [address.addr_spec for address in message["Reply-To"].addresses] == [seller.email]
    assert [address.domain for address in message["From"].addresses] == ["mascate.example.com"]
    assert mailbox.envelope_recipients == ["buyer@example.com"]


@pytest.mark.parametrize("to", ["", "a@example.com, b@example.com", "a@example.com\nBcc: b@x.com"])
def test_recipient_must_be_one_address(seller_client, order, to):
    assert send_mirror(seller_client, order, to=to).status_code == 422


def test_recipient_cannot_be_an_encoded_word(seller_client, order):
    response = send_mirror(seller_client, order, to="=?utf-8?q?a=0D=0ABcc=3A_b?=@example.com")

    assert response.status_code == 422


def test_concurrent_requests_with_one_key_send_one_email(seller_client, order, mailbox):
    key = uuid4()

    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(lambda _: send_mirror(seller_client, order, key=key), range(4))

    assert [response.status_code for response in responses] == [202, 202, 202, 202]
    assert len(mailbox.receive_messages()) == 1


def test_request_repeated_after_delivery_sends_nothing(seller_client, order, mailbox):
    key = uuid4()
    send_mirror(seller_client, order, key=key)
    mailbox.receive_messages()

    record = send_mirror(seller_client, order, key=key).json()

    assert (record["status"], len(mailbox.receive_messages())) == ("sent", 1)


def test_key_of_another_email_is_refused(seller_client, order):
    key = uuid4()
    send_mirror(seller_client, order, key=key)

    response = send_mirror(seller_client, order, key=key, to="other@example.com")

    assert response.json()["code"] == "idempotency_key_reused"


def test_daily_limit_refuses_only_new_emails(seller_client, order, monkeypatch):
    monkeypatch.setattr(mirror_email, "MAX_DAILY_EMAIL_COUNT", 1)
    key = uuid4()
    send_mirror(seller_client, order, key=key)

    assert send_mirror(seller_client, order).json()["code"] == "mirror_email_limit_reached"
    assert send_mirror(seller_client, order, key=key).status_code == 202


def test_permanent_failure_reaches_phone(seller_client, order, mailbox):
    mailbox.recipient_reply = "550 No such user"
    send_mirror(seller_client, order)

    mailbox.receive_messages()

    assert pull_statuses(seller_client) == [("failed", "recipient_refused")]


def test_draft_cannot_be_sent(company, seller, seller_client):
    draft = create_order(seller, create_customer(company), status=OrderStatus.DRAFT)

    assert send_mirror(seller_client, draft).json()["code"] == "order_not_submitted"


def test_other_seller_cannot_send(company, create_client, order):
    assert send_mirror(create_client(create_user(company)), order).status_code == 404


def test_manager_of_other_company_cannot_send(create_client, order):
    foreign_manager = create_user(create_company(), role=Role.MANAGER)

    assert send_mirror(create_client(foreign_manager), order).status_code == 404
