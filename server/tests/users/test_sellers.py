from datetime import timedelta

import pytest
from sqlalchemy import select

from mascate.mail.models import OutgoingEmail
from mascate.models import get_current_time
from tests.factories import (
    PASSWORD,
    create_company,
    create_customer,
    create_order,
    create_price_table,
    create_user,
    update_record,
)


def build_values(**values):
    return {"name": "Bia Lima", "maxDiscountPct": "5", "allowedPriceTableIds": []} | values


def invite_seller(manager_client, email="bia@example.com", **values):
    return manager_client.post("/sellers", json=build_values(email=email, **values))


def list_statuses(manager_client):
    sellers = manager_client.get("/sellers").json()["sellers"]
    return [(seller["name"], seller["status"]) for seller in sellers]


def sign_in(client, user):
    return client.post("/auth/login", json={"email": user.email, "password": PASSWORD}).json()


def test_list_has_company_sellers_with_removed_ones_last(company, manager_client):
    create_user(company, name="Ana", active=False)
    create_user(company, name="Caio")
    create_user(create_company(), name="Davi")
    invite_seller(manager_client, name="Bia")

    assert list_statuses(manager_client) == [
        ("Bia", "invited"),
        ("Caio", "active"),
        ("Ana", "removed"),
    ]


def test_list_omits_revoked_invitation(manager_client):
    seller = invite_seller(manager_client).json()

    manager_client.delete(f"/sellers/{seller['id']}")

    assert list_statuses(manager_client) == []


def test_list_reports_undelivered_invitation(manager_client, mailbox):
    mailbox.recipient_reply = "550 No such user"
    invite_seller(manager_client)

    mailbox.receive_messages()

    assert list_statuses(manager_client) == [("Bia Lima", "invitationUndelivered")]


def test_list_reports_expired_invitation(manager_client, session):
    invite_seller(manager_client)
    email = session.scalars(select(OutgoingEmail)).one()

    update_record(email, sent_at=get_current_time() - timedelta(days=7))

    assert list_statuses(manager_client) == [("Bia Lima", "invitationExpired")]


def test_invitation_normalizes_address_and_stores_limits(manager_client, price_table):
    seller = invite_seller(
        manager_client,
        " Bia@Example.com ",
        maxDiscountPct="7.5",
        allowedPriceTableIds=[str(price_table.id)],
    ).json()

    assert (seller["email"], seller["maxDiscountPct"], seller["allowedPriceTableIds"]) == (
        "bia@example.com",
        "7.5",
        [str(price_table.id)],
    )


@pytest.mark.parametrize("member_fixture", ["seller", "manager"])
def test_member_cannot_be_invited(manager_client, member_fixture, request):
    member = request.getfixturevalue(member_fixture)

    assert invite_seller(manager_client, member.email).json()["code"] == "already_member"


def test_price_table_of_other_company_is_refused(manager_client):
    foreign_table = create_price_table(create_company())

    response = invite_seller(manager_client, allowedPriceTableIds=[str(foreign_table.id)])

    assert response.json()["code"] == "price_table_not_found"
    assert list_statuses(manager_client) == []


@pytest.mark.parametrize("pct", ["-1", "100.01", "5.555"])
def test_invalid_discount_limit_is_refused(manager_client, pct):
    assert invite_seller(manager_client, maxDiscountPct=pct).status_code == 422


def test_update_reaches_seller(client, manager_client, seller):
    manager_client.put(f"/sellers/{seller.id}", json=build_values(maxDiscountPct="12"))

    user = sign_in(client, seller)["user"]

    assert (user["maxDiscountPct"], user["allowedPriceTableIds"]) == ("12", [])


def test_removal_ends_access_at_once(manager_client, seller, seller_client):
    manager_client.delete(f"/sellers/{seller.id}")

    assert seller_client.get("/media/logo.png").json()["code"] == "invalid_token"


def test_refresh_reports_removal(client, manager_client, seller):
    refresh_token = sign_in(client, seller)["refreshToken"]
    manager_client.delete(f"/sellers/{seller.id}")

    response = client.post("/auth/refresh", json={"refreshToken": refresh_token})

    assert response.json()["code"] == "account_removed"


def test_new_invitation_does_not_restore_old_session(manager_client, seller, seller_client):
    manager_client.delete(f"/sellers/{seller.id}")

    invite_seller(manager_client, seller.email)

    assert seller_client.get("/media/logo.png").json()["code"] == "invalid_token"


def test_removed_seller_orders_stay_with_company(company, manager_client, seller):
    order = create_order(seller, create_customer(company))

    manager_client.delete(f"/sellers/{seller.id}")

    assert manager_client.get(f"/orders/{order.id}").json()["sellerName"] == "Ana Souza"


def test_manager_cannot_be_removed_as_seller(manager, manager_client):
    assert manager_client.delete(f"/sellers/{manager.id}").status_code == 404


def test_seller_of_other_company_is_not_found(manager_client):
    foreign_seller = create_user(create_company())

    assert manager_client.delete(f"/sellers/{foreign_seller.id}").status_code == 404


def test_seller_cannot_raise_own_limit(seller, seller_client):
    response = seller_client.put(f"/sellers/{seller.id}", json=build_values(maxDiscountPct="100"))

    assert response.status_code == 403
