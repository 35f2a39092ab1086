import jwt
import pytest

from tests.factories import PASSWORD, create_user


def sign_in(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def test_sign_in_returns_user_and_company(client, seller, price_table):
    body = sign_in(client, seller.email).json()

    assert body["company"]["name"] == "Aurora Foods"
    assert body["user"] == {
        "id": str(seller.id),
        "companyId": str(seller.company_id),
        "email": seller.email,
        "name": "Ana Souza",
        "role": "seller",
        "maxDiscountPct": "5",
        "allowedPriceTableIds": [str(price_table.id)],
        "active": True,
    }


def test_access_token_names_role_and_company(client, seller):
    token = sign_in(client, seller.email).json()["accessToken"]

    claims = jwt.decode(token, options={"verify_signature": False})

    assert (claims["role"], claims["companyId"]) == ("seller", str(seller.company_id))


def test_manager_may_use_every_price_table(client, manager, price_table):
    body = sign_in(client, manager.email).json()

    assert body["user"]["allowedPriceTableIds"] == [str(price_table.id)]


def test_sign_in_ignores_case_and_surrounding_spaces_of_email(client, company):
    create_user(company, email="ana@example.com")

    assert sign_in(client, " Ana@Example.com ").status_code == 200


@pytest.mark.parametrize(
    ("values", "password"),
    [
        ({}, "incorrect"),
        ({"active": False}, PASSWORD),
        ({"password_hash": None}, ""),
        ({"email": "other@example.com"}, PASSWORD),
    ],
    ids=["incorrect password", "removed user", "invitation not accepted", "unknown address"],
)
def test_sign_in_refuses_invalid_credentials(client, company, values, password):
    create_user(company, **{"email": "ana@example.com"} | values)

    response = sign_in(client, "ana@example.com", password)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_credentials")


def test_sign_in_is_rate_limited_per_account(client, seller, override_settings):
    override_settings(rate_limit_per_account="2/hour")
    sign_in(client, seller.email, "incorrect")
    sign_in(client, seller.email, "incorrect")

    response = sign_in(client, seller.email)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) > 0


def test_sign_in_is_rate_limited_per_address(client, override_settings):
    override_settings(rate_limit_per_address="2/hour")

    statuses = [sign_in(client, f"user{index}@example.com").status_code for index in range(3)]

    assert statuses == [401, 401, 429]


def test_successful_sign_in_resets_account_attempts(client, seller, override_settings):
    override_settings(rate_limit_per_account="2/hour")

    statuses = [sign_in(client, seller.email).status_code for _ in range(3)]

    assert statuses == [200, 200, 200]
